import { DAY_MS } from '@genba/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { createApiClient, noContent } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { workStorage } from '@/services/device/storage';

// A sign-out without signal must still end the session on the server. The phone keeps only the
// token's hash for that, which can end the session and do nothing else.

const PREFIX = 'sign-outs/';
const RETRY_MS = 5000;
/** By then an unused session has run out by itself. */
const GIVE_UP_MS = 30 * DAY_MS;

interface UnsentSignOut {
  serverUrl: string;
  tokenHash: string;
  at: number;
}

let retry: ReturnType<typeof setTimeout> | undefined;

export async function noteSignOut(serverUrl: string, token: string): Promise<void> {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  const signOut: UnsentSignOut = { serverUrl, tokenHash, at: Date.now() };
  await workStorage.setMany([[PREFIX + tokenHash, JSON.stringify(signOut)]]);
}

/** Resolves to whether it is settled. */
async function send({ serverUrl, tokenHash, at }: UnsentSignOut): Promise<boolean> {
  try {
    await createApiClient({ serverUrl }).send('post', '/auth/end-session', noContent, {
      tokenHash,
    });
  } catch (error) {
    const isRefused = error instanceof ApiError && error.kind === 'refused';
    if (!isRefused && Date.now() - at < GIVE_UP_MS) return false;
  }
  await workStorage.removeMany([PREFIX + tokenHash]);
  return true;
}

/** Tells the server of each sign-out that it has not heard of, and keeps trying while the app runs. */
export async function sendSignOuts(): Promise<void> {
  const rows = await workStorage.getMany(await workStorage.keys(PREFIX));
  const unsent = rows.flatMap((json) => (json ? [JSON.parse(json) as UnsentSignOut] : []));
  const settled = await Promise.all(unsent.map(send));
  clearTimeout(retry);
  if (settled.includes(false))
    retry = setTimeout(() => void sendSignOuts().catch(() => {}), RETRY_MS);
}
