import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { exportFile } from '../../src/back-office/exports/export';
import { runImport } from '../../src/back-office/imports/run';

export const cp932 = (text) =>
  Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));

export const workbook = (...sheets) =>
  writeXlsxFile(sheets.map((sheet) => ({ ...sheet, dateFormat: 'yyyy/m/d' }))).toBuffer();

/** The workbook with its XML passed through `edit`. */
export async function edited(bytes, edit) {
  const source = await yauzl.fromBufferPromise(bytes);
  const copy = new yazl.ZipFile();
  for await (const entry of source.eachEntry()) {
    if (entry.fileName.endsWith('/')) continue;
    const xml = (await buffer(await source.openReadStreamPromise(entry))).toString();
    copy.addBuffer(Buffer.from(edit(xml)), entry.fileName);
  }
  copy.end();
  return buffer(copy.outputStream);
}

/** A workbook from sheets of lines, whose cells are split by `|`. Whole numbers become numbers. */
export function sheetsOf(linesBySheet) {
  const cellOf = (text) => (/^(0|[1-9]\d*)$/.test(text) ? Number(text) : text || null);
  const sheets = Object.entries(linesBySheet).map(([sheet, lines]) => ({
    sheet,
    data: lines.map((line) => line.split('|').map(cellOf)),
  }));
  return workbook(...sheets);
}

/** Files from outside the project. The tests on them are skipped where the folder is absent. */
export const samples = fileURLToPath(new URL('../../../../shared/samples', import.meta.url));

export const csvOf = (rows) => `${Papa.unparse(rows)}\r\n`;

export const rowsOf = (bytes) =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

/** A folder of these files, for one test. */
export function folderOf(files = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'genba-files-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

/** A company's importer and exporter, without the command or the API in between. */
export function filesOf({ scope }) {
  /** `content` is a file's text or bytes, or JSON rows. */
  function put(kind, content, { sheet, encoding, fileName = null, ...options } = {}) {
    const input = Array.isArray(content)
      ? { rows: content }
      : { bytes: Buffer.from(content), sheet, encoding };
    const origin = { source: 'command', actor: 'test', fileName };
    return runImport(scope, { kind, input, origin, language: 'en', ...options });
  }
  const get = async (kind, options = {}) =>
    buffer(exportFile(scope, kind, { format: 'csv', ...options }));
  return {
    put,
    get,
    rows: async (kind, options?) => rowsOf(await get(kind, options)),
    /** Like `put`, but throws unless the file is accepted. */
    async load(kind, content, options?) {
      const summary = await put(kind, content, options);
      if (summary.errors.length > 0) throw new Error(JSON.stringify(summary.errors));
      return summary;
    },
  };
}

/** A new company with property P1 and its rooms 0101 and 102. */
export async function companyWithRooms(world, settings = {}) {
  const company = await world.addCompany(settings);
  const property = await company.addProperty({
    code: 'P1',
    units: [{ number: '0101' }, { number: '102' }],
  });
  return { ...company, ...filesOf(company), property, unit: property.units[0] };
}
