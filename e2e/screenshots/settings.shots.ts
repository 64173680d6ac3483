import { type Page, test } from '@playwright/test';

import { captureScreen } from './capture';
import { openApp, pressButton } from '../support/app';

async function pickTime(page: Page, label: 'From' | 'Until', clockTime: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}`));
  await page.getByRole('textbox', { name: label }).fill(clockTime);
}

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).evaluate((element) => element.scrollIntoView());
}

test('onboarding', async ({ page }) => {
  await openApp(page, { scenarios: ['fresh-install', 'notifications-refused'] });
  await captureScreen(page, 'settings-onboarding');

  await page.getByRole('switch', { name: 'Gentle reminders' }).click();
  await page.getByRole('button', { name: 'Open system settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-onboarding-denied');
});

test('settings', async ({ page }) => {
  await openApp(page, { scenarios: ['anchors-on'] });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-top');

  await pressButton(page, /^I’m awake/);
  await captureScreen(page, 'settings-window');
  await pickTime(page, 'From', '22:00');
  await captureScreen(page, 'settings-window-refused');
  await pickTime(page, 'Until', '06:00');
  await captureScreen(page, 'settings-window-overnight');
  await pickTime(page, 'Until', '23:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-short-window');

  await scrollToText(page, /^Display$/);
  await captureScreen(page, 'settings-middle');
  await scrollToText(page, /^Underfoot is a wellness app/);
  await captureScreen(page, 'settings-bottom');
});

test('anchors that cannot arrive', async ({ page }) => {
  await openApp(page, { scenarios: ['anchors-six-a-day', 'anchors-on'] });
  await pressButton(page, 'Settings');
  await page.evaluate(() => (window.fakeServices.notifications.rejectsScheduling = true));
  await captureScreen(page, 'settings-lapsed');
  await pressButton(page, 'Decrease anchors per day');
  await scrollToText(page, /^Reminders$/);
  await captureScreen(page, 'settings-scheduling-error');

  await page.evaluate(() => {
    const { notifications, appState } = window.fakeServices;
    notifications.permission = 'blocked';
    appState.setStatus('background');
    appState.setStatus('active');
  });
  await captureScreen(page, 'settings-denied');
});
