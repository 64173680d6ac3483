import type { HapticsService } from '../src/types/services/session';

export interface HapticEvent {
  type: 'pulse' | 'tick' | 'ending';
  intensity?: number;
  /** Epoch milliseconds. */
  atMs: number;
}

export function createFakeHaptics(): HapticsService & { events: HapticEvent[] } {
  const events: HapticEvent[] = [];
  return {
    events,
    playPulse: (intensity) => void events.push({ type: 'pulse', intensity, atMs: Date.now() }),
    playTick: () => void events.push({ type: 'tick', atMs: Date.now() }),
    playEnding: () => void events.push({ type: 'ending', atMs: Date.now() }),
  };
}
