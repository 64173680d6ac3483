/** Histories for the tests of Journey, milestones and the monthly wrapped. */
import { buildCheckIn, buildSession } from '../../../dev/recordBuilders';
import type { BodyState, CheckIn, DayTotals, Session } from '../../types/records';

export function getTimeDaysAgo(dayCount: number, hour = 9): Date {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - dayCount, hour);
}

/** One session on each of the `dayCount` days before today. */
export function buildDailySessions(dayCount: number, overrides?: Partial<Session>): Session[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildSession(getTimeDaysAgo(index + 1), overrides),
  );
}

export function buildDayTotals(localDate: string, overrides: Partial<DayTotals> = {}): DayTotals {
  return { localDate, sessionCount: 1, calmSeconds: 60, breaths: 5, checkInCount: 0, ...overrides };
}

/** A check-in in `preState` at `start`, then one session a minute for each of `postStates`. */
export function buildRatedSessions(
  start: Date,
  preState: BodyState,
  postStates: (BodyState | null)[],
  overrides?: Partial<Session>,
): { sessions: Session[]; checkIns: CheckIn[] } {
  const checkIn = buildCheckIn(start, { state: preState });
  const sessions = postStates.map((postState, index) =>
    buildSession(new Date(start.getTime() + (index + 1) * 60_000), {
      preStateId: checkIn.id,
      postState,
      ...overrides,
    }),
  );
  return { sessions, checkIns: [checkIn] };
}
