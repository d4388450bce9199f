// What can be checked of the phone builds without a platform SDK: both bundles build, and the
// generated projects ask for no more than the app uses.
import assert from 'node:assert/strict';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  existsSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo.mts';

const platforms = ['ios', 'android'];
const matchesIn = (path: string, pattern: RegExp): string[] =>
  [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1] ?? '').sort();

function checkBundles(): void {
  const output = mkdtempSync(join(tmpdir(), 'genba-native-'));
  try {
    const flags = platforms.flatMap((platform) => ['--platform', platform]);
    runExpo(['export', ...flags, '--no-bytecode', '--no-minify', '--output-dir', output]);
    for (const platform of platforms) {
      const folder = join(output, '_expo/static/js', platform);
      const bytes = readdirSync(folder).reduce(
        (sum, name) => sum + statSync(join(folder, name)).size,
        0,
      );
      process.stdout.write(
        `${platform} bundle: ${(bytes / 2 ** 20).toFixed(1)} MB of JavaScript before minifying\n`,
      );
    }
  } finally {
    rmSync(output, { recursive: true });
  }
}

function checkProjects(): void {
  runExpo(['prebuild', '--no-install']);
  const manifest = 'android/app/src/main/AndroidManifest.xml';
  assert.deepEqual(matchesIn(manifest, /"android\.permission\.(\w+)"(?! tools:node="remove")/g), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    // The camera and the picker need these two on older Android versions.
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(matchesIn(manifest, /android:allowBackup="(\w+)"/g), ['false']);
  assert.ok(matchesIn(manifest, /android:scheme="(.+?)"/g).includes('genba'));
  assert.deepEqual(matchesIn('android/gradle.properties', /AsyncStorage_db_size_in_MB=(\d+)/g), [
    '300',
  ]);

  const usage = /(NS\w+UsageDescription)/g;
  const plist = 'ios/Genba/Info.plist';
  const asked = matchesIn(plist, usage);
  assert.deepEqual(asked, matchesIn('ios/Genba/Supporting/ja.lproj/InfoPlist.strings', usage));
  assert.match(readFileSync(plist, 'utf8'), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
  assert.match(readFileSync(plist, 'utf8'), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>genba</);
  assert.deepEqual(matchesIn('ios/Genba/Genba.entitlements', /<key>(.+?)<\/key>/g), []);
}

checkBundles();
// A developer's own generated projects are put back afterwards.
const kept = platforms.filter((platform) => existsSync(platform));
for (const platform of kept) renameSync(platform, `.expo/${platform}`);
try {
  checkProjects();
} finally {
  for (const platform of platforms) rmSync(platform, { recursive: true, force: true });
  for (const platform of kept) renameSync(`.expo/${platform}`, platform);
}
