import { idParams, renewalInput, unitSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { readRoutes } from '../../http/resource-routes';
import { listRenewals, recordRenewal } from './service';

export const renewalRoutes: Routes = (api) => {
  readRoutes(api, 'renewals', { list: listRenewals });

  const response = { 200: unitSchema };
  api.post(
    '/units/:id/renewal',
    { schema: { tags: ['renewals'], params: idParams, body: renewalInput, response } },
    ({ scope, params, body }) =>
      scope.write((write) => recordRenewal(write, params.id, body.dueDate)),
  );
};
