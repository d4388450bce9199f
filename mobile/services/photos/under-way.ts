import { createSerial } from '@/utils/serial';

/** Photos are prepared one at a time, since each takes tens of megabytes while it is decoded. */
export const inPhotoTurn = createSerial();

let leftOut = 0;

export function notePhotoLeftOut(): void {
  leftOut += 1;
}

/** Waits for the photos that are being prepared, and resolves to whether all of them were taken in. */
export function photosSettled(): Promise<boolean> {
  const before = leftOut;
  return inPhotoTurn(() => Promise.resolve(leftOut === before));
}
