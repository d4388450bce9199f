import { visibleText } from '../../cells/text';
import { idSeries } from '../../kinds/ids';
import { fieldNames, isKey, type AnyEntry, type Cells, type Kind } from '../../kinds/kind';
import { keyPart, type Match } from './matching';

/** Equal as far as a spreadsheet can tell. */
function same(stored: unknown, wanted: unknown): boolean {
  if ((stored ?? null) === (wanted ?? null)) return true;
  if (typeof stored === 'number' && typeof wanted === 'number')
    return Math.abs(stored - wanted) < 1e-9;
  return typeof stored === 'string' && visibleText(stored) === (wanted ?? '');
}

/** Lays a file's cells over a record, and tells which field of the result differs from it. */
export function merger(kind: Kind): {
  merge(match: Match, previous: Partial<Cells>): AnyEntry;
  changedFields(before: AnyEntry, after: AnyEntry): string[];
} {
  const fields = Object.entries(kind.fields).filter(([, { perItem }]) => !perItem);
  // Adding a key to a copy is slow, so the keys that every entry comes to have are here already.
  const blank = Object.fromEntries([
    ...['id', 'propertyId'].map((name) => [name, null] as const),
    ...fields.map(([name, { initial }]) => [name, initial ?? null] as const),
  ]);
  const nextId = idSeries();
  const imported = fields.filter(([name, { use }]) => use !== 'exported' && name !== 'version');
  const itemNames = fieldNames(kind, ({ perItem }) => perItem);

  function merge({ before, given, itemRows }: Match, previous: Partial<Cells>): AnyEntry {
    const after: AnyEntry = before ? { ...before } : { ...blank, id: nextId() };
    for (const [name, field] of imported) {
      const value = given[name];
      if (value === undefined) continue;
      if (before) {
        const repeated = field.shared && !given.version && previous[name] === value;
        // A key keeps the spelling that it was stored with.
        const names = isKey(field) && keyPart(before[name]) === keyPart(value);
        if (repeated || names || field.secret || same(before[name], value)) continue;
      }
      after[name] = value;
    }
    if (itemRows) {
      after.items = itemRows.map((row) =>
        Object.fromEntries(itemNames.map((name) => [name, row.given[name]])),
      );
    }
    return after;
  }

  function changedFields(before: AnyEntry, after: AnyEntry): string[] {
    const changed = imported.filter(([name]) => before[name] !== after[name]).map(([name]) => name);
    const differs = (name: string): boolean =>
      before.items?.length !== after.items?.length ||
      (before.items ?? []).some((item, index) => !same(item[name], after.items?.[index]?.[name]));
    return [...changed, ...itemNames.filter(differs)];
  }
  return { merge, changedFields };
}
