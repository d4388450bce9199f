import type { Socket } from 'node:net';
import type { Api } from './api';

const REQUEST_WAIT_MS = 15 * 60_000;
const SHUTDOWN_WAIT_MS = 5000;

/** Keeps a client that has stalled from holding a connection, or a shutdown, for ever. */
export function boundConnections(app: Api): void {
  const { server } = app;
  server.requestTimeout = REQUEST_WAIT_MS;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  app.addHook('preClose', (done) => {
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50).unref();
    const closeAll = setTimeout(() => {
      for (const socket of sockets) socket.destroy();
    }, SHUTDOWN_WAIT_MS).unref();
    server.once('close', () => {
      clearInterval(closeIdle);
      clearTimeout(closeAll);
    });
    done();
  });
}
