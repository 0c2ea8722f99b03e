import type { Reading } from 'src/types/reading';
import type { ServerNotice } from 'src/types/records';
import { DAY_MS, hasElapsed, HOUR_MS, SECOND_MS } from 'src/utils/time';

import { CONDITION_KEYS, type Evaluation, isConditionOpen } from '../evaluation';

const MAX_SEEN_NOTICE_IDS = 500;

/** The server files the start of every parity check as a warning. */
function isOwnParityCheckStart({ state, now }: Evaluation, notice: ServerNotice): boolean {
  return (
    state.parityCheckSentAt !== undefined &&
    notice.isParityCheckStart &&
    !hasElapsed(HOUR_MS, state.parityCheckSentAt, notice.createdAt ?? now)
  );
}

function recordNotice(evaluation: Evaluation, notice: ServerNotice, isBacklog: boolean): void {
  const { state, counters, now } = evaluation;
  const { id, title, subject, description, createdAt, diskEvent } = notice;
  const isCritical = notice.importance === 'alert';
  const key = diskEvent && CONDITION_KEYS[diskEvent.kind](diskEvent.diskName);
  const isKnownToUser = key
    ? isConditionOpen(evaluation, key)
    : isOwnParityCheckStart(evaluation, notice);
  // One more read raises Belfry's own critical alert, which notifies in place of this warning.
  const isAlertImminent = key !== null && key in counters.streaks && !isCritical;
  const shouldNotify = !isBacklog && !isKnownToUser && !isAlertImminent;

  const body = [subject, description].filter(Boolean).join('\n');
  evaluation.drafts.push({
    kind: 'server_notice',
    severity: isCritical ? 'critical' : 'warning',
    targetId: id,
    event: { type: 'server_notice', title, body },
    createdAt: isBacklog && createdAt ? Math.min(createdAt, now) : now,
    read: isKnownToUser,
    notified: !shouldNotify,
  });
  if (key && shouldNotify) {
    const others = state.announcedConditions?.filter(each => each.key !== key) ?? [];
    state.announcedConditions = [...others, { key, isCritical, announcedAt: now }];
  }
}

/** The latest time that the reading shows on the server's clock. */
function getServerTime({ system, notices = [] }: Reading): number {
  return system?.bootedAt && system.uptimeSec !== null
    ? system.bootedAt + system.uptimeSec * SECOND_MS
    : Math.max(0, ...notices.map(notice => notice.createdAt ?? 0));
}

export function evaluateServerNotices(evaluation: Evaluation, reading: Reading): void {
  const { notices } = reading;
  if (!notices) {
    return;
  }
  const { state, rule, now } = evaluation;
  const seen = state.seenNotices;
  for (const notice of notices.filter(each => !seen?.ids.includes(each.id))) {
    // An old notice moves into the listed range when newer ones are deleted.
    const isBacklog = !seen || (notice.createdAt ?? now) < seen.newestAt - DAY_MS;
    if (rule.serverNotices && !(isBacklog && notice.isArchived)) {
      recordNotice(evaluation, notice, isBacklog);
    }
  }

  const ids = new Set([...notices.map(notice => notice.id), ...(seen?.ids ?? [])]);
  state.seenNotices = {
    ids: [...ids].slice(0, MAX_SEEN_NOTICE_IDS),
    // The earlier of the two clocks, so that one that is ahead cannot suppress new notices.
    newestAt: Math.min(getServerTime(reading), now),
  };
}
