import { sql } from 'kysely';
import type { Reader } from '../../scope/scope';
import { recordName, selectParents } from '../exports/parent-records';
import { timestamp } from '../cells/dates';
import { code, text } from '../cells/text';
import { field, parentFields } from './common';
import type { Listing, Selection } from './kind';
import { loadedFrom } from './loading';
import { duringDays } from './selecting';

function selectComments(reader: Reader, type: 'report' | 'repair', days: Selection) {
  return selectParents(reader, type)
    .innerJoin('comments', 'comments.parentId', 'parent.id')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id as id', 'comments.body', 'comments.createdAt as createdAt'])
    .select(['users.displayName as authorName', sql.lit(type).as('type')])
    .where('comments.removedAt', 'is', null)
    .where('comments.parentType', '=', type)
    .where(duringDays(reader, 'comments.createdAt', days));
}

export const comments: Listing = {
  titles: 'コメント',
  about: 'Exported only: a row per comment on a report or a repair.',
  datedBy: 'createdAt',
  fields: {
    ...parentFields,
    body: field('exported', text, 'コメント'),
    authorName: field('exported', text, '記入者'),
    createdAt: field('exported', timestamp, '記入日時'),
    id: field('exported', code, 'コメントID'),
  },
  ...loadedFrom(
    (reader, days) =>
      selectComments(reader, 'report', days)
        .unionAll(selectComments(reader, 'repair', days))
        .orderBy('createdAt')
        .orderBy('id'),
    (rows, reader) =>
      rows.map((row) => ({ ...row, record: recordName(reader, row.type, row).join(' ') })),
  ),
};
