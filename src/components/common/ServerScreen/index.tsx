import type { ReactNode } from 'react';

import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveSlice } from 'src/hooks/useAppStore';

import { Header } from '../Header';
import { Screen } from '../Screen';

/** A page above the tabs, whose header names the server that it is about. */
export function ServerScreen({ title, children }: { title: string; children: ReactNode }) {
  const serverName = useActiveSlice(slice => slice.server.name);
  return (
    <Screen>
      <Header title={title} caption={serverName} onBack={useAppNavigation().goBack} />
      {children}
    </Screen>
  );
}
