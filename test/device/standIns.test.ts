import { createOffsetClock } from 'dev/device/offsetClock';
import { createRecordingNotifier } from 'dev/device/recordingNotifier';

describe('the offset clock', () => {
  beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
  afterEach(() => jest.useRealTimers());

  test('advance moves wall time and elapsed time', () => {
    const clock = createOffsetClock();
    clock.advance(500);
    expect([clock.now(), clock.getElapsedMs()]).toEqual([1_000_500, 500]);
  });

  test('setWallTime leaves elapsed time unchanged', () => {
    const clock = createOffsetClock();
    clock.setWallTime(42);
    expect([clock.now(), clock.getElapsedMs()]).toEqual([42, 0]);
  });
});

describe('the recording notifier', () => {
  test('delivers a press with no subscriber to the next subscriber only', () => {
    const notifier = createRecordingNotifier();
    const press = { serverId: 'tower', alertId: null };
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    notifier.emitPress(press);
    notifier.subscribeToPresses(firstListener);
    notifier.subscribeToPresses(secondListener);
    expect(firstListener.mock.calls).toEqual([[press]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  test('does not prompt again after a denial', async () => {
    const promptForPermission = jest.fn(async () => false);
    const notifier = createRecordingNotifier({ permission: 'undetermined', promptForPermission });
    await notifier.requestPermission();
    expect(await notifier.requestPermission()).toBe(false);
    expect(promptForPermission).toHaveBeenCalledTimes(1);
  });
});
