import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildSession } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import { DISCLAIMER } from '../../data/disclaimer';
import { EXERCISES } from '../../data/exercises';
import { DARK_PALETTE } from '../../theme/palettes';
import type { Settings } from '../../types/records';
import {
  advanceClock,
  createOnboardedServices,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  relaunchApp,
  renderApp,
  toggleSwitch,
} from '../support/app';

async function openSettings(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await createOnboardedServices(settings);
  await renderApp({ services });
  await pressButton('Settings');
  return services;
}

async function startSosFromSettings(): Promise<void> {
  await pressButton('Back');
  await pressElement(screen.getByTestId('sos-button'));
  await advanceClock(2_000);
}

describe('after a relaunch', () => {
  it.each([
    ['Presence anchors', true],
    ['Haptics', false],
    ['Sound', true],
    ['Play over my music', true],
    ['Spoken prompts', true],
    ['Hide score and streaks', true],
  ])('"%s" keeps its changed value, %s', async (name, checked) => {
    const services = await openSettings();
    await toggleSwitch(name);

    await relaunchApp({ services });
    await pressButton('Settings');

    const { props } = screen.getByRole('switch', { name });
    expect(props.value ?? props.on).toBe(checked);
  });

  it('the appearance is kept', async () => {
    const services = await openSettings();
    await pressRadio('Dark');

    await relaunchApp({ services });
    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('the number of anchors is kept', async () => {
    const services = await openSettings();
    await pressButton('Decrease anchors per day');

    await relaunchApp({ services });
    await pressButton('Settings');

    expect(screen.getByLabelText('anchors per day')).toHaveTextContent('2');
  });
});

it.each([true, false])('toggles haptics from %s for the next session', async (haptics) => {
  const services = await openSettings({ haptics });

  await toggleSwitch('Haptics');
  await startSosFromSettings();

  expect(services.haptics.events.length > 0).toBe(!haptics);
});

it.each([true, false])('toggles sound from %s for the next session', async (sound) => {
  const services = await openSettings({ sound });

  await toggleSwitch('Sound');
  await startSosFromSettings();

  expect(services.audio.isPlaying).toBe(!sound);
});

it('mixes the next session’s cues with other audio when playing over music', async () => {
  const services = await openSettings({ sound: true });

  await toggleSwitch('Play over my music');
  await startSosFromSettings();

  expect(services.audio.playerOptions?.mixesWithMusic).toBe(true);
});

it('reads guided steps aloud with spoken prompts on', async () => {
  const services = await openSettings();

  await toggleSwitch('Spoken prompts');
  await pressButton('Back');
  await openTab('Practices');
  await pressButton(new RegExp(`^${EXERCISES.senses.title}`));
  await pressButton('Begin');

  expect(services.narration.spokenTexts).toEqual([expect.stringContaining('things you can see')]);
});

it('applies the dark appearance to the app and to native controls', async () => {
  const services = await openSettings();

  await pressRadio('Dark');

  expect(screen.getByText('Haptics')).toHaveStyle({ color: DARK_PALETTE.onSurface });
  expect(services.appShell.appearance).toBe('dark');
});

it('hides the score and streaks on Journey', async () => {
  const services = await createOnboardedServices();
  await seedRecords(services, { sessions: [buildSession(new Date(2027, 2, 10, 9))] });
  await renderApp({ services });
  await openTab('Journey');
  expect(screen.getByTestId('presence-score')).toBeOnTheScreen();
  await pressButton('Settings');

  await toggleSwitch('Hide score and streaks');
  await pressButton('Back');

  expect(screen.getByTestId('total-sessions')).toBeOnTheScreen();
  expect(screen.queryByTestId('presence-score')).not.toBeOnTheScreen();
  expect(screen.queryByTestId('current-streak')).not.toBeOnTheScreen();
});

it('says so when a change cannot be saved', async () => {
  const services = await openSettings();
  services.keyValue.rejectsWrite = () => true;

  await toggleSwitch('Sound');

  expect(screen.getByText(/couldn’t be saved to your phone/)).toBeOnTheScreen();
});

it.each(['Your data', 'Support'])('opens "%s"', async (name) => {
  await openSettings();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it.each([
  ['the disclaimer', DISCLAIMER],
  ['the version', 'Underfoot 1.0.0'],
  ['the note on backups', /on this phone and in its own backup/],
  ['the note on playing over music', /cues may stop when the screen locks/],
])('shows %s', async (_subject, text) => {
  await openSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});
