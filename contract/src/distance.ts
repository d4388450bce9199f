export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyMetres: number | null;
}

interface Located {
  lat: number | null;
  lng: number | null;
}

const EARTH_RADIUS_METRES = 6_371_000;
const STANDING_AT_METRES = 100;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Haversine distance in metres, or null for a place without coordinates. */
export function metresTo(place: Located, from: Coordinates): number | null {
  if (place.lat === null || place.lng === null) return null;
  const haversine =
    Math.sin(radians(place.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(place.lat)) *
      Math.sin(radians(place.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatDistance(metres: number): string {
  const whole = Math.round(metres);
  return whole < 1000 ? `${whole} m` : `${(metres / 1000).toFixed(1)} km`;
}

const PIN_ACCURACY_METRES = 50;

/** Whether a position is good enough to become a building's pin. */
export function isAccurateForPin({ accuracyMetres }: Position): boolean {
  return accuracyMetres !== null && accuracyMetres <= PIN_ACCURACY_METRES;
}

/** The building the user stands at: it alone is within 100 m, and the position is that accurate. */
export function buildingAt<Place extends Located>(
  places: readonly Place[],
  position: Position,
): Place | null {
  if (position.accuracyMetres === null || position.accuracyMetres > STANDING_AT_METRES) return null;
  const near = places.filter(
    (place) => (metresTo(place, position) ?? Infinity) <= STANDING_AT_METRES,
  );
  return near.length === 1 ? (near[0] ?? null) : null;
}
