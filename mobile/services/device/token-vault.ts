import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';

const KEY = 'session-token';
// Readable by the background run on a locked phone, and never part of a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const READS_BEFORE_GIVING_UP = 3;

let failedReads = 0;

/**
 * A failure is not a sign-out: the keychain is shut until the first unlock, and Android's keystore
 * can be busy. But a damaged keystore fails for ever, so a user who keeps retrying gets Sign-in.
 */
async function read(): Promise<string | null> {
  try {
    const token = await SecureStore.getItemAsync(KEY, options);
    failedReads = 0;
    return token;
  } catch (error) {
    if (Platform.OS === 'android' && AppState.currentState === 'active') failedReads++;
    if (failedReads < READS_BEFORE_GIVING_UP) throw error;
    return null;
  }
}

export const tokenVault = {
  read,
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
