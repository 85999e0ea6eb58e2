import { millisecondsInDay } from 'date-fns/constants';

import { expect, openApp } from './fixtures';

export const CURRENT_TIME = Date.UTC(2027, 0, 8, 12);

export function createPhoto(id, ageInDays, lines = [], overrides = {}) {
  return { id, createdAt: CURRENT_TIME - ageInDays * millisecondsInDay, lines, ...overrides };
}

/** Photos `photo-0` to `photo-<count - 1>`, newest first, all from the last day. */
export function createPhotos(count, getLines) {
  return Array.from({ length: count }, (_, index) =>
    createPhoto(`photo-${index}`, (index + 1) / 2000, getLines(index)),
  );
}

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getTiles = (page) => page.getByTestId('result-tile');
export const getToast = (page) => page.getByTestId('toast');
export const getSheet = (page) => page.getByRole('dialog');
export const getDetail = (page) => page.getByTestId('photo-detail');
export const getSearchField = (page) =>
  page.getByRole('textbox', { name: 'Search text in photos' });
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
export const getToolbarButton = (page, name) => getButton(page.getByRole('toolbar'), name);

export function launchApp(page, scenario) {
  return openApp(page, { currentTime: CURRENT_TIME, ...scenario });
}

export async function chooseScope(page, scopeName) {
  await getToolbarButton(page, 'Scan').click();
  await page.getByRole('radio', { name: scopeName }).click();
}

export async function startScan(page, scopeName = 'All photos') {
  await chooseScope(page, scopeName);
  await getButton(page, 'Start').click();
}

export async function waitForScanEnd(page) {
  await expect(getToast(page)).toContainText('scanned');
  await expect(getSearchField(page)).toBeVisible();
}

export async function launchScannedApp(page, scenario) {
  await launchApp(page, scenario);
  await startScan(page);
  await waitForScanEnd(page);
}

export async function submitQuery(page, query) {
  await getSearchField(page).fill(query);
  await getSearchField(page).press('Enter');
}

export async function openResult(page, index = 0) {
  await getTiles(page).nth(index).click();
  await expect(getButton(page, 'Rescan')).toBeVisible();
}

/** Changes a photo as another app would, and notifies the app. */
export function updatePhoto(page, assetId, changes) {
  return page.evaluate(
    (update) => {
      window.wordlightFakes.library.updatePhoto(update.assetId, update.changes);
      window.wordlightFakes.library.emitChange();
    },
    { assetId, changes },
  );
}

export function emitLaunchRequest(page, request) {
  return page.evaluate((value) => window.wordlightFakes.emitLaunchRequest(value), request);
}

/** react-native-web derives `AppState` from the document's visibility. */
export function setAppVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export function getRecognizedAssetIds(page) {
  return page.evaluate(() => window.wordlightFakes.recognizer.recognizedAssetIds);
}

export async function getAlbumAssetIds(page, title) {
  const photos = await page.evaluate(() => window.wordlightFakes.library.getAllPhotos());
  return photos.filter((photo) => photo.albumTitles?.includes(title)).map((photo) => photo.id);
}

export function expectHandoffs(page, expectedRecords) {
  return expect
    .poll(() => page.evaluate(() => window.wordlightFakes.handoffs.records))
    .toEqual(expectedRecords);
}

export async function shareImage(page, assetId) {
  const uri = await page.evaluate((id) => window.wordlightFakes.library.getPhotoUri(id), assetId);
  await emitLaunchRequest(page, { type: 'image', image: { uri, width: 0, height: 0, assetId } });
}

export async function runResultAction(page, actionName, label) {
  await getToolbarButton(page, actionName).click();
  await getSheet(page).getByRole('textbox').fill(label);
  await getButton(getSheet(page), actionName).click();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export function deletePhoto(page, assetId) {
  return page.evaluate((id) => {
    window.wordlightFakes.library.deletePhoto(id);
    window.wordlightFakes.library.emitChange();
  }, assetId);
}
