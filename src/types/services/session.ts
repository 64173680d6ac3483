/** Capabilities that a running session uses. None of them throws or rejects. */

export interface HapticsService {
  /** `intensity` is from 0 to 1. */
  playPulse(intensity: number): void;
  playTick(): void;
  playEnding(): void;
}

export interface KeepAwakeService {
  activate(): void;
  release(): void;
}
