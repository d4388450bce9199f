import { once } from 'node:events';
import { createServer } from 'node:http';
import { z } from 'zod';
import { createApiClient } from './client';

const JSON_TYPE = { 'content-type': 'application/json' };
const stating = (oldest) => ({
  ...JSON_TYPE,
  'genba-api-version': '99',
  'genba-oldest-api-version': oldest,
});
const problem = (code) => JSON.stringify({ type: '', title: '', status: 0, code, detail: '' });

let answer;
const server = createServer((_request, reply) =>
  reply.writeHead(answer.status, answer.headers).end(answer.body),
);
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

const newClient = () => createApiClient({ serverUrl: `http://127.0.0.1:${server.address().port}` });
const record = z.object({ id: z.string() });

test.each([
  ['0.1.0', 200, JSON_TYPE, '{"id":"a"}', 'server_too_old'],
  ['0.1.0 without the route', 404, JSON_TYPE, problem('not_found'), 'server_too_old'],
  ['a server that has moved on', 422, stating('98'), problem('invalid_input'), 'app_too_old'],
  ['a newer server', 422, stating('1'), problem('invalid_input'), 'invalid_input'],
  ['a newer server in a new shape', 200, stating('1'), '{"id":1}', 'unreadable_answer'],
  ['a dead session', 401, stating('98'), problem('session_ended'), 'session_ended'],
  ['a captive portal', 200, { 'content-type': 'text/html' }, '<html>', 'stranger'],
  ['a proxy that wants a login', 401, JSON_TYPE, '{"message":"Unauthorized"}', 'stranger'],
  ['a filter', 403, {}, '', 'stranger'],
])('tells the answer of %s', async (_who, status, headers, body, code) => {
  answer = { status, headers, body };
  await expect(newClient().get('/records/a', record)).rejects.toMatchObject({ code });
});

test('a write that an old server stored counts, and no more go out until it is updated', async () => {
  const api = newClient();
  const write = () => api.send('post', '/records', record, { id: 'a' });
  answer = { status: 201, headers: JSON_TYPE, body: '{"id":"a"}' };
  expect(await write()).toEqual({ id: 'a' });
  await expect(write()).rejects.toMatchObject({ kind: 'version', code: 'server_too_old' });

  answer.headers = stating('1');
  await api.get('/records/a', record);
  expect(await write()).toEqual({ id: 'a' });
});
