import { asideFinder } from '../tidy/asides';
import { isBlank, plainCell, shownCell, type Cell, type Value } from '../../cells/cell';
import { withTime } from '../../cells/dates';
import { unguardFormula } from '../../cells/formulas';
import { foldWord, SHEET_ERROR } from '../../cells/text';
import type { SheetRow } from '../files/sheet';
import type { Column, Table } from '../tidy/headers';
import { fieldNames, isKey, type Cells, type Kind } from '../../kinds/kind';
import type { Mapping } from '../tidy/mapping';
import { refuse, rowMessages, Unreadable } from '../../messages';
import type { Findings, Spot } from '../summary';

const REMEMBERED_CELLS = 5000;

/** A row whose cells could all be read. A field that is absent from `given` changes nothing. */
export interface Row {
  number: number;
  given: Partial<Cells>;
}

/** Reads a column's cells. Undefined leaves the field alone. */
function cellReader(
  { field, name, unit }: Column,
  { sheet }: Table,
  mapping: Mapping,
  { timeZone, hasItems }: { timeZone: string; hasItems: boolean },
): (cell: Cell | undefined) => Value | undefined {
  const words = mapping.words.get(name);
  const fromSpreadsheet = sheet.format !== 'json' && !field.secret;
  // A record's later rows need not repeat what its first one says.
  const isAlwaysRequired = field.use === 'required' && (field.perItem ?? !hasItems);
  function read(raw: Cell): Value | undefined {
    let cell = typeof raw === 'string' && fromSpreadsheet ? unguardFormula(raw.trim()) : raw;
    if (words) cell = words.get(foldWord(shownCell(cell))) ?? cell;
    if (unit && /^[\d,.]+$/.test(plainCell(cell))) cell = `${plainCell(cell)}${unit}`;
    const value = cell === null || isBlank(cell) ? null : field.type.read(cell, timeZone);
    if (value !== null) return value;
    if (field.use === 'key' || isAlwaysRequired) refuse(rowMessages.required);
    return field.use === 'optional' ? (field.initial ?? null) : undefined;
  }

  // Most columns repeat a few values.
  const remembered = new Map<Cell, Value | undefined>();
  return (cell) => {
    if (cell === undefined) return field.use === 'key' ? read(null) : undefined;
    const known = remembered.get(cell);
    if (known !== undefined) return known;
    const value = read(cell);
    if (remembered.size < REMEMBERED_CELLS) remembered.set(cell, value);
    return value;
  };
}

/** Adds the parts that a text lacks. A formula's error stays alone, to be refused. */
function joined(own: string, [before = [], after = []]: string[][]): string {
  const fault = [...before, own, ...after].find((part) => SHEET_ERROR.test(part));
  if (fault) return fault;
  const start = before.findIndex((part) => part && own.includes(part));
  const lacked = start < 0 ? before : before.slice(0, start);
  return [...lacked, own, ...after.filter((part) => !own.endsWith(part))].reduce((text, part) =>
    /\d$/.test(text) && /^\d/.test(part) ? `${text} ${part}` : text + part,
  );
}

function cellOf(
  { index, timeIndex, dayIndex, parts }: Column,
  { cells }: SheetRow,
): Cell | undefined {
  const own = cells[index];
  if (parts && !isBlank(own)) {
    return joined(
      shownCell(own),
      parts.map((side) => side.map((part) => shownCell(cells[part]))),
    );
  }
  if (timeIndex !== undefined) return withTime(own, cells[timeIndex]);
  return dayIndex === undefined || isBlank(own) ? own : withTime(cells[dayIndex], own);
}

/** Reports a text file's row whose cells cannot be trusted to lie under their headers. */
function shapeChecker(
  table: Table,
  rows: SheetRow[],
  findings: Findings,
): (row: SheetRow) => boolean {
  const { sheet, headerRow } = table;
  const width = headerRow.cells.length;
  // Some systems end every row, but not the header, with a separator.
  const evenlyWide = rows.every(({ cells }) => cells.length === rows[0]?.cells.length);
  return (row) => {
    const { number, cells, fault } = row;
    const headerAt = (index: number): Spot => ({
      row: number,
      column: shownCell(headerRow.cells[Math.min(index, width - 1)]),
    });
    if (fault) findings.error(headerAt(cells.length - 1), fault);
    else if (sheet.format !== 'text') return true;
    else if (cells.length > width && !(evenlyWide && cells.slice(width).every(isBlank))) {
      findings.error(headerAt(width), rowMessages.tooManyCells);
    } else if (cells.length < width && sheet.endsMidLine && row === rows.at(-1)) {
      findings.error(headerAt(cells.length), rowMessages.cutOff);
    } else return true;
    return false;
  };
}

export function readRows(
  kind: Kind,
  table: Table,
  sheetRows: SheetRow[],
  context: { mapping: Mapping; timeZone: string; findings: Findings; onRow(done: number): void },
): Row[] {
  const { mapping, timeZone, findings } = context;
  const hasItems = fieldNames(kind, ({ perItem }) => perItem).length > 0;
  const readers = table.columns.map((column) => ({
    ...column,
    read: cellReader(column, table, mapping, { timeZone, hasItems }),
  }));
  const isWellShaped = shapeChecker(table, sheetRows, findings);
  const asideIn = asideFinder(table.columns);
  const keys = fieldNames(kind, isKey);
  const rows: Row[] = [];

  for (const [done, sheetRow] of sheetRows.entries()) {
    if (findings.full) break;
    context.onRow(done);
    const { number, cells } = sheetRow;
    if (table.sheet.format !== 'json') {
      // A printed list repeats its header on each page.
      if (readers.every(({ index, header }) => shownCell(cells[index]) === header)) continue;
      const aside = asideIn(sheetRow);
      if (aside) {
        findings.warn({ row: number }, aside);
        continue;
      }
    }
    if (!isWellShaped(sheetRow)) continue;

    const errorsBefore = findings.errors.length;
    const given: Partial<Cells> = {};
    for (const column of readers) {
      const { header, name, field, read } = column;
      const cell = cellOf(column, sheetRow);
      try {
        const value = read(cell);
        if (value !== undefined) given[name] = value;
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        const value = field.secret ? null : shownCell(cell);
        findings.error({ row: number, column: header, value }, error.wording);
      }
    }
    if (findings.errors.length > errorsBefore) continue;
    if (keys.some((name) => name in given)) rows.push({ number, given });
    else {
      const column = readers.findLast(({ field }) => isKey(field))?.header;
      findings.error({ row: number, column, value: '' }, rowMessages.required);
    }
  }
  return rows;
}
