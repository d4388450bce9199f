import { feedPageSchema, feedQuery } from '@genba/contract';
import type { Routes } from '../../http/api';
import { feedPage } from './service';

const description =
  'What happened in the field, in commit order. Without a cursor it starts at the beginning. It ends with empty `items`; keep `nextCursor` for the next poll.';

export const feedRoutes: Routes = (api) => {
  const response = { 200: feedPageSchema };
  api.get(
    '/changes',
    { schema: { tags: ['changes'], description, querystring: feedQuery, response } },
    ({ office, query }) => feedPage(office, query),
  );
};
