import type { NarrationService } from '../src/types/services/narration';

interface FakeNarration extends NarrationService {
  spokenTexts: string[];
  isSpeaking: boolean;
}

export function createFakeNarration(): FakeNarration {
  const fake: FakeNarration = {
    spokenTexts: [],
    isSpeaking: false,
    speak(text) {
      fake.spokenTexts.push(text);
      fake.isSpeaking = true;
    },
    stop() {
      fake.isSpeaking = false;
    },
  };
  return fake;
}
