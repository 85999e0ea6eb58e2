import {
  chooseScope,
  createPhoto,
  createPhotos,
  getButton,
  getHeading,
  getRecognizedAssetIds,
  getTiles,
  getToast,
  launchApp,
  launchScannedApp,
  setAppVisibility,
  startScan,
  submitQuery,
  waitForScanEnd,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  CAFE_RECEIPT,
  MIXED_PHOTOS,
  SLOW_SCAN_SCENARIO,
  UNREADABLE_PHOTO,
} from './support/scenarioPhotos';

function expectWakeLockHeld(page, isHeld) {
  return expect.poll(() => page.evaluate(() => window.wordlightFakes.wakeLock.isHeld)).toBe(isHeld);
}

test.describe('during a scan', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, SLOW_SCAN_SCENARIO);
    await startScan(page);
    await expect(page.getByText(/with text · .* left$/)).toBeVisible();
  });

  test('the screen stays awake until Pause', async ({ page }) => {
    await expectWakeLockHeld(page, true);

    await getButton(page, 'Pause').click();

    await expectWakeLockHeld(page, false);
  });

  test('Resume continues a paused scan', async ({ page }) => {
    await getButton(page, 'Pause').click();

    await getButton(page, 'Resume').click();

    await expect(getHeading(page, 'Scanning')).toBeVisible();
  });

  test('Cancel returns to Home and keeps the scanned photos', async ({ page }) => {
    await getButton(page, 'Cancel').click();

    await expect(getTiles(page).first()).toBeVisible();
    await expect(page.getByText('You can search meanwhile')).toBeHidden();
  });

  test('the user can go back and search', async ({ page }) => {
    await getButton(page, 'Back').click();

    await submitQuery(page, '"ticket 7"');

    await expect(getTiles(page)).toHaveText(['Ticket 7']);
    await expect(page.getByText(/^Scanning [\d,]+ of 2,000$/)).toBeVisible();
  });

  test('the scan runs only while the app is in the foreground', async ({ page }) => {
    await setAppVisibility(page, 'hidden');
    await expect(getHeading(page, 'Paused')).toBeVisible();

    await setAppVisibility(page, 'visible');
    await expect(getHeading(page, 'Scanning')).toBeVisible();
  });

  test('the next launch resumes the scan', async ({ page }) => {
    await launchApp(page, SLOW_SCAN_SCENARIO);

    await expect(page.getByText(/^Scanning [\d,]+ of 2,000$/)).toBeVisible();
  });
});

test('an album scan reads only that album', async ({ page }) => {
  await launchApp(page, { photos: MIXED_PHOTOS });

  await chooseScope(page, 'One album');
  await getButton(page, 'Trip').click();
  await getButton(page, 'Start').click();

  await waitForScanEnd(page);
  expect(await getRecognizedAssetIds(page)).toEqual(['cafe']);
});

test('Home counts a failed photo separately', async ({ page }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT, UNREADABLE_PHOTO] });

  await expect(page.getByText('1 of 2 photos scanned')).toBeVisible();
  await expect(page.getByText('· 1 failed')).toBeVisible();
});

test('Home offers to scan a new photo in one tap', async ({ page }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT] });
  await launchApp(page, { photos: [CAFE_RECEIPT, createPhoto('new', -0.5, ['Boarding pass'])] });

  await page.getByRole('button', { name: '1 new or edited photo' }).click();

  await waitForScanEnd(page);
  await expect(getTiles(page).first()).toHaveText('Boarding pass');
});

test('Home offers to download and scan iCloud photos in one tap', async ({ page }) => {
  const photos = createPhotos(2, () => ['Boarding pass']);
  await launchScannedApp(page, {
    photos: photos.map((photo) => ({ ...photo, recognitionError: 'cloud-only' })),
  });

  await getButton(page, '2 photos are only in iCloud: download and scan').click();

  await expect(getToast(page)).toHaveText('2 photos scanned, 2 with text');
});

test('repeated engine errors pause the scan with the reason', async ({ page }) => {
  const photos = createPhotos(30, () => []).map((photo) => ({
    ...photo,
    recognitionError: 'engine',
  }));
  await launchApp(page, { photos });

  await startScan(page);

  await expect(page.getByRole('alert')).toContainText('Text recognition keeps failing');
});

test('limited access shows the banner and hides the other photos', async ({ page }) => {
  await launchScannedApp(page, { photos: MIXED_PHOTOS });

  await launchApp(page, { photos: MIXED_PHOTOS, access: 'limited', limitedAssetIds: ['parking'] });

  await expect(
    page.getByRole('button', { name: 'Only selected photos can be scanned' }),
  ).toBeVisible();
  await expect(getTiles(page)).toHaveText([/PARKING/]);
});

test('limited access without any photo points to Change selection', async ({ page }) => {
  await launchApp(page, { photos: MIXED_PHOTOS, access: 'limited', limitedAssetIds: [] });

  await expect(page.getByText('Tap Change selection to choose photos.')).toBeVisible();
});

test('a deleted photo is gone from the results after a relaunch', async ({ page }) => {
  const note = createPhoto('note', 2, ['Note']);
  await launchScannedApp(page, { photos: [CAFE_RECEIPT, note] });

  await launchApp(page, { photos: [note] });

  await expect(getTiles(page)).toHaveText(['Note']);
});
