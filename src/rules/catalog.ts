/** Joins built-in content and custom patterns into one list of exercises. */
import { HOLD_CAUTION } from '../data/breathExercises';
import { BUILTIN_EXERCISES, DEFAULT_DURATION_MINUTES } from '../data/exercises';
import { BUILTIN_PHASES } from '../data/patterns';
import type { Exercise } from '../types/exercise';
import type { Pattern, Phase } from '../types/records';

const MIN_COMFORTABLE_CYCLE_SECONDS = 5;

export function sumSeconds(items: readonly { seconds: number }[]): number {
  return items.reduce((total, item) => total + item.seconds, 0);
}

export function getPhasesCaution(phases: Phase[]): string | null {
  if (sumSeconds(phases) < MIN_COMFORTABLE_CYCLE_SECONDS) {
    return 'Breathing this fast can make you dizzy. Stay seated, and stop if it does.';
  }
  return phases.some(({ type }) => type === 'hold') ? HOLD_CAUTION : null;
}

/** The exercise of a custom pattern. It shares the pattern's id and is always premium. */
export function createPatternExercise(pattern: Pick<Pattern, 'id' | 'name' | 'phases'>): Exercise {
  return {
    id: pattern.id,
    category: 'breath',
    title: pattern.name,
    subtitle: `Your pattern · ${pattern.phases.map(({ seconds }) => seconds).join('–')}`,
    purpose: 'Your own rhythm. Keep it soft and easy.',
    caution: getPhasesCaution(pattern.phases),
    patternId: pattern.id,
    steps: [],
    premium: true,
  };
}

export function listExercises(customPatterns: Pattern[]): Exercise[] {
  return [...BUILTIN_EXERCISES, ...customPatterns.map(createPatternExercise)];
}

/** Returns no phases for an exercise that consists of steps. */
export function getExercisePhases({ patternId }: Exercise, customPatterns: Pattern[]): Phase[] {
  const builtinPhases = Object.entries(BUILTIN_PHASES).find(([id]) => id === patternId)?.[1];
  return builtinPhases ?? customPatterns.find(({ id }) => id === patternId)?.phases ?? [];
}

/** The length to advertise: exact for a fixed exercise, otherwise the default duration. */
export function getNominalSeconds(exercise: Exercise, phases: Phase[]): number {
  if (exercise.steps.length > 0) return sumSeconds(exercise.steps);
  if (exercise.cycleCount) return exercise.cycleCount * sumSeconds(phases);
  return DEFAULT_DURATION_MINUTES * 60;
}
