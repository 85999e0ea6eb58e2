import {
  chooseScope,
  createPhoto,
  createPhotos,
  CURRENT_TIME,
  expectHandoffs,
  getAlbumAssetIds,
  getButton,
  getHeading,
  getRecognizedAssetIds,
  getSearchField,
  getTiles,
  getToast,
  launchApp,
  launchScannedApp,
  openResult,
  runResultAction,
  startScan,
  submitQuery,
  updatePhoto,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { CAFE_RECEIPT, MIXED_PHOTOS } from './support/scenarioPhotos';

const TEN_RECENT_PHOTOS = createPhotos(10, (index) => (index < 3 ? [`Note ${index}`] : []));
const RECEIPT_PHOTOS = [
  createPhoto('both', 1, ['receipt total']),
  createPhoto('one', 2, ['receipt']),
];

test('1. a fresh install shows the empty state and a Scan button', async ({ page }) => {
  await launchApp(page, { photos: TEN_RECENT_PHOTOS, access: 'undetermined' });

  await getButton(page, 'Allow photo access').click();

  await expect(getHeading(page, 'No photos scanned yet')).toBeVisible();
  // One in the empty state and one in the toolbar.
  await expect(getButton(page, 'Scan')).toHaveCount(2);
});

test('2. a scan of the last 7 days reaches 10/10 and reports its counts', async ({ page }) => {
  const photos = [
    ...TEN_RECENT_PHOTOS,
    createPhoto('old', 8, ['Old']),
    createPhoto('video', 1, ['Video'], { isVideo: true }),
  ];
  await launchApp(page, { photos, recognitionDelayMs: 200 });

  await Promise.all([
    // Polls on every frame, because the full count is shown only briefly.
    page.waitForFunction(() => document.body.innerText.includes('10/10')),
    startScan(page, 'Last 7 days'),
  ]);

  await expect(getToast(page)).toHaveText('10 photos scanned, 3 with text');
  await expect(page.getByText('10 of 11 photos scanned')).toBeVisible();
});

test('3. a second scan of the same scope reads nothing', async ({ page }) => {
  await launchScannedApp(page, { photos: TEN_RECENT_PHOTOS });

  await chooseScope(page, 'Last 7 days');
  await expect(page.getByTestId('stat-tile')).toHaveText([
    '10in this scope',
    '0still need scanning',
  ]);
  await getButton(page, 'Start').click();

  await expect(getToast(page)).toHaveText('0 photos scanned, 0 with text');
  await expect(getSearchField(page)).toBeVisible();
  expect(await getRecognizedAssetIds(page)).toHaveLength(10);
});

test('4. receipt+total finds only the photo with both words', async ({ page }) => {
  await launchScannedApp(page, { photos: RECEIPT_PHOTOS });

  await getSearchField(page).pressSequentially('receipt+total');

  await expect(getTiles(page)).toHaveText(['receipt total']);
});

test('5. receipt-total finds only the photo without the second word', async ({ page }) => {
  await launchScannedApp(page, { photos: RECEIPT_PHOTOS });

  await getSearchField(page).pressSequentially('receipt-total');

  await expect(getTiles(page)).toHaveText(['receipt']);
});

test('6. invoice|ticket finds photos with either word', async ({ page }) => {
  const words = ['invoice', 'menu', 'ticket'];
  await launchScannedApp(page, { photos: createPhotos(3, (index) => [words[index]]) });

  await getSearchField(page).pressSequentially('invoice|ticket');

  await expect(getTiles(page)).toHaveText(['invoice', 'ticket']);
});

test('7. Call on a phone chip opens the dialer with that number', async ({ page }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT] });
  await openResult(page);

  await page.getByTestId('phone-chip').click();
  await getButton(page, 'Call').click();

  await expectHandoffs(page, [{ type: 'url', url: 'tel:2025550142' }]);
});

test('8. Create album adds all 4 results', async ({ page }) => {
  await launchScannedApp(page, {
    photos: createPhotos(6, (index) => [index < 4 ? 'receipt' : 'menu']),
  });
  await submitQuery(page, 'receipt');
  await expect(getTiles(page)).toHaveCount(4);

  await runResultAction(page, 'Create album', 'Receipts');

  await expect(getToast(page)).toHaveText('4 added');
  expect(await getAlbumAssetIds(page, 'Receipts')).toEqual([
    'photo-0',
    'photo-1',
    'photo-2',
    'photo-3',
  ]);
});

test('9. an edited photo is rescanned and its new text is searchable', async ({ page }) => {
  await launchScannedApp(page, { photos: RECEIPT_PHOTOS });
  await updatePhoto(page, 'one', { lines: ['refund'], modifiedAt: CURRENT_TIME });

  await startScan(page, 'Last 7 days');
  await expect(getToast(page)).toHaveText('1 photo scanned, 1 with text');
  await submitQuery(page, 'refund');

  await expect(getTiles(page)).toHaveText(['refund']);
});

test('10. Show location appears only for a photo with coordinates', async ({ page }) => {
  await launchScannedApp(page, { photos: [CAFE_RECEIPT, createPhoto('note', 2, ['Note'])] });

  await openResult(page, 0);
  await expect(getButton(page, 'Show location')).toBeVisible();
  await getButton(page, 'Back').click();
  await openResult(page, 1);
  await expect(getButton(page, 'Show location')).toBeHidden();
});

test.describe('11. offline', () => {
  test.beforeEach(async ({ page, context }) => {
    await launchScannedApp(page, { photos: MIXED_PHOTOS });
    await context.setOffline(true);
    await submitQuery(page, 'harbour');
    await expect(getTiles(page)).toHaveCount(1);
    await openResult(page);
  });

  test('a search result can be copied', async ({ page }) => {
    await getButton(page, 'Copy all').click();

    await expectHandoffs(page, [{ type: 'copy', text: CAFE_RECEIPT.lines.join('\n') }]);
  });

  test('the Location view shows the coordinates and the hand-off button', async ({ page }) => {
    await getButton(page, 'Show location').click();

    await expect(page.getByText('The map is not available right now.')).toBeVisible();
    await expect(page.getByText('43.46745° N, 11.88513° W')).toBeVisible();
    await expect(getButton(page, 'Open in Maps')).toBeVisible();
  });
});

test('12. denied access leaves Open Settings as the only action', async ({ page }) => {
  await launchApp(page, {
    photos: TEN_RECENT_PHOTOS,
    access: 'undetermined',
    accessOnRequest: 'denied',
  });

  await getButton(page, 'Allow photo access').click();
  await getButton(page, 'Open Settings').click();

  await expect(page.getByRole('button')).toHaveText(['Open Settings']);
  await expectHandoffs(page, [{ type: 'settings' }]);
});
