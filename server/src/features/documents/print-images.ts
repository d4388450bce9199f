import { thumbnailKeyOf } from '../../media/keys';
import type { Reader } from '../../scope/scope';

/** What a document's photos may weigh together, leaving room for its fonts within 5 MB. */
const PHOTO_BYTES = 4_200_000;
/** With more photos than this, a document uses their stored thumbnails, which cost no work. */
const MOST_LARGE_PHOTOS = 60;
/** Tried in turn until a photo is within its share. 1,000 px is 300 dpi at half a page's width. */
const STEPS = [
  { side: 1000, quality: 72 },
  { side: 840, quality: 60 },
  { side: 680, quality: 50 },
  { side: 480, quality: 45 },
];

export interface PrintImages {
  /** How many fit side by side at their resolution. */
  perRow: number;
  /** Null when the file is lost or damaged. */
  load(fileKey: string): Promise<Buffer | null>;
}

// Uploads and sign-ins need the same four threads, so all documents together take only two.
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function inLane<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = (lanes.shift() ?? Promise.resolve()).then(work);
  lanes.push(result.catch(() => null));
  return result;
}

async function shrunk(photo: Buffer, maxBytes: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  let smaller = photo;
  for (const { side, quality } of STEPS) {
    smaller = await sharp(photo)
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer();
    if (smaller.length <= maxBytes) break;
  }
  return smaller;
}

/** The images for a document that holds `count` photos in all. */
export function printImages({ media }: Reader, count: number): PrintImages {
  if (count > MOST_LARGE_PHOTOS) {
    return { perRow: 3, load: (fileKey) => media.get(thumbnailKeyOf(fileKey)) };
  }
  return {
    perRow: 2,
    async load(fileKey) {
      const photo = await media.get(fileKey);
      return photo && inLane(() => shrunk(photo, PHOTO_BYTES / count)).catch(() => null);
    },
  };
}
