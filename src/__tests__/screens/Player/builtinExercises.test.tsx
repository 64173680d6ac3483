import { screen } from '@testing-library/react-native';

import { BUILTIN_EXERCISES, EXERCISES } from '../../../data/exercises';
import { advanceClock } from '../../support/app';
import { reduceFrameRate } from '../../support/frames';
import { readSessions, renderExercise } from '../../support/player';

/** Calm seconds and breaths at the default duration. */
const EXPECTED_RESULTS = [
  { exercise: EXERCISES.sigh, calmSeconds: 180, breaths: 20 },
  { exercise: EXERCISES.activeExhale, calmSeconds: 36, breaths: 6 },
  { exercise: EXERCISES.box, calmSeconds: 188, breaths: 12 },
  { exercise: EXERCISES.fourSevenEight, calmSeconds: 190, breaths: 10 },
  { exercise: EXERCISES.coherence, calmSeconds: 180, breaths: 18 },
  { exercise: EXERCISES.calming, calmSeconds: 180, breaths: 15 },
  { exercise: EXERCISES.awakening, calmSeconds: 180, breaths: 20 },
  { exercise: EXERCISES.buteyko, calmSeconds: 186, breaths: 21 },
  { exercise: EXERCISES.sleep, calmSeconds: 189, breaths: 9 },
  { exercise: EXERCISES.traceSquare, calmSeconds: 188, breaths: 12 },
  { exercise: EXERCISES.traceTriangle, calmSeconds: 180, breaths: 15 },
  { exercise: EXERCISES.traceCircle, calmSeconds: 180, breaths: 18 },
  { exercise: EXERCISES.bilateral, calmSeconds: 180, breaths: 5 },
  { exercise: EXERCISES.muscleRelaxation, calmSeconds: 200, breaths: 0 },
  { exercise: EXERCISES.bodyScan, calmSeconds: 210, breaths: 0 },
  { exercise: EXERCISES.senses, calmSeconds: 180, breaths: 0 },
  { exercise: EXERCISES.elements, calmSeconds: 155, breaths: 0 },
];

it('has an expected result for every built-in exercise', () => {
  expect(EXPECTED_RESULTS.map(({ exercise }) => exercise)).toEqual(BUILTIN_EXERCISES);
});

it.each(EXPECTED_RESULTS)(
  'plays $exercise.title to its summary and stores it',
  async ({ exercise, calmSeconds, breaths }) => {
    reduceFrameRate();
    const services = await renderExercise(exercise);

    await advanceClock(calmSeconds * 1000);

    expect(screen.getByText('How do you feel now?')).toBeOnTheScreen();
    expect(await readSessions(services)).toMatchObject([
      {
        exerciseId: exercise.id,
        exerciseTitle: exercise.title,
        calmSeconds,
        breaths,
        completed: true,
      },
    ]);
  },
);
