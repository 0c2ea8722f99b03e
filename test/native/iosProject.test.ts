import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles, readPlist, readText, readXml } from './support/projectFiles';
import {
  buildSettings,
  listBuildPhasePaths,
  objectsById,
  referencedPaths,
} from './support/xcodeProject';

const ASSET_CATALOG = 'ios/Belfry/Images.xcassets';

const info = readPlist('ios/Belfry/Info.plist');
const appFiles = listFiles('ios/Belfry');

describe('Xcode project', () => {
  test.each(['project.pbxproj', 'xcshareddata/xcschemes/Belfry.xcscheme'])(
    'every object id in %s is defined',
    fileName => {
      const ids = readText(`ios/Belfry.xcodeproj/${fileName}`).match(/\b[0-9A-F]{24}\b/g);

      expect(ids.filter(id => !(id in objectsById))).toEqual([]);
    },
  );

  test('every referenced file exists', () => {
    expect(referencedPaths).toContain('ios/Belfry/Info.plist');
    expect(referencedPaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  test('every source file is compiled', () => {
    const expected = appFiles.filter(filePath => /\.(swift|m|mm)$/.test(filePath));

    expect(listBuildPhasePaths('Sources').sort()).toEqual(expected.sort());
  });

  test('every resource is copied into the app', () => {
    const expected = [
      ASSET_CATALOG,
      ...appFiles.filter(filePath => /\.(strings|storyboard|xcprivacy)$/.test(filePath)),
      ...listFiles('src/assets/fonts').filter(filePath => /\.(ttf|txt)$/.test(filePath)),
    ];

    expect(listBuildPhasePaths('Resources').sort()).toEqual(expected.sort());
  });

  test('both configurations target iPhone and iPad', () => {
    const families = buildSettings.map(settings => settings.TARGETED_DEVICE_FAMILY);

    expect(families).toEqual(['"1,2"', '"1,2"']);
  });

  test('both configurations expose BelfryCover to Swift', () => {
    const headers = buildSettings.map(settings =>
      readText(`ios/${JSON.parse(settings.SWIFT_OBJC_BRIDGING_HEADER)}`),
    );

    expect(headers).toEqual(Array(2).fill(expect.stringContaining('BelfryCover.h')));
  });
});

describe('Info.plist', () => {
  // Any other key, such as NSAllowsLocalNetworking, makes iOS ignore this one.
  test('App Transport Security has only NSAllowsArbitraryLoads', () => {
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('only Face ID and the local network have a usage description', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('background fetch is the only background task', () => {
    expect(info.UIBackgroundModes).toEqual(['fetch']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
  });

  test('the single scene names a class that exists', () => {
    const manifest = info.UIApplicationSceneManifest;
    const [scene] = manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(manifest.UIApplicationSupportsMultipleScenes).toBe(false);
    expect(readText(`ios/Belfry/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('all four orientations are supported', () => {
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
  });

  test('no URL scheme is registered', () => {
    expect(info.CFBundleURLTypes).toBeUndefined();
  });
});

describe('permission texts', () => {
  function readStrings(tag) {
    const lines = readText(`ios/Belfry/${tag}.lproj/InfoPlist.strings`).trim().split('\n');
    return Object.fromEntries(lines.map(line => line.match(/^"(\w+)" = "([^"]+)";$/).slice(1)));
  }

  const english = readStrings('en');

  test('the English texts are those of Info.plist', () => {
    const { NSFaceIDUsageDescription, NSLocalNetworkUsageDescription } = info;

    expect(english).toEqual({ NSFaceIDUsageDescription, NSLocalNetworkUsageDescription });
  });

  test.each(info.CFBundleLocalizations.filter(tag => tag !== 'en'))('%s translates both', tag => {
    const strings = readStrings(tag);
    const translatedKeys = Object.keys(strings).filter(key => strings[key] !== english[key]);

    expect(translatedKeys).toEqual(Object.keys(english));
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Belfry/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

describe('asset catalog', () => {
  test('it lists exactly the images that it contains', () => {
    const listed = appFiles
      .filter(filePath => filePath.endsWith('Contents.json'))
      .flatMap(filePath => {
        const { images = [] } = JSON.parse(readText(filePath));
        return images.map(({ filename }) => path.join(path.dirname(filePath), filename));
      });
    const expected = appFiles.filter(filePath => /\.(png|svg)$/.test(filePath));

    expect(listed.sort()).toEqual(expected.sort());
  });

  test('it has the image and the colour of the launch screen', () => {
    const { image, namedColor } = readXml('ios/Belfry/LaunchScreen.storyboard').document.resources;

    expect(appFiles).toContain(`${ASSET_CATALOG}/${image.name}.imageset/Contents.json`);
    expect(appFiles).toContain(`${ASSET_CATALOG}/${namedColor.name}.colorset/Contents.json`);
  });

  test('the app icon is a 1024 px PNG without alpha', () => {
    const png = readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
    const rgbColorType = 2;

    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });
});
