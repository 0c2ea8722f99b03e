import { clearService, deleteItem, getItem, setItem } from 'react-native-sensitive-info';

import type { SecretStorage } from 'src/types/device';

export const KEYCHAIN_SCOPE = { service: 'app.belfry' };

export const secrets: SecretStorage = {
  async get(name) {
    // Android may report a missing secret as an item without a value.
    const item = await getItem(name, KEYCHAIN_SCOPE);
    return item?.value ?? null;
  },
  async set(name, value) {
    // `none` still encrypts. Every other policy prompts on read, which a background check cannot.
    await setItem(name, value, { ...KEYCHAIN_SCOPE, accessControl: 'none' });
  },
  async remove(name) {
    await deleteItem(name, KEYCHAIN_SCOPE);
  },
  clear: () => clearService(KEYCHAIN_SCOPE),
};
