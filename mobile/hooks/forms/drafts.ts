import { useCallback, useSyncExternalStore } from 'react';
import { useIsInFront } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import type { Draft } from '@/services/outbox/drafts';

/** Every draft, by name. A screen under a form catches up when it shows again, not at each keystroke. */
export function useDrafts(): Record<string, Draft> {
  const { state } = useWorkspace().drafts;
  const isInFront = useIsInFront();
  const subscribe = useCallback(
    (notify: () => void) => (isInFront ? state.subscribe(notify) : () => {}),
    [state, isInFront],
  );
  return useSyncExternalStore(subscribe, () => state.getState().drafts);
}
