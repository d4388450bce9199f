import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';

/** A back office's webhook endpoint on loopback, for one test. `answer` decides each reply. */
export async function startReceiver({ port = 0, answer = (reply) => reply.end() } = {}) {
  const calls = [];
  const server = createServer(async (request, reply) => {
    // A sender that is killed may stop in the middle of a body.
    const body = await text(request).catch(() => null);
    if (body === null) return;
    calls.push({ path: request.url, headers: request.headers, body });
    answer(reply, calls.length);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${server.address().port}/hook`,
    calls,
    /** Every item that arrived, in order. Throws on a wrong signature. */
    verified: (secret) =>
      calls.map(({ body, headers }) => new Webhook(secret).verify(body, headers)),
  };
}
