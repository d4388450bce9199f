import { monthOf, type ReportKind } from '@genba/contract';
import { inBatches } from '../../db/batches';
import { monthsOf, visitRows, type MonthRange } from '../../features/visits/rows';
import { todayOf, type Reader } from '../../scope/scope';
import { wholeNumber } from '../cells/numbers';
import { choice, code, text } from '../cells/text';
import { exportedPlace, field } from './common';
import type { AnyKindRecord, Listing, Selection } from './kind';
import { visitWords } from './templates';

const count = wholeNumber(0, Number.MAX_SAFE_INTEGER);

const MONTHS_AT_ONCE = 3;

function monthsAsked(reader: Reader, { from, to }: Selection): MonthRange {
  const today = todayOf(reader);
  const last = to ?? (from && from > today ? from : today);
  return { from: monthOf(from ?? last), to: monthOf(last) };
}

async function loadMonths(reader: Reader, months: MonthRange): Promise<AnyKindRecord[]> {
  const rows = await visitRows(reader, months);
  return rows.map((row) => ({ ...row, dates: row.dates.join(';') }));
}

export const visits: Listing = {
  titles: '実施状況',
  about:
    'Exported only: a row per month, building and kind that has a plan or a visit. It covers whole months, and the running one unless days are given.',
  datedBy: 'month',
  fields: {
    month: field('exported', text, '年月'),
    ...exportedPlace,
    kind: field('exported', choice<ReportKind>(visitWords), '種別'),
    plan: field('exported', text, '予定'),
    assignee: field('exported', code, '担当者ID'),
    vendor: field('exported', text, '業者'),
    planned: field('exported', count, '予定回数'),
    done: field('exported', count, '実施回数'),
    missed: field('exported', count, '未実施回数'),
    dates: field('exported', text, '実施日', { note: 'Split by `;`.' }),
    problems: field('exported', count, '指摘件数', {
      note: 'Problems found, those dealt with on the spot too.',
    }),
  },
  load: (reader, days) => loadMonths(reader, monthsAsked(reader, days)),
  async *loadInParts(reader, days) {
    for (const months of inBatches(monthsOf(monthsAsked(reader, days)), MONTHS_AT_ONCE)) {
      yield await loadMonths(reader, { from: months[0] ?? '', to: months.at(-1) ?? '' });
    }
  },
};
