import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import MenuScreen from '../screens/MenuScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TonightScreen from '../screens/TonightScreen';
import WeekScreen from '../screens/WeekScreen';
import TabBar from './TabBar';
import TabStoreProvider from './TabStoreProvider';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderTab({ children }: { children: ReactElement }) {
  return <TabStoreProvider>{children}</TabStoreProvider>;
}

export default function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTab}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Tonight" component={TonightScreen} />
      <Tabs.Screen name="Week" component={WeekScreen} />
      <Tabs.Screen name="Menu" component={MenuScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
