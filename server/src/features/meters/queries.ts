import {
  fromScaledValue,
  meterTypes,
  usageOf,
  type FilterOf,
  type MeterReading,
  type MeterType,
  type Page,
  type PageQuery,
} from '@genba/contract';
import type { InferResult } from 'kysely';
import { fetchPage } from '../../db/paging';
import { found } from '../../refusal';
import type { Reader } from '../../scope/scope';
import { coverJson, thumbnailMarksOf, thumbnailUrlOf } from '../photos/queries';
import { selectPropertyOf } from '../unit-property';

/** The previous value is looked up, not stored, so a late reading corrects the one after it. */
export function selectReadings({ db }: Reader) {
  return db
    .selectFrom('meterReadings')
    .innerJoin('properties', 'properties.id', 'meterReadings.propertyId')
    .innerJoin('units', 'units.id', 'meterReadings.unitId')
    .leftJoin('users', 'users.id', 'meterReadings.readBy')
    .selectAll('meterReadings')
    .select((eb) => [
      'properties.code as propertyCode',
      'properties.name as propertyName',
      'units.number as unitNumber',
      'users.displayName as readByName',
      eb
        .selectFrom('meterReadings as earlier')
        .select('earlier.scaledValue')
        .whereRef('earlier.unitId', '=', 'meterReadings.unitId')
        .whereRef('earlier.meterType', '=', 'meterReadings.meterType')
        .whereRef('earlier.readAt', '<', 'meterReadings.readAt')
        .orderBy('earlier.readAt', 'desc')
        .limit(1)
        .as('previousScaled'),
      eb
        .selectFrom('photos')
        .select(coverJson.as('cover'))
        .whereRef('photos.id', '=', 'meterReadings.photoId')
        .as('cover'),
    ]);
}

type ReadingRow = InferResult<ReturnType<typeof selectReadings>>[number];

export function toReading(reader: Reader, row: ReadingRow): MeterReading {
  const { companyId, scaledValue, previousScaled, cover, ...reading } = row;
  const values = {
    value: fromScaledValue(scaledValue),
    previousValue: previousScaled === null ? null : fromScaledValue(previousScaled),
    replaced: row.replaced === 1,
  };
  const thumbnailUrl = row.photoId && thumbnailUrlOf(reader, row.photoId);
  return {
    ...reading,
    ...values,
    usage: usageOf(values),
    thumbnailUrl,
    ...thumbnailMarksOf(cover),
  };
}

/** The latest first. */
export function listReadings(
  reader: Reader,
  filter: FilterOf<'meter-readings'> & PageQuery,
): Promise<Page<MeterReading>> {
  let query = selectReadings(reader);
  for (const column of ['propertyId', 'unitId', 'meterType'] as const) {
    const wanted = filter[column];
    if (wanted) query = query.where(`meterReadings.${column}`, '=', wanted);
  }
  if (filter.unitId)
    query = query.where('meterReadings.propertyId', '=', selectPropertyOf(reader, filter.unitId));
  const ordering = { table: 'meterReadings', by: ['readAt', 'id'], direction: 'desc' } as const;
  return fetchPage(query, ordering, filter, (row) => toReading(reader, row));
}

export async function getReading(reader: Reader, id: string): Promise<MeterReading> {
  const row = await selectReadings(reader).where('meterReadings.id', '=', id).executeTakeFirst();
  return toReading(reader, found(row, 'meter reading'));
}

/** One index probe per meter, however many years of readings it has. */
export async function latestReadingsOf(
  reader: Reader,
  propertyIds: readonly string[],
): Promise<MeterReading[]> {
  const metered = await reader.db
    .selectFrom('properties')
    .select('id')
    .where('id', 'in', propertyIds)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('meterReadings')
          .select('propertyId')
          .whereRef('propertyId', '=', 'properties.id'),
      ),
    )
    .execute();
  if (metered.length === 0) return [];
  const meteredIds = metered.map(({ id }) => id);

  const latestIds = (meterType: MeterType) =>
    reader.db
      .selectFrom('units as metered')
      .where('metered.propertyId', 'in', meteredIds)
      .where('metered.archived', '=', 0)
      .select((eb) =>
        eb
          .selectFrom('meterReadings as latest')
          .select('latest.id')
          .whereRef('latest.unitId', '=', 'metered.id')
          .where('latest.meterType', '=', meterType)
          .orderBy('latest.readAt', 'desc')
          .limit(1)
          .as('id'),
      );
  const rowsByType = await Promise.all(
    meterTypes.map((meterType) =>
      selectReadings(reader).where('meterReadings.id', 'in', latestIds(meterType)).execute(),
    ),
  );
  return rowsByType.flat().map((row) => toReading(reader, row));
}
