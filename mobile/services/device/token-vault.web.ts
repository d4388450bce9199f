import { workStorage } from './storage';
import type { tokenVault as nativeVault } from './token-vault';

const KEY = 'session-token';

/** A browser has no keychain. The page's content security policy keeps other scripts out. */
export const tokenVault: typeof nativeVault = {
  read: async () => (await workStorage.getMany([KEY]))[0] ?? null,
  write: (token) => workStorage.setMany([[KEY, token]]),
  clear: () => workStorage.removeMany([KEY]),
};
