/** Runs react-native-sensitive-info's own JavaScript on an in-memory native module. */
export function installKeychainStub() {
  const items = new Map();
  const getItemId = ({ service, key }) => `${service}/${key}`;
  const keychain = {
    setItem: jest.fn(async request => {
      const metadata = { accessControl: request.accessControl };
      items.set(getItemId(request), { ...request, metadata });
      return { metadata };
    }),
    getItem: jest.fn(async request => items.get(getItemId(request)) ?? null),
    deleteItem: async request => items.delete(getItemId(request)),
    async clearService({ service }) {
      [...items.values()].forEach(({ key }) => items.delete(getItemId({ service, key })));
    },
    getSupportedSecurityLevels: jest.fn().mockResolvedValue({ biometryStatus: 'available' }),
  };
  jest.resetModules();
  jest.doMock('react-native-nitro-modules', () => ({
    getHybridObjectConstructor: () => jest.fn(() => keychain),
  }));
  return keychain;
}
