import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useViewport } from '../components/use-viewport';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { BoostScreen } from '../screens/boost/BoostScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ListenScreen } from '../screens/listen/ListenScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from '../screens/routes';
import { renderScreenLayout } from './screen-layouts';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { isShort } = useViewport();
  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isShort ? 'left' : 'bottom',
      }}
    >
      <Tabs.Screen name="Listen" component={ListenScreen} />
      <Tabs.Screen name="Boost" component={BoostScreen} />
      <Tabs.Screen name="Alerts" component={AlertsScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
