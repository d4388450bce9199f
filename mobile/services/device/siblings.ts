import { createLocalLocks, type Exclusive } from './local-locks';

/** Other running copies of the app that share this storage. A phone has none; a browser has tabs. */
export interface Siblings {
  /** Runs the work while no other copy runs work of that name. */
  exclusive: Exclusive;
  announce(topic: string): void;
  /** Hears the others' announcements. Returns the function that stops hearing. */
  listen(topic: string, listener: () => void): () => void;
}

export const siblings: Siblings = {
  exclusive: createLocalLocks(),
  announce() {},
  listen: () => () => {},
};
