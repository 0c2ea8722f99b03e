import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { AGENT_POLL_INTERVAL_MS, type AgentTopic, refreshAgent } from 'src/monitoring/agent';
import { getNextCheckDelayMs } from 'src/monitoring/backoff';
import { checkServer } from 'src/monitoring/check';
import { watchContainerUsage } from 'src/monitoring/containerUsage';
import { getNetworkReadDelayMs, refreshNetworkRate } from 'src/monitoring/networkCounters';
import { refreshPart } from 'src/monitoring/onDemandParts';
import { getSession, suspendSession } from 'src/monitoring/session';
import type { OnDemandPart } from 'src/networking/serverConnection';
import { setContainerUsage, updateCache } from 'src/store/slices';
import { MINUTE_MS } from 'src/utils/time';

import { QUERY_KEYS } from './queryClient';
import { useActiveSlice } from './useAppStore';
import { useServices } from './useServices';

const MIN_NETWORK_DELAY_MS = 250;
const ABSENT_UPS_INTERVAL_MS = 10 * MINUTE_MS;
const UNKNOWN_VM_LOAD = { cpuPct: null, assignedMemB: null, netRxB: null, netTxB: null };

/** What the screen in view needs beyond the routine check. */
export interface DataNeeds {
  containerDetails?: boolean;
  containerUsage?: boolean;
  networkDutyCycle?: number;
  part?: OnDemandPart;
  agentTopics?: AgentTopic[];
}

function useChecks(serverId: string, needsContainerDetails: boolean): void {
  const services = useServices();
  const refreshSec = useActiveSlice(slice => slice.server.refreshSec);
  const status = useActiveSlice(slice => slice.cache.connection.status);

  useEffect(() => {
    // An earlier answer says nothing about the network that the phone is on now.
    updateCache(services.store, serverId, ({ connection }) =>
      connection.status === 'online' ? { connection: { ...connection, status: 'unknown' } } : {},
    );
    return () => suspendSession(services, serverId);
  }, [services, serverId]);

  useQuery({
    queryKey: QUERY_KEYS.check(serverId),
    queryFn: async () => {
      await checkServer(services, serverId, {
        scope: needsContainerDetails ? 'containers' : 'routine',
      });
      return null;
    },
    refetchInterval: () =>
      status !== 'auth_failed' &&
      getNextCheckDelayMs(refreshSec, getSession(services, serverId).consecutiveFailureCount),
  });
}

/** The status alone does not tell: a background check reports online and keeps no connection. */
export function useIsConnected(): boolean {
  const services = useServices();
  return useActiveSlice(
    ({ server, cache }) =>
      cache.connection.status === 'online' && getSession(services, server.id).connection !== null,
  );
}

/** Reads ids and links as soon as a screen needs them, instead of at the next tick. */
function useContainerDetails(serverId: string, isEnabled: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (isEnabled) {
      void checkServer(services, serverId, { scope: 'containers' });
    }
  }, [services, serverId, isEnabled]);
}

function useContainerUsage(serverId: string, isEnabled: boolean): void {
  const services = useServices();
  const hasStream = useActiveSlice(slice => slice.cache.capabilities?.containerUsage);
  useEffect(
    () => (isEnabled && hasStream ? watchContainerUsage(services, serverId) : undefined),
    [services, serverId, isEnabled, hasStream],
  );
}

function useNetworkRate(serverId: string, dutyCycle: number | undefined): void {
  const services = useServices();
  const hasCounters = useActiveSlice(slice => slice.cache.capabilities?.networkCounters ?? false);
  const getDelayMs = () => getNetworkReadDelayMs(services, serverId, dutyCycle ?? 1);
  useQuery({
    queryKey: QUERY_KEYS.extra(serverId, 'network'),
    queryFn: async () => {
      // Also holds for a pull or a tab switch, which must not exceed the duty cycle.
      if (getDelayMs() === 0) {
        await refreshNetworkRate(services, serverId);
      }
      return null;
    },
    enabled: hasCounters && dutyCycle !== undefined,
    refetchInterval: () => Math.max(getDelayMs(), MIN_NETWORK_DELAY_MS),
  });
}

function usePart(serverId: string, part: OnDemandPart, neededPart: OnDemandPart | undefined): void {
  const services = useServices();
  const isAbsentUps = useActiveSlice(
    ({ cache }) => part === 'ups' && cache.parts.ups.state === 'ok' && cache.ups === null,
  );
  const intervalMs = isAbsentUps ? ABSENT_UPS_INTERVAL_MS : MINUTE_MS;
  useQuery({
    queryKey: QUERY_KEYS.extra(serverId, part),
    queryFn: async () => {
      await refreshPart(services, serverId, part);
      return null;
    },
    enabled: part === neededPart,
    staleTime: isAbsentUps ? intervalMs : 0,
    refetchInterval: intervalMs,
  });
}

function useAgent(serverId: string, topics: AgentTopic[] = []): void {
  const services = useServices();
  const hasAgent = useActiveSlice(slice => slice.server.agent !== null);
  const isTokenRefused = useActiveSlice(slice => slice.cache.agent?.status === 'bad_token');
  useQuery({
    queryKey: QUERY_KEYS.extra(serverId, 'agent', ...topics),
    queryFn: async () => {
      await refreshAgent(services, serverId, topics);
      return null;
    },
    enabled: hasAgent && topics.length > 0,
    refetchInterval: !isTokenRefused && AGENT_POLL_INTERVAL_MS,
  });
}

/** The agent's load figures have no time of their own, so they are dropped while it is not polled. */
function useAgentLoadExpiry(serverId: string, topics: AgentTopic[] = []): void {
  const { store } = useServices();
  const areContainersPolled = topics.includes('containers');
  const areVmsPolled = topics.includes('vms');
  useEffect(() => {
    if (!areContainersPolled) {
      setContainerUsage(store, serverId, []);
    }
  }, [store, serverId, areContainersPolled]);
  useEffect(() => {
    if (!areVmsPolled) {
      updateCache(store, serverId, ({ vmResources }) => ({
        vmResources: vmResources.map(resources => ({ ...resources, ...UNKNOWN_VM_LOAD })),
      }));
    }
  }, [store, serverId, areVmsPolled]);
}

/** Polls the active server for as long as the caller is mounted. Remount it for another server. */
export function useServerPolling(serverId: string, screenNeeds: DataNeeds): void {
  useChecks(serverId, screenNeeds.containerDetails ?? false);
  const needs = useIsConnected() ? screenNeeds : {};
  useContainerDetails(serverId, needs.containerDetails ?? false);
  useContainerUsage(serverId, needs.containerUsage ?? false);
  useNetworkRate(serverId, needs.networkDutyCycle);
  usePart(serverId, 'ups', needs.part);
  usePart(serverId, 'shares', needs.part);
  usePart(serverId, 'parityHistory', needs.part);
  useAgent(serverId, needs.agentTopics);
  useAgentLoadExpiry(serverId, needs.agentTopics);
}
