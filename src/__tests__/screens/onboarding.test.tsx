import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakeServices';
import { DISCLAIMER } from '../../data/disclaimer';
import { listTomorrowTimes, pickWakingWindow } from '../support/anchors';
import { listTimesOutsideWindow } from '../support/anchorTimes';
import { pressButton, relaunchApp, renderApp, toggleSwitch } from '../support/app';

async function renderFreshInstall(): Promise<FakeServices> {
  const services = createFakeServices();
  await renderApp({ services });
  return services;
}

it('shows the disclaimer until it is accepted', async () => {
  const services = await renderFreshInstall();

  await relaunchApp({ services });

  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

it('reaches Today in one tap, with no notification prompt', async () => {
  const services = await renderFreshInstall();

  await pressButton('I understand');

  expect(screen.getByTestId('sos-button')).toBeOnTheScreen();
  expect(services.notifications.promptCount).toBe(0);
});

it('is not shown again once accepted', async () => {
  const services = await renderFreshInstall();
  await pressButton('I understand');

  await relaunchApp({ services });

  expect(screen.getByTestId('sos-button')).toBeOnTheScreen();
});

it('keeps "I understand" outside the scrolling content', async () => {
  await renderFreshInstall();

  const scrollingContent = within(screen.UNSAFE_getByType(ScrollView));

  expect(scrollingContent.getByText(DISCLAIMER)).toBeOnTheScreen();
  expect(scrollingContent.queryByText('I understand')).toBeNull();
});

it('opens Support before the disclaimer is accepted', async () => {
  await renderFreshInstall();

  await pressButton('Get help now');

  expect(screen.getByRole('heading', { name: 'Support' })).toBeOnTheScreen();
});

it('schedules reminders in the chosen waking window', async () => {
  const services = await renderFreshInstall();
  await pickWakingWindow('05:00', '08:00');
  await pressButton('Save');

  await toggleSwitch('Gentle reminders');
  await pressButton('I understand');

  const times = listTomorrowTimes(services);
  expect(times).toHaveLength(3);
  expect(listTimesOutsideWindow(times, { wakeStart: '05:00', wakeEnd: '08:00' })).toEqual([]);
});

it('continues to Today after notifications are refused', async () => {
  const services = await renderFreshInstall();
  services.notifications.promptResult = 'blocked';
  await toggleSwitch('Gentle reminders');
  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();

  await pressButton('I understand');

  expect(screen.getByTestId('sos-button')).toBeOnTheScreen();
});

describe('by screen reader', () => {
  function listNames(role: 'button' | 'switch'): string[] {
    return screen
      .getAllByRole(role)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  }

  it('names the heading and every control', async () => {
    await renderFreshInstall();

    expect(screen.getByRole('heading', { name: 'Underfoot' })).toBeOnTheScreen();
    expect(listNames('switch')).toEqual(['Gentle reminders']);
    expect(listNames('button').sort()).toEqual([
      'Get help now',
      'I understand',
      expect.stringMatching(/^I’m awake 8:00.AM to 10:00.PM$/),
    ]);
  });

  it('announces a refused waking window once', async () => {
    const services = await renderFreshInstall();

    await pickWakingWindow('09:00', '09:00');

    expect(services.accessibility.announcements).toEqual(['Choose two different times.']);
  });
});
