import {
  createPhoto,
  createPhotos,
  getButton,
  getHeading,
  getSearchField,
  getSheet,
  getTiles,
  getToolbarButton,
  launchApp,
  launchScannedApp,
  startScan,
  submitQuery,
  waitForScanEnd,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { MIXED_PHOTOS, UNREADABLE_PHOTO } from './support/scenarioPhotos';

test.describe('in a scanned library', () => {
  test.beforeEach(({ page }) => launchScannedApp(page, { photos: MIXED_PHOTOS }));

  test('an empty field lists the newest photos with text under month headers', async ({ page }) => {
    await expect(getHeading(page, 'January 2027')).toBeVisible();
    await expect(getTiles(page).nth(0)).toContainText('HARBOUR CAFE');
    await expect(getTiles(page).nth(2)).toContainText('NORTH HARDWARE');
  });

  test('the matched word is highlighted in the snippet', async ({ page }) => {
    await submitQuery(page, 'harbour');

    await expect(page.getByTestId('highlight')).toHaveText(['HARBOUR']);
  });

  test('a query of only exclusions shows the hint', async ({ page }) => {
    await submitQuery(page, '-total');

    await expect(getHeading(page, 'Add a word to include')).toBeVisible();
    await expect(getTiles(page)).toHaveCount(0);
  });

  test('close matches follow the no-match message, with the text as it was read', async ({
    page,
  }) => {
    await submitQuery(page, 'harb0ur');

    await expect(getHeading(page, 'No photos contain this text')).toBeVisible();
    await expect(getHeading(page, 'Close matches')).toBeVisible();
    await expect(page.getByTestId('highlight')).toHaveText(['HARBOUR']);
  });

  test('a hyphenated word gets a one-tap offer to search it as written', async ({ page }) => {
    await submitQuery(page, 'wi-fi');

    await page.getByRole('button', { name: 'Search for "wi-fi"' }).click();

    await expect(getSearchField(page)).toHaveValue('"wi-fi"');
    await expect(getTiles(page)).toHaveText([/Wi-Fi Guest/]);
  });

  test('Clear search restores the newest photos', async ({ page }) => {
    await submitQuery(page, 'zebra');
    await expect(getTiles(page)).toHaveCount(0);

    await getButton(page, 'Clear search').click();

    await expect(getTiles(page).first()).toContainText('HARBOUR CAFE');
  });
});

test.describe('with more than 500 matches', () => {
  test.beforeEach(async ({ page }) => {
    const photos = [
      ...createPhotos(510, () => ['Ticket']),
      createPhoto('old', 400, ['Ticket stub']),
    ];
    await launchScannedApp(page, { photos });
    await submitQuery(page, 'ticket');
    await expect(page.getByRole('radio', { name: 'Any time' })).toBeVisible();
  });

  test('the cap is stated', async ({ page }) => {
    await expect(page.getByText('Showing first 500')).toBeVisible();
  });

  test('only the tiles near the viewport are mounted', async ({ page }) => {
    await expect(getTiles(page).first()).toHaveText('Ticket');

    expect(await getTiles(page).count()).toBeLessThan(60);
  });

  test('the scroll position survives a visit to another screen', async ({ page }) => {
    const grid = page.getByTestId('result-grid');
    await grid.evaluate((element) => (element.scrollTop = 3000));

    await getButton(page, 'Settings').click();
    await getButton(page, 'Back').click();

    await expect(grid).toHaveJSProperty('scrollTop', 3000);
  });

  test('a year chip reaches a photo past the cap', async ({ page }) => {
    await page.getByRole('radio', { name: '2025' }).click();

    await expect(getTiles(page)).toHaveText(['Ticket stub']);
  });

  test('the action sheet says that the cap cut the results', async ({ page }) => {
    await getToolbarButton(page, 'Create album').click();

    await expect(getSheet(page)).toContainText('Only the first 500 results');
  });
});

test('an empty result says what was not searched and offers the scan', async ({ page }) => {
  await launchApp(page, { photos: [...MIXED_PHOTOS, UNREADABLE_PHOTO] });
  await startScan(page, 'Last 7 days');
  await waitForScanEnd(page);

  await submitQuery(page, 'hardware');
  await expect(page.getByText('4 photos not scanned yet, 1 failed')).toBeVisible();
  await getButton(page, 'Scan the rest').click();

  await expect(page.getByRole('radio', { name: 'All photos' })).toBeChecked();
});
