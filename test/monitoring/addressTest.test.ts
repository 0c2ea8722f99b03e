import { createHeadlessDevice } from 'dev/device/headlessDevice';
import { ADMIN_KEY, AGENT_TOKEN, VIEWER_KEY } from 'dev/nas';
import { testAddress, testAgent } from 'src/monitoring/addressTest';
import { parseAddress } from 'src/utils/address';

import { CREDENTIALS } from '../support/serverDraft';
import { startTestNas } from '../support/standIn';
import { createTestNetwork, runWithTimers, buildRemoteUrl } from './support/testNetwork';

let nas;
let device;

beforeEach(async () => {
  nas = await startTestNas({ withAgent: true });
  device = createHeadlessDevice({ network: createTestNetwork() });
});

/** The input for `url` typed without its scheme. */
function createInput(url, overrides?) {
  const { candidates } = parseAddress(new URL(url).host);
  const defaults = { credentials: CREDENTIALS, allowSelfSigned: false, pinnedAddresses: [] };
  return { candidates, ...defaults, ...overrides };
}

const runTest = (url, overrides?) =>
  runWithTimers(testAddress(device, createInput(url, overrides), {}));
const listSchemes = () => device.network.requests.map(({ url }) => new URL(url).protocol);
const getPinnedAddress = () => ({ baseUrl: nas.httpsUrl, pin: nas.fingerprint });

describe('scheme', () => {
  test('a local address falls back to http', async () => {
    expect(await runTest(nas.httpUrl)).toMatchObject({
      address: { baseUrl: nas.httpUrl, pin: null },
      reading: { system: { osVersion: '7.3.0' } },
    });
  });

  test('an address that is not local does not', async () => {
    await runTest(buildRemoteUrl(nas.httpUrl));
    expect(listSchemes()).toEqual(['https:']);
  });

  test('a pinned address that times out does not', async () => {
    nas.setScenario('hanging');
    await runTest(nas.httpsUrl, { allowSelfSigned: true, pinnedAddresses: [getPinnedAddress()] });
    expect(listSchemes()).toEqual(['https:']);
  });
});

describe('a self-signed certificate', () => {
  test('is pinned on first use', async () => {
    expect(await runTest(nas.httpsUrl, { allowSelfSigned: true })).toMatchObject({
      address: getPinnedAddress(),
      problem: null,
    });
  });

  test('is refused with the toggle off, even if it was pinned', async () => {
    const { problem } = await runTest(nas.httpsUrl, { pinnedAddresses: [getPinnedAddress()] });
    expect(problem).toEqual({ kind: 'certificate', fingerprint: nas.fingerprint });
    expect(listSchemes()).toEqual(['https:']);
  });

  test('that has changed is refused before the key is sent', async () => {
    const pinnedAddresses = [getPinnedAddress()];
    nas.setScenario('changed-certificate');
    expect(await runTest(nas.httpsUrl, { allowSelfSigned: true, pinnedAddresses })).toMatchObject({
      address: pinnedAddresses[0],
      problem: { cause: 'certificate_changed', fingerprint: nas.fingerprint },
    });
    expect(nas.traffic).toEqual([]);
  });
});

test.each([
  ['os-6.11', { kind: 'too_old', version: '6.11.5' }],
  ['revoked-key', { kind: 'bad_key' }],
  ['api-off', { kind: 'api_off' }],
  ['sign-in-page', { kind: 'not_unraid', cause: 'sign_in_page' }],
  ['redirect', { kind: 'redirect', location: expect.stringMatching(/^https:/) }],
])('%s is named, without the key', async (scenario, expected) => {
  nas.setScenario(scenario);
  const result = await runTest(nas.httpUrl);
  expect(result.problem).toMatchObject(expected);
  expect(JSON.stringify(result)).not.toContain(ADMIN_KEY);
});

test("a viewer key's rights are read", async () => {
  const credentials = { ...CREDENTIALS, apiKey: VIEWER_KEY };
  const { reading } = await runTest(nas.httpUrl, { credentials });
  expect(reading.permissions).toEqual({ containers: false, vms: false, array: false });
});

test.each([
  ['ok', AGENT_TOKEN, 'Tower'],
  ['bad_token', null, 'Tower'],
  ['other_server', AGENT_TOKEN, 'Annex'],
])('the agent test gives %s', async (status, agentToken, hostname) => {
  const input = createInput(nas.agentUrl, { credentials: { ...CREDENTIALS, agentToken } });
  expect(await testAgent(device, input, hostname)).toMatchObject({
    address: { baseUrl: nas.agentUrl },
    status,
  });
});
