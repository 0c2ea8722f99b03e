import { QueryClient } from '@tanstack/react-query';

/** React Query decides when to ask. The store, not its cache, holds what servers report. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A server on the local network can answer while the phone has no internet.
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export const QUERY_KEYS = {
  check: (serverId: string) => ['check', serverId],
  /** Reads outside the check, which a pull to refresh repeats. */
  extra: (serverId: string, ...details: string[]) => ['extra', serverId, ...details],
};
