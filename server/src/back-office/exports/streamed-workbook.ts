import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Grid, Row } from './grid';
import { SheetCells } from './sheet-cells';
import { widthOf } from './workbook';
import { otherParts, SHEET_END, sheetPath, sheetStart } from './workbook-parts';

const EXCELS_LAST_ROW = 1_048_576;
const ROWS_MEASURED = 200;
/** A blank file's rows that are formatted ahead, so that a typed 0101 keeps its zero. */
const ROWS_TO_FILL = 500;
/** The highest of zlib's fast levels. Its default takes three times as long on a sheet. */
const PACKING = { compressionLevel: 3 };
/** Lets the next rows be made while the last are being packed. */
const WAITING_BYTES = 2 ** 20;

async function* partsOrBlanks({ parts, fields }: Grid): AsyncGenerator<Row[]> {
  let isEmpty = true;
  for await (const rows of parts) {
    isEmpty = false;
    yield rows;
  }
  const blank = fields.map(({ type }) => (type.inWorkbook ? null : ''));
  if (isEmpty) yield Array.from({ length: ROWS_TO_FILL }, () => blank);
}

function widthsOf(headers: string[], rows: Row[]): number[] {
  const measured = [headers, ...rows.slice(0, ROWS_MEASURED)];
  return headers.map((_, index) => widthOf(measured.map((row) => row[index])));
}

async function fill(zip: ZipFile, grid: Grid, lastRow: number, signal: AbortSignal): Promise<void> {
  const cells = new SheetCells(grid);
  const names: string[] = [];
  let sheet: PassThrough | undefined;
  let widths: number[] | undefined;
  let number = lastRow;
  for await (const rows of partsOrBlanks(grid)) {
    widths ??= widthsOf(grid.headers, rows);
    let xml = '';
    for (const row of rows) {
      if (number === lastRow) {
        sheet?.end(xml + SHEET_END);
        sheet = new PassThrough({ highWaterMark: WAITING_BYTES });
        zip.addReadStream(sheet, sheetPath(names.length), PACKING);
        names.push(names.length === 0 ? grid.title : `${grid.title} (${names.length + 1})`);
        xml = sheetStart(widths) + cells.header();
        number = 1;
      }
      xml += cells.row(row, ++number);
    }
    if (sheet && !sheet.write(xml)) await once(sheet, 'drain', { signal });
  }
  sheet?.end(SHEET_END);
  for (const [path, xml] of otherParts(names, cells.sharedTextsXml())) {
    zip.addBuffer(Buffer.from(xml), path);
  }
  zip.end();
}

/**
 * A workbook that is written as its rows come, with a further sheet whenever one is full. The
 * library that makes the other workbooks holds every cell in memory.
 */
export async function* streamedWorkbook(
  grid: Grid,
  lastRow = EXCELS_LAST_ROW,
): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  const unwanted = new AbortController();
  const filling = fill(zip, grid, lastRow, unwanted.signal).catch(fail);
  try {
    yield* output as AsyncIterable<Buffer>;
  } finally {
    // A reader that stops early must not leave the query open.
    unwanted.abort();
    await filling;
  }
}
