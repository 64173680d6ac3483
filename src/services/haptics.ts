import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticsService } from '../types/services/session';

/** Android has three distinct strengths, and iOS offers no numeric intensity either. */
function getImpactStyle(intensity: number): ImpactFeedbackStyle {
  if (intensity >= 0.75) return ImpactFeedbackStyle.Heavy;
  return intensity >= 0.45 ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light;
}

/** A phone without haptics rejects; the player always draws a visual pulse as well. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function createHapticsService(): HapticsService {
  return {
    playPulse: (intensity) => ignoreRejection(impactAsync(getImpactStyle(intensity))),
    playTick: () => ignoreRejection(selectionAsync()),
    playEnding: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  };
}
