import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createFakeServices, type FakeServices } from '../../../../dev/fakeServices';
import { EXERCISES } from '../../../data/exercises';
import {
  advanceClock,
  createOnboardedServices,
  openTab,
  pressButton,
  renderApp,
} from '../../support/app';
import { readSessions, renderExercise, renderSos } from '../../support/player';

const SOS_URL = 'underfoot://sos';

async function openLink({ links }: FakeServices, url: string): Promise<void> {
  act(() => links.receiveUrl(url));
  await advanceClock(0);
}

function expectSighIsPlaying(): void {
  expect(screen.getByRole('heading', { name: 'Physiological sigh' })).toBeOnTheScreen();
  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
}

it.each(['Practices', 'Journey'] as const)('starts from the %s tab in one tap', async (tab) => {
  await renderApp({ services: await createOnboardedServices() });
  await openTab(tab);

  await pressButton(/^SOS/);

  expectSighIsPlaying();
});

it('saves the session and opens 5-4-3-2-1 from "Not helping?"', async () => {
  const services = await renderSos();
  await advanceClock(10_000);

  await pressButton('Not helping? Try grounding instead');

  expect(screen.getByText('things you can see')).toBeOnTheScreen();
  expect(await readSessions(services)).toMatchObject([{ exerciseId: 'sigh', calmSeconds: 10 }]);
});

it('pauses while Support is open', async () => {
  await renderSos();

  await pressButton('Get help now');
  await pressButton('Back');

  expect(screen.getByTestId('phase-label')).toHaveTextContent('Paused');
});

it('reaches Support from the summary', async () => {
  await renderSos();
  await pressButton('End');

  await pressButton('Get help now');

  expect(screen.getByRole('heading', { name: 'Support' })).toBeOnTheScreen();
});

describe('the SOS link', () => {
  it('starts the sigh from a cold start', async () => {
    const services = await createOnboardedServices();
    services.links.initialUrl = SOS_URL;

    await renderApp({ services });

    expectSighIsPlaying();
  });

  it('waits for the disclaimer on a fresh install', async () => {
    const services = createFakeServices();
    services.links.initialUrl = SOS_URL;
    await renderApp({ services });
    expect(services.haptics.events).toEqual([]);

    await pressButton('I understand');

    expectSighIsPlaying();
  });

  it('saves and replaces another running session', async () => {
    const services = await renderExercise(EXERCISES.box);
    await advanceClock(5000);

    await openLink(services, SOS_URL);

    expectSighIsPlaying();
    expect(await readSessions(services)).toMatchObject([{ exerciseId: 'box', calmSeconds: 5 }]);
  });

  it('does not restart a running SOS', async () => {
    const services = await renderSos();
    await advanceClock(4000);

    await openLink(services, SOS_URL);

    expect(screen.getByTestId('phase-label')).toHaveTextContent('Exhale');
  });

  it('closes the keyboard of the screen that it covers', async () => {
    const services = await createOnboardedServices();
    await renderApp({ services });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await openLink(services, SOS_URL);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('ignores other links', async () => {
    const services = await createOnboardedServices();
    await renderApp({ services });

    await openLink(services, 'underfoot://sostenuto');

    expect(screen.queryByTestId('phase-label')).toBeNull();
  });
});
