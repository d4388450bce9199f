import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderUnicodeCompact } from 'uqr';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { serveBanner } from '../src/cli/serve-banner';
import { demoStorage } from '../src/cli/serve-storage';
import { runGenba, serveGenba } from './support/command';
import { freshStorage } from './support/storage';

async function emptyStorage() {
  const { env, remove } = await freshStorage(inject('postgresUrl'));
  onTestFinished(remove);
  return { env, demo: (name = '') => join(env.GENBA_DATA_DIR, 'demo', name) };
}

describe('genba serve', () => {
  it('names a port that is in use, in one line', async () => {
    const { env } = await emptyStorage();
    const first = await serveGenba(env);
    onTestFinished(() => first.stop());
    const { port } = new URL(first.url);
    expect(await runGenba({ ...env, PORT: port }, ['serve'])).toMatchObject({
      code: 1,
      stderr: `error: Port ${port} is in use on 127.0.0.1. Set PORT to another one.\n`,
    });
  });

  it('shows a QR code of an address that phones can reach, unless only this machine can', () => {
    const interfaces = {
      lo: [{ family: 'IPv4', address: '127.0.0.1', internal: true }],
      wlan0: [{ family: 'IPv4', address: '192.0.2.7', internal: false }],
    };
    const banner = (address) => serveBanner({ address, port: 8787 }, undefined, interfaces);
    const url = 'http://192.0.2.7:8787/app/';
    for (const address of ['0.0.0.0', '::', '192.0.2.7']) {
      expect(banner(address)).toContain(`running at ${url}`);
      expect(banner(address)).toContain(renderUnicodeCompact(url, { border: 2 }));
    }
    expect(banner('127.0.0.1')).not.toContain('█');
    expect(banner('::1')).toMatch(/^[^█]+http:\/\/\[::1\]:8787\/app\/[^█]+$/);
  });
});

describe('a demo', () => {
  it('keeps what was imported into it through a restart, until it is reset', async () => {
    const { env, demo } = await emptyStorage();
    async function start() {
      const server = await serveGenba(env, ['--demo'], /Password: \w+\n/);
      await server.stop();
      return server.output.stdout;
    }
    const first = await start();
    const aimed = { GENBA_DATA_DIR: /GENBA_DATA_DIR="(.+?)"/.exec(first)[1] };
    writeFileSync(demo('vendors.csv'), 'name\n試しの業者\n');
    await runGenba(aimed, ['import', 'vendors', demo('vendors.csv'), '--company', 'demo']);
    const passwordIn = (banner) => /Password: (\w+)/.exec(banner)[1];
    expect(passwordIn(await start())).toBe(passwordIn(first));
    const exported = await runGenba(aimed, ['export', 'vendors', '--company', 'demo']);
    expect(exported.stdout).toContain('試しの業者');

    await (await demoStorage(env.GENBA_DATA_DIR, { reset: true })).release();
    expect([demo('genba.sqlite'), demo('vendors.csv')].map(existsSync)).toEqual([false, true]);
  });

  it("leaves a folder alone that is not a demo's", async () => {
    const { env, demo } = await emptyStorage();
    mkdirSync(demo());
    writeFileSync(demo('genba.sqlite'), 'real');
    await expect(demoStorage(env.GENBA_DATA_DIR)).rejects.toThrow("are not a demo's");
    expect(readFileSync(demo('genba.sqlite'), 'utf8')).toBe('real');
  });

  it('replaces an unfinished one once that has stopped, and keeps what the user put there', async () => {
    const { env, demo } = await emptyStorage();
    const earlier = await demoStorage(env.GENBA_DATA_DIR);
    for (const name of ['genba.sqlite', 'units.csv']) writeFileSync(demo(name), '');
    const meanwhile = await runGenba({ ...env, PORT: '0' }, ['serve', '--demo']);
    expect(meanwhile.stderr).toContain('A demo is already running');
    expect(existsSync(demo('genba.sqlite'))).toBe(true);

    await earlier.release();
    await (await demoStorage(env.GENBA_DATA_DIR)).release();
    expect([demo('genba.sqlite'), demo('units.csv')].map(existsSync)).toEqual([false, true]);
  });
});
