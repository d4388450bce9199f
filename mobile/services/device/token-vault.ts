import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// Readable by the background run on a locked phone, and never part of a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
