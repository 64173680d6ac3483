import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { seedEntitlement } from '../../../dev/seeding';
import { HOLD_CAUTION } from '../../data/breathExercises';
import { RECOMMENDATIONS } from '../../data/recommendations';
import {
  advanceClock,
  createOnboardedServices,
  pressButton,
  pressRadio,
  relaunchApp,
  renderApp,
  setAppStatus,
} from '../support/app';
import { checkIn, getRecommendationTitle } from '../support/daily';

async function renderTodayAt(time: string): Promise<FakeServices> {
  jest.setSystemTime(new Date(`2027-03-10T${time}`));
  const services = await createOnboardedServices();
  await renderApp({ services });
  return services;
}

it('shows the reason and the caution of the recommendation', async () => {
  await renderTodayAt('10:00');

  await checkIn('In flow');

  expect(screen.getByText(RECOMMENDATIONS.box.reason)).toBeOnTheScreen();
  expect(screen.getByText(HOLD_CAUTION)).toBeOnTheScreen();
});

it('shows SOS in the header of a short screen once the hero has scrolled away', async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
  await renderTodayAt('10:00');
  expect(screen.getAllByRole('button', { name: /^SOS/ })).toHaveLength(1);

  fireEvent.scroll(screen.getByTestId('sos-button'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(screen.getAllByRole('button', { name: /^SOS/ })).toHaveLength(2);
});

it('shows the day’s state after a relaunch', async () => {
  const services = await renderTodayAt('10:00');
  await checkIn('Stressed', 8);

  await relaunchApp({ services });

  expect(screen.getByText('Stressed · 8 of 10')).toBeOnTheScreen();
});

it('follows a second check-in', async () => {
  await renderTodayAt('10:00');
  await checkIn('Stressed');
  await advanceClock(1000);

  await checkIn('In flow');

  expect(getRecommendationTitle()).toBe('Box breathing');
});

it('follows the state picked on a later summary', async () => {
  await renderTodayAt('10:00');
  await checkIn('Stressed', 8);
  await pressButton('Begin');
  await advanceClock(36_000);

  await pressRadio('In flow');
  await pressButton('Done');

  expect(screen.getByText(/^After practice at/)).toBeOnTheScreen();
  expect(getRecommendationTitle()).toBe('Box breathing');
});

it('switches to the sleep breath at 21:00', async () => {
  await renderTodayAt('20:59:58');
  await checkIn('In flow');
  await advanceClock(1999);
  expect(getRecommendationTitle()).toBe('Box breathing');

  await advanceClock(1);

  expect(getRecommendationTitle()).toBe('Sleep breath');
});

it('shows the new date and the prompt at midnight', async () => {
  await renderTodayAt('23:59:58');
  await checkIn('In flow');

  await advanceClock(2000);

  expect(screen.getByText('Thursday, March 11')).toBeOnTheScreen();
  expect(screen.getByText('No check-in yet today.')).toBeOnTheScreen();
});

it('refreshes on foregrounding when no timer ran in the background', async () => {
  const services = await renderTodayAt('15:00');
  await checkIn('In flow');
  await setAppStatus(services, 'background');
  jest.setSystemTime(new Date(2027, 2, 11, 8));

  await setAppStatus(services, 'active');

  expect(screen.getByText('Thursday, March 11')).toBeOnTheScreen();
  expect(screen.getByText('No check-in yet today.')).toBeOnTheScreen();
});

it('replaces a premium recommendation when the plan lapses', async () => {
  const services = await createOnboardedServices();
  await seedEntitlement(services, { expiresAt: new Date(Date.now() + 5000).toISOString() });
  await renderApp({ services });
  await checkIn('Drained');
  expect(getRecommendationTitle()).toBe('Awakening breath');

  await advanceClock(5000);

  expect(getRecommendationTitle()).toBe('5–4–3–2–1');
});
