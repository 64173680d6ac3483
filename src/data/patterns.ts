/** Timings of the built-in breathing patterns. */
import type { Phase } from '../types/records';

export const BUILTIN_PHASES = {
  sigh: [
    { type: 'inhale', seconds: 2 },
    { type: 'inhale2', seconds: 1 },
    { type: 'exhale', seconds: 6 },
  ],
  'active-exhale': [
    { type: 'inhale', seconds: 2 },
    { type: 'exhale', seconds: 4 },
  ],
  box: [
    { type: 'inhale', seconds: 4 },
    { type: 'hold', seconds: 4 },
    { type: 'exhale', seconds: 4 },
    { type: 'hold', seconds: 4 },
  ],
  'four-seven-eight': [
    { type: 'inhale', seconds: 4 },
    { type: 'hold', seconds: 7 },
    { type: 'exhale', seconds: 8 },
  ],
  sleep: [
    { type: 'inhale', seconds: 4 },
    { type: 'hold', seconds: 7 },
    { type: 'exhale', seconds: 10 },
  ],
  coherence: [
    { type: 'inhale', seconds: 5 },
    { type: 'exhale', seconds: 5 },
  ],
  calming: [
    { type: 'inhale', seconds: 4 },
    { type: 'hold', seconds: 2 },
    { type: 'exhale', seconds: 6 },
  ],
  buteyko: [
    { type: 'inhale', seconds: 3 },
    { type: 'exhale', seconds: 3 },
    { type: 'hold', seconds: 3 },
  ],
  awakening: [
    { type: 'inhale', seconds: 6 },
    { type: 'exhale', seconds: 3 },
  ],
} satisfies Record<string, Phase[]>;

export type BuiltinPatternId = keyof typeof BUILTIN_PHASES;
