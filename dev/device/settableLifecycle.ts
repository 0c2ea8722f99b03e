import type { Lifecycle, LifecycleState } from 'src/types/device';

export interface SettableLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
}

export function createSettableLifecycle(state: LifecycleState = 'active'): SettableLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(nextState) {
      if (nextState !== state) {
        state = nextState;
        [...listeners].forEach(listener => listener(nextState));
      }
    },
  };
}
