import {
  isVisitWanted,
  lastVisitOf,
  metresTo,
  sortedBy,
  visitSortKey,
  visitStanding,
  type Position,
  type Property,
  type ReportKind,
  type VisitStanding,
} from '@genba/contract';
import { useMemo } from 'react';
import { usePropertyIndex } from '@/hooks/data/directory';
import { useAllRecords } from '@/hooks/data/records';
import type { Loadable } from '@/hooks/data/selection';
import { useToday } from '@/hooks/formats';

export interface DueVisit {
  id: string;
  kind: ReportKind;
  property: Property;
  lastDay: string | null;
  standing: VisitStanding;
  metres: number | null;
}

export const isDueNow = ({ standing }: DueVisit): boolean => isVisitWanted(standing);

/** The day of each building's last visit, counting the reports that this phone has only just saved. */
function useLastDays(kind: ReportKind): Loadable<Map<string, string | null>> {
  const today = useToday();
  const { data: visits, error, retry } = useAllRecords('visit-days', {});
  const data = useMemo(
    () => visits && new Map(visits.map((days) => [days.id, lastVisitOf(days, today)[kind]])),
    [visits, kind, today],
  );
  return { data, error, retry };
}

/** Every building, the most overdue first, or with `nearTo` the nearest first. */
export function useDueVisits(kind: ReportKind, nearTo: Position | null): Loadable<DueVisit[]> {
  const [properties, visits, today] = [usePropertyIndex(), useLastDays(kind), useToday()];
  const [index, lastDays] = [properties.data, visits.data];
  const data = useMemo(() => {
    if (!index || !lastDays) return undefined;
    const due = index.byCode.map((property): DueVisit => {
      const lastDay = lastDays.get(property.id) ?? null;
      const standing = visitStanding({ property, kind, days: lastDay ? [lastDay] : [], today });
      const metres = nearTo && metresTo(property, nearTo);
      return { id: property.id, kind, property, lastDay, standing, metres };
    });
    return sortedBy(due, (one) => (nearTo ? (one.metres ?? Infinity) : visitSortKey(one.standing)));
  }, [index, lastDays, kind, today, nearTo]);
  const failed = properties.error ? properties : visits;
  return { data, error: failed.error, retry: failed.retry };
}
