import type { Push, Tray } from '@/services/push/gateway';

const displayed = new Set<Notification>();
const listeners = new Set<(push: Push) => void>();

/** Safari on a phone has notifications only for an app on the home screen. */
const permission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

export const tray: Tray = {
  isAllowed: () => Promise.resolve(permission() === 'granted'),

  async requestPermission() {
    if (permission() === 'default') await Notification.requestPermission();
    return tray.isAllowed();
  },

  async show(push) {
    if (!(await tray.isAllowed())) return false;
    // Chrome on Android throws here, and the push becomes a toast.
    const notification = new Notification('Genba', { body: push.text, tag: push.id });
    displayed.add(notification);
    notification.onclose = () => displayed.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(push));
    };
    return true;
  },

  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  clear() {
    displayed.forEach((notification) => notification.close());
    return Promise.resolve();
  },
};
