import type { ContainerVerb, ServerAction, VmVerb } from 'src/types/actions';
import type { Reading } from 'src/types/reading';
import type { ContainerState, VmState } from 'src/types/records';
import { isArrayStarted, isParityActive } from 'src/utils/health';

export const CONTAINER_GOALS: Record<ContainerVerb, ContainerState> = {
  start: 'running',
  stop: 'exited',
  restart: 'running',
  resume: 'running',
  update: 'running',
};

export const VM_GOALS: Record<VmVerb, VmState> = {
  start: 'running',
  stop: 'shutoff',
  pause: 'paused',
  resume: 'running',
};

export type TargetRecords = Pick<Reading, 'containers' | 'vms'>;

export function findTargetRecord(action: ServerAction, records: TargetRecords) {
  if (!('name' in action)) {
    return undefined;
  }
  const list = action.target === 'container' ? records.containers : records.vms;
  return list?.find(record => record.name === action.name);
}

/** Whether `after` shows the result of `action`, which was sent in the state `before`. */
export function hasReachedGoal(
  action: ServerAction,
  before: TargetRecords,
  after: Reading,
): boolean {
  const record = findTargetRecord(action, after);
  const { array } = after;
  switch (action.target) {
    case 'container': {
      const initial = findTargetRecord(action, before);
      // An update recreates the container, and starts it again only if it was running.
      return action.verb === 'update'
        ? !!record &&
            record.id !== initial?.id &&
            (initial?.state !== 'running' || record.state === 'running')
        : record?.state === CONTAINER_GOALS[action.verb];
    }
    case 'vm':
      return record?.state === VM_GOALS[action.verb];
    case 'array':
      return action.verb === 'start' ? isArrayStarted(array) : array?.state === 'stopped';
    case 'parity':
      if (action.verb === 'cancel') {
        return !!array && !isParityActive(array);
      }
      return array?.parityStatus === (action.verb === 'pause' ? 'paused' : 'running');
  }
}
