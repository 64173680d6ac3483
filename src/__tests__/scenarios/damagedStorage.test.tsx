import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakeServices';
import { buildSession } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import { createOnboardedServices, openTab, pressButton, renderApp } from '../support/app';
import { pressSos, readSessions, suspendTimers } from '../support/player';

const MONTH_KEY = 'sessions:2027-03';

async function createServicesWithHistory(): Promise<FakeServices> {
  const services = await createOnboardedServices();
  const sessions = [new Date(2027, 1, 20, 12), new Date(2027, 2, 2, 12)].map((start) =>
    buildSession(start),
  );
  await seedRecords(services, { sessions });
  return services;
}

async function completeSos(): Promise<void> {
  await pressSos();
  await suspendTimers(180_000);
  await pressButton('Done');
}

describe('when this month is truncated JSON', () => {
  async function renderTruncated() {
    const services = await createServicesWithHistory();
    const truncatedText = services.keyValue.values.get(MONTH_KEY)!.slice(0, 60);
    services.keyValue.values.set(MONTH_KEY, truncatedText);
    await renderApp({ services });
    return { services, truncatedText };
  }

  it('tells the user', async () => {
    await renderTruncated();

    expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
  });

  it('counts the other month and a new session', async () => {
    await renderTruncated();

    await completeSos();
    await openTab('Journey');

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('2');
  });

  it('preserves the value', async () => {
    const { services, truncatedText } = await renderTruncated();

    await completeSos();

    expect([...services.keyValue.values]).toContainEqual([
      expect.stringMatching(/^corrupt:sessions:2027-03/),
      truncatedText,
    ]);
  });
});

describe('when the read of this month rejects', () => {
  async function renderUnreadable(): Promise<FakeServices> {
    const services = await createServicesWithHistory();
    services.keyValue.rejectsRead = (key) => key === MONTH_KEY;
    await renderApp({ services });
    return services;
  }

  it('counts the other month and a new session', async () => {
    await renderUnreadable();

    await completeSos();
    await openTab('Journey');

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('2');
  });

  it('has the old and the new sessions once the read succeeds', async () => {
    const services = await renderUnreadable();
    await completeSos();

    services.keyValue.rejectsRead = () => false;

    expect((await readSessions(services)).map(({ localDate }) => localDate)).toEqual([
      '2027-02-20',
      '2027-03-02',
      '2027-03-10',
    ]);
  });
});

it('plays SOS when every read rejects', async () => {
  const services = createFakeServices();
  services.keyValue.rejectsRead = () => true;
  await renderApp({ services });

  await pressButton('I understand');
  await pressSos();

  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
});
