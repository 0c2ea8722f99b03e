import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { ErrorBoundary } from 'src/components/common';
import { SceneStoreContext } from 'src/hooks/useAppStore';
import { useServices } from 'src/hooks/useServices';
import { useValueAfterPaint } from 'src/hooks/useValueAfterPaint';

/**
 * Hosts one screen. It mounts a frame after the tap that opens it, and reads a copy of the store
 * that follows the real one only while the screen is focused.
 */
export function Scene({ children }: { children: ReactNode }) {
  const { store } = useServices();
  const isFocused = useValueAfterPaint(useIsFocused(), false);
  const [sceneStore] = useState(() => createStore(store.getState));
  const [isMounted, setIsMounted] = useState(false);

  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    sceneStore.setState(store.getState(), true);
    setIsMounted(true);
    return store.subscribe(state => sceneStore.setState(state, true));
  }, [store, sceneStore, isFocused]);

  return (
    <SceneStoreContext value={sceneStore}>
      {isMounted && <ErrorBoundary>{children}</ErrorBoundary>}
    </SceneStoreContext>
  );
}
