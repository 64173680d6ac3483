/** Turns a session's progress into its stored record. */
import type { CheckIn, Session } from '../../types/records';
import type { OpenSession } from '../../types/session';
import { toLocalDate } from '../dates';
import { getTimelinePosition } from './position';

export const MIN_COMPLETED_SECONDS = 30;
const PRE_STATE_WINDOW_MS = 60 * 60_000;

function findPreStateId(checkIns: CheckIn[], startedAtMs: number): string | null {
  const [latest] = checkIns
    .map(({ id, at }) => ({ id, ageMs: startedAtMs - Date.parse(at) }))
    .filter(({ ageMs }) => ageMs >= 0 && ageMs <= PRE_STATE_WINDOW_MS)
    .sort((a, b) => a.ageMs - b.ageMs);
  return latest?.id ?? null;
}

export function createSessionRecord(session: OpenSession, checkIns: CheckIn[]): Session {
  const calmSeconds = Math.floor(session.elapsedMs / 1000);
  return {
    id: session.id,
    exerciseId: session.request.exercise.id,
    exerciseTitle: session.request.exercise.title,
    localDate: toLocalDate(session.startedAtMs),
    startedAt: new Date(session.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(session.startedAtMs, session.lastActiveAtMs)).toISOString(),
    calmSeconds,
    breaths: getTimelinePosition(session.timeline, session.elapsedMs).breathCount,
    completed: calmSeconds >= MIN_COMPLETED_SECONDS,
    preStateId: findPreStateId(checkIns, session.startedAtMs),
    postState: session.postState,
  };
}
