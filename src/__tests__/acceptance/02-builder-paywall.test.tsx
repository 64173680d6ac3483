import { screen } from '@testing-library/react-native';

import { createOnboardedServices, pressButton } from '../support/app';
import { renderPractices } from '../support/daily';

it('opens the paywall when a free user taps the custom builder', async () => {
  await renderPractices(await createOnboardedServices());

  await pressButton('Custom builder');

  expect(screen.getByRole('heading', { name: 'Underfoot Premium' })).toBeOnTheScreen();
});
