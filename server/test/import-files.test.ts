import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { runGenba } from './support/command';
import {
  companyWithRooms,
  cp932,
  edited,
  filesOf,
  folderOf,
  samples,
  workbook,
} from './support/files';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const shared = await companyWithRooms(world);
const check = (kind, content, options = {}) =>
  shared.put(kind, content, { dryRun: true, ...options });
const HEAD = '物件コード,部屋番号,賃料,入居状況,契約者,更新日';
const ROLL = `${HEAD}\r\nP1,0201,"85,000",入居中,髙橋 ①,R9.4.1\r\n`;

describe('reading files', () => {
  it('keeps the text, zeros, yen and era dates of a CP932 file, and a second run changes nothing', async () => {
    const { office, sato, property } = await companyWithRooms(world);
    const send = () => office.upload('/back-office/imports/units', {}, cp932(ROLL), 'roll.csv');
    const nothingElse = { updated: 0, errors: [], conflicts: [], ignoredColumns: [] };
    expect((await send()).body).toEqual({ created: 1, unchanged: 0, ...nothingElse });
    const units = await sato.list(`/units?propertyId=${property.id}`);
    expect(units[2]).toMatchObject({
      number: '0201',
      tenantLabel: '髙橋 ①',
      rentYen: 85000,
      depositYen: null,
      renewalDate: '2027-04-01',
    });
    expect((await sato.get(`/properties/${property.id}`)).body.unitCount).toBe(3);
    expect((await send()).body).toEqual({ created: 0, unchanged: 1, ...nothingElse });
    expect(await sato.list(`/units?propertyId=${property.id}`)).toEqual(units);
  });

  it('names the bad cell of a cut-off file, and changes and deletes nothing', async () => {
    const { office, load, rows } = await companyWithRooms(world);
    const lines = (rent) =>
      Array.from({ length: 500 }, (_, index) => `P1,${1000 + index},${rent},空室,,`);
    await load('units', [HEAD, ...lines(50000)].join('\n'));
    const before = await rows('units');
    const cut = lines(60000).slice(0, 40).with(16, 'P1,1016,六万,空室,,');
    const { status, body } = await office.upload(
      '/back-office/imports/units',
      {},
      [HEAD, ...cut].join('\n'),
    );
    expect(status).toBe(422);
    expect(body).toMatchObject({
      code: 'invalid_input',
      updated: 0,
      errors: [{ row: 18, column: '賃料', value: '六万' }],
    });
    expect(await rows('units')).toEqual(before);
    expect(await office.list('/back-office/imports')).toMatchObject([
      { kind: 'units', source: 'api', actor: office.token.slice(0, 11), errors: 1 },
      { created: 500, errors: 0 },
    ]);
  });

  it('reads every ordinary form of a file alike', async () => {
    const { load, put } = await companyWithRooms(world);
    await load('units', ROLL);
    const cells = ['P1', '0201', 85000, '入居中', '髙橋 ①', new Date('2027-04-01')];
    const sheet = { sheet: '一覧', data: [['賃貸状況'], [], HEAD.split(','), cells] };
    const tabbed = ROLL.replace(/,(?!000)/g, '\t');
    const forms = {
      mark: `\ufeff${ROLL}`,
      utf16: Buffer.from(`\ufeff${tabbed}`, 'utf16le'),
      utf16Big: Buffer.from(`\ufeff${tabbed}`, 'utf16le').swap16(),
      semicolons: `sep=;\n${ROLL.replace(/,(?!000)/g, ';')}`,
      printed: `一覧, 2027年1月\r\n\r\n${ROLL},,,,,\n${HEAD}\n合計,,"85,000",,,\n\x1a`,
      control: ROLL.replace('髙橋', '髙\x07橋'),
      english:
        ' Rent (yen) ,STATUS,ＰＲＯＰＥＲＴＹ＿ＣＯＤＥ,Unit No.\n¥85000,Occupied,ｐ１,="0201"\n',
      tenThousands: '物件コード,号室,賃料（万円）\nP1,0201,8.5\n',
      workbook: await workbook({ sheet: '表紙', data: [['月次報告']] }, sheet),
      eraFormat: await edited(await workbook(sheet), (xml) =>
        xml.replace('yyyy/m/d', '[$-411]ggge/m/d'),
      ),
    };
    for (const [form, content] of Object.entries(forms)) {
      expect(await put('units', content), form).toMatchObject({
        errors: [],
        unchanged: 1,
        ignoredColumns: [],
      });
    }
  });

  it.each([
    [
      'units',
      'code,x\n1,2\n',
      1,
      'propertyCode',
      'Headers found: code, x. If "code" holds it, add --map \'code=propertyCode\'',
    ],
    ['units', '物件コード,号室\nP1,9\n', 1, 'status', 'no such column'],
    ['units', '物件コード,号室,賃料,家賃\nP1,102,1,2\n', 1, '家賃', 'both mean rentYen'],
    ['units', `${HEAD}\nP1,7,,空室,,\n\nP1,７,,空室,,\n`, 4, '部屋番号', 'same record as row 2'],
    ['units', `${HEAD}\nP9,7,,空室,,\n`, 2, '物件コード', 'no property has this code'],
    ['units', `${HEAD}\nP1,101,,空室,,\n`, 2, '部屋番号', '"0101" only in leading zeros'],
    ['units', `${HEAD}\nP1,102,,,,\n`, 2, '入居状況', 'is required'],
    [
      'units',
      `${HEAD}\nP1,102,85,000,空室,,\nP1,8,,空室,,\n`,
      2,
      '更新日',
      'more cells than the header',
    ],
    ['units', `${HEAD}\nP1,102,85`, 2, '入居状況', 'cut off'],
    ['units', `${HEAD}\nP1,102,"85,0`, 2, '賃料', 'not closed'],
    ['units', cp932(ROLL).subarray(0, -15), null, null, 'cut off'],
    ['units', '', null, null, 'empty'],
    ['properties', 'code,lat,lng\nP1,139.7,35.6\n', 2, 'lat', 'swapped'],
    ['properties', 'code,lat,lng\nP1,35.6,\n', 2, 'lat', 'both'],
    ['properties', 'code,assignee\nP1,nobody\n', 2, 'assignee', 'no account'],
    ['repairs', 'number,status\n99,完了\n', 2, 'number', 'no repair has this number'],
  ])('refuses bad %s, case %#', async (kind, content, row, column, cause) => {
    expect((await check(kind, content)).errors[0]).toMatchObject({
      row,
      column,
      message: expect.stringContaining(cause),
    });
  });

  it("chooses a workbook's sheet only when it is plain which, and reads no formula error as a blank", async () => {
    const sheet = (name, rent) => ({
      sheet: name,
      data: [
        ['物件コード', '号室', '賃料'],
        ['P1', 102, rent],
      ],
    });
    const book = await workbook(sheet('1月', 70001), sheet('2月', null));
    expect((await check('units', book)).errors[0].message).toContain(
      '1月, 2月. Choose one with --sheet',
    );
    expect(await check('units', book, { sheet: '1月' })).toMatchObject({ updated: 1 });
    expect(await check('units', book, { sheet: '2' })).toMatchObject({ unchanged: 1 });
    const broken = await edited(book, (xml) => xml.replace('><v>70001', ' t="e"><v>#REF!'));
    expect((await check('units', broken, { sheet: '1' })).errors).toMatchObject([
      { row: 2, value: '#REF!' },
    ]);
  });

  it('refuses a formula without a result, and reads the 1904 calendar', async () => {
    const { load, rows } = await companyWithRooms(world);
    const book = await workbook({
      data: [
        ['物件コード', '号室', '賃料', '次回更新日'],
        ['P1', 102, 70001, new Date('2023-03-30')],
      ],
    });
    const formula = (attributes, value) =>
      edited(book, (xml) => xml.replace('><v>70001</v>', `${attributes}><f>A1</f>${value}`));
    for (const value of ['', '<v></v>', '<v/>']) {
      expect((await check('units', await formula('', value))).errors).toMatchObject([
        { row: 2, column: '賃料', message: expect.stringContaining('cell C2 holds a formula') },
      ]);
    }
    expect((await check('units', await formula(' t="str"', '<v></v>'))).errors).toEqual([]);
    await load(
      'units',
      await edited(book, (xml) => xml.replace('<workbookPr', '<workbookPr date1904="true"')),
    );
    expect((await rows('units'))[1].renewalDate).toBe('2027-03-31');
  });

  it('refuses what is past a limit before reading it', async () => {
    const book = await workbook({ data: [['code'], ['P1']] });
    const sparse = await edited(book, (xml) => xml.replace('r="A2"', 'r="XFD900000"'));
    await expect(check('properties', sparse)).rejects.toThrow('spans more than');
    const far = await edited(book, (xml) => xml.replace('<row r="2"', '<row r="999999999"'));
    await expect(check('properties', far)).rejects.toThrow('spans more than');
    const huge = await edited(book, (xml) => xml);
    huge.writeUInt32LE(4e9, huge.indexOf('PK\x01\x02') + 24);
    const { status, body } = await shared.office.upload(
      '/back-office/imports/properties',
      {},
      huge,
    );
    expect([status, body.detail]).toEqual([
      413,
      expect.stringContaining('unpacks to more than 300 MB'),
    ]);
    await expect(check('properties', `code\n${'1\n'.repeat(500_001)}`)).rejects.toThrow(
      '500,000 rows',
    );
    expect((await check('properties', book.subarray(0, 900))).errors[0].message).toContain(
      'not a whole',
    );
  });

  it('takes JSON rows, where an absent key changes nothing and null clears, and a dry run changes nothing', async () => {
    const { office, rows, changes, load } = await companyWithRooms(world);
    await load('units', 'propertyCode,number,rentYen,layout\nP1,0101,1,1K\nP1,102,2,2K\n');
    const body = {
      rows: [
        { propertyCode: 'P1', number: '0101', rentYen: null },
        { propertyCode: 'P1', number: 102, layout: "'=x", note: 1 },
      ],
    };
    const before = await rows('units');
    const feed = await changes();
    const dry = await office.post('/back-office/imports/units?dryRun=true', body);
    expect((await office.post('/back-office/imports/units?dryrun=true', body)).status).toBe(422);
    expect([await rows('units'), await changes()]).toEqual([before, feed]);
    expect((await office.post('/back-office/imports/units', body)).body).toEqual(dry.body);
    expect(dry.body).toMatchObject({ updated: 2, ignoredColumns: ['note'] });
    expect(await rows('units')).toMatchObject([
      { rentYen: '', layout: '1K' },
      { rentYen: '2', layout: "''=x" },
    ]);
    expect((await office.post('/back-office/imports/units', { rows: [] })).status).toBe(200);
    expect((await office.post('/back-office/imports/units', {})).status).toBe(422);
    expect((await office.post('/back-office/imports/requests', body)).status).toBe(404);
  });
});

