import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { XcodeProject, type PBXNativeTarget } from '@bacons/xcode';
import plist from '@expo/plist';
import { beforeAll, describe, expect, test } from 'vitest';

import { setUpPrebuiltProject } from './support/expoCli';
import { readProjectFile } from './support/projectFiles';

const APP_TARGET = 'Wordlight';
const EXTENSION_TARGET = 'WordlightPhotoEditing';

const projectDirectory = setUpPrebuiltProject('ios');
let xcodeProject: XcodeProject;

beforeAll(() => {
  xcodeProject = XcodeProject.open(
    join(projectDirectory, 'ios/Wordlight.xcodeproj/project.pbxproj'),
  );
});

function getTarget(name: string) {
  const { targets } = xcodeProject.rootObject.props;
  return targets.find((target) => target.props.name === name) as PBXNativeTarget;
}

function getBuildSettings(targetName: string) {
  return getTarget(targetName).getDefaultConfiguration().props.buildSettings;
}

function readPlist(path: string) {
  return plist.parse(readFileSync(join(projectDirectory, 'ios', path), 'utf8'));
}

function readInfoPlist(targetName: string) {
  return readPlist(getBuildSettings(targetName).INFOPLIST_FILE);
}

function listExtensionFiles() {
  const target = getTarget(EXTENSION_TARGET);
  const [sourcePaths, resourcePaths] = [
    target.getSourcesBuildPhase(),
    target.getResourcesBuildPhase(),
  ].map((phase) => phase.getFileReferences().map((reference) => reference.props.path!));
  return { sourcePaths, resourcePaths };
}

describe.each([APP_TARGET, EXTENSION_TARGET])('the %s target', (targetName) => {
  test('is entitled to the app group that holds the index', () => {
    const source = readProjectFile('modules/index-storage/ios/IndexLocation.swift');
    const appGroup = /appGroupIdentifier = "(.+)"/.exec(source)![1];

    expect(readPlist(getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS!)).toEqual({
      'com.apple.security.application-groups': [appGroup],
    });
  });

  test('supports iPhone and iPad', () => {
    expect(getBuildSettings(targetName).TARGETED_DEVICE_FAMILY).toBe('1,2');
  });

  test('requires iOS 16.4', () => {
    expect(String(getBuildSettings(targetName).IPHONEOS_DEPLOYMENT_TARGET)).toBe('16.4');
  });
});

describe('the app', () => {
  test('has the bundle identifier app.wordlight', () => {
    expect(getBuildSettings(APP_TARGET).PRODUCT_BUNDLE_IDENTIFIER).toBe('app.wordlight');
  });

  test.each([
    ['CoreSpotlightContinuation', true],
    ['LSApplicationQueriesSchemes', ['tel']],
    ['PHPhotoLibraryPreventAutomaticLimitedAccessAlert', true],
    ['UIUserInterfaceStyle', 'Automatic'],
  ])('sets %s to %j', (key, expectedValue) => {
    expect(readInfoPlist(APP_TARGET)[key]).toEqual(expectedValue);
  });

  test('handles wordlight: links', () => {
    expect(readInfoPlist(APP_TARGET).CFBundleURLTypes[0].CFBundleURLSchemes).toContain('wordlight');
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists all four orientations in %s',
    (key) => {
      expect(readInfoPlist(APP_TARGET)[key]).toHaveLength(4);
    },
  );

  test('uses the scene delegate that forwards user activities to subscribers', () => {
    const { UISceneConfigurations } = readInfoPlist(APP_TARGET).UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('has usage descriptions for the photo library and the development launcher only', () => {
    const keys = Object.keys(readInfoPlist(APP_TARGET));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("strips the development launcher's usage description from release builds", () => {
    const { buildPhases } = getTarget(APP_TARGET).props;

    expect(buildPhases.map((phase) => phase.getDisplayName())).toContain(
      '[Expo Dev Launcher] Strip Local Network Keys for Release',
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('Wordlight/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('the photo-editing extension', () => {
  test('is embedded in the app', () => {
    const embeddedPaths = getTarget(APP_TARGET)
      .props.buildPhases.filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
      .flatMap((phase) => phase.getFileReferences().map((reference) => reference.props.path));

    expect(embeddedPaths).toEqual([`${EXTENSION_TARGET}.appex`]);
  });

  test("has a bundle identifier below the app's", () => {
    expect(getBuildSettings(EXTENSION_TARGET).PRODUCT_BUNDLE_IDENTIFIER).toBe(
      'app.wordlight.photo-editing',
    );
  });

  test('declares its extension point and principal class', () => {
    expect(readInfoPlist(EXTENSION_TARGET).NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.photo-editing',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).PhotoEditingViewController',
    });
  });

  test('compiles the sources that it shares with the modules', () => {
    expect(listExtensionFiles().sourcePaths).toEqual([
      'modules/index-storage/ios/IndexLocation.swift',
      'modules/text-recognition/ios/EncodedImage.swift',
      'modules/text-recognition/ios/VisionTextReader.swift',
    ]);
  });

  test('bundles each font that it registers', () => {
    const fileNames = listExtensionFiles().resourcePaths.map((path) => basename(path));

    expect(fileNames).toEqual(readInfoPlist(EXTENSION_TARGET).UIAppFonts);
  });

  test('refers to no missing file', () => {
    const paths = Object.values(listExtensionFiles()).flat();

    expect(paths.filter((path) => !existsSync(join(projectDirectory, path)))).toEqual([]);
  });

  test('shares no source that imports Expo, which it does not link', () => {
    const sharedSource = listExtensionFiles().sourcePaths.map(readProjectFile).join('\n');

    expect(sharedSource).not.toMatch(/^import (Expo|React)/m);
  });
});
