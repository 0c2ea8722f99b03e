import type { AlertEvent } from 'src/types/alerts';
import type { Problem } from 'src/types/problem';
import type { CheckResult, CheckSource, Reading } from 'src/types/reading';
import { hasOnlyLocalAddresses } from 'src/utils/address';
import { MINUTE_MS } from 'src/utils/time';

import { isNoAnswer, suggestsOtherNetwork } from '../../problems';
import { type AlertDraft, clearConditions, type Evaluation, observeCondition } from '../evaluation';

const OUTAGE_DURATION_MS = 2 * MINUTE_MS;
const OUTAGE_BACKGROUND_CHECK_COUNT = 2;
/** Above the longest backoff plus its timeouts. A longer gap was not observed, and does not count. */
const MAX_FAILURE_GAP_MS = 3 * MINUTE_MS;
const KEY_PREFIX = 'outage:';

function createDraft(event: AlertEvent): AlertDraft {
  return { kind: 'unreachable', severity: 'warning', targetId: null, event };
}

/** Whether the problem persists until the user changes a setting. */
function requiresUserAction(
  { kind, cause, fingerprint }: Problem,
  isFirstFailure: boolean,
): boolean {
  if (kind === 'certificate') {
    return fingerprint !== undefined;
  }
  if (kind === 'api_off') {
    // After other failures the server is booting: its web server starts before the API.
    return cause !== 'api_starting' && isFirstFailure;
  }
  return ['bad_key', 'forbidden', 'redirect', 'too_old'].includes(kind);
}

/** Records one more failure, and returns whether the outage has now lasted long enough to report. */
function extendOutage(
  { counters, now }: Evaluation,
  counterName: 'outage' | 'apiOutage',
  source: CheckSource,
): boolean {
  const outage = counters[counterName];
  const gapMs = now - (outage?.lastFailureAt ?? now);
  const observedMs = gapMs > 0 && gapMs <= MAX_FAILURE_GAP_MS ? gapMs : 0;
  const durationMs = (outage?.durationMs ?? 0) + observedMs;
  const backgroundCheckCount =
    (outage?.backgroundCheckCount ?? 0) + (source === 'background' ? 1 : 0);
  counters[counterName] = { durationMs, lastFailureAt: now, backgroundCheckCount };
  return durationMs >= OUTAGE_DURATION_MS || backgroundCheckCount >= OUTAGE_BACKGROUND_CHECK_COUNT;
}

function evaluateFailure(evaluation: Evaluation, problem: Problem, source: CheckSource): void {
  const { server, rule, state, counters } = evaluation;
  const isFirstFailure = counters.outage === null;
  const isOutageConfirmed = extendOutage(evaluation, 'outage', source);
  // A local address is unreachable, or belongs to another device, whenever its owner leaves home.
  if (suggestsOtherNetwork(problem) && hasOnlyLocalAddresses(server)) {
    return;
  }
  if (isNoAnswer(problem)) {
    observeCondition(evaluation, {
      key: `${KEY_PREFIX}unreachable`,
      isBad: isOutageConfirmed || null,
      isEnabled: rule.unreachable,
      createDraft: () => createDraft({ type: 'unreachable', problem }),
    });
    return;
  }
  const isApiOutageConfirmed = extendOutage(evaluation, 'apiOutage', source);
  const isReported = state.openConditions.some(key => key.startsWith(KEY_PREFIX));
  observeCondition(evaluation, {
    key: KEY_PREFIX + problem.kind,
    isBad:
      requiresUserAction(problem, isFirstFailure) || (isApiOutageConfirmed && !isReported) || null,
    isEnabled: true,
    createDraft: () => createDraft({ type: 'monitoring_stopped', problem }),
  });
}

function evaluateSuccess(evaluation: Evaluation, { partStates }: Reading, source: CheckSource) {
  const { counters } = evaluation;
  counters.outage = null;
  clearConditions(evaluation, key => key.startsWith(KEY_PREFIX));

  // No disk is watched while the array cannot be read, although the server is online.
  const hasFailed = partStates.array === 'failed';
  if (!hasFailed) {
    counters.apiOutage = null;
  }
  const isUnreadable = hasFailed
    ? extendOutage(evaluation, 'apiOutage', source)
    : partStates.array === 'forbidden';
  const event: AlertEvent = hasFailed
    ? { type: 'monitoring_stopped', problem: { kind: 'bad_reply' } }
    : { type: 'array_forbidden' };
  observeCondition(evaluation, {
    key: 'array_unreadable',
    isBad: partStates.array === 'ok' ? false : isUnreadable || null,
    isEnabled: true,
    createDraft: () => createDraft(event),
  });
}

export function evaluateReachability(
  evaluation: Evaluation,
  { reading, problem }: CheckResult,
  source: CheckSource,
): void {
  if (reading) {
    evaluateSuccess(evaluation, reading, source);
  } else if (problem.cause !== 'key_unreadable') {
    // The keystore is locked between a reboot and the first unlock, which only skips the check.
    evaluateFailure(evaluation, problem, source);
  }
}
