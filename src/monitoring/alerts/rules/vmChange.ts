import type { Reading } from 'src/types/reading';
import type { Vm } from 'src/types/records';

import type { Evaluation } from '../evaluation';
import { followsArrayAction } from '../expectedChanges';
import { trackStates } from '../stateTracking';

/** A VM that shuts down passes through `stopped` to `shutoff`, which is one change. */
function mergeStoppedStates(vm: Vm): Vm {
  return vm.state === 'stopped' ? { ...vm, state: 'shutoff' } : vm;
}

export function evaluateVmChanges(
  { state, rule, now, drafts }: Evaluation,
  { vms }: Reading,
): void {
  if (!vms) {
    return;
  }
  const { trackedStates, changes } = trackStates(state.vms, vms.map(mergeStoppedStates), now);
  state.vms = trackedStates;
  for (const { record, previousState } of changes) {
    if (!rule.vmChange || followsArrayAction(state, record.state)) {
      continue;
    }
    drafts.push({
      kind: 'vm_change',
      severity: record.state === 'shutoff' || record.state === 'crashed' ? 'warning' : 'info',
      targetId: record.name,
      event: { type: 'vm_changed', name: record.name, state: record.state, previousState },
    });
  }
}
