import { isDockerRunning, type Runtime } from 'dev/nas/runtime';
import { getContainerUsage, hasProcess } from 'dev/nas/state/containers';
import { GIB, MIB } from 'dev/nas/state/load';
import { addIdPrefix } from './ids';

const CURSOR_HOME = '\u001b[H';
const ERASE_DISPLAY = '\u001b[J';

/** Four significant digits in binary units, as `docker stats` prints memory. */
function formatMemory(sizeB: number): string {
  const [unitB, unitName] = sizeB >= GIB ? [GIB, 'GiB'] : [MIB, 'MiB'];
  return `${Number((sizeB / unitB).toPrecision(4))}${unitName}`;
}

/** Returns one event per running container. The first id keeps the terminal codes of `docker stats`. */
export function readStatsRound(runtime: Runtime, roundIndex: number) {
  const { state } = runtime;
  if (!isDockerRunning(runtime)) {
    return [];
  }
  const terminalCodes = roundIndex === 0 ? CURSOR_HOME : ERASE_DISPLAY + CURSOR_HOME;
  return state.containers.filter(hasProcess).map((container, index) => {
    const { cpuPct, memoryB } = getContainerUsage(state, container);
    return {
      id: addIdPrefix(state, (index === 0 ? terminalCodes : '') + container.id),
      cpuPercent: Number(cpuPct.toFixed(2)),
      memUsage: `${formatMemory(memoryB)} / ${formatMemory(state.memoryTotalB)}`,
      memPercent: Number(((100 * memoryB) / state.memoryTotalB).toFixed(2)),
      // Frozen on a real server too.
      netIO: '48MB / 7MB',
      blockIO: '120MB / 16MB',
    };
  });
}
