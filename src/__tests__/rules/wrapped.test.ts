import { buildCheckIn, buildSession } from '../../../dev/recordBuilders';
import { createWrapped, getPreviousMonth } from '../../rules/wrapped';
import type { Session } from '../../types/records';
import { buildRatedSessions } from '../support/progress';

const MONTH = '2027-02';

/** Day 0 is 31 January, and day 29 is 1 March. */
function buildSessionsOn(days: number[], overrides?: Partial<Session>): Session[] {
  return days.map((day) => buildSession(new Date(2027, 1, day, 9), overrides));
}

describe('createWrapped', () => {
  it('needs three completed sessions in the month', () => {
    const sessions = [
      ...buildSessionsOn([0, 1, 2, 29]),
      ...buildSessionsOn([3], { calmSeconds: 20 }),
    ];

    expect(createWrapped(MONTH, sessions, [])).toBeNull();
  });

  it('adds up the minutes of the month only', () => {
    const wrapped = createWrapped(MONTH, buildSessionsOn([0, 1, 2, 28, 29]), []);

    expect(wrapped?.totals).toMatchObject({ sessionCount: 3, calmMinutes: 9 });
  });

  it('has a row for every day of the month', () => {
    expect(createWrapped(MONTH, buildSessionsOn([1, 2, 3]), [])?.days).toHaveLength(28);
  });

  it('cuts a streak at the edges of the month', () => {
    const wrapped = createWrapped(MONTH, buildSessionsOn([-1, 0, 1, 2, 10, 11, 12]), []);

    expect(wrapped?.longestRun).toEqual({
      firstDate: '2027-02-10',
      lastDate: '2027-02-12',
      dayCount: 3,
    });
  });

  it('orders the states by their check-ins in the month', () => {
    const checkIns = (['ventral', 'dorsal', 'dorsal', 'mobilized'] as const).map((state, day) =>
      buildCheckIn(new Date(2027, 1, day, 9), { state }),
    );

    expect(createWrapped(MONTH, buildSessionsOn([1, 2, 3]), checkIns)?.stateMix).toEqual([
      { state: 'dorsal', checkInCount: 2 },
      { state: 'mobilized', checkInCount: 1 },
      { state: 'ventral', checkInCount: 0 },
      { state: 'sympathetic', checkInCount: 0 },
    ]);
  });

  it('ranks a renamed pattern once, under its latest title', () => {
    const sessions = [
      ...buildSessionsOn([1]),
      ...buildSessionsOn([9], { exerciseId: 'custom', exerciseTitle: 'Night' }),
      ...buildSessionsOn([2], { exerciseId: 'custom', exerciseTitle: 'Evening' }),
    ];

    expect(createWrapped(MONTH, sessions, [])?.topPractices).toMatchObject([
      { title: 'Night', sessionCount: 2 },
      { title: 'Physiological sigh', sessionCount: 1 },
    ]);
  });

  it('counts a shift whose check-in was in the month before', () => {
    const { sessions, checkIns } = buildRatedSessions(
      new Date(2027, 0, 31, 23, 59),
      'sympathetic',
      ['ventral', 'ventral', 'dorsal'],
    );

    expect(createWrapped(MONTH, sessions, checkIns)?.shifts).toEqual({
      shiftCount: 2,
      ratedCount: 3,
    });
  });
});

describe('getPreviousMonth', () => {
  it('goes back over a new year', () => {
    expect(getPreviousMonth('2027-01')).toBe('2026-12');
  });
});
