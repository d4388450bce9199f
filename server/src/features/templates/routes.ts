import type { Routes } from '../../http/api';
import { readRoutes } from '../../http/resource-routes';
import { listTemplates } from './queries';

export const templateRoutes: Routes = (api) => {
  readRoutes(api, 'templates', { list: listTemplates });
};
