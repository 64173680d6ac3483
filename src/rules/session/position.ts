/**
 * Reads a timeline at a time. These functions also run on the UI thread; a worklet is not
 * hoisted, so each one is declared before its callers.
 */
import type {
  HapticCue,
  Segment,
  SegmentTemplate,
  SessionClock,
  Timeline,
  TimelinePosition,
} from '../../types/timeline';
import { interpolateVolume } from '../lungVolume';

const PULSE_DECAY_MS = 320;

export function isExhale(segment: SegmentTemplate): boolean {
  return segment.kind === 'phase' && segment.phase === 'exhale';
}

export function getSegmentEndMs(segment: Segment): number {
  return segment.startMs + segment.durationMs;
}

export function readClock({ baseElapsedMs, runningSinceMs }: SessionClock, nowMs: number): number {
  'worklet';
  return baseElapsedMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

/** Binary search for the last segment that starts at or before `elapsedMs`. */
function findSegmentIndex(segments: Segment[], elapsedMs: number): number {
  'worklet';
  let low = 0;
  let high = segments.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((segments[middle] as Segment).startMs <= elapsedMs) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the segment's latest cue at or before `elapsedMs`. */
export function findLatestCue(segment: Segment, elapsedMs: number): HapticCue | undefined {
  'worklet';
  return segment.cues.filter((cue) => segment.startMs + cue.offsetMs <= elapsedMs).pop();
}

export function getTimelinePosition(timeline: Timeline, elapsedMs: number): TimelinePosition {
  'worklet';
  const segmentIndex = findSegmentIndex(timeline.segments, elapsedMs);
  const segment = timeline.segments[segmentIndex] as Segment;
  const offsetMs = elapsedMs - segment.startMs;
  const isOver = elapsedMs >= timeline.durationMs;
  const progress = isOver ? 1 : offsetMs / segment.durationMs;
  const cue = findLatestCue(segment, elapsedMs);
  return {
    segment,
    segmentIndex,
    progress,
    lungVolume: segment.kind === 'phase' ? interpolateVolume(segment, progress) : 0,
    breathCount: isOver ? timeline.breathCount : segment.priorBreathCount,
    pulse: cue ? cue.intensity * Math.max(0, 1 - (offsetMs - cue.offsetMs) / PULSE_DECAY_MS) : 0,
  };
}

/** Whole seconds as a countdown shows them. */
export function getSecondsUntil(endMs: number, elapsedMs: number): number {
  return Math.max(0, Math.ceil((endMs - elapsedMs) / 1000));
}

/** Returns the next time at which a cue is due or a countdown changes. */
export function getNextEventMs(timeline: Timeline, elapsedMs: number): number {
  const { segment } = getTimelinePosition(timeline, elapsedMs);
  const countdownTimes = [getSegmentEndMs(segment), timeline.durationMs].map(
    (endMs) => endMs - (getSecondsUntil(endMs, elapsedMs) - 1) * 1000,
  );
  const cueTimes = segment.cues.map(({ offsetMs }) => segment.startMs + offsetMs);
  return Math.min(...countdownTimes, ...cueTimes.filter((timeMs) => timeMs > elapsedMs));
}
