import {
  createPhoto,
  CURRENT_TIME,
  expectHandoffs,
  getButton,
  getCenter,
  getDetail,
  getSheet,
  getTiles,
  getToast,
  launchScannedApp,
  openResult,
  submitQuery,
  updatePhoto,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { CAFE_RECEIPT, MIXED_PHOTOS } from './support/scenarioPhotos';

const getLine = (page, text) => getDetail(page).getByRole('checkbox', { name: text });

async function clickMatchedBox(page) {
  const { x, y } = await getCenter(page.getByTestId('matched-text-box'));
  await page.mouse.click(x, y);
}

async function zoomIn(page) {
  const frame = page.getByTestId('photo-frame');
  const { width } = await frame.boundingBox();
  const { x, y } = await getCenter(page.getByTestId('matched-text-box'));
  await page.mouse.dblclick(x, y, { delay: 20 });
  await expect.poll(async () => (await frame.boundingBox()).width).toBeGreaterThan(width * 2);
  await (await frame.elementHandle()).waitForElementState('stable');
}

test.describe('a receipt found by "total"', () => {
  test.beforeEach(async ({ page }) => {
    await launchScannedApp(page, { photos: MIXED_PHOTOS });
    await submitQuery(page, 'total');
    await expect(getTiles(page).first().getByTestId('highlight')).toBeVisible();
    await openResult(page);
  });

  test('the match is highlighted in the text', async ({ page }) => {
    await expect(getDetail(page).getByTestId('highlight')).toHaveText(['TOTAL']);
  });

  test('tapping a box selects its line', async ({ page }) => {
    await clickMatchedBox(page);

    await expect(getLine(page, 'TOTAL 10.70')).toBeChecked();
  });

  test('tapping a box selects its line while zoomed in', async ({ page }) => {
    await zoomIn(page);

    await clickMatchedBox(page);

    await expect(getLine(page, 'TOTAL 10.70')).toBeChecked();
  });

  test('the boxes can be hidden', async ({ page }) => {
    await expect(page.getByTestId('text-box')).toHaveCount(6);

    await getButton(page, 'Hide text boxes').click();

    await expect(page.getByTestId('text-box')).toHaveCount(0);
  });

  test('an edit removes the outdated boxes', async ({ page }) => {
    await updatePhoto(page, 'cafe', { modifiedAt: CURRENT_TIME });

    await expect(getDetail(page)).toContainText('edited after its scan');
    await expect(page.getByTestId('text-box')).toHaveCount(0);
  });

  test('Rescan shows the new text', async ({ page }) => {
    await updatePhoto(page, 'cafe', { lines: ['TOTAL refunded'] });

    await getButton(page, 'Rescan').click();

    await expect(page.getByTestId('text-line')).toHaveText(['TOTAL refunded']);
  });

  test('the Next button opens the next result', async ({ page }) => {
    await getButton(page, 'Next result').click();

    await expect(getLine(page, 'PARKING')).toBeVisible();
  });

  test('a swipe opens the next result', async ({ page }) => {
    const { x, y } = await getCenter(page.getByTestId('photo-frame'));

    await page.mouse.move(x + 60, y);
    await page.mouse.down();
    await page.mouse.move(x - 90, y, { steps: 6 });
    await page.mouse.up();

    await expect(getLine(page, 'PARKING')).toBeVisible();
  });

  test('selected lines are copied in reading order', async ({ page }) => {
    await getLine(page, 'TOTAL 10.70').click();
    await getLine(page, 'Toast 6.50').click();

    await getButton(page, 'Copy 2 lines').click();

    await expectHandoffs(page, [{ type: 'copy', text: 'Toast 6.50\nTOTAL 10.70' }]);
  });

  test('one word of a selected line can be copied', async ({ page }) => {
    await getLine(page, 'TOTAL 10.70').click();

    await getButton(page, 'Copy 10.70').click();

    await expectHandoffs(page, [{ type: 'copy', text: '10.70' }]);
  });

  test('the text document is named after the photo date', async ({ page }) => {
    await getButton(page, 'Share as text document').click();

    await expectHandoffs(page, [
      {
        type: 'document',
        fileName: 'Photo text 2027-01-07 at 12.00.txt',
        text: CAFE_RECEIPT.lines.join('\n'),
      },
    ]);
  });

  test('Open in Photos library hands over the asset', async ({ page }) => {
    await getButton(page, 'Open in Photos library').click();

    await expectHandoffs(page, [{ type: 'photos', assetId: 'cafe' }]);
  });

  test('Show address on map encodes the address', async ({ page }) => {
    await page.getByTestId('address-chip').click();
    await getButton(page, 'Show address on map').click();

    await expectHandoffs(page, [
      { type: 'url', url: 'https://maps.apple.com/?address=12%20Quay%20Street' },
    ]);
  });

  test('Open link opens a web URL', async ({ page }) => {
    await page.getByTestId('link-chip').click();
    await getButton(page, 'Open link').click();

    await expectHandoffs(page, [
      { type: 'url', url: expect.stringMatching(/^https?:\/\/example\.com\/menu$/) },
    ]);
  });

  test('Open in Maps hands over the coordinates', async ({ page }) => {
    await getButton(page, 'Show location').click();
    await getButton(page, 'Open in Maps').click();

    await expectHandoffs(page, [
      { type: 'url', url: expect.stringMatching(/ll=43\.467450?,-11\.88513/) },
    ]);
  });

  test('a failed hand-off shows a message', async ({ page }) => {
    await page.evaluate(() => (window.wordlightFakes.handoffs.shouldFail = true));

    await getButton(page, 'Open in Photos library').click();

    await expect(getToast(page)).toHaveText('Your photo library could not be opened.');
  });
});

test('a box is positioned relative to the photo, not the viewer', async ({ page }) => {
  const line = { text: 'EXIT', x: 0.5, y: 0.25, w: 0.25, h: 0.5, confidence: 1 };
  await launchScannedApp(page, {
    photos: [createPhoto('sign', 1, [line], { width: 2000, height: 800 })],
  });
  await openResult(page);

  await expect(async () => {
    const frame = await page.getByTestId('photo-frame').boundingBox();
    const box = await page.getByTestId('text-box').boundingBox();
    expect(frame.width / frame.height).toBeCloseTo(2.5, 1);
    expect((box.x - frame.x) / frame.width).toBeCloseTo(line.x, 2);
    expect((box.y - frame.y) / frame.height).toBeCloseTo(line.y, 2);
  }).toPass();
});

test('Call is hidden on a device without telephony', async ({ page }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT], hasTelephony: false });
  await openResult(page);

  await page.getByTestId('phone-chip').click();

  await expect(getButton(getSheet(page), 'Copy')).toBeVisible();
  await expect(getButton(page, 'Call')).toBeHidden();
});

test('the date is shown first where Photos cannot open one photo', async ({ page }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT], canOpenSinglePhoto: false });
  await openResult(page);

  await getButton(page, 'Open in Photos library').click();

  await expect(page.getByRole('alertdialog')).toContainText('7 January 2027, 12:00');
});

test('the results stay visible beside the detail only on a wide screen', async ({ page }, {
  project,
}) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT] });

  await openResult(page);

  await expect(getTiles(page)).toBeVisible({ visible: project.name === 'tablet' });
});
