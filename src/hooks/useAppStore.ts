import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectActiveServerId, selectServers } from 'src/store/slices';
import { type AppState, type AppStore, createServerSlice, type ServerSlice } from 'src/store/state';
import type { Server } from 'src/types/server';

import { useServices } from './useServices';

/** What screens select from between the deletion of the last server and their unmounting. */
const NO_SERVER_SLICE = createServerSlice({
  id: '',
  name: '',
  baseUrl: '',
  pin: null,
  allowSelfSigned: false,
  refreshSec: 5,
  away: null,
  agent: null,
  linkHost: null,
  sortOrder: 0,
  createdAt: 0,
});

/** Set inside a screen, so that polls do not render the screens that are out of view. */
export const SceneStoreContext = createContext<AppStore | null>(null);

/** Results are compared shallowly, so a selector may return a new array or object. */
export function useAppStore<Selected>(selector: (state: AppState) => Selected): Selected {
  const { store } = useServices();
  return useStore(use(SceneStoreContext) ?? store, useShallow(selector));
}

export function useActiveSlice<Selected>(selector: (slice: ServerSlice) => Selected): Selected {
  return useAppStore(state =>
    selector(state.slices[selectActiveServerId(state) ?? ''] ?? NO_SERVER_SLICE),
  );
}

export function useActiveServerId(): string {
  return useActiveSlice(slice => slice.server.id);
}

export function useIsOnline(): boolean {
  return useActiveSlice(slice => slice.cache.connection.status === 'online');
}

export function useServers(): Server[] {
  return useAppStore(selectServers);
}
