import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ErrorBoundary, Screen } from 'src/components/common';
import { AlertsScreen } from 'src/components/screens/Alerts';
import { ContainersScreen } from 'src/components/screens/Containers';
import { DashboardScreen } from 'src/components/screens/Dashboard';
import { useNotificationPrompt } from 'src/components/screens/NotificationPrompt';
import { ServerHeader } from 'src/components/screens/ServerSwitcher';
import { StorageScreen } from 'src/components/screens/Storage';
import { VmsScreen } from 'src/components/screens/Vms';
import { useLayout } from 'src/hooks/useLayout';
import type { TabRoutes } from 'src/types/navigation';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <>
      <ServerHeader />
      <ErrorBoundary>{children}</ErrorBoundary>
    </>
  );
}

export function TabNavigator() {
  const tabBarPosition = useLayout().isTablet ? 'left' : 'bottom';
  useNotificationPrompt();
  return (
    <Screen>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, freezeOnBlur: true, tabBarPosition }}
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
