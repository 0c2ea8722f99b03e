import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { MARK_PATHS } from 'src/assets/mark';
import { LANGUAGE_TAGS } from 'src/i18n/languages';

import { name as componentName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { listFiles, readPlist, readText, readXml } from './support/projectFiles';
import { buildSettings } from './support/xcodeProject';

const ANDROID_MAIN = 'android/app/src/main';
const SENSITIVE_INFO = 'node_modules/react-native-sensitive-info';

const info = readPlist('ios/Belfry/Info.plist');

const listTrackedFiles = (...patterns) =>
  execFileSync('git', ['ls-files', ...patterns], { encoding: 'utf8' }).match(/.+/g) ?? [];

test('both platforms start the component that index.js registers', () => {
  expect(readText(`${ANDROID_MAIN}/java/app/belfry/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${componentName}"`,
  );
  expect(readText('ios/Belfry/AppDelegate.swift')).toContain(`withModuleName: "${componentName}"`);
});

test('both platforms have the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName = "${version}"`);
  expect(buildSettings.map(settings => settings.MARKETING_VERSION)).toEqual([version, version]);
});

test("both platforms declare the app's languages", () => {
  const { locale } = readXml(`${ANDROID_MAIN}/res/xml/locale_config.xml`)['locale-config'];
  const expected = [...LANGUAGE_TAGS].sort();

  expect(locale.map(element => element['android:name']).sort()).toEqual(expected);
  expect([...info.CFBundleLocalizations].sort()).toEqual(expected);
});

test('both platforms load every font', () => {
  const expected = [
    'src/assets/fonts',
    'node_modules/@react-native-vector-icons/material-icons/fonts',
  ]
    .flatMap(listFiles)
    .map(filePath => path.basename(filePath))
    .filter(fileName => fileName.endsWith('.ttf'));

  expect([...info.UIAppFonts].sort()).toEqual(expected.sort());
  expect(readText('android/app/build.gradle')).toContain('assets.srcDir("../../src/assets")');
});

test.each([
  `${ANDROID_MAIN}/res/drawable/ic_launcher_foreground.xml`,
  `${ANDROID_MAIN}/res/drawable/ic_notification.xml`,
  `${ANDROID_MAIN}/res/drawable/launch_mark.xml`,
  'ios/Belfry/Images.xcassets/LaunchMark.imageset/light.svg',
  'ios/Belfry/Images.xcassets/LaunchMark.imageset/dark.svg',
])('%s draws the mark', filePath => {
  expect(readText(filePath).match(/(?<= (android:pathData|d)=")[^"]+/g)).toEqual(MARK_PATHS);
});

test('no signing key is tracked', () => {
  expect(listTrackedFiles('*.keystore', '*.jks', '*.p12', '*.mobileprovision')).toEqual([]);
});

test("no text of React Native's template remains", () => {
  const templateText = /hello ?world|Powered by React Native|org\.reactjs|BelfryTests/i;

  expect(
    listTrackedFiles('android', 'ios').filter(filePath => templateText.test(readText(filePath))),
  ).toEqual([]);
});

test('every dependency has an exact version', () => {
  const ranges = Object.entries(dependencies).filter(([, range]) => !/^\d+\.\d+\.\d+$/.test(range));

  expect(ranges).toEqual([]);
});

describe('the patch that `npm ci` applies to react-native-sensitive-info', () => {
  test('keeps API keys readable on a locked Android phone', () => {
    const source = readText(
      `${SENSITIVE_INFO}/android/src/main/java/com/sensitiveinfo/internal/crypto/CryptoManager.kt`,
    );

    expect(source).toContain('setUnlockedDeviceRequired(resolution.requiresAuthentication)');
  });

  test('binds API keys to one iOS device', () => {
    const source = readText(`${SENSITIVE_INFO}/ios/Internal/Security/AccessControlResolver.swift`);
    const [, accessibility] = source.match(/case \.none:.*?accessible: (\w+)/s);

    expect(accessibility).toBe('kSecAttrAccessibleAfterFirstUnlockThisDeviceOnly');
  });
});
