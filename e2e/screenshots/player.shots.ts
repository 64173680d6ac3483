import { type Page, test } from '@playwright/test';

import { captureScreen } from './capture';
import { openApp, openTab, pressButton } from '../support/app';

async function openExercise(page: Page, title: RegExp, scenarios = ['premium']): Promise<void> {
  await openApp(page, { scenarios });
  await openTab(page, 'Practices');
  await page.getByRole('button', { name: title }).first().click();
}

test('SOS and its summary', async ({ page }) => {
  await openApp(page, { scenarios: ['first-day'] });
  await page.getByTestId('sos-button').click();
  await page.clock.fastForward(28_500);
  await captureScreen(page, 'player-sos');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'player-sos-paused');
  await pressButton(page, 'Resume');
  await page.clock.fastForward(180_000);
  await captureScreen(page, 'player-summary');
  await page.getByRole('radio', { name: 'Stressed' }).click();
  await captureScreen(page, 'player-summary-stressed');
});

test('a short session that cannot be saved, at night with Reduce Motion', async ({ page }) => {
  await openApp(page, {
    scenarios: ['reduce-motion', 'unwritable-sessions'],
    time: '2027-01-11T22:30:00Z',
  });
  await page.getByTestId('sos-button').click();
  await page.clock.fastForward(13_000);
  await captureScreen(page, 'player-night-reduce-motion');
  await pressButton(page, 'End');
  await captureScreen(page, 'player-summary-save-failed');
});

test('a notice over the player', async ({ page }) => {
  await openApp(page, { scenarios: ['failing-audio'] });
  await page.getByTestId('sos-button').click();
  await page.getByRole('switch', { name: 'Sound' }).click();
  await page.getByText(/^Sound isn’t available/).waitFor();
  await captureScreen(page, 'player-notice');
});

test('the crash fallback', async ({ page }) => {
  await openApp(page, { scenarios: ['crashing-settings'] });
  await pressButton(page, 'Settings');
  await page.getByText('Something went wrong on our side').waitFor();
  await captureScreen(page, 'player-crash-fallback');
});

test('ready and running breath', async ({ page }) => {
  await openExercise(page, /^Box breathing/);
  await captureScreen(page, 'player-ready');
  await pressButton(page, 'Begin');
  await page.clock.fastForward(28_000);
  await captureScreen(page, 'player-breath-empty');
});

for (const shape of ['square', 'triangle', 'circle']) {
  test(`trace a ${shape}`, async ({ page }) => {
    await openExercise(page, new RegExp(`^Trace a ${shape}`));
    await pressButton(page, 'Begin');
    await page.clock.fastForward(3500);
    if (shape === 'circle') await page.getByTestId('trace-stage').click();
    await page.clock.fastForward(1100);
    await captureScreen(page, `player-trace-${shape}`);
  });
}

test('bilateral taps', async ({ page }) => {
  await openExercise(page, /^Bilateral taps/);
  await captureScreen(page, 'player-bilateral-ready');
  await pressButton(page, 'Begin');
  await page.clock.fastForward(5500);
  await captureScreen(page, 'player-bilateral');
  await page.clock.fastForward(19_000);
  await captureScreen(page, 'player-bilateral-breath');
});

test('muscle relaxation', async ({ page }) => {
  await openExercise(page, /^Muscle relaxation/);
  await captureScreen(page, 'player-steps-ready');
  await pressButton(page, 'Begin');
  await page.clock.fastForward(20_000);
  await captureScreen(page, 'player-steps-muscle');
});

test('body scan', async ({ page }) => {
  await openExercise(page, /^Body scan/);
  await pressButton(page, 'Begin');
  await page.clock.fastForward(112_000);
  await pressButton(page, 'Pause');
  await captureScreen(page, 'player-steps-scan-paused');
});

test('four elements', async ({ page }) => {
  await openExercise(page, /^Four elements/);
  await pressButton(page, 'Begin');
  for (const element of ['earth', 'air', 'water', 'fire']) {
    await captureScreen(page, `player-steps-${element}`);
    await pressButton(page, /Next|Finish/);
  }
});

test('5-4-3-2-1', async ({ page }) => {
  await openExercise(page, /^5–4–3–2–1/);
  await pressButton(page, 'Begin');
  await captureScreen(page, 'player-steps-senses');
  await pressButton(page, /^Next/);
  await page.getByRole('textbox').nth(0).fill('My sleeve');
  await page.getByRole('textbox').nth(1).fill('The cold table');
  await captureScreen(page, 'player-steps-senses-typing');
  await page.clock.fastForward(70_000);
  await pressButton(page, 'End');
  await captureScreen(page, 'player-summary-senses');
});
