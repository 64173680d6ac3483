/** The summary of one calendar month. It takes no journal entry, so it cannot reveal one. */
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { addLocalDays, getMonth, parseLocalDate } from './dates';
import { calculateDayTotals } from './dayTotals';
import { countShifts, type ShiftCounts } from './shifts';
import { type DateRun, findLongestRun } from './streak';
import { listActiveDates, selectDayRange, sumTotals, type Totals } from './totals';
import {
  BODY_STATES,
  type BodyState,
  type CheckIn,
  type DayTotals,
  type Session,
} from '../types/records';

export const MIN_WRAPPED_SESSION_COUNT = 3;
const TOP_PRACTICE_COUNT = 3;

export interface StateCount {
  state: BodyState;
  checkInCount: number;
}

export interface PracticeCount {
  exerciseId: string;
  /** As stored with the month's latest session, since the exercise may have been deleted. */
  title: string;
  sessionCount: number;
}

export interface Wrapped {
  month: string;
  /** Every day of the month. */
  days: DayTotals[];
  totals: Totals;
  /** All four states, the most frequent first. */
  stateMix: StateCount[];
  topPractices: PracticeCount[];
  longestRun: DateRun;
  shifts: ShiftCounts;
}

export function getPreviousMonth(month: string): string {
  return getMonth(addLocalDays(`${month}-01`, -1));
}

export function parseMonth(month: string): Date {
  return parseLocalDate(`${month}-01`);
}

export function hasEnoughPractice(days: DayTotals[], month: string): boolean {
  const monthDays = days.filter(({ localDate }) => localDate.startsWith(month));
  return sumTotals(monthDays).sessionCount >= MIN_WRAPPED_SESSION_COUNT;
}

function countStates(checkIns: CheckIn[]): StateCount[] {
  return BODY_STATES.map((state) => ({
    state,
    checkInCount: checkIns.filter((checkIn) => checkIn.state === state).length,
  })).sort((a, b) => b.checkInCount - a.checkInCount);
}

function rankPractices(sessions: Session[]): PracticeCount[] {
  const practices = new Map<string, PracticeCount>();
  const oldestFirst = [...sessions].sort((a, b) => (a.startedAt < b.startedAt ? -1 : 1));
  for (const { exerciseId, exerciseTitle } of oldestFirst) {
    const sessionCount = (practices.get(exerciseId)?.sessionCount ?? 0) + 1;
    practices.set(exerciseId, { exerciseId, title: exerciseTitle, sessionCount });
  }
  return [...practices.values()]
    .sort((a, b) => b.sessionCount - a.sessionCount)
    .slice(0, TOP_PRACTICE_COUNT);
}

/**
 * Returns null when `month` has too few completed sessions. `checkIns` should include the month
 * before, where the check-in of a session just after midnight on the 1st can be.
 */
export function createWrapped(
  month: string,
  sessions: Session[],
  checkIns: CheckIn[],
): Wrapped | null {
  const isInMonth = ({ localDate }: Session | CheckIn): boolean => localDate.startsWith(month);
  const monthSessions = sessions.filter((session) => session.completed && isInMonth(session));
  const monthCheckIns = checkIns.filter(isInMonth);
  const days = selectDayRange(
    calculateDayTotals(monthSessions, monthCheckIns),
    `${month}-01`,
    getDaysInMonth(parseMonth(month)),
  );
  const longestRun = findLongestRun(listActiveDates(days));
  if (!longestRun || !hasEnoughPractice(days, month)) return null;
  return {
    month,
    days,
    totals: sumTotals(days),
    stateMix: countStates(monthCheckIns),
    topPractices: rankPractices(monthSessions),
    longestRun,
    shifts: countShifts(monthSessions, checkIns),
  };
}
