import { keptSize, limits, type PixelSize } from '@genba/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native-compressor';
import { removeTemporaryFile } from './temporary-files';

export interface CompressedImage extends PixelSize {
  uri: string;
}

/** Decodes any format that the phone knows into an upright JPEG of the kept size, with no tags. */
async function normalise(uri: string): Promise<CompressedImage> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes some 50 MB, too much to leave to the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const sized = await context.resize(keptSize(original)).renderAsync();
    held.push(sized);
    return await sized.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
  } finally {
    for (const one of held) one.release();
  }
}

/**
 * A temporary JPEG at the kept size and quality. The compressor never sees the picked file: it
 * crashes on iOS on one that it cannot decode, copies its GPS tags, and on Android hands it back
 * unconverted when it is the smaller of the two.
 */
export async function compressImage(sourceUri: string): Promise<CompressedImage> {
  const { uri: cleanUri, width, height } = await normalise(sourceUri);
  // Manual mode scales to the bound that it is given, upwards too.
  const longSide = Math.max(width, height);
  let uri = '';
  try {
    const output = await Image.compress(cleanUri, {
      compressionMethod: 'manual',
      maxWidth: longSide,
      maxHeight: longSide,
      quality: limits.photoQuality,
      output: 'jpg',
    });
    // Android answers `file:/…`, or nothing when it could not write.
    uri = output.replace(/^file:\/+/, 'file:///');
    if (!uri) throw new Error('The compressor wrote no file');
    return { uri, width, height };
  } finally {
    if (uri !== cleanUri) removeTemporaryFile(cleanUri);
  }
}
