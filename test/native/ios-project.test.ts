import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { version } from '../../package.json';
import { listFiles, readPlist, readText } from './project-files';

const info = readPlist('ios/Saylight/Info.plist');
const objectsById = parse(
  readText('ios/Saylight.xcodeproj/project.pbxproj'),
).objects;
const objects = Object.values(objectsById);
const fontFileNames = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

function listPhaseFileNames(phaseType) {
  return objects
    .find(object => object.isa === phaseType)
    .files.map(id => objectsById[objectsById[id].fileRef].name);
}

function readUsageDescriptions(language) {
  const strings = readText(`ios/Saylight/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...strings.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(([, key, text]) => [
      key,
      text,
    ]),
  );
}

describe('Info.plist', () => {
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  it('has exactly the expected usage descriptions', () => {
    expect(usageKeys).toEqual([
      // Never requested, but the torch links the camera API.
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      // Never requested, but react-native-share links the Photos framework.
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it.each(['en', 'de'])('has every usage description in %s', language => {
    expect(Object.keys(readUsageDescriptions(language))).toEqual(usageKeys);
  });

  it('declares audio as its only background mode', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  it('allows all four orientations', () => {
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  it('registers every font', () => {
    expect(info.UIAppFonts).toEqual(fontFileNames);
  });
});

describe('the Xcode project', () => {
  it('refers only to files that exist', () => {
    const missingPaths = objects
      .filter(
        object =>
          object.isa === 'PBXFileReference' && object.sourceTree === '<group>',
      )
      .map(reference => path.join('ios', reference.path))
      // CocoaPods writes these.
      .filter(
        filePath => !filePath.endsWith('.xcconfig') && !existsSync(filePath),
      );

    expect(missingPaths).toEqual([]);
  });

  it('compiles every Swift file', () => {
    expect(listPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(
      listFiles('ios/Saylight', /\.swift$/).map(filePath =>
        path.basename(filePath),
      ),
    );
  });

  it('bundles the fonts, the localized texts and the privacy manifest', () => {
    expect(listPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...fontFileNames,
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  it('has a build phase that runs bundle-models.sh', () => {
    const { buildPhases } = objects.find(
      object => object.isa === 'PBXNativeTarget',
    );

    expect(buildPhases.map(id => objectsById[id].shellScript)).toContainEqual(
      expect.stringContaining('bundle-models.sh'),
    );
  });

  it.each(['Debug', 'Release'])('identifies the app in %s', name => {
    const { buildSettings } = objects.find(
      object => object.name === name && object.baseConfigurationReference,
    );

    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER:
        '$(SAYLIGHT_BUNDLE_IDENTIFIER:default=app.saylight)',
      MARKETING_VERSION: version,
      CODE_SIGN_ENTITLEMENTS: 'Saylight/Saylight.entitlements',
    });
  });
});

describe('the iOS configuration and source', () => {
  it('has only the time-sensitive entitlement', () => {
    expect(readPlist('ios/Saylight/Saylight.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Saylight/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('sets isExcludedFromBackup on the database directory', () => {
    expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
    expect(readText('ios/Saylight/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true[^}]*URL\.applicationSupportDirectory/,
    );
  });

  it('contains the call that allows haptics during recording', () => {
    expect(readText('modules/audio-engine/ios/SLAudioSession.mm')).toContain(
      'setAllowHapticsAndSystemSoundsDuringRecording:YES',
    );
  });

  it('lists the three permission handlers in the Podfile', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['Microphone', 'Notifications', 'SpeechRecognition'])",
    );
  });

  it('lists the same C++ directories in the podspec as in CMake', () => {
    const cmakeDirectories = readText(
      'modules/audio-engine/cpp/CMakeLists.txt',
    ).match(/\w+(?=\/\*\.cpp)/g);

    expect(
      readText('modules/audio-engine/SaylightAudioEngine.podspec'),
    ).toContain(`"cpp/{${cmakeDirectories.join(',')}}/*.cpp"`);
  });

  it('has a store icon without an alpha channel', () => {
    const png = readFileSync(
      'ios/Saylight/Images.xcassets/AppIcon.appiconset/app-icon.png',
    );
    const colorTypeOffset = 25;
    const rgbColorType = 2;

    expect(png[colorTypeOffset]).toBe(rgbColorType);
  });
});
