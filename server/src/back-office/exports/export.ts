import { day, languages, type Language } from '@genba/contract';
import Papa from 'papaparse';
import { z } from 'zod';
import { invalidField } from '../../refusal';
import type { Reader } from '../../scope/scope';
import type { Locale } from '../cells/cell';
import { guardFormula } from '../cells/formulas';
import { visibleText } from '../cells/text';
import { exportKinds, importKinds, kindNamed } from '../kinds';
import { firstOf, type AnyEntry, type Entry, type Field, type Listing } from '../kinds/kind';

export const formats = ['csv', 'xlsx'] as const;
export type Format = (typeof formats)[number];

export const mimeTypes: Record<Format, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const exportOptions = z
  .object({
    format: z.enum(formats).default('csv'),
    from: day.optional(),
    to: day.optional(),
    /** Makes it a file for people: times as Excel reads them and, with `ja`, Japanese words. */
    language: z.enum(languages).optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'last_day_before_first',
  });
export type ExportOptions = z.output<typeof exportOptions>;

export interface Grid {
  title: string;
  headers: string[];
  fields: Field[];
  timeZone: string;
  rows: (string | number | null)[][];
}

function written({ type }: Field, stored: unknown, locale: Locale): string | number | null {
  const value = typeof stored === 'boolean' ? Number(stored) : stored;
  if (typeof value !== 'string' && typeof value !== 'number') return type.absent?.(locale) ?? null;
  return type.write?.(value, locale) ?? (typeof value === 'string' ? visibleText(value) : value);
}

function gridOf(
  name: string,
  kind: Listing<Entry>,
  shown: (field: Field) => boolean,
  entries: Entry[],
  locale: Locale,
): Grid {
  const columns = Object.entries(kind.fields).filter(([, field]) => shown(field));
  const japanese = locale.language === 'ja';
  return {
    title: japanese ? firstOf(kind.titles) : name,
    headers: columns.map(([header, field]) => (japanese ? firstOf(field.headers) : header)),
    fields: columns.map(([, field]) => field),
    timeZone: locale.timeZone,
    rows: entries.flatMap((entry) =>
      (entry.items?.length ? entry.items : [{}]).map((item) =>
        columns.map(([own, field]) =>
          written(field, (field.perItem ? item : (entry as AnyEntry))[own], locale),
        ),
      ),
    ),
  };
}

async function toFile(grid: Grid, format: Format): Promise<Buffer> {
  if (format === 'xlsx') return (await import('./workbook')).toWorkbook(grid);
  const rows = grid.rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? guardFormula(cell) : cell)),
  );
  // Without the mark, Japanese Excel reads a CSV file as CP932.
  return Buffer.from(`\ufeff${Papa.unparse([grid.headers, ...rows])}\r\n`);
}

export function fileOfEntries(
  { company: { timeZone } }: Reader,
  name: string,
  entries: Entry[],
  { format, language }: ExportOptions,
): Promise<Buffer> {
  const locale = { language: language ?? null, timeZone };
  const kind = kindNamed(exportKinds, name);
  return toFile(
    gridOf(name, kind, ({ unexported }) => !unexported, entries, locale),
    format,
  );
}

export async function exportFile(
  reader: Reader,
  name: string,
  options: ExportOptions,
): Promise<Buffer> {
  const { from, to } = options;
  const kind = kindNamed(exportKinds, name);
  if ((from ?? to) && !kind.datedBy)
    throw invalidField(from ? 'from' : 'to', `${name} have no date to select by`);
  return fileOfEntries(reader, name, await kind.load(reader, { from, to }), options);
}

/** A file of just the headers that an import reads. */
export function blankFile(name: string, format: Format, language: Language): Promise<Buffer> {
  const isRead = ({ use }: Field): boolean => use !== 'exported' && use !== 'naming';
  return toFile(
    gridOf(name, kindNamed(importKinds, name), isRead, [], { language, timeZone: 'UTC' }),
    format,
  );
}
