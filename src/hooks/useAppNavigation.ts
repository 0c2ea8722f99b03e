import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';

import type { ListTab, RecordReference, StackRoutes, TabRoutes } from 'src/types/navigation';

import { useActiveServerId } from './useAppStore';
import { useLayout } from './useLayout';

const DETAIL_ROUTES = {
  Storage: 'DiskDetail',
  Containers: 'ContainerDetail',
  Vms: 'VmDetail',
} as const;

type AppNavigation = NavigationProp<StackRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof StackRoutes>(): StackRoutes[Name] {
  return useRoute().params as StackRoutes[Name];
}

/** Closes every screen above the tabs. */
export function openTab(navigation: AppNavigation, tab: keyof TabRoutes, record?: RecordReference) {
  const params = { screen: tab, params: record } as StackRoutes['Home'];
  navigation.navigate('Home', params, { pop: true });
}

/** Shows a record in its tab's detail pane on a tablet, and on a screen of its own on a phone. */
export function useOpenRecord() {
  const navigation = useAppNavigation();
  const { isTablet } = useLayout();
  return useCallback(
    (tab: ListTab, record: RecordReference) =>
      isTablet ? openTab(navigation, tab, record) : navigation.navigate(DETAIL_ROUTES[tab], record),
    [navigation, isTablet],
  );
}

/** The record in this tab's detail pane: the chosen one, else `firstName`. None on a phone. */
export function useListSelection(tab: ListTab, firstName: string | undefined) {
  const serverId = useActiveServerId();
  const { params } = useRoute<RouteProp<TabRoutes, ListTab>>();
  const openRecord = useOpenRecord();
  const chosenName = params?.serverId === serverId ? params.name : firstName;
  return {
    selectedName: useLayout().isTablet ? chosenName : undefined,
    selectName: useCallback(
      (name: string) => openRecord(tab, { serverId, name }),
      [openRecord, tab, serverId],
    ),
  };
}
