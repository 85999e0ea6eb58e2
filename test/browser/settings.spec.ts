import {
  createPhoto,
  getButton,
  getHeading,
  getSearchField,
  getTiles,
  getToast,
  getToolbarButton,
  launchApp,
  launchScannedApp,
  startScan,
  updatePhoto,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  CAFE_RECEIPT,
  MIXED_PHOTOS,
  SLOW_SCAN_SCENARIO,
  UNREADABLE_PHOTO,
} from './support/scenarioPhotos';

async function openSettingsRow(page, rowName) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: rowName }).click();
}

async function answerClearIndex(page, buttonName) {
  await openSettingsRow(page, 'Clear index');
  await getButton(page.getByRole('alertdialog'), buttonName).click();
}

function countSystemSearchItems(page) {
  return page.evaluate(() => window.wordlightFakes.systemSearchIndex.itemsByAssetId.size);
}

test.describe('after a scan with one failure', () => {
  const EXPECTED_COUNTS = ['7indexed', '6with text', '1failed'];

  test.beforeEach(({ page }) =>
    launchScannedApp(page, { photos: [...MIXED_PHOTOS, UNREADABLE_PHOTO], hasSystemSearch: true }),
  );

  test('cancelling Clear index keeps the counts', async ({ page }) => {
    await answerClearIndex(page, 'Cancel');

    await expect(page.getByTestId('stat-tile')).toHaveText(EXPECTED_COUNTS);
  });

  test('confirming Clear index empties Home', async ({ page }) => {
    await answerClearIndex(page, 'Clear index');
    await getButton(page, 'Back').click();

    await expect(getHeading(page, 'No photos scanned yet')).toBeVisible();
  });

  test('a failed photo is listed with its reason', async ({ page }) => {
    await openSettingsRow(page, 'Failed photos');

    await expect(page.getByTestId('failed-photo')).toContainText('This photo could not be opened.');
  });

  test('a successful Retry removes the photo from the list', async ({ page }) => {
    await openSettingsRow(page, 'Failed photos');
    await updatePhoto(page, UNREADABLE_PHOTO.id, { recognitionError: undefined });

    await getButton(page, 'Retry').click();

    await expect(getHeading(page, 'No failed photos')).toBeVisible();
  });

  test('Retry all is refused with a message while another scan is queued', async ({ page }) => {
    // A listing that never ends keeps the job queued.
    await page.evaluate(() => {
      window.wordlightFakes.library.listPhotos = () => ({
        readNextPage: () => new Promise(() => {}),
      });
    });
    await startScan(page);
    await expect(page.getByText('Finding the photos to scan…')).toBeVisible();
    await getButton(page, 'Back').click();
    await openSettingsRow(page, 'Failed photos');

    await getButton(page, 'Retry all').click();

    await expect(getToast(page)).toHaveText('A scan is already running. Try again when it ends.');
  });

  test('a language change offers a rescan of the scanned photos', async ({ page }) => {
    await openSettingsRow(page, 'Recognition languages');
    await page.getByRole('checkbox', { name: 'German' }).click();

    await getButton(page, 'Rescan 7 photos').click();

    await expect(getToast(page)).toHaveText('7 photos scanned, 6 with text');
  });

  test('the last language cannot be removed', async ({ page }) => {
    await openSettingsRow(page, 'Recognition languages');

    await page.getByRole('checkbox', { name: 'English' }).click();

    await expect(getToast(page)).toHaveText('Keep at least one language');
    await expect(page.getByRole('checkbox', { name: 'English' })).toBeChecked();
  });

  test('the system search switch empties the system index', async ({ page }) => {
    await expect.poll(() => countSystemSearchItems(page)).toBe(6);
    await getButton(page, 'Settings').click();

    await page.getByRole('switch', { name: 'Show in system search' }).click();

    await expect.poll(() => countSystemSearchItems(page)).toBe(0);
  });
});

test('Clear index stops a running scan', async ({ page }) => {
  await launchApp(page, SLOW_SCAN_SCENARIO);
  await startScan(page);
  await expect(getHeading(page, 'Scanning')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getTiles(page).first()).toBeVisible();

  await answerClearIndex(page, 'Clear index');
  await getButton(page, 'Back').click();

  await expect(page.getByText('0 of 2,000 photos scanned', { exact: true })).toBeVisible();
  await expect(page.getByText('You can search meanwhile')).toBeHidden();
});

test('a guide example runs its search', async ({ page }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT, createPhoto('ticket', 2, ['Ticket'])] });
  await getToolbarButton(page, 'Guide').click();
  await page.getByRole('button', { name: 'Searching' }).click();

  await page.getByRole('button', { name: 'invoice|ticket' }).click();

  await expect(getSearchField(page)).toHaveValue('invoice|ticket');
  await expect(getTiles(page)).toHaveText(['Ticket']);
});
