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

/** sharp reads a HEIC file's header, but not its pixels. */
async function opened(bytes: Buffer): Promise<Sharp> {
  const image = sharp(bytes, { limitInputPixels: limits.photoPixels, autoOrient: true });
  if ((await image.metadata()).compression !== 'hevc') return image;
  const { default: decodeHeic } = await import('heic-decode');
  const { width, height, data } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Null when the image does not decode to its end. */
export async function encode(bytes: Buffer): Promise<PreparedImage | null> {
  const upright = await opened(bytes).catch(() => null);
  if (!upright) return null;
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
