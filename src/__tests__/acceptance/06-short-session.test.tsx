import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildSession } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import {
  advanceClock,
  createOnboardedServices,
  openTab,
  pressButton,
  renderApp,
} from '../support/app';
import { pressSos, readSessions } from '../support/player';

async function endSessionAt20Seconds(): Promise<FakeServices> {
  const services = await createOnboardedServices();
  await seedRecords(services, { sessions: [buildSession(new Date(2027, 2, 9, 12))] });
  await renderApp({ services });
  await pressSos();
  await advanceClock(20_000);
  await pressButton('End');
  return services;
}

it('saves a session that ends at 20 seconds as not completed', async () => {
  const services = await endSessionAt20Seconds();

  expect((await readSessions(services)).at(-1)).toMatchObject({
    calmSeconds: 20,
    breaths: 2,
    completed: false,
  });
});

it('leaves the streak unchanged', async () => {
  await endSessionAt20Seconds();

  await pressButton('Done');
  await openTab('Journey');

  expect(screen.getByTestId('current-streak')).toHaveTextContent('1');
});
