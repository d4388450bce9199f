import {
  itemField,
  itemParts,
  listedPhotoIds,
  mayChangeReport,
  notAfter,
  limits,
  outcomeOf,
  problemCountOf,
  withProblemLinked,
  type ProblemLinkInput,
  type ChecklistItem,
  type HistoryEntry,
  type ItemPart,
  type Report,
  type ReportAmendmentInput,
  type ReportInput,
  type ReportVoidInput,
  type User,
} from '@genba/contract';
import type { Insertable } from 'kysely';
import type { CompanyTables } from '../../db/tables';
import { toJson } from '../../db/tables/columns';
import { found, invalidField, Refusal } from '../../refusal';
import { createOnce, type Created } from '../../scope/create-once';
import type { Write } from '../../scope/scope';
import { recordCreations, recordHistory } from '../history/history';
import { deliver } from '../notifications/notify';
import { claimPhotos } from '../photos/service';
import { requirePlace } from '../properties/places';
import { getRepair } from '../repairs/queries';
import { linkEarlierRepairs } from '../repairs/report-links';
import { publishRepair } from '../repairs/service';
import { newsOfReports } from './news';
import { getReport } from './queries';

type Edits = HistoryEntry['edits'];

/** The stored form of a report, with the count that lists filter by. */
export function reportRow(report: Report): Insertable<CompanyTables['reports']> {
  const { propertyCode, propertyName, authorType, authorName, ...rest } = report;
  const { photoCount, thumbnailUrl, thumbnailMarks, ...own } = rest;
  return {
    ...own,
    checklist: toJson(report.checklist),
    problemCount: problemCountOf(report),
    photoIds: toJson(report.photoIds),
  };
}

function publishReport(write: Write, type: `report.${string}`, report: Report): void {
  write.publish({
    type,
    id: report.id,
    data: report,
  });
}

/** A report that the back office files is a vendor's. */
export function fileReport(
  write: Write,
  input: ReportInput & { code?: string },
): Promise<Created<Report>> {
  return createOnce(write, 'report', input, {
    load: () => getReport(write, input.id),
    async create() {
      const { propertyCode, propertyName } = await requirePlace(write, input.propertyId);
      const report: Report = {
        ...input,
        propertyCode,
        propertyName,
        code: input.code ?? null,
        version: 1,
        authorType: write.user ? 'staff' : 'vendor',
        authorUserId: write.user?.id ?? null,
        authorName: write.user?.displayName ?? null,
        vendor: write.user ? null : (input.vendor ?? null),
        photoIds: listedPhotoIds(input),
        photoCount: 0,
        thumbnailUrl: null,
        voidedAt: null,
        createdAt: notAfter(input.createdAt, write.now()),
      };
      await write.db.insertInto('reports').values(reportRow(report)).execute();
      await recordCreations(write, 'report', [{ ...report, createdBy: report.authorUserId }]);
      publishReport(write, 'report.created', report);
      await deliver(write, await newsOfReports(write, [{ before: undefined, after: report }]));
      for (const repairId of await linkEarlierRepairs(write, report)) {
        publishRepair(write, 'repair.updated', await getRepair(write, repairId));
      }
      const claimed = await claimPhotos(write, 'report', report.id, report.photoIds);
      return claimed ? getReport(write, report.id) : report;
    },
  });
}

// Done cleaning stays `ok` in the history, as stored steps have it.
const shownParts: Record<ItemPart, (item: ChecklistItem) => string | null> = {
  result: (item) => outcomeOf(item, 'patrol'),
  note: (item) => item.note,
  photos: (item) => item.photoIds.join(' ') || null,
};

/** Items are matched by id, and one that only one side has counts as added or removed. */
export function reportEdits(before: Report, after: Report): Edits {
  const [was, is] = [itemsById(before), itemsById(after)];
  const itemEdits = [...new Map([...was, ...is]).values()].flatMap(({ id, title }) =>
    itemParts.map((part) => {
      const shown = (item?: ChecklistItem): string | null => (item ? shownParts[part](item) : null);
      return { field: itemField(part, title), from: shown(was.get(id)), to: shown(is.get(id)) };
    }),
  );
  return [
    { field: 'date', from: before.date, to: after.date },
    ...itemEdits,
    { field: 'note', from: before.note || null, to: after.note || null },
  ].filter(({ from, to }) => from !== to);
}

function itemsById({ checklist }: Pick<Report, 'checklist'>): Map<string, ChecklistItem> {
  return new Map(checklist.map((item) => [item.id, item]));
}

