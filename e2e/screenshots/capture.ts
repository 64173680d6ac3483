/** Saves a screenshot of the current state, and checks that state with axe. */
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { getMaxFontScale } from '../../src/theme/fontScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DURATION_MS = 500;
const MAX_FONT_SIZE = 100;

/** Scales text as a phone does. Icons and tab labels keep their size there too. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  const scaleBySize = Array.from({ length: MAX_FONT_SIZE }, (_, fontSize) =>
    Math.min(fontScale, getMaxFontScale(fontSize)),
  );
  await page.evaluate((scales) => {
    const selector =
      ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled], [role="tab"] *)';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes('ionicons')) continue;
      // A nested span with no size of its own has inherited the scaled one.
      const scaledParent = element.parentElement?.closest('[data-scaled]');
      if (scaledParent && getComputedStyle(scaledParent).fontSize === fontSize) continue;
      const scale = scales[parseInt(fontSize)] ?? 1;
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, scaleBySize);
}

async function listViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  });
}

/** Writes `screenshots/<project>/<name>.png`. The page's clock must be running, as axe uses timers. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { project } = test.info();
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (project.metadata.fontScale) await scaleText(page, project.metadata.fontScale);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
  expect.soft(await listViolations(page), `accessibility of ${name}`).toEqual([]);
}
