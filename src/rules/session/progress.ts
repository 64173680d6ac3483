/** Transitions of an open session. Each takes the wall-clock time and returns a new session. */
import { getSegmentEndMs, getTimelinePosition, readClock } from './position';
import { applyOptions, buildTimeline, rescheduleSteps } from './timeline';
import { getStep } from './wording';
import { DEFAULT_DURATION_MINUTES } from '../../data/exercises';
import type { OpenSession, SessionOptions, SessionRequest } from '../../types/session';

const SHORT_DURATION_MINUTES = 1;
const DEFAULT_TAPS_PER_SECOND = 1;
/** Bounds the calm time of a phone that is put down with a field in focus. */
const MAX_STEP_HOLD_MS = 10 * 60_000;
/** Lets the focus move to the next field without the step ending in between. */
const STEP_RELEASE_DELAY_MS = 3000;

export function createOpenSession(id: string, request: SessionRequest, nowMs: number): OpenSession {
  const isShort = request.origin === 'anchor' || request.origin === 'preview';
  const options = {
    durationMinutes: isShort ? SHORT_DURATION_MINUTES : DEFAULT_DURATION_MINUTES,
    tapsPerSecond: DEFAULT_TAPS_PER_SECOND,
  };
  return {
    id,
    request,
    options,
    timeline: buildTimeline(request, options),
    clock: { baseElapsedMs: 0, runningSinceMs: null },
    elapsedMs: 0,
    startedAtMs: nowMs,
    lastActiveAtMs: nowMs,
    isStepHeld: false,
    postState: null,
  };
}

export function startClock(session: OpenSession, nowMs: number): OpenSession {
  const clock = { baseElapsedMs: session.elapsedMs, runningSinceMs: nowMs };
  return { ...session, clock, lastActiveAtMs: nowMs };
}

export function stopClock(session: OpenSession): OpenSession {
  return { ...session, clock: { baseElapsedMs: session.elapsedMs, runningSinceMs: null } };
}

/** Elapsed time never decreases, and stops at the end of the timeline. */
export function advanceTo(session: OpenSession, nowMs: number): OpenSession {
  if (session.clock.runningSinceMs === null) return session;
  // The phone's clock was set back, so the count continues from here.
  if (nowMs < session.lastActiveAtMs) return startClock(session, nowMs);

  const clockMs = readClock(session.clock, nowMs);
  const elapsedMs = Math.min(clockMs, session.timeline.durationMs);
  const isSameSegment =
    elapsedMs < getSegmentEndMs(getTimelinePosition(session.timeline, session.elapsedMs).segment);
  return {
    ...session,
    elapsedMs,
    lastActiveAtMs: nowMs - (clockMs - elapsedMs),
    isStepHeld: session.isStepHeld && isSameSegment,
  };
}

export function changeOptions(session: OpenSession, change: Partial<SessionOptions>): OpenSession {
  const { request, elapsedMs } = session;
  const options = { ...session.options, ...change };
  const timeline =
    elapsedMs === 0
      ? buildTimeline(request, options)
      : applyOptions(session.timeline, elapsedMs, request, options);
  return { ...session, options, timeline };
}

/** Ends the current step now, and continues `stepOffset` steps away. Past the last, it ends. */
export function skipSteps(session: OpenSession, stepOffset: number): OpenSession {
  const { timeline, elapsedMs, request } = session;
  const { segment } = getTimelinePosition(timeline, elapsedMs);
  if (segment.kind !== 'step') return session;
  const change = { endMs: elapsedMs, nextStepIndex: Math.max(0, segment.stepIndex + stepOffset) };
  return {
    ...session,
    isStepHeld: false,
    timeline: rescheduleSteps(timeline, elapsedMs, request.exercise.steps, change),
  };
}

export function holdStep(session: OpenSession, isStepHeld: boolean): OpenSession {
  const { timeline, elapsedMs, request } = session;
  const { segment } = getTimelinePosition(timeline, elapsedMs);
  if (segment.kind !== 'step' || !(isStepHeld || session.isStepHeld)) return session;

  const plannedEndMs =
    segment.startMs + getStep(request.exercise, segment.stepIndex).seconds * 1000;
  const endMs = Math.max(
    plannedEndMs,
    elapsedMs + (isStepHeld ? MAX_STEP_HOLD_MS : STEP_RELEASE_DELAY_MS),
  );
  const change = { endMs, nextStepIndex: segment.stepIndex + 1 };
  return {
    ...session,
    isStepHeld,
    timeline: rescheduleSteps(timeline, elapsedMs, request.exercise.steps, change),
  };
}
