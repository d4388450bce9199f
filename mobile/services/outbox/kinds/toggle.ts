import { receiptFor, recordSchemaOf, type Task, type TaskDoneInput } from '@genba/contract';
import { change } from '@/services/records/changes';
import type { KindDefinition } from './definition';

type Payload = TaskDoneInput & { id: string; task: Task };

export const toggle: KindDefinition<Payload, 'tasks'> = {
  resource: 'tasks',
  send({ id, task, done, at }, { api }) {
    // An undo came after the completion that the user saw, whatever a slow clock says.
    const tap = { id, done, at: !done && task.doneAt && task.doneAt > at ? task.doneAt : at };
    const receipt = receiptFor(recordSchemaOf('tasks'), task.id);
    return api.send('put', `/tasks/${task.id}/done`, receipt, tap);
  },
  needs: () => null,
  lane: ({ task }) => task.id,
  creates: null,
  changes({ task: { id, parentType, parentId }, done, at }, { user, delivery }) {
    const tapped = {
      doneAt: done ? at : null,
      doneBy: done ? user.id : null,
      doneByName: done ? user.displayName : null,
      delivery,
    };
    return [
      change(parentType === 'moveout' ? 'move-outs' : 'applications', parentId, (parent) => ({
        ...parent,
        tasks: parent.tasks.map((task) => (task.id === id ? { ...task, ...tapped } : task)),
      })),
    ];
  },
  label: ({ task }, { t }) => ({ title: t('outbox.kinds.toggle'), content: task.title }),
  opens: ({ task }) => ['Case', { type: task.parentType, id: task.parentId }],
  correctedIn: null,
  needsItsPhoto: false,
};
