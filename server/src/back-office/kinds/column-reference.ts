import { exportKinds, importKinds } from '.';
import type { KindRecord, Field, Listing, Use } from './kind';

const uses: Record<Use, string> = {
  key: 'identifies the row',
  optionalKey: 'identifies the row; may be blank',
  required: 'required',
  optional: 'blank clears it',
  kept: 'blank leaves it',
  naming: 'helps to read the row',
  exported: 'exported only',
};

const INTRODUCTION = `# Import columns

The columns of each kind of file. [Connecting a back office](back-office.md) has the rules that all kinds share.

A column answers to its field's name and to the headers listed, in any case or width, with or without spaces and underscores. A header in brackets counts only when no other column names the field more clearly. "Required" holds for a new record: a file that only updates may leave the column out.

This page is generated from the importer's declarations. After changing one, run \`npx vitest run --project units column-reference --update\`.`;

function valuesOf({ type, initial, note, fixed, unexported }: Field): string {
  const shown = initial ?? '';
  const start =
    shown !== '' &&
    `Starts as \`${type.write?.(shown, { language: null, timeZone: 'UTC' }) ?? shown}\`.`;
  return [
    `${type.description}.`,
    start,
    fixed && 'Cannot change once set.',
    note,
    unexported && 'Not exported.',
  ]
    .filter(Boolean)
    .join(' ');
}

function sectionOf(name: string, kind: Listing<KindRecord> & { alsoCalled?: string }): string {
  const { about, fields, datedBy } = kind;
  const titles = [kind.titles, kind.alsoCalled].filter(Boolean).join('|');
  const rows = Object.entries(fields).map(([own, field]) => {
    const vague = field.vagueHeaders ? ` (${field.vagueHeaders})` : '';
    const time = field.timeHeaders ? `. Its time may stand under ${field.timeHeaders}` : '';
    const period = field.period ? `. With its end, as \`A～B\`, under ${field.period.headers}` : '';
    const headers = (field.headers + vague + time + period).replaceAll('|', ', ');
    return `| \`${own}\` | ${uses[field.use]} | ${valuesOf(field)} | ${headers} |`;
  });
  const dates = datedBy ? ` \`--from\` and \`--to\` select by ${datedBy}.` : '';
  return [
    `## ${name}\n`,
    `${about}${dates} Also called ${titles.replaceAll('|', ', ')}.\n`,
    '| Field | Use | Values | Headers |',
    '| --- | --- | --- | --- |',
    ...rows,
  ].join('\n');
}

/** The text of docs/import-columns.md. */
export function columnReference(): string {
  return [
    INTRODUCTION,
    ...Object.entries({ ...importKinds, ...exportKinds }).map(([name, kind]) =>
      sectionOf(name, kind),
    ),
  ].join('\n\n');
}
