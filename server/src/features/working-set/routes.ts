import {
  buildingsSchema,
  cursorQuery,
  kindPageSchema,
  kindParams,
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
  api.get(
    '/working-set/:kind',
    {
      schema: {
        tags,
        description: "A page of what a phone keeps of one of the company's kinds of record.",
        params: kindParams,
        querystring: cursorQuery,
        response: { 200: kindPageSchema },
      },
    },
    ({ scope, params, query }) => readKindPage(setReaderOf(scope), params.kind, query.cursor),
  );
};
