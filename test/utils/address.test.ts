import fc from 'fast-check';
import { URL as PhoneUrl } from 'react-native-url-polyfill';

import { resolveWebUiLink } from 'src/networking/unraid/convert/webUiLink';
import { parseAddress, parseAgentAddress } from 'src/utils/address';
import { isLocalUrl, resolvesToLocalNetwork } from 'src/utils/hosts';

import { addressInput, FUZZ_OPTIONS, linkSource } from './arbitraries';

// The polyfill reads these two for blob URLs and for iOS 10.
jest.mock('react-native', () => ({ NativeModules: {}, Platform: {} }));

const NodeUrl = URL;

function runWithUrlClass(urlClass, run) {
  globalThis.URL = urlClass;
  try {
    return run();
  } finally {
    globalThis.URL = NodeUrl;
  }
}

describe.each([
  ['Node', NodeUrl],
  ['the phone', PhoneUrl],
])('with the URL class of %s', (_name, urlClass) => {
  const parseInput = input => runWithUrlClass(urlClass, () => parseAddress(input));

  test.each([
    ['192.168.1.10', 'https://192.168.1.10 http://192.168.1.10'],
    ['  Tower.LOCAL\n', 'https://tower.local http://tower.local'],
    ['tower:8080/graphql', 'https://tower:8080 http://tower:8080'],
    ['tower.local./Main', 'https://tower.local http://tower.local'],
    ['tower:443', 'https://tower http://tower:443'],
    ['192. 168. 1. 10 : 81', 'https://192.168.1.10:81 http://192.168.1.10:81'],
    ['\\\\TOWER\\media', 'https://tower http://tower'],
    ['FD00::1', 'https://[fd00::1] http://[fd00::1]'],
    ['[2001:db8:0::1]:8443', 'https://[2001:db8::1]:8443'],
    ['nas.example.com', 'https://nas.example.com'],
    ['203.0.113.7', 'https://203.0.113.7'],
    ['192.168.1.10.example.com', 'https://192.168.1.10.example.com'],
    ['HTTP://Tower:80/', 'http://tower'],
    ['https://tower/Main/Device?name=disk1&a=b@c#tab2', 'https://tower'],
    ['http//tower', 'http://tower'],
    ['http:/tower', 'http://tower'],
    ['https://http://tower/Dashboard', 'http://tower'],
    ['\u202ahttp://tower\u200b\u202c', 'http://tower'],
    ['“http://tower”', 'http://tower'],
    ['`http://tower:81`', 'http://tower:81'],
    ['<http://tower>', 'http://tower'],
    ['(http://192.168.1.10).', 'http://192.168.1.10'],
    ['http：／／１９２。１６８。１。１０', 'http://192.168.1.10'],
    ['http://١٩٢.١٦٨.١.١٠', 'http://192.168.1.10'],
  ])('%j is tried as %s', (input, expectedUrls) => {
    expect(parseInput(input).candidates).toEqual(expectedUrls.split(' '));
  });

  test.each([
    [' ', 'empty'],
    ['smb://tower', 'scheme'],
    ['https://root:secret@tower', 'credentials'],
    ['my tower', 'space'],
    ['tower:0', 'port'],
    ['tower:65536', 'port'],
    ['192.168.1', 'ip'],
    ['192.168.1.256', 'ip'],
    ['192.168.1.010', 'ip'],
    ['192,168,1,10', 'ip'],
    ['0x7f.1', 'ip'],
    ['https://', 'invalid'],
    ['tower..local', 'invalid'],
    ['t%6fwer', 'invalid'],
    ['büro.local', 'invalid'],
  ])('%j is refused as %s', (input, expectedError) => {
    expect(parseInput(input).error).toBe(expectedError);
  });

  test.each([
    ['tower', 'https://tower:8043'],
    ['tower/api/v1', 'https://tower:8043'],
    ['fd00::1', 'https://[fd00::1]:8043'],
    ['"tower:9000"', 'https://tower:9000'],
    ['tower:443', 'https://tower'],
    ['https://agent.example.com', 'https://agent.example.com'],
  ])('the agent address %j is first tried as %s', (input, expectedUrl) => {
    const { candidates } = runWithUrlClass(urlClass, () => parseAgentAddress(input));
    expect(candidates[0]).toBe(expectedUrl);
  });
});

test('a megabyte is too long for an address', () => {
  expect(parseAddress('a'.repeat(1_000_000)).error).toBe('too_long');
});

test('a myunraid.net name is public, but resolves to the local network', () => {
  const url = 'https://192-168-1-10.0a1b2c.myunraid.net';
  expect([isLocalUrl(url), resolvesToLocalNetwork(url)]).toEqual([false, true]);
});

describe('for any input', () => {
  test('each candidate is an origin that parses to itself', () => {
    const property = fc.property(addressInput, input => {
      for (const candidate of parseAddress(input).candidates ?? []) {
        expect(parseAddress(candidate).candidates).toEqual([new URL(candidate).origin]);
      }
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test('http is a fallback only for a local host', () => {
    const property = fc.property(addressInput, input => {
      const fallbackUrl = parseAddress(input).candidates?.[1];
      return fallbackUrl === undefined || isLocalUrl(fallbackUrl);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test.each([
    ['an address', addressInput, parseAddress],
    ['an agent address', addressInput, parseAgentAddress],
    ['a link', linkSource, source => resolveWebUiLink(source, '[fd00::1]')],
  ])('%s is the same on the phone as on Node', (_name, arbitrary, convert) => {
    const property = fc.property(arbitrary, input => {
      expect(runWithUrlClass(PhoneUrl, () => convert(input))).toEqual(convert(input));
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
