import {
  dayAt,
  sortedBy,
  upcomingMoveWindow,
  type Application,
  type Home,
  type MoveOut,
  type ScheduleEvent,
} from '@genba/contract';
import { useCached, useOverlay, type Loadable } from '@/hooks/data/cached';
import { useToday } from '@/hooks/formats';
import { useAccount } from '@/hooks/workspace';
import type { Cached } from '@/services/cache/entry-store';
import { belongsInList } from '@/services/cache/list-rules';
import { homeSource, pagedSource } from '@/services/cache/sources';
import { distinct } from './counts';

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

type Move = Application | MoveOut;

const MOVES_SHOWN = 5;
const dayOf = (move: Move): string => ('moveInDate' in move ? move.moveInDate : move.moveOutDate);

export interface UpcomingMoves {
  soonest: Move[];
  /** Null for an answer from an earlier day, whose 14 days were other days. */
  totals: Home['moveCounts'] | null;
}

export function useUpcomingMoves({ value: home, tick }: Cached<Home>): UpcomingMoves {
  const [overlay, today] = [useOverlay(), useToday()];
  const isOutdated = dayAt(tick, useAccount().company.timeZone) < today;
  const openIn = useCached(pagedSource('applications', { open: true }), isOutdated);
  const openOut = useCached(pagedSource('move-outs', { open: true }), isOutdated);
  const answered = [
    ...overlay.list('applications', {}, home.moveIns, tick),
    ...overlay.list('move-outs', {}, home.moveOuts, tick),
  ];
  if (!isOutdated) {
    return { soonest: sortedBy(answered, dayOf).slice(0, MOVES_SHOWN), totals: home.moveCounts };
  }
  const { from, to } = upcomingMoveWindow(today);
  const moves = distinct<Move>([
    ...answered,
    ...overlay.list('applications', {}, openIn.data?.items ?? [], openIn.tick),
    ...overlay.list('move-outs', {}, openOut.data?.items ?? [], openOut.tick),
  ]).filter((move) => dayOf(move) >= from && dayOf(move) <= to);
  return { soonest: sortedBy(moves, dayOf).slice(0, MOVES_SHOWN), totals: null };
}
