import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildPattern } from '../../../dev/recordBuilders';
import { generateTypicalHistory } from '../../../dev/sampleHistory';
import { seedRecords } from '../../../dev/seeding';
import {
  advanceClock,
  createOnboardedServices,
  openTab,
  pressButton,
  renderApp,
} from '../support/app';
import { deleteAllData, openDataScreen, pickFile } from '../support/dataScreen';

const TOTAL_TEST_IDS = ['total-sessions', 'total-breaths', 'current-streak', 'presence-score'];

async function readJourneyTotals(): Promise<unknown[]> {
  await openTab('Journey');
  return TOTAL_TEST_IDS.map((testID) => screen.getByTestId(testID).props.children);
}

async function exportFile(services: FakeServices): Promise<string> {
  await pressButton(/^Export data/);
  return services.files.sharedFiles.at(-1)?.text ?? '';
}

async function importFile(services: FakeServices, text: string): Promise<void> {
  await pickFile(services, text);
  await pressButton('Import');
  await pressButton('Done');
}

it('restores the same totals, with no duplicates, after export, delete all and two imports', async () => {
  const services = await createOnboardedServices();
  const records = { ...generateTypicalHistory(new Date(), 42), patterns: [buildPattern()] };
  await seedRecords(services, records);
  await renderApp({ services });
  const expectedTotals = await readJourneyTotals();
  await openDataScreen();
  const text = await exportFile(services);

  await deleteAllData();
  await advanceClock(0);
  await pressButton('I understand');
  expect(await readJourneyTotals()).not.toEqual(expectedTotals);
  await openDataScreen();
  await importFile(services, text);
  await importFile(services, text);

  expect(JSON.parse(await exportFile(services))).toMatchObject({
    sessions: records.sessions,
    checkIns: records.checkIns,
    journalEntries: records.entries,
    patterns: records.patterns,
  });
  await pressButton('Back');
  await pressButton('Back');
  expect(await readJourneyTotals()).toEqual(expectedTotals);
});
