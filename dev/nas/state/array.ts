import { setContainerState } from './containers';
import { endParityCheck } from './parity';
import type { NasState } from './types';

export function isArrayStarted(state: NasState): boolean {
  return state.arrayState === 'STARTED';
}

export function stopArray(state: NasState): void {
  state.arrayState = 'STOPPED';
  endParityCheck(state, 'CANCELLED');
  for (const container of state.containers) {
    if (container.state !== 'exited' && container.state !== 'created') {
      setContainerState(state, container, 'exited');
    }
  }
  for (const vm of state.vms) {
    vm.state = 'SHUTOFF';
  }
}

/** Only containers and VMs with auto-start come back. */
export function startArray(state: NasState): void {
  state.arrayState = 'STARTED';
  for (const container of state.containers.filter(({ autoStart }) => autoStart)) {
    setContainerState(state, container, 'running');
  }
  for (const vm of state.vms.filter(({ autoStart }) => autoStart)) {
    vm.state = 'RUNNING';
  }
}
