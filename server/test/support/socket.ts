import { once } from 'node:events';
import { expect, vi } from 'vitest';
import WebSocket from 'ws';

/** Polls until `check` stops throwing. Patient, since it only ever waits that long to fail. */
export const eventually = (check) => vi.waitFor(check, { timeout: 40_000, interval: 20 });

/** Connects to `/ws` and says nothing. `closed` resolves to the close code. */
export async function openSocket(baseUrl: string, options = {}) {
  const socket = new WebSocket(new URL('/ws', baseUrl.replace('http', 'ws')), options);
  const frames = [];
  socket.on('message', (frame) => frames.push(JSON.parse(frame)));
  socket.on('error', () => {});
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    frames,
    closed,
    authenticate: (token) => socket.send(JSON.stringify({ type: 'auth', token })),
    /** The frames so far that are changes. */
    changes: () => frames.filter(({ type }) => type !== 'ready' && type !== 'ping'),
    /** Waits for a frame with these fields. */
    received: (fields) =>
      eventually(() => expect(frames).toContainEqual(expect.objectContaining(fields))),
  };
}

/** A socket that has been answered `ready`. */
export async function listenAs(baseUrl: string, token: string, options = {}) {
  const connection = await openSocket(baseUrl, options);
  connection.authenticate(token);
  await connection.received({ type: 'ready' });
  return connection;
}
