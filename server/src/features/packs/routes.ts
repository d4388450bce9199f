import { pageOf, propertyPackQuery, propertyPackSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { readPacks } from './queries';

export const packRoutes: Routes = (api) => {
  const description =
    'Up to 200 properties, each with its units, open work and latest records. Unknown ids are left out.';
  const response = { 200: pageOf(propertyPackSchema) };
  api.get(
    '/property-packs',
    { schema: { tags: ['sync'], description, querystring: propertyPackQuery, response } },
    async ({ scope, query }) => ({ items: await readPacks(scope, query.ids), nextCursor: null }),
  );
};
