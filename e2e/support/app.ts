/** Opens and drives the browser preview. */
import { type Page, test } from '@playwright/test';

const DEFAULT_TIME = '2027-01-11T14:10:00Z';

interface OpenOptions {
  /** Without scenarios, the app is a fresh install that persists and uses the dev server. */
  scenarios?: string[];
  time?: string;
}

/** The page's clock starts at `time` and then runs; `page.clock` can pause or advance it. */
export async function openApp(page: Page, { scenarios, time }: OpenOptions = {}): Promise<void> {
  const query = new URLSearchParams({ fontScale: test.info().project.metadata.fontScale ?? '1' });
  if (scenarios) query.set('scenario', scenarios.join(','));
  await page.clock.install({ time: time ?? DEFAULT_TIME });
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor({ timeout: 90_000 });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Today' | 'Practices' | 'Journey'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
