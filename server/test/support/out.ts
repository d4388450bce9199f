import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { refreshOut } from '../../src/back-office/drop-folder/out';
import { folderOf } from './files';

/** An `out` folder that is refreshed on demand, and that keeps its progress as a server would. */
export function outFolder(scope, folder = folderOf()) {
  let progress;
  const files = (pattern = /\.(jpg|pdf|xlsx)$/) =>
    readdirSync(folder, { recursive: true })
      .filter((path) => pattern.test(path))
      .sort();
  const writeTimes = () =>
    new Map(files().map((path) => [path, statSync(join(folder, path)).ctimeMs]));
  return {
    folder,
    files,
    read: (path) => readFileSync(join(folder, path)),
    /** Does all the work there is, with no rests. Returns the files that it wrote. */
    async refresh(office = scope) {
      const before = writeTimes();
      for (let nextAt = 0; nextAt !== null;) {
        const result = await refreshOut(office, { folder, progress });
        expect(result.failures).toEqual([]);
        progress = { ...result.progress, workbooksAt: 0 };
        nextAt = result.nextAt;
      }
      return [...writeTimes()]
        .filter(([path, at]) => before.get(path) !== at)
        .map(([path]) => path);
    },
  };
}
