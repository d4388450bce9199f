import type { Resource } from '@genba/contract';
import { NavigationContext } from '@react-navigation/native';
import { hashKey, useQuery } from '@tanstack/react-query';
import { use, useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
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

/**
 * Given `resources`, it changes only with those, and must be asked about no others. A covered screen
 * catches up when it is shown again, not at every step of every upload.
 */
export function useOverlay(resources?: readonly Resource[]): Overlay {
  const { overlay } = useWorkspace();
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        overlay.subscribe(() => (screen?.isFocused() ?? true) && notify()),
        screen?.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [overlay, screen],
  );
  const last = useRef<{ shown: Overlay; checked: Overlay; topic: string | undefined }>(null);
  return useSyncExternalStore(subscribe, () => {
    const [{ current }, topic] = [overlay.getState(), resources?.join()];
    const known = last.current?.topic === topic ? last.current : null;
    if (known?.checked === current) return known.shown;
    const shown = resources && known?.shown.agreesWith(current, resources) ? known.shown : current;
    last.current = { shown, checked: current, topic };
    return shown;
  });
}
