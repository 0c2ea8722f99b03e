import { isVmServiceRunning, type Runtime, waitMs } from 'dev/nas/runtime';
import type { NasVm, VmState } from 'dev/nas/state/types';
import { addIdPrefix, type IdArguments, removeIdPrefix } from 'dev/nas/api/ids';

type Action = (vm: NasVm, runtime: Runtime) => void | Promise<void>;

const NOT_RUNNING_MESSAGE = 'Requested operation is not valid: domain is not running';

/** The states from which the API accepts each target state. */
const SOURCE_STATES = {
  RUNNING: ['NOSTATE', 'IDLE', 'PAUSED', 'SHUTOFF', 'PMSUSPENDED'],
  PAUSED: ['RUNNING'],
  SHUTOFF: ['NOSTATE', 'RUNNING', 'IDLE', 'PAUSED', 'SHUTDOWN', 'CRASHED', 'PMSUSPENDED'],
} satisfies Record<string, VmState[]>;

function requireTransition(vm: NasVm, targetState: keyof typeof SOURCE_STATES): void {
  if (!SOURCE_STATES[targetState].some(sourceState => sourceState === vm.state)) {
    throw new Error(`Invalid state transition from ${vm.state} to ${targetState}`);
  }
}

async function requestShutdown(vm: NasVm, runtime: Runtime): Promise<void> {
  if (vm.state !== 'RUNNING') {
    throw new Error(NOT_RUNNING_MESSAGE);
  }
  await waitMs(runtime, vm.ignoresShutdown ? runtime.state.vmShutdownTimeoutMs : 0);
}

/** Succeeds without effect on an idle or suspended VM. */
const startVm: Action = vm => {
  requireTransition(vm, 'RUNNING');
  if (vm.state === 'SHUTOFF' || vm.state === 'PAUSED') {
    vm.state = 'RUNNING';
  }
};

const pauseVm: Action = vm => {
  requireTransition(vm, 'PAUSED');
  vm.state = 'PAUSED';
};

/** Fails on a paused VM. Succeeds without effect on an idle, suspended or crashed one. */
const stopVm: Action = async (vm, runtime) => {
  requireTransition(vm, 'SHUTOFF');
  if (vm.state === 'RUNNING' || vm.state === 'PAUSED') {
    await requestShutdown(vm, runtime);
    vm.state = 'SHUTOFF';
  }
};

const rebootVm: Action = async (vm, runtime) => {
  await requestShutdown(vm, runtime);
  if (vm.ignoresShutdown) {
    throw new Error('Graceful shutdown failed, please force stop the VM and try again');
  }
};

function forceStopVm(vm: NasVm): void {
  if (vm.state === 'SHUTOFF') {
    throw new Error(NOT_RUNNING_MESSAGE);
  }
  vm.state = 'SHUTOFF';
}

const resetVm: Action = vm => {
  forceStopVm(vm);
  vm.state = 'RUNNING';
};

export function resolveVms(runtime: Runtime) {
  const { state } = runtime;
  return {
    domains: () => {
      if (!isVmServiceRunning(runtime)) {
        throw new Error('Failed to retrieve VM domains: VMs are not available');
      }
      return state.vms.map(vm => ({
        id: addIdPrefix(state, vm.id),
        name: vm.name,
        state: vm.state,
      }));
    },
  };
}

export function resolveVmMutations(runtime: Runtime) {
  const { state, flags } = runtime;

  async function runAction(action: Action, id: string): Promise<void> {
    const vm = state.vms.find(candidate => candidate.id === removeIdPrefix(id));
    if (!vm) {
      throw new Error('Domain not found');
    }
    await waitMs(runtime, state.actionMs);
    if (flags.has('action-failure')) {
      throw new Error('Timed out during operation: cannot acquire state change lock');
    }
    await action(vm, runtime);
  }

  function createResolver(action: Action, errorPrefix = 'Failed to set VM state') {
    return async ({ id }: IdArguments) => {
      if (!isVmServiceRunning(runtime)) {
        throw new Error('VMs are not available');
      }
      await runAction(action, id).catch((error: Error) => {
        throw new Error(`${errorPrefix}: ${error.message}`);
      });
      return true;
    };
  }

  return {
    start: createResolver(startVm),
    resume: createResolver(startVm),
    pause: createResolver(pauseVm),
    stop: createResolver(stopVm),
    forceStop: createResolver(forceStopVm, 'Failed to force stop VM'),
    reboot: createResolver(rebootVm, 'Failed to reboot VM'),
    reset: createResolver(resetVm, 'Failed to reset VM'),
  };
}