async function getChangeable(write: Write<User>, id: string, version: number): Promise<Report> {
  const report = await getReport(write, id);
  if (!mayChangeReport(report, write.user)) {
    throw new Refusal('not_allowed', 'Only its author or an approver may change a report');
  }
  if (report.voidedAt) throw new Refusal('wrong_state', 'This report is voided');
  if (version !== report.version) {
    const detail = `This report is at version ${report.version}: someone changed it meanwhile`;
    throw new Refusal('stale_version', detail);
  }
  return report;
}

async function storeNextVersion(
  write: Write,
  before: Report,
  wanted: Report,
  edits: Edits,
): Promise<Report> {
  const report = { ...wanted, version: wanted.version + 1 };
  const { id, ...columns } = reportRow(report);
  await write.db.updateTable('reports').set(columns).where('id', '=', id).execute();
  const action = report.voidedAt ? 'voided' : 'changed';
  await recordHistory(write, { type: 'report', id }, { action, edits });
  publishReport(write, report.voidedAt ? 'report.voided' : 'report.updated', report);
  await deliver(write, await newsOfReports(write, [{ before, after: report }]));
  return report;
}

/** What qualifies a result lasts as long as that result, unless the amendment says otherwise. */
function amendedItem(stored: ChecklistItem, given: ChecklistItem): ChecklistItem {
  const {
    result,
    note,
    photoIds,
    notDone = stored.notDone,
    fixedOnSpot = stored.fixedOnSpot,
  } = given;
  return {
    ...stored,
    result,
    note,
    photoIds,
    notDone: (result === 'na' && notDone) || undefined,
    fixedOnSpot: (result === 'problem' && fixedOnSpot) || undefined,
  };
}

/** A report keeps the items that it was made with, in their words and their order. */
function amendedChecklist(before: Report, checklist: ChecklistItem[]): ChecklistItem[] {
  const given = itemsById({ checklist });
  const amended = before.checklist.flatMap((stored) => {
    const item = given.get(stored.id);
    if (item?.title !== stored.title) return [];
    return [amendedItem(stored, item)];
  });
  if (amended.length !== before.checklist.length || amended.length !== given.size) {
    throw invalidField('checklist', 'must hold the items that the report was made with');
  }
  return amended;
}

/** The photos that an amendment puts on items, and that the report does not have yet. */
async function addedPhotoIds({ db }: Write, before: Report, wanted: Report): Promise<string[]> {
  const attached = await db
    .selectFrom('photos')
    .select(['id', 'removedAt'])
    .where('parentType', '=', 'report')
    .where('parentId', '=', before.id)
    .execute();
  const held = new Set(before.photoIds);
  for (const { id, removedAt } of attached) if (!removedAt) held.add(id);
  const added = listedPhotoIds(wanted).filter(
    (id) => !held.has(id) && !attached.some((photo) => photo.id === id),
  );
  if (added.length > 0 && held.size + added.length > limits.photosPerParent) {
    throw new Refusal('photo_limit', `A report takes at most ${limits.photosPerParent} photos`);
  }
  return added;
}

export async function amendReport(
  write: Write<User>,
  id: string,
  { version, checklist, ...change }: ReportAmendmentInput,
): Promise<Report> {
  const before = await getChangeable(write, id, version);
  const wanted = { ...before, ...change };
  if (checklist) wanted.checklist = amendedChecklist(before, checklist);
  const edits = reportEdits(before, wanted);
  if (edits.length === 0) return before;
  const added = await addedPhotoIds(write, before, wanted);
  wanted.photoIds = [...before.photoIds, ...added];
  const report = await storeNextVersion(write, before, wanted, edits);
  return (await claimPhotos(write, 'report', id, added)) ? getReport(write, id) : report;
}

/** Anyone may do it. It changes no finding, so it is no amendment and takes no new version. */
export async function linkProblem(
  write: Write,
  id: string,
  link: ProblemLinkInput,
): Promise<Report> {
  const before = await getReport(write, id);
  const item = found(itemsById(before).get(link.itemId), 'checklist item');
  if (item.repairId === link.repairId) return before;
  if ((await getRepair(write, link.repairId)).propertyId !== before.propertyId) {
    throw invalidField('repairId', 'belongs to another property');
  }
  const report = withProblemLinked(before, link);
  const checklist = toJson(report.checklist);
  await write.db.updateTable('reports').set({ checklist }).where('id', '=', id).execute();
  publishReport(write, 'report.updated', report);
  return report;
}

export async function voidReport(
  write: Write<User>,
  id: string,
  { version, reason }: ReportVoidInput,
): Promise<Report> {
  const report = await getChangeable(write, id, version);
  const edits = reason ? [{ field: 'reason', from: null, to: reason }] : [];
  return storeNextVersion(write, report, { ...report, voidedAt: write.now() }, edits);
}
