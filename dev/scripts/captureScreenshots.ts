import { test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'docs/images';
const SETTLE_TIME_MS = 1000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.jpg`, quality: 85 });
}

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

async function submitQuery(page: Page, query: string): Promise<void> {
  await page.getByTestId('search-field').fill(query);
  await page.keyboard.press('Enter');
}

test.use({ deviceScaleFactor: 1.5 });

test('README screenshots', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Allow photo access');
  await clickButton(page, 'Scan');
  await page.getByRole('radio', { name: 'All photos' }).click();
  await saveScreenshot(page, 'scan');
  await clickButton(page, 'Start');
  await page.getByTestId('toast').waitFor();
  await page.getByTestId('toast').waitFor({ state: 'hidden' });

  await submitQuery(page, 'total');
  await saveScreenshot(page, 'search');
  await page.getByTestId('result-tile').first().click();
  await saveScreenshot(page, 'detail');

  await clickButton(page, 'Back');
  await page.emulateMedia({ colorScheme: 'dark' });
  await submitQuery(page, 'receipt');
  await clickButton(page, 'Create album');
  await saveScreenshot(page, 'album');
});
