import type { FileShelf } from '@/services/device/file-shelf';
import type { KeyValueStore } from '@/services/device/key-value-store';
import { filesOf, OUTBOX_FORMAT, type OutboxEntry } from './entries';
import { VersionedRows } from './versioned-rows';

const PREFIX = 'delivered/';

/** The entries that have left the outbox. They are kept, with their files, in case a restore loses them. */
export function deliveredRows(storage: KeyValueStore, owner: string): VersionedRows<OutboxEntry> {
  return new VersionedRows(storage, `${PREFIX}${owner}/`, OUTBOX_FORMAT);
}

export interface DeliveredStorage {
  workStorage: KeyValueStore;
  openShelf: (owner: string) => Pick<FileShelf, 'remove'>;
}

/** Everyone who has used this phone and whose delivered work it still has. */
export async function ownersOfDelivered(storage: KeyValueStore): Promise<string[]> {
  return [...new Set((await storage.keys(PREFIX)).map((key) => key.split('/')[1] ?? ''))];
}

/** Deletes those of an owner's delivered entries that `isDue` picks, and the files that only they name. */
export async function forgetDelivered(
  { workStorage, openShelf }: DeliveredStorage,
  owner: string,
  isDue: (entry: OutboxEntry) => boolean = () => true,
): Promise<void> {
  const delivered = deliveredRows(workStorage, owner);
  const { rows } = await delivered.readAll();
  const due = rows.filter(isDue);
  if (due.length === 0) return;
  await delivered.remove(...due.map(({ id }) => id));

  const kept = new Set(rows.filter((entry) => !isDue(entry)).flatMap(filesOf));
  const unsentKeys = await Promise.all(
    ['outbox', 'drafts'].map((kind) => workStorage.keys(`${kind}/${owner}/`)),
  );
  const unsent = (await workStorage.getMany(unsentKeys.flat())).join();
  const shelf = openShelf(owner);
  for (const file of due.flatMap(filesOf)) {
    if (!kept.has(file) && !unsent.includes(file)) await shelf.remove(file);
  }
}
