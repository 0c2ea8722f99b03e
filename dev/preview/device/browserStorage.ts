import { clear, createStore, del, get, set } from 'idb-keyval';

import { addSecretControls, addStorageControls } from 'dev/device/storageControls';

export function createBrowserStorage(profile: string) {
  const prefix = `belfry:${profile}:storage:`;
  return addStorageControls({
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  });
}

/** Keeps secrets apart from ordinary storage, as a phone does. IndexedDB does not encrypt them. */
export function createBrowserSecrets(profile: string) {
  const store = createStore(`belfry:${profile}`, 'secrets');
  return addSecretControls({
    get: async name => (await get<string>(name, store)) ?? null,
    set: (name, value) => set(name, value, store),
    remove: name => del(name, store),
    clear: () => clear(store),
  });
}
