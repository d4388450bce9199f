import { sortedBy } from '@genba/contract';

const BUDGET_BYTES = 150 * 1024 * 1024;
const WRITES_BETWEEN_TRIMS = 50;

export interface CachedFile {
  name: string;
  size: number;
  writtenAt: number;
}

let writes = 0;

/** Counts a write. True on the first one after a start, and now and then from there. */
export function isTrimDue(): boolean {
  return writes++ % WRITES_BETWEEN_TRIMS === 0;
}

/** The oldest files, without which the others fit. */
export function beyondBudget(files: CachedFile[]): string[] {
  let total = 0;
  return sortedBy(files, (file) => -file.writtenAt)
    .filter((file) => (total += file.size) > BUDGET_BYTES)
    .map((file) => file.name);
}
