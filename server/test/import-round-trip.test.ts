import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blankFile } from '../src/back-office/exports/export';
import { importKinds, recordKinds } from '../src/back-office/kinds';
import { seedDemo } from '../src/demo';
import { openOffice } from '../src/features/accounts/companies';
import { companyWithRooms, filesOf } from './support/files';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const forms = [
  { format: 'csv' },
  { format: 'xlsx' },
  { format: 'csv', language: 'ja' },
  { format: 'xlsx', language: 'ja' },
];
const untouched = { created: 0, updated: 0, errors: [], conflicts: [] };

const awkward = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  ' ',
  '　',
  '0',
  '髙',
  '①',
  'ｱ',
  '𠮷',
  '&<',
  '_x000D_',
  '\x07',
  '="1"',
  '同上',
];
const words = fc
  .array(fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'grapheme', maxLength: 3 })), {
    maxLength: 5,
  })
  .map((parts) => parts.join(''));
const text = words.map((start) => `${start}文`);
const instant = fc
  .date({ min: new Date('1990-01-02'), max: new Date('2025-12-30'), noInvalidDate: true })
  .map((date) => date.toISOString());
const day = instant.map((moment) => moment.slice(0, 10));
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const one = fc.constantFrom;
const code = fc.tuple(one('', '00', '=', '-', '棟'), fc.uuid()).map((parts) => parts.join(''));
const yen = maybe(fc.nat(2 ** 31 - 1));
const place = { propertyCode: one('P1'), unitNumber: one('0101', '102') };
const assignee = one('sato', 'tanaka', null);

const rowsByKind = {
  users: {
    loginId: code,
    displayName: text,
    role: one('staff', 'approver'),
    isActive: fc.boolean(),
  },
  vendors: {
    name: fc.tuple(words, fc.uuid()).map((parts) => parts.join('')),
    trade: words,
    phone: words,
  },
  properties: {
    owner: words,
    patrolPlan: one('月2回', '第2・4水曜', null),
    cleaningVendor: words,
    code,
    name: text,
    nameKana: words,
    address: text,
    lat: fc.double({ min: 20, max: 46, noNaN: true }),
    lng: one(139.767125),
    assignee,
    accessNotes: words,
    archived: fc.boolean(),
  },
  units: {
    propertyCode: one('P1'),
    number: code,
    layout: words,
    rentYen: yen,
    depositYen: yen.filter((amount) => !(amount > 0 && amount <= 12)),
    status: one('vacant', 'moving_out'),
    renewalDate: maybe(day),
    renewed: fc.boolean(),
  },
  templates: {
    kind: one('patrol', 'move_in'),
    propertyCode: one('P1', null),
    section: one('共用部', '外構', null),
    photoRequired: fc.boolean(),
    title: fc.tuple(words, fc.uuid()).map((parts) => parts.join('')),
  },
  applications: {
    code,
    ...place,
    applicantLabel: text,
    status: one('screening', 'moved_in'),
    moveInDate: day,
    assignee,
  },
  'move-outs': { code, ...place, status: one('scheduled', 'closed'), moveOutDate: day },
  events: {
    code,
    title: text,
    start: fc.oneof(day, instant),
    end: one('2026-01-01', '2026-01-01T10:00:00Z'),
    allDay: maybe(fc.boolean()),
    description: words,
    assignee,
  },
  reports: {
    code,
    propertyCode: one('P1'),
    kind: one('patrol', 'cleaning'),
    date: day,
    note: words,
    itemTitle: text,
    vendor: one('練馬クリーン', null),
    result: one('ok', 'problem', 'na', '未実施'),
    fixedOnSpot: maybe(fc.boolean()),
    itemNote: words,
  },
  repairs: {
    code,
    ...place,
    description: text,
    urgency: one('low', 'urgent'),
    status: one('received', 'completed', 'cancelled'),
    createdAt: fc.oneof(day, instant),
    mayEnter: maybe(fc.boolean()),
    estimateYen: maybe(fc.nat(999_999_999)),
    payer: one('owner', 'insurance', null),
    ownerDecision: one('asked', 'declined', null),
    ownerSummary: words,
    contractor: words,
    visitDate: maybe(day),
    assignee,
  },
  'meter-readings': {
    ...place,
    meterType: one('water', 'gas'),
    readAt: instant,
    value: fc.nat(2 ** 31 - 1).map((scaled) => scaled / 10_000),
  },
};

