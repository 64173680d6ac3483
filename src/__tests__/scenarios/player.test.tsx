import { screen } from '@testing-library/react-native';

import { buildPattern } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import { EXERCISES } from '../../data/exercises';
import { createPatternExercise } from '../../rules/catalog';
import {
  advanceClock,
  createPremiumServices,
  pressButton,
  pressRadio,
  renderApp,
} from '../support/app';
import { reduceFrameRate } from '../support/frames';
import { openExercise, readSessions, renderExercise, suspendTimers } from '../support/player';

/** One exercise per player, with its label and breaths 47.5 seconds in. */
const PLAYERS = [
  { exercise: EXERCISES.fourSevenEight, label: 'Hold', breaths: 2 },
  { exercise: EXERCISES.traceSquare, label: 'Hold', breaths: 3 },
  { exercise: EXERCISES.bilateral, label: 'Right', breaths: 1 },
  { exercise: EXERCISES.bodyScan, label: 'Neck and shoulders', breaths: 0 },
];

describe.each(PLAYERS)('$exercise.title', ({ exercise, label, breaths }) => {
  it('matches the clock after timers stop for 45 seconds', async () => {
    const services = await renderExercise(exercise);
    await advanceClock(1500);

    await suspendTimers(45_000);

    expect(screen.getByTestId('phase-label')).toHaveTextContent(label);
    await pressButton('End');
    expect(await readSessions(services)).toMatchObject([{ calmSeconds: 47, breaths }]);
  });

  it('drops the cues that were missed while timers were stopped', async () => {
    const { haptics } = await renderExercise(exercise);
    const countBefore = haptics.events.length;

    await suspendTimers(45_000);

    expect(haptics.events.length - countBefore).toBeLessThanOrEqual(3);
  });

  it('plays no haptic while paused', async () => {
    const { haptics } = await renderExercise(exercise);
    await advanceClock(2000);
    await pressButton('Pause');
    const countAtPause = haptics.events.length;

    await advanceClock(60_000);

    expect(haptics.events).toHaveLength(countAtPause);
  });

  it('does not count paused time', async () => {
    const services = await renderExercise(exercise);
    await advanceClock(2000);
    await pressButton('Pause');
    await advanceClock(60_000);
    await pressButton('Resume');
    await advanceClock(3000);

    await pressButton('End');

    expect(await readSessions(services)).toMatchObject([{ calmSeconds: 5 }]);
  });

  it('keeps the screen awake until the end, then releases it', async () => {
    const { keepAwake } = await renderExercise(exercise);
    await suspendTimers(170_000);
    expect(keepAwake.calls).toEqual(['activate']);

    await suspendTimers(60_000);

    expect(keepAwake.calls).toEqual(['activate', 'release']);
  });
});

it('lets the screen sleep only while paused', async () => {
  const { keepAwake } = await renderExercise(EXERCISES.box);

  await pressButton('Pause');
  await pressButton('Resume');

  expect(keepAwake.calls).toEqual(['activate', 'release', 'activate']);
});

function getRingStyle() {
  return screen.getAllByTestId('ring-group')[0]!.props.jestAnimatedStyle.value;
}

it('holds the shape still from the moment of a pause in mid-inhale', async () => {
  await renderExercise(EXERCISES.box);
  await advanceClock(2000);
  await pressButton('Pause');
  await advanceClock(500);
  const styleAtPause = getRingStyle();

  await advanceClock(60_000);

  expect(styleAtPause.opacity).toBeCloseTo(0.85);
  expect(getRingStyle()).toEqual(styleAtPause);
});

it('plays no inhale cue after the last exhale', async () => {
  const { haptics } = await renderExercise(EXERCISES.activeExhale);
  const endMs = Date.now() + 36_000;

  await advanceClock(45_000);

  expect(haptics.events.filter(({ atMs }) => atMs >= endMs)).toEqual([
    { type: 'ending', atMs: endMs },
  ]);
});

it('plays 5.5/0.5/5.5/0 for ten minutes with every hold on time', async () => {
  reduceFrameRate();
  const pattern = buildPattern({
    phases: [
      { type: 'inhale', seconds: 5.5 },
      { type: 'hold', seconds: 0.5 },
      { type: 'exhale', seconds: 5.5 },
    ],
  });
  const services = await createPremiumServices();
  await seedRecords(services, { patterns: [pattern] });
  await renderApp({ services });
  await openExercise(createPatternExercise(pattern));
  await pressRadio('10 min');
  await pressButton('Begin');
  const startMs = Date.now();

  await advanceClock(610_000);

  const holdTimes = services.haptics.events
    .filter(({ type }) => type === 'tick')
    .map(({ atMs }) => atMs - startMs);
  expect(holdTimes).toEqual(Array.from({ length: 53 }, (_, cycle) => cycle * 11_500 + 5500));
  expect(await readSessions(services)).toMatchObject([{ calmSeconds: 609, breaths: 53 }]);
});
