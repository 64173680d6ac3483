/** The schedule that animation, haptics, sound, announcements and the saved record all read. */
import type { PhaseType } from './records';

export interface HapticCue {
  /** From the start of the segment. */
  offsetMs: number;
  /** A `tick` is the faint click of a hold; a `pulse` has the given intensity. */
  type: 'pulse' | 'tick';
  /** From 0 to 1. */
  intensity: number;
}

export type TapSide = 'left' | 'right';

/** A segment before it has a place in time. */
export type SegmentTemplate = { durationMs: number; cues: HapticCue[] } & (
  | { kind: 'phase'; phase: PhaseType; phaseIndex: number; startVolume: number; endVolume: number }
  | { kind: 'tap'; side: TapSide; tapIndex: number }
  | { kind: 'step'; stepIndex: number }
);

export type Segment = SegmentTemplate & {
  startMs: number;
  /** Exhales completed before this segment. */
  priorBreathCount: number;
};

/** Segments are contiguous from 0, so a time on the timeline is also the calm time so far. */
export interface Timeline {
  segments: Segment[];
  durationMs: number;
  breathCount: number;
}

export interface TimelinePosition {
  segment: Segment;
  segmentIndex: number;
  /** From 0 to 1 within the segment. */
  progress: number;
  /** From 0 to 1; 0 outside breath phases. */
  lungVolume: number;
  breathCount: number;
  /** Strength of the visual pulse, from 0 to 1. It rises at each cue and then decays. */
  pulse: number;
}

/** Elapsed time as a function of the wall clock. */
export interface SessionClock {
  /** Elapsed time at `runningSinceMs`, or while stopped. */
  baseElapsedMs: number;
  /** Epoch milliseconds; null while stopped. */
  runningSinceMs: number | null;
}
