import { naturalSortKey } from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { keepPropertyTerms } from '../../features/properties/terms';
import { refreshRepairSearch } from '../../features/repairs/service';
import type { Reader } from '../../scope/scope';
import { degrees, wholeNumber } from '../cells/numbers';
import { code, text } from '../cells/text';
import { wording } from '../messages';
import {
  archived,
  assignee,
  assigneeColumns,
  field,
  pick,
  PROPERTY_CODE_HEADERS,
  type Loaded,
} from './common';
import { defineKind, type Draft } from './kind';

const columns = [
  'code',
  'name',
  'nameKana',
  'address',
  'lat',
  'lng',
  'assigneeId',
  'accessNotes',
  'patrolEveryDays',
  'cleaningEveryDays',
  'archived',
] as const;

function selectEntries({ db }: Reader) {
  return db
    .selectFrom('properties')
    .leftJoin('users', 'users.id', 'properties.assigneeId')
    .select(['properties.id', 'properties.id as propertyId', ...columns, ...assigneeColumns])
    .orderBy('sortKey');
}
type PropertyEntry = Loaded<typeof selectEntries>;

const faults = {
  swapped: wording('is no latitude: lat and lng seem swapped', '緯度と経度が逆のようです'),
  notLatitude: wording('must lie between -90 and 90', '緯度は -90 から 90 の範囲です'),
  half: wording('needs both lat and lng', '緯度と経度は両方必要です'),
  nowhere: wording('0, 0 was read as no coordinates', '0, 0 は座標なしとして扱いました'),
};

function checkCoordinates({ before, after, error, warn }: Draft<PropertyEntry>): void {
  const { lat, lng } = after;
  if (lat === 0 && lng === 0) {
    warn('lat', faults.nowhere);
    Object.assign(after, { lat: before?.lat ?? null, lng: before?.lng ?? null });
  } else if (lat === null || lng === null) {
    if (lat !== lng) error(lat === null ? 'lng' : 'lat', faults.half);
  } else if (Math.abs(lat) > 90) {
    error('lat', Math.abs(lng) <= 90 ? faults.swapped : faults.notLatitude);
  }
}

const everyDays = wholeNumber(1, 3650, / ?(日(ごと|毎)?|days?)$/i);

export const properties = defineKind<PropertyEntry>({
  titles: '物件|建物',
  about: 'A row per building.',
  fields: {
    code: field('key', code, PROPERTY_CODE_HEADERS, { vagueHeaders: 'コード|管理番号' }),
    name: field('required', text, '物件名|物件名称|建物名|建物名称|property name|building name', {
      vagueHeaders: '名称|名前|施設名',
    }),
    nameKana: field('optional', text, '物件名カナ|物件名フリガナ|物件カナ|建物名カナ|名称カナ', {
      vagueHeaders: 'フリガナ|カナ|よみ|よみがな|読み|kana|reading',
    }),
    address: field('required', text, '住所|所在地|物件住所|物件所在地|street address', {
      vagueHeaders: '住居表示|住所1|所在地1|location',
      partHeaders: ['都道府県|市区町村|町名|町域', '町名番地|町域番地|番地|番地以下|住所2|所在地2'],
      note: 'Parts under 都道府県, 市区町村, 町名 or 町域, and under 町名番地, 町域番地, 番地, 番地以下, 住所2 or 所在地2, are joined to it. Parts of both sorts also do without it.',
    }),
    lat: field('kept', degrees, '緯度|latitude'),
    lng: field('kept', degrees, '経度|longitude|lon|long'),
    assignee: assignee(),
    accessNotes: field('optional', text, '現地メモ|入館方法|アクセスメモ|現地情報|access'),
    patrolEveryDays: field('optional', everyDays, '巡回間隔|巡回周期|巡回間隔(日)|patrol interval'),
    cleaningEveryDays: field(
      'optional',
      everyDays,
      '清掃間隔|清掃周期|清掃間隔(日)|cleaning interval',
    ),
    archived,
  },
  load: (reader) => selectEntries(reader).execute(),
  rules: () => (draft) => {
    draft.after.propertyId = draft.after.id;
    checkCoordinates(draft);
  },
  async save(write, steps) {
    await storeRows(write, 'properties', steps, ({ after }) => ({
      ...pick(after, ['id', ...columns]),
      sortKey: naturalSortKey(after.code),
    }));
    await keepPropertyTerms(
      write,
      steps.map(({ after }) => after.id),
    );
    const renamed = steps.filter(
      ({ before, after }) =>
        before && (before.name !== after.name || before.nameKana !== after.nameKana),
    );
    await refreshRepairSearch(
      write,
      renamed.map(({ after }) => after.id),
    );
  },
  notice: { targetType: 'property', subject: (property) => property.name },
});
