import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from '../types/services/system';

export const accessibility: AccessibilityService = {
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  subscribe(listener) {
    const reportScreenReader = (isScreenReaderOn: boolean): void => listener({ isScreenReaderOn });
    const reportMotion = (reducesMotion: boolean): void => listener({ reducesMotion });

    void AccessibilityInfo.isScreenReaderEnabled().then(reportScreenReader);
    void AccessibilityInfo.isReduceMotionEnabled().then(reportMotion);
    const subscriptions = [
      AccessibilityInfo.addEventListener('screenReaderChanged', reportScreenReader),
      AccessibilityInfo.addEventListener('reduceMotionChanged', reportMotion),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
