import { createLocalLocks } from './local-locks';
import type { Siblings } from './siblings';

const channel = new BroadcastChannel('genba');

export const siblings: Siblings = {
  // Locks exist only under HTTPS. Without them two tabs may send one item twice, which is harmless.
  exclusive: navigator.locks
    ? (name, work) => navigator.locks.request(name, work)
    : createLocalLocks(),
  announce: (topic) => channel.postMessage(topic),
  listen(topic, listener) {
    const hear = (event: MessageEvent): void => {
      if (event.data === topic) listener();
    };
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
