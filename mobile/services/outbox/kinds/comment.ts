import type { CommentInput } from '@genba/contract';
import { change } from '@/services/records/changes';
import { postRecord, routeToParent, type KindDefinition } from './definition';

export const comment: KindDefinition<CommentInput, 'comments'> = {
  resource: 'comments',
  send: (payload, { api }) => postRecord(api, 'comments', payload),
  needs: ({ parentId }) => parentId,
  lane: ({ parentId }) => parentId,
  creates: (payload, { user, savedAt }) => ({
    ...payload,
    mentions: payload.mentions ?? [],
    authorId: user.id,
    authorName: user.displayName,
    createdAt: savedAt,
  }),
  changes: ({ parentType, parentId }) =>
    parentType === 'post'
      ? [change('posts', parentId, (post) => ({ ...post, commentCount: post.commentCount + 1 }))]
      : [],
  label: ({ body }, { t }) => ({ title: t('outbox.kinds.comment'), content: body }),
  opens: ({ parentType, parentId }) => routeToParent(parentType, parentId),
  correctedIn: null,
  needsItsPhoto: false,
};
