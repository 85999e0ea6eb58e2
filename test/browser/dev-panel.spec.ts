import { getButton } from './support/appActions';
import {
  addPhoto,
  getPanel,
  openWithoutSamples,
  openWithSamples,
  scanPhotos,
  SIDEWAYS_LABEL_PATH,
} from './support/devPanel';
import { expect, test } from './support/fixtures';

test('a scan of the recent samples finds the Wi-Fi password', async ({ page }) => {
  await openWithSamples(page);
  await scanPhotos(page, 'Last 7 days');
  await page.getByLabel('Search text in photos').fill('password');

  await expect(page.getByTestId('result-tile')).toHaveText([/maple-river-42/]);
});

test('a wide window shows the app at phone size beside the panel', async ({ page }) => {
  await openWithoutSamples(page);

  const screenBox = (await page.getByTestId('device-screen').boundingBox())!;
  const panelBox = (await getPanel(page).boundingBox())!;
  expect(screenBox.width).toBe(390);
  expect(panelBox.x).toBeGreaterThan(screenBox.x + screenBox.width);
});

test('a narrow window shows the app at full size above the panel', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openWithoutSamples(page);

  const screenBox = await page.getByTestId('device-screen').boundingBox();
  expect(screenBox).toEqual({ x: 0, y: 0, width: 360, height: 740 });
  await expect(getPanel(page)).not.toBeInViewport();
});

test('Tablet makes the app wide enough for two panes', async ({ page }) => {
  await openWithoutSamples(page);
  await page.getByRole('radio', { name: 'Tablet' }).check();

  const screenBox = (await page.getByTestId('device-screen').boundingBox())!;
  expect(screenBox.width).toBeGreaterThanOrEqual(900);
});

test('a deep link reaches the app', async ({ page }) => {
  await openWithoutSamples(page);
  await page.getByLabel('URL').fill('wordlight://search?q=invoice');
  await getButton(page, 'Send').click();

  await expect(page.getByLabel('Search text in photos')).toHaveValue('invoice');
});

test('Reset returns to the first launch', async ({ page }) => {
  await openWithoutSamples(page);
  await addPhoto(page, SIDEWAYS_LABEL_PATH);
  await getButton(page, 'Reset').click();

  await expect(getButton(page, 'Allow photo access')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'cafe-receipt.jpg' })).toBeAttached();
  await expect(page.getByRole('radio', { name: 'sideways-label.jpg' })).not.toBeAttached();
});

test('a second tab says that the app is already open', async ({ page, context }) => {
  await openWithoutSamples(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByRole('alert')).toContainText('Wordlight is open in another tab');
});

test('a keyword on several photos survives an immediate reload', async ({ page }) => {
  await openWithSamples(page);
  await scanPhotos(page, 'Last 7 days');
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Add keyword').click();
  await page.getByRole('dialog').getByRole('textbox').fill('recent');
  await page.getByRole('dialog').getByRole('button', { name: 'Add keyword' }).click();
  await expect(getPanel(page)).toContainText('recent (7)');
  await page.reload();

  await expect(page.getByRole('region', { name: 'Keywords' })).toContainText('recent (7)');
});
