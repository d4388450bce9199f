import { keptSize, limits, type PixelSize } from '@genba/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export async function compressImage(
  source: PixelSize & { uri: string },
): Promise<PixelSize & { uri: string }> {
  const image = await ImageManipulator.manipulate(source.uri)
    .resize(keptSize(source))
    .renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: limits.photoQuality });
}
