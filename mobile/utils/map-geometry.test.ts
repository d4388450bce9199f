import { metresTo } from '@genba/contract';
import fc from 'fast-check';
import {
  cameraAround,
  clustersAt,
  dragged,
  isInView,
  offsetOf,
  PIN_SPACING,
  scaleBarOf,
} from './map-geometry';

const size = { width: 358, height: 500 };
const within = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({ lat: within(35.5, 35.9), lng: within(139.4, 139.9) });
const places = fc.array(place, { minLength: 1, maxLength: 200, size: 'max' });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 40 });
const apart = (a, b, zoom) => Math.hypot(...Object.values(offsetOf(a, { ...b, zoom })));

it('puts every place on exactly one pin near it, and no two pins on top of each other', () => {
  check(places, within(5, 19), (all, zoom) => {
    const clusters = clustersAt(all, zoom);
    expect(clusters.flat()).toHaveLength(all.length);
    expect(new Set(clusters.flat()).size).toBe(new Set(all).size);
    clusters.forEach(([pin, ...others], index) => {
      expect(others.every((other) => apart(other, pin, zoom) < PIN_SPACING)).toBe(true);
      const earlier = clusters.slice(0, index);
      expect(earlier.every(([other]) => apart(other, pin, zoom) >= PIN_SPACING)).toBe(true);
    });
  });
});

it('frames every place, and a single one from the closest zoom', () => {
  check(places, (all) => {
    const camera = cameraAround(all, size, 16);
    expect(all.every((one) => isInView(one, camera, size))).toBe(true);
  });
  expect(cameraAround([{ lat: 35, lng: 139 }], size, 16).zoom).toBe(16);
});

it('keeps a place under the finger through a drag and a pinch', () => {
  check(place, within(-2, 2), (held, levels) => {
    const camera = { lat: 35.7, lng: 139.7, zoom: 11 };
    const moved = dragged(camera, offsetOf(held, camera), { x: 40, y: -70 }, levels);
    expect(offsetOf(held, moved)).toEqual({ x: expect.closeTo(40), y: expect.closeTo(-70) });
  });
});

it('draws a scale bar that agrees with the distances in the list', () => {
  const camera = { lat: 35.7, lng: 139.7, zoom: 14 };
  const east = { lat: 35.7, lng: 139.71 };
  const { metres, width } = scaleBarOf(camera, 96);
  expect(metres).toBe(200);
  expect((offsetOf(east, camera).x * metres) / width / metresTo(east, camera)).toBeCloseTo(1);
});
