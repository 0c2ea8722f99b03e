import type { ServerSlice } from 'src/store/state';
import type { Reading } from 'src/types/reading';
import { getTemperatureLimit, isDiskHot } from 'src/utils/health';

import {
  clearRemovedTargets,
  CONDITION_KEYS,
  type Evaluation,
  isConditionOpen,
  observeCondition,
} from '../evaluation';

const REQUIRED_READ_COUNT = 2;

export function evaluateTemperatures(evaluation: Evaluation, { disks }: Reading): void {
  if (!disks) {
    return;
  }
  const { rule } = evaluation;
  clearRemovedTargets(evaluation, CONDITION_KEYS.temperature, disks);
  for (const disk of disks) {
    const { name, tempC } = disk;
    if (tempC === null) {
      continue;
    }
    observeCondition(evaluation, {
      key: CONDITION_KEYS.temperature(name),
      isBad: isDiskHot(disk, rule),
      isEnabled: rule.tempEnabled,
      requiredReadCount: REQUIRED_READ_COUNT,
      createDraft: () => ({
        kind: 'high_temp',
        severity: 'critical',
        targetId: name,
        event: { type: 'disk_hot', name, value: tempC, limit: getTemperatureLimit(disk, rule) },
      }),
    });
  }
}

/** Whether one more read over the limit would fire an alert. */
export function hasUnconfirmedHotDisk({ cache, rule, alertLog }: ServerSlice): boolean {
  const isUnreported = (name: string) =>
    !isConditionOpen(alertLog, CONDITION_KEYS.temperature(name));
  return (
    rule.tempEnabled && cache.disks.some(disk => isDiskHot(disk, rule) && isUnreported(disk.name))
  );
}
