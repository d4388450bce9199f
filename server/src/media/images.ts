import { limits } from '@genba/contract';
import type { Metadata, Sharp } from 'sharp';
import { Budget } from '../budget';
import { Refusal } from '../refusal';

const THUMBNAIL_SIDE = 360;
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);

const MEGABYTE = 1024 * 1024;
const WORKING_BYTES = 40 * MEGABYTE;
const MOST_DECODED_BYTES = 200 * MEGABYTE;
// Three ordinary images at once, which leaves one of Node's four threads for files and passwords.
const decoding = new Budget(3.9 * WORKING_BYTES);

export interface PreparedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function unreadable(): never {
  throw new Refusal('unreadable_image', 'file: is not a whole JPEG, PNG or WebP image');
}

/** What the decoder holds of the whole image. Most images are read a few lines at a time. */
function decodedBytes(image: Metadata): number {
  const pixels = image.width * image.height;
  if (image.format === 'webp') return pixels * 4;
  if (!image.isProgressive) return 0;
  if (image.chromaSubsampling === '4:2:0') return pixels * 3;
  return pixels * image.channels * (image.format === 'jpeg' || image.depth === 'ushort' ? 2 : 1);
}

function checkHeader(header: Metadata): void {
  const { format, compression, width, height } = header;
  if (format === 'heif' && compression === 'hevc') {
    throw new Refusal('heic_image', 'file: is a HEIC image, which must be converted to JPEG first');
  }
  if (!ACCEPTED_FORMATS.has(format)) unreadable();
  if (width * height > limits.photoPixels) {
    throw new Refusal('too_large', `file: has more than ${limits.photoPixels / 1e6} megapixels`);
  }
  if (decodedBytes(header) > MOST_DECODED_BYTES) {
    const limit = `${MOST_DECODED_BYTES / MEGABYTE} MB to decode`;
    throw new Refusal('too_large', `file: needs more than ${limit}. Save it as a baseline JPEG.`);
  }
}

function jpegWithin(image: Sharp, side: number, fit: 'inside' | 'outside'): Sharp {
  return image
    .resize(side, side, { fit, withoutEnlargement: true })
    .jpeg({ quality: limits.photoQuality * 100 });
}

/** Decodes the whole image and encodes it anew: upright, within the size limit, with no metadata. */
export async function prepareImage(bytes: Buffer): Promise<PreparedImage> {
  if (bytes.length === 0) unreadable();
  // Loaded on first use, so that commands that touch no image start sooner.
  const { default: sharp } = await import('sharp');
  // No image is read twice, so libvips' cache would only hold memory.
  sharp.cache(false);
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  checkHeader(header);

  const release = await decoding.take(WORKING_BYTES + decodedBytes(header));
  try {
    const upright = sharp(bytes, { limitInputPixels: limits.photoPixels, autoOrient: true });
    const full = await jpegWithin(
      upright.flatten({ background: 'white' }),
      limits.photoLongSide,
      'inside',
    )
      .toBuffer({ resolveWithObject: true })
      .catch(unreadable);
    const thumbnail = await jpegWithin(sharp(full.data), THUMBNAIL_SIDE, 'outside').toBuffer();
    return { full: full.data, thumbnail, width: full.info.width, height: full.info.height };
  } finally {
    release();
  }
}
