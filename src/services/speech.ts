/** Speech to text on expo-speech-recognition. */
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechService } from '../types/services/journal';
import type { Unsubscribe } from '../types/services/system';

/** Codes for silence, a cancellation or a phone call, none of which is a failure. */
const ORDINARY_STOP_CODES: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'interrupted',
  'no-speech',
  'speech-timeout',
];

/** iOS refuses a tag that it does not list, such as `en-DE`, so another region stands in. */
function findClosestTag(languageTag: string, supportedTags: string[]): string {
  const [language = ''] = languageTag.split('-');
  const preferredTags = [languageTag, `${language}-${language.toUpperCase()}`, `${language}-US`];
  return (
    preferredTags.find((tag) => supportedTags.includes(tag)) ??
    supportedTags.find((tag) => tag.startsWith(`${language}-`)) ??
    languageTag
  );
}

/** Recognition leaves the iOS session active in measurement mode, which makes playback quiet. */
function restoreAudioSession(previousSession: SetCategoryOptions): void {
  const currentSession = recognition.getAudioSessionCategoryAndOptionsIOS();
  if (currentSession.category !== 'playAndRecord') {
    // A player has taken the session since, and deactivating it would stop that player.
    return recognition.setCategoryIOS({ ...currentSession, mode: 'default' });
  }
  recognition.setCategoryIOS(previousSession);
  recognition.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
}

function restoreAudioSessionOnEnd(): void {
  const previousSession = recognition.getAudioSessionCategoryAndOptionsIOS();
  const subscription = recognition.addListener('end', () => {
    subscription.remove();
    try {
      restoreAudioSession(previousSession);
    } catch {
      // iOS refuses session changes during a call, and a throw from a listener would be fatal.
    }
  });
}

function toUnsubscribe(...subscriptions: { remove(): void }[]): Unsubscribe {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createSpeechService(): SpeechService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await recognition.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => (await recognition.requestPermissionsAsync()).granted,
    async findRecognizer(languageTag) {
      // Android rejects when its on-device recognizer cannot be queried.
      const supported = await recognition.getSupportedLocales({}).catch(() => null);
      return {
        languageTag: findClosestTag(languageTag, supported?.locales ?? []),
        // iOS reports support for the phone's own language only, and uses its servers for a
        // language without it even when on-device recognition is required.
        isOnDevice:
          recognition.supportsOnDeviceRecognition() &&
          (supported?.installedLocales.includes(languageTag) ?? false),
      };
    },
    start({ languageTag, isOnDevice }) {
      if (Platform.OS === 'ios') restoreAudioSessionOnEnd();
      recognition.start({
        lang: languageTag,
        requiresOnDeviceRecognition: isOnDevice,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
        iosTaskHint: 'dictation',
      });
    },
    stop: () => recognition.stop(),
    abort: () => recognition.abort(),
    onPartial: (listener) =>
      toUnsubscribe(
        recognition.addListener('result', ({ isFinal, results: [result] }) => {
          if (!isFinal && result) listener(result.transcript);
        }),
      ),
    onFinal: (listener) =>
      toUnsubscribe(
        recognition.addListener('result', ({ isFinal, results: [result] }) => {
          if (isFinal) listener(result?.transcript ?? '');
        }),
        recognition.addListener('nomatch', () => listener('')),
      ),
    onError: (listener) =>
      toUnsubscribe(
        recognition.addListener('error', ({ error }) => {
          if (ORDINARY_STOP_CODES.includes(error)) return;
          listener(error === 'not-allowed' ? 'denied' : 'unavailable');
        }),
      ),
    onEnd: (listener) => toUnsubscribe(recognition.addListener('end', () => listener())),
  };
}
