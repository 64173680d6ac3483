/** What the player should be doing, as a function of the session. */
import { END_CHIME } from './sounds';
import type { OpenSession, SessionStatus } from '../../types/session';
import type { Timeline } from '../../types/timeline';

export interface PlaybackTarget {
  title: string;
  mixesWithMusic: boolean;
  timeline: Timeline;
  /**
   * The epoch milliseconds that correspond to 0 on the timeline; null while the track is paused.
   * It stays the same when a session runs into its end, so the end chime follows with no seek.
   */
  zeroAtMs: number | null;
}

/** Returns null when nothing is left to play. */
export function getPlaybackTarget(
  status: SessionStatus,
  { request, timeline, clock, isStepHeld, elapsedMs, lastActiveAtMs }: OpenSession,
  mixesWithMusic: boolean,
  nowMs: number,
): PlaybackTarget | null {
  const target = { title: request.exercise.title, mixesWithMusic, timeline };
  if (status === 'running' || status === 'paused') {
    const { runningSinceMs, baseElapsedMs } = clock;
    const isPaused = runningSinceMs === null || isStepHeld;
    return { ...target, zeroAtMs: isPaused ? null : runningSinceMs - baseElapsedMs };
  }
  const isChimeDue =
    elapsedMs >= timeline.durationMs && nowMs < lastActiveAtMs + END_CHIME.durationMs;
  return isChimeDue ? { ...target, zeroAtMs: lastActiveAtMs - elapsedMs } : null;
}

export function hasSamePlayerOptions(a: PlaybackTarget, b: PlaybackTarget): boolean {
  return a.title === b.title && a.mixesWithMusic === b.mixesWithMusic;
}

export function isSameTarget(a: PlaybackTarget | null, b: PlaybackTarget | null): boolean {
  if (!a || !b) return a === b;
  return hasSamePlayerOptions(a, b) && a.timeline === b.timeline && a.zeroAtMs === b.zeroAtMs;
}
