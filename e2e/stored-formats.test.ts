import { readFileSync } from 'node:fs';
import { testPhoto } from '../server/test/support/images';
import { addApplication, addEarlierReading } from '../server/test/support/records';
import { expect, test } from './support/fixtures';
import { preparedPhone, putRows, storedRows } from './support/offline';

// These rows are what phones hold. They are never edited: a new format gets a new file.
const version1 = readFileSync(new URL('stored-formats/phone-v1.json', import.meta.url), 'utf8');

test('a version-1 outbox and its drafts open and are sent, and a newer format is left alone', async ({
  newPhone,
  company,
}) => {
  const property = await company.addProperty({ units: [{ number: '101' }] });
  const [unit] = property.units;
  const application = await addApplication(company, unit, { tasks: ['鍵の引渡し'] });
  await addEarlierReading(company, unit, { value: 1200 });
  const owner = `${company.id}_${company.sato.id}`;
  const ids = [property.id, unit.id, application.tasks[0].id, application.id];
  const json = version1
    .replaceAll('OWNER', owner)
    .replace(/00000000-0000-4000-8000-0000000000a(\d)/g, (_, number) => ids[number - 1]);
  const rows = Object.entries(JSON.parse(json)).map(([key, row]) => [key, JSON.stringify(row)]);
  const newer = {
    [`drafts/${owner}/2/repair/${property.id}///`]: '{"format":2,"form":"repair"}',
    [`outbox/${owner}/2/later`]: '{"format":2,"work":[]}',
  };
  const jpeg = [...(await testPhoto())];
  const files = json.match(/[\w-]+\.jpg/g).map((name) => [`${owner}/${name}`, jpeg]);

  const phone = await preparedPhone(newPhone, company);
  await phone.goOffline();
  await putRows(phone, 'files', files);
  await putRows(phone, 'work', [...rows, ...Object.entries(newer)]);
  await phone.restart();
  await expect(phone.text('saved by a newer version of Genba')).toBeVisible();
  const drafts = phone.role('group', 'Unfinished drafts');
  await drafts.getByRole('button', { name: 'Report · メゾン青葉' }).click();
  await expect(phone.text('落ち葉で詰まり気味')).toBeVisible();
  await phone.tap('Back');
  await drafts.getByRole('button', { name: 'Repair · メゾン青葉' }).click();
  await expect(phone.field('Description')).toHaveValue('受水槽から水漏れ');
  await phone.tap('Save repair');
  await expect(phone.text('Repair saved')).toBeVisible();

  await phone.open('outbox');
  await expect(phone.role('group', 'Patrol report · メゾン青葉')).toContainText('Waiting to send');
  await phone.goOnline();
  await expect(phone.text('Meter replaced?')).toBeVisible();
  await phone.tap('Yes, replaced');
  await phone.role('group', 'Photo', true).getByRole('button', { name: 'Retry' }).click();
  await expect(phone.text('Everything has been sent')).toBeVisible();

  const { sato } = company;
  const [report] = await sato.list('/reports');
  expect(report).toMatchObject({ photoCount: 1, photoIds: [expect.stringMatching(/2$/)] });
  expect(await sato.list('/repairs')).toMatchObject([
    { description: '受水槽から水漏れ', photoCount: 1 },
    { reportId: report.id, photoCount: 1 },
  ]);
  expect(await sato.list(`/comments?parentType=report&parentId=${report.id}`)).toHaveLength(1);
  expect((await sato.list('/meter-readings'))[0]).toMatchObject({ value: 1100, replaced: true });
  expect((await sato.get(`/tasks/${ids[2]}`)).body.doneBy).toBe(sato.id);
  expect(await storedRows(phone, 'work', '/2/')).toEqual(newer);
});
