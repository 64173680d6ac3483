/** Decodes a rendered track by its own header, and measures its samples. */
import { BUILTIN_EXERCISES } from '../../data/exercises';
import { getExercisePhases } from '../../rules/catalog';
import { renderTrack } from '../../rules/sound/track';
import type { SessionRequest } from '../../types/session';
import type { Timeline } from '../../types/timeline';

const HEADER_BYTE_COUNT = 44;
const LOUDNESS_WINDOW_MS = 100;

export interface DecodedTrack {
  framesPerMs: number;
  durationMs: number;
  /** Samples from -1 to 1. */
  channels: Float32Array[];
}

export function createBuiltinRequest(exerciseId: string): SessionRequest {
  const exercise = BUILTIN_EXERCISES.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error(`exerciseId ${exerciseId} is not built in`);
  return { exercise, phases: getExercisePhases(exercise, []), origin: 'recommendation' };
}

export function decodeWav(chunks: Uint8Array[]): DecodedTrack {
  const bytes = Buffer.concat(chunks);
  const channelCount = bytes.readUInt16LE(22);
  const framesPerMs = bytes.readUInt32LE(24) / 1000;
  const frameCount = bytes.readUInt32LE(40) / bytes.readUInt16LE(32);
  const samples = new Int16Array(new Uint8Array(bytes.subarray(HEADER_BYTE_COUNT)).buffer);
  const channels = Array.from({ length: channelCount }, (_, channel) =>
    new Float32Array(frameCount).map(
      (_zero, frame) => (samples[frame * channelCount + channel] ?? NaN) / 32_768,
    ),
  );
  return { framesPerMs, durationMs: frameCount / framesPerMs, channels };
}

export function renderChunks(timeline: Timeline, originMs = 0): Uint8Array[] {
  return [...renderTrack(timeline, originMs)].filter((chunk) => chunk !== null);
}

export function sliceTrack(track: DecodedTrack, startMs: number, durationMs: number): DecodedTrack {
  const channels = track.channels.map((samples) =>
    samples.subarray(startMs * track.framesPerMs, (startMs + durationMs) * track.framesPerMs),
  );
  return { ...track, durationMs, channels };
}

export function getPeak({ channels }: DecodedTrack): number {
  const { abs, max } = Math;
  return max(
    ...channels.map((samples) => samples.reduce((peak, value) => max(peak, abs(value)), 0)),
  );
}

/** A click is a sample that leaves the curve of its neighbours: a large second difference. */
export function getMaxCurvature({ channels }: DecodedTrack): number {
  const { abs, max } = Math;
  let maxCurvature = 0;
  for (const samples of channels) {
    let [beforePrevious, previous] = [0, 0];
    for (const value of samples) {
      maxCurvature = max(maxCurvature, abs(value - 2 * previous + beforePrevious));
      beforePrevious = previous;
      previous = value;
    }
  }
  return maxCurvature;
}

/** The mean square of each channel. */
export function getChannelPowers({ channels }: DecodedTrack): number[] {
  return channels.map(
    (samples) => samples.reduce((sum, value) => sum + value ** 2, 0) / samples.length,
  );
}

/** The power of the loudest window, over all channels, in decibels. */
export function getLoudnessDb(track: DecodedTrack): number {
  const windowPowers = Array.from({ length: track.durationMs / LOUDNESS_WINDOW_MS }, (_, index) =>
    getChannelPowers(sliceTrack(track, index * LOUDNESS_WINDOW_MS, LOUDNESS_WINDOW_MS)),
  ).map((powers) => powers.reduce((sum, power) => sum + power) / powers.length);
  return 10 * Math.log10(Math.max(...windowPowers));
}

/** Counts the first channel's upward zero crossings. */
export function getPitchHz({ channels: [samples], durationMs }: DecodedTrack): number {
  const crossings = samples?.filter((value, frame) => value > 0 && (samples[frame - 1] ?? 1) <= 0);
  return ((crossings?.length ?? 0) * 1000) / durationMs;
}
