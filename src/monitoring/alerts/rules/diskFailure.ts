import type { Reading } from 'src/types/reading';
import { hasDiskFailed } from 'src/utils/health';

import {
  clearRemovedTargets,
  CONDITION_KEYS,
  type Evaluation,
  observeCondition,
} from '../evaluation';

export function evaluateDiskFailures(evaluation: Evaluation, { array, disks }: Reading): void {
  if (!array || !disks) {
    return;
  }
  const isEnabled = evaluation.rule.diskFailure;
  clearRemovedTargets(evaluation, CONDITION_KEYS.failure, disks);
  for (const disk of disks) {
    observeCondition(evaluation, {
      key: CONDITION_KEYS.failure(disk.name),
      isBad: disk.status === 'unknown' ? null : hasDiskFailed(disk),
      isEnabled,
      createDraft: () => ({
        kind: 'disk_failure',
        severity: 'critical',
        targetId: disk.name,
        event: {
          type: disk.status === 'missing' ? 'disk_missing' : 'disk_failed',
          name: disk.name,
        },
      }),
    });
  }

  const missingCount = array.unidentifiedMissingCount;
  observeCondition(evaluation, {
    key: 'unidentified_disk_missing',
    isBad: missingCount === null ? null : missingCount > 0,
    isEnabled,
    createDraft: () => ({
      kind: 'disk_failure',
      severity: 'critical',
      targetId: null,
      event: { type: 'unidentified_disk_missing' },
    }),
  });
}
