/** The Expo config of a variant. Paths are relative to the repository root. */
import type { ExpoConfig } from 'expo/config';

import { BLOCKED_PERMISSIONS } from './blockedPermissions';
import { PRIVACY_MANIFEST } from './privacyManifest';
import type { Variant } from './variants';
import { version } from '../package.json';
import { DARK_PALETTE, LIGHT_PALETTE, PLAYER_PALETTE } from '../src/theme/palettes';

const microphonePermission =
  'Underfoot uses the microphone only while you speak a journal entry. No recording is kept.';
const speechRecognitionPermission =
  'Underfoot turns what you say into text for your journal. Your phone may send the audio to Apple to do this.';
const faceIDPermission = 'Underfoot uses Face ID to unlock your journal.';

function createPlugins({ isDevelopment }: Variant): ExpoConfig['plugins'] {
  return [
    './plugins/withAndroidBackupRules.ts',
    ['./plugins/withAndroidStorageLimit.ts', { sizeInMB: 200 }],
    [
      './plugins/withAndroidAccentColor.ts',
      { light: LIGHT_PALETTE.primary, dark: DARK_PALETTE.primary },
    ],
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: LIGHT_PALETTE.primary },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: true }],
    ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    // The development server's QR code opens the generated scheme.
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    // The text is English, and a mirrored layout would swap the left and right bilateral pads.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        // Android masks the image to a circle of 192 dp.
        imageWidth: 180,
        backgroundColor: LIGHT_PALETTE.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PALETTE.background },
      },
    ],
  ];
}

export function createAppConfig(variant: Variant): ExpoConfig {
  return {
    name: variant.name,
    slug: 'underfoot',
    version,
    scheme: 'underfoot',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: LIGHT_PALETTE.primary,
    ios: {
      bundleIdentifier: variant.identifier,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: variant.isDevelopment,
        },
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: variant.identifier,
      allowBackup: true,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: PLAYER_PALETTE.background,
      },
    },
    plugins: createPlugins(variant),
    extra: { serverUrl: variant.serverUrl },
  };
}
