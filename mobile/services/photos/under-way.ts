import { createSerial } from '@/utils/serial';

/** Photos are prepared one at a time, since each takes tens of megabytes while it is decoded. */
export const inPhotoTurn = createSerial();

/** Resolves once every photo picked so far is in its form or refused. */
export function photosSettled(): Promise<void> {
  return inPhotoTurn(() => Promise.resolve());
}
