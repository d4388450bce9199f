// The libraries' web views take a covered screen's size away, upon which its list loses its place
// and draws every row. They also leave the other tabs to the keyboard. These only hide a screen.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scene } from './elements';

interface ScenesProps {
  routes: { key: string }[];
  shownKey: string | undefined;
  descriptors: Record<string, { render(): ReactNode }>;
}

function Scenes({ routes, shownKey, descriptors }: ScenesProps): ReactNode {
  return (
    <div className="box" style={{ flex: 1 }}>
      {routes.map(({ key }) => (
        <Scene key={key} shown={key === shownKey}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </div>
  );
}

function StackNavigator(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const shownKey = state.routes[state.index]?.key;
  return (
    <NavigationContent>
      <Scenes routes={state.routes} shownKey={shownKey} descriptors={descriptors} />
    </NavigationContent>
  );
}

interface TabNavigatorProps {
  tabBar: (props: BottomTabBarProps) => ReactNode;
  children: ReactNode;
}

function TabNavigator({ tabBar, ...props }: TabNavigatorProps): ReactNode {
  const { NavigationContent, ...built } = useNavigationBuilder(TabRouter, props);
  const { state, descriptors } = built as unknown as BottomTabBarProps;
  const shownKey = state.routes[state.index]?.key ?? '';
  const [loaded, setLoaded] = useState([shownKey]);
  const wanted = [shownKey, ...state.preloadedRouteKeys].filter((key) => !loaded.includes(key));
  if (wanted.length > 0) setLoaded([...loaded, ...wanted]);
  const routes = state.routes.filter(({ key }) => loaded.includes(key));
  return (
    <NavigationContent>
      <Scenes routes={routes} shownKey={shownKey} descriptors={descriptors} />
      {tabBar({ ...(built as unknown as BottomTabBarProps), insets: useSafeAreaInsets() })}
    </NavigationContent>
  );
}

export const createNativeStackNavigator: unknown = createNavigatorFactory(StackNavigator);
export const createBottomTabNavigator: unknown = createNavigatorFactory(TabNavigator);
