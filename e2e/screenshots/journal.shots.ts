import { type Page, test } from '@playwright/test';

import { captureScreen } from './capture';
import { openApp, pressButton } from '../support/app';

const TYPED_TEXT = 'The walk home was cold and quiet, and for once I didn’t reach for my phone.';

async function openJournal(page: Page, ...scenarios: string[]): Promise<void> {
  await openApp(page, { scenarios });
  await pressButton(page, 'Journal');
}

function rejectEntryReads(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.fakeServices.keyValue.rejectsRead = (key) => key.startsWith('journal:');
  });
}

test('first entry, by voice', async ({ page }) => {
  await openJournal(page, 'server-speech');
  await captureScreen(page, 'journal-empty');
  await pressButton(page, 'New entry');
  await captureScreen(page, 'journal-editor-blank');
  await page.getByRole('radio', { name: 'Gratitude' }).click();
  await page.getByLabel('Entry text').fill(TYPED_TEXT);
  await pressButton(page, 'Microphone');
  await captureScreen(page, 'journal-voice-notice');
  await pressButton(page, 'Use voice');
  await page.getByText('came down a little.').last().waitFor();
  await captureScreen(page, 'journal-voice-listening');
  await page.evaluate(() => window.fakeServices.speech.emitError('unavailable'));
  await captureScreen(page, 'journal-voice-failed');
  await page.evaluate(() => {
    window.fakeServices.keyValue.rejectsWrite = (key) => key.startsWith('journal:');
  });
  await pressButton(page, 'Save');
  await captureScreen(page, 'journal-editor-save-failed');
});

test('list, search and editing', async ({ page }) => {
  await openJournal(page, 'six-week-history');
  await captureScreen(page, 'journal-list');
  await page.getByLabel('Search entries').fill('cafe zoe');
  await captureScreen(page, 'journal-search');
  await page.getByLabel('Search entries').fill('volcano');
  await captureScreen(page, 'journal-search-empty');
  await pressButton(page, 'Show all entries');
  await page.getByText('Chest was tight').first().click();
  await captureScreen(page, 'journal-editor-entry');
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'journal-editor-delete');
  await pressButton(page, 'Keep it');
  await page.getByLabel('Entry text').fill(TYPED_TEXT.padEnd(5120, ` ${TYPED_TEXT}`));
  await captureScreen(page, 'journal-editor-too-long');
});

test('draft, denied microphone and read failures', async ({ page }) => {
  await openJournal(page, 'six-week-history', 'journal-draft', 'microphone-denied');
  await captureScreen(page, 'journal-list-draft');
  await pressButton(page, 'Continue draft');
  await captureScreen(page, 'journal-editor-draft-denied');
  await pressButton(page, 'Discard draft');
  await captureScreen(page, 'journal-editor-discard');
  await pressButton(page, 'Discard');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Close');
  await rejectEntryReads(page);
  await page.getByText('Chest was tight').first().click();
  await captureScreen(page, 'journal-editor-unreadable');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Gratitude' }).click();
  await captureScreen(page, 'journal-list-unreadable');
  await page.evaluate(() => {
    window.fakeServices.keyValue.getAllKeys = () => Promise.reject(new Error('listing rejected'));
  });
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'journal-list-failed');
});

test('lock and a long search', async ({ page }) => {
  await openJournal(page, 'ten-year-history', 'journal-locked');
  await captureScreen(page, 'journal-locked');
  await page.evaluate(() => {
    const { deviceAuth, keyValue } = window.fakeServices;
    const { getItem } = keyValue;
    deviceAuth.result = 'passed';
    // Reads of older entries never settle, which holds the search at its progress state.
    keyValue.getItem = (key) =>
      key.startsWith('journal:2022') ? new Promise(() => {}) : getItem(key);
  });
  await pressButton(page, 'Unlock');
  await page.getByLabel('Search entries').fill('volcano');
  await page.getByText(/Searched 1,4/).waitFor();
  await captureScreen(page, 'journal-search-progress');
});
