import { randomUUID } from 'node:crypto';
import { addDays } from '@genba/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { todayOf } from '../src/scope/scope';
import { succeeded } from './support/client';
import { logLeak } from './support/feed';
import { SMALL_PHOTO } from './support/furnished';
import { worldForFile } from './support/suite';

const world = await worldForFile();
let company, sato, suzuki, property, repair, path, today;

beforeEach(async () => {
  company = await world.addCompany();
  ({ sato, suzuki } = company);
  property = await company.addProperty({
    assigneeId: suzuki.id,
    units: [{ number: '101' }, { number: '102' }],
  });
  repair = await logLeak(sato, property, { unitId: property.units[0].id, mayEnter: true });
  path = `/repairs/${repair.id}`;
  today = todayOf(company.scope);
});

const current = async () => succeeded(await sato.get(path));
const historyLength = async () => (await sato.list(`${path}/history`)).length;
const reasonsOf = async (member) =>
  (await member.list('/notifications')).map(({ notice }) => notice.reason);
const fieldsOf = ({ body }) => body.errors.map(({ field }) => field);

/** A change as a phone makes it, against the repair that it has seen. */
function edit(changes, seen = repair) {
  const base = Object.fromEntries(Object.keys(changes).map((field) => [field, seen[field]]));
  return { changeId: randomUUID(), base, ...changes };
}
const change = async (member, changes) =>
  succeeded(await member.patch(path, edit(changes, await current())));

describe('a change with a base', () => {
  it('corrects everything that was entered at intake', async () => {
    const corrected = {
      unitId: property.units[1].id,
      place: '洗面所',
      reporterName: '髙橋',
      reporterPhone: '090-1234-5678',
      mayEnter: false,
    };
    await change(sato, corrected);
    expect(await current()).toMatchObject({ ...corrected, unitNumber: '102', version: 2 });
  });

  it('moves a repair to another building, without its unit and its report', async () => {
    const checklist = [{ id: '1', title: '廊下', result: 'problem' }];
    const visit = { propertyId: property.id, kind: 'patrol', date: today, checklist };
    const report = await sato.create('/reports', visit);
    const source = { unitId: property.units[0].id, reportId: report.id, reportItemId: '1' };
    path = `/repairs/${(await logLeak(sato, property, source)).id}`;
    const other = await company.addProperty({ name: 'コーポ桜' });
    expect(await change(sato, { propertyId: other.id })).toMatchObject({
      propertyName: 'コーポ桜',
      unitId: null,
      unitNumber: null,
      reportId: null,
    });
  });

  it('applies beside a colleague’s change of another field', async () => {
    succeeded(await suzuki.patch(path, edit({ status: 'arranged' })));
    succeeded(await sato.patch(path, edit({ assigneeId: sato.id })));
    expect(await current()).toMatchObject({ status: 'arranged', assigneeId: sato.id });
  });

  it('keeps their value of a field that both changed, and applies the others', async () => {
    await change(suzuki, { description: '天井から水漏れ\n上の階は不在' });
    const mine = edit({ description: '天井から水漏れ\nバケツを置いた', contractor: '青葉設備' });
    for (const attempt of ['first', 'again']) {
      const answer = await sato.patch(path, mine);
      expect([answer.status, answer.body.code], attempt).toEqual([409, 'conflict']);
      expect(fieldsOf(answer)).toEqual(['description']);
    }
    expect(await current()).toMatchObject({
      description: '天井から水漏れ\n上の階は不在',
      contractor: '青葉設備',
    });
    expect(await historyLength()).toBe(3);
  });

  it('holds a completion’s day, cost and line for the owner back with its status', async () => {
    await change(suzuki, { status: 'cancelled' });
    const completion = {
      status: 'completed',
      completedOn: today,
      ownerSummary: '完了しました',
      costYen: 5000,
    };
    expect(fieldsOf(await sato.patch(path, edit(completion)))).toEqual(Object.keys(completion));
    expect(await current()).toMatchObject({
      status: 'cancelled',
      ownerSummary: null,
      costYen: null,
    });
  });

  it('has no second effect, even after a colleague has undone it', async () => {
    const mine = edit({ status: 'arranged' });
    succeeded(await sato.patch(path, mine));
    await change(suzuki, { status: 'received' });
    expect(succeeded(await sato.patch(path, mine)).status).toBe('received');
    expect((await sato.patch(path, { ...mine, status: 'completed' })).body.code).toBe('id_reused');
    expect(await historyLength()).toBe(3);
  });

  it.each([
    [{ version: 1, mayenter: false }, /mayenter/],
    [{ status: 'arranged' }, /version/],
    [{ version: 1, costYen: -1 }, /costYen/],
    [{ version: 1, estimateYen: '8.5' }, /estimateYen/],
    [{ version: 1, status: 'completed', completedOn: '2999-01-01' }, /completedOn/],
  ])('refuses %j by name', async (body, named) => {
    const { status, body: problem } = await sato.patch(path, body);
    expect([status, problem.detail]).toEqual([422, expect.stringMatching(named)]);
    expect((await current()).version).toBe(1);
  });
});

