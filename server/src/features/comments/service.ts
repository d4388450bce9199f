import {
  excerpt,
  notAfter,
  type Comment,
  type CommentInput,
  type FilterOf,
  type Page,
  type PageQuery,
  type User,
} from '@genba/contract';
import { fetchPage } from '../../db/paging';
import { found } from '../../refusal';
import { createOnce, type Created } from '../../scope/create-once';
import type { Reader, Write } from '../../scope/scope';
import { notify } from '../notifications/notify';
import { requireParent } from '../parents';

function selectComments({ db }: Reader) {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'parentType', 'parentId', 'authorId', 'body', 'createdAt'])
    .select('users.displayName as authorName');
}

export async function listComments(
  reader: Reader,
  { parentType, parentId, ...page }: FilterOf<'comments'> & PageQuery,
): Promise<Page<Comment>> {
  await requireParent(reader, parentType, parentId);
  const query = selectComments(reader)
    .where('parentType', '=', parentType)
    .where('parentId', '=', parentId);
  const ordering = { table: 'comments', by: ['createdAt', 'id'], direction: 'asc' } as const;
  return fetchPage(query, ordering, page, (comment) => comment);
}

export async function getComment(reader: Reader, id: string): Promise<Comment> {
  return found(
    await selectComments(reader).where('comments.id', '=', id).executeTakeFirst(),
    'comment',
  );
}

/** Of the records that take comments, only a repair is assigned work. */
async function notifyAssignee(write: Write, comment: Comment): Promise<void> {
  if (comment.parentType !== 'repair') return;
  const { assigneeId, number } = await write.db
    .selectFrom('repairs')
    .select(['assigneeId', 'number'])
    .where('id', '=', comment.parentId)
    .executeTakeFirstOrThrow();
  await notify(write, [assigneeId], {
    reason: 'commented',
    subject: `#${number} ${excerpt(comment.body, 60)}`,
    targetType: 'repair',
    targetId: comment.parentId,
  });
}

export function addComment(write: Write<User>, input: CommentInput): Promise<Created<Comment>> {
  return createOnce(write, 'comment', input, {
    load: () => getComment(write, input.id),
    async create() {
      await requireParent(write, input.parentType, input.parentId);
      const createdAt = notAfter(input.createdAt, write.now());
      const row = { ...input, authorId: write.user.id, createdAt };
      await write.db.insertInto('comments').values(row).execute();

      const comment = { ...row, authorName: write.user.displayName };
      write.publish({
        type: 'comment.created',
        id: comment.id,
        data: comment,
      });
      await notifyAssignee(write, comment);
      return comment;
    },
  });
}
