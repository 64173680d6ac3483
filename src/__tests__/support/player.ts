/** Drives the player and reads what it stored. */
import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  createOnboardedServices,
  createPremiumServices,
  openTab,
  pressButton,
  pressElement,
  renderApp,
} from './app';
import type { FakeServices } from '../../../dev/fakeServices';
import { openDatabase } from '../../../dev/seeding';
import { listMonths, readMonth } from '../../storage/historyRepository';
import type { Exercise } from '../../types/exercise';
import type { Session, Settings } from '../../types/records';

export function pressSos(): Promise<void> {
  return pressElement(screen.getByTestId('sos-button'));
}

/** Launches the app for a free user and taps SOS. */
export async function renderSos(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await createOnboardedServices(settings);
  await renderApp({ services });
  await pressSos();
  return services;
}

export async function openExercise(exercise: Exercise): Promise<void> {
  await openTab('Practices');
  await pressButton(new RegExp(`^${exercise.title}`));
}

/** Launches the app for a subscriber and begins `exercise` from Practices. */
export async function renderExercise(
  exercise: Exercise,
  settings?: Partial<Settings>,
): Promise<FakeServices> {
  const services = await createPremiumServices(settings);
  await renderApp({ services });
  await openExercise(exercise);
  await pressButton('Begin');
  return services;
}

/** Moves the clock with no timer firing, as a locked phone does, then lets timers run for 1 s. */
export async function suspendTimers(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceClock(1000);
}

export async function readSessions(services: FakeServices): Promise<Session[]> {
  const database = openDatabase(services);
  const months = await Promise.all(
    (await listMonths(database)).map((month) => readMonth(database, month)),
  );
  return months.flatMap(({ sessions }) => sessions);
}
