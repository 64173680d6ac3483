import { type Page, test } from '@playwright/test';

import { captureScreen } from './capture';
import type { Outage } from '../../dev/outage';
import { openApp, openTab, pressButton } from '../support/app';

const EMAIL = 'ada@example.com';

async function openPaywall(page: Page, scenarios: string[]): Promise<void> {
  await openApp(page, { scenarios });
  await openTab(page, 'Practices');
  await pressButton(page, /^Coherence/);
}

function setServerOutage(page: Page, outage: Outage | null): Promise<void> {
  return page.evaluate((value) => void (window.fakeServices.server.outage = value), outage);
}

async function captureAccountSection(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name: 'Account', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name);
}

test('paywall and sign-in', async ({ page }) => {
  await openPaywall(page, ['first-day']);
  await captureScreen(page, 'account-paywall');
  await page.getByRole('link', { name: 'Terms of use' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-paywall-plans');

  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'account-sign-in-email');
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.fill('ada@example');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'account-sign-in-invalid-email');
  await emailField.fill(EMAIL);
  await setServerOutage(page, 'offline');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'account-sign-in-offline');

  await setServerOutage(page, null);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.fill('481');
  await captureScreen(page, 'account-sign-in-code');
  await page.clock.fastForward(31_000);
  await codeField.fill('048151');
  await captureScreen(page, 'account-sign-in-wrong-code');

  const code = await page.evaluate((email) => window.fakeServices.auth.codes.get(email), EMAIL);
  await codeField.fill(code ?? '');
  await page.getByText('Everything is unlocked.').waitFor();
  await captureScreen(page, 'account-paywall-success');
});

test('paywall while the store fails', async ({ page }) => {
  await openPaywall(page, ['signed-in', 'store-offline']);
  await page.getByRole('link', { name: 'Terms of use' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-paywall-error');

  await page.evaluate(() => void (window.fakeServices.billing.outage = 'timeout'));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'account-paywall-loading');

  await page.clock.fastForward(10_000);
  await page.evaluate(() => void (window.fakeServices.billing.outage = null));
  await pressButton(page, 'Try again');
  await setServerOutage(page, 'offline');
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'account-paywall-purchase-failed');
});

test('paywall without plans', async ({ page }) => {
  await openPaywall(page, ['signed-in', 'no-plans']);
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'account-paywall-no-plans');
});

test('account settings', async ({ page }) => {
  await openApp(page, { scenarios: ['subscriber'] });
  await pressButton(page, 'Settings');
  await captureAccountSection(page, 'account-settings-subscriber');

  await setServerOutage(page, 'offline');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'account-settings-delete-failed');
  await pressButton(page, 'Cancel');

  await setServerOutage(page, null);
  await page.evaluate(() => void (window.fakeServices.server.tokenUserId = null));
  await pressButton(page, 'Restore purchases');
  await captureAccountSection(page, 'account-settings-expired');

  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'account-settings-sign-out');
  await pressButton(page, 'Yes, sign out');
  await captureAccountSection(page, 'account-settings-signed-out');
});
