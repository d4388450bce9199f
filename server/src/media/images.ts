import { limits } from '@genba/contract';
import type { Metadata, Sharp } from 'sharp';
import { Refusal } from '../refusal';

const THUMBNAIL_SIDE = 360;
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);

export interface PreparedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function unreadable(): never {
  throw new Refusal('unreadable_image', 'file: is not a whole JPEG, PNG or WebP image');
}

function checkHeader({ format, compression, width, height }: Metadata): void {
  if (format === 'heif' && compression === 'hevc') {
    throw new Refusal('heic_image', 'file: is a HEIC image, which must be converted to JPEG first');
  }
  if (!ACCEPTED_FORMATS.has(format)) unreadable();
  if (width * height > limits.photoPixels) {
    throw new Refusal('too_large', `file: has more than ${limits.photoPixels / 1e6} megapixels`);
  }
}

function jpegWithin(image: Sharp, side: number, fit: 'inside' | 'outside'): Sharp {
  return image
    .clone()
    .resize(side, side, { fit, withoutEnlargement: true })
    .jpeg({ quality: limits.photoQuality * 100 });
}

/** Decodes the whole image and encodes it anew: upright, within the size limit, with no metadata. */
export async function prepareImage(bytes: Buffer): Promise<PreparedImage> {
  if (bytes.length === 0) unreadable();
  // Loaded on first use, so that commands that touch no image start sooner.
  const { default: sharp } = await import('sharp');
  checkHeader(await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable));

  const upright = sharp(bytes, { limitInputPixels: limits.photoPixels, autoOrient: true }).flatten({
    background: 'white',
  });
  const full = await jpegWithin(upright, limits.photoLongSide, 'inside')
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const thumbnail = await jpegWithin(sharp(full.data), THUMBNAIL_SIDE, 'outside').toBuffer();
  return { full: full.data, thumbnail, width: full.info.width, height: full.info.height };
}
