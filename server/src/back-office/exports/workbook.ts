import writeXlsxFile, { type Cell, type CellObject } from 'write-excel-file/node';
import { isDay, unambiguousWallTime } from '../cells/dates';
import { DITTO, guardFormula } from '../cells/formulas';
import type { Field } from '../kinds/kind';
import type { Grid } from './export';

const TEXT = '@';
const ROWS_MEASURED = 200;
/** A blank file's rows that are formatted ahead, so that a typed 0101 keeps its zero. */
const ROWS_TO_FILL = 500;
/** Excel's calendar is wrong before this day. */
const FIRST_SAFE_DAY = '1900-03-01';

/** A time is written with an offset or as the company's wall time. A date cell holds the latter. */
function wallTimeOf(written: string, timeZone: string): string | undefined {
  if (!/(Z|[+-]\d\d:\d\d)$/.test(written)) return written.replace(' ', 'T');
  return unambiguousWallTime(new Date(written).toISOString(), timeZone);
}

export function textCell(value: string): CellObject {
  // A text cell never runs as a formula. Only what an import would take for a guard needs one.
  const text = /^('|=")/.test(value) || DITTO.test(value) ? guardFormula(value) : value;
  return { type: String, value: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), format: TEXT };
}

function cellOf(
  { type: { inWorkbook } }: Field,
  value: string | number | null,
  timeZone: string,
): Cell {
  if (typeof value !== 'string') return value;
  if ((inWorkbook === 'day' || inWorkbook === 'time') && value >= FIRST_SAFE_DAY) {
    if (isDay(value)) return { value: new Date(value), format: 'yyyy/mm/dd' };
    const wall = wallTimeOf(value, timeZone);
    if (wall) return { value: new Date(`${wall}Z`), format: 'yyyy/mm/dd hh:mm' };
  }
  return textCell(value);
}

export function widthOf(cells: (string | number | null | undefined)[]): number {
  const widths = cells.map((cell) => String(cell ?? '').replace(/[^ -~]/g, '..').length);
  return Math.min(50, Math.max(10, ...widths) + 2);
}

export function toWorkbook({ title, headers, fields, rows, timeZone }: Grid): Promise<Buffer> {
  const head = headers.map((value): Cell => ({
    value,
    fontWeight: 'bold',
    backgroundColor: '#E8EEF4',
  }));
  const toFill = fields.map(({ type }): Cell =>
    type.inWorkbook ? null : { type: String, format: TEXT },
  );
  const body =
    rows.length > 0
      ? rows.map((row) => fields.map((field, index) => cellOf(field, row[index] ?? null, timeZone)))
      : Array.from({ length: ROWS_TO_FILL }, () => toFill);
  const measured = [headers, ...rows.slice(0, ROWS_MEASURED)];
  const columns = headers.map((_, index) => ({
    width: widthOf(measured.map((row) => row[index])),
  }));
  return writeXlsxFile([head, ...body], { sheet: title, columns, stickyRowsCount: 1 }).toBuffer();
}
