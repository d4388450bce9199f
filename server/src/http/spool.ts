import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A file with no name, which the system frees even if the process is killed. */
export async function openSpool(): Promise<FileHandle> {
  const path = join(tmpdir(), `genba-spool-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  await rm(path);
  return spool;
}
