import {
  buildingsSchema,
  companyKinds,
  cursorQuery,
  kindPageSchema,
  propertyPackQuery,
} from '@genba/contract';
import type { Routes } from '../../http/api';
import { setReaderOf } from './company-source';
import { readBuildings, readKindPage } from './download';

const tags = ['sync'];

export const workingSetRoutes: Routes = (api) => {
  api.get(
    '/working-set/buildings',
    {
      schema: {
        tags,
        description: 'What a phone keeps with each of up to 200 buildings.',
        querystring: propertyPackQuery,
        response: { 200: buildingsSchema },
      },
    },
    ({ scope, query }) => readBuildings(setReaderOf(scope), query.ids),
  );
  for (const kind of companyKinds) {
    const description = `A page of the ${kind} that a phone keeps.`;
    const response = { 200: kindPageSchema };
    api.get(
      `/working-set/${kind}`,
      { schema: { tags, description, querystring: cursorQuery, response } },
      ({ scope, query }) => readKindPage(setReaderOf(scope), kind, query.cursor),
    );
  }
};
