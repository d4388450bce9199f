import { randomUUID } from 'node:crypto';
import { addDays } from '@genba/contract';
import { todayOf } from '../../src/scope/scope';
import { succeeded } from './client';
import { logLeak } from './feed';
import { testPhoto } from './images';
import { addApplication, addMoveOut } from './records';

export const SMALL_PHOTO = await testPhoto({ width: 16, height: 16 });

/** A request with an attachment, left as a draft unless it is to be submitted. */
export async function addRequest(member, reason, { submit = true } = {}) {
  const { id } = await member.create('/requests', { type: 'expense', amountYen: 1200, reason });
  const fields = { id: randomUUID() };
  const pdf = Buffer.from(`%PDF-1.4 ${reason}`);
  const attachment = succeeded(
    await member.upload(`/requests/${id}/attachments`, fields, pdf, `${reason}.pdf`),
  );
  if (submit) succeeded(await member.post(`/requests/${id}/submit`));
  return { requests: id, attachments: attachment.id };
}

/**
 * A company with one record of every kind, made by sato, with `mark` in each text. `ids` has them
 * by the name of their list. Every such company has the same property code and login IDs.
 */
export async function furnishedCompany(world, mark: string) {
  const company = await world.addCompany({ name: mark });
  const { sato, suzuki } = company;
  const today = todayOf(company.scope);
  const renewalDate = addDays(today, 5);
  const property = await company.addProperty({
    code: 'P001',
    name: mark,
    assigneeId: sato.id,
    units: [{ number: '101', tenantLabel: mark, renewalDate }],
  });
  const [unit] = property.units;
  const place = { propertyId: property.id, unitId: unit.id };
  const application = await addApplication(company, unit, { applicantLabel: mark, tasks: [mark] });
  const checklist = [{ id: '1', title: mark, result: 'problem' }];
  const report = await sato.create('/reports', {
    ...place,
    kind: 'patrol',
    date: today,
    checklist,
  });
  const onReport = { parentType: 'report', parentId: report.id };
  const addPhoto = async (fields) => succeeded(await sato.uploadPhoto(SMALL_PHOTO, fields)).id;
  const start = `${today}T01:00:00Z`;
  const end = `${today}T02:00:00Z`;
  const idOf = async (path, fields) => (await sato.create(path, fields)).id;
  await suzuki.create('/posts', { body: mark, mentions: [sato.id] });

  const repair = await logLeak(sato, property, { description: mark });
  const estimate = { id: randomUUID() };
  succeeded(
    await sato.upload(`/repairs/${repair.id}/estimates`, estimate, SMALL_PHOTO, `${mark}.jpg`),
  );

  const ids = {
    members: sato.id,
    properties: property.id,
    units: unit.id,
    applications: application.id,
    tasks: application.tasks[0].id,
    'move-outs': (await addMoveOut(company, unit, { tasks: [mark] })).id,
    reports: report.id,
    repairs: repair.id,
    estimates: estimate.id,
    photos: await addPhoto({ ...onReport, caption: mark }),
    comments: await idOf('/comments', { ...onReport, body: mark }),
    'meter-readings': await idOf('/meter-readings', {
      ...place,
      meterType: 'water',
      value: 1,
      readAt: '2020-01-01T00:00:00Z',
      photoId: await addPhoto({ caption: mark }),
    }),
    posts: await idOf('/posts', { ...place, body: mark }),
    events: await idOf('/events', { ...place, title: mark, start, end, assigneeId: sato.id }),
    notifications: (await sato.list('/notifications'))[0].id,
    ...(await addRequest(sato, `${mark}-request`)),
  };
  return { ...company, mark, ids, today, renewalDate, addPhoto };
}

/** Every row that a company has, in every table. */
export async function everyRowOf(world, companyId: string) {
  const { reader } = world.runtime.database;
  const rows = {};
  for (const { name, columns } of await reader.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'companyId')) continue;
    const own = reader.selectFrom(name).selectAll().where('companyId', '=', companyId);
    rows[name] = (await own.execute()).map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}
