import { idParams, taskDoneInput, taskSchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { readRoutes } from '../../http/resource-routes';
import { getApplication, listApplications } from './applications';
import { getMoveOut, listMoveOuts } from './move-outs';
import { getTask, listTasks, setTaskDone } from './tasks';

export const caseRoutes: Routes = (api) => {
  readRoutes(api, 'applications', { list: listApplications, get: getApplication });
  readRoutes(api, 'move-outs', { list: listMoveOuts, get: getMoveOut });
  readRoutes(api, 'tasks', { list: listTasks, get: getTask });

  const response = { 200: taskSchema };
  api.put(
    '/tasks/:id/done',
    { schema: { tags: ['tasks'], params: idParams, body: taskDoneInput, response } },
    ({ scope, params, body }) => scope.write((write) => setTaskDone(write, params.id, body)),
  );
};
