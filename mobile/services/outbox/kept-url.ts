const KEPT_SCHEME = 'kept://';

/** The URL of a photo that is still on the phone. */
export const keptUrl = (file: string): string => KEPT_SCHEME + file;

export function keptFileOf(url: string): string | null {
  return url.startsWith(KEPT_SCHEME) ? url.slice(KEPT_SCHEME.length) : null;
}
