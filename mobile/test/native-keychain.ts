// expo-secure-store. A read rejects while the item's class is locked, or the keystore is damaged.
import { Platform } from 'react-native';

export const WHEN_UNLOCKED = 'when unlocked';
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock';

/** `state` is `unlocked`, `locked`, `restarted` (and not unlocked since) or `damaged`. */
export const keychain = { state: 'unlocked' };
const items = new Map();

function isShut({ accessible }) {
  if (Platform.OS === 'android')
    return keychain.state === 'damaged' || keychain.state === 'restarted';
  return (
    keychain.state === 'restarted' || (keychain.state === 'locked' && accessible === WHEN_UNLOCKED)
  );
}

export async function getItemAsync(key) {
  const item = items.get(key);
  if (item && isShut(item)) throw new Error('The item cannot be read');
  return item?.value ?? null;
}

export async function setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
  items.set(key, { value, accessible: keychainAccessible });
}

export async function deleteItemAsync(key) {
  items.delete(key);
}
