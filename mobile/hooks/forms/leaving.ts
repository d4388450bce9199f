import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '@/hooks/navigation';
import { confirmLeaving } from '@/services/feedback';

/** While something would be lost, asks before the screen is left by any button or gesture. */
export function useAskBeforeLeaving(wouldLose: boolean, isFinished?: () => boolean): void {
  const navigation = useAppNavigation();
  usePreventRemove(wouldLose, ({ data: { action } }) => {
    if (isFinished?.()) return navigation.dispatch(action);
    void confirmLeaving().then((leave) => leave && navigation.dispatch(action));
  });
}
