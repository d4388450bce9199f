import { naturalSortKey, type UnitStatus } from '@genba/contract';
import { sql } from 'kysely';
import { storeRows } from '../../db/store-rows';
import { recountUnits } from '../../features/properties/queries';
import type { Reader } from '../../scope/scope';
import { shownCell } from '../cells/cell';
import { day } from '../cells/dates';
import { yen } from '../cells/numbers';
import { choice, flag, roomNumber, text } from '../cells/text';
import { wording } from '../messages';
import {
  archived,
  field,
  pick,
  propertyCode,
  STATUS_HEADERS,
  UNIT_NUMBER_HEADERS,
  type Loaded,
} from './common';
import { defineKind, type Draft, type Selection, type Step } from './kind';

const columns = [
  'propertyId',
  'number',
  'layout',
  'rentYen',
  'commonFeeYen',
  'depositYen',
  'status',
  'tenantLabel',
  'contractStart',
  'contractEnd',
  'renewalDate',
  'renewedFor',
] as const;
const storedColumns = ['id', ...columns, 'archived'] as const;

function selectEntries({ db }: Reader, { propertyIds }: Selection) {
  return db
    .selectFrom('units')
    .innerJoin('properties', 'properties.id', 'units.propertyId')
    .select(['units.id', 'units.archived', 'properties.code as propertyCode', ...columns])
    .select(sql<number>`case when "renewedFor" = "renewalDate" then 1 else 0 end`.as('renewed'))
    .$if(Boolean(propertyIds), (query) => query.where('propertyId', 'in', propertyIds ?? []))
    .orderBy('properties.sortKey')
    .orderBy('units.sortKey');
}
type UnitEntry = Loaded<typeof selectEntries>;

const endsBeforeStart = wording(
  'is before the start of the contract',
  '契約開始日より前の日付です',
);

const lastEdited = wording(
  'has times of day, so it may be when each row was last edited',
  '時刻が入っているため、データの最終更新日時の可能性があります',
);
const inMonths = wording(
  "looks like months of rent, but must be yen. Give the amount, or skip the column with --map 'HEADER='",
  "月数のようです。円の金額にするか、--map '見出し=' でこの列を除いてください",
);
const MOST_MONTHS = 12;

/** Rent rolls often give a deposit as so many months of rent. */
function checkDeposit({ given, error }: Draft<UnitEntry>): void {
  const deposit = Number(given.depositYen);
  if (deposit > 0 && deposit <= MOST_MONTHS) {
    error('depositYen', inMonths);
  }
}

/** A renewal is recorded against its due date, so it does not carry over to the next one. */
function settleRenewal({ before, after, given, previous }: Draft<UnitEntry>): void {
  const recordedFor = before?.renewedFor ?? null;
  const recorded = recordedFor !== null && recordedFor === after.renewalDate;
  // Only a renewal that an import recorded can be taken back by one.
  const withdrawn = given.renewed === 0 && previous.renewed === 1;
  const renewed = after.renewalDate !== null && (given.renewed === 1 || (recorded && !withdrawn));
  after.renewed = renewed ? 1 : 0;
  if (renewed || recorded) after.renewedFor = renewed ? after.renewalDate : null;
}

const status = choice<UnitStatus>({
  occupied: '入居中|入居|入居済|入居済み|契約中|賃貸中|稼働中|稼働|leased|rented|let',
  vacant: '空室|空き|空|空き室|空室中|空家|空き家|募集中|empty|available',
  moving_in: '入居予定|入居待ち|申込中|申込|申込あり|申込済|move in',
  moving_out: '退去予定|解約予定|解約予告|退去予告|空室予定|move out|notice given',
});

export const units = defineKind<UnitEntry>({
  titles: '部屋|住戸|レントロール|rent-roll',
  about: 'A row per unit, as in a rent roll.',
  fields: {
    propertyCode: propertyCode('key'),
    number: field('key', roomNumber, UNIT_NUMBER_HEADERS, { vagueHeaders: '部屋|unit|room' }),
    layout: field('optional', text, '間取り|間取|間取りタイプ|floor plan', {
      vagueHeaders: 'タイプ',
    }),
    rentYen: field('optional', yen, '賃料|家賃|月額賃料|月額家賃|rent|monthly rent'),
    commonFeeYen: field(
      'optional',
      yen,
      '共益費|管理費・共益費|共益費・管理費|管理費|common fee|service charge|maintenance fee',
    ),
    depositYen: field('optional', yen, '敷金|敷金額|敷金・保証金|deposit|security deposit', {
      vagueHeaders: '保証金',
    }),
    status: field('required', status, '入居状況|入居状態|現況|契約状況|空室状況|occupancy', {
      vagueHeaders: STATUS_HEADERS,
    }),
    tenantLabel: field(
      'optional',
      text,
      '契約者|契約者名|契約者氏名|賃借人|借主|tenant|tenant name',
      { vagueHeaders: '入居者|入居者名|入居者氏名|テナント|テナント名|氏名' },
    ),
    contractStart: field(
      'optional',
      day,
      '契約開始日|契約開始|契約始期|契約期間(自)|lease start|contract start date',
      { vagueHeaders: '開始日|start date' },
    ),
    contractEnd: field(
      'optional',
      day,
      '契約終了日|契約終了|契約満了日|契約終期|契約期間(至)|lease end|contract end date',
      { vagueHeaders: '終了日|満了日|end date' },
    ),
    renewalDate: field('optional', day, '次回更新日|契約更新日|更新予定日|renewal', {
      vagueHeaders: '更新日',
      doubt: (cells) =>
        cells.some((cell) => /[ T](?!0?0:00)\d\d?:\d\d(:\d\d)?$/.test(shownCell(cell)))
          ? lastEdited
          : undefined,
    }),
    renewed: field(
      'optional',
      flag('済|済み|更新済|更新済み', '未|未更新'),
      '更新済|更新済み|更新手続き',
      {
        initial: 0,
        shared: true,
        note: 'Whether the renewal that is due on `renewalDate` is done.',
      },
    ),
    archived,
  },
  load: (reader, selection) => selectEntries(reader, selection).execute(),
  rules: () => (draft) => {
    settleRenewal(draft);
    checkDeposit(draft);
    const { contractStart, contractEnd } = draft.after;
    if (contractStart && contractEnd && contractEnd < contractStart) {
      draft.warn('contractEnd', endsBeforeStart);
    }
  },
  async save(write, steps) {
    const overwritten = storedColumns.filter((name) =>
      steps.some(({ before, after }) => before && before[name] !== after[name]),
    );
    const rowOf = ({ after }: Step<UnitEntry>) =>
      Object.assign(pick(after, storedColumns), {
        sortKey: naturalSortKey(after.number),
        renewedFor: after.renewedFor ?? null,
      });
    await storeRows(write, 'units', steps, rowOf, { overwritten });
    const counted = steps.filter(
      ({ before, after }) => before?.status !== after.status || before.archived !== after.archived,
    );
    await recountUnits(write, [...new Set(counted.map(({ after }) => after.propertyId))]);
  },
});
