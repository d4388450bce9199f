import { isUpright, testPhoto } from '../server/test/support/images';
import { expect, test } from './support/fixtures';

test('a repair filed offline is pending, through a restart too, and then received', async ({
  newPhone,
  company,
}) => {
  await company.addProperty({ name: 'メゾン青葉', units: [{ number: '0101' }] });
  const phone = await newPhone({ serviceWorkers: 'allow' });
  await phone.signIn(company);
  await phone.installed();
  await phone.openTab('Work');
  await phone.tap('New repair');
  await phone.tap('Choose a property');
  await phone.tap('メゾン青葉');
  await phone.goOffline();
  await phone.choose('Water');
  await phone.field('Description').fill('天井から水漏れ');
  await phone.pickFiles('Take photo', await testPhoto({ orientation: 6 }));
  await expect(phone.text('1/10')).toBeVisible();
  await phone.tap('Save repair');
  await expect(phone.button('天井から水漏れ')).toContainText('Pending');

  await phone.restart('work');
  await expect(phone.button('天井から水漏れ')).toContainText('Pending');
  await expect(phone.text(/Offline – last updated \d\d:\d\d/)).toBeVisible();

  await phone.goOnline();
  await expect(phone.button('天井から水漏れ')).toContainText('Received');
  await expect
    .poll(() => company.sato.list('/repairs'))
    .toMatchObject([{ status: 'received', photoCount: 1 }]);
  const [{ thumbnailUrl }] = await company.sato.list('/repairs');
  expect(await isUpright((await company.sato.get(thumbnailUrl)).body)).toBe(true);
});
