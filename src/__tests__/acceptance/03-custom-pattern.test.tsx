import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  createPremiumServices,
  pressButton,
  pressRadio,
  typeText,
} from '../support/app';
import { adjustValue, renderPractices } from '../support/daily';

it('creates a 4/0/8/0 pattern, counts its 5 exhales in a minute, and deletes it', async () => {
  await renderPractices(await createPremiumServices());
  await pressButton('Custom builder');
  await typeText('Name', 'Evening');
  await adjustValue('Exhale', 4);
  await pressButton('Save');

  await pressButton('Evening, Your pattern · 4–8');
  await pressRadio('1 min');
  await pressButton('Begin');
  await advanceClock(60_000);

  expect(screen.getByTestId('summary-breaths')).toHaveTextContent('5');

  await pressButton('Done');
  await pressButton('Edit Evening');
  await pressButton('Delete pattern');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Custom builder' })).toBeOnTheScreen();
  expect(screen.queryByText('Evening')).toBeNull();
});
