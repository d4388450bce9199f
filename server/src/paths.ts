import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// This module runs from server/src in tests and from server/dist once built, at the same depth.
const fromServerFolder = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

/** The web build: beside the server in a packed release, in the app's folder in a checkout. */
export function findWebRoot(): string | undefined {
  return ['web', '../mobile/dist'].map(fromServerFolder).find((path) => existsSync(path));
}
