/** A real decoder plays the rendered track. Only a fresh install has the browser's audio. */
import { expect, type Page, test } from '@playwright/test';

import { openApp, pressButton } from './support/app';

declare global {
  interface Window {
    playedAudio?: HTMLMediaElement;
  }
}

/** The audio element is never in the document, so it is captured when it plays. */
function captureAudioElement(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function (this: HTMLMediaElement) {
    window.playedAudio = this;
    return play.call(this);
  };
}

function isAudioPlaying(page: Page): Promise<boolean> {
  return page.evaluate(
    () => window.playedAudio?.paused === false && window.playedAudio.played.length > 0,
  );
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(captureAudioElement);
  await openApp(page);
  await pressButton(page, 'I understand');
  await page.getByTestId('sos-button').click();
  await page.getByLabel('Sound', { exact: true }).click();
  await expect.poll(() => isAudioPlaying(page)).toBe(true);
});

test('the track pauses and resumes with the session', async ({ page }) => {
  await pressButton(page, 'Pause');
  await expect.poll(() => isAudioPlaying(page)).toBe(false);

  await pressButton(page, 'Resume');
  await expect.poll(() => isAudioPlaying(page)).toBe(true);
});

test('a media key that pauses the track pauses the session', async ({ page }) => {
  await page.evaluate(() => window.playedAudio?.pause());

  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
});
