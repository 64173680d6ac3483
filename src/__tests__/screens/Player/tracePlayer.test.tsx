import { act, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { EXERCISES } from '../../../data/exercises';
import { advanceClock, pressButton } from '../../support/app';
import { FRAME_INTERVAL_MS } from '../../support/frames';
import { renderExercise } from '../../support/player';

/** `fireGestureHandler` always ends the gesture, so these tests call its callbacks singly. */
function getHandlers() {
  return (getByGestureTestId('trace') as PanGesture).handlers as unknown as {
    onUpdate(point: { x: number; y: number }): void;
    onFinalize(): void;
  };
}

/** Keeps the finger `distance` points beside the dot, which travels straight up the first side. */
async function followDot(distance: number, durationMs: number): Promise<void> {
  const center = screen.getByTestId('trace-stage').props.style[1].width / 2;
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
    const [{ translateX }, { translateY }] =
      screen.getByTestId('trace-dot').props.jestAnimatedStyle.value.transform;
    getHandlers().onUpdate({ x: center + translateX + distance, y: center + translateY });
    await advanceClock(FRAME_INTERVAL_MS);
  }
}

async function renderTrace() {
  const services = await renderExercise(EXERCISES.traceSquare);
  await advanceClock(800);
  return services;
}

it.each([
  { distance: 39, durationMs: 900, isShown: false },
  { distance: 39, durationMs: 1100, isShown: false },
  { distance: 41, durationMs: 900, isShown: false },
  { distance: 41, durationMs: 1100, isShown: true },
])(
  'at $distance pt for $durationMs ms, "Find the dot" shown is $isShown',
  async ({ distance, durationMs, isShown }) => {
    await renderTrace();

    await followDot(distance, durationMs);

    expect(screen.queryByText('Find the dot') !== null).toBe(isShown);
  },
);

it('clears the hint when the finger returns', async () => {
  await renderTrace();
  await followDot(80, 1200);

  await followDot(0, 200);

  expect(screen.getByText('Keep your finger on the dot')).toBeOnTheScreen();
});

it('counts a lifted finger as off the dot, and continues', async () => {
  await renderTrace();
  await followDot(0, 200);

  getHandlers().onFinalize();
  await advanceClock(3500);

  expect(screen.getByText('Find the dot')).toBeOnTheScreen();
  expect(screen.getByTestId('phase-label')).toHaveTextContent('Hold');
});

it('does not count paused time as off the dot', async () => {
  await renderTrace();
  await followDot(0, 200);
  await pressButton('Pause');
  getHandlers().onFinalize();

  await advanceClock(5000);
  await pressButton('Resume');
  await advanceClock(500);

  expect(screen.queryByText('Find the dot')).toBeNull();
});

it('only invites a finger before the first touch', async () => {
  await renderTrace();

  await advanceClock(3000);

  expect(screen.getByText('Rest a finger on the dot')).toBeOnTheScreen();
});

it('is a plain breath guide with a screen reader', async () => {
  const { accessibility } = await renderTrace();

  act(() => accessibility.setPreferences({ isScreenReaderOn: true }));

  expect(screen.queryByTestId('trace-stage')).toBeNull();
  expect(screen.getByText('Softly, through your nose')).toBeOnTheScreen();
});
