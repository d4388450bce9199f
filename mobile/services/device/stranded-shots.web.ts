import type { StrandedShot } from './stranded-shots';

/** A browser drops the photo when it has closed the page behind the camera. */
export function rescueShots(_since: number): StrandedShot[] {
  return [];
}
