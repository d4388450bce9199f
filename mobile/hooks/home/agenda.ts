import { dayAt, sortedBy, type Home, type ScheduleEvent } from '@genba/contract';
import { useCached, useOverlay, type Loadable } from '@/hooks/data/cached';
import { useToday } from '@/hooks/formats';
import { useAccount } from '@/hooks/workspace';
import type { Cached } from '@/services/cache/entry-store';
import { belongsInList } from '@/services/cache/list-rules';
import { dayOfMove, homeSource, upcomingSource, type Move } from '@/services/cache/sources';

export function useHomeAnswer(): Loadable<Cached<Home>> {
  const { data, tick, error, retry } = useCached(homeSource(useToday()));
  return { data: data && { value: data, tick }, error, retry };
}

/** The user's own events on a day. */
export function useOwnEvents({ value: home, tick }: Cached<Home>, day: string): ScheduleEvent[] {
  const account = useAccount();
  const filter = { from: day, to: day, assigneeIds: [account.user.id] };
  const answered = home.events.filter((event) => belongsInList('events', event, filter, account));
  return useOverlay().list('events', filter, answered, tick);
}

const MOVES_SHOWN = 5;

export interface UpcomingMoves {
  soonest: Move[];
  /** Null for an answer from an earlier day, whose 14 days were other days. */
  totals: Home['moveCounts'] | null;
}

export function useUpcomingMoves({ value: home, tick }: Cached<Home>): UpcomingMoves {
  const [overlay, today] = [useOverlay(), useToday()];
  const isOutdated = dayAt(tick, useAccount().company.timeZone) < today;
  const ins = useCached(upcomingSource('applications', today), isOutdated);
  const outs = useCached(upcomingSource('move-outs', today), isOutdated);
  const [moveIns, moveOuts] = isOutdated
    ? [ins.data?.items ?? [], outs.data?.items ?? []]
    : [home.moveIns, home.moveOuts];
  const moves = [
    ...overlay.list('applications', {}, moveIns, isOutdated ? ins.tick : tick),
    ...overlay.list('move-outs', {}, moveOuts, isOutdated ? outs.tick : tick),
  ];
  return {
    soonest: sortedBy(moves, dayOfMove).slice(0, MOVES_SHOWN),
    totals: isOutdated ? null : home.moveCounts,
  };
}
