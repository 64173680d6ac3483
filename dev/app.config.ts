/** The config with which Metro serves the dev entry to a development build and to the browser. */
// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../config/createAppConfig';
import { DEVELOPMENT_VARIANT } from '../config/variants';

// Native builds run in the repository root, so the plugins and launcher images do not apply here.
const { plugins, icon, android, ...sharedConfig } = createAppConfig(DEVELOPMENT_VARIANT);

export default {
  ...sharedConfig,
  android: { package: android?.package },
  web: { output: 'single', favicon: '../assets/favicon.png' },
} satisfies ExpoConfig;
