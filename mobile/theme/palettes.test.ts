import { darkPalette, lightPalette, tones } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every %s ink is readable on every surface that it meets', (_scheme, palette) => {
  const inks = [...tones, 'text', 'textSoft', 'textFaint'].map((name) => palette[name]);
  const pairs = [
    ...inks.flatMap((ink) =>
      [palette.ground, palette.card, palette.well].map((surface) => [ink, surface]),
    ),
    ...tones.flatMap((tone) => [
      [palette[tone], palette.tint[tone]],
      [palette.onTone, palette[tone]],
    ]),
  ];
  expect(pairs.filter(([ink, surface]) => contrast(ink, surface) < 4.5)).toEqual([]);
});

it('outlines a choice clearly on a card and on the ground', () => {
  for (const { outline, card, ground } of [lightPalette, darkPalette]) {
    expect(Math.min(contrast(outline, card), contrast(outline, ground))).toBeGreaterThanOrEqual(3);
  }
});
