import {
  buildConnectionPlan,
  isConnectionUnchanged,
} from 'src/components/screens/ServerForm/connectionPlan';
import {
  listNewRecipients,
  listPlainHttpUrls,
} from 'src/components/screens/ServerForm/consentUrls';
import { buildFormSchema, buildInitialValues } from 'src/components/screens/ServerForm/formValues';
import {
  buildTestSteps,
  describeTestResult,
  formatFingerprint,
} from 'src/components/screens/ServerForm/viewModel';

const t = key => key;
const AWAY_URL = 'https://nas.example.com';
const SAVED = {
  server: {
    name: 'Tower',
    baseUrl: 'http://tower.local',
    pin: null,
    away: { baseUrl: AWAY_URL, pin: null },
    agent: { baseUrl: 'http://tower.local:8043', pin: null },
  },
  credentials: {
    apiKey: 'stored-key',
    agentToken: 'stored-token',
    proxyHeaders: [{ baseUrl: AWAY_URL, name: 'X-Secret', value: 'stored-header' }],
  },
};

const buildNewValues = changes => ({
  ...buildInitialValues(null),
  name: 'Tower',
  url: 'tower.local',
  apiKey: 'key',
  ...changes,
});
const buildEditedValues = changes => ({ ...buildInitialValues(SAVED), ...changes });
const validateValues = changes => buildFormSchema(t, null).validate(buildNewValues(changes));

describe('validation', () => {
  test.each([
    [{ name: '  ' }, 'nameLength'],
    [{ name: 'x'.repeat(41) }, 'nameLength'],
    [{ url: 'ftp://tower' }, 'addressErrors.scheme'],
    [{ awayUrl: 'nas.example.com:0' }, 'addressErrors.port'],
    [{ apiKey: ' ' }, 'keyRequired'],
    [{ apiKey: 'ключ' }, 'secretCharacters'],
    [{ linkHost: 'tower:8080' }, 'linkHostPort'],
    [{ headers: [{ name: 'X-API-Key', value: 'x' }] }, 'headerNameInvalid'],
    [{ headers: [{ name: 'X-Secret', value: '' }] }, 'headerValueRequired'],
    [{ headers: [{ name: 'X-Secret', value: 'a\r\nb' }] }, 'secretCharacters'],
    [{ url: 'http://tower', headers: [{ name: 'X-Secret', value: 'x' }] }, 'headersNeedHttps'],
  ])('%j is refused with %s', async (changes, expected) => {
    await expect(validateValues(changes)).rejects.toThrow(expected);
  });

  test('the name length counts code points', async () => {
    await expect(validateValues({ name: '🔔'.repeat(40) })).resolves.toBeDefined();
  });
});

describe('the connection plan', () => {
  test('empty secret fields keep the stored secrets', () => {
    expect(buildConnectionPlan(buildEditedValues({}), SAVED, []).credentials).toEqual(
      SAVED.credentials,
    );
  });

  test('removing the agent removes its token', () => {
    const plan = buildConnectionPlan(buildEditedValues({ agentUrl: '' }), SAVED, []);
    expect(plan.credentials.agentToken).toBeNull();
  });

  test.each([
    [{ url: 'http://192.168.1.10' }, []],
    [{ url: 'nas.example.com' }, []],
    [{ url: 'http://nas.example.com' }, ['http://nas.example.com']],
    [{ awayUrl: 'http://nas.example.com' }, ['http://nas.example.com']],
    [{ agentUrl: 'http://nas.example.com:8043' }, ['http://nas.example.com:8043']],
  ])('%j asks about plain http for %j', (changes, expected) => {
    expect(listPlainHttpUrls(buildConnectionPlan(buildNewValues(changes), null, []))).toEqual(
      expected,
    );
  });

  test('a saved plain http address is not asked about again', () => {
    const saved = { ...SAVED, server: { ...SAVED.server, baseUrl: 'http://nas.example.com' } };
    expect(listPlainHttpUrls(buildConnectionPlan(buildInitialValues(saved), saved, []))).toEqual(
      [],
    );
  });

  test.each([
    [{ url: 'https://tower.local' }, []],
    [{ url: 'http://attic', apiKey: 'typed-key' }, []],
    [{ url: 'http://attic' }, ['http://attic']],
    [{ awayUrl: 'http://nas.example.com', headers: [] }, ['http://nas.example.com']],
    [{ agentUrl: 'http://attic:8043' }, ['http://attic:8043']],
    [{ awayUrl: 'https://other.example.com', apiKey: 'typed-key' }, ['https://other.example.com']],
  ])('%j asks before sending a stored secret to %j', (changes, expected) => {
    const values = buildEditedValues(changes);
    expect(listNewRecipients(buildConnectionPlan(values, SAVED, []), values, SAVED)).toEqual(
      expected,
    );
  });

  test.each([
    [{ name: 'Attic', refreshSec: 60, linkHost: 'attic' }, true],
    [{ apiKey: 'typed-key' }, false],
    [{ allowSelfSigned: true }, false],
    [{ headers: [] }, false],
  ])('after %j, isConnectionUnchanged is %s', (changes, expected) => {
    expect(isConnectionUnchanged(buildEditedValues(changes), SAVED, [])).toBe(expected);
  });
});

describe('the test report', () => {
  const address = { baseUrl: AWAY_URL, pin: null };

  test('steps pass before the failed one, and are skipped after it', () => {
    const steps = buildTestSteps(t, { address, reading: null, problem: { kind: 'bad_key' } });
    expect(steps.map(step => step.status).join(' ')).toBe(
      'passed passed passed passed failed skipped skipped',
    );
  });

  test.each([
    ['7.1.4', 'amber'],
    ['7.2.0', 'green'],
    ['7.10.0', 'green'],
    [null, 'amber'],
  ])('OS version %s has tone %s', (osVersion, expected) => {
    const result = { address, reading: { system: { osVersion } }, problem: null };
    expect(describeTestResult(t, result).tone).toBe(expected);
  });

  test('a fingerprint is formatted in lines of eight bytes', () => {
    expect(formatFingerprint('00112233445566778899aabb')).toBe(
      '00:11:22:33:44:55:66:77\n88:99:AA:BB',
    );
  });
});
