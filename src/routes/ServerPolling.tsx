import { useActiveServerId } from 'src/hooks/useAppStore';
import { useLifecycle } from 'src/hooks/useLifecycle';
import { type DataNeeds, useServerPolling } from 'src/hooks/useServerPolling';
import { DUTY_CYCLES } from 'src/monitoring/networkCounters';
import type { RouteName } from 'src/types/navigation';

const CONTAINER_NEEDS: DataNeeds = {
  containerDetails: true,
  containerUsage: true,
  agentTopics: ['containers'],
};

const NEEDS_BY_ROUTE: Partial<Record<RouteName, DataNeeds>> = {
  Dashboard: {
    networkDutyCycle: DUTY_CYCLES.dashboard,
    part: 'ups',
    agentTopics: ['disks', 'network'],
  },
  Network: { networkDutyCycle: DUTY_CYCLES.networkScreen, agentTopics: ['network'] },
  Storage: { agentTopics: ['disks'] },
  DiskDetail: { agentTopics: ['disks'] },
  ParityHistory: { part: 'parityHistory' },
  Shares: { part: 'shares' },
  Containers: CONTAINER_NEEDS,
  ContainerDetail: CONTAINER_NEEDS,
  ContainerLogs: { containerDetails: true },
  Vms: { agentTopics: ['vms'] },
  VmDetail: { agentTopics: ['vms'] },
};

function Poller({ serverId, needs }: { serverId: string; needs: DataNeeds }) {
  useServerPolling(serverId, needs);
  return null;
}

/** Polls the active server for what the screen in view shows, and only in the foreground. */
export function ServerPolling({ routeName }: { routeName: RouteName }) {
  const serverId = useActiveServerId();
  const isForeground = useLifecycle() !== 'background';
  return serverId && isForeground ? (
    <Poller key={serverId} serverId={serverId} needs={NEEDS_BY_ROUTE[routeName] ?? {}} />
  ) : null;
}
