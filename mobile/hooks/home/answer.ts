import { addDays, type Home } from '@genba/contract';
import { useQuery } from '@tanstack/react-query';
import { useCached, type Loadable } from '@/hooks/data/cached';
import { useWorkspace } from '@/hooks/workspace';
import type { Cache } from '@/services/cache/cache';
import type { Cached } from '@/services/cache/entry-store';
import { homeSource } from '@/services/cache/sources';

/** A session lasts this long unused, so no older answer can be wanted. */
const DAYS_LOOKED_BACK = 30;

async function latestBefore(cache: Cache, today: string): Promise<Cached<Home> | null> {
  for (let back = 1; back <= DAYS_LOOKED_BACK; back++) {
    const kept = await cache.peek(homeSource(addDays(today, -back)));
    if (kept) return kept;
  }
  return null;
}

/** Today's answer from the server or, until there is one, the last that the phone kept. */
export function useHomeAnswer(today: string): Loadable<Cached<Home>> {
  const { cache } = useWorkspace();
  const { data, tick, error, retry } = useCached(homeSource(today));
  const earlier = useQuery({
    queryKey: ['earlier-home', today],
    queryFn: () => latestBefore(cache, today),
    enabled: !data,
  });
  if (data) return { data: { value: data, tick }, error, retry };
  return { data: earlier.data ?? undefined, error: earlier.isPending ? null : error, retry };
}
