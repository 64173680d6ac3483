import { screen } from '@testing-library/react-native';

import type { Outage } from '../../../dev/outage';
import {
  createSubscriberServices,
  DAY_MS,
  isBodyScanLocked,
  STORE_ERROR,
} from '../support/account';
import { advanceClock, pressButton, relaunchApp, renderApp, setAppStatus } from '../support/app';

async function restoreDuringOutage(outage: Outage) {
  const services = await createSubscriberServices(2);
  services.server.outage = outage;
  await renderApp({ services });
  await pressButton('Settings');
  await pressButton('Restore purchases');
  await advanceClock(10_000);
  return services;
}

it.each<Outage>(['offline', 'timeout', 'unavailable'])(
  'reports the store as unreachable and keeps premium when the outage is %s',
  async (outage) => {
    await restoreDuringOutage(outage);

    expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await isBodyScanLocked()).toBe(false);
  },
);

it('keeps the cached entitlement until its expiresAt and no longer', async () => {
  const expiresAtMs = Date.now() + 2 * DAY_MS;
  const services = await restoreDuringOutage('offline');

  await relaunchApp({ services });
  await setAppStatus(services, 'background');
  jest.setSystemTime(expiresAtMs - 1000);
  await setAppStatus(services, 'active');
  expect(await isBodyScanLocked()).toBe(false);

  await advanceClock(1000);
  expect(await isBodyScanLocked()).toBe(true);
});
