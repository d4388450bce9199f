import { afterAll, describe, expect, inject, it } from 'vitest';
import { apiClient } from './support/client';
import { runGenba, serveGenba } from './support/command';
import { freshStorage } from './support/storage';
import { PASSWORD } from './support/world';

const { env, remove } = await freshStorage(inject('postgresUrl'));
afterAll(remove);
const genba = (line, input?) => runGenba(env, line.split(' '), input);

describe('the command', () => {
  it('sets a company up while the server runs, and tokens outlive a restart', async () => {
    const first = await serveGenba(env);
    await genba('company add Aoba --name あおば');
    await genba('user add --company AOBA --login sato --name 佐藤', `${PASSWORD}\r\n`);
    const key = (await genba('key add --company aoba')).stdout;
    expect(key).toMatch(/^gk_\S+\n$/);
    const credentials = { companyCode: 'aoba', loginId: 'sato', password: PASSWORD };
    const { token } = (await apiClient(first.url).post('/auth/sign-in', credentials)).body;
    expect(await first.stop()).toBe(0);
    for (const secret of [PASSWORD, token]) expect(first.output.stderr).not.toContain(secret);

    const second = await serveGenba(env);
    const sato = apiClient(second.url, token);
    expect((await sato.get('/me')).body.user.displayName).toBe('佐藤');
    const office = apiClient(second.url, key.trim());
    expect((await office.get('/back-office/media/none')).status).toBe(404);
    await genba(`key revoke ${key.trim()} --company aoba`);
    expect((await office.get('/back-office/media/none')).status).toBe(401);
    await genba('user disable --company aoba --login sato');
    expect((await sato.get('/me')).status).toBe(403);
    await second.stop();
  });

  it.each([
    ['company add x --name X --timezone JST', '', 'timeZone'],
    ['company add ../x --name X', '', 'code'],
    ['company add aoba --name X', '', 'already exists'],
    ['user add --company nowhere --login a', PASSWORD, 'No such company'],
    ['import units absent.csv --company aoba', '', 'There is no such file or folder'],
    ['user add --company aoba --login a', 'short\n', 'at least 12'],
    ['user add --company aoba --login a', '', 'standard input'],
    ['user add --company aoba --login SATO', PASSWORD, 'already exists'],
  ])('refuses "%s" in one line', async (line, input, cause) => {
    const { code, stdout, stderr } = await genba(line, input);
    expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(cause)]);
  });

  it('serves a demo company apart from the real data', async () => {
    const demo = await serveGenba(env, ['--demo'], /Password: \w+\n/);
    const password = /Password: (\w+)/.exec(demo.output.stdout)[1];
    const credentials = { companyCode: 'demo', loginId: 'sato', password };
    const { token } = (await apiClient(demo.url).post('/auth/sign-in', credentials)).body;
    expect(await apiClient(demo.url, token).list('/properties')).toHaveLength(12);
    expect((await apiClient(demo.url).get('/openapi.json')).body.paths).toHaveProperty('/repairs');
    await demo.stop();
    expect((await genba('company list')).stdout).not.toContain('demo');
  });
});
