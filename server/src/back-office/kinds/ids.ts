import { randomUUID } from 'node:crypto';

/** Makes UUIDs that count up from a random start, so that new rows lie together in every index. */
export function idSeries(): () => string {
  const start = randomUUID().slice(0, -6);
  let count = 0;
  return () => start + (count++).toString(16).padStart(6, '0');
}
