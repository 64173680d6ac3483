/** Reads prompts aloud in the phone's own voice. Neither method throws or rejects. */
export interface NarrationService {
  /** Interrupts what is being read. */
  speak(text: string): void;
  stop(): void;
}
