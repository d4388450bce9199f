// Redraws every icon from assets/mark.svg. Run it after changing the mark.
import sharp from 'sharp';
import { lightPalette } from '../theme/palettes.ts';

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

const icons: [path: string, side: number, markShare: number, filled: boolean][] = [
  ['assets/icon.png', 1024, 0.66, true],
  // Android masks all but the middle of an adaptive icon.
  ['assets/adaptive-icon.png', 1024, 0.46, false],
  ['assets/splash.png', 512, 0.7, false],
  ['assets/notification-icon.png', 96, 0.9, false],
  ['public/icon-192.png', 192, 0.66, true],
  ['public/icon-512.png', 512, 0.6, true],
];

for (const [path, side, markShare, filled] of icons) {
  const mark = await sharp('assets/mark.svg', { density: 720 })
    .resize(Math.round(side * markShare))
    .toBuffer();
  const background = filled ? lightPalette.primary : CLEAR;
  const icon = sharp({ create: { width: side, height: side, channels: 4, background } }).composite([
    { input: mark },
  ]);
  // The App Store refuses an icon that has an alpha channel.
  await (filled ? icon.removeAlpha() : icon).png().toFile(path);
}
