import { type Page, test } from '@playwright/test';

import { captureScreen } from './capture';
import { openApp, openTab, pressButton } from '../support/app';

async function openJourney(page: Page, scenarios: string[]): Promise<void> {
  await openApp(page, { scenarios });
  await openTab(page, 'Journey');
}

async function captureFrom(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => {
    element.scrollIntoView({ block: 'center' });
  });
  await captureScreen(page, name);
}

async function captureSheet(page: Page, buttonName: RegExp, name: string): Promise<void> {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

async function captureCards(page: Page, prefix: string): Promise<void> {
  await pressButton(page, /^Monthly wrapped/);
  await captureScreen(page, `${prefix}-1-states`);
  for (const name of ['2-practices', '3-minutes', '4-streak', '5-shift']) {
    await pressButton(page, 'Next card');
    await captureScreen(page, `${prefix}-${name}`);
  }
}

test('six weeks of history', async ({ page }) => {
  await openJourney(page, ['six-week-history']);
  await captureScreen(page, 'journey-top');
  await captureSheet(page, /How it adds up/, 'journey-presence');
  await captureSheet(page, /(9 January|January 9):/, 'journey-day');
  await captureSheet(page, /today: a quiet day/, 'journey-day-quiet');
  await captureFrom(page, 'What helps you', 'journey-helpful');
  await captureFrom(page, '100 calm minutes', 'journey-milestones');
  await captureSheet(page, /^7-day streak/, 'journey-milestone-unlocked');
  await captureSheet(page, /^30-day streak/, 'journey-milestone-locked');
});

test('first day', async ({ page }) => {
  await openJourney(page, ['first-day', 'premium']);
  await captureScreen(page, 'journey-first-day');
  await captureFrom(page, 'What helps you', 'journey-first-day-helpful');
  await pressButton(page, /^Monthly wrapped/);
  await captureScreen(page, 'wrapped-not-enough');
});

test('first week with hidden scores', async ({ page }) => {
  await openJourney(page, ['first-week', 'hidden-scores']);
  await captureScreen(page, 'journey-hidden-scores');
  await captureFrom(page, '100 calm minutes', 'journey-hidden-scores-milestones');
});

test('unreadable month', async ({ page }) => {
  await openJourney(page, ['six-week-history', 'unreadable-month']);
  await captureScreen(page, 'journey-partly-read');
  await captureSheet(page, /(20 December|December 20):/, 'journey-day-error');
});

test('loading and failing', async ({ page }) => {
  await openApp(page, { scenarios: ['first-day'] });
  await page.evaluate(() => {
    window.fakeServices.keyValue.getAllKeys = () => Promise.reject(new Error('listing failed'));
  });
  await openTab(page, 'Journey');
  await captureScreen(page, 'journey-error');
  await page.evaluate(() => {
    window.fakeServices.keyValue.getAllKeys = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'journey-loading');
});

test('wrapped', async ({ page }) => {
  await openJourney(page, ['six-week-history', 'premium']);
  await captureCards(page, 'wrapped');
  await pressButton(page, 'Close');
  await page.evaluate(() => {
    window.fakeServices.keyValue.rejectsRead = (key) => key.startsWith('sessions:');
  });
  await pressButton(page, /^Monthly wrapped/);
  await captureScreen(page, 'wrapped-error');
});

test('wrapped on a narrow phone of medium height', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openJourney(page, ['six-week-history', 'premium']);
  await captureCards(page, 'wrapped-medium');
});

test('wrapped of a sparse month', async ({ page }) => {
  await openJourney(page, ['sparse-month', 'premium']);
  await captureCards(page, 'wrapped-sparse');
});

test('wrapped after the plan ends', async ({ page }) => {
  await openJourney(page, ['six-week-history', 'premium']);
  await pressButton(page, /^Monthly wrapped/);
  await page.clock.setSystemTime('2028-01-11T14:10:00Z');
  await page.evaluate(() => {
    window.fakeServices.appState.setStatus('background');
    window.fakeServices.appState.setStatus('active');
  });
  await captureScreen(page, 'wrapped-locked');
});
