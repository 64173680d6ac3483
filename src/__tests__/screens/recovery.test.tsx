import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { PLAYER_SCENARIOS } from '../../../dev/scenarios/player';
import { advanceClock, createOnboardedServices, pressButton, renderApp } from '../support/app';
import { readSessions, renderSos } from '../support/player';

async function crashSettings(): Promise<FakeServices> {
  const services = await createOnboardedServices();
  await PLAYER_SCENARIOS['crashing-settings']!(services);
  await renderApp({ services });
  await pressButton('Settings');
  return services;
}

/** The summary announces its title from an effect, so the player throws when its session ends. */
async function crashPlayer({ accessibility }: FakeServices): Promise<void> {
  jest.spyOn(accessibility, 'announce').mockImplementation(() => {
    throw new Error('announce is unavailable');
  });
  await pressButton('End');
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

it('starts SOS from its button', async () => {
  await crashSettings();

  await pressButton('SOS, breathe with me');

  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
});

it('starts SOS from the link', async () => {
  const { links } = await crashSettings();

  act(() => links.receiveUrl('underfoot://sos'));
  await advanceClock(0);

  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
});

it('opens Support', async () => {
  await crashSettings();

  await pressButton('Get help now');

  expect(screen.getByRole('heading', { name: 'Support' })).toBeOnTheScreen();
});

it('returns to Today on Try again', async () => {
  await crashSettings();

  await pressButton('Try again');

  expect(screen.getByTestId('sos-button')).toBeOnTheScreen();
});

it('keeps the session of a player that crashes', async () => {
  const services = await renderSos();
  await advanceClock(7000);

  await crashPlayer(services);

  expect(await readSessions(services)).toMatchObject([{ calmSeconds: 7 }]);
});

it('shows again when its own player crashes', async () => {
  const services = await crashSettings();
  await pressButton('SOS, breathe with me');

  await crashPlayer(services);

  expect(screen.getByText(/one more small sip, then slowly out/)).toBeOnTheScreen();
});
