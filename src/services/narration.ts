import * as Speech from 'expo-speech';

import type { NarrationService } from '../types/services/narration';

/** Prompts are English whatever the phone's language. Android accepts no region in this code. */
const SPEECH_OPTIONS = { language: 'en', rate: 0.9 };

export function createNarrationService(): NarrationService {
  const stop = (): void => void Speech.stop().catch(() => undefined);
  return {
    stop,
    speak(text) {
      // Both platforms queue utterances, and run these two calls in order.
      stop();
      Speech.speak(text, SPEECH_OPTIONS);
    },
  };
}
