import { createContext, use } from 'react';

import type { Services } from 'src/monitoring/services';
import type { Device } from 'src/types/device';

export const ServicesContext = createContext<Services<Device> | null>(null);

export function useServices(): Services<Device> {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
