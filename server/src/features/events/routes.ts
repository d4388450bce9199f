import { eventInput, seenInput } from '@genba/contract';
import type { Routes } from '../../http/api';
import { deleteRoute, replaceRoute } from '../../http/edit-routes';
import { createRoute, readRoutes } from '../../http/resource-routes';
import { requireAsSeen } from '../../scope/as-seen';
import { getEvent, listEvents } from './queries';
import { changeEvent, planEvent, removeEvent } from './service';

export const eventRoutes: Routes = (api) => {
  readRoutes(api, 'events', { list: listEvents, get: getEvent });
  createRoute(api, 'events', eventInput, planEvent);
  replaceRoute(api, 'events', eventInput.and(seenInput), async (write, { seen, ...input }) => {
    requireAsSeen(await getEvent(write, input.id), seen);
    return changeEvent(write, input);
  });
  deleteRoute(api, 'events', (scope, id) => scope.write((write) => removeEvent(write, id)));
};
