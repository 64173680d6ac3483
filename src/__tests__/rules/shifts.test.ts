import { BUILTIN_EXERCISES, EXERCISES } from '../../data/exercises';
import {
  countRecentShifts,
  countShifts,
  type ExerciseShifts,
  rankHelpfulExercises,
} from '../../rules/shifts';
import { BODY_STATES } from '../../types/records';
import { buildRatedSessions, getTimeDaysAgo } from '../support/progress';

const START = new Date(2027, 2, 1, 9);

describe('countShifts', () => {
  it.each([
    ['sympathetic', { shiftCount: 2, ratedCount: 4 }],
    ['dorsal', { shiftCount: 2, ratedCount: 4 }],
    ['mobilized', { shiftCount: 0, ratedCount: 0 }],
    ['ventral', { shiftCount: 0, ratedCount: 0 }],
  ] as const)('counts sessions from %s to each state as %j', (preState, expectedCounts) => {
    const { sessions, checkIns } = buildRatedSessions(START, preState, [...BODY_STATES]);

    expect(countShifts(sessions, checkIns)).toEqual(expectedCounts);
  });

  it('counts an ending in flow or at ease as the shift', () => {
    const { sessions, checkIns } = buildRatedSessions(START, 'dorsal', ['mobilized', 'ventral']);

    expect(countShifts(sessions, checkIns).shiftCount).toBe(2);
  });

  it.each([
    ['has no state afterwards', { postState: null }],
    ['has no check-in', { preStateId: null }],
    ['is incomplete', { calmSeconds: 20 }],
  ])('leaves out a session that %s', (_, overrides) => {
    const { sessions, checkIns } = buildRatedSessions(START, 'dorsal', ['ventral'], overrides);

    expect(countShifts(sessions, checkIns)).toEqual({ shiftCount: 0, ratedCount: 0 });
  });
});

describe('countRecentShifts', () => {
  it.each([
    [89, 1],
    [90, 0],
  ])('finds a session from %i days ago %i times', (daysAgo, expectedCount) => {
    const { sessions, checkIns } = buildRatedSessions(getTimeDaysAgo(daysAgo), 'dorsal', [
      'ventral',
    ]);

    expect(countRecentShifts(sessions, checkIns, '2027-03-10')).toHaveLength(expectedCount);
  });
});

describe('rankHelpfulExercises', () => {
  const { sigh, box, senses, fourSevenEight } = EXERCISES;

  function rankIds(shifts: ExerciseShifts[]): string[] {
    return rankHelpfulExercises(shifts, BUILTIN_EXERCISES).map(({ exercise }) => exercise.id);
  }

  it('returns the top three by share of shifts, then by number', () => {
    const ids = rankIds([
      { exerciseId: fourSevenEight.id, shiftCount: 9, ratedCount: 30 },
      { exerciseId: sigh.id, shiftCount: 3, ratedCount: 4 },
      { exerciseId: box.id, shiftCount: 6, ratedCount: 8 },
      { exerciseId: senses.id, shiftCount: 4, ratedCount: 4 },
    ]);

    expect(ids).toEqual([senses.id, box.id, sigh.id]);
  });

  it('leaves out an exercise with two shifts', () => {
    expect(rankIds([{ exerciseId: sigh.id, shiftCount: 2, ratedCount: 5 }])).toEqual([]);
  });
});
