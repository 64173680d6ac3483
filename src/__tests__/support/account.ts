/** Arranges accounts and drives the sign-in screens. */
import { screen } from '@testing-library/react-native';

import { createOnboardedServices, openTab, pressButton, typeText } from './app';
import type { FakeServices } from '../../../dev/fakeServices';
import { SAMPLE_EMAIL, seedSignIn, seedSubscriber } from '../../../dev/scenarios/account';

export const DAY_MS = 86_400_000;
export const STORE_ERROR = "Couldn't reach the store, try again.";

/** The fake auth's log is captured, so that `getLoggedCode` can read it. */
export async function createSignedOutServices(): Promise<FakeServices> {
  const services = await createOnboardedServices();
  services.auth.logMessage = jest.fn();
  return services;
}

export async function createSignedInServices(): Promise<FakeServices> {
  const services = await createSignedOutServices();
  await seedSignIn(services);
  return services;
}

export async function createSubscriberServices(dayCount?: number): Promise<FakeServices> {
  const services = await createSignedOutServices();
  await seedSubscriber(services, dayCount);
  return services;
}

export function getLoggedCode({ auth }: FakeServices): string {
  return jest.mocked(auth.logMessage).mock.lastCall?.[0].slice(-6) ?? '';
}

export async function submitEmail(email = SAMPLE_EMAIL): Promise<void> {
  await typeText('Email', email);
  await pressButton('Send code');
}

/** Expects the sign-in screen to be open. */
export async function completeSignIn(services: FakeServices): Promise<void> {
  await submitEmail();
  await typeText('Code', getLoggedCode(services));
}

/** Expects a tab to be open, and opens Practices. */
export async function isBodyScanLocked(): Promise<boolean> {
  await openTab('Practices');
  screen.getByRole('button', { name: /^Body scan/ });
  return screen.queryByRole('button', { name: /^Body scan.*, locked$/ }) !== null;
}
