import {
  applicationNeedsAction,
  type FilterOf,
  type Home,
  type RecordOf,
  type Resource,
} from '@genba/contract';
import { useQueries } from '@tanstack/react-query';
import { useCached, useOverlay } from '@/hooks/data/cached';
import { useWorkspace } from '@/hooks/workspace';
import type { Cached } from '@/services/cache/entry-store';
import { pagedSource, recordSource } from '@/services/cache/sources';
import { distinct } from '@/utils/distinct';

export interface HomeCounts {
  openRepairs: number;
  urgentRepairs: number;
  applications: number;
  renewals: number;
}

/** `counted` is the server's count of the list's records that pass `test`. */
type Tally<Item> = (counted: number, test?: (record: Item) => boolean) => number;

/**
 * Counts a list with the user's own work in it. A list that the phone holds in full is counted as it
 * shows. For a longer one, the server's count at `tick` moves by what that work adds and takes away.
 */
function useTally<Name extends Resource>(
  resource: Name,
  filter: FilterOf<Name>,
  tick: number,
  alsoKnown: RecordOf<Name>[] = [],
): Tally<RecordOf<Name>> {
  const overlay = useOverlay();
  const { data: page, tick: pageTick } = useCached(pagedSource(resource, filter));
  const isWhole = page?.nextCursor === null;
  const known = isWhole ? page.items : distinct([...(page?.items ?? []), ...alsoKnown]);
  const shown = overlay.list(resource, filter, known, isWhole ? pageTick : tick);
  return (counted, test = () => true) =>
    shown.filter(test).length + (isWhole ? 0 : Math.max(0, counted - known.filter(test).length));
}

/** Counted applications whose tasks the user has toggled since. They may lie past the first page. */
function useToggledApplications(tick: number): RecordOf<'applications'>[] {
  const { cache } = useWorkspace();
  const ids = useOverlay()
    .newerThan('tasks', tick)
    .filter(({ record }) => record.parentType === 'application')
    .map(({ record }) => record.parentId);
  const queries = [...new Set(ids)].map((id) =>
    cache.queryOptions(recordSource('applications', id)),
  );
  return useQueries({ queries })
    .flatMap(({ data }) => data?.value ?? [])
    .filter(applicationNeedsAction);
}

export function useHomeCounts({ value: home, tick }: Cached<Home>): HomeCounts {
  const toggled = useToggledApplications(tick);
  const repairs = useTally('repairs', { status: 'open' }, tick);
  const applications = useTally('applications', { needsAction: true }, tick, toggled);
  const renewals = useTally('renewals', {}, tick);
  return {
    openRepairs: repairs(home.counts.openRepairs),
    urgentRepairs: repairs(home.urgentRepairs, ({ urgency }) => urgency === 'urgent'),
    applications: applications(home.counts.applications),
    renewals: renewals(home.counts.renewals),
  };
}
