import { addSecretControls, type ControlledSecrets } from './storageControls';

export function createMemorySecrets(initialValues: Record<string, string> = {}): ControlledSecrets {
  const values = new Map(Object.entries(initialValues));
  return addSecretControls({
    get: async name => values.get(name) ?? null,
    async set(name, value) {
      values.set(name, value);
    },
    async remove(name) {
      values.delete(name);
    },
    clear: async () => values.clear(),
  });
}
