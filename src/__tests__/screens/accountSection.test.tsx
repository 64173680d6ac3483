import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { SAMPLE_EMAIL, SAMPLE_USER_ID } from '../../../dev/scenarios/account';
import {
  completeSignIn,
  createSignedInServices,
  createSubscriberServices,
} from '../support/account';
import { pressButton, renderApp } from '../support/app';

async function openSettings(services: FakeServices): Promise<void> {
  await renderApp({ services });
  await pressButton('Settings');
}

it('shows the plan and its end date', async () => {
  await openSettings(await createSubscriberServices(30));

  expect(screen.getByText('Yearly plan, active until Apr 9, 2027')).toBeOnTheScreen();
});

it('says when a restore finds no plan', async () => {
  await openSettings(await createSignedInServices());

  await pressButton('Restore purchases');

  expect(screen.getByText(/^We didn’t find an active plan/)).toBeOnTheScreen();
});

it('signs out offline and returns to the free plan', async () => {
  const services = await createSubscriberServices();
  services.server.outage = 'offline';
  await openSettings(services);

  await pressButton(/^Sign out/);
  await pressButton('Yes, sign out');

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(screen.queryByText(SAMPLE_EMAIL)).toBeNull();
});

it('fills in the address when the user must sign in again', async () => {
  const services = await createSubscriberServices();
  services.server.revokeToken();
  await openSettings(services);

  await pressButton(/^Sign in again/);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(SAMPLE_EMAIL);
});

it('deletes the account after a confirmation', async () => {
  const services = await createSubscriberServices();
  await openSettings(services);

  await pressButton('Delete account');
  await pressButton('Delete my account');

  expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(services.server.readEntitlement(SAMPLE_USER_ID).active).toBe(false);
});

it('stays signed in when the deletion fails', async () => {
  const services = await createSubscriberServices();
  await openSettings(services);
  services.server.outage = 'offline';

  await pressButton('Delete account');
  await pressButton('Delete my account');

  expect(screen.getByText(/^Couldn’t connect/)).toBeOnTheScreen();
  expect(services.tokenStore.token).not.toBeNull();
});

it('signs in again before offering to delete the account', async () => {
  const services = await createSubscriberServices();
  services.server.revokeToken();
  await openSettings(services);

  await pressButton('Delete account');
  await completeSignIn(services);

  expect(screen.getByRole('heading', { name: 'Delete your account?' })).toBeOnTheScreen();
});
