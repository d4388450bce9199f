import type { Routes } from '../../http/api';
import { readRoutes } from '../../http/resource-routes';
import { listVendors } from './queries';

export const vendorRoutes: Routes = (api) => {
  readRoutes(api, 'vendors', { list: listVendors });
};
