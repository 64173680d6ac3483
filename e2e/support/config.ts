/** Playwright settings that the end-to-end tests and the screenshots share. */
import { execFileSync } from 'node:child_process';

import type { PlaywrightTestConfig } from '@playwright/test';

const PREVIEW_PORT = 4173;

/** `PREVIEW_URL` names a preview that is already running; otherwise `dev/dist` is served. */
export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    launchOptions: {
      args: ['--font-render-hinting=none'],
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --single --quiet`,
        cwd: `${__dirname}/../..`,
        port: PREVIEW_PORT,
      },
};
