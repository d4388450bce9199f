import { randomUUID } from 'node:crypto';
import { limits, type CheckResult, type ChecklistItem, type Report } from '@genba/contract';
import { inBatches } from '../../db/batches';
import { selectReports, toReport } from '../../features/reports/queries';
import type { Reader } from '../../scope/scope';
import { visibleText } from '../cells/text';
import { rowMessages } from '../messages';
import { MOST_ITEMS, namedByRows, onDays } from './common';
import type { Draft, Rule, Selection } from './kind';
import { photoFaults, photosNamed, type NamedPhoto } from './report-photos';

type Item = Partial<{
  itemTitle: string;
  result: CheckResult;
  itemNote: string | null;
  photoFiles: string;
}>;

export interface ReportEntry extends Report {
  author: string | null;
  amendedByStaff: boolean;
  /** The report's rows: one per checklist item, and one for photos of no item. */
  items: Item[];
  shownPhotoIds: string[];
  removedPhotoIds: string[];
  newPhotos: NamedPhoto[];
}

function itemsOf({
  checklist,
  shownPhotoIds,
}: Pick<ReportEntry, 'checklist' | 'shownPhotoIds'>): Item[] {
  const items: Item[] = checklist.map(({ title, result, note, photoIds }) => ({
    ...{ itemTitle: title, result, itemNote: note },
    photoFiles: photoIds.filter((id) => shownPhotoIds.includes(id)).join(';'),
  }));
  const loose = shownPhotoIds.filter((id) => !checklist.some((item) => item.photoIds.includes(id)));
  return loose.length > 0 ? [...items, { photoFiles: loose.join(';') }] : items;
}

export async function loadReports(reader: Reader, selection: Selection): Promise<ReportEntry[]> {
  const rows = await selectReports(reader)
    .select((eb) =>
      eb
        .selectFrom('history')
        .select('history.step')
        .where('recordType', '=', 'report')
        .whereRef('recordId', '=', 'reports.id')
        .where('action', '=', 'changed')
        .where('actorId', 'is not', null)
        .limit(1)
        .as('amendment'),
    )
    .where(onDays('reports.date', selection))
    .where(namedByRows('reports', selection))
    .orderBy('reports.date')
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .execute();
  const entries = new Map<string | null, ReportEntry>(
    rows.map(({ amendment, ...row }) => [
      row.id,
      {
        ...toReport(reader, row),
        ...{ code: row.code ?? row.id, author: row.authorName },
        amendedByStaff: amendment !== null,
        ...{ items: [], shownPhotoIds: [], removedPhotoIds: [], newPhotos: [] },
      },
    ]),
  );
  for (const batch of inBatches(rows)) {
    const photos = await reader.db
      .selectFrom('photos')
      .select(['id', 'parentId', 'removedAt'])
      .where(
        'parentId',
        'in',
        batch.map(({ id }) => id),
      )
      .where('parentType', '=', 'report')
      .orderBy('takenAt')
      .orderBy('id')
      .execute();
    for (const { id, parentId, removedAt } of photos) {
      entries.get(parentId)?.[removedAt ? 'removedPhotoIds' : 'shownPhotoIds'].push(id);
    }
  }
  return [...entries.values()].map((entry) => ({ ...entry, items: itemsOf(entry) }));
}

/** Lays the rows over the checklist by title. Returns each row's item, if it has one. */
function mergeChecklist({
  before,
  after,
  error,
}: Draft<ReportEntry>): (ChecklistItem | undefined)[] {
  after.checklist = structuredClone(before?.checklist ?? []);
  if (after.items.length > MOST_ITEMS + limits.photosPerParent) {
    error('itemTitle', rowMessages.tooManyItems(MOST_ITEMS), MOST_ITEMS);
    return [];
  }
  const unmatched = new Set(after.checklist);
  const titles = new Set<string>();
  return after.items.map(({ itemTitle: title, result, itemNote: note }, index) => {
    if (!title) {
      if (result ?? note) error('itemTitle', rowMessages.required, index);
      return undefined;
    }
    let item = [...unmatched].find((stored) => visibleText(stored.title) === title);
    if (item) unmatched.delete(item);
    else {
      if (titles.has(title)) error('itemTitle', rowMessages.listedTwice, index);
      if (!result) error('result', rowMessages.required, index);
      if (after.checklist.length === MOST_ITEMS)
        error('itemTitle', rowMessages.tooManyItems(MOST_ITEMS), index);
      item = { id: randomUUID(), title, result: 'na', note: null, photoIds: [] };
      after.checklist.push(item);
    }
    titles.add(title);
    if (result) item.result = result;
    if (note !== undefined && (note ?? '') !== visibleText(item.note ?? '')) item.note = note;
    return item;
  });
}

/** Rows add items and photos, and change items. They remove nothing. */
export async function reportRules({ db }: Reader): Promise<Rule<ReportEntry>> {
  const uploads = await db
    .selectFrom('photos')
    .select('id')
    .where('parentId', 'is', null)
    .where('uploaderUserId', 'is', null)
    .where('removedAt', 'is', null)
    .execute();
  const unclaimed = new Set(uploads.map(({ id }) => id));

  return (draft) => {
    const { before, after, error } = draft;
    after.shownPhotoIds = [...(before?.shownPhotoIds ?? [])];
    after.newPhotos = [];
    for (const [index, item] of mergeChecklist(draft).entries()) {
      for (const photo of photosNamed(after.code ?? '', after.items[index]?.photoFiles)) {
        if (before?.removedPhotoIds.includes(photo.id)) continue;
        if (!after.shownPhotoIds.includes(photo.id)) {
          if (!photo.fileName && !unclaimed.delete(photo.id))
            error('photoFiles', photoFaults.unavailable, index);
          if (after.shownPhotoIds.push(photo.id) > limits.photosPerParent) {
            error('photoFiles', photoFaults.tooMany, index);
            break;
          }
          after.newPhotos.push(photo);
        }
        if (item && !item.photoIds.includes(photo.id)) item.photoIds.push(photo.id);
      }
    }
    after.items = itemsOf(after);
  };
}
