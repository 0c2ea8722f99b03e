import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from 'src/types/device';

function convertAppState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: Lifecycle = {
  getState: () => convertAppState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(convertAppState(status)),
    );
    return () => subscription.remove();
  },
};
