import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildCheckIn, buildPattern } from '../../../dev/recordBuilders';
import { openDatabase } from '../../../dev/seeding';
import { DEFAULT_SETTINGS } from '../../data/defaultSettings';
import { SETTINGS_SLOT } from '../../storage/slots';
import type { Settings } from '../../types/records';
import {
  advanceClock,
  createOnboardedServices,
  openTab,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../support/app';
import { openDataScreen, pickFile, renderDataScreen } from '../support/dataScreen';
import { buildExportText, delayReads, EXPORT_FIXTURE } from '../support/storage';

const FIXTURE_COUNTS = /4sessions.*3check-ins.*2journal entries.*1own pattern/;

async function reviewFile(text: string, settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await createOnboardedServices(settings);
  await renderDataScreen({ services });
  await pickFile(services, text);
  return services;
}

async function importAndLeave(): Promise<void> {
  for (const name of ['Import', 'Done', 'Back', 'Back']) await pressButton(name);
}

function readSettings(services: FakeServices): Promise<Settings | null> {
  return openDatabase(services).read(SETTINGS_SLOT);
}

describe('import', () => {
  it('shows what the file holds before it writes anything', async () => {
    const services = await reviewFile(EXPORT_FIXTURE);

    expect(screen.getByTestId('file-counts')).toHaveTextContent(FIXTURE_COUNTS);
    expect(services.keyValue.values.has('sessions:2027-03')).toBe(false);
  });

  it('says when the file was exported with data missing', async () => {
    await reviewFile(buildExportText({ unreadable: ['patterns'] }));

    expect(screen.getByText(/couldn’t be read when this file was made/)).toBeOnTheScreen();
  });

  it('shows what it added, and updates the stored counts', async () => {
    await reviewFile(EXPORT_FIXTURE);

    await pressButton('Import');

    expect(screen.getByTestId('imported-counts')).toHaveTextContent(FIXTURE_COUNTS);
    await pressButton('Done');
    expect(screen.getByTestId('stored-counts')).toHaveTextContent(FIXTURE_COUNTS);
  });

  it('shows an imported check-in on Today', async () => {
    await reviewFile(buildExportText({ checkIns: [buildCheckIn(new Date())] }));

    await importAndLeave();

    expect(screen.getByTestId('recommendation-title')).toHaveTextContent('Box breathing');
  });

  it('shows imported entries in a journal that was already loaded', async () => {
    const services = await createOnboardedServices();
    await renderApp({ services });
    await pressButton('Journal');
    await pressButton('Back');
    await openDataScreen();
    await pickFile(services, EXPORT_FIXTURE);

    await importAndLeave();
    await pressButton('Journal');

    expect(screen.getByText('A quiet walk home.')).toBeOnTheScreen();
  });

  it('does not grant premium', async () => {
    const entitlement = { userId: 'user', active: true, plan: 'yearly', expiresAt: null };
    await reviewFile(
      buildExportText({ entitlement, patterns: [buildPattern({ premium: false })] }),
    );

    await importAndLeave();
    await openTab('Practices');

    expect(screen.getByRole('button', { name: /^Evening.*, locked$/ })).toBeOnTheScreen();
  });

  it('writes nothing when the journal lock is not passed', async () => {
    const services = await reviewFile(EXPORT_FIXTURE, { journalLock: true });
    const expectedValues = new Map(services.keyValue.values);
    services.deviceAuth.result = 'cancelled';

    await pressButton('Import');

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
    expect(services.keyValue.values).toEqual(expectedValues);
  });

  it('shows progress and can be stopped', async () => {
    const services = await reviewFile(EXPORT_FIXTURE);
    delayReads(services.keyValue, 100);
    await pressButton('Import');
    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();

    await pressButton('Stop');
    await advanceClock(10_000);

    expect(screen.getByText('Import stopped')).toBeOnTheScreen();
    expect(services.keyValue.values.has('sessions:2027-03')).toBe(false);
  });

  it('shows a failed write', async () => {
    const services = await reviewFile(EXPORT_FIXTURE);
    services.keyValue.rejectsWrite = (key) => key.startsWith('journal:');

    await pressButton('Import');

    expect(screen.getByText('The import didn’t finish')).toBeOnTheScreen();
  });
});

describe('imported settings', () => {
  it('are ignored unless the user agrees', async () => {
    const services = await reviewFile(EXPORT_FIXTURE);

    await pressButton('Import');

    expect(await readSettings(services)).toMatchObject({ wakeStart: '08:00' });
  });

  it.each([
    ['apply when the user agrees', {}, { wakeStart: '07:30' }, { wakeStart: '07:30' }],
    ['can turn the lock on', {}, { journalLock: true }, { journalLock: true }],
    [
      'cannot turn the lock off',
      { journalLock: true },
      { journalLock: false },
      { journalLock: true },
    ],
    ['cannot undo the disclaimer', {}, { disclaimerAccepted: false }, { disclaimerAccepted: true }],
  ])('%s', async (_name, local, imported, expected) => {
    const text = buildExportText({ settings: { ...DEFAULT_SETTINGS, ...imported } });
    const services = await reviewFile(text, local);

    await toggleSwitch('Use its settings too');
    await pressButton('Import');

    expect(await readSettings(services)).toMatchObject(expected);
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    [/isn’t an Underfoot export/, { text: '{"notes": []}' }],
    [/is empty/, { text: '' }],
    [/save it as UTF-8/, { text: '\uFFFD\uFFFD{\0' }],
    [/cut short/, { text: EXPORT_FIXTURE.slice(0, 900) }],
    [/from a newer Underfoot/, { text: buildExportText({ formatVersion: 2 }) }],
    [/up to 64 MB/, { text: EXPORT_FIXTURE, byteCount: 64 * 1024 * 1024 + 1 }],
    [/“journalEntries.0.id”/, { text: buildExportText({ journalEntries: [{}] }) }],
  ])('gets the message %s and changes nothing', async (message, file) => {
    const services = await createOnboardedServices();
    await renderDataScreen({ services });
    const expectedValues = new Map(services.keyValue.values);
    services.files.fileToPick = { fileName: 'file.json', ...file };

    await pressButton(/^Import data/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.keyValue.values).toEqual(expectedValues);
  });

  it('gets the encoding message when the phone cannot decode it', async () => {
    const services = await createOnboardedServices();
    await renderDataScreen({ services });
    services.files.pickTextFile = async () => ({ status: 'notUtf8' });

    await pressButton(/^Import data/);

    expect(screen.getByText(/save it as UTF-8/)).toBeOnTheScreen();
  });

  it('gets a message when it cannot be opened', async () => {
    const services = await createOnboardedServices();
    await renderDataScreen({ services });
    services.files.rejectsOperations = true;

    await pressButton(/^Import data/);

    expect(screen.getByText('That file couldn’t be opened')).toBeOnTheScreen();
  });
});
