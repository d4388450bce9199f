import { expect } from '@playwright/test';
import { apiClient } from '../../server/test/support/client';
import type { Phone } from './phone';

/** The rows of one of the app's stores whose keys hold `part`, by key. */
export function storedRows(phone: Phone, store: 'cache' | 'work' | 'files', part = '') {
  return phone.page.evaluate(
    async ([name, wanted]) => {
      if (!(await indexedDB.databases()).some((database) => database.name === name)) return {};
      const [database] = await new Promise<IDBDatabase[]>((resolve) => {
        const opening = indexedDB.open(name);
        opening.onsuccess = () => resolve([opening.result]);
      });
      const rows = {};
      await new Promise((resolve) => {
        const reading = database.transaction('rows').objectStore('rows').openCursor();
        reading.onsuccess = () => {
          const row = reading.result;
          if (!row) return resolve(null);
          if (String(row.key).includes(wanted)) rows[String(row.key)] = row.value;
          row.continue();
        };
      });
      database.close();
      return rows;
    },
    [`genba-${store}`, part],
  );
}

/**
 * Waits, on any screen, until the phone holds all that it keeps for offline use, as the server has
 * it now. For an offline restart, also wait for `phone.installed()`.
 */
export async function readyOffline(phone: Phone) {
  const [token] = Object.values(await storedRows(phone, 'work', 'session-token'));
  const server = apiClient(phone.serverUrl, token);
  async function missing() {
    const [freshness] = Object.values(await storedRows(phone, 'cache', 'freshness'));
    const cursor = freshness && JSON.parse(freshness).value.downloadedTo;
    return cursor ? (await server.get(`/sync?cursor=${cursor}`)).body.stale : 'everything';
  }
  await expect.poll(missing, { intervals: [100], timeout: 60_000 }).toEqual([]);
}
