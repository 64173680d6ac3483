/** The built-in exercises, in the order in which Practices lists them. */
import { BODY_EXERCISES } from './bodyExercises';
import { BREATH_EXERCISES } from './breathExercises';
import { GROUNDING_EXERCISES } from './groundingExercises';
import { TOUCH_EXERCISES } from './touchExercises';
import type { Exercise } from '../types/exercise';

export const EXERCISES = {
  ...BREATH_EXERCISES,
  ...TOUCH_EXERCISES,
  ...BODY_EXERCISES,
  ...GROUNDING_EXERCISES,
};

export const BUILTIN_EXERCISES: Exercise[] = Object.values(EXERCISES);

export const DURATION_CHOICES_MINUTES = [1, 3, 5, 10];
export const DEFAULT_DURATION_MINUTES = 3;
