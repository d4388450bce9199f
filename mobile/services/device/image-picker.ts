import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { AppError } from '@/utils/app-error';

export type PhotoSource = 'camera' | 'library';

export interface CaptureTags {
  DateTimeOriginal?: unknown;
  OffsetTimeOriginal?: unknown;
}

/** A temporary file, as the camera or the library gave it. */
export interface PickedImage {
  uri: string;
  name: string | null;
  readTags(): Promise<CaptureTags | undefined>;
}

/**
 * Resolves when the camera can open again by itself, for a series of shots. iOS hands over a shot
 * while its camera is still sliding away, and presents nothing new until that is gone.
 */
export const cameraClosed: (() => Promise<void>) | null = () =>
  new Promise((resolve) => setTimeout(resolve, Platform.OS === 'ios' ? 700 : 0));

function imagesOf({ assets }: Picker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    name: fileName ?? null,
    readTags: () => Promise.resolve(exif ?? undefined),
  }));
}

/** Resolves to nothing when the user backs out. */
export async function pickImages(source: PhotoSource, most: number): Promise<PickedImage[]> {
  if (source === 'library') {
    // The system's picker needs no permission.
    const options = { exif: true, allowsMultipleSelection: most > 1, selectionLimit: most };
    return imagesOf(await Picker.launchImageLibraryAsync(options));
  }
  const { granted } = await Picker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied');
  // A shot needs no tags: it is of this moment, whatever zone the phone is set to.
  return imagesOf(await Picker.launchCameraAsync());
}

/** What was picked while Android had killed the app behind the picker. */
export async function takePendingImages(): Promise<PickedImage[]> {
  const result = await Picker.getPendingResultAsync();
  return result && 'assets' in result ? imagesOf(result) : [];
}
