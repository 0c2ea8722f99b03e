import { installKeychainStub } from './support/keychainStub';
import { createReactNativeStub } from './support/reactNativeStub';

const PROMPT = { title: 'Unlock Belfry', cancelLabel: 'Cancel' };

let keychain;
let authenticateOwner;
let authenticator;

beforeEach(() => {
  keychain = installKeychainStub();
  authenticateOwner = jest.fn().mockResolvedValue('failed');
  const stub = createReactNativeStub('ios', { Belfry: { authenticateOwner } });
  jest.doMock('react-native', () => stub.reactNative);
  authenticator = require('src/native/authenticator').authenticator;
});

describe('with biometrics enrolled', () => {
  beforeEach(() => authenticator.enrollBiometrics(PROMPT));

  test('reading the guarded marker authenticates', async () => {
    expect(await authenticator.authenticate(PROMPT)).toBe('success');
    expect(authenticateOwner).not.toHaveBeenCalled();
  });

  test('the biometric prompt shows the given texts', async () => {
    await authenticator.authenticate(PROMPT);

    expect(keychain.getItem.mock.lastCall[0].authenticationPrompt).toEqual({
      title: 'Unlock Belfry',
      cancel: 'Cancel',
    });
  });

  test('a cancelled prompt does not open the system prompt', async () => {
    keychain.getItem.mockRejectedValue(new Error('[E_AUTH_CANCELED] Prompt canceled'));

    expect(await authenticator.authenticate(PROMPT)).toBe('cancelled');
    expect(authenticateOwner).not.toHaveBeenCalled();
  });

  test('an invalidated key falls back to the system prompt', async () => {
    keychain.getItem.mockRejectedValue(new Error('Decryption key invalidated'));
    authenticateOwner.mockResolvedValue('success');

    expect(await authenticator.authenticate(PROMPT)).toBe('success');
    expect(authenticateOwner).toHaveBeenCalledWith('Unlock Belfry');
  });

  test('a marker whose policy was weakened to none does not authenticate', async () => {
    await keychain.setItem({ ...keychain.setItem.mock.lastCall[0], accessControl: 'none' });

    expect(await authenticator.authenticate(PROMPT)).toBe('failed');
  });

  test('authenticateWithPasscode does not read the marker', async () => {
    expect(await authenticator.authenticateWithPasscode(PROMPT)).toBe('failed');
    expect(keychain.getItem).not.toHaveBeenCalled();
  });
});

test.each(['success', 'cancelled', 'failed', 'unavailable'])(
  'without a marker the system prompt decides: %s',
  async result => {
    authenticateOwner.mockResolvedValue(result);

    expect(await authenticator.authenticate(PROMPT)).toBe(result);
  },
);

test('enrollBiometrics writes no marker on a phone without biometrics', async () => {
  keychain.getSupportedSecurityLevels.mockResolvedValue({ biometryStatus: 'notEnrolled' });

  await authenticator.enrollBiometrics(PROMPT);

  expect(keychain.setItem).not.toHaveBeenCalled();
});

test('enrollBiometrics resolves when the marker cannot be written', async () => {
  keychain.setItem.mockRejectedValue(new Error('Class 2 biometrics cannot unlock a cipher'));

  await expect(authenticator.enrollBiometrics(PROMPT)).resolves.toBeUndefined();
});
