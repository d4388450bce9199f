import { limits } from '@genba/contract';
import type { Reader } from '../../scope/scope';
import { shownCell } from '../cells/cell';
import { readSheets } from './files';
import { PastLimit } from './files/sheet';
import { checkGuesses, findTable, ignoredColumns, settleColumns } from './tidy/headers';
import { importKinds, kindNamed } from '../kinds';
import { readMapping, savedMappings } from './tidy/mapping';
import { fileMessages } from '../messages';
import type { ReadFile } from './plan/plan';
import { readRows, type Row } from './rows/rows';
import type { ImportRequest, OnProgress } from './run';
import type { Findings, Spot } from './summary';

const ROWS_PER_PROGRESS = 10_000;

const noRows = (): never[] => [];

/** From bytes to rows of values. It takes no lock. Throws `Unreadable` for a fault of the whole file. */
export async function readFile(
  reader: Reader,
  request: ImportRequest,
  findings: Findings,
  onProgress: OnProgress,
): Promise<ReadFile & { ignoredColumns: string[] }> {
  const { kind: kindName, input } = request;
  const kind = kindNamed(importKinds, kindName);
  const saved = (await savedMappings(reader)).get(kindName) ?? [];
  const mapping = readMapping(kind, saved, request.map ?? []);
  const found = findTable(kindName, kind, await readSheets(input), mapping);
  const isEmptyList = 'rows' in input && input.rows.length === 0;
  const table = isEmptyList ? found : settleColumns(kind, found, mapping, findings);
  const sheetRows = table.sheet.rows().filter(({ number }) => number > table.headerRow.number);
  const total = sheetRows.length;
  if (total > limits.importRows) throw new PastLimit(fileMessages.tooManyRows);
  checkGuesses(table, sheetRows, findings);

  const rows = findings.failed
    ? []
    : readRows(kind, table, sheetRows, {
        ...{ mapping, findings, timeZone: reader.company.timeZone },
        onRow: (done) =>
          done % ROWS_PER_PROGRESS === 0 && onProgress({ stage: 'reading', done, total }),
      });
  const ignored = ignoredColumns(kind, table, sheetRows);
  // The sheet itself is let go here: it is most of a large import's memory.
  const lean = { ...table, sheet: { ...table.sheet, rows: noRows } };
  return {
    kindName,
    kind,
    table: lean,
    rows,
    ignoredColumns: ignored,
    spotOf: spotFinder(lean.columns, reader.company.timeZone),
  };
}

function spotFinder(
  columns: ReadFile['table']['columns'],
  timeZone: string,
): (row: Row, field: string) => Spot {
  return ({ number, given }, name) => {
    const column = columns.find((candidate) => candidate.name === name);
    const stored = given[name];
    const written =
      stored == null ? stored : column?.field.type.write?.(stored, { timeZone, language: null });
    const value = column?.field.secret ? null : shownCell(written ?? stored);
    return { row: number, column: column?.header ?? name, value };
  };
}
