import {
  mayCorrectReading,
  notAfter,
  toScaledValue,
  type MeterCorrectionInput,
  type MeterReading,
  type MeterReadingInput,
  type User,
} from '@genba/contract';
import { bit } from '../../db/tables/columns';
import { Refusal } from '../../refusal';
import { createOnce, type Created } from '../../scope/create-once';
import type { Reader, Write } from '../../scope/scope';
import { recordHistory } from '../history/history';
import { getPhoto } from '../photos/queries';
import { claimPhotos } from '../photos/service';
import { requirePlace } from '../properties/places';
import { getUnit } from '../properties/units';
import { getReading } from './queries';

/** The meter's readings from that time on, the earliest first. */
function readingsFrom(
  { db }: Reader,
  { unitId, meterType }: Pick<MeterReading, 'unitId' | 'meterType'>,
  time: string,
): Promise<{ id: string; readAt: string }[]> {
  return db
    .selectFrom('meterReadings')
    .select(['id', 'readAt'])
    .where('unitId', '=', unitId)
    .where('meterType', '=', meterType)
    .where('readAt', '>=', time)
    .orderBy('readAt')
    .execute();
}

/**
 * When a new reading counts as taken. A meter's readings are ordered and imported by their time
 * alone, so one that shares a time is filed a millisecond after it.
 */
async function freeTimeFor(reader: Reader, input: MeterReadingInput): Promise<string> {
  let readAt = notAfter(input.readAt, reader.now());
  for (const reading of await readingsFrom(reader, input, readAt)) {
    if (reading.readAt > readAt) break;
    readAt = new Date(Date.parse(reading.readAt) + 1).toISOString();
  }
  return readAt;
}

function publishReading(write: Write, type: `meter_reading.${string}`, data: MeterReading): void {
  write.publish({ type, id: data.id, data });
}

async function checkAndPublish(
  write: Write,
  type: `meter_reading.${string}`,
  id: string,
): Promise<MeterReading> {
  const reading = await getReading(write, id);
  const { value, previousValue, replaced } = reading;
  if (!replaced && previousValue !== null && value < previousValue) {
    const message = `is lower than the previous reading, ${previousValue}`;
    throw new Refusal('meter_lower', `value: ${message}`, [{ field: 'value', message }]);
  }
  publishReading(write, type, reading);
  // The back office bills by usage, which has just changed for the reading after this one.
  const [, next] = await readingsFrom(write, reading, reading.readAt);
  if (next) publishReading(write, 'meter_reading.updated', await getReading(write, next.id));
  return reading;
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
      const readAt = await freeTimeFor(write, input);
      await write.db
        .insertInto('meterReadings')
        .values({
          ...{ id, propertyId, unitId, meterType, readAt, photoId },
          scaledValue: toScaledValue(value),
          replaced: bit(replaced),
          readBy: write.user.id,
        })
        .execute();

      const reading = await checkAndPublish(write, 'meter_reading.created', id);
      await claimPhotos(write, 'meter', id, [photoId]);
      return reading;
    },
  });
}

export async function correctReading(
  write: Write<User>,
  id: string,
  correction: MeterCorrectionInput,
): Promise<MeterReading> {
  const before = await getReading(write, id);
  if (!mayCorrectReading(before, write.user)) {
    const detail = 'Only its reader or an approver may correct a reading, unless it was imported';
    throw new Refusal('not_allowed', detail);
  }
  const after = { value: correction.value, replaced: correction.replaced ?? before.replaced };
  const edits = (['value', 'replaced'] as const)
    .filter((field) => after[field] !== before[field])
    .map((field) => ({ field, from: String(before[field]), to: String(after[field]) }));
  if (edits.length === 0) return before;
  await write.db
    .updateTable('meterReadings')
    .set({ scaledValue: toScaledValue(after.value), replaced: bit(after.replaced) })
    .where('id', '=', id)
    .execute();
  await recordHistory(write, { type: 'meter', id }, { action: 'changed', edits });
  return checkAndPublish(write, 'meter_reading.updated', id);
}
