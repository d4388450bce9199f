import { itemsFor, type ReportKind, type TemplateItem } from '@genba/contract';
import { useState } from 'react';
import { useAllRecords } from '@/hooks/data/records';
import { useToday } from '@/hooks/formats';
import { useAccount, useWorkspace } from '@/hooks/workspace';
import { blankReport, reportDraftName, type ReportValues } from './report-values';

export interface Checklists {
  /** False while the company's lists are being read. */
  ready: boolean;
  /** The company's lists never reached this phone, so the built-in one stands in. */
  missing: boolean;
  itemsAt: (propertyId: string, kind: ReportKind) => TemplateItem[];
}

export function useChecklists(): Checklists {
  const { data, error } = useAllRecords('templates', {});
  const { language = 'ja' } = useAccount().company;
  return {
    ready: data !== undefined || error !== null,
    missing: data === undefined && error !== null,
    itemsAt: (propertyId, kind) => itemsFor(data ?? [], { kind, propertyId, language }),
  };
}

/** What a new report's form starts from. It follows a newer checklist only until a draft exists. */
export function useBlankReport(
  visit: Pick<ReportValues, 'propertyId' | 'kind'>,
): ReportValues | undefined {
  const { ready, itemsAt } = useChecklists();
  const { drafts } = useWorkspace();
  const date = useToday();
  const [made, setMade] = useState<{ from: string; blank: ReportValues }>();
  const items = itemsAt(visit.propertyId, visit.kind);
  const from = JSON.stringify(items);
  if (ready && made?.from !== from) {
    const begun = drafts.get(reportDraftName(visit)) && made?.blank;
    setMade({ from, blank: begun ?? blankReport({ ...visit, date }, items) });
  }
  return made?.blank;
}
