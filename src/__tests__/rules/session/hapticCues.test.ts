import fc from 'fast-check';

import { EXERCISES } from '../../../data/exercises';
import { createPhaseCues } from '../../../rules/session/hapticCues';
import { buildTimeline } from '../../../rules/session/timeline';
import { createOptions, createRequest } from '../../support/timelines';

function getDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]!);
}

const INHALE_CUES = createPhaseCues({ type: 'inhale', seconds: 4, startVolume: 0, endVolume: 1 });
const EXHALE_CUES = createPhaseCues({ type: 'exhale', seconds: 6, startVolume: 1, endVolume: 0 });

it('strengthens the pulses of an inhale', () => {
  expect(
    Math.min(...getDifferences(INHALE_CUES.map(({ intensity }) => intensity))),
  ).toBeGreaterThan(0);
});

it('shortens the intervals of an inhale', () => {
  const intervals = getDifferences(INHALE_CUES.map(({ offsetMs }) => offsetMs));

  expect(Math.max(...getDifferences(intervals))).toBeLessThan(0);
});

it('weakens the pulses of an exhale', () => {
  expect(Math.max(...getDifferences(EXHALE_CUES.map(({ intensity }) => intensity)))).toBeLessThan(
    0,
  );
});

it('lengthens the intervals of an exhale', () => {
  const intervals = getDifferences(EXHALE_CUES.map(({ offsetMs }) => offsetMs));

  expect(Math.min(...getDifferences(intervals))).toBeGreaterThan(0);
});

it('stays below three cues a second for any custom timings', () => {
  const secondsArbitrary = fc.integer({ min: 1, max: 24 }).map((halfSeconds) => halfSeconds / 2);
  const types = ['inhale', 'inhale2', 'hold', 'exhale'] as const;

  fc.assert(
    fc.property(fc.array(secondsArbitrary, { minLength: 4, maxLength: 4 }), (seconds) => {
      const phases = types.map((type, index) => ({ type, seconds: seconds[index]! }));
      const { segments } = buildTimeline(createRequest(EXERCISES.box, phases), createOptions(1));

      const cueTimes = segments.flatMap(({ startMs, cues }) =>
        cues.map(({ offsetMs }) => startMs + offsetMs),
      );
      expect(Math.min(...getDifferences(cueTimes))).toBeGreaterThan(1000 / 3);
    }),
    { seed: 1 },
  );
});
