import {
  canUseAccessControl,
  deleteItem,
  getItem,
  isAuthenticationCanceledError,
  setItem,
} from 'react-native-sensitive-info';

import type { AuthenticationPrompt, AuthenticationResult, Authenticator } from 'src/types/device';

import { KEYCHAIN_SCOPE } from './secrets';
import NativeBelfry from './specs/NativeBelfry';

// react-native-sensitive-info prompts only when a guarded item is read, so unlocking reads one.
const MARKER_NAME = 'unlockMarker';
const MARKER_VALUE = 'unlocked';

function getMarkerOptions({ title, cancelLabel }: AuthenticationPrompt) {
  return { ...KEYCHAIN_SCOPE, authenticationPrompt: { title, cancel: cancelLabel } };
}

async function writeMarker(prompt: AuthenticationPrompt): Promise<void> {
  // Android would reuse the old marker's keystore key, which may have been invalidated.
  await deleteItem(MARKER_NAME, KEYCHAIN_SCOPE);
  if (await canUseAccessControl('biometryAny')) {
    const options = { ...getMarkerOptions(prompt), accessControl: 'biometryAny' } as const;
    await setItem(MARKER_NAME, MARKER_VALUE, options);
  }
}

async function readMarker(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  try {
    const marker = await getItem(MARKER_NAME, getMarkerOptions(prompt));
    // The library silently weakens an unavailable policy to `none`, which is read with no prompt.
    const hasPrompted = marker?.value === MARKER_VALUE && marker.metadata.accessControl !== 'none';
    return hasPrompted ? 'success' : 'failed';
  } catch (error) {
    return isAuthenticationCanceledError(error) ? 'cancelled' : 'failed';
  }
}

function authenticateWithPasscode({ title }: AuthenticationPrompt): Promise<AuthenticationResult> {
  return NativeBelfry.authenticateOwner(title);
}

export const authenticator: Authenticator = {
  isAvailable: () => NativeBelfry.hasPasscode(),
  async enrollBiometrics(prompt) {
    try {
      await writeMarker(prompt);
    } catch {
      // Without a marker `authenticate` shows the system prompt, which also accepts biometrics.
    }
  },
  async authenticate(prompt) {
    const result = await readMarker(prompt);
    return result === 'failed' ? authenticateWithPasscode(prompt) : result;
  },
  authenticateWithPasscode,
  setCoverEnabled: isEnabled => NativeBelfry.setCoverEnabled(isEnabled),
};
