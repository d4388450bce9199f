import type { Position } from '@genba/contract';
import * as Location from 'expo-location';

export type PositionResult = Position | 'denied' | 'unavailable';

const GIVE_UP_AFTER_MS = 15_000;

/** Where the phone is now. It shows the permission prompt only when `ask` is set. */
export async function readPosition({ ask }: { ask: boolean }): Promise<PositionResult> {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return 'denied';
    // Android's dialog also comes up when only Google's accuracy service is off, and a no fails the fix.
    const mayShowUserSettingsDialog = ask && !(await Location.hasServicesEnabledAsync());
    // Indoors a fix may never come, and the library does not give up by itself.
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog,
      }),
      new Promise<null>((resolve) => setTimeout(resolve, GIVE_UP_AFTER_MS, null)),
    ]);
    if (!fix) return 'unavailable';
    const { latitude: lat, longitude: lng, accuracy: accuracyMetres } = fix.coords;
    return { lat, lng, accuracyMetres };
  } catch {
    return 'unavailable';
  }
}
