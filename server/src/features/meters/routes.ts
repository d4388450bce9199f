import { meterReadingInput } from '@genba/contract';
import type { Routes } from '../../http/api';
import { createRoute, readRoutes } from '../../http/resource-routes';
import { getReading, listReadings } from './queries';
import { recordReading } from './service';

export const meterRoutes: Routes = (api) => {
  readRoutes(api, 'meter-readings', { list: listReadings, get: getReading });
  createRoute(api, 'meter-readings', meterReadingInput, recordReading);
};
