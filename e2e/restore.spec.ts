/** Sign-in and the entitlement against the real server, PostgreSQL and SMTP. */
import { expect, type Locator, type Page, test } from '@playwright/test';

import { openTab, pressButton } from './support/app';
import { type Mailbox, startMailbox } from './support/mailbox';
import { startServer, type TestServer } from './support/server';

/** The server sends an address at most one code in this time. */
const CODE_INTERVAL_MS = 30_000;

let mailbox: Mailbox;
let server: TestServer;

test.describe.configure({ mode: 'default', timeout: 240_000 });

test.beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startServer(mailbox.port);
  await server.ready;
});

test.afterAll(async () => {
  await server.stop();
  await mailbox.close();
});

/** Each browser context starts with empty storage, as a new installation does. */
async function installApp(page: Page): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ server: server.url })}`);
  await page.getByRole('button', { name: 'I understand' }).click({ timeout: 90_000 });
}

async function signIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(mailbox.takeCode());
  await codeField.waitFor({ state: 'detached' });
}

async function subscribe(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Free plan/);
  await pressButton(page, 'Subscribe');
  await signIn(page, email);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Back');
}

function getPremiumExercise(page: Page): Locator {
  return page.getByRole('button', { name: /^Body scan/ });
}

test('a subscriber who reinstalls signs in and restores premium', async ({ page, browser }) => {
  await installApp(page);
  await subscribe(page, 'ada@example.com');
  const nextCodeAtMs = Date.now() + CODE_INTERVAL_MS;
  await page.close();

  const newPage = await browser.newPage();
  await installApp(newPage);
  await openTab(newPage, 'Practices');
  await expect(getPremiumExercise(newPage)).toHaveAccessibleName(/, locked$/);
  await newPage.waitForTimeout(Math.max(0, nextCodeAtMs - Date.now()));
  await pressButton(newPage, 'Settings');
  await pressButton(newPage, /^Sign in/);
  await signIn(newPage, ' Ada@Example.com');
  await pressButton(newPage, 'Restore purchases');

  await expect(newPage.getByText('Premium is restored.')).toBeVisible();
  await pressButton(newPage, 'Back');
  await expect(getPremiumExercise(newPage)).not.toHaveAccessibleName(/, locked$/);
  await newPage.close();
});

test('a revocation locks premium while the app is open', async ({ page }) => {
  await installApp(page);
  await subscribe(page, 'grace@example.com');
  await openTab(page, 'Practices');
  await expect(getPremiumExercise(page)).not.toHaveAccessibleName(/, locked$/);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await server.runOperatorCommand('revoke', 'grace@example.com');

  await expect(getPremiumExercise(page)).toHaveAccessibleName(/, locked$/);
  expect(requestedUrls).not.toContain(`${server.url}/entitlement`);
});

test('deleting the account signs out and removes it from the server', async ({ page }) => {
  await installApp(page);
  await subscribe(page, 'mary@example.com');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', { name: /^Free plan/ })).toBeVisible();
  await expect(server.runOperatorCommand('revoke', 'mary@example.com')).rejects.toThrow(
    'No account has the email',
  );
});
