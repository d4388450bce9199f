import { keptSize, limits, type PixelSize } from '@genba/contract';
import { Image } from 'react-native-compressor';

/** A temporary JPEG at the kept size. */
export async function compressImage(
  source: PixelSize & { uri: string },
): Promise<PixelSize & { uri: string }> {
  const size = keptSize(source);
  // Manual mode scales to the bound that it is given, upwards too.
  const longSide = Math.max(size.width, size.height);
  const uri = await Image.compress(source.uri, {
    compressionMethod: 'manual',
    maxWidth: longSide,
    maxHeight: longSide,
    quality: limits.photoQuality,
    output: 'jpg',
  });
  return { ...size, uri };
}
