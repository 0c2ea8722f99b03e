import { useSyncExternalStore } from 'react';

import { SECOND_MS } from 'src/utils/time';

import { useDevice } from './useServices';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let tickCount = 0;

function subscribeToTicks(listener: () => void) {
  if (listeners.size === 0) {
    timer = setInterval(() => {
      tickCount += 1;
      listeners.forEach(notify => notify());
    }, TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Renders its caller again every 30 s. All callers share one timer. */
export function useCurrentTime(): number {
  useSyncExternalStore(subscribeToTicks, () => tickCount);
  return useDevice().clock.now();
}
