import { photoSchema, receiptFor, type PhotoPhase } from '@genba/contract';
import { change } from '@/services/records/changes';
import type { KindDefinition } from './definition';

interface Payload {
  id: string;
  photoId: string;
  repairId: string;
  phase: PhotoPhase;
}

/** Relabels a repair's photo as taken before or after the work. */
export const photoPhase: KindDefinition<Payload, 'photos'> = {
  resource: 'photos',
  send: ({ photoId, phase }, { api }) =>
    api.send('put', `/photos/${photoId}/phase`, receiptFor(photoSchema, photoId), { phase }),
  needs: ({ photoId }) => photoId,
  lane: ({ photoId }) => photoId,
  creates: null,
  changes: ({ photoId, phase }) => [change('photos', photoId, (photo) => ({ ...photo, phase }))],
  label: ({ phase }, { t }) => ({
    title: t('outbox.kinds.photo'),
    content: t(`terms.photoPhase.${phase}`),
  }),
  opens: ({ repairId }) => ['Repair', { id: repairId }],
  correctedIn: null,
  needsItsPhoto: false,
};
