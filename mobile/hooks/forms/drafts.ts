import { CommonActions, StackActions, useRoute } from '@react-navigation/native';
import { createContext, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppNavigation, useIsInFront } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { confirm, showFailure } from '@/services/feedback';
import { correctionDraftName, type Draft } from '@/services/outbox/drafts';
import { tabPaths } from '@/utils/routes';

/** The name of the draft of the form that a component is in. */
export const DraftNameContext = createContext<string | undefined>(undefined);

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
  return ({ name, partOf = name, route }) =>
    navigation.dispatch(
      route.name in tabPaths
        ? CommonActions.navigate('Tabs', { screen: route.name, params: route.params })
        : StackActions.push(route.name, { ...route.params, draft: partOf }),
    );
}

/** Whether an outbox entry waits for a correction that was left unfinished. */
export function useIsBeingCorrected(entryId: string): boolean {
  const { state } = useWorkspace().drafts;
  return useStore(state, ({ drafts }) => correctionDraftName(entryId) in drafts);
}

/** Asks first, and resolves to whether the draft was discarded. `shown` tells what it holds. */
export function useDiscardDraft(): (name: string, shown?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  return async (name, shown) => {
    const question = { title: t('common.discardDraftQuestion'), action: t('common.discard') };
    if (!(await confirm({ ...question, message: shown, destructive: true }))) return false;
    drafts.discard(name).catch(showFailure);
    return true;
  };
}
