import { folderStore } from './folder';
import { memoryStore } from './memory';

export type MediaLocation =
  | { kind: 'folder'; path: string }
  | { kind: 'memory' }
  | { kind: 's3'; bucket: string; endpoint?: string };

/** Files by key. A key is written once, and `put` returns only when the file would survive a crash. */
export interface MediaStore {
  /** What the API's media URLs start with. */
  urlPrefix: string;
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
}

export function openMediaStore(location: MediaLocation): Promise<MediaStore> {
  if (location.kind === 's3') throw new Error('S3 media storage is not available');
  return Promise.resolve(location.kind === 'folder' ? folderStore(location.path) : memoryStore());
}
