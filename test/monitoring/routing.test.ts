import { PROXY_HEADERS } from 'dev/nas';
import { editServer } from 'src/monitoring/servers';
import { MINUTE_MS } from 'src/utils/time';

import { CREDENTIALS } from '../support/serverDraft';
import { connectTestApp, createTestApp, isMutation } from './support/testApp';
import { buildRemoteUrl } from './support/testNetwork';

const WITH_AWAY = {
  getDraft: nas => ({ away: { baseUrl: buildRemoteUrl(nas.httpsUrl), pin: nas.fingerprint } }),
};
const AT_HOME = { status: 'online', route: 'home' };
const AWAY = { status: 'online', route: 'away' };

async function connectAway() {
  const app = await createTestApp(WITH_AWAY);
  app.nas.setScenario('http-unreachable');
  await app.runCheck();
  return app;
}

test('the away address is not contacted while home answers', async () => {
  const app = await connectTestApp(WITH_AWAY);
  await app.pollServer(2, MINUTE_MS);
  expect(new Set(app.nas.traffic.map(entry => entry.channel))).toEqual(new Set(['http']));
});

test.each(['http-hanging', 'foreign-device'])('%s fails over within 2 s', async scenario => {
  const app = await connectTestApp(WITH_AWAY);
  app.nas.setScenario(scenario);
  app.device.network.onRequest = ({ url }) =>
    app.nas.setScenario(scenario, url.startsWith('http:'));
  const startedAt = Date.now();
  await app.runCheck();
  expect(app.cache.connection).toMatchObject(AWAY);
  expect(Date.now() - startedAt).toBeLessThan(2000);
});

test('home is tried every 30 s, and the away connection is kept meanwhile', async () => {
  const app = await connectAway();
  const { connection } = app.session;
  app.device.network.requests.length = 0;
  await app.pollServer(8);
  const schemes = app.device.network.requests.map(({ url }) => new URL(url).protocol);
  expect(schemes.sort()).toEqual(['http:', ...Array(8).fill('https:')]);
  expect(app.session.connection).toBe(connection);
});

test('the app returns home by itself', async () => {
  const app = await connectAway();
  app.nas.setScenario('http-unreachable', false);
  await app.pollServer(1, 30_000);
  expect(app.cache.connection).toMatchObject(AT_HOME);
});

test('the app returns home without going offline when the away address fails', async () => {
  const app = await connectAway();
  app.nas.setScenario('http-unreachable', false);
  app.nas.setScenario('proxy-headers');
  await app.pollServer();
  expect(app.cache.connection).toMatchObject(AT_HOME);
});

test('background checks fail over and back', async () => {
  const app = await connectTestApp(WITH_AWAY);
  app.nas.setScenario('http-hanging');
  await app.checkInBackground();
  expect(app.cache.connection).toMatchObject(AWAY);
  app.nas.setScenario('http-hanging', false);
  await app.checkInBackground();
  expect(app.cache.connection).toMatchObject(AT_HOME);
});

test('a slow home address gets the full timeout when the away address fails', async () => {
  const app = await connectTestApp(WITH_AWAY);
  app.nas.setScenario('proxy-headers');
  app.device.network.onRequest = ({ timeoutMs }) =>
    app.nas.setScenario('http-hanging', timeoutMs < 3000);
  await app.pollServer();
  expect(app.cache.connection).toMatchObject(AT_HOME);
});

test('a changed certificate at the away address is shown, and gets no request', async () => {
  const app = await connectAway();
  app.nas.setScenario('changed-certificate');
  app.nas.traffic.length = 0;
  await app.pollServer();
  expect(app.cache.connection).toMatchObject({
    route: 'away',
    problem: { cause: 'certificate_changed' },
  });
  expect(app.nas.traffic).toEqual([]);
});

test('an action that fails at home is not sent to the away address', async () => {
  const app = await connectTestApp(WITH_AWAY);
  app.onMutation(() => app.nas.setScenario('http-unreachable'));
  const error = await app.runAction({ target: 'container', name: 'plex', verb: 'stop' });
  expect(error).toMatchObject({ kind: 'unconfirmed' });
  expect(app.cache.connection).toMatchObject(AWAY);
  expect(app.device.network.requests.filter(isMutation)).toMatchObject([{ sendOnce: true }]);
});

test('proxy headers go only to their own https address', async () => {
  const app = await createTestApp(WITH_AWAY);
  const { baseUrl } = app.draft.away;
  const proxyHeaders = [
    ...Object.entries(PROXY_HEADERS).map(([name, value]) => ({ baseUrl, name, value })),
    { baseUrl: app.nas.httpUrl, name: 'CF-Plain', value: 'secret' },
    { baseUrl: app.nas.httpsUrl, name: 'CF-Other-Address', value: 'secret' },
  ];
  await editServer(app.services, app.serverId, app.draft, { ...CREDENTIALS, proxyHeaders });
  app.nas.setScenario('proxy-headers');
  await app.pollServer();
  app.nas.setScenario('http-unreachable');
  await app.pollServer();
  const sentHeaders = app.nas.traffic.map(({ channel, headers }) =>
    [channel, ...Object.keys(headers).filter(name => name.startsWith('cf-'))].join(' '),
  );
  expect(app.cache.connection).toMatchObject(AWAY);
  expect([...new Set(sentHeaders)]).toEqual([
    'http',
    'https cf-access-client-id cf-access-client-secret',
  ]);
});

test('a server with an away address is reported when both time out', async () => {
  const app = await connectTestApp(WITH_AWAY);
  app.nas.setScenario('hanging');
  await app.pollServer(3, MINUTE_MS);
  expect(app.describeAlerts()).toEqual(['warning unreachable timeout']);
});
