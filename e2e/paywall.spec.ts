import { expect, test } from '@playwright/test';

import { openApp, openTab, pressButton } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

test('the smallest phone shows the plans, the terms and Subscribe without scrolling', async ({
  page,
}) => {
  await openApp(page, { scenarios: ['first-day'] });
  await openTab(page, 'Practices');

  await pressButton(page, /^Coherence/);

  await expect(page.getByRole('radiogroup', { name: 'Plan' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Renews at/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeInViewport({ ratio: 1 });
});
