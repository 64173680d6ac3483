/** Interfaces of the capabilities behind dictation and the journal lock. */
import type { Unsubscribe } from './system';

/** `undetermined` means that the system can still show its prompt. */
export type SpeechPermission = 'granted' | 'undetermined' | 'denied';

export type SpeechError = 'denied' | 'unavailable';

export interface SpeechRecognizer {
  languageTag: string;
  /** False when audio may be sent to the platform's servers. */
  isOnDevice: boolean;
}

export interface SpeechService {
  getPermission(): Promise<SpeechPermission>;
  /** Resolves true when both the microphone and speech recognition are allowed. */
  requestPermission(): Promise<boolean>;
  /** Returns the recognizer that is closest to `languageTag`. */
  findRecognizer(languageTag: string): Promise<SpeechRecognizer>;
  start(recognizer: SpeechRecognizer): void;
  /** Stops listening. A last final result may still arrive before the end. */
  stop(): void;
  /** Stops listening without a further result. */
  abort(): void;
  /** Reports the current segment so far. Each result replaces the one before. */
  onPartial(listener: (transcript: string) => void): Unsubscribe;
  /** Closes the current segment. `transcript` is empty when the recognizer has no final version. */
  onFinal(listener: (transcript: string) => void): Unsubscribe;
  /** Recognition is over after an error, and an end event may not follow. Silence is no error. */
  onError(listener: (error: SpeechError) => void): Unsubscribe;
  onEnd(listener: () => void): Unsubscribe;
}

/** `noPasscode` means that the phone has no screen lock to check against. */
export type DeviceAuthResult = 'passed' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceAuthService {
  /** Asks for biometrics, with the phone's passcode as the alternative. */
  authenticate(promptMessage: string): Promise<DeviceAuthResult>;
}

export interface ScreenPrivacyService {
  /** While `isProtected`, the app switcher does not show the app's content. */
  setProtected(isProtected: boolean): Promise<void>;
}
