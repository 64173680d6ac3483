import { screen } from '@testing-library/react-native';

import { EXERCISES } from '../../../data/exercises';
import {
  advanceClock,
  createOnboardedServices,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/app';
import {
  openExercise,
  pressSos,
  readSessions,
  renderExercise,
  renderSos,
  suspendTimers,
} from '../../support/player';

describe('the ready state', () => {
  async function renderReady(exercise = EXERCISES.box) {
    const services = await createOnboardedServices();
    await renderApp({ services });
    await openExercise(exercise);
    return services;
  }

  it('shows the purpose and the caution', async () => {
    await renderReady();

    expect(screen.getByText(EXERCISES.box.purpose)).toBeOnTheScreen();
    expect(screen.getByText(EXERCISES.box.caution!)).toBeOnTheScreen();
  });

  it('starts with the chosen duration', async () => {
    await renderReady();

    await pressRadio('1 min');
    await pressButton('Begin');

    expect(screen.getByText('Cycle 1 of 4 · 1:00 left')).toBeOnTheScreen();
  });

  it('offers no duration for active exhale', async () => {
    await renderReady(EXERCISES.activeExhale);

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('stores nothing when closed before Begin', async () => {
    const services = await renderReady();

    await pressButton('Close');

    expect(await readSessions(services)).toEqual([]);
  });
});

it('shows the phase with its prompt and countdown', async () => {
  await renderExercise(EXERCISES.buteyko);

  await advanceClock(1000);

  expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
  expect(screen.getByText('Nose, small breaths')).toBeOnTheScreen();
  expect(screen.getByTestId('phase-countdown')).toHaveTextContent('2');
});

it('keeps the hold after an exhale in the same cycle', async () => {
  await renderExercise(EXERCISES.box);

  await advanceClock(13_000);

  expect(screen.getByText(/^Cycle 1 of 12/)).toBeOnTheScreen();
});

it('changes the duration while paused', async () => {
  const services = await renderSos();
  await advanceClock(5000);
  await pressButton('Pause');

  await pressRadio('1 min');
  await pressButton('Resume');
  await suspendTimers(180_000);

  expect(await readSessions(services)).toMatchObject([{ calmSeconds: 63, breaths: 7 }]);
});

it('announces each phase once, also across a pause', async () => {
  const { accessibility } = await renderSos();

  await advanceClock(4000);
  await pressButton('Pause');
  await pressButton('Resume');
  await advanceClock(5500);

  expect(accessibility.announcements).toEqual(['Inhale', 'Inhale again', 'Exhale', 'Inhale']);
});

it('names every control for a screen reader', async () => {
  await renderSos();

  const controls = [...screen.getAllByRole('button'), ...screen.getAllByRole('switch')];

  controls.forEach((control) => expect(control).toHaveAccessibleName());
});

it('keeps the rings still and their timing exact with Reduce Motion', async () => {
  const services = await createOnboardedServices();
  services.accessibility.setPreferences({ reducesMotion: true });
  await renderApp({ services });
  await pressSos();

  await advanceClock(6000);

  const { opacity, transform } =
    screen.getAllByTestId('ring-group')[0]!.props.jestAnimatedStyle.value;
  expect(transform).toEqual([{ scale: 1 }, { rotate: '0deg' }]);
  expect(opacity).toBeCloseTo(0.625, 1);
  expect(screen.getByTestId('progress-arc')).toBeOnTheScreen();
});

describe('the summary', () => {
  it('shows minutes and breaths', async () => {
    await renderSos();

    await suspendTimers(180_000);

    expect(screen.getByTestId('summary-minutes')).toHaveTextContent('3');
    expect(screen.getByTestId('summary-breaths')).toHaveTextContent('20');
  });

  it('saves the picked state with the session', async () => {
    const services = await renderSos();
    await suspendTimers(180_000);

    await pressRadio('At ease');

    expect(await readSessions(services)).toMatchObject([{ postState: 'ventral' }]);
  });

  it('returns to the previous screen', async () => {
    await renderExercise(EXERCISES.box);
    await pressButton('End');

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Practices' })).toBeOnTheScreen();
  });

  it('starts a second session with Go again', async () => {
    const services = await renderSos();
    await suspendTimers(180_000);

    await pressButton('Go again');
    await suspendTimers(180_000);

    expect(await readSessions(services)).toHaveLength(2);
  });
});
