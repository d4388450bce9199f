import { toScaledValue, type MeterReading, type MeterType } from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { selectReadings, toReading } from '../../features/meters/queries';
import type { Reader } from '../../scope/scope';
import { instant } from '../cells/dates';
import { meterNumber } from '../cells/numbers';
import { choice, code, flag, text } from '../cells/text';
import { wording } from '../messages';
import { duringDays, field, pick, propertyCode, propertyName, unitNumber } from './common';
import { defineKind, type Selection } from './kind';

async function load(reader: Reader, selection: Selection): Promise<MeterReading[]> {
  const { propertyIds } = selection;
  const rows = await selectReadings(reader)
    .where(duringDays(reader, 'meterReadings.readAt', selection))
    .$if(Boolean(propertyIds), (query) =>
      query.where('meterReadings.propertyId', 'in', propertyIds ?? []),
    )
    .orderBy('properties.sortKey')
    .orderBy('units.sortKey')
    .orderBy('meterReadings.meterType')
    .orderBy('meterReadings.readAt')
    .execute();
  return rows.map((row) => toReading(reader, row));
}

const inTheFuture = wording('lies in the future', '未来の日時です');
const meterType = choice<MeterType>({
  water: '水道|水',
  electric: '電気|電力|electricity',
  gas: 'ガス',
});

export const meterReadings = defineKind<MeterReading>({
  titles: '検針|メーター',
  about: 'A row per earlier reading, so that the first one taken on site shows its usage.',
  datedBy: 'readAt',
  fields: {
    propertyCode: propertyCode('key'),
    propertyName,
    unitNumber: unitNumber('key'),
    meterType: field('key', meterType, 'メーター種別|種別|種類|検針種別|meter|type'),
    readAt: field('key', instant, '検針日時|検針日|reading date', {
      vagueHeaders: '日時|日付|date',
      timeHeaders: '検針時刻|時刻|time',
    }),
    value: field('required', meterNumber, '指針|指針値|検針値|今回指針|メーター値|reading', {
      vagueHeaders: '値',
    }),
    usage: field('exported', meterNumber, '使用量'),
    replaced: field('exported', flag(), 'メーター交換'),
    readByName: field('exported', text, '検針者'),
    photoId: field('exported', code, '写真ID'),
  },
  isFieldWork: (reading) => reading.readBy !== null,
  load,
  // A reading dated ahead would stand as the latest one, above every real one until then.
  rules: (reader) => {
    const now = reader.now();
    return ({ after, error }) => void (after.readAt > now && error('readAt', inTheFuture));
  },
  save: (write, steps) =>
    storeRows(write, 'meterReadings', steps, ({ after }) => ({
      ...pick(after, ['id', 'propertyId', 'unitId', 'meterType', 'readAt']),
      scaledValue: toScaledValue(after.value),
      replaced: after.replaced ? 1 : 0,
    })),
});
