import {
  getButton,
  getHeading,
  getSearchField,
  getSheet,
  getTiles,
  getToolbarButton,
  launchScannedApp,
  submitQuery,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { MIXED_PHOTOS } from './support/scenarioPhotos';

test.beforeEach(async ({ page }) => {
  await launchScannedApp(page, { photos: MIXED_PHOTOS });
  await submitQuery(page, 'total');
  await expect(getTiles(page).first().getByTestId('highlight')).toBeVisible();
});

test('Space selects a radio', async ({ page }) => {
  const yearChip = page.getByRole('radio', { name: '2025' });

  await yearChip.press('Space');

  await expect(yearChip).toBeChecked();
});

test('Space checks a line of text', async ({ page }) => {
  await getTiles(page).first().press('Space');
  const line = page.getByRole('checkbox', { name: 'TOTAL 10.70' });

  await line.press('Space');

  await expect(line).toBeChecked();
});

test('Space selects a result', async ({ page }) => {
  await getToolbarButton(page, 'Select').press('Space');

  await getTiles(page).first().press('Space');

  await expect(getTiles(page).first()).toHaveAttribute('aria-pressed', 'true');
});

test('clearing the search focuses its field', async ({ page }) => {
  await getButton(page, 'Clear search').press('Space');

  await expect(getSearchField(page)).toBeFocused();
});

test('a sheet takes focus when it opens', async ({ page }) => {
  await getToolbarButton(page, 'Add keyword').press('Enter');

  await expect(getHeading(page, '4 photos')).toBeFocused();
});

test('closing a sheet refocuses the button that opened it', async ({ page }) => {
  await getToolbarButton(page, 'Add keyword').press('Enter');
  await expect(getSheet(page)).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getToolbarButton(page, 'Add keyword')).toBeFocused();
});

test('a dialog takes focus when it opens', async ({ page }) => {
  await getButton(page, 'Settings').press('Enter');

  await page.getByRole('button', { name: 'Clear index' }).press('Enter');

  await expect(getHeading(page, 'Clear the index?')).toBeFocused();
});

test('Photo detail takes focus when it opens', async ({ page }) => {
  await getTiles(page).nth(1).press('Enter');

  await expect(getButton(page, 'Back')).toBeFocused();
});

test('closing Photo detail refocuses its result', async ({ page }) => {
  await getTiles(page).nth(1).press('Enter');

  await getButton(page, 'Back').press('Enter');

  await expect(getTiles(page).nth(1)).toBeFocused();
});
