import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo.mts';

const output = mkdtempSync(join(tmpdir(), 'genba-native-'));
try {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platforms, '--no-bytecode', '--output-dir', output]);
  runExpo(['prebuild', '--no-install', '--clean']);
} finally {
  for (const path of [output, 'ios', 'android']) rmSync(path, { recursive: true, force: true });
}
