import { Linking, Platform } from 'react-native';
import { mapLinksTo, type MapPlace } from '@/utils/map-links';

/** Rejects when the phone has no maps app. */
export async function openInMapsApp(place: MapPlace): Promise<void> {
  await Linking.openURL(mapLinksTo(place)[Platform.OS === 'ios' ? 'apple' : 'android']);
}

/** Opens this app's page of the phone's settings. Null where there is none. */
export const openPermissionSettings: (() => void) | null = () => void Linking.openSettings();
