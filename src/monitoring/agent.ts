import {
  type AgentClient,
  createAgentClient,
  identifyAgent,
} from 'src/networking/agent/agentClient';
import { getSlice, setContainerUsage, updateCache } from 'src/store/slices';
import type { AgentStatus, VmResources } from 'src/types/agentRecords';
import type { CounterReading, Disk, Vm } from 'src/types/records';
import { isHttpsUrl, isLocalUrl } from 'src/utils/hosts';
import { SECOND_MS } from 'src/utils/time';

import { computeRate, getUnexpiredRateState, type RateState } from './rates';
import { getSampleRates, setLatestRates } from './samples';
import type { Services } from './services';
import { getSession } from './session';
import { mergeSmartResults } from './smart';

/** The agent serves from caches that it renews every 15 to 300 s by default. */
export const AGENT_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Logs wait for the agent before they fall back to the official API. */
const AGENT_TIMEOUT_MS = 5 * SECOND_MS;

export type AgentTopic = 'disks' | 'network' | 'containers' | 'vms';

interface AgentConnection {
  status: AgentStatus;
  cpuTempC: number | null;
  /** Null unless `status` is `ok`. */
  client: AgentClient | null;
}

/** Resolves to null when the server has no agent or is not connected. */
export async function connectToAgent(
  services: Services,
  serverId: string,
): Promise<AgentConnection | null> {
  const { connection, foregroundAbort } = getSession(services, serverId);
  const slice = getSlice(services.store, serverId);
  const address = slice?.server.agent;
  if (!connection || !address) {
    return null;
  }
  // Away from home, whatever answers at a local http address is not this agent.
  if (connection.route === 'away' && isLocalUrl(address.baseUrl) && !isHttpsUrl(address.baseUrl)) {
    return { status: 'unreachable', cpuTempC: null, client: null };
  }
  const options = { signal: foregroundAbort.signal, timeoutMs: AGENT_TIMEOUT_MS };
  // The API's answer says nothing about another host, so the token waits until an agent answers there.
  const isOtherHost = new URL(address.baseUrl).hostname !== new URL(slice.server.baseUrl).hostname;
  if (connection.agentToken && isOtherHost && !isHttpsUrl(address.baseUrl)) {
    const anonymousClient = createAgentClient(services.device, address, null, options);
    if (!(await anonymousClient.readHealth().catch(() => null))) {
      return { status: 'unreachable', cpuTempC: null, client: null };
    }
  }
  const client = createAgentClient(services.device, address, connection.agentToken, options);
  const { status, cpuTempC } = await identifyAgent(client, slice.cache.system?.hostname ?? null);
  return { status, cpuTempC, client: status === 'ok' ? client : null };
}

function advanceRate(state: RateState, counters: CounterReading[], nowMs: number): RateState {
  const rate = computeRate(getUnexpiredRateState(state, nowMs), counters);
  return { counters, rate, expiresAtMs: nowMs + 4 * AGENT_POLL_INTERVAL_MS };
}

function matchVms(vms: Vm[], replies: Awaited<ReturnType<AgentClient['readVms']>>): VmResources[] {
  return vms.flatMap(({ id, name }) => {
    const uuidDigits = id.replaceAll('-', '');
    const reply =
      replies.find(each => each.uuidDigits === uuidDigits) ??
      replies.find(each => each.resources.name === name);
    return reply ? { ...reply.resources, name } : [];
  });
}

function matchDisks(disks: Disk[], replies: Awaited<ReturnType<AgentClient['readDisks']>>) {
  return disks.flatMap(({ id, name }) => {
    const reply =
      replies.find(each => each.diskId === id) ?? replies.find(each => each.name === name);
    return reply ? { ...reply, diskId: id } : [];
  });
}

/** Fills what the official API lacks. A failure empties the agent's fields and nothing else. */
export async function refreshAgent(services: Services, serverId: string, topics: AgentTopic[]) {
  const { store, device } = services;
  const session = getSession(services, serverId);
  const { signal } = session.foregroundAbort;
  const capabilities = session.connection?.api.capabilities;
  const agent = await connectToAgent(services, serverId);
  if (!agent || !capabilities) {
    return;
  }

  const { client, status, cpuTempC } = agent;
  async function readTopic<Item>(
    topic: AgentTopic,
    readItems?: () => Promise<Item[]>,
  ): Promise<Item[] | undefined> {
    if (!topics.includes(topic)) {
      return undefined;
    }
    return readItems ? readItems().catch(() => []) : [];
  }
  const [diskReplies, vms, network, usage] = await Promise.all([
    readTopic('disks', client?.readDisks),
    readTopic('vms', client?.readVms),
    capabilities.networkCounters ? undefined : readTopic('network', client?.readNetworkCounters),
    capabilities.containerUsage ? undefined : readTopic('containers', client?.readContainerUsage),
  ]);
  if (signal.aborted) {
    return;
  }

  const nowMs = device.clock.getElapsedMs();
  const disks =
    diskReplies && matchDisks(getSlice(store, serverId)?.cache.disks ?? [], diskReplies);
  if (disks) {
    session.diskRate = advanceRate(
      session.diskRate,
      disks.map(disk => disk.counters),
      nowMs,
    );
  }
  if (network) {
    session.networkRate = advanceRate(session.networkRate, network, nowMs);
  }
  if (usage) {
    setContainerUsage(store, serverId, usage);
  }
  updateCache(store, serverId, cache => ({
    agent: { status, cpuTempC },
    samples: setLatestRates(cache.samples, getSampleRates(session, nowMs)),
    lacksNetworkCounters: network && network.length === 0,
    lacksDiskCounters: disks && disks.length === 0,
    smart: disks && mergeSmartResults(cache, new Map(disks.map(disk => [disk.diskId, disk.smart]))),
    vmResources: vms && matchVms(cache.vms, vms),
  }));
}
