import {
  createPhotos,
  getButton,
  getDetail,
  getHeading,
  getSearchField,
  getTiles,
  getToolbarButton,
  launchScannedApp,
  openResult,
  submitQuery,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { MIXED_PHOTOS } from './support/scenarioPhotos';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };
const TABLET_LANDSCAPE = { width: 1180, height: 820 };

async function openFirstMatch(page, query) {
  await launchScannedApp(page, { photos: MIXED_PHOTOS });
  await submitQuery(page, query);
  await expect(getTiles(page).first().getByTestId('highlight')).toBeVisible();
  await openResult(page);
}

test.describe('on a 320-point phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('Photo detail opens with the matched line in view', async ({ page }) => {
    await openFirstMatch(page, 'total');

    await expect(getDetail(page).getByTestId('highlight')).toBeInViewport({ ratio: 1 });
  });

  test('the copy button of a password is in view', async ({ page }) => {
    await openFirstMatch(page, 'password');

    await page.getByRole('checkbox', { name: 'Password' }).click();

    await expect(getButton(page, 'Copy maple-4821')).toBeInViewport({ ratio: 0.9 });
  });

  test('the selection count is not truncated', async ({ page }) => {
    await launchScannedApp(page, { photos: createPhotos(200, () => ['Ticket']) });

    await getToolbarButton(page, 'Select').click();
    await getButton(page, 'Select all').click();

    const overflowWidth = await getHeading(page, '200 selected').evaluate(
      (heading) => heading.scrollWidth - heading.clientWidth,
    );
    expect(overflowWidth).toBe(0);
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_LANDSCAPE });

  test('a photo beside the results fills the screen in portrait', async ({ page }) => {
    await openFirstMatch(page, 'total');

    await page.setViewportSize(TABLET_PORTRAIT);

    await expect(getSearchField(page)).toBeHidden();
    await expect(page.getByRole('checkbox', { name: 'TOTAL 10.70' })).toBeVisible();
  });

  test('a photo that fills the screen moves beside the results in landscape', async ({ page }) => {
    await page.setViewportSize(TABLET_PORTRAIT);
    await openFirstMatch(page, 'total');

    await page.setViewportSize(TABLET_LANDSCAPE);

    await expect(getSearchField(page)).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'TOTAL 10.70' })).toBeVisible();
  });

  test('a photo that left the results does not reopen on a later query', async ({ page }) => {
    await openFirstMatch(page, 'total');
    await submitQuery(page, 'password');
    await expect(getHeading(page, 'No photo open')).toBeVisible();

    await submitQuery(page, 'harbour');

    await expect(getTiles(page).first()).toContainText('HARBOUR');
    await expect(getHeading(page, 'No photo open')).toBeVisible();
  });

  test('the grid follows the open photo', async ({ page }) => {
    await launchScannedApp(page, { photos: createPhotos(30, (index) => [`Ticket ${index}`]) });
    await openResult(page);

    for (let step = 0; step < 17; step++) await getButton(page, 'Next result').click();

    await expect(getTiles(page).filter({ hasText: 'Ticket 17' })).toBeInViewport();
  });
});
