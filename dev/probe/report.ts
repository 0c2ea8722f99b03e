import { describeAlert } from 'src/i18n/describeAlert';
import { describeProblem } from 'src/i18n/describeProblem';
import type { Localizer } from 'src/i18n/localization';
import type { ServerSlice } from 'src/store/state';
import type { PartName } from 'src/types/cache';

export const EMPTY_REPORT = {
  server: null,
  system: null,
  array: null,
  disks: [],
  containers: [],
  vms: [],
  samples: [],
  alerts: [],
};

const UNKNOWN_VM_RESOURCES = {
  vcpus: null,
  memB: null,
  assignedMemB: null,
  cpuPct: null,
  disks: null,
  netRxB: null,
  netTxB: null,
};

function formatTime(ts: number | null): string | null {
  return ts === null ? null : new Date(ts).toISOString();
}

/** The store keeps these once per part, so that an unchanged record keeps its identity. */
function getOrigin({ server, cache }: ServerSlice, part: PartName) {
  return { serverId: server.id, fetchedAt: formatTime(cache.parts[part].fetchedAt) };
}

function listDisks(slice: ServerSlice) {
  return slice.cache.disks.map(disk => {
    const smart = slice.cache.smart.find(each => each.diskId === disk.id);
    const smartAttributes = smart?.lastKnown?.attributes ?? null;
    return {
      ...disk,
      smartStatus: smart?.status ?? null,
      smartAttributes,
      ...getOrigin(slice, 'array'),
    };
  });
}

function listContainers(slice: ServerSlice) {
  const { parts, containers } = slice.cache;
  return (parts.containers.state === 'off' ? [] : containers).map(container => {
    const { cpuPct = null, memB = null } = slice.containerUsage.get(container.name) ?? {};
    return { ...container, cpuPct, memB, ...getOrigin(slice, 'containers') };
  });
}

function listVms(slice: ServerSlice) {
  const { parts, vms, vmResources } = slice.cache;
  return (parts.vms.state === 'off' ? [] : vms).map(vm => {
    const { netRxB, netTxB, ...resources } =
      vmResources.find(each => each.name === vm.name) ?? UNKNOWN_VM_RESOURCES;
    // The agent gives only the sum over all interfaces.
    const nics = netRxB === null ? null : { totalRxB: netRxB, totalTxB: netTxB };
    return { ...vm, ...resources, nics, ...getOrigin(slice, 'vms') };
  });
}

export function buildReport(slice: ServerSlice, localizer: Localizer) {
  const { server, cache, alertLog } = slice;
  const { system, array } = cache;
  const { status, lastSeenAt, route, problem } = cache.connection;
  return {
    server: {
      ...server,
      agent: server.agent && { ...server.agent, ...cache.agent },
      osVersion: system?.osVersion ?? problem?.version ?? null,
      status,
      route,
      lastSeenAt: formatTime(lastSeenAt),
      createdAt: formatTime(server.createdAt),
      capabilities: cache.capabilities,
      permissions: cache.permissions,
      parts: {
        array: cache.parts.array.state,
        containers: cache.parts.containers.state,
        vms: cache.parts.vms.state,
      },
    },
    system: system && {
      ...system,
      bootedAt: formatTime(system.bootedAt),
      cpuTempC: cache.agent?.cpuTempC ?? null,
      ...getOrigin(slice, 'system'),
    },
    array: array && {
      ...array,
      parityLastCheck: formatTime(array.parityLastCheck),
      ...getOrigin(slice, 'array'),
    },
    disks: listDisks(slice),
    containers: listContainers(slice),
    vms: listVms(slice),
    samples: cache.samples.map(each => ({ serverId: server.id, ...each, ts: formatTime(each.ts) })),
    alerts: alertLog.alerts.map(({ event, ...alert }) => ({
      ...alert,
      ...describeAlert(localizer, event),
      createdAt: formatTime(alert.createdAt),
    })),
    problem: problem && { kind: problem.kind, message: describeProblem(localizer.t, problem) },
  };
}
