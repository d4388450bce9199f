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
    const [state] = Object.values(await storedRows(phone, 'cache', '/state'));
    const cursor = state && JSON.parse(state).downloadedTo;
    return cursor ? (await server.get(`/sync?cursor=${cursor}`)).body.stale : 'everything';
  }
  await expect.poll(missing, { intervals: [100], timeout: 60_000 }).toEqual([]);
}

/** Fills in the repair form that is open. */
export async function describeRepair(phone: Phone, description: string, ...photos: Buffer[]) {
  await phone.choose('Water');
  await phone.field('Description').fill(description);
  for (const [index, photo] of photos.entries()) {
    await phone.pickFiles('Take photo', photo);
    await expect(phone.text(`${index + 1}/10`)).toBeVisible();
  }
}

/** Files a repair at a property. Offline, it needs the service worker. */
export async function fileRepair(phone: Phone, property, description: string, ...photos: Buffer[]) {
  await phone.open(`new-repair?propertyId=${property.id}`);
  await describeRepair(phone, description, ...photos);
  await phone.tap('Save repair');
  const saved = phone.text('Repair saved');
  const asNew = phone.button('Save as a new repair');
  await expect(saved.or(asNew)).toBeVisible();
  if (await asNew.isVisible()) await asNew.click();
  await expect(saved).toBeVisible();
}

/** A signed-in phone that can start without signal. */
export async function preparedPhone(newPhone, company, loginId = 'sato'): Promise<Phone> {
  const phone = await newPhone({ serviceWorkers: 'allow' });
  await phone.signIn(company, loginId);
  await Promise.all([phone.installed(), readyOffline(phone)]);
  return phone;
}

/** Writes rows as an earlier run of the app would have. A file is an array of bytes. */
export function putRows(phone: Phone, store: 'work' | 'files', rows) {
  return phone.page.evaluate(
    ([name, entries]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore('rows');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('rows', 'readwrite');
          for (const [key, value] of entries) {
            const stored = typeof value === 'string' ? value : new Uint8Array(value).buffer;
            writing.objectStore('rows').put(stored, key);
          }
          writing.oncomplete = () => resolve(null);
        };
      }),
    [`genba-${store}`, rows],
  );
}
