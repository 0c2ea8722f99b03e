import type { Problem } from './problem';

export type ContainerVerb = 'start' | 'stop' | 'restart' | 'resume' | 'update';
export type VmVerb = 'start' | 'stop' | 'pause' | 'resume';
type ArrayVerb = 'start' | 'stop';
export type ParityVerb = 'start' | 'startCorrecting' | 'pause' | 'resume' | 'cancel';

export type ServerAction =
  | { target: 'container'; name: string; verb: ContainerVerb }
  | { target: 'vm'; name: string; verb: VmVerb }
  | { target: 'array'; verb: ArrayVerb }
  | { target: 'parity'; verb: ParityVerb };

export type ActionError =
  /** The server could not be read before the action, so nothing was sent. */
  | { kind: 'not_sent'; problem: Problem }
  /** The action was sent, and its result could not be read. */
  | { kind: 'unconfirmed'; problem: Problem }
  /** `message` is the server's own text. */
  | { kind: 'rejected'; message: string }
  | { kind: 'forbidden' }
  | { kind: 'not_found' }
  /** The server accepted the action, and the target is not in the expected state. */
  | { kind: 'no_effect' };

export type ActionStatus =
  | { phase: 'running'; action: ServerAction }
  | { phase: 'failed'; action: ServerAction; error: ActionError };
