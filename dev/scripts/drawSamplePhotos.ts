// Renders the HTML scenes in samples/scenes/ to public/samples/. Arguments limit it to those ids.
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { SamplePhotoId } from '../samples/samplePhotos';
import { DOCUMENT_SCENES } from '../samples/scenes/documents';
import { RECEIPT_SCENES } from '../samples/scenes/receipts';
import { SCREEN_SCENES } from '../samples/scenes/screens';
import { SIGN_SCENES } from '../samples/scenes/signs';
import { TEXT_FREE_SCENES } from '../samples/scenes/textFree';
import { TICKET_SCENES } from '../samples/scenes/tickets';
import { getChromiumLaunchOptions } from './chromiumLaunchOptions';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../public/samples');
const STYLESHEET_PATH = path.resolve(__dirname, '../samples/scenes/scene.css');
const JPEG_QUALITY = 78;

const SCENES: Record<SamplePhotoId, string> = {
  ...DOCUMENT_SCENES,
  ...RECEIPT_SCENES,
  ...SCREEN_SCENES,
  ...SIGN_SCENES,
  ...TEXT_FREE_SCENES,
  ...TICKET_SCENES,
};

async function drawSamplePhotos(requestedIds: string[]): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1200, height: 1400 } });
  for (const [id, html] of Object.entries(SCENES)) {
    if (requestedIds.length > 0 && !requestedIds.includes(id)) continue;
    await page.setContent(`<!doctype html>${html}`);
    await page.addStyleTag({ path: STYLESHEET_PATH });
    const outputPath = path.join(OUTPUT_DIRECTORY, `${id}.jpg`);
    await page.locator('main').screenshot({ path: outputPath, quality: JPEG_QUALITY });
  }
  await browser.close();
}

void drawSamplePhotos(process.argv.slice(2));
