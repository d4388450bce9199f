import { cachedMediaUri, cacheMedia } from '@/services/device/media-cache';
import { keptFileOf } from '@/services/outbox/previews';
import type { Workspace } from '@/services/session/workspace';
import { AppError } from '@/utils/app-error';

type Reach = Pick<Workspace, 'api' | 'files'>;

const THUMBNAIL = '/thumbnail';

/** The URL that a photo has once it has arrived. */
export const mediaUrl = (photoId: string): string => `/media/${photoId}`;

/** A photo's pixels never change, so its URL names its copy for good. */
const cacheNameOf = (url: string): string =>
  `${url.replace(/^.*media\//, '').replace(/\W/g, '-')}.jpg`;

/** Keeps a photo taken here at hand for after its delivery, when it has left the shelf. */
export async function rememberPhoto(id: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await cacheMedia(cacheNameOf(mediaUrl(id)), bytes).catch(() => {});
}

/** A URI on this phone for a photo's URL. The server is asked only for what was never seen. */
export async function localUriOf({ api, files }: Reach, url: string): Promise<string> {
  const file = keptFileOf(url);
  const uri = await (file === null ? cachedMediaUri(cacheNameOf(url)) : files.uriOf(file));
  if (uri) return uri;
  if (file !== null) throw new AppError('file_missing');
  try {
    return await cacheMedia(cacheNameOf(url), new Uint8Array((await api.download(url)).bytes));
  } catch (error) {
    const whole = url.endsWith(THUMBNAIL) && cacheNameOf(url.slice(0, -THUMBNAIL.length));
    const standIn = whole && (await cachedMediaUri(whole));
    if (standIn) return standIn;
    throw error;
  }
}
