/**
 * Raised by one with each release that adds to the API. 0.1.0 states no version, and counts as 1.
 */
export const API_VERSION = 2;
/** The API version of the oldest app that this server still serves. */
export const OLDEST_APP_SERVED = 1;
/** The API version of the oldest server that has all that this app needs. */
export const OLDEST_SERVER_USABLE = 2;

/** The server sends both with every answer. */
export const versionHeaders = {
  current: 'genba-api-version',
  oldestApp: 'genba-oldest-api-version',
} as const;

export type VersionMismatch = 'server_too_old' | 'app_too_old';

/** Which side must be updated before this app can use the server that sent these headers. */
export function versionMismatch(headers: Record<string, unknown>): VersionMismatch | null {
  if (Number(headers[versionHeaders.current] ?? 1) < OLDEST_SERVER_USABLE) return 'server_too_old';
  return Number(headers[versionHeaders.oldestApp]) > API_VERSION ? 'app_too_old' : null;
}
