import { z } from 'zod';
import { isNameField, type Kept } from './names';
import type { RecordOf, Resource } from './resources';

const flatTableSchema = z.object({
  fields: z.array(z.string()),
  /** For each record, an array of its values in the order of `fields`. */
  rows: z.array(z.unknown()),
  /** The fields that have one value in every record. */
  same: z.record(z.string(), z.unknown()).optional(),
  /** The fields whose value is the record's id between two texts, as a photo's URLs are. */
  aroundId: z.record(z.string(), z.array(z.string())).optional(),
  /** Those of `fields` in which null means that the record lacks the field. */
  optional: z.array(z.string()).optional(),
});
type FlatTable = z.infer<typeof flatTableSchema>;

/**
 * Records of one kind with each field's name written once. A table describes itself, so a new field
 * needs no change here. Its rows are not validated: that would take Hermes longer than parsing them.
 */
export const tableSchema = flatTableSchema.extend({
  /** The items of fields such as a checklist. A record's cell is its range of rows there. */
  lists: z.record(z.string(), flatTableSchema).optional(),
});
export type Table = z.infer<typeof tableSchema>;

/** By kind. A kind with no records is left out, and one that the reader does not know is ignored. */
export const tablesSchema = z.record(z.string(), tableSchema);
export type Tables = z.infer<typeof tablesSchema>;

type Fields = Record<string, unknown>;
type Range = [start: number, end: number];

const isEmptyList = (value: unknown): boolean => Array.isArray(value) && value.length === 0;

function isAlike(column: unknown[]): boolean {
  const [first] = column;
  return column.every(Array.isArray(first) ? isEmptyList : (value) => value === first);
}

/** The texts before and after the id, if they are the same in every record. */
function textsAroundId(column: unknown[], records: Fields[]): string[] | undefined {
  const [sample] = column;
  const id = records[0]?.id;
  if (typeof sample !== 'string' || typeof id !== 'string' || sample.length <= id.length) return;
  const texts = sample.split(id);
  const fits = (value: unknown, row: number): boolean =>
    typeof records[row]?.id === 'string' && value === texts.join(records[row].id);
  return texts.length === 2 && column.every(fits) ? texts : undefined;
}

const isItem = (item: unknown): boolean =>
  typeof item === 'object' && item !== null && !Array.isArray(item);

function holdsItems(column: unknown[]): column is Fields[][] {
  return column.every((value) => Array.isArray(value) && value.every(isItem));
}

function fieldsOf(records: Fields[]): string[] {
  const fields = new Set<string>();
  for (const record of records) for (const field in record) fields.add(field);
  return [...fields].filter((field) => !isNameField(field));
}

function pack(records: Fields[], mayHoldLists: boolean): Table {
  const table: Table = { fields: [], rows: [] };
  const columns: unknown[][] = [];
  for (const field of fieldsOf(records)) {
    let column = records.map((record) => record[field]);
    if (isAlike(column)) {
      (table.same ??= {})[field] = column[0];
      continue;
    }
    const texts = textsAroundId(column, records);
    if (texts) {
      (table.aroundId ??= {})[field] = texts;
      continue;
    }
    if (column.includes(undefined)) {
      (table.optional ??= []).push(field);
      column = column.map((value) => value ?? null);
    } else if (mayHoldLists && holdsItems(column)) {
      const items: Fields[] = [];
      column = column.map((own): Range => [items.length, items.push(...own)]);
      (table.lists ??= {})[field] = pack(items, false);
    }
    table.fields.push(field);
    columns.push(column);
  }
  table.rows = records.map((_, row) => columns.map((column) => column[row]));
  return table;
}

/** Leaves out the names of people and buildings. */
export function packTable<Kind extends Resource>(records: (RecordOf<Kind> | Kept<Kind>)[]): Table {
  return pack(records, true);
}

function unpack(table: FlatTable, start?: number, end?: number): Fields[] {
  const { fields, same, optional = [] } = table;
  const aroundId = Object.entries(table.aroundId ?? {});
  return (table.rows.slice(start, end) as unknown[][]).map((row) => {
    const record: Fields = { ...same };
    for (let index = 0; index < fields.length; index++)
      record[fields[index] as string] = row[index];
    for (const field of optional) if (record[field] === null) delete record[field];
    for (const [field, texts] of aroundId) record[field] = texts.join(record.id as string);
    return record;
  });
}

/** A kind's records, or those from `start` up to `end`, so that a long table can be read in slices. */
export function unpackTable<Kind extends Resource>(
  tables: Tables,
  kind: Kind,
  start?: number,
  end?: number,
): Kept<Kind>[] {
  const table = tables[kind];
  if (!table) return [];
  const records = unpack(table, start, end);
  for (const [field, items] of Object.entries(table.lists ?? {})) {
    for (const record of records) record[field] = unpack(items, ...(record[field] as Range));
  }
  return records as Kept<Kind>[];
}
