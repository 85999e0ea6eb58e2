import { expect, test } from 'vitest';

import { clearSearchIndex } from '@/services/search/searchIndexWriter';
import { selectDefaultLanguages } from '@/services/settings/recognitionLanguages';

import { failStatements, recordStatements, rejectCall } from '../../support/faultInjection';
import { createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const SUPPORTED_CODES = ['fr-FR', 'en-US', 'pt-BR', 'pt-PT', 'zh-Hans', 'zh-Hant'];

test.each([
  [['en-GB'], ['en-US']],
  [['en-GB', 'en-US'], ['en-US']],
  [
    ['fr-CA', 'el-GR', 'en'],
    ['fr-FR', 'en-US'],
  ],
  [['pt-PT'], ['pt-PT']],
  [['zh-CN'], ['zh-Hans']],
  [['zh-TW'], ['zh-Hant']],
  [['zh-Hans-HK'], ['zh-Hans']],
  [['zh-Hant-US'], ['zh-Hant']],
  [['el-GR'], ['en-US']],
  [[], ['en-US']],
])('the device languages %j default to %j', (deviceTags, expectedCodes) => {
  expect(selectDefaultLanguages(deviceTags, SUPPORTED_CODES)).toEqual(expectedCodes);
});

test('the app launches if the recognizer cannot list its languages', async () => {
  const app = await TestApp.create();
  app.platform.recognizer.listLanguages = rejectCall;

  await app.launchProcess();

  expect(app.services.settings.store.getState().recognitionLanguages).toEqual(['en-US']);
});

test('settings survive a restart', async () => {
  const app = await TestApp.launch();
  const changes = { recognitionLanguages: ['ja-JP', 'de-DE'], isCloudDownloadAllowed: true };
  await app.services.settings.updateSettings(changes);

  await app.restartProcess();

  expect(app.services.settings.store.getState()).toMatchObject(changes);
});

test('a failed save leaves the store unchanged', async () => {
  const app = await TestApp.launch();
  const { settings } = app.services;
  failStatements(app, /INTO setting/, 'database or disk is full');

  await expect(settings.updateSettings({ isCloudDownloadAllowed: true })).rejects.toThrow();

  expect(settings.store.getState().isCloudDownloadAllowed).toBe(false);
});

test('an empty language list is rejected', async () => {
  const { settings } = (await TestApp.launch()).services;

  await expect(settings.updateSettings({ recognitionLanguages: [] })).rejects.toThrow(RangeError);
});

test('another searchIndexVersion rebuilds the search tables from the stored text', async () => {
  const app = await TestApp.launchAndScan(createPhotos(2));
  await app.services.settings.updateSettings({ searchIndexVersion: 0 });
  await clearSearchIndex(await app.platform.databaseFile.open());

  await app.restartProcess();

  expect(await app.findIds('receipt')).toEqual(['p0', 'p1']);
});

test('a launch with the current searchIndexVersion writes nothing', async () => {
  const app = await TestApp.launchAndScan(createPhotos(2));
  const statements = recordStatements(app);

  await app.restartProcess();

  expect(statements.join()).not.toMatch(/INSERT|UPDATE|DELETE|REPLACE/);
});
