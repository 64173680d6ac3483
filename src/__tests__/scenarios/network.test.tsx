import { screen } from '@testing-library/react-native';

import type { Outage } from '../../../dev/outage';
import { createSubscriberServices } from '../support/account';
import { startAccountStore } from '../support/accountStore';
import { pressElement, renderApp } from '../support/app';

describe.each<Outage>(['timeout', 'unavailable'])('signed in during the outage %s', (outage) => {
  it('starts SOS without any time passing', async () => {
    const services = await createSubscriberServices();
    services.server.outage = outage;
    await renderApp({ services });

    await pressElement(screen.getByTestId('sos-button'));

    expect(services.server.requestTimes).toHaveLength(1);
    expect(screen.getByTestId('phase-label')).toHaveTextContent(/Inhale/);
  });

  it('waits longer before each retry', async () => {
    const services = await createSubscriberServices();
    services.server.outage = outage;
    await startAccountStore(services);

    await jest.advanceTimersByTimeAsync(5 * 60_000);

    const { requestTimes } = services.server;
    const intervalsMs = requestTimes.slice(1).map((time, index) => time - requestTimes[index]!);
    expect(intervalsMs.length).toBeGreaterThanOrEqual(6);
    expect(intervalsMs.length).toBeLessThanOrEqual(7);
    expect(intervalsMs).toEqual([...intervalsMs].sort((first, second) => first - second));
  });
});
