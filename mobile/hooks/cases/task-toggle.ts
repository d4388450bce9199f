import { mayUndoTask, type Task } from '@genba/contract';
import { useEnqueue } from '@/hooks/data/outbox';
import { useAccount } from '@/hooks/workspace';
import { tapFeedback } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { showFailure } from '@/services/feedback';
import type { EntryPlace } from '@/services/outbox/entries';

export function useTaskToggle(place: EntryPlace): (task: Task, done: boolean) => void {
  const enqueue = useEnqueue();
  const { user } = useAccount();
  return (task, done) => {
    const at = new Date().toISOString();
    if (!done && !mayUndoTask(task, user, at)) return showFailure({ code: 'undo_needs_approver' });
    tapFeedback();
    enqueue([{ kind: 'toggle', payload: { id: newId(), task, done, at } }], place).catch(
      showFailure,
    );
  };
}
