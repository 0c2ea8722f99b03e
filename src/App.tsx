import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from 'src/hooks/queryClient';
import { ServicesContext } from 'src/hooks/useServices';
import type { Services } from 'src/monitoring/services';
import { AppearanceProvider } from 'src/routes/AppearanceProvider';
import { LockGate } from 'src/routes/LockGate';
import type { Device } from 'src/types/device';

export function App({ services }: { services: Services<Device> }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AppearanceProvider>
              <LockGate />
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
