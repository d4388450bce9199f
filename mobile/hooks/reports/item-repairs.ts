import { isRepairOf, type ChecklistItem } from '@genba/contract';
import { useOverlay } from '@/hooks/data/cached';
import { usePack } from '@/hooks/data/packs';
import { useAllRecords } from '@/hooks/data/records';
import type { Shown } from '@/services/cache/overlay';

/**
 * Finds the repairs that came of a report's item. The building's pack has the open ones offline;
 * the finished ones are the server's to tell, unless `openOnly`.
 */
export function useItemRepairs(
  report: { id: string; propertyId: string },
  { openOnly = false } = {},
): (item: Pick<ChecklistItem, 'id' | 'repairId'>) => Shown<'repairs'>[] {
  const asksServer = !useOverlay().isUnsent('reports', report.id) && !openOnly;
  const linked = useAllRecords('repairs', { reportId: report.id }, asksServer).data ?? [];
  const open = usePack(report.propertyId).data?.openRepairs ?? [];
  const repairs = [...new Map([...linked, ...open].map((one) => [one.id, one])).values()];
  // A repair that was filed ahead of its report names only the item, whose id is then a UUID.
  return (item) =>
    repairs.filter(
      (repair) =>
        isRepairOf(repair, item) &&
        (repair.id === item.repairId || (repair.reportId ?? report.id) === report.id),
    );
}
