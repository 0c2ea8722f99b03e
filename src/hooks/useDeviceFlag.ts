import { useQuery } from '@tanstack/react-query';

import { useLifecycle } from './useLifecycle';

/** A system setting, read again on each return to the app. Undefined until the first read. */
export function useDeviceFlag(name: string, readFlag: () => Promise<boolean>) {
  const { data, refetch } = useQuery({
    queryKey: ['deviceFlag', name],
    queryFn: readFlag,
    enabled: useLifecycle() === 'active',
  });
  return { value: data, refetch };
}
