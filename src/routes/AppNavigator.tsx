import {
  DefaultTheme,
  NavigationContainer,
  type RouteProp,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';

import { SheetHost, useSheet } from 'src/components/common';
import { AlertRulesScreen } from 'src/components/screens/AlertRules';
import { ContainerDetailScreen } from 'src/components/screens/ContainerDetail';
import { ContainerLogsScreen } from 'src/components/screens/ContainerLogs';
import { DiskDetailScreen } from 'src/components/screens/DiskDetail';
import { LicencesScreen } from 'src/components/screens/Licences';
import { NetworkScreen } from 'src/components/screens/Network';
import { ParityHistoryScreen } from 'src/components/screens/ParityHistory';
import { ServerFormScreen } from 'src/components/screens/ServerForm';
import { SettingsScreen } from 'src/components/screens/Settings';
import { SharesScreen } from 'src/components/screens/Shares';
import { VmDetailScreen } from 'src/components/screens/VmDetail';
import { WelcomeScreen } from 'src/components/screens/Welcome';
import { useServers } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useOpenAlert } from 'src/hooks/useOpenAlert';
import { useDevice } from 'src/hooks/useServices';
import { useTheme } from 'src/theme';
import type { RouteName, StackRoutes } from 'src/types/navigation';

import { Scene } from './Scene';
import { ServerPolling } from './ServerPolling';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function HomeScreen() {
  return useServers().length > 0 ? <TabNavigator /> : <WelcomeScreen />;
}

function renderScreenLayout({
  route,
  children,
}: {
  route: RouteProp<StackRoutes>;
  children: ReactElement;
}) {
  // Home holds the tab navigator, which must exist as soon as the stack does.
  return route.name === 'Home' ? children : <Scene>{children}</Scene>;
}

const StackNavigator = memo(() => (
  <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="ServerForm" component={ServerFormScreen} />
    <Stack.Screen name="Network" component={NetworkScreen} />
    <Stack.Screen name="DiskDetail" component={DiskDetailScreen} />
    <Stack.Screen name="ParityHistory" component={ParityHistoryScreen} />
    <Stack.Screen name="Shares" component={SharesScreen} />
    <Stack.Screen name="ContainerDetail" component={ContainerDetailScreen} />
    <Stack.Screen name="ContainerLogs" component={ContainerLogsScreen} />
    <Stack.Screen name="VmDetail" component={VmDetailScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="AlertRules" component={AlertRulesScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </Stack.Navigator>
));

/** The notifier holds a press until this is mounted, which is after the lock has been passed. */
function NotificationPressHandler() {
  const { notifier } = useDevice();
  const openAlert = useOpenAlert();
  const { closeSheet } = useSheet();
  useEffect(
    () =>
      notifier.subscribeToPresses(press => {
        // An open confirmation would cover the target, and may concern another server.
        closeSheet();
        openAlert(press);
      }),
    [notifier, closeSheet, openAlert],
  );
  return null;
}

export function AppNavigator({ isCovered }: { isCovered: boolean }) {
  const { mode, page } = useTheme();
  const { isRightToLeft } = useLocalizer();
  const containerRef = useNavigationContainerRef<StackRoutes>();
  const [routeName, setRouteName] = useState<RouteName>();
  // The new screen is drawn before its polling starts.
  const updateRouteName = () =>
    requestAnimationFrame(() =>
      setRouteName(containerRef.current?.getCurrentRoute()?.name as RouteName),
    );
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [mode, page],
  );
  return (
    <NavigationContainer
      ref={containerRef}
      theme={navigationTheme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <SheetHost>
        <StackNavigator />
        {routeName && !isCovered && <NotificationPressHandler />}
      </SheetHost>
      {routeName && <ServerPolling routeName={routeName} />}
    </NavigationContainer>
  );
}