describe('the import command', () => {
  it('maps headers and words, keeps the mapping, and speaks the language of the locale', async () => {
    const { code, office, rows } = await companyWithRooms(world);
    const file = join(folderOf({ 'a.csv': '棟,号室,区分\nP1,301,9\n' }), 'a.csv');
    const genba = (flags, env = {}) =>
      runGenba({ ...world.env, ...env }, ['import', 'units', file, '--company', code, ...flags]);
    const failed = await genba([], { LC_ALL: 'ja_JP.UTF-8' });
    expect(failed.code).toBe(1);
    expect(failed.stderr.trimEnd().split('\n')).toEqual([
      expect.stringContaining('見つかった見出し: 棟, 号室, 区分'),
    ]);

    const map = ['棟=propertyCode', '区分=status', 'status:9=moving_in'].flatMap((entry) => [
      '--map',
      entry,
    ]);
    expect(JSON.parse((await genba([...map, '--save-map', '--json'])).stdout)).toMatchObject({
      created: 1,
    });
    await office.upload('/back-office/imports/units', {}, '棟,号室,区分\nP1,302,9\n');
    expect((await rows('units')).slice(2)).toMatchObject([
      { status: 'moving_in' },
      { number: '302', status: 'moving_in' },
    ]);
  });

  it.skipIf(!existsSync(samples))("reads real cities' lists and a rent roll", async () => {
    const takamatsu = await world.addCompany();
    const yaizu = await world.addCompany();
    const run = async ({ code }, kind, file, ...flags) =>
      JSON.parse(
        (
          await runGenba(world.env, [
            'import',
            kind,
            join(samples, file),
            '--company',
            code,
            '--json',
            ...flags,
          ])
        ).stdout,
      );
    const map = ['--map', '#property=code'];
    expect(
      await run(takamatsu, 'properties', 'public/takamatsu-housing.csv', ...map),
    ).toMatchObject({ created: 30 });
    expect(
      await run(takamatsu, 'properties', 'public/takamatsu-housing.xlsx', ...map),
    ).toMatchObject({ unchanged: 30 });
    await run(takamatsu, 'units', 'rent-roll.cp932.csv');
    const properties = await takamatsu.sato.list('/properties');
    expect(properties.filter(({ lat, lng }) => lat && lng)).toHaveLength(30);
    expect(properties[0]).toMatchObject({ unitCount: 4, occupiedCount: 2, vacantCount: 2 });
    const units = await filesOf(takamatsu).rows('units');
    expect(units.map(({ rentYen }) => Number(rentYen))).toEqual([
      85000, 85000, 98000, 62000, 48000, 48000, 71000,
    ]);
    expect(units[5].contractStart).toBe('2019-05-01');

    expect(
      await run(yaizu, 'properties', 'public/yaizu-facilities.cp932.csv', '--map', 'NO=code'),
    ).toMatchObject({ created: 7 });
    expect((await yaizu.sato.list('/properties'))[0]).toMatchObject({
      name: '第1救護所',
      nameKana: 'ダイイチキュウゴショ',
    });
  });
});
