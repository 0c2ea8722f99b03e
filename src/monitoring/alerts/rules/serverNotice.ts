import type { Reading } from 'src/types/reading';
import type { ServerNotice } from 'src/types/records';
import { DAY_MS } from 'src/utils/time';

import { type AlertDraft, CONDITION_KEYS, type Evaluation, isConditionOpen } from '../evaluation';

const MAX_SEEN_NOTICE_IDS = 500;

function createDraft(evaluation: Evaluation, notice: ServerNotice, isBacklog: boolean): AlertDraft {
  const { id, importance, title, subject, description, createdAt, diskEvent } = notice;
  const isAlreadyReported =
    diskEvent !== null &&
    isConditionOpen(evaluation, CONDITION_KEYS[diskEvent.kind](diskEvent.diskName));
  return {
    kind: 'server_notice',
    severity: importance === 'alert' ? 'critical' : 'warning',
    targetId: id,
    event: {
      type: 'server_notice',
      title,
      body: [subject, description].filter(Boolean).join('\n'),
    },
    createdAt: isBacklog && createdAt ? Math.min(createdAt, evaluation.now) : evaluation.now,
    read: isAlreadyReported,
    notified: isAlreadyReported || isBacklog,
  };
}

export function evaluateServerNotices(evaluation: Evaluation, { notices }: Reading): void {
  if (!notices) {
    return;
  }
  const { state, rule, now } = evaluation;
  const seen = state.seenNotices;
  for (const notice of notices.filter(each => !seen?.ids.includes(each.id))) {
    // An old notice moves into the listed range when newer ones are deleted.
    const isBacklog = !seen || (notice.createdAt ?? now) < seen.newestAt - DAY_MS;
    if (rule.serverNotices && !(isBacklog && notice.isArchived)) {
      evaluation.drafts.push(createDraft(evaluation, notice, isBacklog));
    }
  }

  const ids = new Set([...notices.map(notice => notice.id), ...(seen?.ids ?? [])]);
  const newestAt = Math.max(seen?.newestAt ?? 0, ...notices.map(notice => notice.createdAt ?? 0));
  // Capped, so that one notice dated in the future cannot silence those that follow it.
  state.seenNotices = {
    ids: [...ids].slice(0, MAX_SEEN_NOTICE_IDS),
    newestAt: Math.min(newestAt, now),
  };
}
