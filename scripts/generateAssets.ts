/** Renders the icons and splash images into `assets/` with Chromium. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { ARTWORKS, createSvg } from './artwork';
import { BASE_CONFIG } from '../e2e/support/config';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

async function generateAssets(): Promise<void> {
  const browser = await chromium.launch(BASE_CONFIG.use?.launchOptions);
  const page = await browser.newPage();
  for (const artwork of ARTWORKS) {
    await page.setContent(createSvg(artwork));
    await page
      .locator('svg')
      .screenshot({ path: path.join(OUTPUT_DIRECTORY, artwork.fileName), omitBackground: true });
  }
  await browser.close();
}

void generateAssets();
