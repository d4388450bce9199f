import {
  idParams,
  messageEditInput,
  postDoneInput,
  postInput,
  postSchema,
  reactionInput,
} from '@genba/contract';
import type { Routes } from '../../http/api';
import { deleteRoute } from '../../http/edit-routes';
import { createRoute, readRoutes } from '../../http/resource-routes';
import { editPost, removePost } from './changes';
import { getPost, listPosts } from './queries';
import { setPostDone, setReaction, writePost } from './service';

export const postRoutes: Routes = (api) => {
  readRoutes(api, 'posts', { list: listPosts, get: getPost });
  createRoute(api, 'posts', postInput, writePost);
  deleteRoute(api, 'posts', (scope, id) => scope.write((write) => removePost(write, id)));

  const schema = { tags: ['posts'], params: idParams, response: { 200: postSchema } };
  api.patch(
    '/posts/:id',
    { schema: { ...schema, body: messageEditInput } },
    ({ scope, params, body }) => scope.write((write) => editPost(write, params.id, body)),
  );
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
