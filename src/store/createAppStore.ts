import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from 'src/types/device';
import { parseJson } from 'src/utils/lenientSchemas';

import type { AppState, AppStore } from './state';
import { listOrphanedKeys, listStorageEntries, readState } from './storageFormat';

/** Returns a function that writes the entries whose identity changed. It throws as storage does. */
function createStateWriter(storage: KeyValueStorage, initialState: AppState) {
  // An entry that is absent or corrupt is left out, so that the first write replaces it.
  const storedValues = new Map(
    [...listStorageEntries(initialState)].filter(([key, value]) =>
      dequal(value, parseJson(storage.getString(key) ?? '')),
    ),
  );
  for (const key of listOrphanedKeys(storage)) {
    storedValues.set(key, undefined);
  }

  return function writeState(state: AppState) {
    const entries = listStorageEntries(state);
    // Sorted, so that `server.<id>` is removed before the keys that depend on it.
    for (const key of [...storedValues.keys()].filter(each => !entries.has(each)).sort()) {
      storage.remove(key);
      storedValues.delete(key);
    }
    for (const [key, value] of entries) {
      if (storedValues.get(key) !== value) {
        storage.set(key, JSON.stringify(value));
        storedValues.set(key, value);
      }
    }
  };
}

export function createAppStore(storage: KeyValueStorage): AppStore {
  const store = createStore<AppState>(() => readState(storage));
  if (store.getState().loadError === 'newer_format') {
    return store;
  }

  const writeState = createStateWriter(storage, store.getState());
  store.subscribe(state => {
    let hasWriteError = false;
    try {
      writeState(state);
    } catch {
      // The state stays in memory, and the next change writes what is still missing.
      hasWriteError = true;
    }
    if (hasWriteError !== state.hasWriteError) {
      store.setState({ hasWriteError });
    }
  });
  return store;
}
