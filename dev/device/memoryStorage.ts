import { addStorageControls, type ControlledStorage } from './storageControls';

export function createMemoryStorage(initialValues: Record<string, string> = {}): ControlledStorage {
  const values = new Map(Object.entries(initialValues));
  return addStorageControls({
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  });
}
