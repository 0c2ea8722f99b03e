import type { AlertEvent } from 'src/types/alerts';
import type { Problem } from 'src/types/problem';
import type { CheckResult, CheckSource, Reading } from 'src/types/reading';
import type { Server } from 'src/types/server';
import { resolvesToLocalNetwork } from 'src/utils/hosts';
import { MINUTE_MS } from 'src/utils/time';

import { type AlertDraft, clearConditions, type Evaluation, observeCondition } from '../evaluation';

const OUTAGE_DURATION_MS = 2 * MINUTE_MS;
const OUTAGE_BACKGROUND_CHECK_COUNT = 2;
/** Above the longest backoff plus its timeouts. A longer gap was not observed, and does not count. */
const MAX_FAILURE_GAP_MS = 3 * MINUTE_MS;
const KEY_PREFIX = 'outage:';

function createDraft(event: AlertEvent): AlertDraft {
  return { kind: 'unreachable', severity: 'warning', targetId: null, event };
}

function hasOnlyLocalAddresses({ baseUrl, away }: Server): boolean {
  return resolvesToLocalNetwork(baseUrl) && (!away || resolvesToLocalNetwork(away.baseUrl));
}

/** A problem that will not pass without the owner. */
function needsOwner({ kind, cause, fingerprint }: Problem): boolean {
  if (kind === 'certificate') {
    return fingerprint !== undefined;
  }
  if (kind === 'api_off') {
    return cause !== 'api_starting';
  }
  return ['bad_key', 'forbidden', 'redirect', 'too_old'].includes(kind);
}

/** Records one more failure, and returns whether the outage has now lasted long enough to report. */
function extendOutage({ counters, now }: Evaluation, source: CheckSource): boolean {
  const outage = counters.outage ?? { durationMs: 0, lastFailureAt: now, backgroundCheckCount: 0 };
  const gapMs = now - outage.lastFailureAt;
  const durationMs = outage.durationMs + (gapMs > 0 && gapMs <= MAX_FAILURE_GAP_MS ? gapMs : 0);
  const backgroundCheckCount = outage.backgroundCheckCount + (source === 'background' ? 1 : 0);
  counters.outage = { durationMs, lastFailureAt: now, backgroundCheckCount };
  return durationMs >= OUTAGE_DURATION_MS || backgroundCheckCount >= OUTAGE_BACKGROUND_CHECK_COUNT;
}

function evaluateFailure(evaluation: Evaluation, problem: Problem, source: CheckSource): void {
  const isOutageConfirmed = extendOutage(evaluation, source);
  // A local address is silent, or belongs to another device, whenever its owner leaves home.
  const isExpectedToAnswer = !hasOnlyLocalAddresses(evaluation.server);
  if (problem.kind === 'unreachable' || problem.kind === 'timeout') {
    observeCondition(evaluation, {
      key: `${KEY_PREFIX}unreachable`,
      isBad: isOutageConfirmed || null,
      isEnabled: evaluation.rule.unreachable && isExpectedToAnswer,
      createDraft: () => createDraft({ type: 'unreachable', problem }),
    });
    return;
  }
  const isOtherDevice = problem.kind === 'not_unraid' || problem.cause === 'tls_handshake';
  observeCondition(evaluation, {
    key: KEY_PREFIX + problem.kind,
    isBad: needsOwner(problem) || isOutageConfirmed || null,
    isEnabled: isExpectedToAnswer || !isOtherDevice,
    createDraft: () => createDraft({ type: 'monitoring_stopped', problem }),
  });
}

function evaluateSuccess(evaluation: Evaluation, { partStates }: Reading): void {
  evaluation.counters.outage = null;
  clearConditions(evaluation, key => key.startsWith(KEY_PREFIX));
  observeCondition(evaluation, {
    key: 'array_forbidden',
    isBad: partStates.array === 'ok' ? false : partStates.array === 'forbidden' || null,
    isEnabled: true,
    createDraft: () => createDraft({ type: 'array_forbidden' }),
  });
}

export function evaluateReachability(
  evaluation: Evaluation,
  { reading, problem }: CheckResult,
  source: CheckSource,
): void {
  if (reading) {
    evaluateSuccess(evaluation, reading);
  } else if (problem.cause !== 'key_unreadable') {
    // The keystore is locked between a reboot and the first unlock, which only skips the check.
    evaluateFailure(evaluation, problem, source);
  }
}
