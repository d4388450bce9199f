import { markSchema } from '@genba/contract';
import { cropAround, markOf, pointAt } from './strokes';

const size = { width: 300, height: 600 };

test.each([2, 499, 500, 998, 5000])(
  'a trail of %d points that leaves the photo makes a valid mark',
  (length) => {
    const trail = Array.from({ length }, (_, at) =>
      pointAt((400 * at) / (length - 1) - 50, 300, size),
    );
    const { points } = markSchema.parse(markOf('pen', trail));
    expect([points[0], points.at(-1)]).toEqual([
      [0, 0.5],
      [1, 0.5],
    ]);
  },
);

test('a tap makes no mark', () => {
  expect(markOf('circle', [pointAt(100, 100, size), pointAt(101, 101, size)])).toBeNull();
});

test('a tile shows the middle of a photo, or the part that is marked', () => {
  expect(cropAround({ ...size, marks: [] }, 1)).toEqual({
    left: 0,
    top: 150,
    width: 300,
    height: 300,
  });
  const nearCeiling = markOf('circle', [
    [0.1, 0.05],
    [0.4, 0.2],
  ]);
  expect(cropAround({ ...size, marks: [nearCeiling] }, 1)).toMatchObject({ left: 0, top: 0 });
});
