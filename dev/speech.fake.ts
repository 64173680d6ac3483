/** Speaks a script word by word, and lets a test emit any recognizer event. */
import { createEmitter } from './emitter';
import type {
  SpeechError,
  SpeechPermission,
  SpeechRecognizer,
  SpeechService,
} from '../src/types/services/journal';

const WORD_INTERVAL_MS = 300;

interface FakeSpeech extends SpeechService {
  permission: SpeechPermission;
  /** The user's answer to the permission prompt. */
  grantsPermission: boolean;
  isOnDevice: boolean;
  /** Emitted as growing partials after `start`, and as one final on `stop`. */
  script: string;
  /** Null while not listening. */
  activeRecognizer: SpeechRecognizer | null;
  emitPartial(transcript: string): void;
  emitFinal(transcript: string): void;
  emitError(error: SpeechError): void;
  emitEnd(): void;
}

export function createFakeSpeech(): FakeSpeech {
  const partials = createEmitter<string>();
  const finals = createEmitter<string>();
  const errors = createEmitter<SpeechError>();
  const ends = createEmitter<void>();
  let wordTimer: ReturnType<typeof setInterval> | undefined;
  let spokenWords: string[] = [];

  function emitNextWord(): void {
    const word = fake.script.split(' ')[spokenWords.length];
    if (!word) return clearInterval(wordTimer);
    spokenWords.push(word);
    partials.emit(spokenWords.join(' '));
  }

  const fake: FakeSpeech = {
    permission: 'undetermined',
    grantsPermission: true,
    isOnDevice: true,
    script: 'I noticed the light on the water, and my shoulders came down a little.',
    activeRecognizer: null,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.grantsPermission ? 'granted' : 'denied';
      }
      return fake.permission === 'granted';
    },
    findRecognizer: async (languageTag) => ({ languageTag, isOnDevice: fake.isOnDevice }),
    start(recognizer) {
      fake.activeRecognizer = recognizer;
      spokenWords = [];
      wordTimer = setInterval(emitNextWord, WORD_INTERVAL_MS);
    },
    stop() {
      finals.emit(spokenWords.join(' '));
      fake.emitEnd();
    },
    abort: () => fake.emitEnd(),
    onPartial: partials.subscribe,
    onFinal: finals.subscribe,
    onError: errors.subscribe,
    onEnd: ends.subscribe,
    emitPartial: partials.emit,
    emitFinal: finals.emit,
    emitError(error) {
      errors.emit(error);
      fake.emitEnd();
    },
    emitEnd() {
      clearInterval(wordTimer);
      fake.activeRecognizer = null;
      ends.emit();
    },
  };
  return fake;
}
