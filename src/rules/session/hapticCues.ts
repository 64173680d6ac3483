/** How each kind of segment feels. */
import type { Step } from '../../types/exercise';
import type { Phase } from '../../types/records';
import type { HapticCue, TapSide } from '../../types/timeline';
import { interpolateVolume, type VolumeRange } from '../lungVolume';

/** Each cue also flashes, and flashes must stay below three a second. */
const MIN_INTERVAL_MS = 340;
const MIN_INTENSITY = 0.25;
/** Leaves full strength to the second inhale. */
const MAX_RAMP_INTENSITY = 0.85;

const INHALE_INTERVALS_MS = { first: 640, last: MIN_INTERVAL_MS };
const EXHALE_INTERVALS_MS = { first: 420, last: 1150 };

function createSinglePulse(intensity: number): HapticCue[] {
  return [{ offsetMs: 0, type: 'pulse', intensity }];
}

function createRamp(
  phase: Phase & VolumeRange,
  intervalsMs: { first: number; last: number },
): HapticCue[] {
  const durationMs = phase.seconds * 1000;
  const cues: HapticCue[] = [];
  for (let offsetMs = 0; offsetMs <= durationMs - MIN_INTERVAL_MS;) {
    const progress = offsetMs / durationMs;
    const volume = interpolateVolume(phase, progress);
    const intensity = MIN_INTENSITY + (MAX_RAMP_INTENSITY - MIN_INTENSITY) * volume;
    cues.push({ offsetMs, type: 'pulse', intensity });
    offsetMs += Math.round(intervalsMs.first + (intervalsMs.last - intervalsMs.first) * progress);
  }
  return cues;
}

export function createPhaseCues(phase: Phase & VolumeRange): HapticCue[] {
  switch (phase.type) {
    case 'inhale':
      return createRamp(phase, INHALE_INTERVALS_MS);
    case 'inhale2':
      return createSinglePulse(1);
    case 'hold':
      return [{ offsetMs: 0, type: 'tick', intensity: MIN_INTENSITY }];
    case 'exhale':
      return createRamp(phase, EXHALE_INTERVALS_MS);
  }
}

/** A phone has one motor, so strength tells the sides apart. */
export function createTapCues(side: TapSide): HapticCue[] {
  return createSinglePulse(side === 'left' ? 1 : 0.4);
}

export function createStepCues({ muscleAction }: Step): HapticCue[] {
  return createSinglePulse(muscleAction === 'tense' ? 1 : 0.6);
}
