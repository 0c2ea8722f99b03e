import { addSecretControls, type ControlledSecrets } from './storageControls';

export function createMemorySecrets(): ControlledSecrets {
  const values = new Map<string, string>();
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
