/** Dictation into one editor. Partial results go straight into the draft, so no stop loses them. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryEditorStore } from './entryEditorStore';
import { appendTranscript } from '../../rules/journalDrafts';
import type { SpeechError, SpeechRecognizer, SpeechService } from '../../types/services/journal';
import type { Unsubscribe } from '../../types/services/system';
import type { CoreStores } from '../coreStores';

/** The longest wait for the recognizer's last result after a stop. */
const STOP_TIMEOUT_MS = 3000;

interface DictationState {
  /** `confirming` waits for the user to accept that audio may leave the phone. */
  status: 'idle' | 'preparing' | 'confirming' | 'listening' | 'stopping';
  error: SpeechError | null;
  /** While listening, the draft's text from this index on may still be revised. */
  partialStartIndex: number;
  refreshPermission(): Promise<void>;
  start(): Promise<void>;
  acceptNotice(): Promise<void>;
  /** Stops listening and waits for the last result. */
  stop(): void;
  /** Stops at once, keeping the text so far. */
  cancel(): void;
}

export type DictationStore = StoreApi<DictationState>;

interface DictationDependencies extends Pick<CoreStores, 'device' | 'settings'> {
  editor: EntryEditorStore;
  speech: SpeechService;
}

export function selectIsRecognizing({ status }: DictationState): boolean {
  return status === 'listening' || status === 'stopping';
}

export function createDictationStore({
  device,
  editor,
  settings,
  speech,
}: DictationDependencies): DictationStore {
  let unsubscribers: Unsubscribe[] = [];
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<DictationState>((set, get) => {
    function finish(error = get().error): void {
      clearTimeout(stopTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      set({ status: 'idle', error });
    }

    function showTranscript(transcript: string): void {
      if (transcript.trim() === '') return;
      const { draft, changeDraft } = editor.getState();
      const finalText = draft.text.slice(0, get().partialStartIndex);
      changeDraft({ text: appendTranscript(finalText, transcript), viaVoice: true });
    }

    function startSegment(): void {
      set({ partialStartIndex: editor.getState().draft.text.length });
    }

    function listen(recognizer: SpeechRecognizer): void {
      startSegment();
      unsubscribers = [
        speech.onPartial(showTranscript),
        speech.onFinal((transcript) => {
          showTranscript(transcript);
          startSegment();
        }),
        speech.onError(finish),
        speech.onEnd(() => finish()),
        // Subscribed only now, since Android's permission prompt also backgrounds the app.
        device.subscribe(({ appStatus }, previous) => {
          if (appStatus === 'background' && previous.appStatus !== 'background') get().cancel();
        }),
      ];
      set({ status: 'listening' });
      speech.start(recognizer);
    }

    /** Each await is followed by a status check, because `cancel` may have run meanwhile. */
    async function prepareAndListen(): Promise<void> {
      const recognizer = await speech.findRecognizer(device.getState().locale.languageTag);
      if (get().status !== 'preparing') return;
      if (!recognizer.isOnDevice && !settings.getState().settings.voiceNoticeAccepted) {
        return set({ status: 'confirming' });
      }
      const isGranted = await speech.requestPermission();
      if (get().status !== 'preparing') return;
      if (isGranted) listen(recognizer);
      else finish('denied');
    }

    return {
      status: 'idle',
      error: null,
      partialStartIndex: 0,
      async refreshPermission() {
        // After a failed query the microphone stays enabled, and `start` reports the outcome.
        const permission = await speech.getPermission().catch(() => 'undetermined');
        if (permission === 'denied') set({ error: 'denied' });
        if (permission === 'granted' && get().error === 'denied') set({ error: null });
      },
      async start() {
        if (get().status !== 'idle') return;
        set({ status: 'preparing', error: null });
        await prepareAndListen().catch(() => finish('unavailable'));
      },
      acceptNotice() {
        void settings.getState().updateSettings({ voiceNoticeAccepted: true });
        set({ status: 'idle' });
        return get().start();
      },
      stop() {
        if (get().status !== 'listening') return;
        set({ status: 'stopping' });
        stopTimer = setTimeout(get().cancel, STOP_TIMEOUT_MS);
        speech.stop();
      },
      cancel() {
        const isRecognizing = selectIsRecognizing(get());
        finish();
        if (isRecognizing) speech.abort();
      },
    };
  });
}
