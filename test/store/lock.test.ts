import { createMemoryStorage } from 'dev/device/memoryStorage';
import { createOffsetClock } from 'dev/device/offsetClock';
import { createSettableAuthenticator } from 'dev/device/settableAuthenticator';
import { createSettableLifecycle } from 'dev/device/settableLifecycle';
import { createAppStore } from 'src/store/createAppStore';
import { changeLockSetting, createLock } from 'src/store/lock';
import { updateSettings } from 'src/store/settings';

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };

jest.useFakeTimers();

function launchApp(biometricLock = true) {
  const device = {
    authenticator: createSettableAuthenticator(),
    clock: createOffsetClock(),
    lifecycle: createSettableLifecycle(),
  };
  const store = createAppStore(createMemoryStorage());
  updateSettings(store, { biometricLock });
  const lock = createLock(device, store);
  device.lifecycle.subscribe(lock.handleLifecycle);
  return {
    ...device,
    getState: lock.store.getState,
    isEnabled: () => store.getState().settings.biometricLock,
    unlockApp: () => lock.unlockApp('biometrics', PROMPT),
    changeSetting: isEnabled => changeLockSetting(device, store, isEnabled, PROMPT),
    suspend(durationMs) {
      device.lifecycle.setState('background');
      device.clock.advance(durationMs);
      device.lifecycle.setState('active');
    },
  };
}

test.each([
  [60_000, 'unlocked'],
  [60_001, 'locked'],
])('after %i ms in the background the phase is %s', async (durationMs, expected) => {
  const app = launchApp();
  await app.unlockApp();
  app.suspend(durationMs);
  expect(app.getState().phase).toBe(expected);
});

test('short background periods do not add up', async () => {
  const app = launchApp();
  await app.unlockApp();
  app.suspend(40_000);
  app.suspend(40_000);
  expect(app.getState().phase).toBe('unlocked');
});

test('becoming inactive in the background does not restart the timeout', async () => {
  const app = launchApp();
  await app.unlockApp();
  app.lifecycle.setState('background');
  app.clock.advance(40_000);
  app.lifecycle.setState('inactive');
  app.suspend(40_000);
  expect(app.getState().phase).toBe('locked');
});

test('a short background period does not unlock a locked app', () => {
  const app = launchApp();
  app.suspend(1000);
  expect(app.getState().phase).toBe('locked');
});

test('with the setting off, the app never locks', () => {
  const app = launchApp(false);
  app.suspend(600_000);
  expect(app.getState().phase).toBe('unlocked');
});

test('concurrent unlock calls show one prompt', async () => {
  const app = launchApp();
  await Promise.all([app.unlockApp(), app.unlockApp()]);
  expect(app.authenticator.prompts).toHaveLength(1);
});

test('an authenticator that rejects counts as a failure', async () => {
  const app = launchApp();
  jest.spyOn(app.authenticator, 'authenticate').mockRejectedValue(new Error('no activity'));
  await app.unlockApp();
  expect(app.getState()).toEqual({ phase: 'locked', hasFailed: true, isPrompting: false });
});

test('a prompt that succeeds in the background starts the timeout', async () => {
  const app = launchApp();
  app.lifecycle.setState('background');
  await app.unlockApp();
  app.suspend(61_000);
  expect(app.getState().phase).toBe('locked');
});

test.each([
  [true, 'success', true],
  [true, 'cancelled', false],
  [true, 'unavailable', false],
  [false, 'success', false],
  [false, 'failed', true],
  [false, 'unavailable', false],
] as const)(
  'setting the lock to %s with result %s leaves it %s',
  async (target, result, expected) => {
    const app = launchApp(!target);
    app.authenticator.setResult(result);
    await app.changeSetting(target);
    expect(app.isEnabled()).toBe(expected);
  },
);
