import { buildPattern } from '../../../dev/recordBuilders';
import { HOLD_CAUTION } from '../../data/breathExercises';
import { BUILTIN_EXERCISES, EXERCISES } from '../../data/exercises';
import {
  createPatternExercise,
  getExercisePhases,
  getNominalSeconds,
  getPhasesCaution,
  listExercises,
} from '../../rules/catalog';
import { DEFAULT_TIMINGS, toPhases } from '../../rules/patternTimings';

describe('listExercises', () => {
  it('has 17 built-in exercises with distinct ids', () => {
    expect(new Set(listExercises([]).map(({ id }) => id)).size).toBe(17);
  });

  it('appends a custom pattern as a breath exercise', () => {
    expect(listExercises([buildPattern()]).at(-1)).toMatchObject({
      id: 'pattern-evening',
      category: 'breath',
      title: 'Evening',
      subtitle: 'Your pattern · 4–8',
    });
  });
});

describe('getExercisePhases', () => {
  it.each([
    ['sigh', 'inhale 2, inhale2 1, exhale 6'],
    ['activeExhale', 'inhale 2, exhale 4'],
    ['box', 'inhale 4, hold 4, exhale 4, hold 4'],
    ['fourSevenEight', 'inhale 4, hold 7, exhale 8'],
    ['sleep', 'inhale 4, hold 7, exhale 10'],
    ['coherence', 'inhale 5, exhale 5'],
    ['calming', 'inhale 4, hold 2, exhale 6'],
    ['buteyko', 'inhale 3, exhale 3, hold 3'],
    ['awakening', 'inhale 6, exhale 3'],
  ] as const)('times %s as %s', (key, expected) => {
    const phases = getExercisePhases(EXERCISES[key], []);

    expect(phases.map(({ type, seconds }) => `${type} ${seconds}`).join(', ')).toBe(expected);
  });

  it('finds the phases of a custom pattern', () => {
    const pattern = buildPattern();

    expect(getExercisePhases(createPatternExercise(pattern), [pattern])).toEqual(pattern.phases);
  });

  it('returns phases for exactly the exercises that have no steps', () => {
    const withPhases = BUILTIN_EXERCISES.filter((item) => getExercisePhases(item, []).length > 0);

    expect(withPhases).toEqual(BUILTIN_EXERCISES.filter(({ steps }) => steps.length === 0));
  });
});

describe('getNominalSeconds', () => {
  it.each([
    ['box', 180],
    ['activeExhale', 36],
    ['muscleRelaxation', 200],
  ] as const)('advertises %s as %i s', (key, expected) => {
    const exercise = EXERCISES[key];

    expect(getNominalSeconds(exercise, getExercisePhases(exercise, []))).toBe(expected);
  });
});

describe('getPhasesCaution', () => {
  it('warns of dizziness for a cycle under 5 s', () => {
    const phases = toPhases({ ...DEFAULT_TIMINGS, inhale: 2, exhale: 2.5 });

    expect(getPhasesCaution(phases)).toMatch(/dizzy/);
  });

  it('has no caution for a 5 s cycle without a hold', () => {
    expect(getPhasesCaution(toPhases({ ...DEFAULT_TIMINGS, inhale: 2, exhale: 3 }))).toBeNull();
  });

  it('cautions about a hold', () => {
    expect(getPhasesCaution(toPhases({ ...DEFAULT_TIMINGS, holdOut: 2 }))).toBe(HOLD_CAUTION);
  });
});
