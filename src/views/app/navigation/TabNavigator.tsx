import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HistoryScreen } from '../../history/HistoryScreen';
import { InsightsScreen } from '../../insights/InsightsScreen';
import type { TabParams } from '../../routes/routeParams';
import { TodayScreen } from '../../today/TodayScreen';
import { ReminderResponder } from '../../treatment/reminders/ReminderResponder';
import { MoreScreen } from '../more/MoreScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
        <Tabs.Screen name="Insights" getComponent={() => InsightsScreen} />
        <Tabs.Screen name="More" getComponent={() => MoreScreen} />
      </Tabs.Navigator>
      <ReminderResponder />
    </>
  );
}
