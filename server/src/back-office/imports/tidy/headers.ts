import { isBlank, plainCell, shownCell } from '../../cells/cell';
import { yen } from '../../cells/numbers';
import { foldWord } from '../../cells/text';
import type { Sheet, SheetRow } from '../files/sheet';
import { fieldNames, firstOf, isKey, type Field, type Kind } from '../../kinds/kind';
import type { Mapping } from './mapping';
import { fileMessages, refuse } from '../../messages';
import type { Findings } from '../summary';

const ROWS_SEARCHED = 50;
const MOST_HEADERS = 1000;

/** How well a header names a field. Of two columns for one field, the better one is read. */
const ranks = { vague: 1, usual: 2, saved: 3, mapped: 4 };

export interface Column {
  index: number;
  header: string;
  name: string;
  field: Field;
  rank: number;
  /** The unit that a header such as 賃料(万円) gives its amounts. */
  unit?: string;
  /** Where the time of day has a column of its own. */
  timeIndex?: number;
  /** Where the column holds a time of day alone, and another field's column has the day. */
  dayIndex?: number;
  /** Where further columns hold the beginning and the end of its text. */
  parts?: number[][];
}

export interface Table {
  sheet: Sheet;
  headerRow: SheetRow;
  columns: Column[];
}

/** The other ways to end a header such as 申込番号 or 物件コード. */
const shortened = (header: string): string =>
  header.replace(/番号$/, 'No').replace(/コード$/, 'CD');

function columnFinder(kind: Kind, mapping: Mapping): (row: SheetRow) => Column[] {
  const known = new Map<string, { name: string; rank: number }>();
  for (const [name, { use, headers, vagueHeaders = '' }] of Object.entries(kind.fields)) {
    if (use === 'exported') continue;
    for (const header of [...vagueHeaders.split('|'), ...headers.split('|').map(shortened)])
      known.set(foldWord(header), { name, rank: ranks.vague });
    for (const header of [name, ...headers.split('|')])
      known.set(foldWord(header), { name, rank: ranks.usual });
  }
  known.delete('');
  for (const [folded, { field, saved }] of mapping.headers) {
    known.set(folded, { name: field ?? '', rank: saved ? ranks.saved : ranks.mapped });
  }

  return ({ cells }) =>
    cells.slice(0, MOST_HEADERS).flatMap((cell, index) => {
      const header = shownCell(cell);
      const folded = foldWord(header);
      const bare = folded.replace(
        /(必須|任意|required|optional|税込み?|月額|[万千]?円月?|yen|jpy|¥)+$/,
        '',
      );
      const match = known.get(folded) ?? known.get(bare);
      const field = match && kind.fields[match.name];
      if (!field) return [];
      const unit = field.type === yen ? /[万千](?=円)/.exec(folded)?.[0] : undefined;
      return [{ index, header, field, unit, ...match }];
    });
}

const fieldCount = ({ columns }: Table): number => new Set(columns.map(({ name }) => name)).size;
const filledCount = ({ headerRow }: Table): number =>
  headerRow.cells.filter((cell) => !isBlank(cell)).length;

/** The first of those that name the most fields; failing that, the first of the widest. */
function best(tables: Table[]): Table | undefined {
  return tables.toSorted(
    (a, b) =>
      fieldCount(b) - fieldCount(a) || (fieldCount(a) > 1 ? 0 : filledCount(b) - filledCount(a)),
  )[0];
}

function missingKeys(kind: Kind, { columns }: Table): string[] {
  const absent = (name: string): boolean => !columns.some((column) => column.name === name);
  const isEssential = ({ use, perItem }: Field): unknown =>
    use === 'key' || (use === 'required' && perItem);
  if (!kind.eitherKey) return fieldNames(kind, isEssential).filter(absent);
  const keys = fieldNames(kind, isKey);
  return keys.every(absent) ? keys.slice(0, 1) : [];
}

/** Finds the sheet and the row that hold this kind's headers. */
export function findTable(kindName: string, kind: Kind, sheets: Sheet[], mapping: Mapping): Table {
  const columnsOf = columnFinder(kind, mapping);
  const tables = sheets.flatMap((sheet) => {
    const rows = sheet.rows(ROWS_SEARCHED).slice(0, sheet.format === 'json' ? 1 : ROWS_SEARCHED);
    return (
      best(rows.map((headerRow) => ({ sheet, headerRow, columns: columnsOf(headerRow) }))) ?? []
    );
  });
  const fitting = tables.filter(
    (table) => table.sheet.format === 'workbook' && missingKeys(kind, table).length === 0,
  );
  const titles = [kindName, ...kind.titles.split('|')].map(foldWord);
  const named = fitting.filter(({ sheet }) => titles.includes(foldWord(sheet.name)));
  if (fitting.length > 1 && named.length !== 1) {
    refuse(fileMessages.severalSheets(fitting.map(({ sheet }) => sheet.name)));
  }
  return named[0] ?? fitting[0] ?? best(tables) ?? refuse(fileMessages.empty);
}

