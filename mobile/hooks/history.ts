import { historyEntrySchema, limits, pageOf, type HistoryEntry } from '@genba/contract';
import { useCached, useOverlay, type Loadable } from '@/hooks/data/cached';

/** Who did what to a record, oldest first. A record that is still in the outbox has no history. */
export function useHistory(
  resource: 'repairs' | 'reports' | 'meter-readings',
  id: string,
): Loadable<HistoryEntry[]> {
  const isUnsent = useOverlay().isUnsent(resource, id);
  const path = `/${resource}/${encodeURIComponent(id)}/history`;
  const { data, error, retry } = useCached(
    {
      key: ['history', resource, id],
      topics: [resource],
      fetch: (api) => api.get(path, pageOf(historyEntrySchema), { limit: limits.pageSize }),
    },
    !isUnsent,
  );
  return { data: isUnsent ? [] : data?.items, error, retry };
}
