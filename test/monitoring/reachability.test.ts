import { NO_ARRAY_KEY } from 'dev/nas';
import { updateAlertRule } from 'src/store/settings';
import { DAY_MS, MINUTE_MS } from 'src/utils/time';

import { connectTestApp } from './support/testApp';
import { buildRemoteUrl } from './support/testNetwork';

const REMOTE = {
  getDraft: nas => ({ baseUrl: buildRemoteUrl(nas.httpsUrl), pin: nas.fingerprint }),
};
const UNREACHABLE = 'warning unreachable unreachable';

async function pollScenario(app, scenario, count = 1, intervalMs = MINUTE_MS) {
  app.nas.setScenario(scenario);
  await app.pollServer(count, intervalMs);
  app.nas.setScenario(scenario, false);
}

describe('unreachable', () => {
  test('fires after two minutes of failures', async () => {
    const app = await connectTestApp(REMOTE);
    await pollScenario(app, 'unreachable', 2, 119_000);
    expect(app.alerts).toEqual([]);
    await pollScenario(app, 'unreachable', 1, 1000);
    expect(app.describeAlerts()).toEqual([UNREACHABLE]);
  });

  test('fires at the second background check', async () => {
    const app = await connectTestApp(REMOTE);
    app.nas.setScenario('unreachable');
    await app.checkInBackground();
    expect(app.alerts).toEqual([]);
    await app.checkInBackground();
    expect(app.describeAlerts()).toEqual([UNREACHABLE]);
  });

  test('fires once per outage, even if its problem changes', async () => {
    const app = await connectTestApp(REMOTE);
    for (const scenario of ['unreachable', 'hanging', 'sign-in-page', 'truncated-reply']) {
      await pollScenario(app, scenario, 3);
    }
    await app.pollServer();
    await pollScenario(app, 'unreachable', 3);
    expect(app.describeAlerts()).toEqual([UNREACHABLE, UNREACHABLE]);
  });

  test('does not fire while its rule is disabled', async () => {
    const app = await connectTestApp(REMOTE);
    updateAlertRule(app.store, app.serverId, { unreachable: false });
    await pollScenario(app, 'unreachable', 4);
    expect(app.alerts).toEqual([]);
  });

  test.each(['unreachable', 'foreign-device'])(
    'does not fire for %s at a local address',
    async name => {
      const app = await connectTestApp();
      await pollScenario(app, name, 4);
      expect(app.alerts).toEqual([]);
    },
  );

  test('does not fire for a flapping network', async () => {
    const app = await connectTestApp(REMOTE);
    for (let index = 0; index < 4; index += 1) {
      await pollScenario(app, 'unreachable', 2);
      await app.pollServer();
    }
    expect(app.alerts).toEqual([]);
  });

  test.each([DAY_MS, -DAY_MS])('does not count a clock change of %d ms', async offsetMs => {
    const app = await connectTestApp(REMOTE);
    await pollScenario(app, 'unreachable');
    app.device.clock.setWallTime(Date.now() + offsetMs);
    await pollScenario(app, 'unreachable', 2);
    expect(app.alerts).toEqual([]);
    await pollScenario(app, 'unreachable');
    expect(app.describeAlerts()).toEqual([UNREACHABLE]);
  });
});

describe('other failures that stop monitoring', () => {
  test.each([
    ['revoked-key', 'bad_key', 1],
    ['changed-certificate', 'certificate', 1],
    ['api-off', 'api_off', 1],
    ['truncated-reply', 'bad_reply', 2],
  ])('%s notifies once, with the unreachable switch off', async (scenario, kind, checkCount) => {
    const app = await connectTestApp({
      getDraft: nas => ({ baseUrl: nas.httpsUrl, pin: nas.fingerprint }),
    });
    updateAlertRule(app.store, app.serverId, { unreachable: false });
    app.nas.setScenario(scenario);
    for (let checkNumber = 1; checkNumber <= 3; checkNumber += 1) {
      await app.checkInBackground();
      expect(app.delivered).toHaveLength(checkNumber < checkCount ? 0 : 1);
    }
    expect(app.describeAlerts()).toEqual([`warning monitoring_stopped ${kind}`]);
  });

  test('a key that may not read the array notifies once', async () => {
    const app = await connectTestApp({ credentials: { apiKey: NO_ARRAY_KEY } });
    await pollScenario(app, 'unreachable');
    await app.checkInBackground();
    expect(app.describeAlerts()).toEqual(['warning array_forbidden']);
  });

  test('an array query that keeps failing on an online server notifies once', async () => {
    const app = await connectTestApp();
    app.nas.state.parity.status = null;
    await app.checkInBackground();
    expect(app.alerts).toEqual([]);
    await app.checkInBackground();
    await app.checkInBackground();
    expect(app.cache.connection.status).toBe('online');
    expect(app.describeAlerts()).toEqual(['warning monitoring_stopped bad_reply']);
  });

  test('a locked keystore only skips the check', async () => {
    const app = await connectTestApp(REMOTE);
    app.device.secrets.setFailing(true);
    await app.checkInBackground();
    await app.checkInBackground();
    expect(app.cache.connection).toMatchObject({
      status: 'unknown',
      problem: { cause: 'key_unreadable' },
    });
    expect(app.alerts).toEqual([]);
  });
});

test('the stages of a slow reboot raise nothing', async () => {
  const app = await connectTestApp();
  await pollScenario(app, 'unreachable', 5);
  await pollScenario(app, 'api-off');
  await pollScenario(app, 'api-starting');
  await app.pollServer();
  expect(app.cache.connection.status).toBe('online');
  expect(app.alerts).toEqual([]);
});
