import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { EXERCISES } from '../../data/exercises';
import { createAnchorServices } from '../support/anchors';
import {
  advanceClock,
  pressButton,
  pressElement,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';

const ANCHOR_TITLE = EXERCISES.calming.title;

async function tapAnchor({ notifications }: FakeServices, id = 'anchor-1'): Promise<void> {
  act(() => notifications.tap(id));
  await advanceClock(0);
}

/** Jumps the clock, and runs only the last second's timers and animation frames. */
async function skipAhead(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs - 1_000);
  await advanceClock(1_000);
}

async function renderAnchorApp(): Promise<FakeServices> {
  const services = await createAnchorServices();
  await renderApp({ services });
  return services;
}

it('runs five 4-2-6 breaths in 60 seconds for a free user', async () => {
  const services = await renderAnchorApp();

  await tapAnchor(services);
  await skipAhead(59_000);
  expect(screen.getByText(ANCHOR_TITLE)).toBeOnTheScreen();
  expect(screen.queryByTestId('summary-breaths')).not.toBeOnTheScreen();
  await advanceClock(1_500);

  expect(screen.getByTestId('summary-breaths')).toHaveTextContent(/^5/);
});

it('starts the session when the tap launches the app', async () => {
  const services = await createAnchorServices();
  services.notifications.tap('anchor-1');

  await renderApp({ services });

  expect(screen.getByText(ANCHOR_TITLE)).toBeOnTheScreen();
  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
});

it('shows the disclaimer before the session', async () => {
  const services = await createAnchorServices({ disclaimerAccepted: false });
  services.notifications.tap('anchor-1');
  await renderApp({ services });
  expect(screen.queryByText(ANCHOR_TITLE)).not.toBeOnTheScreen();

  await pressButton('I understand');

  expect(screen.getByText(ANCHOR_TITLE)).toBeOnTheScreen();
});

it('ignores a tap that is replayed after the process died, even after a later tap', async () => {
  const services = await renderAnchorApp();
  await tapAnchor(services, 'anchor-1');
  await tapAnchor(services, 'anchor-2');
  await relaunchApp({ services });

  await tapAnchor(services, 'anchor-1');

  expect(screen.queryByTestId('phase-label')).not.toBeOnTheScreen();
});

it('starts the session when storage rejects every read', async () => {
  const services = await renderAnchorApp();
  services.keyValue.rejectsRead = () => true;

  await tapAnchor(services);

  expect(screen.getByText(ANCHOR_TITLE)).toBeOnTheScreen();
});

it('leaves a running session running', async () => {
  const services = await renderAnchorApp();
  await pressElement(screen.getByTestId('sos-button'));
  await skipAhead(4_000);

  await tapAnchor(services);

  expect(screen.getByText(EXERCISES.sigh.title)).toBeOnTheScreen();
  expect(screen.getByTestId('phase-label')).toHaveTextContent('Exhale');
});

it('returns to a journal draft after the session', async () => {
  const services = await renderAnchorApp();
  await pressButton('Journal');
  await pressButton(/^New/);
  await typeText('Entry text', 'Half a thought');

  await tapAnchor(services);
  await skipAhead(61_000);
  await pressButton('Done');

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('shows banners only while no session is open', async () => {
  const { notifications } = await renderAnchorApp();
  expect(notifications.shouldShowBanner()).toBe(true);

  await pressElement(screen.getByTestId('sos-button'));

  expect(notifications.shouldShowBanner()).toBe(false);
});
