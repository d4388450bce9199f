import { randomUUID } from 'node:crypto';
import { excerpt, type Post, type PostInput, type ReactionInput, type User } from '@genba/contract';
import { toJson } from '../../db/tables/columns';
import { createOnce, type Created } from '../../scope/create-once';
import type { Write } from '../../scope/scope';
import { requireMembers } from '../accounts/users';
import { notify } from '../notifications/notify';
import { claimPhotos } from '../photos/service';
import { requirePlace } from '../properties/places';
import { getUnit } from '../properties/units';
import { getPost } from './queries';

export async function publishPost(
  write: Write,
  type: `post.${string}`,
  id: string,
  { forOffice = true } = {},
): Promise<Post> {
  const post = await getPost(write, id);
  write.publish({ type, id, data: post, forOffice });
  return post;
}

/** Files a post under the people it mentions, and tells those who are not in `told`. */
export async function mentionIn(write: Write, post: Post, told: string[] = []): Promise<void> {
  const { id, createdAt, mentions, body } = post;
  const rows = mentions.map((userId) => ({ id, userId, createdAt }));
  if (rows.length > 0) await write.db.insertInto('mentions').values(rows).execute();
  const untold = mentions.filter((userId) => !told.includes(userId));
  const subject = excerpt(body, 60);
  await notify(write, untold, { reason: 'mentioned', subject, targetType: 'post', targetId: id });
}

export function writePost(write: Write<User>, input: PostInput): Promise<Created<Post>> {
  const { id, body, unitId, photoIds } = input;
  return createOnce(write, 'post', input, {
    load: () => getPost(write, id),
    async create() {
      const propertyId = input.propertyId ?? (unitId && (await getUnit(write, unitId)).propertyId);
      if (propertyId) await requirePlace(write, propertyId, unitId);
      const mentions = await requireMembers(write, input.mentions);
      await write.db
        .insertInto('posts')
        .values({
          id,
          body,
          propertyId,
          unitId,
          createdAt: write.now(),
          authorId: write.user.id,
          mentions: toJson(mentions),
          photoIds: toJson(photoIds),
        })
        .execute();

      const post = await publishPost(write, 'post.created', id);
      await mentionIn(write, post);
      const claimed = await claimPhotos(write, 'post', id, photoIds);
      return claimed ? getPost(write, id) : post;
    },
  });
}

/** Anyone may finish or reopen a post. The first to finish it is the one recorded. */
export async function setPostDone(write: Write<User>, id: string, done: boolean): Promise<Post> {
  const post = await getPost(write, id);
  if (post.done === done) return post;
  await write.db
    .updateTable('posts')
    .set(done ? { doneAt: write.now(), doneBy: write.user.id } : { doneAt: null, doneBy: null })
    .where('id', '=', id)
    .execute();
  return publishPost(write, 'post.updated', id);
}

export async function setReaction(
  write: Write<User>,
  postId: string,
  { emoji, on }: ReactionInput,
): Promise<Post> {
  const { db, user } = write;
  const post = await getPost(write, postId);
  const own = post.reactions.find((given) => given.userId === user.id && given.emoji === emoji);
  if (on === (own !== undefined)) return post;
  const key = { postId, userId: user.id, emoji };
  const statement = on
    ? db.insertInto('reactions').values({ ...key, id: randomUUID() })
    : db.deleteFrom('reactions').where((eb) => eb.and(key));
  await statement.execute();
  return publishPost(write, 'post.updated', postId, { forOffice: false });
}
