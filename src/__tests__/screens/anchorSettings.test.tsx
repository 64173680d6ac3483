import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { seedEntitlement } from '../../../dev/seeding';
import {
  createAnchorServices,
  listPendingTimes,
  listTomorrowTimes,
  pickWakingWindow,
} from '../support/anchors';
import {
  createOnboardedServices,
  pressButton,
  relaunchApp,
  renderApp,
  setAppStatus,
  toggleSwitch,
} from '../support/app';

const NOTIFICATIONS_OFF = 'Notifications are off in system settings';
const DEFAULT_WINDOW = /^I’m awake 8:00.AM to 10:00.PM$/;

async function openSettings(services: FakeServices): Promise<FakeServices> {
  await renderApp({ services });
  await pressButton('Settings');
  return services;
}

async function returnToForeground(services: FakeServices): Promise<void> {
  await setAppStatus(services, 'background');
  await setAppStatus(services, 'active');
}

describe('the switch', () => {
  it('prompts, then schedules three anchors a day', async () => {
    const services = await openSettings(await createOnboardedServices());

    await toggleSwitch('Presence anchors');

    expect(services.notifications.promptCount).toBe(1);
    expect(listTomorrowTimes(services)).toHaveLength(3);
    expect(screen.queryByText(NOTIFICATIONS_OFF)).not.toBeOnTheScreen();
  });

  it('cancels every anchor when it is turned off', async () => {
    const services = await openSettings(await createAnchorServices());

    await toggleSwitch('Presence anchors');

    expect(listPendingTimes(services)).toEqual([]);
  });

  it('reports a scheduling failure, and schedules on Try again', async () => {
    const services = await createAnchorServices();
    services.notifications.rejectsScheduling = true;
    await openSettings(services);
    expect(screen.getByText('Your reminders couldn’t be updated.')).toBeOnTheScreen();
    services.notifications.rejectsScheduling = false;

    await pressButton('Try again');

    expect(listTomorrowTimes(services)).toHaveLength(3);
    expect(screen.queryByText('Your reminders couldn’t be updated.')).not.toBeOnTheScreen();
  });
});

describe('the permission', () => {
  async function refusePrompt(): Promise<FakeServices> {
    const services = await openSettings(await createOnboardedServices());
    services.notifications.promptResult = 'blocked';
    await toggleSwitch('Presence anchors');
    return services;
  }

  it('links to system settings after a refusal', async () => {
    const services = await refusePrompt();

    await pressButton('Open system settings');

    expect(screen.getByText(NOTIFICATIONS_OFF)).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('starts anchors once it is granted in system settings', async () => {
    const services = await refusePrompt();
    services.notifications.permission = 'granted';

    await returnToForeground(services);

    expect(listTomorrowTimes(services)).toHaveLength(3);
    expect(screen.queryByText(NOTIFICATIONS_OFF)).not.toBeOnTheScreen();
  });

  it('is reported when it is withdrawn in system settings', async () => {
    const services = await openSettings(await createAnchorServices());
    services.notifications.permission = 'blocked';

    await returnToForeground(services);

    expect(screen.getByText(NOTIFICATIONS_OFF)).toBeOnTheScreen();
  });

  it('is offered, not prompted for, when a backup restores anchors on a new phone', async () => {
    const services = await openSettings(await createOnboardedServices({ anchorsOn: true }));
    expect(services.notifications.promptCount).toBe(0);

    await pressButton('Allow notifications');

    expect(listTomorrowTimes(services)).toHaveLength(3);
  });
});

describe('the waking window', () => {
  it('is kept after a relaunch', async () => {
    const services = await openSettings(await createAnchorServices());
    await pickWakingWindow('21:30', '06:15');
    await pressButton('Save');

    await relaunchApp({ services });
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: /9:30.PM to 6:15.AM$/ })).toBeOnTheScreen();
  });

  it('follows the phone’s 24 hour setting', async () => {
    const services = await createAnchorServices();
    services.locale.current.uses24HourClock = true;

    await openSettings(services);

    expect(screen.getByRole('button', { name: 'I’m awake 08:00 to 22:00' })).toBeOnTheScreen();
  });

  it('refuses a start equal to the end', async () => {
    await openSettings(await createAnchorServices());

    await pickWakingWindow('09:00', '09:00');

    expect(screen.getByText('Choose two different times.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is unchanged when the editor is closed without saving', async () => {
    await openSettings(await createAnchorServices());
    await pickWakingWindow('09:00', '10:00');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: DEFAULT_WINDOW })).toBeOnTheScreen();
  });
});

describe('anchors per day', () => {
  it('schedules fewer when decreased', async () => {
    const services = await openSettings(await createAnchorServices());

    await pressButton('Decrease anchors per day');

    expect(listTomorrowTimes(services)).toHaveLength(2);
  });

  it('opens the paywall when a free user asks for a fourth', async () => {
    const services = await openSettings(await createAnchorServices());

    await pressButton('Increase anchors per day');

    expect(screen.getByRole('heading', { name: 'Underfoot Premium' })).toBeOnTheScreen();
    expect(listTomorrowTimes(services)).toHaveLength(3);
  });

  it('goes up to 6 for a subscriber', async () => {
    const services = await createAnchorServices({ anchorsPerDay: 5 });
    await seedEntitlement(services);
    await openSettings(services);

    await pressButton('Increase anchors per day');

    expect(listTomorrowTimes(services)).toHaveLength(6);
    expect(screen.getByRole('button', { name: 'Increase anchors per day' })).toBeDisabled();
  });

  it('shows 3 after a lapse, and says that the chosen count is kept', async () => {
    await openSettings(await createAnchorServices({ anchorsPerDay: 6 }));

    expect(screen.getByLabelText('anchors per day')).toHaveTextContent('3');
    expect(screen.getByText(/Your 6 a day come back with Premium/)).toBeOnTheScreen();
  });
});
