import { captureTime, isCutOff } from './inspect';

const segment = (marker, body) => [0xff, marker, 0, body.length + 2, ...body];
const smallJpeg = [0xff, 0xd8, ...segment(0xda, [1]), 7, 0xff, 0xd9];
const jpeg = [
  0xff,
  0xd8,
  ...segment(0xe1, smallJpeg),
  ...segment(0xda, [1]),
  9,
  0xff,
  0,
  9,
  0xff,
  0xd9,
];

test('a JPEG cut anywhere is found out, though the thumbnail inside it is whole', () => {
  for (let length = 3; length < jpeg.length; length++) {
    expect([length, isCutOff(Uint8Array.from(jpeg.slice(0, length)))]).toEqual([length, true]);
  }
});

test('a whole JPEG passes, also with a video after it', () => {
  expect(isCutOff(Uint8Array.from(jpeg))).toBe(false);
  expect(isCutOff(Uint8Array.from([...jpeg, ...Buffer.from('ftypmp42')]))).toBe(false);
});

test('a PNG needs its last chunk', () => {
  expect(isCutOff(Buffer.from('\x89PNG....IDAT....', 'latin1'))).toBe(true);
  expect(isCutOff(Buffer.from('\x89PNG....IDAT....IEND....', 'latin1'))).toBe(false);
});

const now = '2027-01-06T03:00:00.000Z';
test.each([
  ['2026:04:01 00:05:00', undefined, '2026-03-31T15:05:00.000Z'],
  ['2026:04:01 00:05:00', '+02:00', '2026-03-31T22:05:00.000Z'],
  ['2026:04:01 00:05:00', '   :  ', '2026-03-31T15:05:00.000Z'],
  ['0000:00:00 00:00:00', undefined, now],
  ['2026:13:01 00:00:00', undefined, now],
  ['2099:01:01 00:00:00', undefined, now],
  [undefined, undefined, now],
])('a photo tagged %s %s was taken at %s', (DateTimeOriginal, OffsetTimeOriginal, expected) => {
  expect(captureTime({ DateTimeOriginal, OffsetTimeOriginal }, 'Asia/Tokyo', now)).toBe(expected);
});
