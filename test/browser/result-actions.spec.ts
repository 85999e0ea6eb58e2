import {
  createPhoto,
  createPhotos,
  getAlbumAssetIds,
  getButton,
  getCenter,
  getHeading,
  getSearchField,
  getSheet,
  getTiles,
  getToast,
  getToolbarButton,
  launchScannedApp,
  runResultAction,
  submitQuery,
} from './support/appActions';
import { expect, test } from './support/fixtures';

const RECEIPTS = createPhotos(5, (index) => [`Receipt ${index}`]);
const RECEIPT_IDS = RECEIPTS.map((photo) => photo.id);
const CLOSE_MATCH = createPhoto('close', 2, ['Salesreceipt'], { albumTitles: ['Taxes'] });

async function searchReceipts(page, scenario = {}) {
  await launchScannedApp(page, { photos: [...RECEIPTS, CLOSE_MATCH], ...scenario });
  await submitQuery(page, 'receipt');
  await expect(getHeading(page, 'Close matches')).toBeVisible();
}

function getKeywords(page) {
  return page.evaluate(() =>
    window.wordlightFakes.library.getAllPhotos().map((photo) => photo.keywords ?? []),
  );
}

test.describe('with five matches and a close match', () => {
  test.beforeEach(({ page }) => searchReceipts(page));

  test('the album name defaults to the query', async ({ page }) => {
    await getToolbarButton(page, 'Create album').click();

    await expect(page.getByRole('textbox', { name: 'Album name' })).toHaveValue('receipt');
  });

  test('Escape closes the sheet and keeps the selection', async ({ page }) => {
    await getToolbarButton(page, 'Select').press('Enter');
    await getTiles(page).first().press('Enter');
    await getToolbarButton(page, 'Add keyword').press('Enter');
    await expect(getSheet(page)).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(getSheet(page)).toBeHidden();
    await expect(getHeading(page, '1 selected')).toBeVisible();
  });

  test('an action on all results leaves out close matches', async ({ page }) => {
    await runResultAction(page, 'Create album', 'Receipts');

    await expect(getToast(page)).toHaveText('5 added');
    expect(await getAlbumAssetIds(page, 'Receipts')).toEqual(RECEIPT_IDS);
  });

  test('a keyword is added to exactly the selected photos', async ({ page }) => {
    await getToolbarButton(page, 'Select').click();
    await getTiles(page).filter({ hasText: 'Receipt 1' }).click();
    await getTiles(page).filter({ hasText: 'Salesreceipt' }).click();

    await runResultAction(page, 'Add keyword', 'Tax');

    await expect(getToast(page)).toHaveText('2 added');
    expect(await getKeywords(page)).toEqual([[], ['Tax'], [], [], [], ['Tax']]);
  });

  test('Select all selects the matches', async ({ page }) => {
    await getToolbarButton(page, 'Select').click();

    await getButton(page, 'Select all').click();

    await expect(getHeading(page, '5 selected')).toBeVisible();
  });

  test('a long press and a drag select a run of tiles', async ({ page }) => {
    const start = await getCenter(getTiles(page).filter({ hasText: 'Receipt 1' }));
    const end = await getCenter(getTiles(page).filter({ hasText: 'Receipt 4' }));

    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await expect(getHeading(page, '1 selected')).toBeVisible();
    // The drag activates shortly after the long press.
    await page.waitForTimeout(300);
    await page.mouse.move(end.x, end.y, { steps: 8 });
    await page.mouse.up();

    await expect(getHeading(page, '4 selected')).toBeVisible();
    await expect(getTiles(page).filter({ hasText: 'Receipt 0' })).toHaveAttribute(
      'aria-pressed',
      'false',
    );
  });

  test('a keyword of 65 characters is refused and stays in the field', async ({ page }) => {
    await runResultAction(page, 'Add keyword', 'k'.repeat(65));

    await expect(getSheet(page).getByRole('alert')).toContainText('64');
    await expect(getSheet(page).getByRole('textbox')).toHaveValue('k'.repeat(65));
  });

  test('an existing name can add to that album', async ({ page }) => {
    await runResultAction(page, 'Create album', 'Taxes');

    await getButton(page, 'Add to existing album').click();

    await expect.poll(() => getAlbumAssetIds(page, 'Taxes')).toEqual([...RECEIPT_IDS, 'close']);
  });

  test('an existing name can create an album with the suffix 2', async ({ page }) => {
    await runResultAction(page, 'Create album', 'Taxes');

    await getButton(page, 'Create “Taxes 2”').click();

    await expect.poll(() => getAlbumAssetIds(page, 'Taxes 2')).toEqual(RECEIPT_IDS);
  });
});

test('a refused keyword shows the failed count and its reason', async ({ page }) => {
  const readOnlyPhoto = createPhoto('read-only', 1, ['Receipt'], { isReadOnly: true });
  await searchReceipts(page, { photos: [...RECEIPTS, readOnlyPhoto, CLOSE_MATCH] });

  await runResultAction(page, 'Add keyword', 'Tax');

  await expect(getSheet(page).getByRole('alert')).toHaveText('5 added, 1 failed');
  await expect(getSheet(page)).toContainText('The photo library refused the change.');
});

test('a device without keywords offers an album', async ({ page }) => {
  await searchReceipts(page, { capabilities: { keywords: 'unsupported', albums: 'references' } });
  await getToolbarButton(page, 'Add keyword').click();

  await getButton(page, 'Create an album instead').click();

  await expect(page.getByRole('textbox', { name: 'Album name' })).toBeVisible();
});

for (const [actionName, expectedNote] of [
  ['Add keyword', 'Many gallery apps ignore keywords'],
  ['Create album', 'a folder of copies'],
]) {
  test(`${actionName} explains its effect on files before the user confirms`, async ({ page }) => {
    await searchReceipts(page, { capabilities: { keywords: 'file', albums: 'copies' } });

    await getToolbarButton(page, actionName).click();

    await expect(getSheet(page)).toContainText(expectedNote);
  });
}

test('an action that is opened right after typing uses the typed query', async ({ page }) => {
  await launchScannedApp(page, { photos: RECEIPTS });

  await getSearchField(page).fill('receipt 3');
  await getToolbarButton(page, 'Create album').dispatchEvent('click');

  await expect(getHeading(page, '1 photo')).toBeVisible();
});

test('with an empty field an action asks for a selection', async ({ page }) => {
  await launchScannedApp(page, { photos: RECEIPTS });

  await getToolbarButton(page, 'Create album').click();

  await expect(getToast(page)).toHaveText('Select photos first');
  await expect(getHeading(page, '0 selected')).toBeVisible();
});
