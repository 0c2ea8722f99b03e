import { hashHex } from 'dev/nas/state/random';
import type { NasState } from 'dev/nas/state/types';

export type IdArguments = { id: string };

/** The prefix changes with the host name, as on a real server. */
export function addIdPrefix({ seed, hostname }: NasState, rawId: string): string {
  return `${hashHex(seed, 'server', hostname)}:${rawId}`;
}

/** The prefix is optional on input and is never verified. */
export function removeIdPrefix(id: string): string {
  return id.slice(id.indexOf(':') + 1);
}
