/** The trace and bilateral exercises. */
import { HOLD_CAUTION } from './breathExercises';
import type { Exercise } from '../types/exercise';

export const TOUCH_EXERCISES = {
  traceSquare: {
    id: 'trace-square',
    category: 'trace',
    title: 'Trace a square',
    subtitle: 'A side for each count of four',
    purpose: 'Rest a finger on the dot and travel with it. Each side is one part of the breath.',
    caution: HOLD_CAUTION,
    patternId: 'box',
    steps: [],
    premium: false,
    traceShape: 'square',
  },
  traceTriangle: {
    id: 'trace-triangle',
    category: 'trace',
    title: 'Trace a triangle',
    subtitle: 'Up, over and home · 4–2–6',
    purpose: 'Follow the dot up as you breathe in, down as you pause, and home as you breathe out.',
    caution: HOLD_CAUTION,
    patternId: 'calming',
    steps: [],
    premium: true,
    traceShape: 'triangle',
  },
  traceCircle: {
    id: 'trace-circle',
    category: 'trace',
    title: 'Trace a circle',
    subtitle: 'No corners, no holds · 5–5',
    purpose: 'Follow the dot up one side as you breathe in, and down the other as you breathe out.',
    caution: null,
    patternId: 'coherence',
    steps: [],
    premium: true,
    traceShape: 'circle',
  },
  bilateral: {
    id: 'bilateral',
    category: 'bilateral',
    title: 'Bilateral taps',
    subtitle: 'Left, right, then a slow breath',
    purpose:
      'Hold the phone in both hands and follow a steady left–right rhythm. This is a self-help tool and is not therapy.',
    caution: 'If hard memories come up, stop and look around the room.',
    patternId: 'calming',
    steps: [],
    premium: true,
  },
} satisfies Record<string, Exercise>;
