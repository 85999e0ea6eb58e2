import {
  createPhoto,
  createPhotos,
  shareImage,
  getButton,
  getHeading,
  getSheet,
  getTiles,
  getToolbarButton,
  launchApp,
  launchScannedApp,
  openResult,
  submitQuery,
} from './appActions';
import { expect } from './fixtures';
import { MIXED_PHOTOS, UNREADABLE_PHOTO } from './scenarioPhotos';

/** Each flow visits related screens, and calls `checkScreen(name)` once each has settled. */
export const SCREEN_FLOWS = {
  async onboarding(page, checkScreen) {
    await launchApp(page, { photos: [], access: 'undetermined', accessOnRequest: 'denied' });
    await expect(getButton(page, 'Allow photo access')).toBeVisible();
    await checkScreen('onboarding');
    await getButton(page, 'Allow photo access').click();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await checkScreen('access denied');
  },

  async scanning(page, checkScreen) {
    const photos = [...MIXED_PHOTOS, ...createPhotos(400, () => ['NORTH HARDWARE', 'Total 30.90'])];
    await launchApp(page, { photos, recognitionDelayMs: 400 });
    await expect(getHeading(page, 'No photos scanned yet')).toBeVisible();
    await checkScreen('empty home');
    await getToolbarButton(page, 'Scan').click();
    await checkScreen('scan setup');
    await page.getByRole('radio', { name: 'One album' }).click();
    await checkScreen('album picker');
    await getButton(page, 'Back').click();
    await getButton(page, 'Start').click();
    await expect(page.getByText(/left$/)).toBeVisible();
    await checkScreen('scan progress');
    await getButton(page, 'Pause').click();
    await expect(getHeading(page, 'Paused')).toBeVisible();
    await checkScreen('paused scan');
    await getButton(page, 'Back').click();
    await checkScreen('home during a scan');
  },

  async searching(page, checkScreen) {
    const cloudPhoto = createPhoto('cloud', 6, [], { recognitionError: 'cloud-only' });
    await launchScannedApp(page, { photos: [...MIXED_PHOTOS, UNREADABLE_PHOTO, cloudPhoto] });
    await checkScreen('home with banners');
    await submitQuery(page, 'wi-fi');
    await expect(page.getByText('Exactly as you typed it')).toBeVisible();
    await checkScreen('offered query');
    await submitQuery(page, 'total');
    await expect(page.getByRole('radio', { name: '2025' })).toBeVisible();
    await checkScreen('results');
    await getToolbarButton(page, 'Select').click();
    await getTiles(page).first().click();
    await checkScreen('selection');
    await getToolbarButton(page, 'Create album').click();
    await getSheet(page).getByRole('textbox').fill('Trip');
    await checkScreen('result actions');
    await getButton(getSheet(page), 'Create album').click();
    await expect(getButton(page, 'Add to existing album')).toBeVisible();
    await checkScreen('album conflict');
  },

  async photoDetail(page, checkScreen) {
    await launchScannedApp(page, { photos: MIXED_PHOTOS });
    await submitQuery(page, 'total');
    await openResult(page);
    await checkScreen('photo detail');
    await page.getByTestId('phone-chip').click();
    await checkScreen('detected item');
    await getButton(getSheet(page), 'Close').click();
    await page.getByRole('checkbox', { name: 'Flat white 4.20' }).click();
    await checkScreen('selected line');
    await page.context().setOffline(true);
    await getButton(page, 'Show location').click();
    await expect(page.getByText('The map is not available right now.')).toBeVisible();
    await checkScreen('location');
    await page.context().setOffline(false);
  },

  async extraction(page, checkScreen) {
    await launchApp(page, { photos: MIXED_PHOTOS });
    await shareImage(page, 'cafe');
    await expect(page.getByText('HARBOUR CAFE').last()).toBeVisible();
    await checkScreen('extract text');
  },

  async guide(page, checkScreen) {
    await launchApp(page, { photos: [] });
    await getToolbarButton(page, 'Guide').click();
    await checkScreen('guide');
    await page.getByRole('button', { name: 'Searching' }).click();
    await expect(getHeading(page, 'Combine words')).toBeVisible();
    await checkScreen('guide page');
  },

  async settings(page, checkScreen) {
    const photos = [...MIXED_PHOTOS, UNREADABLE_PHOTO];
    await launchScannedApp(page, { photos, hasSystemSearch: true });
    await getButton(page, 'Settings').click();
    await checkScreen('settings');
    await page.getByRole('button', { name: 'Recognition languages' }).click();
    await page.getByRole('checkbox', { name: 'German' }).click();
    await checkScreen('languages');
    await getButton(page, 'Back').click();
    await page.getByRole('button', { name: 'Failed photos' }).click();
    await checkScreen('failed photos');
    await getButton(page, 'Back').click();
    await page.getByRole('button', { name: 'Clear index' }).click();
    await checkScreen('clear index');
  },
};
