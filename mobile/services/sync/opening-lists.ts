import { daysOfMonth } from '@genba/contract';
import type { Source } from '@/services/cache/cache';
import {
  homeSource,
  keptWeeks,
  pagedSource,
  upcomingSource,
  wholeSource,
} from '@/services/cache/sources';

export { weekOf } from '@/services/cache/sources';

/**
 * What the app keeps for offline use besides the properties' packs. A screen finds its list here
 * only if it asks with the very same filter.
 */
export function openingLists(today: string): Source<unknown>[] {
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
    upcomingSource('applications', today),
    pagedSource('move-outs', { open: true }),
    upcomingSource('move-outs', today),
    pagedSource('meter-readings', {}),
    pagedSource('posts', {}),
    pagedSource('notifications', {}),
  ];
}
