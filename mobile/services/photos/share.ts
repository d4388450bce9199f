import type { FileShelf } from '@/services/device/file-shelf';
import { shareFile } from '@/services/device/share-file';
import { readLocalFile } from '@/services/device/temporary-files';
import { AppError } from '@/utils/app-error';

/** Hands a photo on this phone to the share sheet. In a browser it is a download. */
export async function sharePhotoAt(uri: string, name: string): Promise<void> {
  await shareFile({ name, mime: 'image/jpeg', bytes: await readLocalFile(uri) });
}

/** Shares a photo that is still on the shelf. The other app gets a copy, so it may be discarded next. */
export async function shareKeptPhoto(files: Pick<FileShelf, 'uriOf'>, file: string): Promise<void> {
  const uri = await files.uriOf(file);
  if (!uri) throw new AppError('file_missing');
  await sharePhotoAt(uri, file);
}
