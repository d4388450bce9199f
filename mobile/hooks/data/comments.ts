import { commentInput, type CommentParentType } from '@genba/contract';
import { useRef, useState } from 'react';
import { useWorkspace } from '@/hooks/workspace';
import type { Shown } from '@/services/cache/overlay';
import { newId } from '@/services/device/ids';
import { describeFault, showFailure } from '@/services/feedback';
import type { EntryPlace } from '@/services/outbox/entries';
import { useOverlay, type Loadable } from './cached';
import { useEnqueue } from './outbox';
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

export interface CommentForm {
  body: string;
  setBody: (body: string) => void;
  send: () => void;
}

const screenOf = { report: 'Report', repair: 'Repair', post: 'Post' } as const;

export function useCommentForm(
  { parentType, parentId }: CommentParent,
  place: EntryPlace | null,
): CommentForm {
  const { drafts } = useWorkspace();
  const enqueue = useEnqueue();
  const name = `comment/${parentId}`;
  const [values, setValues] = useState(() => ({
    id: newId(),
    body: '',
    ...drafts.get(name)?.values,
  }));
  const sentId = useRef<string | null>(null);

  function setBody(body: string): void {
    const next = { id: values.id === sentId.current ? newId() : values.id, body };
    setValues(next);
    const route = { name: screenOf[parentType], params: { id: parentId } };
    (body.trim() ? drafts.put({ name, values: next, route }) : drafts.remove(name)).catch(
      showFailure,
    );
  }

  async function send(): Promise<void> {
    if (sentId.current === values.id) return;
    const createdAt = new Date().toISOString();
    const { data, error } = commentInput.safeParse({ ...values, parentType, parentId, createdAt });
    if (!data) return showFailure(describeFault(error.issues[0]?.message));
    sentId.current = values.id;
    try {
      await enqueue([{ kind: 'comment', payload: data }], place);
      setBody('');
    } catch (failure) {
      sentId.current = null;
      showFailure(failure);
    }
  }

  return { body: values.body, setBody, send: () => void send() };
}
