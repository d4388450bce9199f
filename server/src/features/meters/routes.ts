import {
  idParams,
  meterCorrectionInput,
  meterReadingInput,
  meterReadingSchema,
} from '@genba/contract';
import type { Routes } from '../../http/api';
import { createRoute, readRoutes } from '../../http/resource-routes';
import { historyRoute } from '../history/history';
import { getReading, listReadings } from './queries';
import { correctReading, recordReading } from './service';

export const meterRoutes: Routes = (api) => {
  readRoutes(api, 'meter-readings', { list: listReadings, get: getReading });
  createRoute(api, 'meter-readings', meterReadingInput, recordReading);
  historyRoute(api, 'meter-readings', 'meter', getReading);

  const schema = { tags: ['meter-readings'], params: idParams, body: meterCorrectionInput };
  api.patch(
    '/meter-readings/:id',
    { schema: { ...schema, response: { 200: meterReadingSchema } } },
    ({ scope, params, body }) => scope.write((write) => correctReading(write, params.id, body)),
  );
};
