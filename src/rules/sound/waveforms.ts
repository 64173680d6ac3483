/** The shape of each sound over time, at an arbitrary level. */
import type { Glide, Sound, Strike } from './sounds';

type Waveform = (seconds: number) => number;

const { PI, cos, exp, min, sin } = Math;

const GLIDE_ATTACK_SECONDS = 0.09;
const GLIDE_RELEASE_SECONDS = 0.3;
/** The level at a glide's lower end, relative to its higher end. */
const GLIDE_LOW_LEVEL = 0.55;
const STRIKE_ATTACK_SECONDS = 0.008;
const STRIKE_RELEASE_SECONDS = 0.08;
const NOTE_INTERVAL_SECONDS = 0.28;
/** The octave above the fundamental adds warmth, and carries a low note on a small speaker. */
const OCTAVE_LEVEL = 0.25;

/** Rises from 0 to 1 with no corner, since a corner is heard as a click. */
function getFade(progress: number): number {
  return progress >= 1 ? 1 : progress * progress * (3 - 2 * progress);
}

function createGlide({ startHz, endHz, durationMs }: Glide): Waveform {
  const totalSeconds = durationMs / 1000;
  const releaseSeconds = min(GLIDE_RELEASE_SECONDS, totalSeconds / 3);
  const meanHz = (startHz + endHz) / 2;
  const meanLevel = (1 + GLIDE_LOW_LEVEL) / 2;
  const levelSwing = (1 - meanLevel) * Math.sign(endHz - startHz);
  return (seconds) => {
    const easingAngle = (PI * seconds) / totalSeconds;
    // The integral of a frequency that eases from `startHz` to `endHz`, as lung volume does.
    const angle = 2 * PI * meanHz * seconds - (endHz - startHz) * totalSeconds * sin(easingAngle);
    const fade = getFade(
      min(seconds / GLIDE_ATTACK_SECONDS, (totalSeconds - seconds) / releaseSeconds),
    );
    const level = meanLevel - levelSwing * cos(easingAngle);
    return fade * level * (sin(angle) + OCTAVE_LEVEL * sin(2 * angle));
  };
}

function createStrike({ notesHz, decayMs, durationMs }: Strike): Waveform {
  return (seconds) => {
    let sum = 0;
    for (let noteIndex = 0; noteIndex < notesHz.length; noteIndex += 1) {
      const noteSeconds = seconds - noteIndex * NOTE_INTERVAL_SECONDS;
      if (noteSeconds < 0) break;
      const angle = 2 * PI * (notesHz[noteIndex] as number) * noteSeconds;
      const decay = exp((-1000 * noteSeconds) / decayMs);
      // The octave decays twice as fast as the fundamental, as on a struck bar.
      const tone = sin(angle) + OCTAVE_LEVEL * decay * sin(2 * angle);
      sum += getFade(noteSeconds / STRIKE_ATTACK_SECONDS) * decay * tone;
    }
    return sum * getFade((durationMs / 1000 - seconds) / STRIKE_RELEASE_SECONDS);
  };
}

/** The waveform is 0 at both ends of `sound`. */
export function createWaveform(sound: Sound): Waveform {
  return sound.kind === 'glide' ? createGlide(sound) : createStrike(sound);
}
