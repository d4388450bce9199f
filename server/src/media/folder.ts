import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from './store';

async function flushFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and needs no flush of one.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

export function folderStore(root: string): MediaStore {
  return {
    urlPrefix: '/',
    async put(key, bytes) {
      const path = join(root, key);
      const firstMade = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { flush: true });
      // A file is durable only once every new name on the way to it is.
      const outermost = dirname(firstMade ?? path);
      for (let folder = dirname(path); ; folder = dirname(folder)) {
        await flushFolder(folder);
        if (folder === outermost) break;
      }
    },
    async get(key) {
      try {
        return await readFile(join(root, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => rm(join(root, key), { force: true }),
  };
}
