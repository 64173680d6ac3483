import { expect, type Page, test } from '@playwright/test';

import { openApp, openTab, pressButton } from './support/app';

async function startSosOffline(page: Page): Promise<void> {
  await openApp(page);
  await page.context().setOffline(true);
  await pressButton(page, 'I understand');
  await page.getByTestId('sos-button').click();
  await page.getByTestId('phase-label').waitFor();
}

test('a fresh install plays SOS with haptics offline, and Journey counts it', async ({ page }) => {
  await startSosOffline(page);
  await expect(page.getByRole('heading', { name: 'Physiological sigh' })).toBeVisible();
  expect(await page.evaluate(() => window.fakeServices.haptics.events.length)).toBeGreaterThan(0);

  await page.clock.fastForward(31_000);
  await page.getByTestId('end-session').click();
  await pressButton(page, 'Done');
  await openTab(page, 'Journey');

  await expect(page.getByTestId('total-sessions')).toHaveText('1');
});

test('a session that a reload interrupts is saved at the next launch', async ({ page }) => {
  await startSosOffline(page);
  await page.clock.fastForward(41_000);
  await pressButton(page, 'Pause');
  await page.context().setOffline(false);

  await page.reload();
  await openTab(page, 'Journey');

  await expect(page.getByTestId('total-sessions')).toHaveText('1');
});
