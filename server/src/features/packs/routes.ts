import { pageOf, propertyPackQuery, propertyPackSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { readPacks } from './queries';

export const packRoutes: Routes = (api) => {
  const description =
    'What a phone keeps of up to 200 properties for work without signal. Unknown ids are left out.';
  const response = { 200: pageOf(propertyPackSchema) };
  api.get(
    '/property-packs',
    { schema: { tags: ['sync'], description, querystring: propertyPackQuery, response } },
    async ({ scope, query }) => ({ items: await readPacks(scope, query.ids), nextCursor: null }),
  );
};
