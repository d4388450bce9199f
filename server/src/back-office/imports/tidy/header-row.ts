import { isFilled } from '../../cells/cell';
import type { Sheet, SheetRow } from '../files/sheet';
import type { ColumnFinder } from './header-words';
import type { Column, Table } from './table';
import { joinHeaderRows, spansTwoRows } from './two-row-headers';

const ROWS_SEARCHED = 50;

interface Heading {
  headerRow: SheetRow;
  columns: Column[];
}

export function fieldCount({ columns }: Heading): number {
  return new Set(columns.map(({ name }) => name)).size;
}

const filledCount = ({ headerRow }: Heading): number => headerRow.cells.filter(isFilled).length;

/**
 * The one that names the most fields. A caption such as 物件No, 1 may name as many, but has values
 * between them. Of rows that name next to nothing, the widest is the likeliest header.
 */
export function likeliest<Candidate extends Heading>(all: Candidate[]): Candidate | undefined {
  return all.toSorted((a, b) => {
    const wider = filledCount(b) - filledCount(a);
    return fieldCount(b) - fieldCount(a) || (fieldCount(a) > 1 ? -wider : wider);
  })[0];
}

/** Finds a sheet's header, in one row or two. The table's rows are not read yet. */
export function findHeader(sheet: Sheet, columnsOf: ColumnFinder): Table | undefined {
  const rows = sheet.rows(ROWS_SEARCHED).slice(0, sheet.format === 'json' ? 1 : ROWS_SEARCHED);
  const headingOf = (headerRow: SheetRow, top = headerRow): Heading & { top: SheetRow } => ({
    headerRow,
    columns: columnsOf(headerRow.cells),
    top,
  });
  const single = likeliest(rows.map((row) => headingOf(row)));
  if (!single) return undefined;

  const position = rows.indexOf(single.headerRow);
  const pairs = [position, position - 1].flatMap((start) => {
    const upper = rows[start];
    const lower = rows[start + 1];
    const joined = upper && lower && joinHeaderRows(upper, lower, columnsOf);
    if (!joined) return [];
    const pair = headingOf(joined, upper);
    const [first] = columnsOf(upper.cells);
    const isTall = first !== undefined && spansTwoRows(upper, lower, first.index);
    // A first row of data that is all words must not pass for the header's lower half.
    const mayBeData = start === position && !isTall;
    const gain = fieldCount(pair) - fieldCount(single);
    return !mayBeData && (isTall ? gain >= 0 : gain > 0) ? pair : [];
  });
  const { top, ...heading } = pairs[0] ?? single;
  const above = rows.filter(({ number }) => number < top.number);
  const headerLines = rows.slice(above.length, above.length + (pairs[0] ? 2 : 1));
  return { sheet, above, headerLines, ...heading, consumed: [], rows: [] };
}
