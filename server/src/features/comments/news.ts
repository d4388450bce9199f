import { excerpt, type Comment } from '@genba/contract';
import type { Reader, Write } from '../../scope/scope';
import { followersOf } from '../notifications/followers';
import { deliver, newsFor } from '../notifications/notify';

/** What tells the reader which record was commented on. */
async function parentLabel({ db }: Reader, { parentType, parentId }: Comment): Promise<string> {
  if (parentType === 'post') return '';
  if (parentType === 'repair') {
    const repairs = db.selectFrom('repairs').select('number');
    return `#${(await repairs.where('id', '=', parentId).executeTakeFirstOrThrow()).number} `;
  }
  const { name } = await db
    .selectFrom('reports')
    .innerJoin('properties', 'properties.id', 'reports.propertyId')
    .select('properties.name')
    .where('reports.id', '=', parentId)
    .executeTakeFirstOrThrow();
  return `${name} · `;
}

export async function tellOfComment(write: Write, comment: Comment): Promise<void> {
  const { parentType: targetType, parentId: targetId } = comment;
  const subject = (await parentLabel(write, comment)) + excerpt(comment.body, 60);
  const occasion = { subject, targetType, targetId };
  await deliver(write, [
    ...newsFor(comment.mentions, { reason: 'mentioned', ...occasion }),
    ...newsFor(await followersOf(write, targetType, targetId), {
      reason: 'commented',
      ...occasion,
    }),
  ]);
}
