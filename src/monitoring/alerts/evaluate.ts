import { v4 as createUuid } from 'uuid';

import { insertAlerts } from 'src/store/alerts';
import type { ServerSlice } from 'src/store/state';
import type { Alert } from 'src/types/alerts';
import type { CheckResult, CheckSource } from 'src/types/reading';
import { reuseIfEqual } from 'src/utils/identity';

import type { Evaluation } from './evaluation';
import { evaluateContainerChanges } from './rules/containerChange';
import { evaluateDiskFailures } from './rules/diskFailure';
import { evaluateTemperatures } from './rules/highTemperature';
import { evaluateResources } from './rules/resource';
import { evaluateServerNotices } from './rules/serverNotice';
import { endAutostartPeriod, evaluateServices } from './rules/serviceOff';
import { evaluateReachability } from './rules/unreachable';
import { evaluateVmChanges } from './rules/vmChange';

const READING_RULES = [
  evaluateDiskFailures,
  evaluateTemperatures,
  evaluateResources,
  // Before the change rules, which depend on whether an array action is under way.
  evaluateServices,
  evaluateContainerChanges,
  evaluateVmChanges,
  endAutostartPeriod,
  // Last, so that it sees what the other rules have fired on.
  evaluateServerNotices,
];

type AlertData = Pick<ServerSlice, 'alertLog' | 'alertCounters'>;

/** Applies every rule to the result of one check. Pure, apart from the ids of new alerts. */
export function evaluateAlerts(
  { server, rule, alertLog, alertCounters }: AlertData & Pick<ServerSlice, 'server' | 'rule'>,
  result: CheckResult,
  source: CheckSource,
  now: number,
): AlertData {
  const evaluation: Evaluation = {
    server,
    rule,
    now,
    state: { ...alertLog.state },
    counters: { ...alertCounters },
    feed: alertLog.alerts,
    drafts: [],
  };
  evaluateReachability(evaluation, result, source);
  if (result.reading) {
    for (const evaluateRule of READING_RULES) {
      evaluateRule(evaluation, result.reading);
    }
  }

  const defaults = { serverId: server.id, createdAt: now, read: false, notified: false };
  const newAlerts = evaluation.drafts.map((draft): Alert => ({
    id: createUuid(),
    ...defaults,
    ...draft,
  }));
  const alerts = insertAlerts(evaluation.feed, newAlerts);
  return {
    alertLog: reuseIfEqual(alertLog, { alerts, state: evaluation.state }),
    alertCounters: reuseIfEqual(alertCounters, evaluation.counters),
  };
}
