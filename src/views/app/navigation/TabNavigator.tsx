import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HistoryScreen } from '../../history/HistoryScreen';
import type { TabParams } from '../../routes/routeParams';
import { TodayScreen } from '../../today/TodayScreen';
import { ReminderResponder } from '../../treatment/reminders/ReminderResponder';
import { MoreScreen } from '../more/MoreScreen';
import { createLazyScreen } from './createLazyScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const InsightsScreen = createLazyScreen(async () => (await import('../../insights/InsightsScreen')).InsightsScreen);

export function TabNavigator(): ReactNode {
  return (
    <>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
        <Tabs.Screen name="Insights" component={InsightsScreen} />
        <Tabs.Screen name="More" getComponent={() => MoreScreen} />
      </Tabs.Navigator>
      <ReminderResponder />
    </>
  );
}
