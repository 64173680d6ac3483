import { expect, type Page, test } from '@playwright/test';

import { openApp, openTab, pressButton } from './support/app';

const MOVE_INTERVAL_MS = 200;

async function moveToDot(page: Page): Promise<void> {
  const box = await page.getByTestId('trace-dot').boundingBox();
  if (!box) throw new Error('trace-dot is not visible');
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
}

/** Begins on a paused clock, with the pointer down on the dot. */
async function touchDot(page: Page): Promise<void> {
  await openApp(page, { scenarios: ['first-day'] });
  await openTab(page, 'Practices');
  await pressButton(page, /^Trace a square/);
  await page.clock.pauseAt('2027-01-11T14:20:00Z');
  await pressButton(page, 'Begin');
  await page.clock.runFor(MOVE_INTERVAL_MS);
  await moveToDot(page);
  await page.mouse.down();
}

test('a pointer that follows the dot around a corner never loses it', async ({ page }) => {
  await touchDot(page);

  for (let elapsedMs = 0; elapsedMs < 6000; elapsedMs += MOVE_INTERVAL_MS) {
    await page.clock.runFor(MOVE_INTERVAL_MS);
    await moveToDot(page);
    await expect(page.getByText('Keep your finger on the dot')).toBeVisible();
  }

  await expect(page.getByTestId('phase-label')).toHaveText('Hold');
});

test('a pointer that stays behind is told to find the dot', async ({ page }) => {
  await touchDot(page);

  await page.clock.runFor(2500);

  await expect(page.getByText('Find the dot')).toBeVisible();
});
