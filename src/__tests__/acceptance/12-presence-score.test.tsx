import { screen } from '@testing-library/react-native';

import { buildCheckIn } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import { createOnboardedServices, openTab, renderApp } from '../support/app';
import { buildDailySessions } from '../support/progress';

it('scores a 14-day streak, 140 calm minutes and 14 check-in days as 65', async () => {
  const services = await createOnboardedServices();
  const sessions = buildDailySessions(14, { calmSeconds: 600 });
  const checkIns = sessions.map(({ startedAt }) => buildCheckIn(new Date(startedAt)));
  await seedRecords(services, { sessions, checkIns });
  await renderApp({ services });

  await openTab('Journey');

  expect(screen.getByTestId('presence-score')).toHaveTextContent('65');
});
