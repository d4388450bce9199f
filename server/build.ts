import { readdir, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

const workers = (await readdir('src', { recursive: true }))
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => ({ in: `src/${path}`, out: basename(path, '.ts') }));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [{ in: 'src/cli/main.ts', out: 'main' }, ...workers],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies),
});
