import path from 'node:path';

import { listFiles, readText, readXml } from './support/projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const { manifest } = readXml(MANIFEST_PATH);
const { application } = manifest;
const buildScript = readText('android/app/build.gradle');

const readXmlResource = reference => readXml(`${RESOURCE_DIRECTORY}/${reference.slice(1)}.xml`);

function listPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission => permission['android:name'].replace('android.permission.', ''));
}

function listDeclaredResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  const { resources } = readXml(filePath);
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return Object.entries(resources).flatMap(([tag, elements]) =>
    [elements].flat().map(({ name }) => `@${tag}/${name}`),
  );
}

test('the manifest requests four permissions', () => {
  expect(listPermissions(undefined)).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
  ]);
});

test('the manifest removes the unused permissions of libraries', () => {
  expect(listPermissions('remove')).toEqual(['SCHEDULE_EXACT_ALARM', 'FOREGROUND_SERVICE']);
});

// A domain-config would make the system trust manager reject TrustPolicy's call.
test('one base config permits http and trusts system and user authorities', () => {
  const resource = readXmlResource(application['android:networkSecurityConfig']);

  expect(resource['network-security-config']).toEqual({
    'base-config': {
      cleartextTrafficPermitted: 'true',
      'trust-anchors': { certificates: [{ src: 'system' }, { src: 'user' }] },
    },
  });
});

test('backup is disabled', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', section => {
  const resource = readXmlResource(application['android:dataExtractionRules']);
  const domains = ['root', 'file', 'database', 'sharedpref'];
  const expected = [...domains, 'external', ...domains.map(domain => `device_${domain}`)];

  expect(resource['data-extraction-rules'][section]).toEqual({
    exclude: expected.map(domain => ({ domain, path: '.' })),
  });
});

test('right-to-left layout is supported', () => {
  expect(application['android:supportsRtl']).toBe('true');
});

test('the activity allows every orientation', () => {
  expect(Object.keys(application.activity)).not.toContain('android:screenOrientation');
});

test('the activity registers no URL scheme', () => {
  expect(Object.keys(application.activity['intent-filter'])).toEqual(['action', 'category']);
});

test('every resource reference resolves', () => {
  const resourcePaths = listFiles(RESOURCE_DIRECTORY).filter(filePath => filePath.endsWith('.xml'));
  const declared = resourcePaths.flatMap(listDeclaredResources);
  const references = [MANIFEST_PATH, ...resourcePaths].flatMap(
    filePath => readText(filePath).match(/@\w+\/[\w.]+/g) ?? [],
  );

  expect(references).toContain('@mipmap/ic_launcher');
  expect(references.filter(reference => !declared.includes(reference))).toEqual([]);
});

test('the release build never uses the debug key', () => {
  expect(buildScript).toContain('signingConfig = signingConfigs.findByName("release")');
  expect(buildScript).not.toMatch(/debug/i);
});

test('R8 is off', () => {
  expect(buildScript).toContain('minifyEnabled = false');
});

test('edge to edge is on', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('the minimum API level has notification channels', () => {
  const [, minSdkVersion] = readText('android/build.gradle').match(/minSdkVersion = (\d+)/);

  expect(Number(minSdkVersion)).toBeGreaterThanOrEqual(26);
});
