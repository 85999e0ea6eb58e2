import { readFile } from 'node:fs/promises';

import { getButton } from './support/appActions';
import {
  addPhoto,
  getPanel,
  openWithoutSamples,
  scanPhotos,
  SIDEWAYS_LABEL_PATH,
  TALL_SCREENSHOT_PATH,
} from './support/devPanel';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openWithoutSamples(page));

test.describe('an added and scanned photo', () => {
  test.beforeEach(async ({ page }) => {
    await addPhoto(page, SIDEWAYS_LABEL_PATH);
    await scanPhotos(page);
  });

  test('is searchable after a reload', async ({ page }) => {
    await page.reload();
    await page.getByLabel('Search text in photos').fill('walnut+bookcase');

    await expect(page.getByTestId('result-tile')).toContainText('Walnut bookcase');
  });

  test('has its EXIF date and coordinates', async ({ page }) => {
    await page.getByTestId('result-tile').click();
    await expect(page.getByTestId('photo-detail')).toContainText('21 June 2023');

    await getButton(page, 'Show location').click();
    await expect(page.getByTestId('pin-map')).toContainText('-12.50000, -45.25000');
  });

  test('logs a call in the panel', async ({ page }) => {
    await page.getByTestId('result-tile').click();
    await page.getByTestId('phone-chip').click();
    await getButton(page, 'Call').click();

    await expect(page.getByRole('log')).toHaveText('Would dial 2025550142');
  });

  test('downloads as a text document', async ({ page }) => {
    await page.getByTestId('result-tile').click();
    const downloadPromise = page.waitForEvent('download');
    await getButton(page, 'Share as text document').click();

    const download = await downloadPromise;
    expect(await readFile(await download.path(), 'utf8')).toContain(
      'Walnut bookcase\n(202) 555-0142',
    );
  });

  test('stays deleted after a reload', async ({ page }) => {
    await getButton(page, 'Delete photo').click();
    await expect(page.getByTestId('result-tile')).toHaveCount(0);
    await page.reload();

    await expect(getPanel(page)).not.toContainText('sideways-label.jpg');
  });

  test('is hidden under limited access until it is permitted', async ({ page }) => {
    await page.getByRole('radio', { name: 'Limited' }).check();
    await expect(page.getByTestId('result-tile')).toHaveCount(0);

    await page.getByLabel('Permit sideways-label.jpg').check();
    await expect(page.getByTestId('result-tile')).toHaveCount(1);
  });

  test('keeps its album after a reload', async ({ page }) => {
    await getButton(page, 'Select').click();
    await getButton(page, 'Select all').click();
    await getButton(page, 'Create album').click();
    await page.getByRole('dialog').getByRole('textbox').fill('Furniture');
    await page.getByRole('dialog').getByRole('button', { name: 'Create album' }).click();
    await expect(getPanel(page)).toContainText('Furniture (1)');
    await page.reload();

    await expect(page.getByRole('region', { name: 'Albums' })).toContainText('Furniture (1)');
  });
});

test('Copy writes extracted text to the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await addPhoto(page, SIDEWAYS_LABEL_PATH);
  await getButton(page, 'Extract text').click();
  await getButton(page, 'Copy').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Walnut bookcase\n(202) 555-0142');
});

test('Edit photo draws a caption that the recognizer reads', async ({ page }) => {
  await addPhoto(page, SIDEWAYS_LABEL_PATH);
  await page.getByLabel('Caption').fill('Delivered today');
  await getButton(page, 'Edit photo').click();
  await expect(getPanel(page)).toContainText('Drew the caption');
  await getButton(page, 'Extract text').click();

  await expect(page.getByTestId('text-line').first()).toHaveText('Delivered today');
});

test('a tall image is read from top to bottom, each line once', async ({ page }) => {
  await addPhoto(page, TALL_SCREENSHOT_PATH);
  await getButton(page, 'Extract text').click();

  await expect(page.getByTestId('text-line')).toHaveText([
    'First paragraph',
    'Middle paragraph',
    'Last paragraph',
  ]);
});

test('an undecodable file fails with a reason that names its format', async ({ page }) => {
  const buffer = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await addPhoto(page, { name: 'renamed.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Extract text').click();

  await expect(page.getByText('This browser cannot open this HEIC file.')).toBeVisible();
});
