import type { ImagePickerAsset } from 'expo-image-picker';

export interface CaptureTags {
  DateTimeOriginal?: unknown;
  OffsetTimeOriginal?: unknown;
}

/** The EXIF tags that say when a picked photo was taken. */
export function readCaptureTags({ exif }: ImagePickerAsset): Promise<CaptureTags | undefined> {
  return Promise.resolve(exif ?? undefined);
}
