import { createReactNativeStub, flushPromises } from './support/reactNativeStub';

const Status = { DENIED: 1, AVAILABLE: 2 };
const FETCH_EVENT = { taskId: 'task-1', timeout: false };
const TIMEOUT_EVENT = { taskId: 'task-1', timeout: true };

/** Runs react-native-background-fetch's own JavaScript on a stand-in for its native module. */
function setUpScheduler() {
  const nativeModule = {
    configure: jest.fn().mockResolvedValue(Status.AVAILABLE),
    status: jest.fn().mockResolvedValue(Status.AVAILABLE),
    stop: jest.fn(),
    finish: jest.fn(),
  };
  const stub = createReactNativeStub('android', { RNBackgroundFetch: nativeModule });
  jest.resetModules();
  jest.doMock('react-native', () => stub.reactNative);
  return { ...stub, ...require('src/native/scheduler'), nativeModule };
}

test('start schedules a 15-minute task that survives termination and reboot', async () => {
  const { scheduler, nativeModule } = setUpScheduler();

  expect(await scheduler.start(jest.fn())).toBe(true);
  expect(nativeModule.configure.mock.lastCall[0]).toMatchObject({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('start resolves to false when iOS rejects the configuration', async () => {
  const { scheduler, nativeModule } = setUpScheduler();
  nativeModule.configure.mockRejectedValue(new Error(String(Status.DENIED)));

  expect(await scheduler.start(jest.fn())).toBe(false);
});

test('start resolves to false when Android restricts background work', async () => {
  const { scheduler, nativeModule } = setUpScheduler();
  nativeModule.status.mockResolvedValue(Status.DENIED);

  expect(await scheduler.start(jest.fn())).toBe(false);
});

test('stop cancels the default task', async () => {
  const { scheduler, nativeModule } = setUpScheduler();

  await scheduler.stop();

  expect(nativeModule.stop).toHaveBeenCalledWith(null);
});

describe.each(['mounted', 'headless'])('with the app %s', mode => {
  async function setUpTask(task) {
    const context = setUpScheduler();
    const { finish } = context.nativeModule;
    if (mode === 'mounted') {
      await context.scheduler.start(task);
      return { finish, emitEvent: event => context.emitNativeEvent('fetch', event) };
    }
    context.registerHeadlessTask(task);
    return { finish, emitEvent: event => context.runHeadlessTask('BackgroundFetch', event) };
  }

  test('the OS task finishes only after the check ends', async () => {
    let endCheck;
    const { finish, emitEvent } = await setUpTask(
      () => new Promise(resolve => (endCheck = resolve)),
    );

    emitEvent(FETCH_EVENT);
    await flushPromises();
    expect(finish).not.toHaveBeenCalled();

    endCheck();
    await flushPromises();
    expect(finish).toHaveBeenCalledWith('task-1');
  });

  test('a timeout finishes the OS task and starts no check', async () => {
    const task = jest.fn();
    const { finish, emitEvent } = await setUpTask(task);

    emitEvent(TIMEOUT_EVENT);

    expect(finish).toHaveBeenCalledWith('task-1');
    expect(task).not.toHaveBeenCalled();
  });
});

test('the OS task finishes when the check rejects', async () => {
  const { registerHeadlessTask, runHeadlessTask, nativeModule } = setUpScheduler();
  registerHeadlessTask(jest.fn().mockRejectedValue(new Error('check failed')));

  await expect(runHeadlessTask('BackgroundFetch', FETCH_EVENT)).rejects.toThrow('check failed');

  expect(nativeModule.finish).toHaveBeenCalledWith('task-1');
});
