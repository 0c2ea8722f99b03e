import type { TrackedState } from 'src/types/alerts';
import { indexByName } from 'src/utils/identity';
import { DAY_MS, hasElapsed, MINUTE_MS } from 'src/utils/time';

import { resolveExpectedChange } from './expectedChanges';

/** A crash loop has ended once the container has kept another state for this long. */
const CRASH_LOOP_SETTLE_MS = 5 * MINUTE_MS;

interface StatefulRecord {
  id: string;
  name: string;
  state: string;
  isRecentlyStarted?: boolean;
}

interface Step<State extends string> {
  tracked: TrackedState<State>;
  /** Set when the step is a change to report. */
  changedFrom?: State;
}

function advanceTrackedState<Item extends StatefulRecord>(
  tracked: TrackedState<Item['state']>,
  { id, name, state, isRecentlyStarted }: Item,
  now: number,
): Step<Item['state']> {
  const { expectedChange, crashLoop } = tracked;
  let previousState = tracked.state;
  if (state === 'unknown' || (state === previousState && !expectedChange && !crashLoop)) {
    return { tracked };
  }
  if (expectedChange) {
    const outcome = resolveExpectedChange(expectedChange, { id, state, previousState }, now);
    if (outcome === 'fulfilled') {
      return { tracked: { name, state } };
    }
    if (outcome !== 'expired') {
      // The known state is kept, so an action that ends in the wrong state is still reported.
      return { tracked: { ...tracked, expectedChange: outcome } };
    }
    if (expectedChange.completedAt !== undefined && expectedChange.goalState === 'running') {
      // The target ran between two readings.
      previousState = 'running';
    }
  }
  if (state === previousState) {
    return { tracked: { name, state } };
  }
  if (previousState === 'restarting') {
    const changedAt = crashLoop?.state === state ? crashLoop.changedAt : now;
    // Two distant checks can both find a looping container in one of its short runs.
    if (isRecentlyStarted || !hasElapsed(CRASH_LOOP_SETTLE_MS, changedAt, now)) {
      return { tracked: { name, state: previousState, crashLoop: { state, changedAt } } };
    }
  }
  return { tracked: { name, state }, changedFrom: previousState };
}

/** Compares `records` with their last known states. A record seen for the first time is no change. */
export function trackStates<Item extends StatefulRecord>(
  previous: TrackedState<Item['state']>[],
  records: Item[],
  now: number,
) {
  const unmatchedByName = indexByName(previous);
  const trackedStates: TrackedState<Item['state']>[] = [];
  const changes: { record: Item; previousState: Item['state'] }[] = [];

  for (const record of records) {
    const tracked = unmatchedByName.get(record.name);
    unmatchedByName.delete(record.name);
    if (tracked) {
      const listed = tracked.unlistedAt ? { ...tracked, unlistedAt: undefined } : tracked;
      const step = advanceTrackedState(listed, record, now);
      trackedStates.push(step.tracked);
      if (step.changedFrom) {
        changes.push({ record, previousState: step.changedFrom });
      }
    } else if (record.state !== 'unknown') {
      trackedStates.push({ name: record.name, state: record.state });
    }
  }

  // An update removes the container for a moment before it creates the new one.
  for (const tracked of unmatchedByName.values()) {
    const { unlistedAt = now } = tracked;
    if (!hasElapsed(DAY_MS, unlistedAt, now)) {
      trackedStates.push({ ...tracked, unlistedAt });
    }
  }
  return { trackedStates, changes };
}
