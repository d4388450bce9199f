import { limits } from '@genba/contract';
import sharp, { type Sharp } from 'sharp';

const THUMBNAIL_SIDE = 360;

// No image is read twice, so libvips' cache would only hold memory.
sharp.cache(false);

export interface PreparedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function jpegWithin(image: Sharp, side: number, fit: 'inside' | 'outside'): Sharp {
  return image
    .resize(side, side, { fit, withoutEnlargement: true })
    .jpeg({ quality: limits.photoQuality * 100 });
}

/** Null when the image does not decode to its end. */
export async function encode(bytes: Buffer): Promise<PreparedImage | null> {
  const upright = sharp(bytes, { limitInputPixels: limits.photoPixels, autoOrient: true });
  const full = await jpegWithin(
    upright.flatten({ background: 'white' }),
    limits.photoLongSide,
    'inside',
  )
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!full) return null;
  const thumbnail = await jpegWithin(sharp(full.data), THUMBNAIL_SIDE, 'outside').toBuffer();
  return { full: full.data, thumbnail, width: full.info.width, height: full.info.height };
}