describe('an export', () => {
  it('of any records imports again unchanged, in every form', async () => {
    const { load, put, get } = await companyWithRooms(world, { timeZone: 'America/New_York' });
    for (const [kind, fields] of Object.entries(rowsByKind)) {
      await load(
        kind,
        fc.sample(fc.record(fields), { seed: 20270106, numRuns: 40, unbiased: true }),
      );
    }
    for (const kind of Object.keys(recordKinds)) {
      for (const form of forms) {
        const summary = await put(kind, await get(kind, form));
        expect(summary, `${kind} ${JSON.stringify(form)}`).toMatchObject(untouched);
        expect(summary.unchanged).toBeGreaterThan(3);
      }
    }
  });

  it('of what staff typed imports again unchanged, and starts no cell with a formula', async () => {
    const { sato, property, put, get, rows } = await companyWithRooms(world);
    for (const [description, contractor] of fc.sample(fc.tuple(text, words), {
      seed: 7,
      numRuns: 30,
    })) {
      await sato.create('/repairs', {
        propertyId: property.id,
        category: 'other',
        urgency: 'low',
        description,
        contractor,
      });
    }
    for (const form of forms) {
      expect(await put('repairs', await get('repairs', form))).toMatchObject({
        ...untouched,
        unchanged: 30,
      });
    }
    expect(
      (await rows('repairs')).flatMap(Object.values).filter((cell) => /^\s*[=+\-@]/.test(cell)),
    ).toEqual([]);
  });

  it("of a working company's records imports again unchanged, and holds no draft", async () => {
    const scope = await openOffice(world.runtime, (await seedDemo(world.runtime)).companyCode);
    const { put, get, rows } = filesOf({ scope });
    for (const kind of Object.keys(recordKinds)) {
      for (const form of [forms[0], forms[3]])
        expect(await put(kind, await get(kind, form)), kind).toMatchObject(untouched);
    }
    await scope.write(({ db }) =>
      db
        .updateTable('requests')
        .set({ status: 'draft' })
        .where('status', '=', 'approved')
        .execute(),
    );
    const statuses = (await rows('requests')).map(({ status }) => status);
    expect(statuses).toContain('pending');
    expect(statuses).not.toContain('draft');
  }, 180_000);
});

describe('an export for people', () => {
  it('has times that Excel reads, unless Excel would lose a part of a key', async () => {
    const { load, rows } = await companyWithRooms(world);
    const reading = (readAt) => ({
      propertyCode: 'P1',
      unitNumber: '102',
      meterType: 'gas',
      value: 1,
      readAt,
    });
    await load('meter-readings', ['2026/4/1 9:30', '2026/4/2 9:30:15'].map(reading));
    const timesIn = async (language) =>
      (await rows('meter-readings', { language })).map(({ readAt }) => readAt);
    expect(await timesIn('en')).toEqual(['2026-04-01 09:30', '2026-04-02T09:30:15+09:00']);
    expect((await timesIn(undefined))[0]).toBe('2026-04-01T09:30:00+09:00');
  });

  it("uses the app's words, and gives comments with their record", async () => {
    const { load, rows, sato } = await companyWithRooms(world);
    await load(
      'reports',
      'code,propertyCode,kind,date,item,result\nV1,P1,cleaning,2026/4/1,廊下,NG',
    );
    const [{ id: parentId }] = await sato.list('/reports');
    const createdAt = '2026-04-01T15:00:00.123Z';
    await sato.create('/comments', { parentType: 'report', parentId, body: '連絡済み', createdAt });
    const language = 'ja';
    expect(await rows('reports', { language })).toMatchObject([
      { 報告者: '協力会社', 結果: '問題あり' },
    ]);
    expect(await rows('comments', { language, from: '2026-04-02' })).toMatchObject([
      {
        記録: '2026-04-01 清掃',
        コメント: '連絡済み',
        記入者: '佐藤 花',
        記入日時: '2026-04-02 00:00:00',
      },
    ]);
    expect(await rows('comments', { to: '2026-04-01' })).toEqual([]);
  });
});

describe('a blank file', () => {
  it('has only headers that an import reads', async () => {
    const { put } = await companyWithRooms(world);
    for (const kind of Object.keys(importKinds)) {
      for (const { format, language = 'en' } of forms) {
        expect(await put(kind, await blankFile(kind, format, language)), kind).toMatchObject({
          ...untouched,
          ignoredColumns: [],
        });
      }
    }
  });
});
