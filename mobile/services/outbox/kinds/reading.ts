import { usageOf, type MeterReadingInput } from '@genba/contract';
import { postRecord, type KindDefinition } from './definition';

type Payload = MeterReadingInput & { previousValue: number | null };

export const reading: KindDefinition<Payload, 'meter-readings'> = {
  resource: 'meter-readings',
  send: (input, { api }) => postRecord(api, 'meter-readings', input),
  needs: ({ photoId }) => photoId,
  lane: ({ unitId, meterType }) => `${unitId} ${meterType}`,
  creates: (payload, { user, place }) => ({
    ...place,
    ...payload,
    unitNumber: place.unitNumber ?? '',
    usage: usageOf(payload),
    readBy: user.id,
    readByName: user.displayName,
  }),
  changes: () => [],
  label: ({ meterType, value }, { t, format }) => ({
    title: t('outbox.kinds.reading'),
    content: `${t(`terms.meterType.${meterType}`)} ${format.meter(value, meterType)}`,
  }),
  opens: () => null,
  correctedIn: ({ id }) => ['MeterForm', { correct: id }],
  needsItsPhoto: true,
};
