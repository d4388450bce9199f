import { daysOfMonth, type ReportFilter } from '@genba/contract';
import { usePack } from '@/hooks/data/packs';
import { usePagedRecords, type PagedList } from '@/hooks/data/records';
import { useAccount, useOnline } from '@/hooks/workspace';
import { belongsInList, listOrderOf } from '@/services/cache/list-rules';
import type { Shown } from '@/services/cache/overlay';

export type ReportNarrowing = Omit<ReportFilter, 'from' | 'to'>;

export interface ReportList extends PagedList<Shown<'reports'>> {
  /** Pieced together from other lists on the phone, so it may lack some. */
  partial: boolean;
}

/** One month's reports. Offline, a filter that was never fetched is applied to what the phone holds. */
export function useReportList(month: string, narrowing: ReportNarrowing): ReportList {
  const [account, online] = [useAccount(), useOnline()];
  const filter = { ...narrowing, ...daysOfMonth(month) };
  const list = usePagedRecords('reports', filter);
  const wholeMonth = usePagedRecords('reports', daysOfMonth(month), !online).data ?? [];
  const latest = usePack(narrowing.propertyId).data?.latestReports ?? [];
  if (online || !list.error) return { ...list, partial: false };

  const listed = list.data ?? [];
  const byId = new Map([...latest, ...wholeMonth, ...listed].map((one) => [one.id, one]));
  const held = [...byId.values()].filter((one) => belongsInList('reports', one, filter, account));
  if (held.length <= listed.length) return { ...list, partial: false };
  return { ...list, data: held.sort(listOrderOf('reports')), partial: true };
}
