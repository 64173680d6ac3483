import fc from 'fast-check';

import { buildTimeline, rescheduleSteps } from '../../rules/session/timeline';
import { END_CHIME } from '../../rules/sound/sounds';
import { renderTrack } from '../../rules/sound/track';
import type { Phase } from '../../types/records';
import type { SessionOptions } from '../../types/session';
import type { Timeline } from '../../types/timeline';
import {
  createBuiltinRequest,
  type DecodedTrack,
  decodeWav,
  getChannelPowers,
  getMaxCurvature,
  getPeak,
  getPitchHz,
  renderChunks,
  sliceTrack,
} from '../support/audioSamples';

const OPTIONS = { durationMinutes: 1, tapsPerSecond: 1 };

function createTimeline(exerciseId: string, options?: Partial<SessionOptions>): Timeline {
  return buildTimeline(createBuiltinRequest(exerciseId), { ...OPTIONS, ...options });
}

function createCustomTimeline(phases: Phase[], durationMinutes: number): Timeline {
  return buildTimeline({ ...createBuiltinRequest('box'), phases }, { ...OPTIONS, durationMinutes });
}

function renderSamples(timeline: Timeline, originMs?: number): DecodedTrack {
  return decodeWav(renderChunks(timeline, originMs));
}

function listPitches(track: DecodedTrack, startTimesMs: number[]): number[] {
  return startTimesMs.map((startMs) => getPitchHz(sliceTrack(track, startMs, 250)));
}

function isSameAudio(a: DecodedTrack, b: DecodedTrack): boolean {
  return a.channels.every((samples, channel) =>
    samples.every((value, frame) => value === b.channels[channel]?.[frame]),
  );
}

describe('the file', () => {
  it.each([
    ['sigh', 1],
    ['bilateral', 2],
  ])(
    'for %s is 16-bit PCM with %i channels, and as long as its header says',
    (id, channelCount) => {
      const bytes = Buffer.concat(renderChunks(createTimeline(id)));

      expect([bytes.toString('ascii', 0, 4), bytes.toString('ascii', 8, 16)]).toEqual([
        'RIFF',
        'WAVEfmt ',
      ]);
      expect(bytes.readUInt32LE(4)).toBe(bytes.length - 8);
      expect([20, 22, 34].map((offset) => bytes.readUInt16LE(offset))).toEqual([
        1,
        channelCount,
        16,
      ]);
      expect(bytes.readUInt32LE(28)).toBe(bytes.readUInt32LE(24) * channelCount * 2);
      expect(bytes.toString('ascii', 36, 40)).toBe('data');
      expect(bytes.readUInt32LE(40)).toBe(bytes.length - 44);
    },
  );

  it('ends with a chime that starts at the end of the timeline and decays to silence', () => {
    const track = renderSamples(createTimeline('sigh'));

    expect(track.durationMs).toBe(63_000 + END_CHIME.durationMs);
    expect(getPeak(sliceTrack(track, 63_000, 20))).toBeGreaterThan(0.1);
    expect(getPeak(sliceTrack(track, track.durationMs - 20, 20))).toBeLessThan(0.002);
  });

  it('leaves out what precedes its origin', () => {
    const timeline = createTimeline('bilateral');

    const track = renderSamples(timeline, 25_137);

    expect(track.durationMs).toBe(timeline.durationMs + END_CHIME.durationMs - 25_137);
    expect(isSameAudio(track, sliceTrack(renderSamples(timeline), 25_137, track.durationMs))).toBe(
      true,
    );
  });

  it('takes no more synthesis for ten minutes than for one', () => {
    const [shortCount, longCount] = [1, 10].map(
      (durationMinutes) =>
        [...renderTrack(createTimeline('box', { durationMinutes }), 0)].filter((chunk) => !chunk)
          .length,
    );

    expect(longCount).toBe(shortCount);
  });

  it('has not drifted by a sample after ten minutes of 5.5/0.5/5.5', () => {
    const phases: Phase[] = [
      { type: 'inhale', seconds: 5.5 },
      { type: 'hold', seconds: 0.5 },
      { type: 'exhale', seconds: 5.5 },
    ];

    const track = renderSamples(createCustomTimeline(phases, 10));

    expect(isSameAudio(sliceTrack(track, 0, 11_500), sliceTrack(track, 52 * 11_500, 11_500))).toBe(
      true,
    );
  });
});

