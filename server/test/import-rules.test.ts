import { randomUUID } from 'node:crypto';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { readSheet } from 'read-excel-file/node';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setEnabled } from '../src/features/accounts/users';
import { companyWithRooms, csvOf, filesOf, folderOf, rowsOf } from './support/files';
import { testPhoto } from './support/images';
import { worldForFile } from './support/suite';
import { PASSWORD } from './support/world';

const world = await worldForFile();
const logRepair = ({ sato, property, unit }, description = '水漏れ') =>
  sato.create('/repairs', {
    propertyId: property.id,
    unitId: unit.id,
    category: 'water',
    urgency: 'normal',
    description,
  });

describe('importing repairs', () => {
  it('changes a status once, reports the older export as a conflict, and keeps a formula as text', async () => {
    const company = await companyWithRooms(world);
    const { office, sato } = company;
    const { id } = await logRepair(company, '=1+1');
    const send = async (file) =>
      (await office.upload('/back-office/imports/repairs', {}, file)).body;
    const older = (await office.get('/back-office/exports/repairs')).body;
    expect(older.toString()).toMatch(/^\ufeffnumber,.*,'=1\+1,/s);
    const sheet = await readSheet(
      (await office.get('/back-office/exports/repairs?format=xlsx')).body,
    );
    expect(sheet[1]).toEqual(expect.arrayContaining(['0101', '=1+1']));

    // Excel drops the room's zero when it saves the file again.
    const changed = csvOf([{ ...rowsOf(older)[0], unitNumber: '101', status: '手配済' }]);
    expect(await send(changed)).toMatchObject({ updated: 1, conflicts: [] });
    expect(await send(changed)).toMatchObject({ unchanged: 1, conflicts: [] });
    expect(await send(older)).toMatchObject({
      updated: 0,
      conflicts: [{ row: 2, column: 'version', value: '1' }],
    });
    expect((await sato.get(`/repairs/${id}`)).body).toMatchObject({
      status: 'arranged',
      version: 2,
      description: '=1+1',
      unitNumber: '0101',
    });
    expect(await sato.list(`/repairs/${id}/history`)).toMatchObject([
      { action: 'created' },
      { actorId: null, edits: [{ field: 'status', from: 'received', to: 'arranged' }] },
    ]);
  });

  it('applies only the cells that changed since the last import when there is no version', async () => {
    const { load, sato } = await companyWithRooms(world);
    const row = {
      code: 'R-1',
      propertyCode: 'P1',
      description: '雨漏り',
      status: 'arranged',
      contractor: '',
    };
    await load('repairs', [row]);
    const [{ id, number }] = await sato.list('/repairs');
    await sato.patch(`/repairs/${id}`, { version: 1, status: 'completed' });
    expect(await load('repairs', [row])).toMatchObject({ unchanged: 1 });
    await load('repairs', [{ ...row, contractor: '青葉設備' }]);
    expect(await sato.list('/repairs')).toMatchObject([
      { number, status: 'completed', contractor: '青葉設備', version: 3 },
    ]);
  });

  it('reports a first file with no version that would undo what staff did', async () => {
    const company = await companyWithRooms(world);
    const { id, number } = await logRepair(company);
    await company.sato.patch(`/repairs/${id}`, { version: 1, status: 'in_progress' });
    expect(await company.load('repairs', [{ number, status: 'received' }])).toMatchObject({
      conflicts: [{ column: 'status' }],
    });
    expect(
      await company.load('repairs', [{ number, status: 'completed', code: 'R-9' }]),
    ).toMatchObject({ updated: 1 });
    expect(await company.load('repairs', [{ code: 'r-9' }])).toMatchObject({ unchanged: 1 });
    expect((await company.put('repairs', [{ number }, { code: 'r-9' }])).errors).toMatchObject([
      { row: 3 },
    ]);
  });

  it('overwrites nothing that staff save while a file is being compared', async () => {
    const company = await companyWithRooms(world);
    const { id, number } = await logRepair(company);
    async function write(work) {
      await company.sato.patch(`/repairs/${id}`, { version: 1, status: 'completed' });
      return company.scope.write(work);
    }
    const { load } = filesOf({ scope: { ...company.scope, write } });
    await load('repairs', [{ number, contractor: '青葉設備' }]);
    expect(await company.sato.list('/repairs')).toMatchObject([
      { status: 'completed', contractor: '青葉設備', version: 3 },
    ]);
  });

  it('is one item in the feed and one notification a person and record, and reaches phones', async () => {
    const { load, office, sato, suzuki, tanaka, property } = await companyWithRooms(world);
    const { cursor } = (await sato.get('/sync')).body;
    const rows = ['sato', '佐藤花', 'SATO', 'suzuki'].map((assignee, index) => ({
      code: `R${index}`,
      propertyCode: 'P1',
      description: '点検',
      assignee,
      urgency: index === 0 ? '緊急' : '',
    }));
    await load('repairs', rows);
    await load('repairs', rows);
    const repairs = await sato.list('/repairs');
    const idOf = (code) => repairs.find((repair) => repair.code === code).id;
    const targets = (await sato.list('/notifications')).map(({ targetId }) => targetId);
    expect(targets.sort()).toEqual(['R0', 'R1', 'R2'].map(idOf).sort());
    expect(await suzuki.list('/notifications')).toMatchObject([
      { targetId: idOf('R3'), notice: { reason: 'assigned' } },
    ]);
    expect(await tanaka.list('/notifications')).toMatchObject([
      { targetId: idOf('R0'), notice: { reason: 'urgent_repair' } },
    ]);
    expect(await office.list('/back-office/changes')).toMatchObject([
      { type: 'import.completed', data: { kind: 'repairs', created: 4 } },
      { type: 'import.completed', data: { unchanged: 4 } },
    ]);
    expect((await sato.get(`/sync?cursor=${cursor}`)).body).toMatchObject({
      stale: expect.arrayContaining(['repairs']),
      propertyIds: [property.id],
    });
  });
});

describe('importing the portfolio', () => {
  it('clears optional cells, leaves assignee and coordinates, and finds repairs under a new name', async () => {
    const company = await companyWithRooms(world);
    await logRepair(company);
    const head = 'code,name,nameKana,lat,lng,assignee\n';
    await company.load('properties', `${head}P1,青葉荘,アオバソウ,35.7,139.6,sato\n`);
    await company.load('properties', `${head}P1,若葉ハイツ,,,,\n`);
    expect(await company.rows('properties')).toMatchObject([
      { nameKana: '', lat: '35.7', assignee: 'sato', address: '練馬区青葉町1-2-3' },
    ]);
    expect(await company.sato.list('/repairs?search=若葉')).toHaveLength(1);
    await company.load('units', 'propertyCode,number,archived\nP1,102,true\n');
    expect(await company.sato.list('/properties')).toMatchObject([{ unitCount: 1 }]);
  });

  it("finds repairs by their property's reading, whichever of them was imported last", async () => {
    const company = await companyWithRooms(world);
    await logRepair(company);
    await company.load('properties', 'code,nameKana\nP1,ワカバ\n');
    await company.load('repairs', 'code,propertyCode,description\nR1,P1,電球\n');
    expect(await company.sato.list('/repairs?search=わかば')).toHaveLength(2);
  });

  it('changes only the cells that differ, beside new units, and counts what is occupied', async () => {
    const { load, rows, sato } = await companyWithRooms(world);
    const head = 'propertyCode,number,rentYen,status\n';
    await load('units', `${head}P1,0101,1000,vacant\nP1,102,2000,vacant\n`);
    await load('units', `${head}P1,0101,1500,vacant\nP1,102,2000,occupied\nP1,103,3000,vacant\n`);
    expect((await rows('units')).map(({ rentYen, status }) => [rentYen, status])).toEqual([
      ['1500', 'vacant'],
      ['2000', 'occupied'],
      ['3000', 'vacant'],
    ]);
    expect(await sato.list('/properties')).toMatchObject([{ unitCount: 3, occupiedCount: 1 }]);
  });

  it('keeps a renewal that staff recorded, until the next one is due', async () => {
    const { load, scope, unit, rows } = await companyWithRooms(world);
    const roll = (renewalDate, renewed) =>
      load('units', [{ propertyCode: 'P1', number: '0101', renewalDate, renewed }]);
    const renewed = async () => (await rows('units'))[0].renewed;
    await roll('2027-04-01', false);
    await scope.write(({ db }) =>
      db.updateTable('units').set({ renewedFor: '2027-04-01' }).where('id', '=', unit.id).execute(),
    );
    expect([(await roll('2027-04-01', false)).unchanged, await renewed()]).toEqual([1, 'true']);
    await roll('2029-04-01', false);
    expect(await renewed()).toBe('false');
    await roll('2029-04-01', '済');
    expect(await renewed()).toBe('true');
    await roll('2029-04-01', '');
    expect(await renewed()).toBe('false');
  });

  it('never resets or shows a password, and never undoes the disable command', async () => {
    const { load, put, get, signIn, scope, sato, suzuki } = await companyWithRooms(world);
    const head = 'ログインID,氏名,有効,パスワード\n';
    await scope.write((write) => setEnabled(write, suzuki.user, false));
    await load(
      'users',
      `${head}ito,伊藤,1,${PASSWORD}\nTANAKA,田中,,another password\nsato,佐藤,退職,\nsuzuki,鈴木,1,\n`,
    );
    expect([(await signIn('ito')).user.role, (await signIn('tanaka')).user.role]).toEqual([
      'staff',
      'approver',
    ]);
    await expect(signIn('suzuki')).rejects.toThrow('403');
    await load('users', `${head}sato,佐藤,1,\n`);
    expect((await sato.get('/me')).status).toBe(401);

    for (const file of [`${head}kato,加藤,1,hunter2\n`, 'kato,加藤,1,hunter2\n']) {
      const summary = await put('users', file);
      expect(summary.errors).toHaveLength(1);
      expect(JSON.stringify(summary)).not.toContain('hunter2');
    }
    expect((await get('users')).toString()).not.toMatch(/password|argon/);
  });

  it("gives new cases their list's tasks, and adds a case's own", async () => {
    const { load, put, sato } = await companyWithRooms(world);
    await load('templates', '種別,物件コード,項目\n入居,,古い項目\n');
    await load('templates', '種別,物件コード,項目\n入居,,審査\n巡回,P1,屋上\n入居,,鍵\n');
    await load('applications', '申込番号,物件コード,号室,申込者,入居日\nA1,P1,0101,山田,R9.4.1\n');
    await load('move-outs', '退去番号,物件コード,号室,退去日\nM1,P1,102,2027/3/1\n');
    await load('tasks', 'parentType,caseCode,title\n入居,a1,鍵\n入居,A1,駐車場\n');
    const [application] = await sato.list('/applications');
    expect(application.tasks.map(({ title }) => title)).toEqual(['審査', '鍵', '駐車場']);
    expect((await sato.list('/move-outs'))[0].tasks[0].title).toBe('立会い日時の確定');
    expect((await put('tasks', 'parentType,caseCode,title\n退去,A1,鍵\n')).errors).toMatchObject([
      { column: 'caseCode' },
    ]);
  });

  it("ends an all-day event at the company's next midnight, and leaves one that staff deleted", async () => {
    const { load, put, sato } = await companyWithRooms(world);
    const file =
      '予定コード,件名,開始,終了,担当者\nE1,消防点検,2027/4/1,,sato\nE2,内見,2027/4/2 10:00,2027/4/2 11:00,sato\n';
    await load('events', file);
    const list = () => sato.list('/events?from=2027-04-01&to=2027-04-30');
    const events = await list();
    expect(events).toMatchObject([
      { allDay: true, start: '2027-03-31T15:00:00.000Z', end: '2027-04-01T15:00:00.000Z' },
      { allDay: false, start: '2027-04-02T01:00:00.000Z' },
    ]);
    const split = 'code,開始日,開始時刻,終了日,終了時刻\nE2,2027/4/2,10:00,2027/4/2,11時\n';
    expect(await load('events', split)).toMatchObject({ unchanged: 1, ignoredColumns: [] });
    await sato.delete(`/events/${events[1].id}`);
    expect(await load('events', file)).toMatchObject({ unchanged: 2 });
    expect(await list()).toHaveLength(1);
    await load('events', [{ code: 'E1', start: '2027/4/5' }]);
    expect(await list()).toMatchObject([{ end: '2027-04-05T15:00:00.000Z' }]);
    expect((await put('events', [{ code: 'E1', end: '2027/3/1' }])).errors).toMatchObject([
      { column: 'end' },
    ]);
  });
});

describe("importing vendors' reports", () => {
  const head = '報告番号,物件コード,種別,実施日,項目,結果,写真\n';

  it('takes photos that lie beside the file, once, and leaves out one that an approver removed', async () => {
    const { load, sato, tanaka } = await companyWithRooms(world);
    const dated = await sharp(await testPhoto())
      .withExif({ IFD2: { DateTimeOriginal: '2026:04:01 10:15:00' } })
      .toBuffer();
    const folder = folderOf({ 'a.jpg': dated, '写真/b.jpg': await testPhoto({ orientation: 6 }) });
    const file = `${head}V1,P1,清掃,2026/4/1,廊下,○,\nV1,,,,ゴミ置き場,×,a.jpg\nV1,P1,清掃,2026/4/1,,,写真\\b.jpg\n`;
    expect(await load('reports', file, { folder })).toMatchObject({ created: 1 });
    const [report] = await sato.list('/reports');
    const photos = () => sato.list(`/photos?parentType=report&parentId=${report.id}`);
    const [loose, ofItem] = await photos();
    expect(report).toMatchObject({
      authorType: 'vendor',
      photoCount: 2,
      checklist: [{ result: 'ok' }, { result: 'problem', photoIds: [ofItem.id] }],
    });
    expect([loose, ofItem]).toMatchObject([
      { uploaderType: 'vendor', width: 300 },
      { takenAt: '2026-04-01T01:15:00.000Z' },
    ]);

    await tanaka.delete(`/photos/${loose.id}`);
    expect(await load('reports', file, { folder })).toMatchObject({ unchanged: 1 });
    await load('reports', `${head}V1,P1,清掃,2026/4/1,廊下,×,\n`);
    expect((await sato.list('/reports'))[0]).toMatchObject({
      version: 2,
      photoCount: 1,
      checklist: [{ result: 'problem' }, { photoIds: [ofItem.id] }],
    });
  });

  it('reads no photo from outside the folder, and names the row of a bad one', async () => {
    const { put, sato, scope } = await companyWithRooms(world);
    const outer = folderOf({
      'secret.jpg': await testPhoto(),
      'in/text.jpg': 'text',
      'in/good.jpg': await testPhoto(),
    });
    symlinkSync(join(outer, 'secret.jpg'), join(outer, 'in/link.jpg'));
    const names = [
      'good.jpg',
      '../secret.jpg',
      join(outer, 'secret.jpg'),
      'link.jpg',
      'none.jpg',
      'text.jpg',
    ];
    const file = head + names.map((name) => `V1,P1,巡回,2026/4/1,,,${name}\n`).join('');
    const { errors } = await put('reports', file, { folder: join(outer, 'in') });
    expect(errors.map(({ row, message }) => [row, message.slice(0, 14)])).toEqual([
      [3, 'lies outside t'],
      [4, 'lies outside t'],
      [5, 'lies outside t'],
      [6, 'is not a file '],
      [7, 'is not a whole'],
    ]);
    expect([
      await sato.list('/reports'),
      await scope.db.selectFrom('photos').select('id').execute(),
    ]).toEqual([[], []]);
  });

  it('takes uploaded photos by id, and never alters a staff report', async () => {
    const { office, sato, property, rows, put } = await companyWithRooms(world);
    const upload = await office.upload(
      '/back-office/media',
      { id: randomUUID() },
      await testPhoto(),
    );
    const row = {
      code: 'V1',
      propertyCode: 'P1',
      kind: 'patrol',
      date: '2026-04-01',
      photoFiles: [upload.body.id],
    };
    const send = async (changes) =>
      (await office.post('/back-office/imports/reports', { rows: [{ ...row, ...changes }] })).body;
    expect(await send({})).toMatchObject({ created: 1 });
    expect(await sato.list('/reports')).toMatchObject([{ photoCount: 1 }]);
    expect((await send({ code: 'V2' })).errors[0].message).toContain('free to use');
    expect((await send({ photoFiles: 'a.jpg' })).errors[0].message).toContain('/back-office/media');

    const checklist = [{ id: '1', title: '廊下', result: 'problem' }];
    await sato.create('/reports', {
      propertyId: property.id,
      kind: 'patrol',
      date: '2026-04-02',
      checklist,
    });
    const [own] = await rows('reports', { from: '2026-04-02' });
    expect(own.author).toBe('佐藤 花');
    expect(await put('reports', csvOf([{ ...own, result: 'ok' }]))).toMatchObject({
      updated: 0,
      conflicts: [{ column: 'result' }],
    });
  });
});
