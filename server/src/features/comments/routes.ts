import { commentInput } from '@genba/contract';
import type { Routes } from '../../http/api';
import { createRoute, readRoutes } from '../../http/resource-routes';
import { addComment, getComment, listComments } from './service';

export const commentRoutes: Routes = (api) => {
  readRoutes(api, 'comments', { list: listComments, get: getComment });
  createRoute(api, 'comments', commentInput, addComment);
};
