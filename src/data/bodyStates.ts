/** The wording of the four check-in states. */
import type { BodyState } from '../types/records';

export const BODY_STATE_TEXT: Record<BodyState, { label: string; description: string }> = {
  ventral: { label: 'At ease', description: 'Settled, safe, connected' },
  mobilized: { label: 'In flow', description: 'Alert, focused, ready' },
  sympathetic: { label: 'Stressed', description: 'Racing, tense, on edge' },
  dorsal: { label: 'Drained', description: 'Heavy, numb, far away' },
};
