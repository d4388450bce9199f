import { keptSize, limits } from '@genba/contract';
import type { CompressedImage } from './compress-image';

export async function compressImage(sourceUri: string): Promise<CompressedImage> {
  // This decodes off the main thread, and turns the picture upright.
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const size = keptSize(bitmap);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: limits.photoQuality });
  return { ...size, uri: URL.createObjectURL(jpeg) };
}
