import fc from 'fast-check';
import * as v from 'valibot';

import { buildPattern } from '../../../dev/recordBuilders';
import {
  DEFAULT_TIMINGS,
  describeCycle,
  TIMING_FIELDS,
  toPhases,
  toTimings,
  validatePatternName,
} from '../../rules/patternTimings';
import { patternSchema } from '../../types/records';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 300 };

function generateSeconds(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 2, max: max * 2 }).map((halfSeconds) => halfSeconds / 2);
}

const validTimings = fc.record({
  inhale: generateSeconds(1, 12),
  secondInhale: generateSeconds(0, 4),
  holdIn: generateSeconds(0, 12),
  exhale: generateSeconds(1, 16),
  holdOut: generateSeconds(0, 12),
});

it('offers the ranges of each phase', () => {
  expect(TIMING_FIELDS.map(({ key, min, max }) => [key, min, max])).toEqual([
    ['inhale', 1, 12],
    ['secondInhale', 0, 4],
    ['holdIn', 0, 12],
    ['exhale', 1, 16],
    ['holdOut', 0, 12],
  ]);
});

it('leaves out phases of zero length', () => {
  expect(toPhases({ inhale: 4, secondInhale: 0, holdIn: 0, exhale: 8, holdOut: 0.5 })).toEqual([
    { type: 'inhale', seconds: 4 },
    { type: 'exhale', seconds: 8 },
    { type: 'hold', seconds: 0.5 },
  ]);
});

it('recovers any timings from their phases', () => {
  fc.assert(
    fc.property(validTimings, (timings) => {
      expect(toTimings(toPhases(timings))).toEqual(timings);
    }),
    PROPERTY_OPTIONS,
  );
});

it('makes a storable pattern from any timings', () => {
  fc.assert(
    fc.property(validTimings, (timings) => {
      expect(v.is(patternSchema, buildPattern({ phases: toPhases(timings) }))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(['a', 'a'.repeat(30), ` ${'a'.repeat(30)} `])('accepts the name "%s"', (name) => {
  expect(validatePatternName(name)).toBeNull();
});

it.each([
  ['', 'Give your pattern a name.'],
  ['   ', 'Give your pattern a name.'],
  ['a'.repeat(31), 'Keep the name to 30 characters.'],
])('refuses the name "%s"', (name, expected) => {
  expect(validatePatternName(name)).toBe(expected);
});

it('rounds the breathing rate to one decimal', () => {
  const phases = toPhases({ ...DEFAULT_TIMINGS, inhale: 5.5, exhale: 5.5 });

  expect(describeCycle(phases, String)).toBe('11 seconds · 5.5 breaths a minute');
});
