import { serveGenba } from '../server/test/support/command';
import { apiClient } from '../server/test/support/client';
import { freshStorage } from '../server/test/support/storage';
import { expect, test } from './support/fixtures';

test('the app shows the stand-in’s memory:// photos, and obeys its 401', async ({ newPhone }) => {
  const storage = await freshStorage();
  const server = await serveGenba(storage.env, ['--stand-in'], /Password: \w+\n/);
  try {
    const password = /Password: (\w+)/.exec(server.output.stdout)[1];
    const anyone = apiClient(server.url);
    const credentials = { companyCode: 'demo', loginId: 'sato', password };
    const sato = apiClient(
      server.url,
      (await anyone.post('/auth/sign-in', credentials)).body.token,
    );
    const repair = (await sato.list('/repairs')).find(({ thumbnailUrl }) => thumbnailUrl);
    expect(repair.thumbnailUrl).toMatch(/^memory:\/\//);

    const phone = await newPhone({}, server.url);
    await phone.signIn({ code: 'demo' }, 'sato', password);
    await phone.open(`repairs/${repair.id}`);
    const picture = phone.page.locator('img').filter({ visible: true }).first();
    await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(100);

    await anyone.put('/stand-in/fault', { status: 401 });
    await phone.restart();
    await expect(phone.text('Your session has ended')).toBeVisible();
  } finally {
    await server.stop();
    storage.remove();
  }
});
