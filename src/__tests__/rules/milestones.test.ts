import { addLocalDays } from '../../rules/dates';
import {
  applyUnlocks,
  formatUnlockMessage,
  measureMilestones,
  selectVisibleMilestones,
} from '../../rules/milestones';
import type { DayTotals } from '../../types/records';
import { buildDayTotals } from '../support/progress';

const NOW = new Date('2027-03-10T10:00:00.000Z');

function listUnlockedIds(days: DayTotals[], entryCount = 0): string[] {
  return applyUnlocks(measureMilestones(days, entryCount), {}, NOW)
    .filter(({ unlockedAt }) => unlockedAt)
    .map(({ id }) => id);
}

describe('unlocking', () => {
  it('unlocks nothing without records', () => {
    expect(listUnlockedIds([])).toEqual([]);
  });

  it.each([
    ['first-session', 'sessionCount', 1],
    ['minutes-100', 'calmSeconds', 6000],
    ['breaths-1000', 'breaths', 1000],
    ['check-ins-10', 'checkInCount', 10],
  ])('unlocks %s when %s reaches %i', (id, field, threshold) => {
    expect(
      listUnlockedIds([buildDayTotals('2027-01-01', { [field]: threshold - 1 })]),
    ).not.toContain(id);
    expect(listUnlockedIds([buildDayTotals('2027-01-01', { [field]: threshold })])).toContain(id);
  });

  it.each([3, 7, 30])('unlocks the %i-day streak from a run that has since ended', (dayCount) => {
    const days = Array.from({ length: dayCount }, (_, index) =>
      buildDayTotals(addLocalDays('2026-01-01', index)),
    );

    expect(listUnlockedIds(days.slice(1))).not.toContain(`streak-${dayCount}`);
    expect(listUnlockedIds(days)).toContain(`streak-${dayCount}`);
  });

  it('unlocks the first journal entry', () => {
    expect(listUnlockedIds([], 1)).toEqual(['first-entry']);
  });

  it.each([0, 1])('keeps a stored unlock time with %i entries', (entryCount) => {
    const unlockedAt = '2026-05-01T08:00:00.000Z';

    const milestones = applyUnlocks(
      measureMilestones([], entryCount),
      { 'first-entry': unlockedAt },
      NOW,
    );

    expect(milestones.find(({ id }) => id === 'first-entry')?.unlockedAt).toBe(unlockedAt);
  });
});

describe('selectVisibleMilestones', () => {
  it('leaves out the streaks when scores are hidden', () => {
    const ids = selectVisibleMilestones(measureMilestones([], 0), true).map(({ id }) => id);

    expect(ids).toEqual([
      'first-session',
      'first-entry',
      'check-ins-10',
      'minutes-100',
      'breaths-1000',
    ]);
  });
});

describe('formatUnlockMessage', () => {
  it.each([
    [0, null],
    [1, 'A new milestone: First session.'],
    [3, '3 new milestones are waiting in Journey.'],
  ])('words %i milestones as %s', (count, expectedMessage) => {
    expect(formatUnlockMessage(measureMilestones([], 0).slice(0, count))).toBe(expectedMessage);
  });
});
