import { type Runtime, waitMs } from 'dev/nas/runtime';
import { advanceState } from 'dev/nas/state/advanceState';
import { listPresentDisks } from 'dev/nas/state/disks';
import { formatTime, getCpuPct, getCpuTempC, getMemoryUsedB } from 'dev/nas/state/load';
import { createList } from 'dev/nas/state/random';
import { addIdPrefix } from 'dev/nas/api/ids';

export function resolveCpu({ state }: Runtime) {
  const percentTotal = getCpuPct(state);
  return { percentTotal, cpus: createList(state.cpu.threads, () => ({ percentTotal })) };
}

export function resolveMemory({ state }: Runtime) {
  const total = state.memoryTotalB;
  const active = getMemoryUsedB(state);
  const available = total - active;
  const buffcache = Math.round(available * 0.92);
  return {
    total,
    // Includes the page cache, so it is always close to `total`.
    used: active + buffcache,
    free: available - buffcache,
    available,
    active,
    buffcache,
    percentTotal: (100 * active) / total,
    swapTotal: 0,
    swapUsed: 0,
  };
}

/** Reads queue behind each other, and every other request waits for `runtime.networkRead`. */
export async function resolveNetwork(runtime: Runtime) {
  const { state } = runtime;
  const durationMs = state.interfaceReadMs * state.interfaces.length;
  runtime.networkRead = runtime.networkRead.then(() => waitMs(runtime, durationMs));
  await runtime.networkRead;
  advanceState(state);
  return state.interfaces.map(({ name, received, sent }) => ({
    name,
    operstate: name === 'lo' ? 'unknown' : 'up',
    bytesReceived: received.totalB,
    bytesSent: sent.totalB,
    // The real rates depend on which client asked last. These are those of a first read.
    rxSec: 0,
    txSec: 0,
    lastUpdated: formatTime(state.advancedAt),
  }));
}

function createSensor(name: string, type: string, value: number) {
  return { name, type, current: { value, unit: 'CELSIUS', status: 'NORMAL' } };
}

export function resolveTemperature({ state }: Runtime) {
  const diskSensors = listPresentDisks(state).flatMap(({ model, tempC }) =>
    tempC === null ? [] : [createSensor(model, 'DISK', tempC)],
  );
  return {
    sensors: [createSensor('k10temp Tctl', 'CPU_PACKAGE', getCpuTempC(state)), ...diskSensors],
  };
}

export function resolveMetrics(runtime: Runtime) {
  return {
    id: addIdPrefix(runtime.state, 'metrics'),
    cpu: () => resolveCpu(runtime),
    memory: () => resolveMemory(runtime),
    network: () => resolveNetwork(runtime),
    temperature: () => resolveTemperature(runtime),
  };
}
