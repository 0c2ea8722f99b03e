import { isDockerRunning, type Runtime, waitMs } from 'dev/nas/runtime';
import { hasProcess, setContainerState } from 'dev/nas/state/containers';
import { hashHex } from 'dev/nas/state/random';
import type { NasContainer } from 'dev/nas/state/types';
import { type IdArguments, removeIdPrefix } from 'dev/nas/api/ids';
import { formatContainer } from './container';
import { listContainers } from './docker';

/** Returns the container's next state, or throws the Docker Engine's refusal. */
type Action = (
  container: NasContainer,
  runtime: Runtime,
) => NasContainer['state'] | Promise<NasContainer['state']>;

const UPDATE_POLL_MS = 25;

const startContainer: Action = ({ state }) => {
  if (state === 'paused') {
    throw new Error(
      '(HTTP code 409) unexpected - cannot start a paused container, try unpause instead ',
    );
  }
  if (state === 'running' || state === 'restarting') {
    throw new Error('(HTTP code 304) container already started -  ');
  }
  return 'running';
};

const stopContainer: Action = ({ state }) => {
  if (state === 'exited' || state === 'created') {
    throw new Error('(HTTP code 304) container already stopped -  ');
  }
  return 'exited';
};

const pauseContainer: Action = ({ id, state }) => {
  if (state !== 'running') {
    const reason = state === 'paused' ? 'already paused' : 'not running';
    throw new Error(`(HTTP code 409) unexpected - container ${id} is ${reason} `);
  }
  return 'paused';
};

const unpauseContainer: Action = ({ id, state }) => {
  if (state !== 'paused') {
    throw new Error(`(HTTP code 500) server error - Container ${id} is not paused `);
  }
  return 'running';
};

async function waitForSlowUpdate(runtime: Runtime): Promise<void> {
  const { state, flags, shutdown } = runtime;
  let elapsedMs = 0;
  while (flags.has('slow-update') && elapsedMs < state.slowUpdateMs && !shutdown.signal.aborted) {
    await waitMs(runtime, UPDATE_POLL_MS);
    elapsedMs += UPDATE_POLL_MS;
  }
}

/** The container is stopped while it is recreated, and comes back with a new id. */
const updateContainer: Action = async (container, runtime) => {
  const wasRunning = hasProcess(container);
  setContainerState(runtime.state, container, 'exited');
  await waitMs(runtime, runtime.state.actionMs * 4);
  await waitForSlowUpdate(runtime);
  container.id = hashHex(container.id, 'update');
  container.isUpdateAvailable = false;
  return wasRunning ? 'running' : 'created';
};

function findContainer(runtime: Runtime, rawId: string, action: Action): NasContainer {
  if (!isDockerRunning(runtime)) {
    throw new Error('connect ENOENT /var/run/docker.sock');
  }
  const container = runtime.state.containers.find(candidate => candidate.id === rawId);
  if (!container) {
    throw new Error(
      action === updateContainer
        ? `Container ${rawId} not found`
        : `(HTTP code 404) no such container - No such container: ${rawId} `,
    );
  }
  return container;
}

async function runAction(runtime: Runtime, { id }: IdArguments, action: Action) {
  const { state, flags } = runtime;
  const container = findContainer(runtime, removeIdPrefix(id), action);
  await waitMs(runtime, state.actionMs);
  if (flags.has('action-failure')) {
    throw new Error(
      `(HTTP code 500) server error - driver failed programming external connectivity on endpoint ${container.name}: port is already allocated `,
    );
  }
  setContainerState(state, container, await action(container, runtime));
  // The real API reads the list back, which refreshes its cache and can itself fail.
  listContainers(runtime, true);
  return formatContainer(state, container);
}

export function resolveDockerMutations(runtime: Runtime) {
  return {
    start: (args: IdArguments) => runAction(runtime, args, startContainer),
    stop: (args: IdArguments) => runAction(runtime, args, stopContainer),
    restart: (args: IdArguments) => runAction(runtime, args, () => 'running'),
    pause: (args: IdArguments) => runAction(runtime, args, pauseContainer),
    unpause: (args: IdArguments) => runAction(runtime, args, unpauseContainer),
    updateContainer: (args: IdArguments) => runAction(runtime, args, updateContainer),
  };
}
