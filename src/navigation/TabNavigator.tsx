import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { IncomingShareListener } from '../screens/review/IncomingShareListener';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';
import { useHideToastOnPush } from './useHideToastOnPush';
import { useSettingsWarning } from './useSettingsWarning';
import { useWeekDeepLink } from './useWeekDeepLink';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  useWeekDeepLink();
  useSettingsWarning();
  useHideToastOnPush();

  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Week" component={WeekScreen} />
        <Tab.Screen name="Inbox" component={InboxScreen} />
        <Tab.Screen name="Family" component={FamilyScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <IncomingShareListener />
    </>
  );
}
