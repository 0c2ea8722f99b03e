import { getVersions, isDockerRunning, isVmServiceRunning, type Runtime } from 'dev/nas/runtime';
import { formatContainerStatus, getContainerUsage } from 'dev/nas/state/containers';
import { getCpuPct, getCpuTempC, getMemoryUsedB, varyValue } from 'dev/nas/state/load';
import { hashHex } from 'dev/nas/state/random';
import type { AgentCollection, NasState, VmState } from 'dev/nas/state/types';
import { collectDisks } from './disks';

const VM_STATES: Record<VmState, string> = {
  NOSTATE: 'no state',
  RUNNING: 'running',
  IDLE: 'blocked',
  PAUSED: 'paused',
  SHUTDOWN: 'shutdown',
  SHUTOFF: 'shut off',
  CRASHED: 'crashed',
  PMSUSPENDED: 'pmsuspended',
};

/** RFC 3339 with nine decimals and an offset, as Go writes it on a server at UTC+1. */
export function formatTimestamp(time: number): string {
  return new Date(time + 3_600_000).toISOString().replace('Z', '000417+01:00');
}

function collectSystem(runtime: Runtime): object {
  const { state } = runtime;
  const usedB = getMemoryUsedB(state);
  return {
    agent_version: '2026.08.01',
    hostname: state.hostname,
    version: getVersions(runtime).unraid,
    uptime_seconds: Math.floor((state.advancedAt - state.bootedAt) / 1000),
    cpu_model: `${state.cpu.manufacturer} ${state.cpu.brand}`,
    cpu_cores: state.cpu.cores,
    cpu_threads: state.cpu.threads,
    cpu_usage_percent: getCpuPct(state),
    cpu_temp_celsius: getCpuTempC(state),
    ram_total_bytes: state.memoryTotalB,
    ram_used_bytes: usedB,
    ram_usage_percent: (100 * usedB) / state.memoryTotalB,
    fans: null,
  };
}

function collectContainers(state: NasState): object[] {
  return state.containers.map(container => {
    const { cpuPct, memoryB } = getContainerUsage(state, container);
    return {
      id: container.id.slice(0, 12),
      name: container.name,
      image: container.image,
      state: container.state,
      status: formatContainerStatus(state, container),
      network_mode: container.networkMode,
      // Of the whole host, whereas `docker stats` counts 100 per thread.
      cpu_percent: cpuPct / state.cpu.threads,
      // Includes the page cache, so it is above the figure of `docker stats`.
      memory_usage_bytes: container.state === 'running' ? Math.round(memoryB * 1.25) : 0,
      memory_limit_bytes: state.memoryTotalB,
      volume_mappings: null,
    };
  });
}

function collectVms(state: NasState): object[] {
  return state.vms.map(vm => {
    const isRunning = vm.state === 'RUNNING';
    return {
      id: vm.id.replaceAll('-', ''),
      name: vm.name,
      state: VM_STATES[vm.state],
      autostart: vm.autoStart,
      cpu_count: vm.vcpuCount,
      guest_cpu_percent: isRunning ? varyValue(state, vm.cpuPct, 0.7) : 0,
      host_cpu_percent: 0,
      memory_allocated_bytes: vm.memoryB,
      // What the host grants, which libvirt reports for a shut-off VM too.
      memory_used_bytes: vm.memoryB,
      network_rx_bytes: isRunning ? vm.received.totalB : 0,
      network_tx_bytes: isRunning ? vm.sent.totalB : 0,
      disk_path: vm.disk?.path ?? '',
      disk_size_bytes: vm.disk?.sizeB ?? 0,
      disk_read_bytes: 0,
      disk_write_bytes: 0,
    };
  });
}

function collectInterfaces(state: NasState): object[] {
  return state.interfaces
    .filter(({ name }) => name !== 'lo')
    .map(({ name, received, sent }) => ({
      name,
      state: 'up',
      mac_address: hashHex(state.seed, name).replace(
        /^(..)(..)(..)(..)(..).*/,
        '02:$1:$2:$3:$4:$5',
      ),
      wake_on: name.startsWith('eth') ? 'g' : undefined,
      bytes_received: received.totalB,
      bytes_sent: sent.totalB,
    }))
    .reverse();
}

/** A service that is off gives an empty list, never an error. */
export function collectRecords(runtime: Runtime, collection: AgentCollection): object {
  const { state } = runtime;
  const timestamp = formatTimestamp(state.advancedAt);
  const addTimestamp = (record: object) => ({ ...record, timestamp });
  switch (collection) {
    case 'system':
      return addTimestamp(collectSystem(runtime));
    case 'docker':
      return isDockerRunning(runtime) ? collectContainers(state).map(addTimestamp) : [];
    case 'vm':
      return isVmServiceRunning(runtime) ? collectVms(state).map(addTimestamp) : [];
    case 'network':
      return collectInterfaces(state).map(addTimestamp);
    case 'disks':
      return collectDisks(state).map(addTimestamp);
  }
}
