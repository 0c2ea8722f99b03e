import { createHash } from 'node:crypto';
import { PROXY_HEADERS, SCENARIO_NAMES } from 'dev/nas';
import { startTestNas, waitUntil } from '../support/standIn';
import { openRequest, openSubscription, postQuery, runQuery } from './client';

const ONLINE = 'query Online { online }';
const STATS = 'subscription Stats { dockerContainerStats { id memUsage } }';

async function readFingerprint(nas) {
  const response = await openRequest(nas.httpsUrl);
  const { raw } = response.socket.getPeerCertificate();
  response.destroy();
  return createHash('sha256').update(raw).digest('hex');
}

describe('listeners', () => {
  test('traffic counts the request and response bodies', async () => {
    const nas = await startTestNas();
    const { body } = await postQuery(nas.httpsUrl, ONLINE);
    const bytes = JSON.stringify({ query: ONLINE }).length + body.length;
    expect(nas.traffic).toMatchObject([
      { channel: 'https', operationName: 'Online', status: 200, bytes },
    ]);
  });

  test('fingerprint follows the certificate that https presents', async () => {
    const nas = await startTestNas();
    const originalFingerprint = await readFingerprint(nas);
    expect(nas.fingerprint).toBe(originalFingerprint);
    nas.setScenario('changed-certificate');
    expect(nas.fingerprint).not.toBe(originalFingerprint);
    expect(await readFingerprint(nas)).toBe(nas.fingerprint);
  });

  test.each(['httpUrl', 'httpsUrl'])(
    'unreachable resets %s until it is disabled',
    async urlName => {
      const nas = await startTestNas({ scenarios: ['unreachable'] });
      await expect(postQuery(nas[urlName], ONLINE)).rejects.toMatchObject({ code: 'ECONNRESET' });
      nas.setScenario('unreachable', false);
      expect((await postQuery(nas[urlName], ONLINE)).status).toBe(200);
    },
  );

  test.each(['http-unreachable', 'http-hanging'])('%s leaves https working', async name => {
    const nas = await startTestNas({ scenarios: [name] });
    await expect(
      postQuery(nas.httpUrl, ONLINE, { signal: AbortSignal.timeout(50) }),
    ).rejects.toBeDefined();
    expect((await postQuery(nas.httpsUrl, ONLINE)).status).toBe(200);
  });

  test.each([
    ['proxy-401', 401, 'Unauthorized'],
    ['proxy-403', 403, 'Forbidden'],
    ['foreign-device', 401, 'Printer'],
    ['sign-in-page', 302, 'Found'],
    ['strict-ssl', 404, 'Not Found'],
    ['bad-gateway', 502, 'Bad Gateway'],
    ['api-off', 200, 'Graphql is offline.'],
    ['cors-api', 403, 'The CORS policy'],
    ['html-reply', 200, '<html>'],
    ['truncated-reply', 200, /"name":"$/],
    ['wrong-shape', 200, '"online":"unexpected"'],
  ])('%s answers %i', async (name, status, expectedText) => {
    const nas = await startTestNas({ scenarios: [name] });
    const reply = await postQuery(nas.httpsUrl, ONLINE);
    expect(reply.status).toBe(status);
    expect(reply.body).toMatch(expectedText);
  });

  test('redirect points at the https listener', async () => {
    const nas = await startTestNas({ scenarios: ['redirect'] });
    expect((await postQuery(nas.httpUrl, ONLINE)).headers.location).toBe(`${nas.httpsUrl}/graphql`);
  });

  test('proxy-headers admits only requests with both headers', async () => {
    const nas = await startTestNas({ scenarios: ['proxy-headers'] });
    expect((await postQuery(nas.httpsUrl, ONLINE)).status).toBe(302);
    expect((await postQuery(nas.httpsUrl, ONLINE, { headers: PROXY_HEADERS })).status).toBe(200);
  });

  test('endless-reply streams until the client disconnects', async () => {
    const nas = await startTestNas({ scenarios: ['endless-reply'] });
    let receivedB = 0;
    for await (const chunk of await openRequest(`${nas.httpUrl}/graphql`, { method: 'POST' })) {
      receivedB += chunk.length;
      if (receivedB > 20_000_000) {
        break;
      }
    }
    expect(receivedB).toBeGreaterThan(20_000_000);
  });

  test('a read of network counters blocks other requests', async () => {
    const nas = await startTestNas();
    await runQuery(nas, ONLINE);
    nas.state.interfaceReadMs = 60_000;
    runQuery(nas, '{ metrics { network { name } } }').catch(() => {});
    await waitUntil(() => nas.traffic.length === 2);
    await expect(runQuery(nas, ONLINE, { signal: AbortSignal.timeout(100) })).rejects.toMatchObject(
      { name: 'AbortError' },
    );
  });
});

describe('subscriptions', () => {
  test.each(['httpUrl', 'httpsUrl'])(
    'the first stats id on %s holds a terminal code',
    async urlName => {
      const nas = await startTestNas();
      const { value } = await openSubscription(nas[urlName], STATS).next();
      expect(value.data.dockerContainerStats).toEqual({
        id: expect.stringContaining(`:\u001b[H${nas.state.containers[0].id}`),
        memUsage: expect.stringMatching(/^1\.\d+GiB \/ 64GiB$/),
      });
    },
  );

  test('an idle subscription is counted until the client completes it', async () => {
    const nas = await startTestNas({ scenarios: ['docker-off'] });
    const results = openSubscription(nas.httpUrl, STATS);
    await waitUntil(() => nas.openSubscriptionCount === 1);
    await results.return();
    await waitUntil(() => nas.openSubscriptionCount === 0);
    expect(nas.traffic).toContainEqual(
      expect.objectContaining({ channel: 'ws', operationName: 'Stats' }),
    );
  });

  test('a wrong key fails the subscription without an error code', async () => {
    const nas = await startTestNas();
    const { value } = await openSubscription(nas.httpUrl, STATS, 'wrong').next();
    expect(value.errors[0].message).toBe('API key validation failed');
    expect(value.errors[0].extensions).toBeUndefined();
  });
});

test('disabling each scenario restores the state', async () => {
  const nas = await startTestNas();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(nas.state.advancedAt);
  const initialState = JSON.stringify(nas.state);
  for (const name of SCENARIO_NAMES) {
    nas.setScenario(name);
    expect(nas.getScenarios()).toEqual([name]);
    nas.setScenario(name, false);
    expect({ name, state: nas.state }).toEqual({ name, state: JSON.parse(initialState) });
  }
  clock.mockRestore();
});
