import { idParams, repairChangeInput, repairInput, repairSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { createRoute, readRoutes } from '../../http/resource-routes';
import { historyRoute } from '../history/history';
import { repairIntake } from './intake';
import { getRepair, listRepairs } from './queries';
import { changeRepair } from './service';

export const repairRoutes: Routes = (api) => {
  readRoutes(api, 'repairs', { list: listRepairs, get: getRepair, popular: { status: 'open' } });
  createRoute(api, 'repairs', repairInput, repairIntake);
  historyRoute(api, 'repairs', 'repair', getRepair);

  const response = { 200: repairSchema };
  api.patch(
    '/repairs/:id',
    { schema: { tags: ['repairs'], params: idParams, body: repairChangeInput, response } },
    ({ scope, params, body }) => scope.write((write) => changeRepair(write, params.id, body)),
  );
};
