import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readContainerLogs } from 'src/monitoring/logs';
import type { Container } from 'src/types/records';
import { SECOND_MS } from 'src/utils/time';

import { QUERY_KEYS } from './queryClient';
import { useActiveServerId, useIsOnline } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useServices } from './useServices';

const FOLLOW_INTERVAL_MS = 5 * SECOND_MS;

/** Logs can hold secrets, so they stay in memory and never reach the store. */
export function useContainerLogs(container: Container, isFollowing: boolean) {
  const services = useServices();
  const serverId = useActiveServerId();
  const isForeground = useLifecycle() !== 'background';
  return useQuery({
    queryKey: QUERY_KEYS.extra(serverId, 'logs', container.id),
    queryFn: () => readContainerLogs(services, serverId, container),
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
    refetchInterval: isFollowing && isForeground && FOLLOW_INTERVAL_MS,
  });
}
