import { describe, expect, it } from 'vitest';
import { companyWithRooms, workbook } from './support/files';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const shared = await companyWithRooms(world);
const check = (kind, content) => shared.put(kind, content, { dryRun: true });

describe('lists that were laid out for people', () => {
  it('reads merged cells and padded numbers as Excel shows them', async () => {
    const { load, rows } = await companyWithRooms(world);
    const down = (value, rowSpan) => ({ value, rowSpan });
    const room = (value) => ({ value, type: Number, format: '0000' });
    const data = [
      [down('物件コード', 2), down('号室', 2), { value: '契約', columnSpan: 2 }, null],
      [null, null, '状況', '賃料'],
      [down('P1', 3), room(101), '空室', 50000],
      [null, room(201), '空室', null],
      [null, '小計', null, 50000],
    ];
    const cover = { sheet: '表紙', data: [[down('賃貸状況', 2)], [null]] };
    const summary = await load('units', await workbook(cover, { sheet: '一覧', data }));
    expect(summary).toMatchObject({ created: 1, updated: 1, warnings: [{ row: 5 }] });
    expect((await rows('units')).filter(({ number }) => number !== '102')).toMatchObject([
      { number: '0101', rentYen: '50000' },
      { number: '0201', rentYen: '' },
    ]);
  });

  it('skips totals and notes, and says so', async () => {
    const asides = ['P1 計,,,"50,000"', ',【合計】,1戸,50000', '※賃料は税込', '以上', '1/1ページ'];
    const lines = ['物件コード,号室,状況,賃料', 'P1,201,空室,50000', ...asides, ''];
    const { created, errors, warnings } = await check('units', lines.join('\n'));
    expect({ created, errors }).toEqual({ created: 1, errors: [] });
    expect(warnings.map(({ row }) => row)).toEqual([3, 4, 5, 6, 7]);
  });

  it('keeps a record that speaks of totals, and refuses one with only a code', async () => {
    const repair = await check('repairs', '管理コード,物件コード,内容\nR1,P1,請求の合計\n');
    expect(repair.created).toBe(1);
    expect((await check('properties', 'code,name,address\nP9,,\n')).errors).toHaveLength(2);
  });

  it('takes 102号室 for room 102, and 申込No for 申込番号', async () => {
    const units = await check('units', '物件CD,号室\nP1,１０２号室\nP1,0101号\n');
    expect(units).toMatchObject({ created: 0, unchanged: 2, errors: [] });
    const head = 'No.,申込No.,物件コード,号室,申込者,入居日';
    const cases = await check('applications', `${head}\n1,A1,P1,102号室,田中,2027/2/1\n`);
    expect(cases).toMatchObject({ created: 1, ignoredColumns: ['No.'] });
  });

  it("reads a database's stand-ins for no date as none", async () => {
    const { load, rows } = await companyWithRooms(world);
    const head = '物件コード,号室,状況,契約開始日,契約終了日,更新日';
    await load('units', `${head}\nP1,201,空室,0000/00/00,9999/12/31,1900/1/0\n`);
    const none = { contractStart: '', contractEnd: '', renewalDate: '' };
    expect((await rows('units')).at(-1)).toMatchObject({ number: '201', ...none });
  });

  it('joins an address that is split over columns', async () => {
    const { load, rows } = await companyWithRooms(world);
    const lines = [
      '物件コード,物件名,都道府県,市区町村,住所1,住所2',
      'Q1,竹,東京都,練馬区,青葉町,1-2-3',
      'Q2,梅,東京都,練馬区,東京都練馬区青葉町1-2-3,',
    ];
    expect((await load('properties', lines.join('\n'))).ignoredColumns).toEqual([]);
    const addresses = (await rows('properties')).slice(1).map(({ address }) => address);
    expect(addresses).toEqual(Array(2).fill('東京都練馬区青葉町1-2-3'));
  });

  it.each([
    '都道府県,市区町村,町名,番地\nQ1,竹,東京都,練馬区,青葉町,1-2-3',
    '都道府県,市区町村,町名番地\nQ1,竹,東京都,練馬区,青葉町1-2-3',
  ])('makes an address of its parts alone', async (parts) => {
    const { load, rows } = await companyWithRooms(world);
    expect((await load('properties', `物件コード,物件名,${parts}`)).ignoredColumns).toEqual([]);
    expect((await rows('properties'))[1].address).toBe('東京都練馬区青葉町1-2-3');
  });

  it.each(['都道府県\nP1,東京都', '番地\nP1,4-5'])(
    'leaves an address alone when a file has only one end of it',
    async (part) =>
      expect(await check('properties', `物件コード,${part}`)).toMatchObject({ unchanged: 1 }),
  );

  it('names a missing column in the same round as a wrong cell', async () => {
    const { errors } = await check('properties', 'code,name,assignee\nQ1,竹,nobody');
    expect(errors.map(({ column }) => column)).toEqual(['address', 'assignee']);
  });

  it('reads a fee that is part of the rent as 0, and 共用部 as no unit', async () => {
    const { load, rows } = await companyWithRooms(world);
    await load('units', '物件コード,号室,管理費\nP1,102,込\nP1,0101,賃料込み');
    expect(await rows('units')).toMatchObject([{ commonFeeYen: '0' }, { commonFeeYen: '0' }]);
    const repair = 'code,物件コード,号室,内容\nR1,P1,共用部,廊下の電球';
    await load('repairs', repair);
    expect(await rows('repairs')).toMatchObject([{ unitNumber: '' }]);
    expect(await load('repairs', repair)).toMatchObject({ unchanged: 1 });
    const reading = '物件コード,号室,種別,検針日,指針\nP1,共用部,水道,2026/4/1,5';
    expect((await check('meter-readings', reading)).errors).toMatchObject([{ column: '号室' }]);
  });

  it.each([
    ['repairs', '番号,物件コード,内容\n1,P1,水漏れ\n2,P1,電球\n', '番号=code'],
    ['units', '物件コード,号室,更新日\nP1,102,2026/12/28 14:03:11\n', '更新日='],
  ])('asks about a column of %s that may mean something else', async (kind, file, entry) => {
    expect((await check(kind, file)).errors).toMatchObject([
      { row: 1, message: expect.stringContaining(`--map '${entry}'`) },
    ]);
    expect((await shared.put(kind, file, { dryRun: true, map: [entry] })).errors).toEqual([]);
  });

  it('refuses a deposit in months', async () => {
    const { errors } = await check('units', '物件コード,号室,敷金\nP1,102,2\nP1,0101,0\n');
    expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining('months') }]);
  });

  it('ends an event on its own day when the file has one date and two times', async () => {
    const { load, rows } = await companyWithRooms(world);
    const head = '予定ID,件名,日付,開始時刻,終了時刻';
    await load('events', `${head}\nE1,立会,2027/1/8,10:00,11:30\nE2,点検,2027/1/9,,\n`);
    expect(await rows('events')).toMatchObject([
      { start: '2027-01-08T10:00:00+09:00', end: '2027-01-08T11:30:00+09:00' },
      { start: '2027-01-09', end: '2027-01-09', allDay: 'true' },
    ]);
  });
});
