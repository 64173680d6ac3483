/** The body state that Today shows and recommends for. */
import { toLocalDate } from './dates';
import type { BodyState, CheckIn, Session } from '../types/records';

export interface TodayState {
  state: BodyState;
  intensity: number | null;
  at: string;
  source: 'checkIn' | 'summary';
}

/**
 * Returns the latest check-in of the local day, or the state picked on a summary after it.
 * Returns null until the day's first check-in.
 */
export function getTodayState(
  checkIns: CheckIn[],
  sessions: Session[],
  now: Date,
): TodayState | null {
  const today = toLocalDate(now);
  const checkInStates = checkIns
    .filter(({ localDate }) => localDate === today)
    .map(({ state, intensity, at }): TodayState => ({ state, intensity, at, source: 'checkIn' }));
  if (checkInStates.length === 0) return null;

  const summaryStates = sessions.flatMap(({ localDate, postState, endedAt }): TodayState[] =>
    localDate === today && postState
      ? [{ state: postState, intensity: null, at: endedAt, source: 'summary' }]
      : [],
  );
  return [...summaryStates, ...checkInStates].reduce((latest, candidate) =>
    Date.parse(candidate.at) >= Date.parse(latest.at) ? candidate : latest,
  );
}
