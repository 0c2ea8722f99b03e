import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { refreshAgent } from 'src/monitoring/agent';
import { readContainerLogs } from 'src/monitoring/logs';
import type { Container } from 'src/types/records';
import { SECOND_MS } from 'src/utils/time';

import { QUERY_KEYS } from './queryClient';
import { useActiveServerId } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useIsConnected } from './useServerPolling';
import { useServices } from './useServices';

const FOLLOW_INTERVAL_MS = 5 * SECOND_MS;

/** Logs can hold secrets, so they stay in memory and never reach the store. */
export function useContainerLogs(container: Container, isFollowing: boolean) {
  const services = useServices();
  const serverId = useActiveServerId();
  const isForeground = useLifecycle() !== 'background';
  // A tablet's detail pane stays mounted behind the other tabs.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: QUERY_KEYS.extra(serverId, 'logs', container.id),
    async queryFn() {
      const logs = await readContainerLogs(services, serverId, container);
      if (!logs) {
        // The notice gives the agent's status as the reason.
        await refreshAgent(services, serverId, []);
      }
      return logs && { ...logs, fetchedAt: services.device.clock.now() };
    },
    enabled: useIsConnected() && isForeground && isFocused,
    placeholderData: keepPreviousData,
    refetchInterval: isFollowing && FOLLOW_INTERVAL_MS,
  });
}
