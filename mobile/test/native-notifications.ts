// The native halves of expo-notifications, under its own JavaScript.
import { Platform } from 'react-native';

const listeners = new Set();
let lastResponse = null;

/** What the system displays, oldest first. */
export const displayed = [];

export const scheduler = {
  async scheduleNotificationAsync(identifier, { data, ...content }) {
    // Android keeps the data as text.
    const kept = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
    displayed.push({ identifier, content: { ...content, ...kept } });
    return identifier;
  },
};

export const emitter = {
  __expo_module_name__: 'ExpoNotificationsEmitter',
  addListener(event, listener) {
    if (event === 'onDidReceiveNotificationResponse') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  emit() {},
  removeListeners() {},
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
};

/** A tap that nobody is listening for yet is only kept as the last response. */
export function tapNotification(request) {
  lastResponse = { notification: { request } };
  for (const listener of listeners) listener(lastResponse);
}
