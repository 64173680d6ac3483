import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { generateHeavyHistory } from '../../../dev/sampleHistory';
import { seedRecords } from '../../../dev/seeding';
import { advanceClock, createOnboardedServices, pressButton } from '../support/app';
import { renderDataScreen } from '../support/dataScreen';
import { delayReads } from '../support/storage';

async function createServicesWithHistory(settings = {}): Promise<FakeServices> {
  const services = await createOnboardedServices(settings);
  await seedRecords(services, generateHeavyHistory(new Date(), 2));
  return services;
}

describe('stored data', () => {
  it('is counted by kind', async () => {
    await renderDataScreen({ services: await createServicesWithHistory() });

    expect(screen.getByTestId('stored-counts')).toHaveTextContent(
      /20sessions.*10check-ins.*2journal entries.*0own patterns/,
    );
  });

  it('is counted again after a rejected read', async () => {
    const services = await createServicesWithHistory();
    services.keyValue.rejectsRead = (key) => key === 'patterns';
    await renderDataScreen({ services });
    expect(screen.queryByTestId('stored-counts')).toBeNull();
    services.keyValue.rejectsRead = () => false;

    await pressButton('Try again');

    expect(screen.getByTestId('stored-counts')).toHaveTextContent(/20sessions/);
  });
});

describe('export', () => {
  it('shares one dated file with the records', async () => {
    const services = await createServicesWithHistory();
    await renderDataScreen({ services });

    await pressButton(/^Export data/);

    expect(services.files.sharedFiles).toEqual([
      { fileName: 'underfoot-2027-03-10.json', text: expect.stringContaining('"calmSeconds"') },
    ]);
  });

  it('shares the file once the journal lock is passed', async () => {
    const services = await createServicesWithHistory({ journalLock: true });
    await renderDataScreen({ services });

    await pressButton(/^Export data/);

    expect(services.deviceAuth.promptCount).toBe(1);
    expect(services.files.sharedFiles).toHaveLength(1);
  });

  it('shares nothing when the journal lock is not passed', async () => {
    const services = await createServicesWithHistory({ journalLock: true });
    services.deviceAuth.result = 'cancelled';
    await renderDataScreen({ services });

    await pressButton(/^Export data/);

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });

  it('warns when the file lacks data that could not be read', async () => {
    const services = await createServicesWithHistory();
    await renderDataScreen({ services });
    services.keyValue.rejectsRead = (key) => key.startsWith('journal:');

    await pressButton(/^Export data/);

    expect(screen.getByText('That export is incomplete')).toBeOnTheScreen();
  });

  it('shows a failure to write the file', async () => {
    const services = await createServicesWithHistory();
    await renderDataScreen({ services });
    services.files.rejectsOperations = true;

    await pressButton(/^Export data/);

    expect(screen.getByText('The export didn’t work')).toBeOnTheScreen();
  });

  it.each(['Stop', 'Back'])('opens no share sheet after %s', async (buttonName) => {
    const services = await createServicesWithHistory();
    await renderDataScreen({ services });
    delayReads(services.keyValue, 100);
    await pressButton(/^Export data/);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressButton(buttonName);
    await advanceClock(5000);

    expect(services.files.sharedFiles).toEqual([]);
  });

  it('leaves no file from before a kill', async () => {
    const services = await createOnboardedServices();
    services.files.hasTemporaryFiles = true;

    await renderDataScreen({ services });

    expect(services.files.hasTemporaryFiles).toBe(false);
  });
});
