import { z } from 'zod';
import { isNameField, withoutNames, type Kept } from './names';
import type { RecordOf, Resource } from './resources';

/**
 * Records of one kind with each field's name written once. A table describes itself, so a new field
 * needs no change here. Its rows are not validated: that would take Hermes longer than parsing them.
 */
export const tableSchema = z.object({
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
export type Table = z.infer<typeof tableSchema>;

/** By kind. A kind with no records is left out, and one that the reader does not know is ignored. */
export const tablesSchema = z.record(z.string(), tableSchema);
export type Tables = z.infer<typeof tablesSchema>;

type Fields = Record<string, unknown> & { id: string };

/** The texts before and after the id, if they are the same in every record. */
function textsAroundId(records: Fields[], field: string): string[] | undefined {
  const [first] = records;
  const sample = first?.[field];
  if (!first || field === 'id' || typeof sample !== 'string') return undefined;
  const texts = sample.split(first.id);
  const fits = texts.length === 2 && records.every((one) => one[field] === texts.join(one.id));
  return fits ? texts : undefined;
}

function fieldsOf(records: Fields[]): string[] {
  const fields = new Set<string>();
  for (const record of records) for (const field in record) fields.add(field);
  return [...fields].filter((field) => !isNameField(field));
}

/** Leaves out the names of people and buildings. */
export function packTable<Kind extends Resource>(given: (RecordOf<Kind> | Kept<Kind>)[]): Table {
  const hasTasks = given[0] !== undefined && 'tasks' in given[0];
  const records = (
    hasTasks ? given.map((one) => withoutNames(one as RecordOf<Kind>)) : given
  ) as Fields[];
  const table: Table = { fields: [], rows: [] };
  for (const field of fieldsOf(records)) {
    const first = records[0]?.[field];
    const texts = textsAroundId(records, field);
    if (records.every((record) => record[field] === first)) {
      (table.same ??= {})[field] = first;
    } else if (texts) {
      (table.aroundId ??= {})[field] = texts;
    } else {
      table.fields.push(field);
      if (records.some((record) => record[field] === undefined))
        (table.optional ??= []).push(field);
    }
  }
  table.rows = records.map((record) => table.fields.map((field) => record[field] ?? null));
  return table;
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
  const { fields, same, optional = [] } = table;
  const aroundId = Object.entries(table.aroundId ?? {});
  return (table.rows.slice(start, end) as unknown[][]).map((row) => {
    const record = { ...same } as Fields;
    for (let index = 0; index < fields.length; index++)
      record[fields[index] as string] = row[index];
    for (const field of optional) if (record[field] === null) delete record[field];
    for (const [field, texts] of aroundId) record[field] = texts.join(record.id);
    return record as unknown as Kept<Kind>;
  });
}
