import {
  titlesFor,
  type ApplicationStatus,
  type CaseType,
  type MoveOutStatus,
} from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { placeLabel } from '../../features/properties/places';
import { allTemplates } from '../../features/templates/queries';
import type { Reader, Write } from '../../scope/scope';
import { day } from '../cells/dates';
import { choice, code, text } from '../cells/text';
import { idSeries } from './ids';
import {
  assignee,
  assigneeColumns,
  field,
  onDays,
  pick,
  propertyCode,
  propertyColumns,
  propertyName,
  STATUS_HEADERS,
  unitNumber,
  type Loaded,
} from './common';
import { defineKind, type Selection, type Step } from './kind';

const caseColumns = ['id', 'code', 'propertyId', 'unitId', 'assigneeId', 'status'] as const;
const namingColumns = [
  ...propertyColumns,
  'units.number as unitNumber',
  ...assigneeColumns,
] as const;

function selectApplications({ db }: Reader, selection: Selection) {
  return db
    .selectFrom('applications')
    .innerJoin('properties', 'properties.id', 'applications.propertyId')
    .innerJoin('units', 'units.id', 'applications.unitId')
    .leftJoin('users', 'users.id', 'applications.assigneeId')
    .selectAll('applications')
    .select(namingColumns)
    .where(onDays('moveInDate', selection))
    .orderBy('moveInDate')
    .orderBy('applications.code');
}

function selectMoveOuts({ db }: Reader, selection: Selection) {
  return db
    .selectFrom('moveOuts')
    .innerJoin('properties', 'properties.id', 'moveOuts.propertyId')
    .innerJoin('units', 'units.id', 'moveOuts.unitId')
    .leftJoin('users', 'users.id', 'moveOuts.assigneeId')
    .selectAll('moveOuts')
    .select(namingColumns)
    .where(onDays('moveOutDate', selection))
    .orderBy('moveOutDate')
    .orderBy('moveOuts.code');
}

/** Gives each new case the tasks of its property's list. */
async function addTasks(
  write: Write,
  parentType: CaseType,
  steps: Step<{ id: string; propertyId: string }>[],
): Promise<void> {
  const kind = parentType === 'application' ? 'move_in' : 'move_out';
  const lists = (await allTemplates(write)).filter((list) => list.kind === kind);
  const listOf = new Map(lists.map((list) => [list.propertyId, list]));
  const tasks = steps.flatMap(({ before, after: { id: parentId, propertyId } }) => {
    if (before) return [];
    const candidates = [listOf.get(propertyId), listOf.get(null)].filter(
      (list) => list !== undefined,
    );
    const titles = titlesFor(candidates, { kind, propertyId, language: write.company.language });
    return titles.map((title, index) => ({ parentType, parentId, title, order: index + 1 }));
  });
  const nextId = idSeries();
  await storeRows(write, 'tasks', tasks, (task) => ({ id: nextId(), ...task }));
}

const vagueHeaders = 'コード|管理番号|番号';
const place = {
  propertyCode: propertyCode('required'),
  propertyName,
  unitNumber: unitNumber('required'),
};

const applicationStatus = choice<ApplicationStatus>({
  received: '申込受付|受付|受付済|申込|申込中|新規',
  screening: '審査中|審査',
  contracted: '契約済|契約済み|契約|成約',
  moved_in: '入居済|入居済み|入居完了|入居中',
  cancelled: 'キャンセル|取消|取り消し|辞退|canceled',
});

export const applications = defineKind<Loaded<typeof selectApplications>>({
  titles: '入居申込|申込|入居',
  about: 'A row per move-in. A new one gets its tasks from the `move_in` list.',
  datedBy: 'moveInDate',
  fields: {
    code: field(
      'key',
      code,
      '申込番号|申込コード|申込ID|案件コード|案件番号|application code|application id|application no',
      { vagueHeaders },
    ),
    ...place,
    applicantLabel: field('required', text, '申込者|申込者名|申込者氏名|applicant|applicant name', {
      vagueHeaders: '契約者|契約者名|入居者|氏名',
    }),
    status: field('kept', applicationStatus, `${STATUS_HEADERS}|申込状況`, { initial: 'received' }),
    moveInDate: field('required', day, '入居日|入居予定日|move in', {
      vagueHeaders: '入居希望日|契約開始日',
    }),
    assignee: assignee(),
  },
  load: (reader, selection) => selectApplications(reader, selection).execute(),
  async save(write, steps) {
    await storeRows(write, 'applications', steps, ({ after }) =>
      pick(after, [...caseColumns, 'applicantLabel', 'moveInDate']),
    );
    await addTasks(write, 'application', steps);
  },
  notice: { targetType: 'application', subject: placeLabel },
});

const moveOutStatus = choice<MoveOutStatus>({
  scheduled: '退去予定|予定|解約受付|受付',
  inspected: '立会済|立会済み|立会い済|立会い済み|立会完了',
  closed: '完了|精算済|精算済み|精算完了|done',
});

export const moveOuts = defineKind<Loaded<typeof selectMoveOuts>>({
  titles: '退去|解約',
  about: 'A row per move-out. A new one gets its tasks from the `move_out` list.',
  datedBy: 'moveOutDate',
  fields: {
    code: field(
      'key',
      code,
      '退去番号|退去コード|退去ID|解約番号|案件コード|案件番号|move out code|move out id',
      { vagueHeaders },
    ),
    ...place,
    moveOutDate: field('required', day, '退去日|退去予定日|明渡日|move out', {
      vagueHeaders: '解約日|解約予定日',
    }),
    status: field('kept', moveOutStatus, `${STATUS_HEADERS}|退去状況`, { initial: 'scheduled' }),
    assignee: assignee(),
  },
  load: (reader, selection) => selectMoveOuts(reader, selection).execute(),
  async save(write, steps) {
    await storeRows(write, 'moveOuts', steps, ({ after }) =>
      pick(after, [...caseColumns, 'moveOutDate']),
    );
    await addTasks(write, 'moveout', steps);
  },
  notice: { targetType: 'moveout', subject: placeLabel },
});
