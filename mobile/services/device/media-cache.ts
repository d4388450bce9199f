import { Image } from 'expo-image';

/** Forgets every photo and document that was fetched from the server. */
export async function clearMediaCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
