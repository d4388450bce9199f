import { historyEntrySchema, limits, pageOf, type HistoryEntry } from '@genba/contract';
import { useQuery } from '@tanstack/react-query';
import { useOrigin } from '@/hooks/data/records';
import type { Loadable } from '@/hooks/data/selection';
import { useWorkspace } from '@/hooks/workspace';

/** Who did what to a record, oldest first. A record that is still in the outbox has no history. */
export function useHistory(
  resource: 'repairs' | 'reports' | 'meter-readings',
  id: string,
): Loadable<HistoryEntry[]> {
  const { api } = useWorkspace();
  const origin = useOrigin(resource, id);
  const path = `/${resource}/${encodeURIComponent(id)}/history`;
  const { data, error, refetch } = useQuery({
    queryKey: [resource, 'history', id],
    queryFn: () => api.get(path, pageOf(historyEntrySchema), { limit: limits.pageSize }),
    enabled: origin !== undefined && origin !== 'phone',
  });
  return { data: origin === 'phone' ? [] : data?.items, error, retry: () => void refetch() };
}