describe('a repair’s days', () => {
  it('follow the owner’s decision', async () => {
    const asked = await change(sato, { estimateYen: '８５,０００円', ownerDecision: 'asked' });
    expect(asked).toMatchObject({ estimateYen: 85_000, ownerAskedOn: today, ownerDecidedOn: null });
    expect(await sato.list('/repairs?waitingForOwner=true')).toHaveLength(1);
    const approved = await change(sato, { ownerDecision: 'approved' });
    expect(approved).toMatchObject({ status: 'received', ownerDecidedOn: today });
    expect(await sato.list('/repairs?waitingForOwner=true')).toEqual([]);
  });

  it('date a completion by the phone’s clock, and go when it is reopened', async () => {
    const changedAt = `${addDays(today, -2)}T12:00:00+09:00`;
    const completed = await sato.patch(path, { ...edit({ status: 'completed' }), changedAt });
    expect(succeeded(completed).completedOn).toBe(addDays(today, -2));
    expect((await change(sato, { status: 'in_progress' })).completedOn).toBeNull();
  });
});

describe('a fault that is reported again', () => {
  const reportAgain = (urgency, id = randomUUID()) =>
    sato.post(`${path}/reported-again`, { id, urgency }).then(succeeded);

  it('reopens a completed repair as urgent, and alerts once', async () => {
    await change(sato, { status: 'completed' });
    const id = randomUUID();
    await reportAgain('urgent', id);
    expect(await reportAgain('urgent', id)).toMatchObject({
      status: 'received',
      urgency: 'urgent',
      completedOn: null,
    });
    expect(await reasonsOf(suzuki)).toEqual(['urgent_repair']);
    expect(await reasonsOf(company.tanaka)).toEqual(['urgent_repair']);
  });

  it('never lowers the urgency or sets an open repair back', async () => {
    await change(sato, { status: 'arranged' });
    expect(await reportAgain('low')).toMatchObject({ status: 'arranged', urgency: 'normal' });
  });
});

it('alerts the approvers again when an urgent repair is reopened', async () => {
  await change(sato, { urgency: 'urgent' });
  await change(sato, { status: 'completed' });
  await change(sato, { status: 'in_progress' });
  expect(await reasonsOf(company.tanaka)).toEqual(['urgent_repair', 'urgent_repair']);
});

it('keeps an estimate once, for staff and the office, until its uploader removes it', async () => {
  const id = randomUUID();
  const pdf = Buffer.from('%PDF-1.4 見積');
  const attach = () => sato.upload(`${path}/estimates`, { id }, pdf, '御見積書.pdf');
  expect([(await attach()).status, (await attach()).status]).toEqual([201, 200]);
  const [file, ...others] = (await current()).estimateFiles;
  expect([file.fileName, others]).toEqual(['御見積書.pdf', []]);
  expect((await suzuki.get(file.url)).body).toEqual(pdf);
  expect((await company.office.get(`/back-office${file.url}`)).body).toEqual(pdf);
  expect((await suzuki.delete(file.url)).body.code).toBe('not_allowed');
  succeeded(await sato.delete(file.url));
  expect((await current()).estimateFiles).toEqual([]);
  expect((await sato.get(file.url)).status).toBe(404);
});

it('relabels a photo from before to after', async () => {
  const fields = { parentType: 'repair', parentId: repair.id, phase: 'before' };
  const photo = succeeded(await sato.uploadPhoto(SMALL_PHOTO, fields));
  succeeded(await sato.put(`/photos/${photo.id}/phase`, { phase: 'after' }));
  expect(succeeded(await suzuki.get(`/photos/${photo.id}`)).phase).toBe('after');
});

it('lists an expense under its repair, for those who may see it', async () => {
  const expense = { type: 'expense', amountYen: 800, reason: 'パッキン', repairId: repair.id };
  const { id } = await sato.create('/requests', expense);
  succeeded(await sato.post(`/requests/${id}/submit`));
  const listed = (member) => member.list(`/requests?repairId=${repair.id}`);
  expect(await listed(company.tanaka)).toMatchObject([{ id, repairId: repair.id }]);
  expect(await listed(suzuki)).toEqual([]);
});
