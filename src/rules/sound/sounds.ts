/** How each kind of segment sounds. */
import type { Segment } from '../../types/timeline';

/** `pan` runs from -1 (left) to 1 (right). */
interface SoundBase {
  durationMs: number;
  pan: number;
}

/** A sustained tone that is louder at its higher end. */
export interface Glide extends SoundBase {
  kind: 'glide';
  startHz: number;
  endHz: number;
}

/** Struck notes, one after another, each of which decays by 1/e in `decayMs`. */
export interface Strike extends SoundBase {
  kind: 'strike';
  notesHz: number[];
  decayMs: number;
}

export type Sound = Glide | Strike;

/** One major chord, so that every sound suits the others. A phone's speaker loses lower notes. */
const NOTES_HZ = { C4: 261.63, E4: 329.63, G4: 392, C5: 523.25, E5: 659.26 };
/** Short of 1, since a sound in one ear only is uncomfortable on headphones. */
const TAP_PAN = 0.85;

function createStrike(notesHz: number[], durationMs: number, pan = 0): Strike {
  return { kind: 'strike', notesHz, durationMs, decayMs: durationMs / 5, pan };
}

const STEP_CHIME = createStrike([NOTES_HZ.C5], 3000);
export const END_CHIME = createStrike([NOTES_HZ.E5, NOTES_HZ.G4, NOTES_HZ.C5], 4000);

/** Pitch follows lung volume over a fifth. */
function getBreathHz(lungVolume: number): number {
  return NOTES_HZ.C4 + (NOTES_HZ.G4 - NOTES_HZ.C4) * lungVolume;
}

function getFullSound(segment: Segment): Sound {
  if (segment.kind === 'step') return STEP_CHIME;
  if (segment.kind === 'tap') {
    return createStrike([NOTES_HZ.E4], 300, segment.side === 'left' ? -TAP_PAN : TAP_PAN);
  }
  const { phase, durationMs, startVolume, endVolume } = segment;
  const glide = { kind: 'glide', durationMs, pan: 0 } as const;
  switch (phase) {
    case 'inhale':
    case 'exhale':
      return { ...glide, startHz: getBreathHz(startVolume), endHz: getBreathHz(endVolume) };
    case 'inhale2':
      return { ...glide, startHz: NOTES_HZ.G4, endHz: NOTES_HZ.C5 };
    case 'hold':
      return createStrike([getBreathHz(startVolume)], 1200);
  }
}

/** The sound starts with `segment` and never outlasts it. */
export function getSegmentSound(segment: Segment): Sound {
  const sound = getFullSound(segment);
  return { ...sound, durationMs: Math.min(sound.durationMs, segment.durationMs) };
}
