import { isBlank, shownCell, type Cell } from '../../cells/cell';
import { DITTO } from '../../cells/formulas';
import { wording } from '../../wording';
import type { TableRow, TidyStep } from './table';

const repeated = wording(
  'a ditto mark was read as the cell above',
  '「〃」「同上」は上のセルと同じ値として読みました',
);
const nothingAbove = wording('has no cell above it to repeat', '上に繰り返す行がありません');

const isDitto = (cell: Cell | undefined): boolean =>
  typeof cell === 'string' && cell.length < 8 && !isBlank(cell) && DITTO.test(cell.trim());

/** 〃 and 同上 repeat the cell above. */
export const fillDittos: TidyStep = (table, { findings }) => {
  if (table.sheet.format === 'json') return table;
  let above: TableRow | undefined;
  const rows = table.rows.map((row) => {
    if (!row.cells.some(isDitto)) return (above = row);
    const cells = row.cells.map((cell, index) => {
      if (!isDitto(cell)) return cell;
      if (above) return above.cells[index] ?? null;
      if (table.columns.some((column) => column.index === index)) {
        const column = shownCell(table.headerRow.cells[index]);
        findings.error({ row: row.number, column, value: shownCell(cell) }, nothingAbove);
      }
      return null;
    });
    findings.infer({ row: row.number }, repeated);
    return (above = { ...row, cells });
  });
  return { ...table, rows };
};
