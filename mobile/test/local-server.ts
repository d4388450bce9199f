import { API_VERSION, versionHeaders } from '@genba/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const account = {
  user: {
    id: 'sato',
    companyId: 'aoba',
    loginId: 'sato',
    displayName: '佐藤',
    role: 'staff',
    isActive: true,
  },
  company: { id: 'aoba', code: 'aoba', name: 'あおば管理', timeZone: 'Asia/Tokyo' },
};

/** An HTTP server on loopback that notes each call, and answers with what `answer` returns. */
export async function startLocalServer(answer = (_call) => ({})) {
  const calls = [];
  const server = createServer(async (request, reply) => {
    const { url, headers } = request;
    const call = { path: url.split('?')[0], headers, body: await text(request) };
    calls.push(call);
    reply.setHeader(versionHeaders.current, API_VERSION);
    reply.setHeader('content-type', 'application/json').end(JSON.stringify(answer(call)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  return { host: `127.0.0.1:${server.address().port}`, calls, stop };
}
