import type { Reading } from 'src/types/reading';
import type { ContainerState } from 'src/types/records';

import type { Evaluation } from '../evaluation';
import { followsArrayAction } from '../expectedChanges';
import { trackStates } from '../stateTracking';

/** A running container that is now `created` was recreated and did not start again. */
function hasStopped(state: ContainerState, previousState: ContainerState): boolean {
  return state === 'exited' || (state === 'created' && previousState === 'running');
}

export function evaluateContainerChanges(evaluation: Evaluation, { containers }: Reading): void {
  if (!containers) {
    return;
  }
  const { trackedStates, changes } = trackStates(
    evaluation.state.containers,
    containers,
    evaluation.now,
  );
  evaluation.state.containers = trackedStates;
  for (const { record, previousState } of changes) {
    const { name, state, exitCode } = record;
    if (!evaluation.rule.containerChange || followsArrayAction(evaluation.state, state)) {
      continue;
    }
    evaluation.drafts.push({
      kind: 'container_change',
      severity: state === 'restarting' || hasStopped(state, previousState) ? 'warning' : 'info',
      targetId: name,
      event: { type: 'container_changed', name, state, previousState, exitCode },
    });
  }
}
