import { promisifyRequest, type UseStore } from 'idb-keyval';

/** As idb-keyval's own store, except that a `strict` write is on disk when it resolves. */
export function indexedStore(name: string, durability: IDBTransactionDurability): UseStore {
  let opened: Promise<IDBDatabase> | undefined;
  function open(): Promise<IDBDatabase> {
    const request = indexedDB.open(`genba-${name}`);
    request.onupgradeneeded = () => request.result.createObjectStore('rows');
    return promisifyRequest(request).then((database) => {
      // Safari closes connections of a page that has been in the background.
      database.onclose = () => (opened = undefined);
      return database;
    });
  }
  return async (mode, use) =>
    use((await (opened ??= open())).transaction('rows', mode, { durability }).objectStore('rows'));
}

export function keysStartingWith(store: UseStore, prefix: string): Promise<string[]> {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return store('readonly', (rows) => promisifyRequest(rows.getAllKeys(range))) as Promise<string[]>;
}
