import { screen } from '@testing-library/react-native';

import { completeSignIn, createSubscriberServices, isBodyScanLocked } from '../support/account';
import { pressButton, renderApp } from '../support/app';

/** A reinstall empties the app's storage and leaves the iOS keychain. */
async function renderReinstalledApp() {
  const services = await createSubscriberServices();
  await services.keyValue.clear();
  await renderApp({ services });
  await pressButton('I understand');
  return services;
}

it('starts locked after a reinstall, although the keychain kept the token', async () => {
  await renderReinstalledApp();

  expect(await isBodyScanLocked()).toBe(true);
});

it('unlocks premium items after signing in and restoring', async () => {
  const services = await renderReinstalledApp();
  await pressButton('Settings');

  await pressButton(/^Sign in/);
  await completeSignIn(services);
  await pressButton('Restore purchases');

  expect(screen.getByText('Premium is restored.')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await isBodyScanLocked()).toBe(false);
});

it('unlocks by the restore alone when the automatic refresh fails', async () => {
  const services = await renderReinstalledApp();
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('no answer'));
  await pressButton('Settings');

  await pressButton('Restore purchases');
  await completeSignIn(services);

  await pressButton('Back');
  expect(await isBodyScanLocked()).toBe(false);
});
