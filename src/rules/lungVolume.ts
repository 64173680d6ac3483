/** Lung volume, from 0 (empty) to 1 (full), over a breathing cycle. */
import type { Phase } from '../types/records';

const VOLUME_BEFORE_SECOND_INHALE = 0.72;

export interface VolumeRange {
  startVolume: number;
  endVolume: number;
}

export function addVolumeRanges(phases: Phase[]): (Phase & VolumeRange)[] {
  let volume = 0;
  return phases.map((phase, index) => {
    const startVolume = volume;
    if (phase.type === 'exhale') volume = 0;
    else if (phases[index + 1]?.type === 'inhale2') volume = VOLUME_BEFORE_SECOND_INHALE;
    else if (phase.type !== 'hold') volume = 1;
    return { ...phase, startVolume, endVolume: volume };
  });
}

/** Eases in and out as `progress` goes from 0 to 1. */
export function interpolateVolume(range: VolumeRange, progress: number): number {
  'worklet';
  const easedProgress = (1 - Math.cos(progress * Math.PI)) / 2;
  return range.startVolume + (range.endVolume - range.startVolume) * easedProgress;
}
