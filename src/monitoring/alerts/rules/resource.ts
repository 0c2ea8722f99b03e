import type { AlertEvent } from 'src/types/alerts';
import type { Reading } from 'src/types/reading';
import { computePercent } from 'src/utils/health';

import { CONDITION_KEYS, type Evaluation, observeCondition } from '../evaluation';

const LOAD_READ_COUNT = 3;

type UsageEvent = Extract<AlertEvent, { limit: number }>;

function observeUsage(evaluation: Evaluation, targetId: string, event: UsageEvent, readCount = 1) {
  observeCondition(evaluation, {
    key: 'name' in event ? CONDITION_KEYS.usage(event.name) : event.type,
    isBad: event.value > event.limit,
    isEnabled: evaluation.rule.resourceEnabled,
    requiredReadCount: readCount,
    createDraft: () => ({ kind: 'resource', severity: 'warning', targetId, event }),
  });
}

export function evaluateResources(evaluation: Evaluation, { metrics, array }: Reading): void {
  const { cpuMaxPct, ramMaxPct, storageMaxPct } = evaluation.rule;

  const cpuPct = metrics?.cpuPct ?? null;
  if (cpuPct !== null) {
    const event = { type: 'cpu_high', value: cpuPct, limit: cpuMaxPct } as const;
    observeUsage(evaluation, 'cpu', event, LOAD_READ_COUNT);
  }

  const memoryPct = metrics ? computePercent(metrics.memUsedB, metrics.memTotalB) : null;
  if (memoryPct !== null) {
    const event = { type: 'memory_high', value: memoryPct, limit: ramMaxPct } as const;
    observeUsage(evaluation, 'ram', event, LOAD_READ_COUNT);
  }

  for (const { kind, name, usedB, totalB } of array?.volumes ?? []) {
    const usage = { value: (100 * usedB) / totalB, limit: storageMaxPct };
    const event: UsageEvent =
      kind === 'array' ? { type: 'array_full', ...usage } : { type: 'pool_full', name, ...usage };
    observeUsage(evaluation, name, event);
  }
}
