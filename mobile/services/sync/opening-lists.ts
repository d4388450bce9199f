import { addDays, startOfWeek, upcomingMoveWindow, type DayRange } from '@genba/contract';
import type { Source } from '@/services/cache/cache';
import { homeSource, pagedSource, wholeSource } from '@/services/cache/sources';

export function weekOf(day: string): DayRange {
  const from = startOfWeek(day);
  return { from, to: addDays(from, 6) };
}

/**
 * What the app keeps for offline use besides the properties' packs. A screen finds its list here
 * only if it asks with the very same filter.
 */
export function openingLists(today: string): Source<unknown>[] {
  const upcoming = { open: true, ...upcomingMoveWindow(today) };
  return [
    homeSource(today),
    wholeSource('properties', {}),
    wholeSource('members', {}),
    wholeSource('templates', {}),
    wholeSource('last-visits', {}),
    wholeSource('events', weekOf(today)),
    wholeSource('events', weekOf(addDays(today, 7))),
    pagedSource('repairs', { status: 'open' }),
    pagedSource('renewals', {}),
    pagedSource('applications', { open: true }),
    pagedSource('applications', { needsAction: true }),
    pagedSource('applications', upcoming),
    pagedSource('move-outs', { open: true }),
    pagedSource('move-outs', upcoming),
    pagedSource('meter-readings', {}),
    pagedSource('posts', {}),
    pagedSource('notifications', {}),
  ];
}
