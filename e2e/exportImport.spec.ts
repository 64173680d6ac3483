import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { openApp, pressButton } from './support/app';

const FIXTURE_PATH = path.join(__dirname, '../src/__tests__/fixtures/export-format-1.json');

test('a picked export is downloaded again with the same records', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'I understand');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Your data/);

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import data/);
  await (await fileChooser).setFiles(FIXTURE_PATH);
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export data/);

  const exported = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  const { sessions, checkIns, journalEntries } = JSON.parse(readFileSync(FIXTURE_PATH, 'utf8'));
  expect(exported).toMatchObject({ sessions, checkIns, journalEntries });
});
