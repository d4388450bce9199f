import { testPhoto } from '../server/test/support/images';
import { expect, test } from './support/fixtures';
import { describeRepair, fileRepair, preparedPhone, storedRows } from './support/offline';
import { Phone } from './support/phone';

const isPost = (route) => route.request().method() === 'POST';

test('neither a captive portal nor a lost reply loses or doubles a repair', async ({
  phone,
  company,
}) => {
  const property = await company.addProperty();
  await phone.signIn(company);
  let network = (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' });
  await phone.context.route('**/repairs', (route) =>
    isPost(route) ? network(route) : route.continue(),
  );

  await phone.open(`new-repair?propertyId=${property.id}`);
  await describeRepair(phone, '天井から水漏れ');
  await phone.choose('Urgent');
  await phone.tap('Save repair');
  await phone.tap('Unsent 1');
  await expect(phone.text('This network does not reach Genba')).toBeVisible();
  expect(await company.sato.list('/repairs')).toEqual([]);

  network = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await phone.tap('Send now');
  await expect.poll(() => company.sato.list('/repairs')).toHaveLength(1);
  await expect(phone.text('Waiting to send')).toBeVisible();
  // It may have arrived, so it can only be sent again.
  await expect(phone.button(/Correct|Discard/)).toHaveCount(0);

  network = (route) => route.continue();
  await phone.restart('outbox');
  await expect(phone.text('Everything has been sent')).toBeVisible();
  expect(await company.sato.list('/repairs')).toHaveLength(1);
  expect(await company.tanaka.list('/notifications')).toHaveLength(1);
  const { items } = (await company.office.get('/back-office/changes')).body;
  expect(items.filter(({ type }) => type.startsWith('repair.'))).toHaveLength(1);
});

test('a refused photo holds nothing back, can be saved, and is not awaited once discarded', async ({
  phone,
  company,
}) => {
  const property = await company.addProperty();
  await phone.signIn(company);
  let uploads = 0;
  await phone.context.route('**/media', (route) =>
    ++uploads === 2 ? route.fulfill({ status: 413, body: 'Too large' }) : route.continue(),
  );
  const photo = await testPhoto();
  await fileRepair(phone, property, '外壁のひび', photo, photo, photo);
  await phone.tap('Unsent 1');
  await expect(phone.text('Not sent: This is too large for the server')).toBeVisible();
  await expect(phone.text('Sent, except for this')).toBeVisible();

  const download = phone.page.waitForEvent('download');
  await phone.tap('Save photo');
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);

  await phone.tap('Discard');
  await phone.role('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(phone.text('Everything has been sent')).toBeVisible();
  const [repair] = await company.suzuki.list('/repairs');
  expect([repair.photoCount, repair.photoIds.length]).toEqual([2, 2]);
  // The two that arrived are kept, in case a restore loses them.
  await expect.poll(async () => Object.keys(await storedRows(phone, 'files'))).toHaveLength(2);
});

test('two tabs share one outbox, in which waiting work can be corrected or discarded', async ({
  newPhone,
  company,
}) => {
  const property = await company.addProperty();
  const first = await preparedPhone(newPhone, company);
  const second = new Phone(first.context, first.serverUrl);
  await first.goOffline();
  await fileRepair(first, property, '間違えた受付');
  await first.tap('Unsent 1');
  await fileRepair(second, property, '廊下の照明');

  const entry = (text) => first.role('group', 'Repair · メゾン青葉').filter({ hasText: text });
  await entry('廊下の照明').getByRole('button', { name: 'Correct' }).click();
  await first.field('Description').fill('階段の照明');
  await first.tap(/^Save/);
  await entry('間違えた受付').getByRole('button', { name: 'Discard' }).click();
  await first.role('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(second.button('Unsent 1')).toBeVisible();

  let posts = 0;
  first.context.on('request', (request) => (posts += Number(request.method() === 'POST')));
  await first.goOnline();
  await expect(first.text('Everything has been sent')).toBeVisible();
  await expect(second.button('Unsent')).toHaveCount(0);
  expect(await company.sato.list('/repairs')).toMatchObject([{ description: '階段の照明' }]);
  expect(posts).toBe(1);
});

test('a full disk is told before the work counts as saved, and nothing typed is lost', async ({
  phone,
  company,
}) => {
  const property = await company.addProperty();
  await phone.signIn(company);
  await phone.open(`new-repair?propertyId=${property.id}`);
  await describeRepair(phone, '給湯器の故障');
  await phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await phone.tap('Save repair');
  await expect(phone.text('Not saved: the phone’s storage is full')).toBeVisible();
  await expect(phone.field('Description')).toHaveValue('給湯器の故障');
  expect(await company.sato.list('/repairs')).toEqual([]);

  await phone.page.evaluate(() => void window.freeSpace());
  await phone.tap('Save repair');
  await expect.poll(() => company.sato.list('/repairs')).toHaveLength(1);
});
