import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { usePushNotices } from '@/hooks/inbox/push';
import { useResumeAfterCamera } from '@/hooks/photos/resume';
import { navigationRef } from '@/hooks/navigation';
import { usePalette } from '@/theme';
import { stackPaths, tabPaths, type StackParams } from '@/utils/routes';
import { accountScreens } from './accounts';
import { SignInScreen } from './accounts/SignInScreen';
import { boardScreens } from './board';
import { caseScreens } from './cases';
import { coreScreens } from './core';
import { documentScreens } from './documents';
import { meterScreens } from './meters';
import { outboxScreens } from './outbox';
import { repairScreens } from './repairs';
import { reportScreens } from './reports';
import { requestScreens } from './requests';
import { scheduleScreens } from './schedule';
import { Tabs } from './tabs/Tabs';
import { WorkListScreen } from './tabs/WorkScreen';

const Stack = createNativeStackNavigator<StackParams>();

const screens = Object.entries({
  Tabs,
  WorkList: WorkListScreen,
  ...accountScreens,
  ...boardScreens,
  ...caseScreens,
  ...coreScreens,
  ...documentScreens,
  ...meterScreens,
  ...outboxScreens,
  ...repairScreens,
  ...reportScreens,
  ...requestScreens,
  ...scheduleScreens,
}) as [keyof StackParams, ComponentType][];

const { SignIn: signInPath, ...signedInPaths } = stackPaths;
const prefixes = ['genba://'];

const signedOutLinks: LinkingOptions<StackParams> = {
  prefixes,
  config: { path: 'app', screens: { SignIn: signInPath } },
};
const signedInLinks: LinkingOptions<StackParams> = {
  prefixes,
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { ...signedInPaths, Tabs: { screens: tabPaths } },
  },
};

/** A link to another record must not inherit the state of the screen that it lands on. */
function keyedByParams({
  route,
  children,
}: {
  route: Route<string>;
  children: ReactNode;
}): ReactElement {
  return (
    <Fragment key={route.name === 'Tabs' ? route.name : JSON.stringify(route.params)}>
      {children}
    </Fragment>
  );
}

interface NavigatorProps {
  linking: LinkingOptions<StackParams>;
  children: ReactNode;
}

function Navigator({ linking, children }: NavigatorProps): ReactNode {
  const { ground: background, card, line: border, primary, text } = usePalette();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card, border, primary, text },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={keyedByParams}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedOutNavigator(): ReactNode {
  return (
    <Navigator linking={signedOutLinks}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Navigator>
  );
}

export function SignedInNavigator(): ReactNode {
  usePushNotices();
  useResumeAfterCamera();
  return (
    <Navigator linking={signedInLinks}>
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
