import { createReactNativeStub, flushPromises } from './support/reactNativeStub';

const ALERT = {
  id: 'alert-1',
  serverId: 'server-1',
  serverName: 'Tower',
  title: 'Disk 1 is hot',
  body: '53 °C',
};
const ALERT_PRESS = { serverId: 'server-1', alertId: 'alert-1' };
const MARKUP = '<b>a</b> &amp;\nb';
const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const EventType = { DISMISSED: 0, PRESS: 1 };
const Authorization = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 };
const Importance = { LOW: 2, HIGH: 4 };

/** Runs notifee's own JavaScript, with its validators, on a stand-in for its native module. */
function setUpNotifier(platform, authorizationStatus = Authorization.AUTHORIZED) {
  const posted = [];
  const channels = [];
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    createChannels: async list => channels.push(...list),
    displayNotification: async notification => posted.push(notification),
    getNotificationSettings: async () => ({ authorizationStatus }),
    requestPermission: async () => ({ authorizationStatus }),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    openNotificationSettings: jest.fn(),
  };
  const stub = createReactNativeStub(platform, { NotifeeApiModule: nativeModule });
  globalThis.__DEV__ = false;
  jest.resetModules();
  jest.doMock('react-native', () => stub.reactNative);
  const notifier = require('dev/notifier/notifeeNotifier').createNotifeeNotifier();
  const emitEvent = (type, notification) =>
    stub.emitNativeEvent(NOTIFICATION_EVENT, { type, detail: { notification } });

  return { ...stub, notifier, nativeModule, posted, channels, emitEvent };
}

function collectPresses(notifier) {
  const presses = [];
  notifier.subscribeToPresses(press => presses.push(press));
  return presses;
}

describe('on Android', () => {
  test.each([
    { silent: false, expected: { importance: Importance.HIGH, sound: 'default' } },
    { silent: true, expected: { importance: Importance.LOW, sound: undefined } },
  ])('silent=$silent posts on a channel with $expected', async ({ silent, expected }) => {
    const { notifier, posted, channels } = setUpNotifier('android');

    await notifier.configureChannels({ audible: 'Alerts', silent: 'Quiet hours' });
    await notifier.schedule(ALERT, silent);

    const { importance, sound } = channels.find(({ id }) => id === posted[1].android.channelId);
    expect({ importance, sound }).toEqual(expected);
  });

  test("an alert is grouped under its server's summary", async () => {
    const { notifier, posted } = setUpNotifier('android');

    await notifier.schedule(ALERT, false);

    expect(posted).toMatchObject([
      { title: 'Tower', android: { groupId: 'server-1', groupSummary: true } },
      { id: 'alert-1', android: { groupId: 'server-1', groupSummary: false } },
    ]);
  });

  test('markup is escaped in every text', async () => {
    const { notifier, posted } = setUpNotifier('android');
    const text = '&lt;b&gt;a&lt;/b&gt; &amp;amp;<br>b';

    await notifier.schedule({ ...ALERT, serverName: MARKUP, title: MARKUP, body: MARKUP }, false);

    expect(posted).toMatchObject([
      { title: text, subtitle: text },
      { title: text, subtitle: text, body: text, android: { style: { text } } },
    ]);
  });

  test('an alert with an empty body is posted', async () => {
    const { notifier, posted } = setUpNotifier('android');

    await notifier.schedule({ ...ALERT, body: '' }, false);

    expect(posted[1].id).toBe(ALERT.id);
  });

  test('openSettings opens the notification settings', async () => {
    const { notifier, nativeModule } = setUpNotifier('android');

    await notifier.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test.each([
    { silent: false, expected: { sound: 'default' } },
    { silent: true, expected: { interruptionLevel: 'passive' } },
  ])("silent=$silent posts in the server's thread with $expected", async ({ silent, expected }) => {
    const { notifier, posted } = setUpNotifier('ios');

    await notifier.schedule(ALERT, silent);

    const { threadId, sound, interruptionLevel } = posted[0].ios;
    expect({ threadId, sound, interruptionLevel }).toEqual({ threadId: 'server-1', ...expected });
  });

  test('text is not escaped', async () => {
    const { notifier, posted } = setUpNotifier('ios');

    await notifier.schedule({ ...ALERT, body: MARKUP }, false);

    expect(posted).toMatchObject([{ body: MARKUP }]);
  });

  test("openSettings opens the app's settings", async () => {
    const { notifier, reactNative } = setUpNotifier('ios');

    await notifier.openSettings();

    expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('%s reads as %s', async (status, expected) => {
    const { notifier } = setUpNotifier('ios', Authorization[status]);

    expect(await notifier.hasPermission()).toBe(expected);
    expect(await notifier.requestPermission()).toBe(expected);
  });

  test('schedule rejects when it is denied', async () => {
    const { notifier } = setUpNotifier('android', Authorization.DENIED);

    await expect(notifier.schedule(ALERT, false)).rejects.toThrow('permission is not granted');
  });
});

describe('presses', () => {
  async function setUpPostedAlert() {
    const context = setUpNotifier('android');
    await context.notifier.schedule(ALERT, false);
    return { ...context, notification: context.posted[1] };
  }

  test('a press with no subscriber goes to the next subscriber only', async () => {
    const { notifier, notification, runHeadlessTask } = await setUpPostedAlert();

    await runHeadlessTask(NOTIFICATION_EVENT, { type: EventType.PRESS, detail: { notification } });

    expect(collectPresses(notifier)).toEqual([ALERT_PRESS]);
    expect(collectPresses(notifier)).toEqual([]);
  });

  test('a press after unsubscribing is held', async () => {
    const { notifier, notification, emitEvent } = await setUpPostedAlert();
    const unsubscribe = notifier.subscribeToPresses(() => {});

    unsubscribe();
    emitEvent(EventType.PRESS, notification);

    expect(collectPresses(notifier)).toEqual([ALERT_PRESS]);
  });

  test('the notification that launched the app is a press', async () => {
    const { notifier, notification, nativeModule } = await setUpPostedAlert();
    nativeModule.getInitialNotification.mockResolvedValue({ notification });

    const presses = collectPresses(notifier);
    await flushPromises();

    expect(presses).toEqual([ALERT_PRESS]);
  });

  test('a press reported by both an event and the getter is delivered once', async () => {
    const { notifier, notification, nativeModule, emitEvent } = await setUpPostedAlert();
    nativeModule.getInitialNotification.mockResolvedValue({ notification });

    const presses = collectPresses(notifier);
    emitEvent(EventType.PRESS, notification);
    await flushPromises();

    expect(presses).toEqual([ALERT_PRESS]);
  });

  test('a summary can be pressed again after the next alert', async () => {
    const { notifier, posted, emitEvent } = await setUpPostedAlert();
    const presses = collectPresses(notifier);

    emitEvent(EventType.PRESS, posted[0]);
    await notifier.schedule({ ...ALERT, id: 'alert-2' }, false);
    emitEvent(EventType.PRESS, posted[2]);

    expect(presses).toEqual(Array(2).fill({ serverId: 'server-1', alertId: null }));
  });

  test('a dismissal is not a press', async () => {
    const { notifier, notification, emitEvent } = await setUpPostedAlert();

    emitEvent(EventType.DISMISSED, notification);

    expect(collectPresses(notifier)).toEqual([]);
  });

  test('a press with malformed data is ignored', () => {
    const { notifier, emitEvent } = setUpNotifier('android');

    emitEvent(EventType.PRESS, { data: { postId: 'post-1', serverId: 7 } });

    expect(collectPresses(notifier)).toEqual([]);
  });
});
