import { screen } from '@testing-library/react-native';

import { seedRecords } from '../../../dev/seeding';
import { createOnboardedServices, openTab, renderApp } from '../support/app';
import { buildDailySessions } from '../support/progress';

it('shows a streak of 3 and its milestone after sessions on the last 3 days', async () => {
  const services = await createOnboardedServices();
  await seedRecords(services, { sessions: buildDailySessions(3) });
  await renderApp({ services });

  await openTab('Journey');

  expect(screen.getByTestId('current-streak')).toHaveTextContent('3');
  expect(screen.getByRole('button', { name: /^3-day streak, Unlocked/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '7-day streak, 3 of 7' })).toBeOnTheScreen();
});
