/** Drives the check-in, the Practices list and the builder. */
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock, openTab, pressButton, pressRadio, renderApp } from './app';
import type { FakeServices } from '../../../dev/fakeServices';

/** Starts on Today, before or after the day's first check-in. */
export async function checkIn(stateLabel: string, intensity?: number): Promise<void> {
  await pressButton(/^Check in$|Update$/);
  await pressRadio(stateLabel);
  if (intensity) await adjustValue('How strong?', intensity);
  await pressButton('Save');
}

export function getRecommendationTitle(): string {
  return screen.getByTestId('recommendation-title').props.children;
}

export async function renderPractices(services: FakeServices): Promise<void> {
  await renderApp({ services });
  await openTab('Practices');
}

/** Adjusts a slider or stepper as a screen reader does. A negative `stepCount` decrements. */
export async function adjustValue(label: string, stepCount: number): Promise<void> {
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  const control = screen.getByRole('adjustable', { name: label });
  for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex += 1) {
    fireEvent(control, 'accessibilityAction', { nativeEvent });
  }
  await advanceClock(0);
}
