import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { InTab, TabBar } from '@/components/base/TabBar';
import { useTabsDrawnAhead } from '@/hooks/tabs-ahead';
import { createBottomTabNavigator } from '@/services/device/navigators';
import type { TabParams } from '@/utils/routes';
import { BoardScreen } from './BoardScreen';
import { HomeScreen } from './HomeScreen';
import { PropertiesScreen } from './PropertiesScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { WorkScreen } from './WorkScreen';

const Tab = createBottomTabNavigator<TabParams>();

function Bar(props: BottomTabBarProps): ReactNode {
  useTabsDrawnAhead(props.navigation);
  return <TabBar {...props} />;
}

export function Tabs(): ReactNode {
  return (
    <InTab value>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <Bar {...props} />}>
        <Tab.Screen name="Home" getComponent={() => HomeScreen} />
        <Tab.Screen name="Properties" getComponent={() => PropertiesScreen} />
        <Tab.Screen name="Work" getComponent={() => WorkScreen} />
        <Tab.Screen name="Board" getComponent={() => BoardScreen} />
        <Tab.Screen name="Schedule" getComponent={() => ScheduleScreen} />
      </Tab.Navigator>
    </InTab>
  );
}
