import { landmarksInput, movedSchema, recoverySchema } from '@genba/contract';
import type { Routes } from '../../http/api';
import { restoreOf } from '../../scope/scope';
import { findMoved } from './landmarks';

const tags = ['recovery'];

export const recoveryRoutes: Routes = (api) => {
  const description = 'What a phone needs to tell which of its delivered work a restore has lost.';
  api.get(
    '/recovery',
    { schema: { tags, description, response: { 200: recoverySchema } } },
    ({ scope }) => {
      const restored = restoreOf(scope.company);
      return {
        now: scope.now(),
        epoch: scope.company.epoch,
        restoredAt: restored?.at ?? null,
        held: restored?.held ?? {},
      };
    },
  );

  api.post(
    '/recovery/find',
    { schema: { tags, body: landmarksInput, response: { 200: movedSchema } } },
    ({ scope, body }) => findMoved(scope, body.landmarks),
  );
};
