import { screen } from '@testing-library/react-native';

import { buildSession } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import {
  advanceClock,
  createOnboardedServices,
  createPremiumServices,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  setAppStatus,
  toggleSwitch,
} from '../support/app';
import { getTimeDaysAgo } from '../support/progress';

describe('a session from 23:58 to 00:03', () => {
  async function practiseAcrossMidnight(): Promise<void> {
    jest.setSystemTime(new Date(2027, 1, 28, 23, 58));
    const services = await createPremiumServices();
    await seedRecords(services, {
      sessions: [1, 2].map((daysAgo) => buildSession(getTimeDaysAgo(daysAgo))),
    });
    await renderApp({ services });
    await pressElement(screen.getByTestId('sos-button'));
    await advanceClock(1000);
    await pressButton('Pause');
    await setAppStatus(services, 'background');
    jest.setSystemTime(new Date(2027, 2, 1, 0, 2));
    await setAppStatus(services, 'active');
    await pressButton('Resume');
    await advanceClock(59_000);
    await pressElement(screen.getByTestId('end-session'));
    await pressButton('Done');
    await openTab('Journey');
  }

  it('counts on the day it began in the heatmap and the streak', async () => {
    await practiseAcrossMidnight();

    expect(screen.getByLabelText(/February 28: 1 session/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/March 1, today: a quiet day/)).toBeOnTheScreen();
    expect(screen.getByTestId('current-streak')).toHaveTextContent('3');
  });

  it('counts in the wrapped of the month in which it began', async () => {
    await practiseAcrossMidnight();

    await pressButton(/^Monthly wrapped/);

    expect(screen.getByText(/over 3 sessions/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('a missed day', () => {
  async function renderAfterMissedDay(): Promise<void> {
    const services = await createOnboardedServices();
    await seedRecords(services, {
      sessions: [2, 3, 4].map((daysAgo) => buildSession(getTimeDaysAgo(daysAgo))),
    });
    await renderApp({ services });
    await openTab('Journey');
  }

  it('brings no message of loss, on Today or in Journey', async () => {
    await renderAfterMissedDay();

    expect(screen.getByTestId('current-streak')).toHaveTextContent('0');
    expect(
      screen.queryAllByText(/\b(lost|lose|broke|broken|missed|ended|reset|failed)\b/i, {
        includeHiddenElements: true,
      }),
    ).toEqual([]);
  });

  it('leaves the best streak and its milestone in place', async () => {
    await renderAfterMissedDay();

    expect(screen.getByTestId('best-streak')).toHaveTextContent('3');
    expect(screen.getByLabelText(/^3-day streak, Unlocked/)).toBeOnTheScreen();
  });

  it('can be kept out of sight by hiding the score and streaks in Settings', async () => {
    await renderAfterMissedDay();

    await pressButton('Settings');
    await toggleSwitch('Hide score and streaks');
    await pressButton('Back');

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('3');
    expect(screen.queryAllByText(/streak|presence/i)).toEqual([]);
  });
});
