import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { runExpo } from './expo.mts';

runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { GENBA_WEB_BUILD: '1' });

const files = readdirSync('dist', { recursive: true, encoding: 'utf8' })
  .map((path) => path.replaceAll('\\', '/'))
  .filter((path) => statSync(`dist/${path}`).isFile())
  .sort();

const digest = createHash('sha256');
for (const path of files) {
  const bytes = readFileSync(`dist/${path}`);
  digest.update(bytes);
  if (/\.(m?js|css|ttf)$/.test(path)) writeFileSync(`dist/${path}.gz`, gzipSync(bytes));
}

buildSync({
  entryPoints: ['web/service-worker.ts'],
  outfile: 'dist/service-worker.js',
  bundle: true,
  define: { BUILD: JSON.stringify({ id: digest.digest('hex').slice(0, 16), files }) },
});
