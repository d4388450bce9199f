import type { FilterOf, Page, RecordOf, Resource } from '@genba/contract';
import { hashKey } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useWorkspace } from '@/hooks/workspace';
import type { Source } from '@/services/cache/cache';
import type { Shown } from '@/services/cache/overlay';
import { fetchPage, pagedSource, recordSource, wholeSource } from '@/services/cache/sources';
import { useCached, useOverlay, type Loadable } from './cached';

function useListSource<Name extends Resource>(
  source: Source<Page<RecordOf<Name>>>,
  resource: Name,
  filter: FilterOf<Name>,
  enabled: boolean,
): Loadable<Shown<Name>[]> & { nextCursor: string | null } {
  const overlay = useOverlay([resource]);
  const { data, tick, error, retry } = useCached(source, enabled);
  const filterKey = hashKey([filter]);
  const items = useMemo(() => {
    const [sameFilter] = JSON.parse(filterKey) as [FilterOf<Name>];
    const shown = overlay.list(resource, sameFilter, data?.items ?? [], tick);
    // Pending work shows even when the list itself was never fetched.
    return data || shown.length > 0 || !enabled ? shown : undefined;
  }, [overlay, resource, filterKey, data, tick, enabled]);
  return { data: items, error, retry, nextCursor: data?.nextCursor ?? null };
}

/** A whole list, for those that are short or searched on the phone. Disabled, it is just the pending work. */
export function useAllRecords<Name extends Resource>(
  resource: Name,
  filter: FilterOf<Name>,
  enabled = true,
): Loadable<Shown<Name>[]> {
  return useListSource(wholeSource(resource, filter), resource, filter, enabled);
}

export interface PagedList<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
  /** Why the next page did not come. */
  moreError: unknown;
  /** Changes with the filter. */
  subject: string;
}

/** A list that grows as it is scrolled. */
export function usePagedRecords<Name extends Resource>(
  resource: Name,
  filter: FilterOf<Name>,
  enabled = true,
): PagedList<Shown<Name>> {
  const { api, cache } = useWorkspace();
  const source = pagedSource(resource, filter);
  const { nextCursor, ...list } = useListSource(source, resource, filter, enabled);
  const requested = useRef<string | null>(null);
  const [failed, setFailed] = useState<{ cursor: string; error: unknown }>();

  async function appendPage(cursor: string): Promise<void> {
    const page = await fetchPage(api, resource, { ...filter, cursor });
    const current = cache.inMemory(source);
    if (current?.value.nextCursor !== cursor) return;
    const known = new Set(current.value.items.map((item) => item.id));
    const items = [...current.value.items, ...page.items.filter((item) => !known.has(item.id))];
    cache.queries.setQueryData(source.key, { ...current, value: { ...page, items } });
  }

  function loadMore(): void {
    if (!nextCursor || requested.current === nextCursor) return;
    requested.current = nextCursor;
    setFailed(undefined);
    appendPage(nextCursor)
      .catch((error: unknown) => setFailed({ cursor: nextCursor, error }))
      .finally(() => (requested.current = null));
  }

  return {
    ...list,
    hasMore: nextCursor !== null,
    loadMore,
    moreError: failed?.cursor === nextCursor ? failed.error : undefined,
    subject: hashKey([filter]),
  };
}

/** One record, whether it is pending, fetched, or only known from a list. */
export function useRecord<Name extends Resource>(
  resource: Name,
  id: string | undefined,
): Loadable<Shown<Name>> {
  const overlay = useOverlay([resource]);
  const enabled = id !== undefined && !overlay.isUnsent(resource, id);
  const { data, tick, error, retry } = useCached(recordSource(resource, id ?? ''), enabled);
  const record = useMemo(
    () => (id === undefined ? undefined : overlay.record(resource, id, data, tick)),
    [overlay, resource, id, data, tick],
  );
  return { data: record, error, retry };
}
