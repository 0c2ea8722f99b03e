import type { KeyValueStorage, SecretStorage } from 'src/types/device';

export interface ControlledStorage extends KeyValueStorage {
  /** While true, `set` throws as it does on a full disk. */
  setFailing(isFailing: boolean): void;
  dumpValues(): Record<string, string>;
}

export interface ControlledSecrets extends SecretStorage {
  /** While true, every method rejects as it does when the keystore is unavailable. */
  setFailing(isFailing: boolean): void;
}

export function addStorageControls(storage: KeyValueStorage): ControlledStorage {
  let isFailing = false;
  return {
    ...storage,
    set(key, value) {
      if (isFailing) {
        throw new Error(`Cannot write "${key}": no space left on device`);
      }
      storage.set(key, value);
    },
    setFailing(value) {
      isFailing = value;
    },
    dumpValues: () =>
      Object.fromEntries(storage.getAllKeys().map(key => [key, storage.getString(key) ?? ''])),
  };
}

export function addSecretControls(secrets: SecretStorage): ControlledSecrets {
  let isFailing = false;
  function getKeystore(): SecretStorage {
    if (isFailing) {
      throw new Error('The keystore is unavailable');
    }
    return secrets;
  }
  return {
    get: async name => getKeystore().get(name),
    set: async (name, value) => getKeystore().set(name, value),
    remove: async name => getKeystore().remove(name),
    clear: async () => getKeystore().clear(),
    setFailing(value) {
      isFailing = value;
    },
  };
}
