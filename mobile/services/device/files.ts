import { Directory, File, Paths } from 'expo-file-system';
import type { FileShelf } from './file-shelf';

export function openShelf(owner: string): FileShelf {
  const folder = new Directory(Paths.document, 'unsent', owner);
  const existing = (name: string): File | null => {
    const file = new File(folder, name);
    return file.exists ? file : null;
  };
  return {
    async keep(name, sourceUri) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(new File(folder, name));
    },
    names: () => Promise.resolve(folder.exists ? folder.list().map((file) => file.name) : []),
    remove: (name) => Promise.resolve(existing(name)?.delete()),
    uriOf: (name) => Promise.resolve(existing(name)?.uri ?? null),
    formPart(name) {
      const file = existing(name);
      // React Native's FormData streams a file that is described this way.
      return Promise.resolve(
        file && ({ uri: file.uri, name, type: 'image/jpeg' } as unknown as Blob),
      );
    },
  };
}
