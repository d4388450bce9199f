import {
  excerpt,
  repairPriorities,
  repairPriority,
  repairSearchText,
  type HistoryEntry,
  type NoticeReason,
  type Repair,
  type RepairChangeInput,
} from '@genba/contract';
import type { Insertable } from 'kysely';
import { inBatches } from '../../db/batches';
import { storeRows } from '../../db/store-rows';
import type { CompanyTables } from '../../db/tables';
import { bit, toJson } from '../../db/tables/columns';
import { Refusal } from '../../refusal';
import type { Write } from '../../scope/scope';
import { approverIds, getAssignable } from '../accounts/users';
import { recordHistory } from '../history/history';
import { notify } from '../notifications/notify';
import { placeLabel, requirePlace } from '../properties/places';
import { getProperty } from '../properties/queries';
import { getRepair, selectRepairs, toRepair } from './queries';

/** The stored form of a repair, with the columns that lists sort and search by. */
export function repairRow(repair: Repair): Insertable<CompanyTables['repairs']> {
  const { propertyCode, propertyName, unitNumber, assigneeName, createdByName, ...rest } = repair;
  const { propertyNameKana, photoCount, thumbnailUrl, thumbnailMarks, ...own } = rest;
  return {
    ...own,
    mayEnter: repair.mayEnter === null ? null : bit(repair.mayEnter),
    photoIds: toJson(repair.photoIds),
    priority: repairPriority(repair),
    searchText: repairSearchText(repair),
  };
}

export function publishRepair(write: Write, type: `repair.${string}`, repair: Repair): void {
  const propertyIds = [repair.propertyId];
  write.publish({ type, id: repair.id, data: repair, stale: ['repairs'], propertyIds });
}

/** What a notification calls a repair. */
export function repairSubject(repair: Repair): string {
  return `#${repair.number} ${placeLabel(repair)} ${excerpt(repair.description, 40)}`;
}

export function tellOfRepair(
  write: Write,
  userIds: (string | null)[],
  reason: NoticeReason,
  repair: Repair,
): Promise<void> {
  const subject = repairSubject(repair);
  return notify(write, userIds, { reason, subject, targetType: 'repair', targetId: repair.id });
}

export function becameUrgent(before: Repair | undefined, after: Repair): boolean {
  return repairPriority(after) === repairPriorities.urgent && before?.urgency !== 'urgent';
}

/** Call after these properties are renamed: a search for a repair looks through names and readings. */
export async function refreshRepairSearch(write: Write, propertyIds: string[]): Promise<void> {
  for (const ids of inBatches(propertyIds)) {
    const rows = await selectRepairs(write).where('repairs.propertyId', 'in', ids).execute();
    await storeRows(write, 'repairs', rows, (row) => repairRow(toRepair(write, row)));
  }
}

/** Each changeable field, and the field that shows it in the history. */
const trackedFields = {
  status: 'status',
  assigneeId: 'assigneeName',
  unitId: 'unitNumber',
  category: 'category',
  urgency: 'urgency',
  description: 'description',
  contractor: 'contractor',
  visitDate: 'visitDate',
  place: 'place',
  reporterName: 'reporterName',
  reporterPhone: 'reporterPhone',
  mayEnter: 'mayEnter',
  estimateYen: 'estimateYen',
  costYen: 'costYen',
  payer: 'payer',
  ownerDecision: 'ownerDecision',
  ownerAskedOn: 'ownerAskedOn',
  ownerDecidedOn: 'ownerDecidedOn',
  completedOn: 'completedOn',
  ownerSummary: 'ownerSummary',
} as const satisfies Partial<Record<keyof Repair, keyof Repair>>;

export function repairEdits(before: Repair, after: Repair): HistoryEntry['edits'] {
  return (Object.keys(trackedFields) as (keyof typeof trackedFields)[])
    .filter((field) => before[field] !== after[field])
    .map((field) => ({
      field,
      from: before[trackedFields[field]]?.toString() ?? null,
      to: after[trackedFields[field]]?.toString() ?? null,
    }));
}

/** Stores the next version of a repair with its history. It tells nobody: the caller does. */
async function storeRepairChange(write: Write, before: Repair, wanted: Repair): Promise<Repair> {
  const edits = repairEdits(before, wanted);
  if (edits.length === 0) return before;
  const after = { ...wanted, version: before.version + 1, updatedAt: write.now() };
  const { id, number, ...columns } = repairRow(after);
  await write.db.updateTable('repairs').set(columns).where('id', '=', id).execute();
  await recordHistory(write, { type: 'repair', id }, { action: 'changed', edits });
  return after;
}

/** One notice per person for one change, however much of it concerns them. */
async function notifyOfRepairChange(write: Write, before: Repair, after: Repair): Promise<void> {
  let alerted: (string | null)[] = [];
  if (becameUrgent(before, after)) {
    const { assigneeId } = await getProperty(write, after.propertyId);
    alerted = [assigneeId, after.assigneeId, ...(await approverIds(write))];
    await tellOfRepair(write, alerted, 'urgent_repair', after);
  }
  if (alerted.includes(after.assigneeId)) return;
  if (after.assigneeId !== before.assigneeId) {
    await tellOfRepair(write, [after.assigneeId], 'assigned', after);
  } else if (after.status !== before.status) {
    await tellOfRepair(write, [after.assigneeId], 'status_changed', after);
  }
}

export async function changeRepair(
  write: Write,
  id: string,
  { version, ...change }: RepairChangeInput,
): Promise<Repair> {
  const before = await getRepair(write, id);
  if (version !== before.version) {
    const detail = `This repair is at version ${before.version}: someone changed it meanwhile`;
    throw new Refusal('stale_version', detail);
  }
  const wanted = { ...before, ...change };
  wanted.contractor ||= null;
  if (wanted.assigneeId !== before.assigneeId) {
    wanted.assigneeName =
      wanted.assigneeId && (await getAssignable(write, wanted.assigneeId)).displayName;
  }
  if (wanted.unitId !== before.unitId) {
    Object.assign(wanted, await requirePlace(write, before.propertyId, wanted.unitId));
  }

  const after = await storeRepairChange(write, before, wanted);
  if (after !== before) {
    publishRepair(write, 'repair.updated', after);
    await notifyOfRepairChange(write, before, after);
  }
  return after;
}
