import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/navigation';
import { confirm } from '@/services/feedback';

/** While something would be lost, asks before the screen is left by any button or gesture. */
export function useAskBeforeLeaving(wouldLose: boolean, isFinished: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  usePreventRemove(wouldLose, ({ data: { action } }) => {
    if (isFinished()) return navigation.dispatch(action);
    const question = {
      title: t('common.leaveQuestion'),
      action: t('common.leave'),
      destructive: true,
    };
    void confirm(question).then((leave) => leave && navigation.dispatch(action));
  });
}
