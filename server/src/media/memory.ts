import type { MediaStore } from './store';

export function memoryStore(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    urlPrefix: 'memory://',
    put: (key, bytes) => Promise.resolve(void files.set(key, bytes)),
    get: (key) => Promise.resolve(files.get(key) ?? null),
    remove: (key) => Promise.resolve(void files.delete(key)),
  };
}
