import { readdirSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, describe, expect, inject, it } from 'vitest';
import { apiClient } from './support/client';
import { serveGenba } from './support/command';
import { readWholeFeed } from './support/feed';
import { testPhoto } from './support/images';
import { listenAs } from './support/socket';
import { freshStorage } from './support/storage';
import { worldForFile } from './support/suite';

const normal = await worldForFile();

it('has no switches on a normal server', async () => {
  const { tanaka } = await normal.addCompany();
  expect((await tanaka.put('/stand-in/fault', { status: 503 })).status).toBe(404);
  expect((await tanaka.post('/stand-in/replay')).status).toBe(404);
});

// It is in memory whichever database this run is for, so once is enough.
describe.skipIf(inject('postgresUrl'))('the stand-in', () => {
  let storage, server, anyone, sato, credentials;
  beforeAll(async () => {
    storage = await freshStorage();
    server = await serveGenba(storage.env, ['--stand-in'], /Password: \w+\n/);
    anyone = apiClient(server.url);
    const password = /Password: (\w+)/.exec(server.output.stdout)[1];
    credentials = { companyCode: 'demo', loginId: 'sato', password };
    sato = apiClient(server.url, (await anyone.post('/auth/sign-in', credentials)).body.token);
  });
  afterEach(() => anyone.delete('/stand-in/fault'));
  afterAll(async () => {
    expect(await server.stop()).toBe(0);
    storage.remove();
  });

  it('keeps the demo and its photos in memory, under memory:// URLs', async () => {
    expect(await sato.list('/properties')).toHaveLength(12);
    const { id, url } = (await sato.uploadPhoto(await testPhoto())).body;
    expect(url).toBe(`memory://media/${id}`);
    expect((await sato.get(`/media/${id}`)).headers.get('content-type')).toBe('image/jpeg');
    const office = apiClient(server.url, /key: (\S+)/.exec(server.output.stdout)[1]);
    const photo = (await readWholeFeed(office)).items.find(({ type }) => type === 'photo.created');
    expect((await office.get(photo.data.url)).status).toBe(200);
    const rows = [{ code: 'P999', name: '新館', address: '練馬区' }];
    expect((await office.post('/back-office/imports/properties', { rows })).body.created).toBe(1);
    expect(readdirSync(storage.env.GENBA_DATA_DIR)).toEqual([]);
  });

  it('plays the four events, unasked and on request, as records that can be opened', async () => {
    const phone = await listenAs(server.url, sato.token);
    await phone.received({ type: 'notification.created' });
    const { targetId } = phone.changes().find(({ type }) => type === 'notification.created').data;
    expect((await sato.get(`/posts/${targetId}`)).body.authorName).toBe('鈴木 健');

    expect((await anyone.post('/stand-in/replay')).status).toBe(204);
    for (const type of ['post.updated', 'comment.created', 'task.updated']) {
      await phone.received({ type });
    }
    expect((await anyone.post('/stand-in/replay')).status).toBe(204);
    phone.socket.close();
  });

  it('answers 401 until it is switched back', async () => {
    await anyone.put('/stand-in/fault', { status: 401 });
    expect((await sato.get('/me')).body.code).toBe('session_ended');
    expect((await anyone.post('/auth/sign-in', credentials)).body.code).toBe('invalid_credentials');
    await anyone.delete('/stand-in/fault');
    expect((await sato.get('/me')).status).toBe(200);
  });

  it('fails one path for a number of calls', async () => {
    await anyone.put('/stand-in/fault', { status: 503, path: '/repairs', times: 2 });
    const statuses = [];
    for (const path of ['/repairs', '/me', '/repairs', '/repairs']) {
      statuses.push((await sato.get(path)).status);
    }
    expect(statuses).toEqual([503, 200, 503, 200]);
  });

  it('holds a delayed call back while later ones pass, and refuses an unknown switch', async () => {
    await anyone.put('/stand-in/fault', { delayMs: 120_000, path: '/me' });
    const held = fetch(`${server.url}/me`, { signal: AbortSignal.timeout(500) });
    await expect(held).rejects.toThrow('timeout');
    expect((await sato.get('/repairs')).status).toBe(200);
    expect((await anyone.put('/stand-in/fault', { delay: 5 })).status).toBe(422);
  });
});
