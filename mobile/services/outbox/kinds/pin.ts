import { propertySchema, type PositionInput } from '@genba/contract';
import { change } from '@/services/records/changes';
import type { KindDefinition } from './definition';

export const pin: KindDefinition<PositionInput & { id: string; propertyId: string }, 'properties'> =
  {
    resource: 'properties',
    send: ({ propertyId, lat, lng }, { api }) =>
      api.send('put', `/properties/${propertyId}/position`, propertySchema, { lat, lng }),
    needs: () => null,
    lane: ({ propertyId }) => propertyId,
    creates: null,
    changes: ({ propertyId, lat, lng }) => [
      change('properties', propertyId, (property) => ({ ...property, lat, lng })),
    ],
    label: (_pin, { t }) => ({ title: t('visits.pin.title') }),
    opens: ({ propertyId }) => ['Property', { id: propertyId }],
    correctedIn: null,
    needsItsPhoto: false,
  };
