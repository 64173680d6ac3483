import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { EXERCISES } from '../../../data/exercises';
import { advanceClock, createOnboardedServices, pressButton, renderApp } from '../../support/app';
import { openExercise, readSessions, renderSos } from '../../support/player';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let listeners: BackListener[] = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
  });
});
afterEach(() => jest.restoreAllMocks());

/** Android calls the newest listener first, and stops at one that handles the press. */
async function pressBack(): Promise<void> {
  act(
    () => void listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
  await advanceClock(0);
}

it('ends and saves a running session', async () => {
  const services = await renderSos();
  await advanceClock(10_000);

  await pressBack();

  expect(screen.getByTestId('summary-breaths')).toHaveTextContent('1');
  expect(await readSessions(services)).toMatchObject([{ calmSeconds: 10 }]);
});

it('ends a paused session', async () => {
  await renderSos();
  await pressButton('Pause');

  await pressBack();

  expect(screen.getByTestId('summary-breaths')).toBeOnTheScreen();
});

it('leaves the summary', async () => {
  await renderSos();
  await pressButton('End');

  await pressBack();

  expect(screen.queryByTestId('summary-breaths')).toBeNull();
});

it('leaves the ready state and stores nothing', async () => {
  const services = await createOnboardedServices();
  await renderApp({ services });
  await openExercise(EXERCISES.box);

  await pressBack();

  expect(screen.queryByText(EXERCISES.box.purpose)).toBeNull();
  expect(await readSessions(services)).toEqual([]);
});

it('returns from Support to the paused session', async () => {
  await renderSos();
  await pressButton('Get help now');

  await pressBack();

  expect(screen.getByTestId('phase-label')).toHaveTextContent('Paused');
});
