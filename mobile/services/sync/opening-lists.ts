import { daysOfMonth, upcomingMoveWindow } from '@genba/contract';
import type { Source } from '@/services/cache/cache';
import { homeSource, keptWeeks, pagedSource, wholeSource } from '@/services/cache/sources';

export { weekOf } from '@/services/cache/sources';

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
    ...keptWeeks(today),
    pagedSource('repairs', { status: 'open' }),
    pagedSource('reports', daysOfMonth(today.slice(0, 7))),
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
