import { markReadInput, pushPreferencesSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { readRoutes } from '../../http/resource-routes';
import { getInboxItem, getPushPreferences, listInbox, markRead, setPushPreferences } from './inbox';

const tags = ['notifications'];

export const notificationRoutes: Routes = (api) => {
  readRoutes(api, 'notifications', { list: listInbox, get: getInboxItem });

  api.post(
    '/notifications/read',
    { schema: { tags, body: markReadInput } },
    async (request, reply) => {
      await request.scope.write((write) => markRead(write, request.body.ids));
      return reply.code(204).send();
    },
  );

  const response = { 200: pushPreferencesSchema };
  api.get('/me/push-preferences', { schema: { tags, response } }, ({ scope }) =>
    getPushPreferences(scope),
  );
  api.put(
    '/me/push-preferences',
    { schema: { tags, body: pushPreferencesSchema, response } },
    ({ scope, body }) => scope.write((write) => setPushPreferences(write, body)),
  );
};
