import { fireEvent, screen } from '@testing-library/react-native';

import { EXERCISES } from '../../data/exercises';
import { advanceClock } from '../support/app';
import { renderExercise } from '../support/player';

async function increaseRate(stepCount: number): Promise<void> {
  for (let step = 0; step < stepCount; step += 1) {
    fireEvent(screen.getByRole('adjustable', { name: 'Speed' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceClock(0);
  }
}

it('changes the rate from the next tap, with no restart or double tap', async () => {
  const { haptics } = await renderExercise(EXERCISES.bilateral);
  const startMs = Date.now();
  await advanceClock(2300);

  await increaseRate(4);
  await advanceClock(1800);

  expect(haptics.events.map(({ atMs }) => atMs - startMs)).toEqual([
    0, 1000, 2000, 3000, 3500, 4000,
  ]);
});

it('still pauses for a breath after the 24th tap when the rate changed in mid-set', async () => {
  await renderExercise(EXERCISES.bilateral);
  await advanceClock(9300);
  await increaseRate(4);

  await advanceClock(7500);
  expect(screen.getByText('24 of 24 taps, then one slow breath')).toBeOnTheScreen();
  await advanceClock(300);

  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
});

it('gives left and right different strengths', async () => {
  const { haptics } = await renderExercise(EXERCISES.bilateral);

  await advanceClock(3000);

  expect(haptics.events.map(({ intensity }) => intensity)).toEqual([1, 0.4, 1, 0.4]);
});

it('lights only the pad of the current tap', async () => {
  await renderExercise(EXERCISES.bilateral);

  await advanceClock(1300);

  expect(screen.getByTestId('right-pad').props.jestAnimatedStyle.value.opacity).toBeGreaterThan(
    0.9,
  );
  expect(screen.getByTestId('left-pad').props.jestAnimatedStyle.value.opacity).toBeLessThan(0.3);
});

it('says that it is not therapy', async () => {
  await renderExercise(EXERCISES.bilateral);

  expect(screen.getByText('A self-help tool, not therapy.')).toBeOnTheScreen();
});
