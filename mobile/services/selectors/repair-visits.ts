import { sortedBy, type DayRange } from '@genba/contract';
import type { Shown } from '@/services/records/changes';
import type { View } from '@/services/records/view';
import { selectMatching } from './lists';

/** The open repairs of these people whose visit falls on these days. */
export function selectRepairVisits(
  view: View,
  { from, to }: DayRange,
  assigneeIds: string[],
): Shown<'repairs'>[] {
  const visits = selectMatching(view, 'repairs', { status: 'open' }).filter(
    ({ visitDate, assigneeId }) =>
      visitDate !== null &&
      visitDate >= from &&
      visitDate <= to &&
      assigneeIds.includes(assigneeId ?? ''),
  );
  return sortedBy(visits, ({ number }) => number).map((repair) => view.shown('repairs', repair));
}
