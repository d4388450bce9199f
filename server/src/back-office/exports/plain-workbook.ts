import writeXlsxFile, { type Cell as WrittenCell } from 'write-excel-file/node';
import type { Cell } from '../cells/cell';
import { textCell, widthOf } from './workbook';

export interface PlainSheet {
  name: string;
  /** The first is the header. */
  rows: (Cell | undefined)[][];
}

function cellOf(cell: Cell | undefined): WrittenCell {
  if (typeof cell === 'string') return textCell(cell);
  return cell instanceof Date ? { value: cell, format: 'yyyy/mm/dd' } : (cell ?? null);
}

/** A workbook of values. An empty text is a cell that is ready for text to be typed. */
export function workbookOfGrids(sheets: PlainSheet[]): Promise<Buffer> {
  return writeXlsxFile(
    sheets.map(({ name, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: (rows[0] ?? []).map((_, index) => ({
        width: widthOf(rows.slice(0, 200).map((row) => row[index]?.toString())) + 6,
      })),
      data: rows.map((row, position) =>
        row.map((cell) =>
          position === 0 && typeof cell === 'string'
            ? { ...textCell(cell), fontWeight: 'bold' as const, backgroundColor: '#E8EEF4' }
            : cellOf(cell),
        ),
      ),
    })),
  ).toBuffer();
}
