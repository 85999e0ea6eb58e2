// Saves an index of the current format. The same code always produces the same bytes.
import { writeFile } from 'node:fs/promises';

import { noop } from 'es-toolkit';

import { MIGRATIONS } from '@/services/storage/migrations';

import { FakeSystemSearchIndex } from '../../../dev/fakes/FakeSystemSearchIndex';
import { blockRecognition } from '../faultInjection';
import { getTimeDaysAgo } from '../photoFixtures';
import { TestApp } from '../TestApp';
import { FIXTURE_LINK, FIXTURE_PHOTOS, getFixturePath } from './fixtureLibrary';

async function detectLink(text: string) {
  const start = text.indexOf(FIXTURE_LINK);
  const end = start + FIXTURE_LINK.length;
  return start < 0 ? [] : [{ kind: 'link' as const, value: FIXTURE_LINK, start, end }];
}

async function writeFixture() {
  let uuidCount = 0;
  const app = await TestApp.launch(FIXTURE_PHOTOS, {
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    systemSearchIndex: new FakeSystemSearchIndex(),
  });
  const { scan, settings, resultActions } = app.services;
  app.platform.recognizer.detectItems = detectLink;
  await settings.updateSettings({ recognitionLanguages: ['de-DE', 'ja-JP'] });

  app.library.updatePhoto('edited', { modifiedAt: getTimeDaysAgo(1) });
  const { blocked, unblock } = blockRecognition(app, 'queued');
  await scan.startScan({ type: 'days', days: 7 });
  await blocked;
  await scan.pauseScan();
  unblock();

  app.library.updatePhoto('edited', { modifiedAt: getTimeDaysAgo(0) });
  app.library.unmountedAssetIds.add('hidden');
  await app.services.handleForeground();
  await resultActions.addKeyword('Menus', { assetIds: ['menu'], query: 'cafe', onProgress: noop });
  await app.services.close();

  await writeFile(getFixturePath(MIGRATIONS.length), app.platform.databaseFile.exportBytes());
}

void writeFixture();
