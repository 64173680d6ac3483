/** A shift is a completed session that went from stressed or drained to in flow or at ease. */
import { addLocalDays } from './dates';
import type { Exercise } from '../types/exercise';
import type { BodyState, CheckIn, Session } from '../types/records';

export const HELPFUL_DAY_COUNT = 90;
export const MIN_HELPFUL_SHIFT_COUNT = 3;
const MAX_HELPFUL_EXERCISE_COUNT = 3;

export interface ShiftCounts {
  shiftCount: number;
  /** Completed sessions that began stressed or drained and have a state picked afterwards. */
  ratedCount: number;
}

export interface ExerciseShifts extends ShiftCounts {
  exerciseId: string;
}

export interface HelpfulExercise extends ShiftCounts {
  exercise: Exercise;
}

function isDistressed(state: BodyState): boolean {
  return state === 'sympathetic' || state === 'dorsal';
}

function selectRatedSessions(sessions: Session[], checkIns: CheckIn[]): Session[] {
  const distressedIds = new Set<string | null>(
    checkIns.filter(({ state }) => isDistressed(state)).map(({ id }) => id),
  );
  return sessions.filter(
    ({ completed, preStateId, postState }) =>
      completed && postState && distressedIds.has(preStateId),
  );
}

function countRatedSessions(ratedSessions: Session[]): ShiftCounts {
  const shifts = ratedSessions.filter(({ postState }) => postState && !isDistressed(postState));
  return { shiftCount: shifts.length, ratedCount: ratedSessions.length };
}

export function countShifts(sessions: Session[], checkIns: CheckIn[]): ShiftCounts {
  return countRatedSessions(selectRatedSessions(sessions, checkIns));
}

/** Counts over `today` and the 89 days before it. */
export function countRecentShifts(
  sessions: Session[],
  checkIns: CheckIn[],
  today: string,
): ExerciseShifts[] {
  const firstDate = addLocalDays(today, 1 - HELPFUL_DAY_COUNT);
  const ratedSessions = selectRatedSessions(sessions, checkIns).filter(
    ({ localDate }) => localDate >= firstDate,
  );
  const exerciseIds = new Set(ratedSessions.map(({ exerciseId }) => exerciseId));
  return [...exerciseIds].map((exerciseId) => ({
    exerciseId,
    ...countRatedSessions(ratedSessions.filter((session) => session.exerciseId === exerciseId)),
  }));
}

/** Returns the best of `exercises` by their share of shifts, and then by their number. */
export function rankHelpfulExercises(
  shifts: ExerciseShifts[],
  exercises: Exercise[],
): HelpfulExercise[] {
  return shifts
    .flatMap(({ exerciseId, ...counts }) => {
      const exercise = exercises.find(({ id }) => id === exerciseId);
      return exercise && counts.shiftCount >= MIN_HELPFUL_SHIFT_COUNT
        ? { exercise, ...counts }
        : [];
    })
    .sort(
      (a, b) =>
        b.shiftCount / b.ratedCount - a.shiftCount / a.ratedCount || b.shiftCount - a.shiftCount,
    )
    .slice(0, MAX_HELPFUL_EXERCISE_COUNT);
}
