import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command without its network calls, and shows its output only when it fails. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [cli, ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    stdio: 'pipe',
  });
}
