import type { CheckResult, ReportKind } from '@genba/contract';
import { newId } from '@/services/device/ids';
import type { Draft } from '@/services/outbox/drafts';
import { photosOf, type OutboxEntry } from '@/services/outbox/entries';
import type { KeptPhoto } from '@/services/outbox/kept-photos';

export interface ItemValues {
  id: string;
  title: string;
  /** Null until the user answers. Nothing answers for them. */
  result: CheckResult | null;
  note: string;
  photos: KeptPhoto[];
  /** Its note and photos were asked for. Kept in the draft, so that a kill behind the camera finds them open. */
  detailed: boolean;
  /** The repair intake opens for it once the report is saved. */
  repairWanted: boolean;
}

/** A draft holds its own items, so a later change of template leaves it as it is. */
export interface ReportValues {
  id: string;
  propertyId: string;
  kind: ReportKind;
  date: string;
  checklist: ItemValues[];
  note: string;
  photos: KeptPhoto[];
}

/** Each building has its own drafts, one of each kind. */
export function reportDraftName(visit: Pick<ReportValues, 'propertyId' | 'kind'>): string {
  return `report/${visit.propertyId}/${visit.kind}`;
}

export function reportDraftsAmong(drafts: Record<string, Draft>): ReportValues[] {
  return Object.values(drafts)
    .filter(({ name }) => name.startsWith('report/'))
    .map(({ values }) => values as ReportValues);
}

function blankItem(title: string): ItemValues {
  return {
    id: newId(),
    title,
    result: null,
    note: '',
    photos: [],
    detailed: false,
    repairWanted: false,
  };
}

export function blankReport(
  visit: Pick<ReportValues, 'propertyId' | 'kind' | 'date'>,
  titles: string[],
): ReportValues {
  return { ...visit, id: newId(), checklist: titles.map(blankItem), note: '', photos: [] };
}

export function allPhotosOf({ checklist, photos }: ReportValues): KeptPhoto[] {
  return [...checklist.flatMap((item) => item.photos), ...photos];
}

export function answeredCountOf({ checklist }: Pick<ReportValues, 'checklist'>): number {
  return checklist.filter((item) => item.result !== null).length;
}

/** A problem that tells its reader nothing. */
export function isUndescribed({ result, note, photos }: ItemValues): boolean {
  return result === 'problem' && !note.trim() && photos.length === 0;
}

/** Another building's checklist with what was entered so far. An entry that it has no item for stays. */
export function carriedOver(checklist: ItemValues[], titles: string[]): ItemValues[] {
  const entered = checklist.filter((item) => item.result || item.note || item.photos.length > 0);
  const matched = titles.map((title) => {
    const index = entered.findIndex((item) => item.title === title);
    return (index < 0 ? undefined : entered.splice(index, 1)[0]) ?? blankItem(title);
  });
  return [...matched, ...entered];
}

/** What `reportInput` checks. */
export function inputOf(values: ReportValues): object {
  const idsOf = (photos: KeptPhoto[]): string[] => photos.map(({ id }) => id);
  return {
    ...values,
    checklist: values.checklist.map((item) => ({ ...item, photoIds: idsOf(item.photos) })),
    photoIds: idsOf(allPhotosOf(values)),
  };
}

/** A queued report as its form held it. */
export function valuesOfEntry({ steps }: OutboxEntry): ReportValues | null {
  const [first] = steps;
  if (first?.kind !== 'report') return null;
  const { checklist, photoIds, createdAt, ...report } = first.payload;
  const photos = photosOf(steps);
  const onItems = new Set(checklist.flatMap((item) => item.photoIds));
  return {
    ...report,
    checklist: checklist.map(({ photoIds: own, note, ...item }) => ({
      ...item,
      note: note ?? '',
      photos: photos.filter(({ id }) => own.includes(id)),
      detailed: false,
      repairWanted: false,
    })),
    photos: photos.filter(({ id }) => !onItems.has(id)),
  };
}
