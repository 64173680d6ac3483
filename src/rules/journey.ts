/** The figures of the Journey tab, all derived from per-day totals. */
import { getMonth } from './dates';
import { calculatePresence, type Presence, selectRecentDays } from './presence';
import { calculateStreak, type Streak } from './streak';
import { listActiveDates, sumTotals, type Totals } from './totals';
import { getPreviousMonth, hasEnoughPractice } from './wrapped';
import type { DayTotals } from '../types/records';

export interface JourneySummary {
  totals: Totals;
  streak: Streak;
  presence: Presence;
  recentDays: DayTotals[];
  wrappedMonth: string;
  hasWrapped: boolean;
}

/** `days` must be oldest first. */
export function summarizeJourney(days: DayTotals[], today: string): JourneySummary {
  const recentDays = selectRecentDays(days, today);
  const wrappedMonth = getPreviousMonth(getMonth(today));
  return {
    totals: sumTotals(days),
    streak: calculateStreak(listActiveDates(days), today),
    presence: calculatePresence(recentDays),
    recentDays,
    wrappedMonth,
    hasWrapped: hasEnoughPractice(days, wrappedMonth),
  };
}
