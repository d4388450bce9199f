import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import server from '../server/package.json';

export const ROOT = join(import.meta.dirname, '..');
export const TARBALL = join(ROOT, 'dist', `${server.name}-${server.version}.tgz`);

export function npm(folder: string, ...args: string[]): void {
  // Settings that `npm run` passes down would point the inner npm back at this checkout.
  const env = { ...process.env, npm_config_local_prefix: undefined };
  const shell = process.platform === 'win32';
  execFileSync('npm', [...args, '--loglevel=error'], { cwd: folder, env, shell, stdio: 'pipe' });
}
