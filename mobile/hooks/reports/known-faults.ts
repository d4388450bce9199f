import { usePack } from '@/hooks/data/packs';
import type { Shown } from '@/services/cache/overlay';
import { useEarlierProblems } from './checklists';
import type { ReportValues } from './report-values';

/** The repairs that are still open from earlier visits, for each item in the checklist's order. */
export function useKnownFaults(values: ReportValues): Shown<'repairs'>[][] {
  const open = usePack(values.propertyId).data?.openRepairs ?? [];
  const { byItem } = useEarlierProblems(values);
  return values.checklist.map(({ id, title }, index) =>
    open.filter(({ reportItemId, place }) => {
      if (reportItemId === id) return false;
      // A repair that came of an item has the item's title as its place, however long ago that was.
      return reportItemId === byItem[index]?.item.id || place === title;
    }),
  );
}
