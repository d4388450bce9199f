import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, inject, it, onTestFinished } from 'vitest';
import { apiClient } from './support/client';
import { serveGenba } from './support/command';
import { folderOf } from './support/files';
import { testPhoto } from './support/images';
import { freshStorage } from './support/storage';

const fromRoot = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

it('connects an empty server by the commands of the guide, as they are written', async () => {
  const { env, remove } = await freshStorage(inject('postgresUrl'));
  const server = await serveGenba(env);
  onTestFinished(() => server.stop().then(remove));
  const guide = readFileSync(fromRoot('docs/back-office.md'), 'utf8');
  const script = [...guide.matchAll(/^```sh\n(.*?)^```/gms)].map(([, block]) => block).join('\n');
  const genba = `genba() { node '${fromRoot('server/bin/genba.js')}' "$@"; }\n`;

  const { stdout } = await promisify(execFile)('sh', ['-ec', genba + script], {
    cwd: folderOf({ 'photo.jpg': await testPhoto() }),
    env: { ...process.env, ...env, S3_BUCKET: '', GENBA_URL: server.url },
    timeout: 110_000,
  });

  expect(stdout).toContain('変更なし 2 件');
  const credentials = { companyCode: 'aoba', loginId: 'sato', password: 'change this one soon' };
  const { token, user } = (await apiClient(server.url).post('/auth/sign-in', credentials)).body;
  const sato = apiClient(server.url, token);
  expect(await sato.list('/properties')).toMatchObject([{ assigneeId: user.id, occupiedCount: 1 }]);
  expect(await sato.list('/repairs')).toMatchObject([{ code: 'R-1', unitNumber: '0101' }]);
  expect(await sato.list('/reports')).toMatchObject([{ authorType: 'vendor', photoCount: 1 }]);
}, 120_000);
