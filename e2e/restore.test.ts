import { endSessions, setEnabled } from '../server/src/features/accounts/users';
import { ServerDisk } from '../server/test/support/server-disk';
import { expect, test } from './support/fixtures';
import { describeRepair, storedRows } from './support/offline';

test('a phone sends again what a restore lost, says so, and forgets it for a leaver', async ({
  phone,
  company,
  world,
}) => {
  const property = await company.addProperty();
  const disk = new ServerDisk(world.runtime);
  await phone.signIn(company);
  await disk.save('backup');
  await phone.open(`new-repair?propertyId=${property.id}`);
  await describeRepair(phone, 'ガスの臭い');
  await phone.tap('Save repair');
  const delivered = async () => Object.keys(await storedRows(phone, 'work', 'delivered/'));
  await expect.poll(delivered).toHaveLength(1);
  const [{ id, createdAt }] = await company.tanaka.list('/repairs');

  await phone.goOffline();
  await disk.restore('backup', false);
  await company.scope.write((write) => endSessions(write, company.sato.id));
  await phone.goOnline();
  await phone.restart();
  await phone.signIn(company);
  const notice = phone.text('This phone sent again what it had lost: 1 in all.');
  await expect(notice).toBeVisible();
  expect(await company.tanaka.list('/repairs')).toMatchObject([{ id, createdAt, number: 1 }]);
  await phone.tap('Close');
  await expect(notice).toHaveCount(0);

  await company.scope.write((write) => setEnabled(write, company.sato.user, false));
  await expect(phone.text('Account disabled')).toBeVisible();
  await expect.poll(delivered).toEqual([]);
});
