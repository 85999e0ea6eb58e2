import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DOMParser, type Element } from '@xmldom/xmldom';
import { beforeAll, describe, expect, test } from 'vitest';

import { setUpPrebuiltProject } from './support/expoCli';

const APP_DIRECTORY = 'android/app/src/main';
const MODULE_DIRECTORY = 'modules/launch-intents/android/src/main';
const SEARCH_ACTIVITY = 'app.wordlight.launchintents.SearchActivity';
const EXTRACT_TEXT_ACTIVITY = 'app.wordlight.launchintents.ExtractTextActivity';

const projectDirectory = setUpPrebuiltProject('android');
let manifest: Element;

beforeAll(() => {
  manifest = readXml(`${APP_DIRECTORY}/AndroidManifest.xml`);
});

function readText(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readXml(path: string) {
  return new DOMParser().parseFromString(readText(path), 'text/xml').documentElement!;
}

/** `reference` has the form "@xml/name". */
function readXmlResource(sourceDirectory: string, reference: string | null) {
  return readXml(`${sourceDirectory}/res/${reference?.slice(1)}.xml`);
}

function listElements(parent: Element, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName));
}

function listAttributes(parent: Element, tagName: string, attributeName: string) {
  return listElements(parent, tagName).map((element) => element.getAttribute(attributeName));
}

function findElement(tagName: string, name: string, parent = manifest) {
  const elements = listElements(parent, tagName);
  return elements.find((element) => element.getAttribute('android:name') === name)!;
}

describe('the app', () => {
  test('requires Android 11', () => {
    expect(readText('android/gradle.properties')).toMatch(/^android\.minSdkVersion=30$/m);
  });

  test('allows both orientations', () => {
    const mainActivity = findElement('activity', '.MainActivity');

    expect(mainActivity.getAttribute('android:screenOrientation')).toBe('unspecified');
  });

  test("follows the system's dark mode", () => {
    expect(readText(`${APP_DIRECTORY}/res/values/strings.xml`)).toMatch(
      /"expo_system_ui_user_interface_style"[^>]*>automatic</,
    );
  });
});

describe('intents', () => {
  test.each([
    ['SEARCH', SEARCH_ACTIVITY, []],
    ['PROCESS_TEXT', SEARCH_ACTIVITY, ['text/plain']],
    ['SEND', EXTRACT_TEXT_ACTIVITY, ['image/*']],
    ['EDIT', EXTRACT_TEXT_ACTIVITY, ['image/*']],
  ])('routes %s to %s', (actionName, activityName, expectedMimeTypes) => {
    const activity = findElement('activity', activityName);
    const action = findElement('action', `android.intent.action.${actionName}`, activity);

    expect(listAttributes(action.parentNode as Element, 'data', 'android:mimeType')).toEqual(
      expectedMimeTypes,
    );
  });

  test.each([SEARCH_ACTIVITY, EXTRACT_TEXT_ACTIVITY])(
    'has a Kotlin class for %s',
    (activityName) => {
      const segments = activityName.split('.');

      expect(readText(`${MODULE_DIRECTORY}/java/${segments.join('/')}.kt`)).toContain(
        `class ${segments.at(-1)} :`,
      );
    },
  );

  test('routes wordlight: links to the main activity only', () => {
    const linkActivities = listElements(manifest, 'activity').filter((activity) =>
      listAttributes(activity, 'data', 'android:scheme').includes('wordlight'),
    );

    expect(linkActivities.map((activity) => activity.getAttribute('android:name'))).toEqual([
      '.MainActivity',
    ]);
  });

  test('does not let a browser send an image', () => {
    const activity = findElement('activity', EXTRACT_TEXT_ACTIVITY);

    expect(listAttributes(activity, 'category', 'android:name')).not.toContain(
      'android.intent.category.BROWSABLE',
    );
  });

  test("points the launcher shortcut at this app's search activity", () => {
    const applicationId = /applicationId '(.+)'/.exec(readText('android/app/build.gradle'))![1];
    const mainActivity = findElement('activity', '.MainActivity');
    const metaData = findElement('meta-data', 'android.app.shortcuts', mainActivity);

    const shortcuts = readXmlResource(MODULE_DIRECTORY, metaData.getAttribute('android:resource'));

    expect(listAttributes(shortcuts, 'intent', 'android:targetPackage')).toEqual([applicationId]);
    expect(listAttributes(shortcuts, 'intent', 'android:targetClass')).toEqual([SEARCH_ACTIVITY]);
  });
});

describe('privacy', () => {
  test('requests only network and photo permissions', () => {
    const permissions = listElements(manifest, 'uses-permission')
      .filter((element) => element.getAttribute('tools:node') !== 'remove')
      .map((element) => element.getAttribute('android:name'));

    expect(permissions).toEqual([
      'android.permission.ACCESS_MEDIA_LOCATION',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ]);
  });

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_VIDEO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('prevents a library from adding %s', (permissionName) => {
    const permission = findElement('uses-permission', `android.permission.${permissionName}`);

    expect(permission.getAttribute('tools:node')).toBe('remove');
  });

  test.each([
    ['service', 'backends.TransportBackendDiscovery'],
    ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
    ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
  ])("removes ML Kit's telemetry %s %s", (tagName, className) => {
    const component = findElement(tagName, `com.google.android.datatransport.runtime.${className}`);

    expect(component.getAttribute('tools:node')).toBe('remove');
  });

  test('disables backups', () => {
    expect(listAttributes(manifest, 'application', 'android:allowBackup')).toEqual(['false']);
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app storage from %s', (tagName) => {
    const [reference] = listAttributes(manifest, 'application', 'android:dataExtractionRules');

    const [rules] = listElements(readXmlResource(APP_DIRECTORY, reference), tagName);

    expect(listAttributes(rules, 'exclude', 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });
});