describe('the breath tone', () => {
  it('rises through the inhale', () => {
    const [start = NaN, middle = NaN, end] = listPitches(
      renderSamples(createTimeline('box')),
      [100, 2000, 3600],
    );

    expect(middle).toBeGreaterThan(start + 40);
    expect(end).toBeGreaterThan(middle + 40);
  });

  it('falls through the exhale', () => {
    const [start = NaN, middle = NaN, end] = listPitches(
      renderSamples(createTimeline('box')),
      [8100, 10_000, 11_600],
    );

    expect(middle).toBeLessThan(start - 40);
    expect(end).toBeLessThan(middle - 40);
  });

  it('is higher on the second inhale than anywhere else in the breath', () => {
    const track = renderSamples(createTimeline('sigh'));

    const [secondInhaleHz, ...otherPitches] = listPitches(track, [2400, 1600, 3100]);

    expect(secondInhaleHz).toBeGreaterThan(Math.max(...otherPitches) + 40);
  });

  it('marks a hold with one note and then stays silent', () => {
    const track = renderSamples(createTimeline('box'));

    expect(getPeak(sliceTrack(track, 4000, 50))).toBeGreaterThan(0.1);
    expect(getPeak(sliceTrack(track, 5200, 2800))).toBe(0);
  });

  it('neither clips nor clicks for any custom pattern', () => {
    const createSeconds = (max: number) =>
      fc.integer({ min: 1, max: max * 2 }).map((halves) => halves / 2);
    const secondsByPhase = fc.record({
      inhale: createSeconds(12),
      inhale2: createSeconds(4),
      hold: createSeconds(12),
      exhale: createSeconds(16),
    });

    fc.assert(
      fc.property(secondsByPhase, (seconds) => {
        const types = ['inhale', 'inhale2', 'hold', 'exhale'] as const;
        const phases = types.map((type) => ({ type, seconds: seconds[type] }));
        const track = renderSamples(createCustomTimeline(phases, 0));

        expect(getPeak(track)).toBeLessThan(0.9);
        expect(getMaxCurvature(track)).toBeLessThan(0.06);
      }),
      { seed: 1, numRuns: 6, examples: [[{ inhale: 1, inhale2: 0.5, hold: 0.5, exhale: 1 }]] },
    );
  });
});

describe('taps', () => {
  it('alternate between the left and the right channel', () => {
    const track = renderSamples(createTimeline('bilateral', { tapsPerSecond: 2 }));

    const sides = [0, 500, 1000, 1500].map((startMs) => {
      const [left = NaN, right = NaN] = getChannelPowers(sliceTrack(track, startMs, 500));
      if (left > 30 * right) return 'left';
      return right > 30 * left ? 'right' : 'centre';
    });

    expect(sides).toEqual(['left', 'right', 'left', 'right']);
  });

  it('leave the breath between two sets in the centre', () => {
    const track = renderSamples(createTimeline('bilateral'));

    const [left = NaN, right = NaN] = getChannelPowers(sliceTrack(track, 24_000, 12_000));

    expect(left / right).toBeCloseTo(1);
  });
});

describe('steps', () => {
  it('have a chime, and then silence for the prompt', () => {
    const timeline = createTimeline('elements');

    const track = renderSamples(timeline);

    for (const { startMs, durationMs } of timeline.segments) {
      expect(getPeak(sliceTrack(track, startMs, 50))).toBeGreaterThan(0.1);
      expect(getPeak(sliceTrack(track, startMs + 3000, durationMs - 3000))).toBe(0);
    }
  });

  it.each([0, 1, 40, 700])('that are skipped after %i ms end without a click', (endMs) => {
    const { steps } = createBuiltinRequest('elements').exercise;
    const timeline = rescheduleSteps(createTimeline('elements'), 0, steps, {
      endMs,
      nextStepIndex: 3,
    });

    expect(getMaxCurvature(sliceTrack(renderSamples(timeline), 0, 2000))).toBeLessThan(0.06);
  });
});
