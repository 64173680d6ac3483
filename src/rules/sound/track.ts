/** Renders a timeline, followed by the end chime, as one finite WAV. */
import { END_CHIME, getSegmentSound, type Sound } from './sounds';
import { synthesizeSound } from './synthesis';
import { type ChannelCount, createWavHeader, toFrameCount } from './wav';
import type { Timeline } from '../../types/timeline';

const CHUNK_FRAME_COUNT = toFrameCount(10_000);

interface Clip {
  /** Negative for a sound that began before the track. */
  startFrame: number;
  samples: Int16Array;
}

function listSounds(timeline: Timeline, originMs: number): { startMs: number; sound: Sound }[] {
  return [
    ...timeline.segments.map((segment) => ({
      startMs: segment.startMs,
      sound: getSegmentSound(segment),
    })),
    { startMs: timeline.durationMs, sound: END_CHIME },
  ].filter(({ startMs, sound }) => startMs + sound.durationMs > originMs);
}

/** Each distinct sound is synthesized once, and its clips share the samples. */
function* synthesizeClips(
  timeline: Timeline,
  originMs: number,
  channelCount: ChannelCount,
): Generator<null, Clip[]> {
  const samplesBySound = new Map<string, Int16Array>();
  const clips: Clip[] = [];
  for (const { startMs, sound } of listSounds(timeline, originMs)) {
    const key = JSON.stringify(sound);
    const samples = samplesBySound.get(key) ?? (yield* synthesizeSound(sound, channelCount));
    samplesBySound.set(key, samples);
    clips.push({ startFrame: toFrameCount(startMs - originMs), samples });
  }
  return clips;
}

/**
 * Yields the file's chunks in order, and null between slices of synthesis, so that no step is
 * long. The track's position 0 is `originMs` on the timeline. Only a track with taps is stereo.
 */
export function* renderTrack(timeline: Timeline, originMs: number): Generator<Uint8Array | null> {
  const channelCount = timeline.segments.some(({ kind }) => kind === 'tap') ? 2 : 1;
  const frameCount = Math.max(
    0,
    toFrameCount(timeline.durationMs + END_CHIME.durationMs - originMs),
  );
  const clips = yield* synthesizeClips(timeline, originMs, channelCount);

  yield createWavHeader(frameCount, channelCount);
  for (let chunkFrame = 0; chunkFrame < frameCount; chunkFrame += CHUNK_FRAME_COUNT) {
    const chunk = new Int16Array(
      Math.min(CHUNK_FRAME_COUNT, frameCount - chunkFrame) * channelCount,
    );
    for (const { startFrame, samples } of clips) {
      const offset = (startFrame - chunkFrame) * channelCount;
      if (offset >= chunk.length) break;
      if (offset + samples.length <= 0) continue;
      chunk.set(samples.subarray(Math.max(0, -offset), chunk.length - offset), Math.max(0, offset));
    }
    // WAV is little-endian, as is every phone.
    yield new Uint8Array(chunk.buffer);
  }
}
