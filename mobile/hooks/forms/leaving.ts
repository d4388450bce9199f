import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { confirm, confirmLeaving, showFailure } from '@/services/feedback';

/** While something would be lost, asks before the screen is left by any button or gesture. */
export function useAskBeforeLeaving(wouldLose: boolean, isFinished?: () => boolean): void {
  const navigation = useAppNavigation();
  usePreventRemove(wouldLose, ({ data: { action } }) => {
    if (isFinished?.()) return navigation.dispatch(action);
    void confirmLeaving().then((leave) => leave && navigation.dispatch(action));
  });
}

/** An unfinished correction keeps its record from being sent, so the user is told on leaving it. */
export function useAskAboutCorrection(draftName: string | null): void {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const navigation = useAppNavigation();
  const isBegun = useStore(
    drafts.state,
    (state) => draftName !== null && draftName in state.drafts,
  );

  async function keepOrDiscard(): Promise<void> {
    if (draftName === null || !drafts.get(draftName)) return;
    const discards = await confirm({
      title: t('edits.unfinished.question'),
      message: t('edits.unfinished.effect'),
      action: t('edits.unfinished.discard'),
      decline: t('edits.unfinished.keep'),
      destructive: true,
    });
    if (discards) await drafts.discard(draftName).catch(showFailure);
  }

  usePreventRemove(isBegun, ({ data: { action } }) => {
    void keepOrDiscard().then(() => navigation.dispatch(action));
  });
}
