import { useMutation, useQueryClient } from '@tanstack/react-query';

import { checkServer } from 'src/monitoring/check';

import { QUERY_KEYS } from './queryClient';
import { useActiveServerId } from './useAppStore';
import { useServices } from './useServices';

/** A pull or a Retry. It also tries a refused key and the parts that were left out. */
export function useRefresh() {
  const services = useServices();
  const queryClient = useQueryClient();
  const serverId = useActiveServerId();
  const { mutate, isPending } = useMutation({
    mutationFn: () => checkServer(services, serverId, { scope: 'full' }),
    onSuccess() {
      void queryClient.invalidateQueries(
        { queryKey: QUERY_KEYS.extra(serverId) },
        { cancelRefetch: false },
      );
    },
  });

  function refreshServer() {
    // Checks are queued, so each repeated press would add a full timeout.
    if (!isPending) {
      mutate();
    }
  }

  return { refreshServer, isRefreshing: isPending };
}
