import { titlesFor, type ReportKind } from '@genba/contract';
import { useState } from 'react';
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