/** A first row that names no field may be data, and a row of accounts holds a password. */
function headersFound(kind: Kind, { headerRow, columns }: Table): string[] {
  if (columns.length === 0 && fieldNames(kind, ({ secret }) => secret).length > 0) return [];
  return headerRow.cells
    .slice(0, 100)
    .map((cell) => shownCell(cell).slice(0, 60))
    .filter(Boolean);
}

export function reportMissingColumn(
  kind: Kind,
  table: Table,
  name: string,
  findings: Findings,
): void {
  const label = firstOf(kind.fields[name]?.headers ?? name);
  const cause = fileMessages.missingColumn(name, label, headersFound(kind, table));
  findings.error({ row: table.headerRow.number, column: name }, cause);
}

/** Leaves one column per field, and reports a header row that cannot be used. */
export function settleColumns(
  kind: Kind,
  table: Table,
  mapping: Mapping,
  findings: Findings,
): Table {
  const row = table.headerRow.number;
  const present = table.headerRow.cells.map((cell) => foldWord(shownCell(cell)));
  for (const [folded, { header, saved }] of mapping.headers) {
    if (saved || present.includes(folded)) continue;
    findings.error(
      { row, column: header },
      fileMessages.mappedHeaderMissing(headersFound(kind, table)),
    );
  }
  for (const name of missingKeys(kind, table)) reportMissingColumn(kind, table, name, findings);

  const chosen = new Map<string, Column>();
  for (const column of table.columns.toSorted((a, b) => b.rank - a.rank)) {
    const first = chosen.get(column.name);
    if (!first) chosen.set(column.name, column);
    else if (first.rank === column.rank) {
      const cause = fileMessages.twoColumns(column.name, first.header, column.header);
      findings.error({ row, column: column.header }, cause);
    }
  }
  const columns = [...chosen.values()].sort((a, b) => a.index - b.index);
  const indexesOf = (headers?: string): number[] =>
    (headers?.split('|') ?? [])
      .map(foldWord)
      .flatMap((header) => (mapping.headers.has(header) ? [] : present.indexOf(header)))
      .filter((index) => index >= 0);
  const addColumn = (index: number, name: string, field: Field, more: Partial<Column>): void => {
    const header = shownCell(table.headerRow.cells[index]);
    columns.push({ index, header, name, field, rank: ranks.usual, ...more });
  };
  for (const column of columns) column.parts = column.field.partHeaders?.map(indexesOf);
  for (const [name, field] of Object.entries(kind.fields)) {
    // A beginning or an end alone would replace a whole text by a piece of it.
    const [before = [], [middle, ...after] = []] = field.partHeaders?.map(indexesOf) ?? [];
    if (!chosen.has(name) && before.length > 0 && middle !== undefined)
      addColumn(middle, name, field, { parts: [before, after] });
  }
  for (const [name, field] of Object.entries(kind.fields)) {
    const [index] = indexesOf(field.timeHeaders);
    if (index === undefined) continue;
    const [column, dayIndex] = [chosen.get(name), chosen.get(field.sameDayAs ?? '')?.index];
    if (column) column.timeIndex = index;
    else if (dayIndex !== undefined) addColumn(index, name, field, { dayIndex });
  }
  return { ...table, columns };
}

/** Reports a column that is read only for its vague header, and whose cells speak against that. */
export function checkGuesses(
  { columns, headerRow }: Table,
  rows: SheetRow[],
  findings: Findings,
): void {
  const describesRecords = columns.some(({ field }) => field.use === 'required');
  for (const { index, header, name, field, rank } of columns) {
    if (rank !== ranks.vague) continue;
    const cells = rows.map((row) => row.cells[index]);
    // Row numbers taken for keys would lay a new list over records that it has nothing to do with.
    const countsRows =
      describesRecords &&
      foldWord(header) === '番号' &&
      rows.length > 0 &&
      cells.slice(0, 3).every((cell, position) => plainCell(cell ?? null) === String(position + 1));
    const doubt = countsRows ? fileMessages.rowNumbers : field.doubt?.(cells);
    if (doubt)
      findings.error(
        { row: headerRow.number, column: header },
        fileMessages.unsure(doubt, header, name),
      );
  }
}

const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** The columns that nothing is read from. One with values but no header goes by its letter. */
export function ignoredColumns(kind: Kind, table: Table, rows: SheetRow[]): string[] {
  if (headersFound(kind, table).length === 0) return [];
  const read = new Set(
    table.columns.flatMap(({ index, timeIndex, parts = [] }) => [
      index,
      timeIndex,
      ...parts.flat(),
    ]),
  );
  return table.headerRow.cells.slice(0, MOST_HEADERS).flatMap((cell, index) => {
    if (read.has(index)) return [];
    if (!isBlank(cell)) return [shownCell(cell)];
    return rows.some(({ cells }) => !isBlank(cells[index])) ? [`(${columnLetters(index)})`] : [];
  });
}
