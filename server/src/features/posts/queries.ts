import type { FilterOf, Page, PageQuery, Post, User } from '@genba/contract';
import type { InferResult } from 'kysely';
import { fetchPage } from '../../db/paging';
import { fromJson } from '../../db/tables/columns';
import { found } from '../../refusal';
import type { Reader } from '../../scope/scope';
import { photoSummaryColumns, photoSummaryOf } from '../photos/queries';
import { selectPropertyOf } from '../unit-property';

const POSTS_KEPT_OFFLINE = 3;

function selectPosts({ db }: Reader) {
  return db
    .selectFrom('posts')
    .leftJoin('properties', 'properties.id', 'posts.propertyId')
    .leftJoin('units', 'units.id', 'posts.unitId')
    .leftJoin('users as author', 'author.id', 'posts.authorId')
    .leftJoin('users as finisher', 'finisher.id', 'posts.doneBy')
    .selectAll('posts')
    .select((eb) => [
      'properties.code as propertyCode',
      'properties.name as propertyName',
      'units.number as unitNumber',
      eb.ref('author.displayName').$notNull().as('authorName'),
      'finisher.displayName as doneByName',
      ...photoSummaryColumns('post', 'posts.id'),
      eb
        .selectFrom('comments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('comments.parentId', '=', 'posts.id')
        .where('comments.parentType', '=', 'post')
        .as('commentCount'),
    ]);
}

type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

function toPost(reader: Reader, row: PostRow): Post {
  const { companyId, cover, ...post } = row;
  return {
    ...post,
    ...photoSummaryOf(reader, row),
    mentions: fromJson(row.mentions),
    done: row.doneAt !== null,
    commentCount: row.commentCount ?? 0,
    reactions: [],
  };
}

async function withReactions(reader: Reader, rows: PostRow[]): Promise<Post[]> {
  if (rows.length === 0) return [];
  const byId = new Map(rows.map((row) => [row.id, toPost(reader, row)]));
  const reactions = await reader.db
    .selectFrom('reactions')
    .select(['id', 'postId', 'userId', 'emoji'])
    .where('postId', 'in', [...byId.keys()])
    .execute();
  for (const reaction of reactions) byId.get(reaction.postId)?.reactions.push(reaction);
  return [...byId.values()];
}

/** The newest first. */
export async function listPosts(
  reader: Reader<User>,
  { propertyId, unitId, done, mentionsMe, ...page }: FilterOf<'posts'> & PageQuery,
): Promise<Page<Post>> {
  let query = selectPosts(reader);
  if (propertyId) query = query.where('posts.propertyId', '=', propertyId);
  if (unitId) {
    query = query
      .where('posts.unitId', '=', unitId)
      .where('posts.propertyId', '=', selectPropertyOf(reader, unitId));
  }
  if (done !== undefined) query = query.where('posts.doneAt', done ? 'is not' : 'is', null);
  const table = mentionsMe ? 'mentions' : 'posts';
  const ordering = { table, by: ['createdAt', 'id'], direction: 'desc' } as const;
  const listed = query.$if(mentionsMe === true, (posts) =>
    posts
      .innerJoin('mentions', 'mentions.id', 'posts.id')
      .where('mentions.userId', '=', reader.user.id),
  );
  const { items, nextCursor } = await fetchPage(listed, ordering, page, (row) => row);
  return { items: await withReactions(reader, items), nextCursor };
}

export async function getPost(reader: Reader, id: string): Promise<Post> {
  const rows = await selectPosts(reader).where('posts.id', '=', id).execute();
  return found((await withReactions(reader, rows))[0], 'post');
}

export async function latestPostsOf(
  reader: Reader,
  propertyIds: readonly string[],
): Promise<Post[]> {
  const ranked = reader.db
    .selectFrom('posts')
    .select((eb) => [
      'id',
      eb.fn
        .agg<number>('row_number')
        .over((all) =>
          all.partitionBy('propertyId').orderBy('createdAt', 'desc').orderBy('id', 'desc'),
        )
        .as('rank'),
    ])
    .where('propertyId', 'in', propertyIds);
  const rows = await selectPosts(reader)
    .innerJoin(ranked.as('ranked'), 'ranked.id', 'posts.id')
    .where('ranked.rank', '<=', POSTS_KEPT_OFFLINE)
    .orderBy('ranked.rank')
    .execute();
  return withReactions(reader, rows);
}
