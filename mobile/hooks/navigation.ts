import {
  createNavigationContainerRef,
  NavigationContext,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { StackParams } from '@/utils/routes';

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** For navigating from outside a screen, such as on a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

/** Goes back, or Home when the screen was opened by its URL. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs')),
    [navigation],
  );
}

/** Whether this component's screen is the one that shows. Outside any screen, it is. */
export function useIsInFront(): boolean {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [screen?.addListener('focus', notify), screen?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}
