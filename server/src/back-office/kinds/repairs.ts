import {
  blankFollowUp,
  type Repair,
  type RepairCategory,
  type RepairStatus,
  type Urgency,
} from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { fromJson } from '../../db/tables/columns';
import { approverIds } from '../../features/accounts/users';
import { nextRepairNumber, selectRepairs, toRepair } from '../../features/repairs/queries';
import {
  becameUrgent,
  repairEdits,
  repairRow,
  repairSubject,
} from '../../features/repairs/service';
import type { Reader } from '../../scope/scope';
import { day, timestamp } from '../cells/dates';
import { wholeNumber } from '../cells/numbers';
import { choice, code, flag, text } from '../cells/text';
import { rowMessages, wording } from '../messages';
import {
  assignee,
  duringDays,
  field,
  propertyCode,
  propertyName,
  recordSteps,
  STATUS_HEADERS,
  unitNumber,
} from './common';
import { defineKind, type Rule, type Selection } from './kind';

type RepairEntry = Repair & { assignee: string | null };

const FEW_ROWS = 500;
const LARGEST_NUMBER = 2 ** 31 - 1;

const unknownNumber = wording(
  'no repair has this number. To open one, leave the number blank and give a code of your own',
  'この番号の修繕はありません。新規に登録するには番号を空欄にして、管理コードを付けてください',
);

async function load(reader: Reader, selection: Selection): Promise<RepairEntry[]> {
  const { rows } = selection;
  let query = selectRepairs(reader)
    .select('assignee.loginId as assignee')
    .where(duringDays(reader, 'repairs.createdAt', selection))
    .orderBy('repairs.number');
  if (rows?.length && rows.length <= FEW_ROWS && rows.every((row) => row.number && !row.code)) {
    query = query.where(
      'repairs.number',
      'in',
      rows.map((row) => Number(row.number)),
    );
  }
  return (await query.execute()).map((row) => ({
    ...toRepair(reader, row),
    assignee: row.assignee,
  }));
}

const editOf = (id: string, name: string, value: string | null): string =>
  [id, name, value].join('\0');

/** Every value that staff have changed a repair away from. */
async function valuesLeftByStaff({ db }: Reader): Promise<Set<string>> {
  const steps = await db
    .selectFrom('history')
    .select(['recordId', 'edits'])
    .where('recordType', '=', 'repair')
    .where('action', '=', 'changed')
    .where('actorId', 'is not', null)
    .execute();
  return new Set(
    steps.flatMap(({ recordId, edits }) =>
      fromJson(edits).map((edit) => editOf(recordId, edit.field, edit.from)),
    ),
  );
}

const columnOfEdit: Record<string, string> = { assigneeId: 'assignee', unitId: 'unitNumber' };

async function rules(reader: Reader, { rows = [] }: Selection): Promise<Rule<RepairEntry>> {
  const left = rows.every((row) => row.version) ? new Set() : await valuesLeftByStaff(reader);
  let nextNumber = await nextRepairNumber(reader);
  return ({ before, after, given, previous, error, conflict }) => {
    if (!before) {
      if (given.number) error('number', unknownNumber);
      const blanks = {
        ...blankFollowUp,
        unitId: null,
        assigneeId: null,
        reportId: null,
        reportItemId: null,
        createdBy: null,
      };
      const opened = { number: nextNumber++, version: 1, photoIds: [], createdAt: reader.now() };
      Object.assign(after, { ...blanks, ...after, ...opened });
    } else if (!given.version) {
      // With neither a version nor an earlier import to go by, the history shows a stale cell.
      for (const edit of repairEdits(before, after)) {
        const column = columnOfEdit[edit.field] ?? edit.field;
        if (!(column in previous) && left.has(editOf(before.id, edit.field, edit.to))) {
          conflict(column, rowMessages.fieldWork);
        }
      }
    }
  };
}

