/** Turns a sound into samples, at the loudness that all sounds share. */
import type { Sound } from './sounds';
import { type ChannelCount, MAX_SAMPLE, SAMPLE_RATE_HZ, toFrameCount } from './wav';
import { createWaveform } from './waveforms';

/** The unit of work between yields, and the window over which loudness is measured. */
const SLICE_FRAME_COUNT = toFrameCount(100);
/** RMS of a sound's loudest window, relative to full scale. Leaves headroom for a panned tap. */
const TARGET_RMS = 0.16;

/** Constant-power panning, with both gains at 1 in the centre. */
function getChannelGains(pan: number, channelCount: ChannelCount): number[] {
  if (channelCount === 1) return [1];
  const angle = ((pan + 1) * Math.PI) / 4;
  return [Math.SQRT2 * Math.cos(angle), Math.SQRT2 * Math.sin(angle)];
}

/** Yields after each slice of work, and returns the interleaved samples. */
export function* synthesizeSound(
  sound: Sound,
  channelCount: ChannelCount,
): Generator<null, Int16Array> {
  const getValue = createWaveform(sound);
  const values = new Float32Array(toFrameCount(sound.durationMs));
  let maxEnergy = 0;
  for (let startFrame = 0; startFrame < values.length; startFrame += SLICE_FRAME_COUNT) {
    const endFrame = Math.min(startFrame + SLICE_FRAME_COUNT, values.length);
    let energy = 0;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const value = getValue(frame / SAMPLE_RATE_HZ);
      values[frame] = value;
      energy += value * value;
    }
    maxEnergy = Math.max(maxEnergy, energy);
    yield null;
  }

  // The lower bound keeps the faint remnant of a skipped step from being amplified.
  const maxRms = Math.max(TARGET_RMS, Math.sqrt(maxEnergy / SLICE_FRAME_COUNT));
  const samples = new Int16Array(values.length * channelCount);
  for (const [channel, channelGain] of getChannelGains(sound.pan, channelCount).entries()) {
    const gain = (MAX_SAMPLE * channelGain * TARGET_RMS) / maxRms;
    for (let frame = 0; frame < values.length; frame += 1) {
      samples[frame * channelCount + channel] = (values[frame] as number) * gain;
      if (frame % SAMPLE_RATE_HZ === 0) yield null;
    }
  }
  return samples;
}
