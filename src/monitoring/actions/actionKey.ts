import type { ServerAction } from 'src/types/actions';
import type { Permissions } from 'src/types/cache';

export type ActionTarget =
  { target: 'container' | 'vm'; name: string } | { target: 'array' | 'parity' };

/** One action runs per key at a time. */
export function getActionKey(actionTarget: ActionTarget): string {
  return 'name' in actionTarget
    ? `${actionTarget.target}:${actionTarget.name}`
    : actionTarget.target;
}

export const PERMISSION_BY_TARGET: Record<ServerAction['target'], keyof Permissions> = {
  container: 'containers',
  vm: 'vms',
  array: 'array',
  parity: 'array',
};
