import '@/test/native-networking';
import { API_VERSION, versionHeaders } from '@genba/contract';
import { File, Paths } from 'expo-file-system';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApiClient } from '@/services/api/client';
import { openShelf } from '@/services/device/files';
import { siblings } from '@/services/device/siblings';
import { workStorage } from '@/services/device/storage';
import { account } from '@/test/local-server';
import { Ledger } from './ledger';
import { Sender } from './sender';

jest.mock('react-native-blob-util', () => ({}));

const PHOTO_BYTES = 500_000;
/** 128 kbit/s. */
const BYTES_PER_MS = 16;
const SIP_BYTES = 4000;

/**
 * A server behind one slow link, which its requests share. The clock moves only as it reads, so the
 * test takes a moment however busy the machine is.
 */
async function startSlowReader() {
  const reading = new Map();
  const started = [];
  const arrived = [];
  const server = createServer((request, reply) => {
    started.push(request.url);
    reading.set(request, '');
    request.on('close', () => reading.delete(request));
    request.on('end', () => {
      const [, id] = /(?:name="id"\r\n\r\n|"id":")([\w-]+)/.exec(reading.get(request)) ?? [];
      if (id) arrived.push(id);
      reply.setHeader(versionHeaders.current, API_VERSION);
      reply.end(JSON.stringify(id ? { id } : account));
    });
  });
  const sipping = setInterval(() => {
    for (const [request, head] of reading) {
      const sip = request.read(Math.min(SIP_BYTES, request.readableLength));
      if (!sip) continue;
      if (head.length < SIP_BYTES) reading.set(request, head + sip);
      jest.advanceTimersByTime(sip.length / BYTES_PER_MS);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function stop() {
    clearInterval(sipping);
    server.close().closeAllConnections();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, started, arrived, stop };
}

test('ten photos arrive over 128 kbit/s, each sent once, and a later comment passes them', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'clearInterval', 'queueMicrotask'],
  });
  const reader = await startSlowReader();
  const files = openShelf('sato');
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write(new Uint8Array(PHOTO_BYTES));
  const ids = Array.from({ length: 10 }, (_, index) => `photo-${index}`);
  const ledger = new Ledger({
    owner: 'sato',
    storage: workStorage,
    files,
    siblings,
    now: () => '',
  });
  for (const id of ids) {
    await files.keep(id, shot.uri);
    await ledger.add([{ kind: 'photo', payload: { id, file: id, marks: [] } }], null);
  }
  const api = createApiClient({ serverUrl: reader.url });
  const sender = new Sender(ledger, { api, files, siblings, schedule: () => {}, onDelivered() {} });
  try {
    const began = Date.now();
    const sending = sender.wake();
    while (reader.started.length < 6) await new Promise(setImmediate);
    const comment = { id: 'comment', parentType: 'post', parentId: 'post', body: '至急' };
    await ledger.add([{ kind: 'comment', payload: comment }], null);
    await Promise.all([sending, sender.wake()]);

    expect(Date.now() - began).toBeGreaterThan(300_000);
    expect(reader.started.filter((path) => path === '/media')).toHaveLength(10);
    expect(reader.arrived[0]).toBe('comment');
    expect(reader.arrived.slice(1).sort()).toEqual(ids);
    expect(ledger.entries).toEqual([]);
  } finally {
    reader.stop();
    jest.useRealTimers();
  }
});
