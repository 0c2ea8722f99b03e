import { ADMIN_KEY, AGENT_TOKEN, PROXY_HEADERS } from 'dev/nas/keys';

import { findBundleViolations } from '../../scripts/bundleViolations';

const RELEASE_SOURCES = ['index.js', 'src/App.tsx', 'dev/notifier/presses.ts'];

test('the app and the notifier are allowed', () => {
  expect(findBundleViolations({ code: '', sourcePaths: RELEASE_SOURCES })).toEqual([]);
});

test.each(['dev/nas/keys.ts', 'dev/device/memorySecrets.ts', 'test/support/networkContract.ts'])(
  '%s is a violation',
  sourcePath => {
    const sourcePaths = [...RELEASE_SOURCES, sourcePath];

    expect(findBundleViolations({ code: '', sourcePaths })).toEqual([sourcePath]);
  },
);

test.each([ADMIN_KEY, AGENT_TOKEN, ...Object.values(PROXY_HEADERS)])(
  'the test secret %s is a violation',
  secret => {
    const bundle = { code: `var key = "${secret}";`, sourcePaths: RELEASE_SOURCES };

    expect(findBundleViolations(bundle)).toEqual([secret]);
  },
);

test('absolute source paths are rejected', () => {
  const bundle = { code: '', sourcePaths: ['/belfry/index.js', '/belfry/dev/nas/keys.ts'] };

  expect(() => findBundleViolations(bundle)).toThrow('must be relative');
});
