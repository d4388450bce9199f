import { expect, it } from 'vitest';
import { isImplausibleReading } from './meters';

it.each([
  ['a missed point after one reading', 'water', 1200, null, 12_105, 1, true],
  ['a missed point after a month with no usage', 'water', 350.5, 0, 3505, 1, true],
  ['a missed point on a young meter', 'water', 5, null, 65, 1, true],
  ['ten times the usual', 'water', 900, 3, 945, 1, true],
  ['a family that has moved in', 'water', 350.5, 0, 378, 1, false],
  ['a year between readings', 'water', 1200, 20, 1450, 12, false],
  ['a restaurant', 'water', 9000, 400, 9450, 1, false],
  ['a winter of heating', 'electric', 20_000, 300, 20_850, 1, false],
])('judges %s', (_, meterType, before, usage, value, months, expected) => {
  const previous = { value: before, usage, readAt: '2026-01-01T00:00:00Z' };
  const readAt = new Date(Date.UTC(2026, months, 1)).toISOString();
  expect(isImplausibleReading({ meterType, value, readAt }, previous)).toBe(expected);
});
