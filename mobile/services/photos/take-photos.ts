import * as ImagePicker from 'expo-image-picker';
import { compressImage } from '@/services/device/compress-image';
import type { FileShelf } from '@/services/device/file-shelf';
import { newId } from '@/services/device/ids';
import { keptFileName, type KeptPhoto } from '@/services/outbox/kept-photos';
import { AppError } from '@/utils/app-error';

export type PhotoSource = 'camera' | 'library';

async function pick(source: PhotoSource, room: number): Promise<ImagePicker.ImagePickerAsset[]> {
  if (source === 'library') {
    const options = { allowsMultipleSelection: room > 1, selectionLimit: room };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new AppError('camera_denied');
  return (await ImagePicker.launchCameraAsync()).assets ?? [];
}

async function keep(files: FileShelf, asset: ImagePicker.ImagePickerAsset): Promise<KeptPhoto> {
  const { uri, width, height } = await compressImage(asset).catch((cause: unknown) => {
    throw new AppError('unreadable_image', cause);
  });
  const id = newId();
  const file = keptFileName(id);
  await files.keep(file, uri).catch((cause: unknown) => {
    throw new AppError('storage_full', cause);
  });
  return { id, file, width, height, takenAt: new Date().toISOString(), caption: null, marks: [] };
}

/** Takes or picks up to `room` photos, compressed and in durable storage. */
export async function takePhotos(
  files: FileShelf,
  source: PhotoSource,
  room: number,
): Promise<KeptPhoto[]> {
  const photos: KeptPhoto[] = [];
  for (const asset of (await pick(source, room)).slice(0, room))
    photos.push(await keep(files, asset));
  return photos;
}
