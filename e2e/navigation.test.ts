import { setEnabled } from '../server/src/features/accounts/users';
import { testPhoto } from '../server/test/support/images';
import { expect, test } from './support/fixtures';
import { readyOffline } from './support/offline';
import { addRepair, tile } from './support/photos';

test('a link opens after Sign-in, also once it has found the session dead', async ({
  phone,
  company,
}) => {
  const { id, name } = await company.addProperty();
  await phone.open(`properties/${id}`);
  await phone.enterCredentials(company.code, 'sato');
  await expect(phone.heading(name)).toBeVisible();

  await phone.page.goto('about:blank');
  for (const isEnabled of [false, true]) {
    await company.scope.write((write) => setEnabled(write, company.sato.user, isEnabled));
  }
  await phone.open('renewals');
  await phone.enterCredentials(company.code, 'sato');
  await expect(phone.heading('Renewals')).toBeVisible();
});

test('a long list draws only what is near the view, and keeps its place while covered', async ({
  phone,
  company,
}) => {
  await company.addProperties(
    Array.from({ length: 120 }, (_, at) => ({ code: `P${at}`, name: `棟${at}`, nameKana: null })),
  );
  await phone.signIn(company);
  await phone.openTab('Properties');
  await phone.button('棟0 P').hover();
  await phone.page.mouse.wheel(0, 100_000);
  await phone.tap('棟119 ');
  await expect(phone.heading('棟119')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('棟119 ')).toBeInViewport();
  expect(await phone.button(/vacant/).count()).toBeLessThan(20);

  await phone.role('searchbox').fill('棟1');
  await expect(phone.button('棟1 P')).toBeInViewport();
});

test('a page that did not come is offered again, and another filter starts at the top', async ({
  phone,
  company,
}) => {
  for (let at = 0; at < 55; at++)
    await company.suzuki.create('/posts', { body: `連絡${at}。`, mentions: [] });
  await phone.signIn(company);
  await readyOffline(phone);
  await phone.openTab('Board');
  await phone.page.route(/\/posts\?.*cursor=/, (route) => route.fulfill({ status: 503 }));
  await phone.button('連絡54。').hover();
  await phone.page.mouse.wheel(0, 100_000);
  await expect(phone.button('Retry').last()).toBeInViewport();
  await phone.page.unrouteAll();
  await phone.button('Retry').last().click();
  await expect(phone.button('連絡4。')).toBeVisible();

  await phone.choose('Open');
  await expect(phone.button('連絡54。')).toBeInViewport();
});

test('a second Back in the browser does not drop what a photo’s editor holds', async ({
  phone,
  company,
}) => {
  await addRepair(company, [await testPhoto()]);
  await phone.signIn(company);
  await phone.openTab('Work');
  await phone.tap('水漏れ');
  await tile(phone, 1).click();
  await phone.tap('Mark up');
  await phone.field('Caption').fill('配管の継ぎ目');
  // A script's Back cannot be held back, and neither can a user's second one.
  await phone.page.evaluate(() => history.back());
  await expect(phone.heading('Work')).toBeVisible();
  await phone.tap('水漏れ');
  await expect(phone.field('Caption')).toHaveValue('配管の継ぎ目');
});

test('a sheet steps aside for the screen that a notification opens', async ({ phone, company }) => {
  await phone.signIn(company);
  await phone.openTab('Work');
  await phone.role('checkbox', 'Urgency').click();
  await expect(phone.role('dialog', 'Urgency')).toBeVisible();

  await company.suzuki.create('/posts', { body: '鍵の件', mentions: [company.sato.id] });
  await phone.tap(/mentioned you/);
  await expect(phone.role('group', 'Mentioned')).toBeVisible();
  await expect(phone.role('dialog')).toHaveCount(0);
  await phone.tap('Back');
  await expect(phone.role('dialog', 'Urgency')).toBeVisible();
});
