import type { PositionResult } from './position';

export async function readPosition({ ask }: { ask: boolean }): Promise<PositionResult> {
  if (!ask && (await navigator.permissions.query({ name: 'geolocation' })).state !== 'granted') {
    return 'denied';
  }
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 0, timeout: 15_000 },
    );
  });
}
