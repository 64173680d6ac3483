import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../support/config';

const SMALL = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };
const LARGE = { viewport: { width: 430, height: 932 }, deviceScaleFactor: 2 };

export default defineConfig(BASE_CONFIG, {
  testMatch: '*.shots.ts',
  outputDir: '../../test-results/screenshots',
  projects: [
    { name: 'light-430', use: { ...LARGE, colorScheme: 'light' } },
    { name: 'dark-430', use: { ...LARGE, colorScheme: 'dark' } },
    { name: 'light-320', use: { ...SMALL, colorScheme: 'light' } },
    { name: 'dark-320', use: { ...SMALL, colorScheme: 'dark' } },
    { name: 'large-text', use: { deviceScaleFactor: 2 }, metadata: { fontScale: 2 } },
  ],
});
