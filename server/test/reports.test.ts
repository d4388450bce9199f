import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { latestReportsOf } from '../src/features/reports/queries';
import { fileReport } from '../src/features/reports/service';
import { testPhoto } from './support/images';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const photo = await testPhoto();
const entrance = { id: 'a', title: 'エントランス', result: 'ok' };
const light = { id: 'b', title: '共用灯', result: 'problem', note: '2階が点滅' };
let company, property, patrol;

beforeEach(async () => {
  company = await world.addCompany();
  property = await company.addProperty();
  patrol = { propertyId: property.id, kind: 'patrol', date: '2026-04-10', checklist: [entrance] };
});

const file = (fields = {}) => company.sato.create('/reports', { ...patrol, ...fields });
const newIds = (length) => Array.from({ length }, () => randomUUID());

describe('filing a report', () => {
  it('stores it once, under its author, and tells phones and the back office', async () => {
    const report = { ...patrol, id: randomUUID(), checklist: [entrance, light] };
    const first = await company.sato.post('/reports', report);
    expect(first).toMatchObject({
      status: 201,
      body: { authorType: 'staff', authorName: '佐藤 花', checklist: [entrance, light], note: '' },
    });
    expect(await company.sato.post('/reports', report)).toMatchObject({
      status: 200,
      body: first.body,
    });
    expect((await company.sato.post('/reports', { ...report, note: '別' })).status).toBe(409);
    expect((await company.changes()).filter(({ type }) => type.startsWith('report'))).toMatchObject(
      [{ type: 'report.created', forOffice: 1, stale: '["reports","visit-days","last-visits"]' }],
    );
  });

  it("counts its items' photos as its own, up to 30", async () => {
    const { id } = (await company.sato.uploadPhoto(photo)).body;
    const checklist = [{ ...light, photoIds: [id] }];
    expect(await file({ checklist })).toMatchObject({ photoIds: [id], photoCount: 1 });
    const tooMany = { ...patrol, id: randomUUID(), checklist, photoIds: newIds(30) };
    expect((await company.sato.post('/reports', tooMany)).body.errors).toEqual([
      { field: 'photoIds', message: 'lists too many photos' },
    ]);
  });

  it('names the field that is wrong', async () => {
    const answer = await company.sato.post('/reports', {
      ...patrol,
      id: randomUUID(),
      checklist: 1,
    });
    expect(answer).toMatchObject({ status: 422, body: { errors: [{ field: 'checklist' }] } });
  });
});

describe('the list of reports', () => {
  it('is newest first, pages, and filters', async () => {
    const april = await file();
    const may = await file({ date: '2026-05-01', kind: 'cleaning', checklist: [light] });
    const march = { ...patrol, id: randomUUID(), date: '2026-03-31', checklist: [], photoIds: [] };
    await company.scope.write((write) => fileReport(write, { ...march, note: '' }));
    const idsOf = async (query) =>
      (await company.suzuki.list(`/reports?${query}`)).map(({ id }) => id);

    const { nextCursor } = (await company.suzuki.get('/reports?limit=1')).body;
    expect(await idsOf(`cursor=${nextCursor}`)).toEqual([april.id, march.id]);
    expect(await idsOf('from=2026-04-01&to=2026-04-30')).toEqual([april.id]);
    expect(await idsOf('hasProblems=true')).toEqual([may.id]);
    expect(await idsOf('kind=patrol&authorType=staff')).toEqual([april.id]);
    expect(await idsOf(`authorUserId=${company.sato.id}`)).toEqual([may.id, april.id]);
    expect(await idsOf(`propertyId=${randomUUID()}`)).toEqual([]);
    expect(await company.suzuki.list('/reports?authorType=vendor')).toMatchObject([
      { id: march.id, authorType: 'vendor', authorName: null },
    ]);
    expect(await (await world.addCompany()).sato.list('/reports')).toEqual([]);
  });

  it('gives each building its latest visits, without voided or future ones', async () => {
    const unvisited = await company.addProperty();
    for (const date of ['2026-04-02', '2026-04-03', '2026-04-01']) await file({ date });
    await file({ kind: 'cleaning', date: '2999-01-01' });
    const { id } = await file({ date: '2026-04-09' });
    await company.sato.post(`/reports/${id}/void`, { version: 1 });

    const visits = await company.sato.list('/last-visits');
    expect(visits).toHaveLength(2);
    expect(visits).toContainEqual({ id: property.id, patrol: '2026-04-03', cleaning: null });
    const latest = await latestReportsOf(company.scope, [property.id, unvisited.id]);
    expect(latest.map(({ date }) => date)).toEqual(['2999-01-01', '2026-04-03', '2026-04-02']);
  });
});

