import { Linking } from 'react-native';
import { mapLinksTo, type MapPlace } from '@/utils/map-links';

/** Both are web pages that the phone hands to its maps app, if it has that one. */
export async function openInMapsApp(place: MapPlace): Promise<void> {
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  await Linking.openURL(mapLinksTo(place)[isApple ? 'apple' : 'google']);
}

export const openPermissionSettings: (() => void) | null = null;
