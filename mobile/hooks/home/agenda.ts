import {
  addDays,
  daysOfEvent,
  sortedBy,
  upcomingMoveWindow,
  type Application,
  type Home,
  type MoveOut,
  type ScheduleEvent,
} from '@genba/contract';
import { useCached, useOverlay } from '@/hooks/data/cached';
import { useToday } from '@/hooks/formats';
import { useAccount } from '@/hooks/workspace';
import type { Cached } from '@/services/cache/entry-store';
import { pagedSource, wholeSource } from '@/services/cache/sources';
import { weekOf } from '@/services/sync/opening-lists';
import { distinct } from './counts';

/** The user's own events on a day. Null when the phone cannot know them. */
export function useOwnEvents(
  { value: home, tick }: Cached<Home>,
  day: string,
): ScheduleEvent[] | null {
  const [overlay, { user, company }] = [useOverlay(), useAccount()];
  // An answer from an earlier day stops short of this one, but the kept week does not.
  const isAnswered = day >= home.today && day <= addDays(home.today, 1);
  const week = useCached(wholeSource('events', weekOf(day)), !isAnswered);
  const events = isAnswered ? home.events : week.data?.items;
  if (!events) return null;
  const isWanted = (event: ScheduleEvent): boolean => {
    const { from, to } = daysOfEvent(event, company.timeZone);
    return from <= day && day <= to;
  };
  return overlay
    .list('events', {}, events, isAnswered ? tick : week.tick)
    .filter((event) => event.assigneeId === user.id && isWanted(event));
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
  const isOutdated = home.today < today;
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
