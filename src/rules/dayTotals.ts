import type { CheckIn, DayTotals, Session } from '../types/records';

/** Returns one row per date with a completed session or a check-in, oldest first. */
export function calculateDayTotals(sessions: Session[], checkIns: CheckIn[]): DayTotals[] {
  const totalsByDate = new Map<string, DayTotals>();

  function getTotals(localDate: string): DayTotals {
    const totals = totalsByDate.get(localDate) ?? {
      localDate,
      sessionCount: 0,
      calmSeconds: 0,
      breaths: 0,
      checkInCount: 0,
    };
    totalsByDate.set(localDate, totals);
    return totals;
  }

  for (const session of sessions.filter(({ completed }) => completed)) {
    const totals = getTotals(session.localDate);
    totals.sessionCount += 1;
    totals.calmSeconds += session.calmSeconds;
    totals.breaths += session.breaths;
  }
  for (const checkIn of checkIns) getTotals(checkIn.localDate).checkInCount += 1;

  return [...totalsByDate.values()].sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
}
