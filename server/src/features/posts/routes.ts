import { idParams, postDoneInput, postInput, postSchema, reactionInput } from '@genba/contract';
import type { Routes } from '../../http/api';
import { createRoute, readRoutes } from '../../http/resource-routes';
import { getPost, listPosts } from './queries';
import { setPostDone, setReaction, writePost } from './service';

export const postRoutes: Routes = (api) => {
  readRoutes(api, 'posts', { list: listPosts, get: getPost });
  createRoute(api, 'posts', postInput, writePost);

  const schema = { tags: ['posts'], params: idParams, response: { 200: postSchema } };
  api.put(
    '/posts/:id/done',
    { schema: { ...schema, body: postDoneInput } },
    ({ scope, params, body }) => scope.write((write) => setPostDone(write, params.id, body.done)),
  );
  api.put(
    '/posts/:id/reactions',
    { schema: { ...schema, body: reactionInput } },
    ({ scope, params, body }) => scope.write((write) => setReaction(write, params.id, body)),
  );
};
