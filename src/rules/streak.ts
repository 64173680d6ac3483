/** Runs of consecutive active dates. */

const DAY_MS = 86_400_000;

export interface DateRun {
  firstDate: string;
  lastDate: string;
  dayCount: number;
}

export interface Streak {
  current: number;
  best: number;
}

/** A date without a time parses as UTC, where every day has the same length. */
function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

function listRuns(activeDates: string[]): DateRun[] {
  const runs: DateRun[] = [];
  for (const date of activeDates) {
    const run = runs[runs.length - 1];
    if (run && countDaysBetween(run.lastDate, date) === 1) {
      run.lastDate = date;
      run.dayCount += 1;
    } else {
      runs.push({ firstDate: date, lastDate: date, dayCount: 1 });
    }
  }
  return runs;
}

/** `activeDates` must be distinct and ascending. The earliest of equally long runs wins. */
export function findLongestRun(activeDates: string[]): DateRun | undefined {
  return listRuns(activeDates).sort((a, b) => b.dayCount - a.dayCount)[0];
}

/**
 * `activeDates` must be distinct and ascending. The current run may end after `today`, as it does
 * after travelling west across midnight.
 */
export function calculateStreak(activeDates: string[], today: string): Streak {
  const runs = listRuns(activeDates);
  const currentRun = runs.find(
    ({ firstDate, lastDate }) => firstDate <= today && countDaysBetween(lastDate, today) <= 1,
  );
  return {
    current: currentRun?.dayCount ?? 0,
    best: Math.max(0, ...runs.map(({ dayCount }) => dayCount)),
  };
}
