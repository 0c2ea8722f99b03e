import type { NavigatorScreenParams } from '@react-navigation/native';

/** A disk, container or VM. */
export interface RecordReference {
  serverId: string;
  name: string;
}

export type ListTab = 'Storage' | 'Containers' | 'Vms';

/** A list tab's parameter is the record chosen for its detail pane. */
export type TabRoutes = Record<ListTab, RecordReference | undefined> & {
  Dashboard: undefined;
  Alerts: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  ServerForm: { serverId?: string; intent?: 'test' | 'agent' };
  Network: undefined;
  DiskDetail: RecordReference;
  ParityHistory: undefined;
  Shares: undefined;
  ContainerDetail: RecordReference;
  ContainerLogs: RecordReference;
  VmDetail: RecordReference;
  Settings: undefined;
  AlertRules: { serverId: string };
  Licences: undefined;
};

export type RouteName = keyof StackRoutes | keyof TabRoutes;
