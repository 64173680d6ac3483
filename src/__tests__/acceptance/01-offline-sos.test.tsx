import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakeServices';
import { advanceClock, openTab, pressButton, renderApp } from '../support/app';
import { pressSos } from '../support/player';

async function startSosOnFreshInstall(): Promise<FakeServices> {
  const services = createFakeServices();
  await renderApp({ services });
  await pressButton('I understand');
  await pressSos();
  return services;
}

it('plays the sigh with haptics two taps after a fresh install', async () => {
  const { haptics } = await startSosOnFreshInstall();

  expect(screen.getByText('Physiological sigh')).toBeOnTheScreen();
  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
  expect(haptics.events).toEqual([expect.objectContaining({ type: 'pulse', atMs: Date.now() })]);
});

it('shows one session in Journey after 30 seconds of SOS', async () => {
  await startSosOnFreshInstall();

  await advanceClock(30_000);
  await pressButton('End');
  await pressButton('Done');
  await openTab('Journey');

  expect(screen.getByTestId('total-sessions')).toHaveTextContent('1');
});
