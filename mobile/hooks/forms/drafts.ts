import { StackActions, useRoute } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppNavigation, useIsInFront } from '@/hooks/navigation';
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

/** The name of the draft that the user tapped to get to this screen. */
export function useResumedDraftName(): string | undefined {
  const { draft }: { draft?: string } = useRoute().params ?? {};
  return draft;
}

/** Opens the screen of a draft, with that very draft in it. */
export function useResumeDraft(): (draft: Draft) => void {
  const navigation = useAppNavigation();
  return ({ name, route }) =>
    navigation.dispatch(StackActions.push(route.name, { ...route.params, draft: name }));
}
