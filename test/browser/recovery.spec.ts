import { getButton, getHeading, getTiles, launchApp, launchScannedApp } from './support/appActions';
import { expect, test } from './support/fixtures';
import { CAFE_RECEIPT } from './support/scenarioPhotos';

test.describe('an index from a newer version', () => {
  test.beforeEach(async ({ page }) => {
    await launchScannedApp(page, { photos: [CAFE_RECEIPT] });
    await page.evaluate(() =>
      window.wordlightFakes.databaseFile.connection.executeScript('PRAGMA user_version = 999'),
    );
    await launchApp(page, { photos: [CAFE_RECEIPT] });
    await getButton(page, 'Rebuild index').click();
  });

  test('is kept when the user cancels the rebuild', async ({ page }) => {
    await getButton(page, 'Cancel').click();

    await launchApp(page, { photos: [CAFE_RECEIPT] });

    await expect(getHeading(page, 'This index is from a newer Wordlight')).toBeVisible();
  });

  test('is replaced when the user confirms the rebuild', async ({ page }) => {
    await getButton(page, 'Rebuild').click();

    await expect(getHeading(page, 'No photos scanned yet')).toBeVisible();
  });
});

test('a rendering error offers a way back to the search', async ({ page, browserErrors }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT] });
  await page.evaluate(() => {
    window.wordlightFakes.library.getPhotoUri = () => {
      throw new Error('Simulated rendering error');
    };
  });
  await getTiles(page).click();
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await page.evaluate(() => delete window.wordlightFakes.library.getPhotoUri);

  await getButton(page, 'Back to search').click();

  await expect(getTiles(page)).toBeVisible();
  // React logs the simulated error.
  browserErrors.length = 0;
});
