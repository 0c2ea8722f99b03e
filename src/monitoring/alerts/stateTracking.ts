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
}

interface Step<State extends string> {
  tracked: TrackedState<State>;
  isReportable: boolean;
}

function startTracking<State extends string>(
  name: string,
  state: State,
  now: number,
): TrackedState<State> {
  return state === 'restarting'
    ? { name, state, crashLoop: { state, changedAt: now } }
    : { name, state };
}

function advanceTrackedState<Item extends StatefulRecord>(
  tracked: TrackedState<Item['state']>,
  { id, name, state }: Item,
  now: number,
): Step<Item['state']> {
  const { expectedChange, crashLoop, state: previousState } = tracked;
  if (state === 'unknown' || (state === previousState && !expectedChange && !crashLoop)) {
    return { tracked, isReportable: false };
  }
  if (expectedChange) {
    const outcome = resolveExpectedChange(expectedChange, { id, state, previousState }, now);
    if (outcome === 'fulfilled') {
      return { tracked: { name, state }, isReportable: false };
    }
    if (outcome !== 'expired') {
      // The known state is kept, so an action that ends in the wrong state is still reported.
      return { tracked: { ...tracked, expectedChange: outcome }, isReportable: false };
    }
  }
  if (crashLoop) {
    const changedAt = crashLoop.state === state ? crashLoop.changedAt : now;
    if (state === 'restarting' || !hasElapsed(CRASH_LOOP_SETTLE_MS, changedAt, now)) {
      return { tracked: { ...tracked, crashLoop: { state, changedAt } }, isReportable: false };
    }
  }
  return { tracked: startTracking(name, state, now), isReportable: state !== previousState };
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
      const step = advanceTrackedState(tracked, record, now);
      trackedStates.push(step.tracked);
      if (step.isReportable) {
        changes.push({ record, previousState: tracked.state });
      }
    } else if (record.state !== 'unknown') {
      trackedStates.push(startTracking(record.name, record.state, now));
    }
  }

  // An update removes the container for a moment before it creates the new one.
  for (const tracked of unmatchedByName.values()) {
    if (tracked.expectedChange && !hasElapsed(DAY_MS, tracked.expectedChange.sentAt, now)) {
      trackedStates.push(tracked);
    }
  }
  return { trackedStates, changes };
}
