import type { Coordinates } from '@genba/contract';

/** What a map looks at. At zoom 0 the world is 512 points wide, as in Mapbox and MapLibre. */
export interface Camera extends Coordinates {
  zoom: number;
}
export interface Size {
  width: number;
  height: number;
}
export interface Point {
  x: number;
  y: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
/** Close enough to tell neighbouring buildings apart. */
export const STREET_ZOOM = 16;

const EQUATOR_METRES = 40_075_017;
const MERCATOR_LIMIT = 85;
const RADIANS = Math.PI / 180;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));
const worldWidth = (zoom: number): number => 512 * 2 ** zoom;

/** Web Mercator, in points from the world's top left corner. */
function project({ lat, lng }: Coordinates, zoom: number): Point {
  const northing = Math.atanh(Math.sin(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS));
  const width = worldWidth(zoom);
  return { x: (lng / 360 + 0.5) * width, y: (0.5 - northing / (2 * Math.PI)) * width };
}

function unproject({ x, y }: Point, zoom: number): Coordinates {
  const width = worldWidth(zoom);
  const lat = Math.atan(Math.sinh((0.5 - y / width) * 2 * Math.PI)) / RADIANS;
  return {
    lat: clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT),
    lng: clamp((x / width - 0.5) * 360, -180, 180),
  };
}

/** How far from the middle of the view a place is drawn. */
export function offsetOf(place: Coordinates, camera: Camera): Point {
  const at = project(place, camera.zoom);
  const middle = project(camera, camera.zoom);
  return { x: at.x - middle.x, y: at.y - middle.y };
}

export function zoomed(camera: Camera, levels: number): Camera {
  return { ...camera, zoom: clamp(camera.zoom + levels, MIN_ZOOM, MAX_ZOOM) };
}

/** Zooms, and keeps what was at the offset `from` under the finger, which is now at `to`. */
export function dragged(camera: Camera, from: Point, to: Point, levels: number): Camera {
  const { zoom } = zoomed(camera, levels);
  const middle = project(camera, camera.zoom);
  const scale = 2 ** (zoom - camera.zoom);
  const moved = { x: (middle.x + from.x) * scale - to.x, y: (middle.y + from.y) * scale - to.y };
  return { ...unproject(moved, zoom), zoom };
}

/** Keeps pins clear of the edges, and of the scale above and the credit below. */
const FIT_MARGIN = { x: 52, y: 76 };

/** The closest camera, up to `mostZoom`, that shows all of at least one place. */
export function cameraAround(places: readonly Coordinates[], size: Size, mostZoom: number): Camera {
  const least = { x: Infinity, y: Infinity };
  const most = { x: -Infinity, y: -Infinity };
  for (const place of places) {
    const point = project(place, 0);
    for (const axis of ['x', 'y'] as const) {
      least[axis] = Math.min(least[axis], point[axis]);
      most[axis] = Math.max(most[axis], point[axis]);
    }
  }
  const room = (length: number, margin: number): number =>
    Math.max(length / 3, length - 2 * margin);
  const scale = Math.min(
    room(size.width, FIT_MARGIN.x) / (most.x - least.x),
    room(size.height, FIT_MARGIN.y) / (most.y - least.y),
  );
  const middle = unproject({ x: (least.x + most.x) / 2, y: (least.y + most.y) / 2 }, 0);
  return { ...middle, zoom: clamp(Math.log2(scale), MIN_ZOOM, mostZoom) };
}

/** Pins keep this far apart, so that a thumb can hit each. */
export const PIN_SPACING = 52;

/** Places that share a pin. It stands on the first. */
export type Cluster<Place> = [Place, ...Place[]];

/** Each place joins a pin near it or starts its own. The work grows in step with the places. */
export function clustersAt<Place extends Coordinates>(
  places: readonly Place[],
  zoom: number,
): Cluster<Place>[] {
  const clusters: Cluster<Place>[] = [];
  // A pin is filed under its own square of a grid and the eight around it.
  const pinsNear = new Map<number, (Point & { cluster: Cluster<Place> })[]>();
  const squaresAcross = Math.ceil(worldWidth(zoom) / PIN_SPACING) + 3;
  for (const place of places) {
    const { x, y } = project(place, zoom);
    const square = Math.floor(y / PIN_SPACING) * squaresAcross + Math.floor(x / PIN_SPACING);
    const near = pinsNear
      .get(square)
      ?.find((pin) => Math.hypot(pin.x - x, pin.y - y) < PIN_SPACING);
    if (near) {
      near.cluster.push(place);
      continue;
    }
    const pin = { x, y, cluster: [place] as Cluster<Place> };
    clusters.push(pin.cluster);
    for (const row of [square - squaresAcross, square, square + squaresAcross]) {
      for (const key of [row - 1, row, row + 1]) {
        pinsNear.set(key, [...(pinsNear.get(key) ?? []), pin]);
      }
    }
  }
  return clusters;
}

/** How much room a pin with its name under it takes. */
export const NAMED_PIN: Size = { width: 104, height: 52 };

/** For each pin, whether its name would cover no other pin or name. */
export function roomForNames(pins: readonly Coordinates[], zoom: number): boolean[] {
  const points = pins.map((pin) => project(pin, zoom));
  const crowds = (a: Point, b: Point): boolean =>
    a !== b && Math.abs(a.x - b.x) < NAMED_PIN.width && Math.abs(a.y - b.y) < NAMED_PIN.height;
  return points.map((point) => !points.some((other) => crowds(point, other)));
}

export function isInView(place: Coordinates, camera: Camera, size: Size, margin = 0): boolean {
  const { x, y } = offsetOf(place, camera);
  return Math.abs(x) <= size.width / 2 + margin && Math.abs(y) <= size.height / 2 + margin;
}

/** The longest round distance that fits in `mostWidth` points, and its width. */
export function scaleBarOf(camera: Camera, mostWidth: number): { metres: number; width: number } {
  const metresPerPoint =
    (EQUATOR_METRES * Math.cos(camera.lat * RADIANS)) / worldWidth(camera.zoom);
  const most = metresPerPoint * mostWidth;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, width: metres / metresPerPoint };
}
