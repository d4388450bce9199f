import type { CommentParentType } from '@genba/contract';
import type { Shown } from '@/services/cache/overlay';
import { useOverlay, type Loadable } from './cached';
import { useAllRecords } from './records';

export interface CommentParent {
  parentType: CommentParentType;
  parentId: string;
}

export function useComments({
  parentType,
  parentId,
}: CommentParent): Loadable<Shown<'comments'>[]> {
  const parentIsUnsent = useOverlay([`${parentType}s`]).isUnsent(`${parentType}s`, parentId);
  return useAllRecords('comments', { parentType, parentId }, !parentIsUnsent);
}
