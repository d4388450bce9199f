import { inBatches } from '../../db/batches';
import { storeRows } from '../../db/store-rows';
import { fromJson, toJson } from '../../db/tables/columns';
import type { EntryOf, JournalEntry, RemovedKind } from '../../db/tables/recovery';
import type { ScopedDb } from '../../scope/company-filter';
import type { Write } from '../../scope/scope';

export const keyOfEntry = ({ kind, id }: JournalEntry): string => `${kind} ${id}`;

export const serialOf = (entry: JournalEntry): number =>
  entry.kind === 'account' ? entry.serial : 0;

/** Each fact once. Of two that are equally late, the later in the list stands. */
export function latestEntries(entries: JournalEntry[]): JournalEntry[] {
  const latest = new Map<string, JournalEntry>();
  for (const entry of entries) {
    const known = latest.get(keyOfEntry(entry));
    if (!known || serialOf(entry) >= serialOf(known)) latest.set(keyOfEntry(entry), entry);
  }
  return [...latest.values()];
}

export function storeEntries(db: ScopedDb, entries: JournalEntry[]): Promise<void> {
  const rowOf = (entry: JournalEntry) => ({ id: entry.id, kind: entry.kind, entry: toJson(entry) });
  return storeRows({ db }, 'journal', latestEntries(entries), rowOf, { key: ['id', 'kind'] });
}

export async function storedEntries<Kind extends JournalEntry['kind']>(
  db: ScopedDb,
  kind: Kind,
  ids?: string[],
): Promise<EntryOf<Kind>[]> {
  const ofKind = db
    .selectFrom('journal')
    .select('entry')
    .where('kind', '=', kind as 'repair');
  const rows = await (ids ? ofKind.where('id', 'in', ids) : ofKind).execute();
  return rows.map(({ entry }) => fromJson(entry) as EntryOf<Kind>);
}

async function accountEntries(db: ScopedDb, ids?: string[]): Promise<EntryOf<'account'>[]> {
  const users = db.selectFrom('users').selectAll();
  const rows = await (ids ? users.where('id', 'in', ids) : users).execute();
  const stored = await storedEntries(db, 'account', ids);
  const serials = new Map(stored.map(({ id, serial }) => [id, serial]));
  return rows.map(({ companyId, mutedPushKinds, ...account }) => ({
    kind: 'account',
    id: account.id,
    serial: serials.get(account.id) ?? 0,
    account,
  }));
}

/** Call it after any change to these accounts. */
export async function journalAccounts(write: Write, userIds: string[]): Promise<void> {
  for (const ids of inBatches(userIds)) {
    for (const entry of await accountEntries(write.db, ids)) {
      write.journal({ ...entry, serial: Math.max(Date.parse(write.now()), entry.serial + 1) });
    }
  }
}

export function journalRepair(
  write: Write,
  { id, number, code }: Omit<EntryOf<'repair'>, 'kind'>,
): void {
  write.journal({ kind: 'repair', id, number, code });
}

/** For a void, a removal or a revocation. */
export function journalRemoval(
  write: Write,
  of: RemovedKind,
  { id, code, propertyCode }: { id: string; code?: string | null; propertyCode?: string | null },
): void {
  const codes = code ? { code, propertyCode: propertyCode ?? undefined } : {};
  write.journal({ kind: 'removal', of, id, at: write.now(), by: write.user?.id ?? null, ...codes });
}

/** Version 1 kept no journal, but its rows still show these two. */
async function removalsInRows(db: ScopedDb): Promise<EntryOf<'removal'>[]> {
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'voidedAt as at'])
    .where('voidedAt', 'is not', null)
    .$narrowType<{ at: string }>()
    .execute();
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'removedAt as at', 'removedBy as by'])
    .where('removedAt', 'is not', null)
    .$narrowType<{ at: string }>()
    .execute();
  return [
    ...reports.map((row) => ({ kind: 'removal', of: 'report', by: null, ...row }) as const),
    ...photos.map((row) => ({ kind: 'removal', of: 'photo', ...row }) as const),
  ];
}

/** A company's whole journal, as its database has it. */
export async function entriesInDatabase(db: ScopedDb): Promise<JournalEntry[]> {
  const stored = await db.selectFrom('journal').select('entry').execute();
  const repairs = await db.selectFrom('repairs').select(['id', 'number', 'code']).execute();
  return latestEntries([
    ...(await removalsInRows(db)),
    ...stored.map(({ entry }) => fromJson(entry)),
    ...(await accountEntries(db)),
    ...repairs.map((repair) => ({ kind: 'repair', ...repair }) as const),
  ]);
}
