import type { TemperatureHistory } from 'src/types/cache';
import type { Disk } from 'src/types/records';
import { indexByName } from 'src/utils/identity';
import { hasElapsed, MINUTE_MS } from 'src/utils/time';

const POINT_INTERVAL_MS = 10 * MINUTE_MS;
const SIGNIFICANT_CHANGE_C = 3;
export const MAX_TEMPERATURE_POINTS = 96;

function appendPoint(history: TemperatureHistory, tempC: number, now: number): TemperatureHistory {
  const [lastAt, lastTempC] = history.points.at(-1) ?? [-Infinity, tempC];
  const isDue = hasElapsed(POINT_INTERVAL_MS, lastAt, now);
  if (!isDue && Math.abs(tempC - lastTempC) < SIGNIFICANT_CHANGE_C) {
    return history;
  }
  // After the clock was set back, later points would put the chart out of order.
  const points = history.points.filter(([ts]) => ts < now).slice(1 - MAX_TEMPERATURE_POINTS);
  return { ...history, points: [...points, [now, tempC]] };
}

/** A slot's history starts again when it holds another physical disk. */
export function recordTemperatures(
  histories: TemperatureHistory[],
  disks: Disk[],
  now: number,
): TemperatureHistory[] {
  const historiesByName = indexByName(histories);
  return disks.map(({ name, id, tempC }) => {
    const stored = historiesByName.get(name);
    const history = stored?.diskId === id ? stored : { name, diskId: id, points: [] };
    return tempC === null ? history : appendPoint(history, tempC, now);
  });
}
