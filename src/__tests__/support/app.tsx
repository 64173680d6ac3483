/** Renders the whole app on stand-ins, and drives it as a user would. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { createFakeServices, type FakeServices } from '../../../dev/fakeServices';
import { seedEntitlement, seedSettings } from '../../../dev/seeding';
import type { Settings } from '../../types/records';
import type { AppStatus } from '../../types/services/system';

/** Runs the timers that fall due, with the promises and renders that follow from them. */
export async function advanceClock(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// Unmounting stops animations through zero-delay timers, which must run before the clock is reset.
afterEach(() => advanceClock(1));

/** Stand-ins of a free user who has accepted the disclaimer. */
export async function createOnboardedServices(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = createFakeServices();
  await seedSettings(services, settings);
  return services;
}

export async function createPremiumServices(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await createOnboardedServices(settings);
  await seedEntitlement(services);
  return services;
}

export async function renderApp({ services }: { services: FakeServices }): Promise<void> {
  render(<App services={services} />);
  // The first pass loads the launch state, and the second what the stores read once started.
  await advanceClock(0);
  await advanceClock(0);
}

/** Stops the app without letting it write, as a kill does, and launches it on the same storage. */
export async function relaunchApp({ services }: { services: FakeServices }): Promise<void> {
  const storedValues = new Map(services.keyValue.values);
  screen.unmount();
  await advanceClock(1);
  // Clearing the timers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  services.keyValue.values = storedValues;
  services.appState.setStatus('active');
  await renderApp({ services });
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  fireEvent.press(element);
  await advanceClock(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressRadio(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openTab(name: 'Today' | 'Practices' | 'Journey'): Promise<void> {
  return pressElement(screen.getByLabelText(name));
}

export async function toggleSwitch(name: string | RegExp): Promise<void> {
  const control = screen.getByRole('switch', { name });
  fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  await advanceClock(0);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock(0);
}

export async function setAppStatus(services: FakeServices, status: AppStatus): Promise<void> {
  act(() => services.appState.setStatus(status));
  await advanceClock(0);
}
