import { languages, titlesFor, type ChecklistItem, type ReportKind } from '@genba/contract';
import { useState } from 'react';
import { usePack } from '@/hooks/data/packs';
import { useAllRecords } from '@/hooks/data/records';
import { useLanguage, useToday } from '@/hooks/formats';
import { useWorkspace } from '@/hooks/workspace';
import { blankReport, reportDraftName, type ReportValues } from './report-values';

export interface Checklists {
  /** False while the company's lists are being read. */
  ready: boolean;
  /** The company's lists never reached this phone, so the built-in one stands in. */
  missing: boolean;
  titlesAt: (propertyId: string, kind: ReportKind) => string[];
}

export function useChecklists(): Checklists {
  const { data, error } = useAllRecords('templates', {});
  const language = useLanguage();
  return {
    ready: data !== undefined || error !== null,
    missing: data === undefined && error !== null,
    titlesAt: (propertyId, kind) => titlesFor(data ?? [], { kind, propertyId, language }),
  };
}

/** What a new report's form starts from. It follows a newer checklist only until a draft exists. */
export function useBlankReport(
  visit: Pick<ReportValues, 'propertyId' | 'kind'>,
): ReportValues | undefined {
  const [{ ready, titlesAt }, { drafts }, date] = [useChecklists(), useWorkspace(), useToday()];
  const [made, setMade] = useState<{ from: string; blank: ReportValues }>();
  const titles = titlesAt(visit.propertyId, visit.kind);
  const from = JSON.stringify(titles);
  if (ready && made?.from !== from) {
    const begun = drafts.get(reportDraftName(visit)) && made?.blank;
    setMade({ from, blank: begun ?? blankReport({ ...visit, date }, titles) });
  }
  return made?.blank;
}

export interface EarlierProblem {
  reportId: string;
  date: string;
  item: ChecklistItem;
}

/** The built-in items are the same ones in whichever language a phone showed them. */
function sameItemKey(title: string, kind: ReportKind): string | number {
  const places = languages.map((language) =>
    titlesFor([], { kind, propertyId: '', language }).indexOf(title),
  );
  return places.find((place) => place >= 0) ?? title;
}

export interface EarlierProblems {
  /** In the checklist's order. */
  byItem: (EarlierProblem | undefined)[];
  /** Of items that this checklist no longer has. */
  others: EarlierProblem[];
}

/** What the building's last visit of this kind found wrong. */
export function useEarlierProblems({
  id,
  propertyId,
  kind,
  date,
  checklist,
}: ReportValues): EarlierProblems {
  const last = usePack(propertyId).data?.latestReports.find(
    (report) => report.kind === kind && report.id !== id && report.date <= date,
  );
  if (!last) return { byItem: [], others: [] };
  const unmatched = last.checklist.map((item) => ({
    itemKey: sameItemKey(item.title, kind),
    reportId: last.id,
    date: last.date,
    item,
  }));
  const isProblem = (one?: EarlierProblem): boolean => one?.item.result === 'problem';
  const byItem = checklist.map(({ title }) => {
    const key = sameItemKey(title, kind);
    const index = unmatched.findIndex((one) => one.itemKey === key);
    return index < 0 ? undefined : unmatched.splice(index, 1).find(isProblem);
  });
  return { byItem, others: unmatched.filter(isProblem) };
}
