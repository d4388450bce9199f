import { addDays, startOfDay, type DayRange, type HistoryEntry } from '@genba/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { recordHistories } from '../../features/history/history';
import type { Reader, Write } from '../../scope/scope';
import type { CellType } from '../cells/cell';
import { code, flag, foldCode, roomNumber, text } from '../cells/text';
import type { Entry, Field, Selection, Step, Use } from './kind';

export function field(use: Use, type: CellType, headers: string, more: Partial<Field> = {}): Field {
  return { use, type, headers, ...more };
}

export const PROPERTY_CODE_HEADERS =
  '物件コード|物件番号|物件ID|物件No|物件CD|建物コード|建物番号|建物ID|property code|property id|property no|property number|building code|building id';
export const UNIT_NUMBER_HEADERS =
  '部屋番号|号室|部屋No|室番号|部屋名|区画番号|unit number|unit no|room number|room no';

export const propertyCode = (use: Use, more: Partial<Field> = {}): Field =>
  field(use, code, PROPERTY_CODE_HEADERS, {
    refers: 'property',
    vagueHeaders: 'property|物件',
    ...more,
  });

export const unitNumber = (use: Use, more: Partial<Field> = {}): Field =>
  field(use, roomNumber, UNIT_NUMBER_HEADERS, {
    refers: 'unit',
    vagueHeaders: '部屋|unit|room',
    ...more,
  });

export const propertyName = field('exported', text, '物件名');

/** The record that a photo or a comment belongs to. */
export const parentFields = {
  propertyCode: propertyCode('exported'),
  propertyName,
  record: field('exported', text, '記録'),
  recordId: field('exported', code, '記録ID'),
};

export const assignee = (more: Partial<Field> = {}): Field =>
  field('kept', code, '担当者ID|担当者コード|担当者ログインID|assignee id|assignee login', {
    refers: 'user',
    vagueHeaders: '担当者|担当|担当者名|管理担当|管理担当者|物件担当|assigned to|staff|manager',
    note: 'A login ID, or a name that only one person has.',
    ...more,
  });

export const archived = field(
  'optional',
  flag('管理終了', '管理中'),
  '管理終了|アーカイブ|廃止|retired',
  {
    initial: 0,
  },
);

export const STATUS_HEADERS = '状況|状態|ステータス|進捗|state';

/** The columns by which an entry names its property and its assignee. */
export const propertyColumns = [
  'properties.code as propertyCode',
  'properties.name as propertyName',
] as const;
export const assigneeColumns = ['users.loginId as assignee'] as const;

function between(column: string, least?: string, before?: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} >= ${least ?? ''} and ${sql.ref(column)} < ${before ?? '9'}`;
}

export function onDays(column: string, { from, to }: Partial<DayRange>): Expression<SqlBool> {
  return between(column, from, to && addDays(to, 1));
}

/** For a column of instants: during these of the company's days. */
export function duringDays(
  { company: { timeZone } }: Reader,
  column: string,
  { from, to }: Partial<DayRange>,
): Expression<SqlBool> {
  return between(
    column,
    from && startOfDay(from, timeZone),
    to && startOfDay(addDays(to, 1), timeZone),
  );
}

export function pick<Source, Name extends keyof Source>(
  source: Source,
  names: readonly Name[],
): Pick<Source, Name> {
  const picked = {} as Pick<Source, Name>;
  for (const name of names) picked[name] = source[name];
  return picked;
}

/** The entry that a kind's query gives. */
export type Loaded<Load extends (...given: never[]) => { execute(): Promise<unknown[]> }> = Awaited<
  ReturnType<ReturnType<Load>['execute']>
>[number];

const FEW_CODES = 500;

/** Spares a short file from loading years of records. One that staff made goes by its id. */
export function namedByRows(table: 'reports' | 'events', { rows }: Selection): Expression<SqlBool> {
  const codes = [...new Set(rows?.map((row) => String(row.code)))];
  if (codes.length === 0 || codes.length > FEW_CODES) return sql`1 = 1`;
  const stored = sql`coalesce(${sql.ref(`${table}.code`)}, ${sql.ref(`${table}.id`)})`;
  const loose = codes.map((given) => foldCode(given).replace(/^0+/, ''));
  return sql`(${stored} in (${sql.join(codes)}) or ltrim(lower(${stored}), '0') in (${sql.join(loose)}))`;
}

/** Of a checklist. */
export const MOST_ITEMS = 500;

/** A history step per record. One whose tracked fields are as they were gets none. */
export function recordSteps<Record extends Entry>(
  write: Write,
  recordType: string,
  steps: Step<Record>[],
  editsOf: (before: Record, after: Record) => HistoryEntry['edits'],
): Promise<void> {
  const entries = steps.flatMap(({ before, after }) => {
    const edits = before ? editsOf(before, after) : [];
    if (before && edits.length === 0) return [];
    return { id: after.id, action: before ? ('changed' as const) : ('created' as const), edits };
  });
  return recordHistories(write, recordType, entries);
}
