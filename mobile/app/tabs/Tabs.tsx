import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '@/components/base';
import { tapFeedback } from '@/services/device/haptics';
import { textSize, usePalette } from '@/theme';
import type { TabParams } from '@/utils/routes';
import { BoardScreen } from './BoardScreen';
import { HomeScreen } from './HomeScreen';
import { PropertiesScreen } from './PropertiesScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { WorkScreen } from './WorkScreen';

const Tab = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 58;

const tabs: [keyof TabParams, ComponentType, chosen: IconName, other: IconName][] = [
  ['Home', HomeScreen, 'home', 'home-outline'],
  ['Properties', PropertiesScreen, 'business', 'business-outline'],
  ['Work', WorkScreen, 'clipboard', 'clipboard-outline'],
  ['Board', BoardScreen, 'chatbubbles', 'chatbubbles-outline'],
  ['Schedule', ScheduleScreen, 'calendar', 'calendar-outline'],
];

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { textSoft } = usePalette();
  // A label may reach into its tab's padding, which a narrow phone needs for English.
  const tabWidth = useWindowDimensions().width / tabs.length;
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: tapFeedback }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: textSoft,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontSize: textSize.xs,
          lineHeight: 16,
          width: tabWidth,
          maxWidth: tabWidth,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {tabs.map(([name, component, chosen, other]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused, color }) => (
              <Ionicons name={focused ? chosen : other} size={24} color={color} aria-hidden />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
