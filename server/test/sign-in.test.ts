import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { endSessions, setEnabled, setPassword } from '../src/features/accounts/users';
import { apiClient } from './support/client';
import { worldForFile } from './support/suite';
import { PASSWORD } from './support/world';

const world = await worldForFile();
const signIn = (companyCode, loginId, password = PASSWORD) =>
  world.anonymous.post('/auth/sign-in', { companyCode, loginId, password });
const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

describe('signing in', () => {
  it('ignores case, width and outer spaces in the code and the login ID', async () => {
    const company = await world.addCompany({ code: 'aoba' });
    const { status, body } = await signIn(' ＡＯＢＡ　', 'Ｓato ');
    expect(status).toBe(200);
    expect(body.user).toMatchObject({
      companyId: company.id,
      displayName: '佐藤 花',
      role: 'staff',
    });
    expect((await apiClient(world.url, body.token).get('/me')).body.user.id).toBe(company.sato.id);
  });

  it('answers an unknown company, an unknown login and a wrong password alike', async () => {
    const { code } = await world.addCompany();
    const answers = await Promise.all([
      signIn('nowhere', 'sato'),
      signIn(code, 'nobody'),
      signIn(code, 'sato', 'wrong password'),
    ]);
    expect(answers[0]).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(answers.map(({ body }) => body)).toEqual(Array(3).fill(answers[0].body));
  });

  it('says "Account disabled" only after the right password', async () => {
    const { code, scope, sato } = await world.addCompany();
    await scope.write((write) => setEnabled(write, sato.user, false));
    expect((await signIn(code, 'sato', 'wrong password')).status).toBe(401);
    expect(await signIn(code, 'sato')).toMatchObject({
      status: 403,
      body: { detail: 'Account disabled' },
    });
  });

  it('throttles one account for a while, and leaves its colleagues alone', async () => {
    const { code, sato } = await world.addCompany();
    await Promise.all(Array.from({ length: 10 }, () => signIn(code, 'sato', 'wrong password')));
    expect((await signIn(code, 'SATO')).status).toBe(429);
    expect((await signIn(code, 'suzuki')).status).toBe(200);
    expect((await sato.get('/me')).status).toBe(200);
    world.setClock(inDays(16 / 1440));
    expect((await signIn(code, 'sato')).status).toBe(200);
  });

  it('stores neither a password nor a token', async () => {
    const { scope, sato, office } = await world.addCompany();
    const tables = ['users', 'sessions', 'apiKeys'];
    const rows = await Promise.all(
      tables.map((name) => scope.db.selectFrom(name).selectAll().execute()),
    );
    for (const secret of [PASSWORD, sato.token, office.token]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });
});

describe('a session', () => {
  it('lasts 30 days from its last use', async () => {
    const { sato, suzuki } = await world.addCompany();
    world.setClock(inDays(29));
    expect((await sato.get('/me')).status).toBe(200);
    await world.runtime.committer.settled();
    world.setClock(inDays(31));
    expect((await sato.get('/me')).status).toBe(200);
    expect((await suzuki.get('/me')).status).toBe(401);
  });

  it('ends with deactivation, and does not come back with reactivation', async () => {
    const { scope, sato } = await world.addCompany();
    await scope.write((write) => setEnabled(write, sato.user, false));
    expect((await sato.get('/me')).status).toBe(403);
    await scope.write((write) => setEnabled(write, sato.user, true));
    expect((await sato.get('/me')).status).toBe(401);
  });

  it('ends with a reset, a revocation or a sign-out', async () => {
    const { scope, sato, suzuki, tanaka } = await world.addCompany();
    await setPassword(scope, sato.id, 'another long password');
    await scope.write((write) => endSessions(write, suzuki.id));
    await tanaka.post('/auth/sign-out');
    for (const member of [sato, suzuki, tanaka]) expect((await member.get('/me')).status).toBe(401);
  });

  it('ends by its hash, which is good for nothing else', async () => {
    const company = await world.addCompany();
    const otherPhone = await company.signIn('sato');
    const tokenHash = createHash('sha256').update(company.sato.token).digest('hex');
    expect((await apiClient(world.url, tokenHash).get('/me')).status).toBe(401);
    const end = () => world.anonymous.post('/auth/end-session', { tokenHash });
    expect([await end(), await end()]).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect((await company.sato.get('/me')).status).toBe(401);
    expect((await otherPhone.get('/me')).status).toBe(200);
  });

  it("survives its user's own password change, which ends the others", async () => {
    const company = await world.addCompany();
    const otherPhone = await company.signIn('sato');
    const newPassword = 'another long password';
    const change = (currentPassword) =>
      company.sato.put('/me/password', { currentPassword, newPassword });
    expect(await change('wrong')).toMatchObject({ status: 422, body: { code: 'wrong_password' } });
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await company.sato.get('/me')).status).toBe(200);
    expect((await otherPhone.get('/me')).status).toBe(401);
    expect((await signIn(company.code, 'sato', newPassword)).status).toBe(200);
  });
});
