/** What the player shows and says for a segment. */
import type { Exercise, Step } from '../../types/exercise';
import type { PhaseType } from '../../types/records';
import type { Segment } from '../../types/timeline';

const PHASE_LABELS: Record<PhaseType, string> = {
  inhale: 'Inhale',
  inhale2: 'Inhale again',
  hold: 'Hold',
  exhale: 'Exhale',
};

const PHASE_PROMPTS: Record<PhaseType, string> = {
  inhale: 'Softly, through your nose',
  inhale2: 'One more small sip',
  hold: 'Rest here, shoulders loose',
  exhale: 'Slowly, through your mouth',
};

export function getStep({ id, steps }: Exercise, stepIndex: number): Step {
  const step = steps[stepIndex];
  if (!step) throw new Error(`stepIndex ${stepIndex} is out of range for ${id}`);
  return step;
}

export function getSegmentText(
  segment: Segment,
  exercise: Exercise,
): { label: string; prompt: string } {
  switch (segment.kind) {
    case 'phase':
      return {
        label: PHASE_LABELS[segment.phase],
        prompt: exercise.phasePrompts?.[segment.phase] ?? PHASE_PROMPTS[segment.phase],
      };
    case 'tap':
      return {
        label: segment.side === 'left' ? 'Left' : 'Right',
        prompt: 'Rest a thumb on each side',
      };
    case 'step': {
      const { title, prompt, itemCount } = getStep(exercise, segment.stepIndex);
      return { label: itemCount ? `${itemCount} ${title}` : title, prompt };
    }
  }
}

/** Taps are too quick to announce singly, so only the first of a set has an announcement. */
export function getAnnouncement(segment: Segment, exercise: Exercise): string | null {
  if (segment.kind === 'tap') return segment.tapIndex === 0 ? 'Left and right taps' : null;
  const { label, prompt } = getSegmentText(segment, exercise);
  return segment.kind === 'step' ? `${label}. ${prompt}` : label;
}
