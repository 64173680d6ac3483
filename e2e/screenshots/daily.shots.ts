import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from './capture';
import { openApp, openTab, pressButton } from '../support/app';

function pressRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

function rejectWrites(page: Page, isRejecting: boolean): Promise<unknown> {
  return page.evaluate(`window.fakeServices.keyValue.rejectsWrite = () => ${isRejecting}`);
}

async function updateCheckIn(page: Page, state: string): Promise<void> {
  await pressButton(page, /Update$/);
  await pressRadio(page, state);
  await pressButton(page, 'Save');
}

test('Today and the check-in', async ({ page }) => {
  await openApp(page, { scenarios: ['first-day'] });
  await captureScreen(page, 'daily-today-empty');

  await pressButton(page, 'Check in');
  await captureScreen(page, 'daily-check-in-empty');

  await pressRadio(page, 'Stressed');
  const slider = page.getByRole('slider', { name: 'How strong?' });
  const width = (await slider.boundingBox())?.width ?? 0;
  await slider.click({ position: { x: width * 0.8, y: 22 } });
  await captureScreen(page, 'daily-check-in-filled');

  await rejectWrites(page, true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'daily-check-in-error');

  await rejectWrites(page, false);
  await pressButton(page, 'Save');
  await captureScreen(page, 'daily-today-stressed');

  await updateCheckIn(page, 'At ease');
  await captureScreen(page, 'daily-today-gratitude');
});

test('clearing the intensity', async ({ page }) => {
  await openApp(page, { scenarios: ['first-day'] });
  await pressRadio(page, 'Drained');
  await page.getByRole('slider').click();

  await pressButton(page, 'Clear');

  await captureScreen(page, 'daily-check-in-cleared');
  await expect(page.getByText('Optional')).toBeVisible();
});

test('Today at night, and Support', async ({ page }) => {
  const scenarios = ['checked-in', 'support-in-britain'];
  await openApp(page, { scenarios, time: '2027-01-11T22:10:00Z' });
  await captureScreen(page, 'daily-today-night');

  await pressButton(page, 'Need someone to talk to?');
  await captureScreen(page, 'daily-support');

  await pressButton(page, 'Change region');
  await captureScreen(page, 'daily-support-regions');

  await pressRadio(page, 'United States');
  await page.evaluate('window.fakeServices.links.rejectsOpening = true');
  await pressButton(page, 'Call 988');
  await captureScreen(page, 'daily-support-error');

  await pressButton(page, 'Change region');
  await pressRadio(page, 'Somewhere else');
  await captureScreen(page, 'daily-support-elsewhere');
});

test('Practices after a plan has lapsed', async ({ page }) => {
  await openApp(page, { scenarios: ['custom-patterns', 'expired-entitlement'] });
  await openTab(page, 'Practices');
  await captureScreen(page, 'daily-practices-top');

  await pressRadio(page, 'Trace');
  await captureScreen(page, 'daily-practices-trace');

  await pressRadio(page, 'Grounding');
  await expect(page.getByRole('heading', { name: 'Grounding' })).toBeInViewport();
  await captureScreen(page, 'daily-practices-grounding');

  await page.getByRole('button', { name: 'Delete Evening' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'daily-practices-locked-patterns');

  await pressButton(page, /^Delete Before/);
  await captureScreen(page, 'daily-practices-delete');
});

test('the custom builder', async ({ page }) => {
  await openApp(page, { scenarios: ['custom-patterns', 'premium'] });
  await openTab(page, 'Practices');
  await page.getByRole('button', { name: 'Custom builder' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'daily-practices-patterns');

  await pressButton(page, 'Custom builder');
  await captureScreen(page, 'daily-builder-new');

  await pressButton(page, 'Save');
  await captureScreen(page, 'daily-builder-name-error');

  await page.getByLabel('Name').fill('Quick');
  await page.getByRole('button', { name: 'Decrease Inhale' }).click({ clickCount: 4 });
  await page.getByRole('button', { name: 'Decrease Exhale' }).click({ clickCount: 7 });
  await page.getByText(/dizzy/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'daily-builder-caution');

  await pressButton(page, 'Back');
  await captureScreen(page, 'daily-builder-discard');

  await pressButton(page, 'Discard changes');
  await pressButton(page, /^Edit Before/);
  await rejectWrites(page, true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'daily-builder-edit-error');
});
