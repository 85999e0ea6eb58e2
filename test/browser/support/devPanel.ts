import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { getButton } from './appActions';
import { expect } from './fixtures';

/**
 * "Walnut bookcase" over "(202) 555-0142". Its EXIF has orientation 6, the date 21 June 2023
 * and the coordinates 12.5 S, 45.25 W.
 */
export const SIDEWAYS_LABEL_PATH = path.join(__dirname, 'images/sideways-label.jpg');

/** 600 by 9,000 pixels, with one line at the top, one in the middle and one at the bottom. */
export const TALL_SCREENSHOT_PATH = path.join(__dirname, 'images/tall-screenshot.png');

export function getPanel(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Dev panel' });
}

export async function openWithSamples(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Allow photo access').click();
}

/** Saved settings make the first launch skip the sample photos, which keeps a scan short. */
export async function openWithoutSamples(page: Page): Promise<void> {
  await page.addInitScript(() => {
    localStorage['wordlight-device'] ??= JSON.stringify({ state: { isInitialized: true } });
  });
  await page.goto('/');
  await getButton(page, 'Allow photo access').click();
}

export async function addPhoto(
  page: Page,
  file: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  await page.getByLabel('Add photos').setInputFiles(file);
  await expect(getPanel(page)).toContainText('Files imported: 1');
}

export async function scanPhotos(page: Page, scopeName = 'All photos'): Promise<void> {
  await getButton(page, 'Scan').last().click();
  await page.getByRole('radio', { name: scopeName }).click();
  await getButton(page, 'Start').click();
  await expect(page.getByText(/scanned, \d+ with text/)).toBeVisible({ timeout: 50_000 });
}
