import { shownCell, type Cell } from '../../cells/cell';
import { foldWord } from '../../cells/text';
import type { Kind } from '../../kinds/kind';
import type { Mapping } from '../mapping';
import { MOST_HEADERS, ranks, unreadColumns, type Column, type Header, type Table } from './table';

/** What may follow a header's own word, as in 賃料(円)※必須. */
const REMARKS =
  /(必須|任意|required|optional|税込み?|月額|[万千]?円月?|yen|jpy|¥|[ゖけゕか]月|月数|months)+$/;

/** The other ways to end a header such as 申込番号 or 物件コード. */
function abbreviated(header: string): string {
  return header.replace(/番号$/, 'No').replace(/コード$/, 'CD');
}

export type ColumnFinder = (cells: (Cell | undefined)[]) => Column[];

/** Returns the function that tells which of a row's cells are headers, and of which fields. */
export function columnFinder(kind: Kind, mapping: Mapping): ColumnFinder {
  const known = new Map<string, { name: string; rank: number }>();
  for (const [name, { use, headers, vagueHeaders = '' }] of Object.entries(kind.fields)) {
    if (use === 'exported') continue;
    for (const header of [...vagueHeaders.split('|'), ...headers.split('|').map(abbreviated)])
      known.set(foldWord(header), { name, rank: ranks.vague });
    for (const header of [name, ...headers.split('|')])
      known.set(foldWord(header), { name, rank: ranks.usual });
  }
  known.delete('');
  const withMapping = new Map(known);
  for (const [folded, { field, saved }] of mapping.headers) {
    withMapping.set(folded, { name: field ?? '', rank: saved ? ranks.saved : ranks.mapped });
  }

  return (cells) => {
    const headers = cells.slice(0, MOST_HEADERS).map(shownCell);
    const folds = headers.map(foldWord);
    // A saved mapping is about the office's own files. A version column marks one of Genba's.
    const isExport = folds.some((folded) => withMapping.get(folded)?.name === 'version');
    return headers.flatMap((header, index) => {
      const folded = folds[index] ?? '';
      const mapped = withMapping.get(folded) ?? withMapping.get(folded.replace(REMARKS, ''));
      const match =
        isExport && mapped?.rank === ranks.saved ? (known.get(folded) ?? mapped) : mapped;
      const field = match && kind.fields[match.name];
      if (!field) return [];
      const unit = field.type.unitInHeader?.exec(folded)?.[0];
      return [{ index, header, field, unit, ...match }];
    });
  };
}

/** The unread columns that no mapping speaks of. */
export function spareColumns(table: Table, mapping: Mapping): Header[] {
  return unreadColumns(table).filter(
    ({ header }) => header && !mapping.headers.has(foldWord(header)),
  );
}

/** The spare columns under these headers, which are split by `|`, in the headers' order. */
export function spareColumnsHeaded(table: Table, mapping: Mapping, headers?: string): Header[] {
  if (!headers) return [];
  const spare = spareColumns(table, mapping);
  return headers
    .split('|')
    .flatMap((wanted) => spare.find(({ header }) => foldWord(header) === foldWord(wanted)) ?? []);
}
