import { buffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { isBlank, type Cell } from '../cells/cell';
import { fileMessages, refuse, Unreadable } from '../messages';
import { PastLimit, type Sheet } from './sheet';

const MOST_UNPACKED_MB = 300;
const MOST_PARTS = 5000;
const MOST_CELLS = 20_000_000;
const MOST_SHEET_ROWS = 1_048_576;

/** The rows times the columns that a sheet's values reach over. The reader fills all of them. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let widest = '';
  for (const [, row] of xml.matchAll(/<(?:\w+:)?row\b[^<>]*?\br=["'](\d+)/g)) {
    if (Number(row) > MOST_SHEET_ROWS) return Infinity;
  }
  for (const [, column = '', row] of xml.matchAll(
    /\br=["']([A-Z]+)(\d+)["'][^<>]{0,200}(?<!\/)>/g,
  )) {
    rows = Math.max(rows, Number(row));
    if (column.length > widest.length || (column.length === widest.length && column > widest)) {
      widest = column;
    }
  }
  return rows * [...widest].reduce((count, letter) => count * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader takes `#N/A` for a blank, which would clear a field, and an era date for a number. */
function mended(xml: string): string {
  return xml
    .replaceAll(' t="e"', ' t="str"')
    .replace(/formatCode="[^"]{0,200}"/g, (format) => format.replace(/\bg+e+\b/g, 'yyyy'));
}

/** Packs the XML parts anew, so that the reader sees only what was measured here. */
async function checkedCopy(bytes: Buffer): Promise<Buffer> {
  const zip = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: true });
  if (zip.entryCount > MOST_PARTS) refuse(fileMessages.brokenWorkbook);
  const parts: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    if (/\.(xml|rels)$/.test(entry.fileName)) parts.push(entry);
  }
  if (parts.reduce((sum, part) => sum + part.uncompressedSize, 0) > MOST_UNPACKED_MB * 2 ** 20) {
    throw new PastLimit(fileMessages.unpacksTooLarge(MOST_UNPACKED_MB));
  }

  const copy = new yazl.ZipFile();
  let cells = 0;
  for (const part of parts) {
    const chunks = (await (await zip.openReadStreamPromise(part)).toArray()) as Buffer[];
    // One character a byte, so every byte comes back as it was.
    const xml = Buffer.concat(chunks).toString('latin1');
    cells += cellsSpanned(xml);
    if (cells > MOST_CELLS) throw new PastLimit(fileMessages.tooManyCells(MOST_CELLS));
    copy.addBuffer(Buffer.from(mended(xml), 'latin1'), part.fileName, { compressionLevel: 1 });
  }
  copy.end();
  return buffer(copy.outputStream);
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(await checkedCopy(bytes), { trim: false });
    return sheets.map(({ sheet: name, data }) => {
      const rows = (data as Cell[][])
        .map((cells, index) => ({ number: index + 1, cells }))
        .filter(({ cells }) => !cells.every(isBlank));
      return { format: 'workbook', name, rows: () => rows };
    });
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable(fileMessages.brokenWorkbook);
  }
}
