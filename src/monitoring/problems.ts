import type { Problem } from 'src/types/problem';

export function isNoAnswer({ kind }: Problem): boolean {
  return kind === 'unreachable' || kind === 'timeout';
}

/** Nothing answered, not even a gateway in front of the server. */
export function isConnectionFailure(problem: Problem): boolean {
  return isNoAnswer(problem) && problem.cause === undefined;
}

/** Whether `problem` is what a local address gives on somebody else's network. */
export function suggestsOtherNetwork(problem: Problem): boolean {
  return isNoAnswer(problem) || problem.kind === 'not_unraid' || problem.cause === 'tls_handshake';
}
