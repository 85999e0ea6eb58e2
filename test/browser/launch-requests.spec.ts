import {
  deletePhoto,
  emitLaunchRequest,
  expectHandoffs,
  getButton,
  getHeading,
  getSearchField,
  getTiles,
  launchApp,
  launchScannedApp,
  shareImage,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { MIXED_PHOTOS, UNREADABLE_PHOTO } from './support/scenarioPhotos';

const SEARCH_LINK = { type: 'url', url: 'wordlight://search?q=total%2Bhours' };
const PHOTO_LINK = { type: 'url', url: 'wordlight://photo/parking' };

const START_MODES = {
  cold: (page, launchRequest) => launchApp(page, { photos: MIXED_PHOTOS, launchRequest }),
  warm: async (page, request) => {
    await getButton(page, 'Settings').click();
    await emitLaunchRequest(page, request);
  },
};

for (const [mode, sendRequest] of Object.entries(START_MODES)) {
  test.describe(`on a ${mode} start`, () => {
    test.beforeEach(({ page }) => launchScannedApp(page, { photos: MIXED_PHOTOS }));

    test('a search link opens Home with the query', async ({ page }) => {
      await sendRequest(page, SEARCH_LINK);

      await expect(getSearchField(page)).toHaveValue('total+hours');
      await expect(getTiles(page)).toHaveText([/Total 2 hours/]);
    });

    test('a photo link opens Photo detail', async ({ page }) => {
      await sendRequest(page, PHOTO_LINK);

      await expect(page.getByTestId('text-line')).toHaveText(['PARKING', 'Total 2 hours']);
    });
  });
}

test('a system search result for a deleted photo shows a message', async ({ page }) => {
  await launchScannedApp(page, { photos: MIXED_PHOTOS });
  await deletePhoto(page, 'parking');

  await emitLaunchRequest(page, { type: 'photo', assetId: 'parking' });

  await expect(getHeading(page, 'This photo is not available')).toBeVisible();
});

test.describe('Extract text', () => {
  test.beforeEach(({ page }) => launchApp(page, { photos: [...MIXED_PHOTOS, UNREADABLE_PHOTO] }));

  test('copies the text of a shared image', async ({ page }) => {
    await shareImage(page, 'parking');

    await getButton(page, 'Copy').click();

    await expectHandoffs(page, [{ type: 'copy', text: 'PARKING\nTotal 2 hours' }]);
  });

  test('indexes a shared library photo', async ({ page }) => {
    await shareImage(page, 'parking');
    await expect(getButton(page, 'Copy')).toBeEnabled();

    await getButton(page, 'Done').click();

    await expect(getTiles(page)).toHaveText([/PARKING/]);
  });

  test('says when the image has no text', async ({ page }) => {
    await shareImage(page, 'landscape');

    await expect(getHeading(page, 'No text found')).toBeVisible();
  });

  test('says why the image could not be read', async ({ page }) => {
    await shareImage(page, UNREADABLE_PHOTO.id);

    await expect(page.getByText('This photo could not be opened.')).toBeVisible();
  });
});
