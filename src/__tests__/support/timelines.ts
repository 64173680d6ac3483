import { getExercisePhases } from '../../rules/catalog';
import type { Exercise } from '../../types/exercise';
import type { SessionOptions, SessionRequest } from '../../types/session';

export function createRequest(
  exercise: Exercise,
  phases = getExercisePhases(exercise, []),
): SessionRequest {
  return { exercise, phases, origin: 'list' };
}

export function createOptions(durationMinutes: number, tapsPerSecond = 1): SessionOptions {
  return { durationMinutes, tapsPerSecond };
}
