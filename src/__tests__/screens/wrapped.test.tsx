import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildJournalEntry } from '../../../dev/recordBuilders';
import { seedEntitlement, seedRecords } from '../../../dev/seeding';
import {
  advanceClock,
  createOnboardedServices,
  createPremiumServices,
  openTab,
  pressButton,
  renderApp,
} from '../support/app';
import { buildRatedSessions } from '../support/progress';

const JOURNAL_TEXT = 'Something I told nobody.';
const FEBRUARY_MORNING = new Date(2027, 1, 10, 9);
const FEBRUARY = {
  ...buildRatedSessions(FEBRUARY_MORNING, 'sympathetic', ['ventral', 'mobilized', 'dorsal']),
  entries: [buildJournalEntry(FEBRUARY_MORNING, { text: JOURNAL_TEXT })],
};

async function openWrapped(services: FakeServices, records = FEBRUARY): Promise<FakeServices> {
  await seedRecords(services, records);
  await renderApp({ services });
  await openTab('Journey');
  await pressButton(/^Monthly wrapped/);
  return services;
}

function getPageWidth(): number {
  return Dimensions.get('window').width;
}

function swipeToCard(index: number): void {
  fireEvent.scroll(screen.getByTestId('wrapped-pager'), {
    nativeEvent: { contentOffset: { x: index * getPageWidth() } },
  });
}

function getSharedCard({ images }: FakeServices): ReturnType<typeof within> {
  const [card] = screen.UNSAFE_root.findAll(
    ({ instance }) => instance && instance === images.sharedViews[0],
  );
  if (!card) throw new Error('no rendered view was shared');
  return within(card);
}

describe('access', () => {
  it('opens the paywall for a free user', async () => {
    await openWrapped(await createOnboardedServices());

    expect(screen.getByRole('heading', { name: 'Underfoot Premium' })).toBeOnTheScreen();
  });

  it('locks when the plan ends while it is open', async () => {
    const services = await createOnboardedServices();
    await seedEntitlement(services, { expiresAt: new Date(Date.now() + 1000).toISOString() });
    await openWrapped(services);

    await advanceClock(1000);

    expect(screen.getByText('Wrapped is part of Premium')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says that two sessions were not enough practice', async () => {
    await openWrapped(await createPremiumServices(), {
      ...FEBRUARY,
      sessions: FEBRUARY.sessions.slice(1),
    });

    expect(
      screen.getByRole('heading', { name: 'Not enough practice last month.' }),
    ).toBeOnTheScreen();
  });

  it('offers a retry when the month cannot be read', async () => {
    const services = await openWrapped(await createPremiumServices());
    await pressButton('Close');
    services.keyValue.rejectsRead = (key) => key === 'sessions:2027-02';
    await pressButton(/^Monthly wrapped/);
    expect(screen.getByText('Your month couldn’t be read')).toBeOnTheScreen();
    services.keyValue.rejectsRead = () => false;

    await pressButton('Try again');

    expect(screen.getByText('Your states')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  it.each([
    [0, 'Stressed', /^Stressed: 1 check-in, At ease: 0 check-ins/],
    [1, 'Physiological sigh', 'Physiological sigh: 3 sessions'],
    [2, '9', 'You practised on 1 day. The fullest had 9 min.'],
    [3, '1 day', 'Your longest streak: Wednesday, February 10.'],
    [4, '2 of 3', '3 sessions began stressed or drained, and 2 ended better.'],
  ])('card %i shows "%s" and a described chart', async (index, headline, chartLabel) => {
    await openWrapped(await createPremiumServices());

    swipeToCard(index);

    expect(screen.getAllByText(headline)).not.toHaveLength(0);
    expect(screen.getByRole('img', { name: chartLabel })).toBeOnTheScreen();
  });

  it('names no practice as the most used when two have the same count', async () => {
    const sessions = FEBRUARY.sessions.map((session) => ({
      ...session,
      exerciseId: `pattern-${session.id}`,
    }));
    await openWrapped(await createPremiumServices(), { ...FEBRUARY, sessions });

    swipeToCard(1);

    expect(screen.getByText('was one of those you turned to most.')).toBeOnTheScreen();
  });

  it('scrolls one page on Next card', async () => {
    await openWrapped(await createPremiumServices());
    swipeToCard(1);

    await pressButton('Next card');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: 2 * getPageWidth(),
      animated: true,
    });
  });

  it('announces a card as it comes into view', async () => {
    const { accessibility } = await openWrapped(await createPremiumServices());

    swipeToCard(4);

    expect(accessibility.announcements).toEqual([
      'Your shift. 2 of 3 times you started stressed or drained, you finished feeling better.',
    ]);
  });

  it('leaves out the streak when scores are hidden', async () => {
    await openWrapped(await createPremiumServices({ hidesScores: true }));

    expect(screen.getByLabelText('Card 1 of 4')).toBeOnTheScreen();
    expect(screen.queryByText(/streak/i, { includeHiddenElements: true })).toBeNull();
  });

  it('holds no journal text', async () => {
    await openWrapped(await createPremiumServices());

    expect(screen.getByLabelText('Card 1 of 5')).toBeOnTheScreen();
    expect(
      screen.queryByText(JOURNAL_TEXT, { exact: false, includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('sharing', () => {
  it('shares the card that is in view', async () => {
    const services = await openWrapped(await createPremiumServices());
    swipeToCard(2);

    await pressButton('Share image');

    expect(getSharedCard(services).getByText('Your minutes')).toBeOnTheScreen();
  });

  it('says when the image could not be shared', async () => {
    const services = await openWrapped(await createPremiumServices());
    services.images.rejectsShare = true;

    await pressButton('Share image');

    expect(screen.getByText(/The image couldn’t be shared/)).toBeOnTheScreen();
  });
});
