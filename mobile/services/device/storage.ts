import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './key-value-store';

function openStore(name: string): KeyValueStore {
  const full = (key: string): string => `${name}/${key}`;
  return {
    async keys(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(full(prefix)))
        .map((key) => key.slice(name.length + 1));
    },
    async getMany(keys) {
      const values = new Map(await AsyncStorage.multiGet(keys.map(full)));
      return keys.map((key) => values.get(full(key)) ?? null);
    },
    async setMany(entries) {
      if (entries.length)
        await AsyncStorage.multiSet(entries.map(([key, value]) => [full(key), value]));
    },
    async removeMany(keys) {
      if (keys.length) await AsyncStorage.multiRemove(keys.map(full));
    },
  };
}

/** What can be fetched again. Emptied at sign-out. */
export const cacheStorage = openStore('cache');
/** What exists nowhere else: the outbox, drafts and settings. */
export const workStorage = openStore('work');
