import { useSyncExternalStore } from 'react';

import type { LifecycleState } from 'src/types/device';

import { useDevice } from './useServices';

export function useLifecycle(): LifecycleState {
  const { lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
