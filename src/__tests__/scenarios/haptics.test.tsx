import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { buildPattern } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import { createPatternExercise } from '../../rules/catalog';
import { createHapticsService } from '../../services/haptics';
import {
  advanceClock,
  createOnboardedServices,
  createPremiumServices,
  pressButton,
  pressElement,
  renderApp,
  setAppStatus,
} from '../support/app';
import { openExercise, pressSos, renderSos } from '../support/player';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.reject(new Error('no vibrator'))),
}));

/** Returns the visual pulse's opacity just before the second inhale's cue, and just after it. */
async function samplePulseOpacity(): Promise<[number, number]> {
  const getOpacity = () => screen.getByTestId('visual-pulse').props.jestAnimatedStyle.value.opacity;
  await advanceClock(1990);
  const opacityBefore = getOpacity();
  await advanceClock(160);
  return [opacityBefore, getOpacity()];
}

it('makes each phase and the end feel different', async () => {
  const pattern = buildPattern({
    phases: (['inhale', 'inhale2', 'hold', 'exhale'] as const).map((type) => ({
      type,
      seconds: 3,
    })),
  });
  const services = await createPremiumServices();
  await seedRecords(services, { patterns: [pattern] });
  await renderApp({ services });
  await openExercise(createPatternExercise(pattern));
  await pressButton('Begin');
  const startMs = Date.now();

  await advanceClock(11_999);
  await pressButton('End');

  const events = services.haptics.events.map(({ type, intensity, atMs }) => ({
    type,
    intensity,
    phaseIndex: Math.floor((atMs - startMs) / 3000),
  }));
  const [inhale, secondInhale, hold, exhale] = [0, 1, 2, 3].map((index) =>
    events.slice(0, -1).filter(({ phaseIndex }) => phaseIndex === index),
  );
  expect(inhale!.at(-1)!.intensity).toBeGreaterThan(inhale![0]!.intensity!);
  expect(secondInhale).toMatchObject([{ type: 'pulse', intensity: 1 }]);
  expect(hold).toMatchObject([{ type: 'tick' }]);
  expect(exhale!.at(-1)!.intensity).toBeLessThan(exhale![0]!.intensity!);
  expect(events.at(-1)!.type).toBe('ending');
});

it('shows the visual pulse when every haptic call rejects', async () => {
  const services = await createOnboardedServices();
  Object.assign(services.haptics, createHapticsService());
  await renderApp({ services });
  await pressSos();

  const [opacityBefore, opacityAfter] = await samplePulseOpacity();

  expect(Haptics.impactAsync).toHaveBeenCalled();
  expect(opacityAfter).toBeGreaterThan(opacityBefore + 0.3);
});

it('shows only the visual pulse when haptics are off', async () => {
  const { haptics } = await renderSos({ haptics: false });

  const [opacityBefore, opacityAfter] = await samplePulseOpacity();

  expect(haptics.events).toEqual([]);
  expect(opacityAfter).toBeGreaterThan(opacityBefore + 0.3);
});

it('stops haptics from the toggle in the player', async () => {
  const { haptics } = await renderSos();

  await pressElement(screen.getByRole('switch', { name: 'Haptics', checked: true }));
  await advanceClock(5000);

  expect(haptics.events).toHaveLength(1);
});

it('plays no haptic in the background', async () => {
  const services = await renderSos();

  await setAppStatus(services, 'background');
  await advanceClock(5000);

  expect(services.haptics.events).toHaveLength(1);
});

it('says in one session only that haptics need the screen on', async () => {
  await renderSos();
  await advanceClock(11_000);
  expect(screen.getByText(/Keep the screen on/)).toBeOnTheScreen();

  await pressButton('End');
  await pressButton('Go again');
  await advanceClock(11_000);

  expect(screen.queryByText(/Keep the screen on/)).toBeNull();
});
