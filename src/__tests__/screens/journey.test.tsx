import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildCheckIn, buildSession } from '../../../dev/recordBuilders';
import { type SeedRecords, seedRecords } from '../../../dev/seeding';
import { EXERCISES } from '../../data/exercises';
import {
  advanceClock,
  createOnboardedServices,
  createPremiumServices,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  setAppStatus,
} from '../support/app';
import { buildDailySessions, buildRatedSessions, getTimeDaysAgo } from '../support/progress';

async function openJourney(
  records: SeedRecords,
  givenServices?: FakeServices,
): Promise<FakeServices> {
  const services = givenServices ?? (await createOnboardedServices());
  await seedRecords(services, records);
  await renderApp({ services });
  await openTab('Journey');
  return services;
}

async function practiseUntilSummary(): Promise<void> {
  await pressButton(/^SOS/);
  await advanceClock(31_000);
  await pressElement(screen.getByTestId('end-session'));
}

describe('totals', () => {
  it('add up completed sessions only', async () => {
    const incompleteSession = buildSession(getTimeDaysAgo(0), { calmSeconds: 20 });

    await openJourney({
      sessions: [...buildDailySessions(2, { breaths: 600 }), incompleteSession],
    });

    for (const label of [
      'Sessions: 2',
      'Calm minutes: 6',
      'Breaths: 1,200',
      'Day streak: 2',
      'Best streak: 2',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('include a session that was started from Journey', async () => {
    await openJourney({});

    await practiseUntilSummary();
    await pressButton('Done');

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('1');
  });

  it('follow the date when the app returns on a later day', async () => {
    const services = await openJourney({ sessions: buildDailySessions(2) });
    await setAppStatus(services, 'background');

    jest.setSystemTime(getTimeDaysAgo(-1));
    await setAppStatus(services, 'active');

    expect(screen.getByTestId('current-streak')).toHaveTextContent('0');
  });
});

describe('first day', () => {
  it('offers a first practice', async () => {
    await openJourney({});

    await pressButton('Try a first practice');

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });
});

describe('presence', () => {
  it('explains its three parts on a press', async () => {
    await openJourney({
      sessions: buildDailySessions(4),
      checkIns: [buildCheckIn(getTimeDaysAgo(1))],
    });

    await pressButton(/How it adds up/);

    for (const text of [
      '4 of 28 days · up to 40 points',
      '12 of 140 minutes · up to 30 points',
      '1 of 28 days · up to 30 points',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('heatmap', () => {
  it('lists only the pressed day’s records, in order', async () => {
    await openJourney({
      sessions: [
        buildSession(getTimeDaysAgo(1, 20), { calmSeconds: 20 }),
        buildSession(getTimeDaysAgo(1, 9), { postState: 'ventral' }),
        buildSession(getTimeDaysAgo(2, 11)),
      ],
      checkIns: [buildCheckIn(getTimeDaysAgo(1, 12), { intensity: 0 })],
    });

    await pressButton(/March 9: 1 session, 3 min, 1 check-in$/);

    expect(
      screen.getAllByText(/^\d+:00/).map(({ props }) => props.children.replace(/\s/g, ' ')),
    ).toEqual([
      '9:00 AM · 3 min · At ease after',
      '12:00 PM · Check-in · 0 of 10',
      '8:00 PM · 20 sec · Not in your totals',
    ]);
  });

  it('reports a day that cannot be read rather than calling it quiet', async () => {
    const services = await openJourney({ sessions: buildDailySessions(1) });
    services.keyValue.rejectsRead = (key) => key.startsWith('sessions:');

    await pressButton(/March 9:/);

    expect(screen.getByText(/This day couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  it('show what unlocks them on a press', async () => {
    await openJourney({ sessions: buildDailySessions(4) });

    await pressButton('100 calm minutes, 12 of 100');

    expect(screen.getByText(/Spend 100 minutes in practice/)).toBeOnTheScreen();
  });

  it('are announced after the summary, without a visit to Journey', async () => {
    await renderApp({ services: await createOnboardedServices() });
    await openTab('Practices');
    await practiseUntilSummary();
    expect(screen.queryByText(/new milestone/)).toBeNull();

    await pressButton('Done');

    expect(screen.getByText('A new milestone: First session.')).toBeOnTheScreen();
  });
});

describe('what helps you', () => {
  function buildShifts(exerciseId: string): SeedRecords {
    return buildRatedSessions(
      getTimeDaysAgo(89),
      'sympathetic',
      ['ventral', 'ventral', 'mobilized', 'dorsal'],
      { exerciseId },
    );
  }

  it('opens the pressed exercise', async () => {
    await openJourney(buildShifts(EXERCISES.box.id));

    await pressElement(screen.getByText('Felt better 3 of 4 times'));

    expect(screen.getByText(EXERCISES.box.purpose)).toBeOnTheScreen();
  });

  it('lists a premium exercise for a subscriber', async () => {
    await openJourney(buildShifts(EXERCISES.coherence.id), await createPremiumServices());

    expect(screen.getByText('Felt better 3 of 4 times')).toBeOnTheScreen();
  });

  it.each([
    ['a locked exercise', EXERCISES.coherence.id, createOnboardedServices],
    ['a deleted pattern', 'deleted-pattern', createPremiumServices],
  ])('leaves out %s', async (_, exerciseId, createServices) => {
    await openJourney(buildShifts(exerciseId), await createServices());

    expect(screen.getByText(/once it has helped 3 times/)).toBeOnTheScreen();
  });
});

describe('reading', () => {
  async function openWithUnreadableFebruary(): Promise<FakeServices> {
    const services = await createOnboardedServices();
    await seedRecords(services, { sessions: buildDailySessions(12) });
    services.keyValue.rejectsRead = (key) => key === 'sessions:2027-02';
    return openJourney({}, services);
  }

  it('shows a placeholder until storage answers', async () => {
    const services = await createOnboardedServices();
    await renderApp({ services });
    services.keyValue.getAllKeys = () => new Promise(() => undefined);

    await openTab('Journey');

    expect(screen.getByLabelText('Loading your journey')).toBeOnTheScreen();
  });

  it('shows the other months, with a warning, when one cannot be read', async () => {
    await openWithUnreadableFebruary();

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('9');
    expect(screen.getByText(/these figures may be low/)).toBeOnTheScreen();
  });

  it('includes that month after a successful retry', async () => {
    const services = await openWithUnreadableFebruary();
    services.keyValue.rejectsRead = () => false;

    await pressButton('Try again');

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('12');
  });

  it('recovers on a retry when storage could not be listed', async () => {
    const services = await createOnboardedServices();
    await renderApp({ services });
    jest.spyOn(services.keyValue, 'getAllKeys').mockRejectedValueOnce(new Error('listing failed'));
    await openTab('Journey');
    expect(screen.getByText('Your journey couldn’t be read')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('0');
  });
});
