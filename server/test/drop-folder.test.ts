import { appendFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { readSheet } from 'read-excel-file/node';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { Inbox } from '../src/back-office/drop-folder/inbox';
import { runGenba } from './support/command';
import { companyWithRooms, cp932, folderOf } from './support/files';
import { testPhoto } from './support/images';
import { outFolder } from './support/out';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const eventually = (read) => expect.poll(read, { timeout: 90_000, interval: 200 });

describe('the drop folder', () => {
  it('imports whole files in dependency order, leaves results beside them, and hands work back', async () => {
    const { code, office, sato } = await world.addCompany();
    const folder = folderOf({
      'in/1_修繕.csv': 'code,物件コード,号室,内容\nR1,P1,0101,水漏れ\n',
      'in/units-20270401.csv': '物件コード,号室,入居状況\nP1,0101,空室\n',
      'in/物件一覧.csv': cp932('物件コード,物件名,住所\nP1,青葉荘,練馬区\n'),
      'in/memo.csv': 'x\n',
    });
    await runGenba(world.env, ['folder', 'add', folder, '--company', code]);
    for (const number of [102, 103, 104]) {
      appendFileSync(join(folder, 'in/units-20270401.csv'), `P1,${number},入居中\n`);
      await sleep(500);
    }
    await eventually(() => existsSync(join(folder, 'in/1_修繕.csv.result.json'))).toBe(true);
    expect((await office.list('/back-office/imports')).reverse()).toMatchObject([
      { kind: 'properties', source: 'folder', fileName: '物件一覧.csv' },
      { kind: 'units', created: 4 },
      { kind: 'repairs', created: 1 },
    ]);
    expect(await sato.list('/repairs')).toHaveLength(1);
    const result = (name) => readFileSync(join(folder, `in/${name}.result.txt`), 'utf8');
    expect(result('units-20270401.csv')).toContain('追加 4 件');
    expect(result('memo.csv')).toContain('ファイル名を種類で始めてください');
    await eventually(() =>
      readSheet(join(folder, 'out/修繕.xlsx')).then(
        (rows) => rows[1],
        () => [],
      ),
    ).toEqual(expect.arrayContaining(['水漏れ', '0101', '受付済み']));
    await runGenba(world.env, ['folder', 'remove', '--company', code]);
  }, 180_000);

  it('tries a refused file again when what it lacked arrives, and nothing again after a restart', async () => {
    const { scope, office } = await world.addCompany();
    const folder = folderOf({ 'units.csv': 'propertyCode,number,status\nP1,1,vacant\n' });
    const check = (inbox) => inbox.check(scope.company, new AbortController().signal);
    const inbox = new Inbox(world.runtime, folder, 0);
    await check(inbox);
    await check(inbox);
    writeFileSync(join(folder, 'properties.csv'), 'code,name,address\nP1,a,b\n');
    await check(inbox);
    await check(new Inbox(world.runtime, folder, 0));
    expect((await office.list('/back-office/imports')).reverse()).toMatchObject([
      { kind: 'units', errors: 1 },
      { kind: 'properties', created: 1 },
      { kind: 'units', created: 1 },
    ]);
  });

  it('keeps photos and PDFs by property, and takes back those of a voided report', async () => {
    const { scope, sato, property } = await companyWithRooms(world);
    const folder = folderOf({ 'own.xlsx': 'kept' });
    const files = () =>
      readdirSync(folder, { recursive: true })
        .filter((path) => /\.(jpg|pdf)$|^own/.test(path) && !path.startsWith('月次'))
        .sort();
    const report = await sato.create('/reports', {
      propertyId: property.id,
      kind: 'patrol',
      date: '2026-04-01',
      checklist: [],
    });
    await sato.uploadPhoto(await testPhoto(), { parentType: 'report', parentId: report.id });
    await outFolder(scope, folder).refresh();
    expect(files()).toEqual([
      expect.stringMatching(/^P1_メゾン青葉\/2026-04-01_巡回\/.*\.jpg$/),
      expect.stringMatching(/^P1_メゾン青葉\/.*2026-04-01.*\.pdf$/),
      'own.xlsx',
    ]);
    await sato.post(`/reports/${report.id}/void`, { version: 1 });
    await outFolder(scope, folder).refresh();
    expect(files()).toEqual(['own.xlsx']);
    expect(await readSheet(join(folder, '写真.xlsx'))).toHaveLength(1);
  });

  it("hands over an inspection's photo with its caption and its marks", async () => {
    const { scope, sato, load } = await companyWithRooms(world);
    await load('move-outs', 'code,propertyCode,unitNumber,moveOutDate\nK1,P1,102,2026-04-30\n');
    const [{ id: parentId }] = await sato.list('/move-outs');
    const { id } = (await sato.uploadPhoto(await testPhoto(), { parentType: 'moveout', parentId }))
      .body;
    const points = [
      [0, 0.5],
      [1, 0.5],
    ];
    const caption = 'クロス汚れ 借主負担';
    await sato.put(`/photos/${id}/markup`, { caption, marks: [{ tool: 'pen', points }] });
    const folder = folderOf();
    await outFolder(scope, folder).refresh();

    const [, row] = await readSheet(join(folder, '写真.xlsx'));
    expect(row).toEqual(expect.arrayContaining(['2026-04-30 退去 102', caption, '佐藤 花', id]));
    async function centreOf(path) {
      const image = sharp(join(folder, path));
      const { width, height } = await image.metadata();
      const centre = { left: width >> 1, top: height >> 1, width: 1, height: 1 };
      const [red, green] = await image.extract(centre).raw().toBuffer();
      return red > green + 100 ? 'red' : 'plain';
    }
    expect(await centreOf(row[0])).toBe('plain');
    expect(await centreOf(row[0].replace('.jpg', '_marked.jpg'))).toBe('red');
  });
});
