import { createStore } from 'zustand/vanilla';

import type { AuthenticationPrompt, Device, LifecycleState } from 'src/types/device';
import { MINUTE_MS } from 'src/utils/time';

import { updateSettings } from './settings';
import type { AppStore } from './state';

const LOCK_AFTER_MS = MINUTE_MS;

interface LockState {
  /** `covered` hides the data from entering the background until the time away is known. */
  phase: 'locked' | 'covered' | 'unlocked';
  isPrompting: boolean;
  hasFailed: boolean;
}

type LockDevice = Pick<Device, 'authenticator' | 'clock' | 'lifecycle'>;

export function createLock({ authenticator, clock, lifecycle }: LockDevice, appStore: AppStore) {
  const isEnabled = () => appStore.getState().settings.biometricLock;
  const store = createStore<LockState>(() => ({
    phase: isEnabled() ? 'locked' : 'unlocked',
    isPrompting: false,
    hasFailed: false,
  }));
  let backgroundedAtMs = 0;

  function handleLifecycle(state: LifecycleState) {
    const { phase } = store.getState();
    if (state === 'background' && phase === 'unlocked' && isEnabled()) {
      backgroundedAtMs = clock.getElapsedMs();
      store.setState({ phase: 'covered' });
    } else if (state === 'active' && phase === 'covered') {
      const isExpired = clock.getElapsedMs() - backgroundedAtMs > LOCK_AFTER_MS;
      store.setState({ phase: isExpired ? 'locked' : 'unlocked' });
    }
  }

  async function unlockApp(method: 'biometrics' | 'passcode', prompt: AuthenticationPrompt) {
    if (store.getState().isPrompting) {
      return;
    }
    store.setState({ isPrompting: true, hasFailed: false });
    const attempt =
      method === 'passcode'
        ? authenticator.authenticateWithPasscode(prompt)
        : authenticator.authenticate(prompt);
    const result = await attempt.catch(() => 'failed');
    store.setState({ isPrompting: false, hasFailed: result === 'failed' });

    if (result === 'unavailable') {
      // Only the owner can remove the passcode, and without one nothing could ever unlock the app.
      updateSettings(appStore, { biometricLock: false });
    }
    if (result === 'success' || result === 'unavailable') {
      store.setState({ phase: 'unlocked' });
      // Android's passcode screen puts the app in the background until after it has answered.
      handleLifecycle(lifecycle.getState());
    }
  }

  return { store, handleLifecycle, unlockApp };
}

export type Lock = ReturnType<typeof createLock>;

/** Turns the lock on or off once the owner has authenticated. */
export async function changeLockSetting(
  { authenticator }: LockDevice,
  appStore: AppStore,
  biometricLock: boolean,
  prompt: AuthenticationPrompt,
) {
  const result = await authenticator.authenticate(prompt);
  if (result === 'success' && biometricLock) {
    await authenticator.enrollBiometrics(prompt);
  }
  if (result === 'success' || (result === 'unavailable' && !biometricLock)) {
    updateSettings(appStore, { biometricLock });
  }
  return result;
}
