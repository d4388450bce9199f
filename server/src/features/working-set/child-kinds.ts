import type { ChildKind, Kept } from '@genba/contract';
import { rowsNamed } from '../../db/batches';
import type { Reader } from '../../scope/scope';
import { selectEveryComment, toComment } from '../comments/service';
import { selectPhotos, toPhoto } from '../photos/queries';

export interface Children<Kind extends ChildKind = ChildKind> {
  present: Kept<Kind>[];
  /** Those that were taken off their parent. */
  removed: Kept<Kind>[];
}

/** Reads the children of the records with these ids. */
export const childSources: {
  [Kind in ChildKind]: (reader: Reader, parentIds: string[]) => Promise<Children<Kind>>;
} = {
  async comments(reader, parentIds) {
    const rows = await rowsNamed(parentIds, (ids) =>
      selectEveryComment(reader).select('comments.removedAt').where('parentId', 'in', ids),
    );
    const comments: Children<'comments'> = { present: [], removed: [] };
    for (const { removedAt, ...row } of rows)
      comments[removedAt ? 'removed' : 'present'].push(toComment(row));
    return comments;
  },
  async photos(reader, parentIds) {
    const rows = await rowsNamed(parentIds, (ids) =>
      selectPhotos(reader).where('parentId', 'in', ids),
    );
    const photos: Children<'photos'> = { present: [], removed: [] };
    for (const row of rows)
      photos[row.removedAt ? 'removed' : 'present'].push(toPhoto(reader, row));
    return photos;
  },
};
