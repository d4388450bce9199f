import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { guardFormula } from '../cells/formulas';
import type { Field } from '../kinds/kind';
import type { Grid } from './export';

const TEXT = '@';
const ROWS_MEASURED = 200;
/** A blank file's rows that are formatted ahead, so that a typed 0101 keeps its zero. */
const ROWS_TO_FILL = 500;
/** Excel's calendar is wrong before this day. */
const FIRST_SAFE_DAY = '1900-03-01';

function cellOf({ type: { inWorkbook } }: Field, value: string | number | null): Cell {
  if (typeof value !== 'string') return value;
  if (inWorkbook === 'day' && value >= FIRST_SAFE_DAY)
    return { value: new Date(value), format: 'yyyy/mm/dd' };
  if (inWorkbook === 'time')
    return {
      value: new Date(`${value.slice(0, 10)}T${value.slice(11, 19)}Z`),
      format: 'yyyy/mm/dd hh:mm',
    };
  // A text cell never runs as a formula. Only what an import would take for a guard needs one.
  const text = /^('|=")/.test(value) ? guardFormula(value) : value;
  return { type: String, value: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), format: TEXT };
}

function widthOf(cells: (string | number | null | undefined)[]): number {
  const widths = cells.map((cell) => String(cell ?? '').replace(/[^ -~]/g, '..').length);
  return Math.min(50, Math.max(10, ...widths) + 2);
}

export function toWorkbook({ title, headers, fields, rows }: Grid): Promise<Buffer> {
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
      ? rows.map((row) => fields.map((field, index) => cellOf(field, row[index] ?? null)))
      : Array.from({ length: ROWS_TO_FILL }, () => toFill);
  const measured = [headers, ...rows.slice(0, ROWS_MEASURED)];
  const columns = headers.map((_, index) => ({
    width: widthOf(measured.map((row) => row[index])),
  }));
  return writeXlsxFile([head, ...body], { sheet: title, columns, stickyRowsCount: 1 }).toBuffer();
}
