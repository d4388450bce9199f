import { foldCode, withoutLeadingZeros } from '../../cells/text';
import { fieldNames, isKey, type AnyEntry, type Cells, type Kind } from '../../kinds/kind';
import { rowMessages, type Wording } from '../../messages';
import type { Row } from '../rows/rows';

/** What a file says of one record: a row or, for a kind with items, a row per item. */
export interface Match extends Row {
  key: string;
  before: AnyEntry | undefined;
  itemRows?: Row[];
}

export type RowError = (row: Row, field: string, cause: Wording) => void;

export const keyPart = (value: unknown): string =>
  typeof value === 'string' ? foldCode(value) : typeof value === 'number' ? String(value) : '';

/** The keys that a record or a row answers to. */
function keyMaker(kind: Kind): (cells: Record<string, unknown>) => string[] {
  const names = fieldNames(kind, isKey);
  if (!kind.eitherKey) return (cells) => [names.map((name) => keyPart(cells[name])).join('\0')];
  return (cells) =>
    names.flatMap((name) => (cells[name] == null ? [] : `${name}\0${keyPart(cells[name])}`));
}

/** Adds a further row of a record. Cells outside the item may repeat the first row's, or be blank. */
function addItemRow(kind: Kind, match: Match, row: Row, error: RowError): void {
  match.itemRows?.push(row);
  for (const [name, value] of Object.entries(row.given)) {
    const field = kind.fields[name];
    if (!field || field.perItem || isKey(field) || !value) continue;
    match.given[name] ||= value;
    if (match.given[name] !== value) error(row, name, rowMessages.disagrees(match.number));
  }
}

/** Pairs rows with the records that they name, and reports those that name one twice. */
export function matchRows(kind: Kind, rows: Row[], stored: AnyEntry[], error: RowError): Match[] {
  const keysOf = keyMaker(kind);
  const keyNames = fieldNames(kind, isKey);
  const keyField = (given: Partial<Cells>): string =>
    keyNames.findLast((name) => name in given) ?? '';
  const hasItems = fieldNames(kind, ({ perItem }) => perItem).length > 0;

  // Staff can make records that share a key, such as two tasks of one title. Rows take them in turn.
  const unclaimed = new Map<string, AnyEntry[]>();
  for (const entry of stored) {
    for (const key of keysOf(entry)) {
      const sharers = unclaimed.get(key);
      if (sharers) sharers.push(entry);
      else unclaimed.set(key, [entry]);
    }
  }

  const matches: Match[] = [];
  const seen = new Map<string, Match>();
  for (const row of rows) {
    const keys = keysOf(row.given);
    const [key = ''] = keys;
    const first = keys.map((own) => seen.get(own)).find(Boolean);
    if (first && hasItems) {
      addItemRow(kind, first, row, error);
      continue;
    }
    const before = unclaimed.get(key)?.shift();
    if (first && (!before || kind.eitherKey)) {
      error(row, keyField(row.given), rowMessages.duplicate(first.number));
      continue;
    }
    if (keys.slice(1).some((other) => unclaimed.get(other)?.some((entry) => entry !== before))) {
      error(row, keyField(row.given), rowMessages.otherRecord);
      continue;
    }
    const match: Match = { number: row.number, given: row.given, key, before };
    if (hasItems) Object.assign(match, { given: { ...row.given }, itemRows: [row] });
    matches.push(match);
    for (const own of before && kind.eitherKey ? [...keys, ...keysOf(before)] : keys)
      seen.set(own, match);
  }

  // Room 101 beside an unlisted room 0101 is far more often Excel's doing than a new room.
  const fresh = matches.filter(({ before }) => !before);
  const unlisted = new Map<string, AnyEntry>();
  for (const [key, [entry]] of fresh.length > 0 ? unclaimed : []) {
    if (entry && key !== withoutLeadingZeros(key)) unlisted.set(withoutLeadingZeros(key), entry);
  }
  const doubtful = new Set<Match>();
  for (const match of unlisted.size > 0 ? fresh : []) {
    const twin = unlisted.get(match.key);
    const name =
      twin &&
      keyNames.find(
        (own) => own in match.given && keyPart(twin[own]) !== keyPart(match.given[own]),
      );
    if (!name) continue;
    error(match, name, rowMessages.lostZeros(String(twin[name])));
    doubtful.add(match);
  }
  return matches.filter((match) => !doubtful.has(match));
}
