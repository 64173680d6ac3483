import { type Page, test } from '@playwright/test';

import { captureScreen } from './capture';
import { openApp, pressButton } from '../support/app';

async function openDataScreen(page: Page, scenarios: string[]): Promise<void> {
  await openApp(page, { scenarios });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Your data/);
}

/** Delays each read, as a phone's storage does, so that progress stays on the screen. */
function delayReads(page: Page, delayMs: number): Promise<void> {
  return page.evaluate((timeoutMs) => {
    const { keyValue } = window.fakeServices;
    keyValue.getItem = async (key) => {
      await new Promise((resolve) => setTimeout(resolve, timeoutMs));
      return keyValue.values.get(key) ?? null;
    };
  }, delayMs);
}

test('data import', async ({ page }) => {
  await openDataScreen(page, ['six-week-history', 'export-to-import']);
  await captureScreen(page, 'data-overview');

  await pressButton(page, /^Import data/);
  await captureScreen(page, 'data-import-review');

  await delayReads(page, 100);
  await pressButton(page, 'Import');
  await page.waitForTimeout(1500);
  await captureScreen(page, 'data-import-progress');

  await delayReads(page, 0);
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await captureScreen(page, 'data-import-complete');
  await pressButton(page, 'Done');

  await delayReads(page, 200);
  await pressButton(page, /^Export data/);
  await page.waitForTimeout(1500);
  await captureScreen(page, 'data-export-progress');
});

test('data problems and deletion', async ({ page }) => {
  await openDataScreen(page, ['first-day']);
  await captureScreen(page, 'data-first-day');

  await page.evaluate(() => {
    window.fakeServices.files.fileToPick = { fileName: 'export.json', text: '{"format": "und' };
  });
  await pressButton(page, /^Import data/);
  await captureScreen(page, 'data-import-rejected');
  await pressButton(page, 'OK');

  await page.evaluate(() => {
    window.fakeServices.keyValue.rejectsRead = (key) => key === 'patterns';
    window.fakeServices.keyValue.rejectsWrite = () => true;
  });
  await pressButton(page, /^Export data/);
  await captureScreen(page, 'data-export-incomplete');
  await pressButton(page, 'OK');

  await pressButton(page, 'Back');
  await pressButton(page, /^Your data/);
  await captureScreen(page, 'data-unreadable');

  await pressButton(page, /^Delete all data/);
  await captureScreen(page, 'data-delete-confirmation');

  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'data-delete-failed');
});

test('data behind the journal lock', async ({ page }) => {
  await openDataScreen(page, ['first-day', 'export-to-import', 'journal-locked']);
  await pressButton(page, /^Import data/);
  await pressButton(page, 'Import');
  await captureScreen(page, 'data-import-locked');
  await pressButton(page, 'OK');

  await pressButton(page, /^Delete all data/);
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'data-delete-locked');
});
