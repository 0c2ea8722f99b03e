import {
  type ActionTarget,
  getActionKey,
  PERMISSION_BY_TARGET,
} from 'src/monitoring/actions/actionKey';
import { dismissActionError, runAction } from 'src/monitoring/actions/runAction';
import type { ServerAction } from 'src/types/actions';

import { useActiveSlice } from './useAppStore';
import { useServices } from './useServices';

/** The action that is under way for `actionTarget`, if any. */
export function useRunningAction(actionTarget: ActionTarget): ServerAction | null {
  return useActiveSlice(({ actions }) => {
    const status = actions[getActionKey(actionTarget)];
    return status?.phase === 'running' ? status.action : null;
  });
}

/** `startAction` is bound to the server that is active at render time, not at call time. */
export function useActionControl(actionTarget: ActionTarget) {
  const services = useServices();
  const resource = PERMISSION_BY_TARGET[actionTarget.target];
  const { serverId, status, isAvailable } = useActiveSlice(({ server, actions, cache }) => ({
    serverId: server.id,
    status: actions[getActionKey(actionTarget)],
    isAvailable:
      cache.connection.status === 'online' &&
      cache.parts[resource].state === 'ok' &&
      cache.permissions[resource] !== false,
  }));
  return {
    status,
    isAvailable,
    startAction: (action: ServerAction) => runAction(services, serverId, action),
    dismissError: () => dismissActionError(services.store, serverId, actionTarget),
  };
}
