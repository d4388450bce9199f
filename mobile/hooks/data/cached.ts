import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks/workspace';
import type { Source } from '@/services/cache/cache';
import type { Overlay } from '@/services/cache/overlay';

export interface Loadable<Value> {
  /** Undefined until there is something to show. */
  data: Value | undefined;
  /** Why the last fetch failed. There may be data all the same. */
  error: Error | null;
  retry: () => void;
}

/** An answer from the phone's cache, kept up to date. `tick` places it among the user's own writes. */
export function useCached<Value>(
  source: Source<Value>,
  enabled = true,
): Loadable<Value> & { tick: number } {
  const { cache } = useWorkspace();
  const { data, error, refetch } = useQuery({ ...cache.queryOptions(source), enabled });
  const shownKey = data && hashKey(source.key);
  useEffect(() => {
    if (shownKey) void cache.entries.touch(shownKey, 'opened');
  }, [cache, shownKey]);
  return { data: data?.value, tick: data?.tick ?? 0, error, retry: () => void refetch() };
}

export function useOverlay(): Overlay {
  return useStore(useWorkspace().overlay, (overlay) => overlay.current);
}
