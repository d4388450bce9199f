import {
  notAfter,
  toScaledValue,
  type MeterReading,
  type MeterReadingInput,
  type User,
} from '@genba/contract';
import { bit } from '../../db/tables/columns';
import { Refusal } from '../../refusal';
import { createOnce, type Created } from '../../scope/create-once';
import type { Reader, Write } from '../../scope/scope';
import { getPhoto } from '../photos/queries';
import { claimPhotos } from '../photos/service';
import { requirePlace } from '../properties/places';
import { getUnit } from '../properties/units';
import { getReading } from './queries';

/**
 * When a new reading counts as taken, and which one follows it. A meter's readings are ordered and
 * imported by their time alone, so one that shares a time is filed a millisecond after it.
 */
async function findSlot(
  reader: Reader,
  input: MeterReadingInput,
): Promise<{ readAt: string; nextId?: string }> {
  let readAt = notAfter(input.readAt, reader.now());
  const later = await reader.db
    .selectFrom('meterReadings')
    .select(['id', 'readAt'])
    .where('unitId', '=', input.unitId)
    .where('meterType', '=', input.meterType)
    .where('readAt', '>=', readAt)
    .orderBy('readAt')
    .execute();
  for (const reading of later) {
    if (reading.readAt > readAt) return { readAt, nextId: reading.id };
    readAt = new Date(Date.parse(reading.readAt) + 1).toISOString();
  }
  return { readAt };
}

function publishReading(write: Write, type: `meter_reading.${string}`, data: MeterReading): void {
  const propertyIds = [data.propertyId];
  write.publish({ type, id: data.id, data, stale: ['meter-readings'], propertyIds });
}

export function recordReading(
  write: Write<User>,
  input: MeterReadingInput,
): Promise<Created<MeterReading>> {
  const { id, unitId, meterType, value, photoId, replaced } = input;
  return createOnce(write, 'meter reading', input, {
    load: () => getReading(write, id),
    async create() {
      const { propertyId } = await getUnit(write, unitId);
      await requirePlace(write, propertyId, unitId);
      await getPhoto(write, photoId);
      const { readAt, nextId } = await findSlot(write, input);
      await write.db
        .insertInto('meterReadings')
        .values({
          ...{ id, propertyId, unitId, meterType, readAt, photoId },
          scaledValue: toScaledValue(value),
          replaced: bit(replaced),
          readBy: write.user.id,
        })
        .execute();

      const reading = await getReading(write, id);
      if (!replaced && reading.previousValue !== null && value < reading.previousValue) {
        const message = `is lower than the previous reading, ${reading.previousValue}`;
        throw new Refusal('meter_lower', `value: ${message}`, [{ field: 'value', message }]);
      }
      publishReading(write, 'meter_reading.created', reading);
      // The back office bills by usage, which has just changed for the reading after this one.
      if (nextId) publishReading(write, 'meter_reading.updated', await getReading(write, nextId));
      await claimPhotos(write, 'meter', id, [photoId]);
      return reading;
    },
  });
}
