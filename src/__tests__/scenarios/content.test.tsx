import { screen } from '@testing-library/react-native';

import { BUILTIN_EXERCISES } from '../../data/exercises';
import {
  createOnboardedServices,
  createPremiumServices,
  pressButton,
  renderApp,
} from '../support/app';
import { checkIn, renderPractices } from '../support/daily';

const SERVICE_FACTORIES = { free: createOnboardedServices, premium: createPremiumServices };

function expectRunningSession(title: string): void {
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
}

it.each(BUILTIN_EXERCISES)('the list row "$title" opens its exercise', async (exercise) => {
  await renderPractices(await createPremiumServices());

  await pressButton(`${exercise.title}, ${exercise.subtitle}`);
  await pressButton('Begin');

  expectRunningSession(exercise.title);
});

it.each([
  ['Trace', 'Trace a square'],
  ['Exhale', 'Active exhale'],
])('the %s shortcut starts "%s" for a free user in two taps', async (label, title) => {
  await renderApp({ services: await createOnboardedServices() });

  await pressButton(label);
  await pressButton('Begin');

  expectRunningSession(title);
});

it('the Journal shortcut opens the journal', async () => {
  await renderApp({ services: await createOnboardedServices() });

  await pressButton('Journal');

  expect(screen.getByText('Your reflections will appear here.')).toBeOnTheScreen();
});

it.each([
  { tier: 'free', hour: 10, state: 'Stressed', title: 'Physiological sigh' },
  { tier: 'free', hour: 10, state: 'Stressed', intensity: 7, title: 'Active exhale' },
  { tier: 'free', hour: 10, state: 'In flow', title: 'Box breathing' },
  { tier: 'free', hour: 10, state: 'Drained', title: '5–4–3–2–1' },
  { tier: 'free', hour: 22, state: 'In flow', title: 'Sleep breath' },
  { tier: 'premium', hour: 10, state: 'Drained', title: 'Awakening breath' },
  { tier: 'premium', hour: 10, state: 'At ease', title: 'Coherence' },
] satisfies {
  tier: keyof typeof SERVICE_FACTORIES;
  hour: number;
  state: string;
  intensity?: number;
  title: string;
}[])('the recommendation "$title" starts at once', async (testCase) => {
  jest.setSystemTime(new Date(2027, 2, 10, testCase.hour));
  await renderApp({ services: await SERVICE_FACTORIES[testCase.tier]() });
  await checkIn(testCase.state, testCase.intensity);

  await pressButton('Begin');

  expectRunningSession(testCase.title);
});

it('the gratitude recommendation opens a gratitude entry', async () => {
  await renderApp({ services: await createOnboardedServices() });
  await checkIn('At ease');

  await pressButton('Begin');

  expect(screen.getByRole('radio', { name: 'Gratitude' })).toBeChecked();
});