const category = choice<RepairCategory>({
  water: '水回り|水まわり|水廻り|水道|水漏れ|漏水|給排水|plumbing',
  electric: '電気|電気設備|照明|electrical|electricity',
  equipment: '設備|機器|住宅設備',
  interior: '内装|室内',
  exterior: '外装|外構|外壁|外装・外構',
  other: 'その他|他',
});
const urgency = choice<Urgency>({
  low: '低|低い',
  normal: '通常|普通|中|medium',
  urgent: '緊急|至急|高|high',
});
const status = choice<RepairStatus>({
  received: '受付済み|受付|受付済|未対応|新規|new',
  arranged: '手配済み|手配済|手配|発注済|発注済み',
  in_progress: '対応中|作業中|工事中|進行中',
  completed: '完了|対応済|対応済み|完了済|済|done|complete',
  cancelled: '対応中止|キャンセル|取消|取消し|取り消し|中止|canceled',
});

const shared = true;

export const repairs = defineKind<RepairEntry>({
  titles: '修繕',
  about:
    'A row per repair. Give the `number` of one that exists, or a `code` of your own to open one.',
  eitherKey: true,
  isSearched: true,
  datedBy: 'createdAt',
  fields: {
    number: field(
      'optionalKey',
      wholeNumber(1, LARGEST_NUMBER, /^#/),
      '受付番号|修繕番号|repair number|repair no',
      { vagueHeaders: '番号' },
    ),
    code: field('optionalKey', code, '管理コード|修繕コード|案件コード|repair code', {
      vagueHeaders: 'コード|管理番号',
      fixed: true,
    }),
    propertyCode: propertyCode('required', { fixed: true }),
    propertyName,
    unitNumber: unitNumber('optional', { shared }),
    place: field('exported', text, '場所'),
    category: field('kept', category, '分類|種別|区分|カテゴリ|カテゴリー|修繕区分', {
      initial: 'other',
      shared,
    }),
    urgency: field('kept', urgency, '緊急度|優先度|priority', { initial: 'normal', shared }),
    description: field('required', text, '内容|修繕内容|依頼内容|症状|詳細|details', { shared }),
    status: field('kept', status, `${STATUS_HEADERS}|対応状況`, { initial: 'received', shared }),
    assignee: assignee({ shared }),
    assigneeName: field('exported', text, '担当者氏名'),
    contractor: field('optional', text, '業者|業者名|施工業者|手配業者|協力会社|vendor', {
      shared,
    }),
    visitDate: field('optional', day, '訪問日|訪問予定日|作業日|作業予定日|工事日', { shared }),
    reporterName: field('exported', text, '連絡者'),
    reporterPhone: field('exported', text, '連絡先'),
    mayEnter: field('exported', flag(), '入室許可'),
    photoCount: field('exported', wholeNumber(0, 30), '写真枚数'),
    createdByName: field('exported', text, '受付者'),
    createdAt: field('exported', timestamp, '受付日時'),
    updatedAt: field('exported', timestamp, '更新日時'),
    version: field('kept', wholeNumber(1, LARGEST_NUMBER), '版|バージョン', {
      note: 'Leave it as exported. A changed row with an older version is a conflict.',
    }),
  },
  load,
  rules,
  async save(write, steps) {
    const updatedAt = write.now();
    await storeRows(write, 'repairs', steps, ({ before, after: { assignee, ...repair } }) =>
      repairRow({ ...repair, version: (before?.version ?? 0) + 1, updatedAt }),
    );
    await recordSteps(write, 'repair', steps, repairEdits);
  },
  notice: {
    targetType: 'repair',
    subject: repairSubject,
    async alerted(write) {
      const approvers = await approverIds(write);
      const buildings = await write.db
        .selectFrom('properties')
        .select(['id', 'assigneeId'])
        .execute();
      const caretakers = new Map(buildings.map(({ id, assigneeId }) => [id, assigneeId]));
      return ({ before, after }) =>
        becameUrgent(before, after)
          ? [caretakers.get(after.propertyId) ?? null, after.assigneeId, ...approvers]
          : [];
    },
  },
});
