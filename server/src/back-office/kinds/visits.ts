import { monthOf, type ReportKind } from '@genba/contract';
import { visitRows } from '../../features/visits/rows';
import { todayOf } from '../../scope/scope';
import { wholeNumber } from '../cells/numbers';
import { choice, code, text } from '../cells/text';
import { exportedPlace, field } from './common';
import type { Listing } from './kind';
import { visitWords } from './templates';

const count = wholeNumber(0, Number.MAX_SAFE_INTEGER);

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
  async load(reader, { from, to }) {
    const today = todayOf(reader);
    const last = to ?? (from && from > today ? from : today);
    const rows = await visitRows(reader, { from: monthOf(from ?? last), to: monthOf(last) });
    return rows.map((row) => ({ ...row, dates: row.dates.join(';') }));
  },
};
