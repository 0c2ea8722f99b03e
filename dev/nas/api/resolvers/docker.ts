import { isDockerRunning, readCached, type Runtime } from 'dev/nas/runtime';
import { formatTime, getTime } from 'dev/nas/state/load';
import { formatLogTime, readLogLines } from 'dev/nas/state/logs';
import { addIdPrefix, type IdArguments, removeIdPrefix } from 'dev/nas/api/ids';
import { formatContainer } from './container';

type LogArguments = IdArguments & { tail?: number | null; since?: string | null };

const CONTAINER_CACHE_MS = 60_000;
const DEFAULT_TAIL = 200;
const MAX_TAIL = 2000;
const NETWORKS = [
  { name: 'bridge', driver: 'bridge' },
  { name: 'host', driver: 'host' },
  { name: 'none', driver: 'null' },
  { name: 'br0', driver: 'ipvlan' },
];

function requireDocker(runtime: Runtime): void {
  if (!isDockerRunning(runtime)) {
    throw new Error('Docker socket unavailable.');
  }
}

/** 4.25 serves its cached list even after Docker has stopped. */
export function listContainers(runtime: Runtime, skipCache: boolean): unknown {
  const { state, flags } = runtime;
  const maxAgeMs = state.apiVersion === '4.25' && !skipCache ? CONTAINER_CACHE_MS : 0;
  return readCached(runtime, 'api/containers', maxAgeMs, () => {
    requireDocker(runtime);
    if (flags.has('docker-error')) {
      throw new Error('(HTTP code 500) server error - context deadline exceeded ');
    }
    return state.containers.map(container => formatContainer(state, container));
  });
}

function resolveLogs(runtime: Runtime, { id, tail, since }: LogArguments) {
  const { state } = runtime;
  const rawId = removeIdPrefix(id);
  const container = state.containers.find(candidate => candidate.id === rawId);
  if (!container || !isDockerRunning(runtime)) {
    throw new Error(`Failed to fetch logs for container ${rawId}.`);
  }
  const lineCount = tail && tail > 0 ? Math.min(tail, MAX_TAIL) : DEFAULT_TAIL;
  const lines = readLogLines(state, container, lineCount)
    .filter(line => !line.isStderr && (!since || line.time >= Date.parse(since)))
    .map(({ time, message }) =>
      // The real parser takes the timestamp of a blank line for its message.
      message === ''
        ? { timestamp: formatTime(getTime(state)), message: formatLogTime(time) }
        : { timestamp: formatTime(time), message },
    );
  return { containerId: addIdPrefix(state, rawId), lines, cursor: lines.at(-1)?.timestamp };
}

export function resolveDocker(runtime: Runtime) {
  return {
    id: addIdPrefix(runtime.state, 'docker'),
    containers: ({ skipCache }: { skipCache: boolean }) => listContainers(runtime, skipCache),
    networks: () => {
      requireDocker(runtime);
      return NETWORKS;
    },
    logs: (args: LogArguments) => resolveLogs(runtime, args),
  };
}
