import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from 'src/components/common';
import { AlertsScreen } from 'src/components/screens/Alerts';
import { ContainersScreen } from 'src/components/screens/Containers';
import { DashboardScreen } from 'src/components/screens/Dashboard';
import { useNotificationPrompt } from 'src/components/screens/NotificationPrompt';
import { ServerHeader } from 'src/components/screens/ServerSwitcher';
import { StorageScreen } from 'src/components/screens/Storage';
import { VmsScreen } from 'src/components/screens/Vms';
import { useActiveServerId } from 'src/hooks/useAppStore';
import { useLayout } from 'src/hooks/useLayout';
import type { TabRoutes } from 'src/types/navigation';

import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Remounts a tab when the active server changes, except Alerts, which lists every server. */
function TabScene({ tab, children }: { tab: keyof TabRoutes; children: ReactElement }) {
  const serverId = useActiveServerId();
  return <Scene key={tab === 'Alerts' ? tab : serverId}>{children}</Scene>;
}

function renderScreenLayout({
  route,
  children,
}: {
  route: RouteProp<TabRoutes>;
  children: ReactElement;
}) {
  return <TabScene tab={route.name}>{children}</TabScene>;
}

export function TabNavigator() {
  const tabBarPosition = useLayout().isTablet ? 'left' : 'bottom';
  useNotificationPrompt();
  return (
    <Screen>
      <ServerHeader />
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        <Tabs.Screen name="Dashboard" component={DashboardScreen} />
        <Tabs.Screen name="Storage" component={StorageScreen} />
        <Tabs.Screen name="Containers" component={ContainersScreen} />
        <Tabs.Screen name="Vms" component={VmsScreen} />
        <Tabs.Screen name="Alerts" component={AlertsScreen} />
      </Tabs.Navigator>
    </Screen>
  );
}
