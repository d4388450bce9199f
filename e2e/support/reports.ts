import { randomUUID } from 'node:crypto';
import { publishStored } from '../../server/test/support/records';
import { addDays } from '@genba/contract';
import { todayOf } from '../../server/src/scope/scope';
import { expect } from './fixtures';

export const AOBA = { name: 'メゾン青葉', lat: 35.7379, lng: 139.6542 };
export const SAKURA = { name: 'コーポ桜台', lat: 35.7449, lng: 139.6542 };

export const standingAt = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng, accuracy: 10 },
});

export const daysAgo = (company, days) => addDays(todayOf(company.scope), -days);

/** Replaces the company's patrol checklist. */
export function setChecklist(company, titles) {
  return company.scope.write(async (write) => {
    const template = { id: randomUUID(), kind: 'patrol', propertyId: null };
    const replaced = await write.db.deleteFrom('templates').returning('id').execute();
    await write.db
      .insertInto('templates')
      .values({ ...template, titles: JSON.stringify(titles) })
      .execute();
    publishStored(write, 'templates', [...replaced, template]);
  });
}

export const patrolOf = (company, property, fields = {}) => ({
  propertyId: property.id,
  kind: 'patrol',
  date: daysAgo(company, 0),
  checklist: [{ id: 'a', title: '共用灯', result: 'ok' }],
  ...fields,
});

export const itemOf = (phone, title) => phone.role('group', title, true);

export const resultOf = (phone, title, result) =>
  itemOf(phone, title).getByRole('radio', { name: result, exact: true });

/** Picks library photos in one card of a screen that has several, and waits for their tiles. */
export async function addPhotos(phone, card, files, taken = files.length) {
  const chooser = phone.page.waitForEvent('filechooser');
  await card.getByRole('button', { name: 'Choose photos' }).click();
  const named = files.map((buffer) => ({ name: 'image.jpg', mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(named);
  await expect(card.getByRole('button', { name: /^Photo \d/ })).toHaveCount(taken);
}
