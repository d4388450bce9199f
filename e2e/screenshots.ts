// Remakes docs/screens/ from the demo company. Needs the web build.
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { findWebRoot } from '../server/src/paths';
import { startDemo } from '../server/test/support/demo';
import { findChromium } from './support/browser';
import { readyOffline } from './support/offline';
import { Phone } from './support/phone';

const [WIDTH, HEIGHT, GAP, SCALE] = [390, 800, 16, 1.25];
const folder = fileURLToPath(new URL('../docs/screens/', import.meta.url));

const demo = await startDemo({ webRoot: findWebRoot() });
const browser = await chromium.launch({ executablePath: findChromium() });

async function shoot(file, locale, screens) {
  const context = await browser.newContext({
    ...{
      locale,
      viewport: { width: WIDTH, height: HEIGHT },
      deviceScaleFactor: SCALE,
      isMobile: true,
      hasTouch: true,
    },
    permissions: ['geolocation'],
    geolocation: { latitude: 35.7379, longitude: 139.6542, accuracy: 10 },
  });
  const phone = new Phone(context, demo.url);
  await phone.signIn({ code: demo.credentials.companyCode }, 'sato', demo.credentials.password);
  await readyOffline(phone);
  const pixels = (points) => Math.ceil(points * SCALE);
  const shots = [];
  for (const [name, prepare] of Object.entries(screens)) {
    await phone.open(demo.paths[name]);
    await prepare?.(phone);
    await phone.page.waitForLoadState('networkidle');
    const left = pixels(GAP + shots.length * (WIDTH + GAP));
    shots.push({
      input: await phone.page.screenshot({ animations: 'disabled' }),
      left,
      top: pixels(GAP),
    });
  }
  const size = {
    width: pixels(GAP + shots.length * (WIDTH + GAP)),
    height: pixels(HEIGHT + 2 * GAP),
  };
  await sharp({ create: { ...size, channels: 3, background: '#c9c9d4' } })
    .composite(shots)
    .png({ palette: true })
    .toFile(folder + file);
  await context.close();
}

try {
  mkdirSync(folder, { recursive: true });
  await shoot('overview.png', 'ja-JP', {
    Home: null,
    Properties: (phone) => phone.choose('距離'),
    ReportForm: (phone) => phone.role('radio', '良好').first().click(),
    Repair: null,
  });
  await shoot('english.png', 'en-US', {
    Property: null,
    RepairIntake: (phone) => phone.choose('Water'),
    Report: null,
    Schedule: null,
  });
} finally {
  await browser.close();
  await demo.stop();
}
