import websocket from '@fastify/websocket';
import type { Api } from '../http/api';
import type { Runtime } from '../runtime';

export async function serveSockets(api: Api, _runtime: Runtime): Promise<void> {
  await api.register(websocket);
}
