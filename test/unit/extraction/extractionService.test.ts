import { beforeEach, expect, test } from 'vitest';

import { failStatements } from '../../support/faultInjection';
import { createPhoto } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const EXPECTED_RESULT = { photoText: { text: 'receipt' } };
let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launch([createPhoto('shared')]);
});

function extractText(assetId: string | null) {
  const uri = app.library.getPhotoUri('shared');
  return app.services.extraction.extractText({ uri, width: 1200, height: 1600, assetId });
}

test('an identified photo is indexed', async () => {
  expect(await extractText('shared')).toMatchObject(EXPECTED_RESULT);
  expect(await app.findIds('receipt')).toEqual(['shared']);
});

test.each([null, 'not-in-library'])('an image with assetId %s is only read', async (assetId) => {
  expect(await extractText(assetId)).toMatchObject(EXPECTED_RESULT);
  expect(await app.countRows('scanned_photo')).toBe(0);
});

test('the text is returned even if it cannot be indexed', async () => {
  failStatements(app, /COMMIT/, 'database or disk is full');

  expect(await extractText('shared')).toMatchObject(EXPECTED_RESULT);
});

test('an unreadable image gives a reason', async () => {
  app.library.updatePhoto('shared', { recognitionError: 'unreadable' });

  expect(await extractText('shared')).toEqual({ failReason: 'This photo could not be opened.' });
});
