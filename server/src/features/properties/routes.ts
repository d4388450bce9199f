import type { Routes } from '../../http/api';
import { readRoutes } from '../../http/resource-routes';
import { getProperty, listProperties } from './queries';
import { getUnit, listUnits } from './units';

export const propertyRoutes: Routes = (api) => {
  readRoutes(api, 'properties', { list: listProperties, get: getProperty });
  readRoutes(api, 'units', { list: listUnits, get: getUnit });
};
