import { sortedBy } from '@genba/contract';
import { recordName, selectParents } from '../exports/parent-records';
import { timestamp } from '../cells/dates';
import { code, text } from '../cells/text';
import { field, parentFields } from './common';
import type { Listing } from './kind';
import { duringDays } from './selecting';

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
  async load(reader, selection) {
    const lists = (['report', 'repair'] as const).map(async (type) => {
      const rows = await selectParents(reader, type)
        .innerJoin('comments', 'comments.parentId', 'parent.id')
        .where('comments.removedAt', 'is', null)
        .innerJoin('users', 'users.id', 'comments.authorId')
        .select(['comments.id', 'comments.body', 'comments.createdAt'])
        .select('users.displayName as authorName')
        .where('comments.parentType', '=', type)
        .where(duringDays(reader, 'comments.createdAt', selection))
        .execute();
      return rows.map((row) => ({ ...row, record: recordName(reader, type, row).join(' ') }));
    });
    return sortedBy((await Promise.all(lists)).flat(), ({ createdAt, id }) => createdAt + id);
  },
};
