import { addLocalDays } from '../../rules/dates';
import { calculatePresence, getHeatmapLevel, selectRecentDays } from '../../rules/presence';
import type { DayTotals } from '../../types/records';
import { buildDayTotals } from '../support/progress';

const TODAY = '2027-03-10';

function calculateScore(days: DayTotals[]): number {
  return calculatePresence(selectRecentDays(days, TODAY)).score;
}

function buildRecentDays(dayCount: number, overrides: Partial<DayTotals>): DayTotals[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildDayTotals(addLocalDays(TODAY, index + 1 - dayCount), overrides),
  );
}

describe('presence score', () => {
  it('is 0 without activity', () => {
    expect(calculateScore([])).toBe(0);
  });

  it('is 100 with five minutes and a check-in on every day', () => {
    expect(calculateScore(buildRecentDays(28, { calmSeconds: 300, checkInCount: 1 }))).toBe(100);
  });

  it('gives at most 30 points for calm minutes', () => {
    expect(calculateScore(buildRecentDays(7, { calmSeconds: 6000 }))).toBe(10 + 30);
  });

  it('counts days with a check-in rather than check-ins', () => {
    const days = buildRecentDays(14, { sessionCount: 0, calmSeconds: 0, checkInCount: 5 });

    expect(calculateScore(days)).toBe(15);
  });

  it('rounds once, after adding the parts', () => {
    // 1.43 + 0.21 + 1.07, which would be 2 if each part were rounded.
    expect(calculateScore(buildRecentDays(1, { calmSeconds: 60, checkInCount: 1 }))).toBe(3);
  });

  it.each([
    [-28, 0],
    [-27, 2],
    [0, 2],
    [1, 0],
  ])('scores a session %i days from today as %i', (dayOffset, expectedScore) => {
    expect(calculateScore([buildDayTotals(addLocalDays(TODAY, dayOffset))])).toBe(expectedScore);
  });
});

describe('getHeatmapLevel', () => {
  it.each([
    [0, 0],
    [30, 1],
    [299, 1],
    [300, 2],
    [899, 2],
    [900, 3],
  ])('gives %i seconds level %i', (calmSeconds, expectedLevel) => {
    expect(getHeatmapLevel(calmSeconds)).toBe(expectedLevel);
  });
});
