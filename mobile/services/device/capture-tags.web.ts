import type { ImagePickerAsset } from 'expo-image-picker';
import type { CaptureTags } from './capture-tags';

/** In a browser the picker reads no tags. */
export async function readCaptureTags({
  file,
}: ImagePickerAsset): Promise<CaptureTags | undefined> {
  if (!file) return undefined;
  const { parse } = await import('exifr/dist/lite.esm.js');
  const options = { gps: false, xmp: false, reviveValues: false };
  return (await parse(await file.arrayBuffer(), options)) as CaptureTags | undefined;
}
