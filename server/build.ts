import { cp, readdir, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';
import { fontFiles, pathInPackages } from './src/features/documents/pdf/font-files';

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

// The fonts' packages hold nine weights each, over 200 MB. An installation gets only what it draws with.
const fonts = Object.values(fontFiles);
const licences = fonts.map((file) => file.replace(/\/.*/, '/LICENSE_FONT'));
for (const file of new Set([...fonts, ...licences])) {
  await cp(pathInPackages(file), `dist/fonts/${file}`);
}
