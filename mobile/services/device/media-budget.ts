import { sortedBy } from '@genba/contract';

const BUDGET_BYTES = 150 * 1024 * 1024;
const BYTES_BETWEEN_TRIMS = 5 * 1024 * 1024;

export interface CachedFile {
  name: string;
  size: number;
  writtenAt: number;
}

let bytesSinceTrim = Infinity;

/** Counts a write. True on the first one after a start, and now and then from there. */
export function isTrimDue(size: number): boolean {
  bytesSinceTrim += size;
  if (bytesSinceTrim < BYTES_BETWEEN_TRIMS) return false;
  bytesSinceTrim = 0;
  return true;
}

/** The oldest files, without which the others fit. */
export function beyondBudget(files: CachedFile[]): string[] {
  let total = 0;
  return sortedBy(files, (file) => -file.writtenAt)
    .filter((file) => (total += file.size) > BUDGET_BYTES)
    .map((file) => file.name);
}
