import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { InTab, TabBar } from '@/components/base/TabBar';
import type { TabParams } from '@/utils/routes';
import { BoardScreen } from './BoardScreen';
import { HomeScreen } from './HomeScreen';
import { PropertiesScreen } from './PropertiesScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { WorkScreen } from './WorkScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  return (
    <InTab value>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" getComponent={() => HomeScreen} />
        <Tab.Screen name="Properties" getComponent={() => PropertiesScreen} />
        <Tab.Screen name="Work" getComponent={() => WorkScreen} />
        <Tab.Screen name="Board" getComponent={() => BoardScreen} />
        <Tab.Screen name="Schedule" getComponent={() => ScheduleScreen} />
      </Tab.Navigator>
    </InTab>
  );
}
