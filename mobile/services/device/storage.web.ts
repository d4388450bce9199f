import { delMany, getMany, setMany, type UseStore } from 'idb-keyval';
import { indexedStore, keysStartingWith } from './indexed-db';
import type { KeyValueStore } from './key-value-store';

function openStore(store: UseStore): KeyValueStore {
  return {
    keys: (prefix) => keysStartingWith(store, prefix),
    getMany: async (keys) =>
      (await getMany<string | undefined>(keys, store)).map((value) => value ?? null),
    setMany: (entries) => setMany(entries, store),
    removeMany: (keys) => delMany(keys, store),
  };
}

export const cacheStorage = openStore(indexedStore('cache', 'relaxed'));
export const workStorage = openStore(indexedStore('work', 'strict'));
