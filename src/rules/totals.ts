/** Sums over per-day totals. */
import { addLocalDays } from './dates';
import type { DayTotals } from '../types/records';

export interface Totals {
  sessionCount: number;
  calmSeconds: number;
  /** Rounded down. */
  calmMinutes: number;
  breaths: number;
  checkInCount: number;
}

export function sumTotals(days: DayTotals[]): Totals {
  const sums = { sessionCount: 0, calmSeconds: 0, breaths: 0, checkInCount: 0 };
  for (const day of days) {
    sums.sessionCount += day.sessionCount;
    sums.calmSeconds += day.calmSeconds;
    sums.breaths += day.breaths;
    sums.checkInCount += day.checkInCount;
  }
  return { ...sums, calmMinutes: Math.floor(sums.calmSeconds / 60) };
}

export function listActiveDates(days: DayTotals[]): string[] {
  return days.filter(({ sessionCount }) => sessionCount > 0).map(({ localDate }) => localDate);
}

/** Returns `dayCount` consecutive days from `firstDate`, with zeros for those absent from `days`. */
export function selectDayRange(
  days: DayTotals[],
  firstDate: string,
  dayCount: number,
): DayTotals[] {
  const laterDays = days.filter(({ localDate }) => localDate >= firstDate);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const localDate = addLocalDays(firstDate, dayIndex);
    const emptyDay = { localDate, sessionCount: 0, calmSeconds: 0, breaths: 0, checkInCount: 0 };
    return laterDays.find((day) => day.localDate === localDate) ?? emptyDay;
  });
}
