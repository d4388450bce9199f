import { cursorQuery, syncSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { changesSince } from './service';

export const syncRoutes: Routes = (api) => {
  api.get(
    '/sync',
    { schema: { tags: ['sync'], querystring: cursorQuery, response: { 200: syncSchema } } },
    ({ scope, query }) => changesSince(scope, query.cursor),
  );
};
