import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { BACKGROUND_CHECK_INTERVAL_MS, runBackgroundCheck } from 'src/monitoring/backgroundCheck';

import { useAppStore } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useServices } from './useServices';

const SCHEDULER_QUERY = { queryKey: ['isBackgroundAllowed'], gcTime: Infinity };

/** False when the OS forbids background work for the app. */
export function useIsBackgroundAllowed(): boolean {
  return useQuery<boolean>({ ...SCHEDULER_QUERY, queryFn: skipToken }).data ?? true;
}

/** Registers the check with the OS, and runs it on a timer while the app stays open. */
export function useBackgroundChecks(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isEnabled = useAppStore(state => state.settings.backgroundChecks);
  const isForeground = useLifecycle() !== 'background';

  useEffect(() => {
    const { scheduler, lifecycle } = services.device;
    if (!isEnabled) {
      void scheduler.stop();
      return undefined;
    }
    function registerTask() {
      const queryFn = () => scheduler.start(() => runBackgroundCheck(services));
      void queryClient.prefetchQuery({ ...SCHEDULER_QUERY, queryFn });
    }
    registerTask();
    // The user may return from the system settings, having allowed background work there.
    return lifecycle.subscribe(state => {
      if (state === 'active' && queryClient.getQueryData(SCHEDULER_QUERY.queryKey) === false) {
        registerTask();
      }
    });
  }, [services, queryClient, isEnabled]);

  useEffect(() => {
    if (!isEnabled || !isForeground) {
      return undefined;
    }
    const timer = setInterval(() => runBackgroundCheck(services), BACKGROUND_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, isEnabled, isForeground]);
}
