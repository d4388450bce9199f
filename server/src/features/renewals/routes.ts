import { idParams, renewalInput, unitSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { readRoutes } from '../../http/resource-routes';
import { listRenewals, setRenewed } from './service';

export const renewalRoutes: Routes = (api) => {
  readRoutes(api, 'renewals', { list: listRenewals });

  const response = { 200: unitSchema };
  const schema = { tags: ['renewals'], params: idParams, body: renewalInput, response };
  api.post('/units/:id/renewal', { schema }, ({ scope, params, body }) =>
    scope.write((write) => setRenewed(write, params.id, body.dueDate, true)),
  );
  api.post('/units/:id/renewal/undo', { schema }, ({ scope, params, body }) =>
    scope.write((write) => setRenewed(write, params.id, body.dueDate, false)),
  );
};