describe('changing a report', () => {
  it('is for its author or an approver, at the version they saw, and is kept', async () => {
    const path = `/reports/${(await file()).id}`;
    const change = { version: 1, note: '追記', checklist: [{ ...entrance, result: 'problem' }] };
    expect((await company.suzuki.patch(path, change)).body.code).toBe('not_allowed');
    expect((await company.tanaka.patch(path, change)).body).toMatchObject({
      ...change,
      version: 2,
    });
    expect((await company.sato.patch(path, change)).body.code).toBe('stale_version');
    expect((await company.sato.patch(path, { ...change, version: 2 })).body.version).toBe(2);
    expect(await company.sato.list('/reports?hasProblems=true')).toHaveLength(1);
    expect((await company.sato.list(`${path}/history`)).at(-1)).toMatchObject({
      actorName: '田中 誠',
      edits: [
        { field: 'item.result:エントランス', from: 'ok', to: 'problem' },
        { field: 'note', from: null, to: '追記' },
      ],
    });
  });

  it('keeps the items that it was made with', async () => {
    const path = `/reports/${(await file()).id}`;
    for (const checklist of [[], [entrance, light], [{ ...entrance, title: '別の項目' }]]) {
      expect((await company.sato.patch(path, { version: 1, checklist })).status).toBe(422);
    }
  });

  it('takes a voided one off the list for good, and keeps why', async () => {
    const path = `/reports/${(await file()).id}`;
    expect((await company.suzuki.post(`${path}/void`, { version: 1 })).status).toBe(409);
    await company.sato.post(`${path}/void`, { version: 1, reason: '物件違い' });
    expect(await company.sato.list('/reports')).toEqual([]);
    expect((await company.sato.get(path)).body.voidedAt).toEqual(expect.any(String));
    expect((await company.sato.patch(path, { version: 2, note: 'x' })).body.code).toBe(
      'wrong_state',
    );
    expect((await company.sato.list(`${path}/history`)).at(-1)).toMatchObject({
      action: 'voided',
      edits: [{ field: 'reason', to: '物件違い' }],
    });
  });
});

describe("a report's items", () => {
  it('keep their section and link through an amendment, which can add a photo', async () => {
    const { sato, suzuki } = company;
    const fixed = { ...light, section: '共用部', fixedOnSpot: true };
    const { id } = await file({ checklist: [fixed] });
    expect(await sato.list('/reports?hasProblems=true')).toEqual([]);
    const repair = await sato.create('/repairs', {
      propertyId: property.id,
      category: 'other',
      urgency: 'normal',
      description: '球切れ',
    });
    await suzuki.post(`/reports/${id}/link-repair`, { itemId: 'b', repairId: repair.id });

    expect(await sato.list(`/reports?repairId=${repair.id}`)).toMatchObject([{ id }]);
    const elsewhere = {
      propertyId: (await company.addProperty()).id,
      checklist: [{ ...fixed, repairId: repair.id }],
    };
    expect((await file(elsewhere)).checklist[0]).not.toHaveProperty('repairId');

    const photoId = randomUUID();
    const amend = (version, item) =>
      sato.patch(`/reports/${id}`, {
        version,
        checklist: [{ ...light, photoIds: [photoId], ...item }],
      });
    expect((await amend(1)).body).toMatchObject({
      photoIds: [photoId],
      checklist: [{ ...fixed, repairId: repair.id, photoIds: [photoId] }],
    });
    await sato.uploadPhoto(photo, { id: photoId });
    expect((await amend(2, { fixedOnSpot: false })).body).toMatchObject({ photoCount: 1 });
    expect(await sato.list('/reports?hasProblems=true')).toMatchObject([{ id }]);
  });

  it('take no more photos once it is voided, but for those on their way', async () => {
    const [listed] = newIds(1);
    const { id } = await file({ photoIds: [listed] });
    await company.sato.post(`/reports/${id}/void`, { version: 1 });
    const parent = { parentType: 'report', parentId: id };
    expect((await company.sato.uploadPhoto(photo, parent)).body.code).toBe('wrong_state');
    expect((await company.sato.uploadPhoto(photo, { ...parent, id: listed })).status).toBe(201);
  });
});

it("lists the company's checklists", async () => {
  const template = { id: randomUUID(), kind: 'patrol', propertyId: null };
  await company.scope.write(({ db }) =>
    db
      .insertInto('templates')
      .values({ ...template, titles: '["屋上"]' })
      .execute(),
  );
  expect(await company.sato.list('/templates')).toMatchObject([{ ...template, titles: ['屋上'] }]);
});
