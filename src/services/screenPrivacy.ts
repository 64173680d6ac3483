/** Hides the app's content from the app switcher, on expo-screen-capture. */
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from '../types/services/journal';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacyService(): ScreenPrivacyService {
  return {
    setProtected(isProtected) {
      if (Platform.OS === 'ios') {
        return isProtected
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      // Android's only means is FLAG_SECURE, which also blocks screenshots.
      return isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
