import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { openDatabase } from '../../../dev/seeding';
import { SETTINGS_SLOT } from '../../storage/slots';
import type { DeviceAuthResult } from '../../types/services/journal';
import { pressButton, renderApp, setAppStatus, toggleSwitch } from '../support/app';
import {
  createJournalServices,
  getEditorText,
  openJournal,
  openNewEntry,
} from '../support/journal';

const PRIVATE_TEXT = 'A private thought';
const LOCKED_TITLE = 'Your journal is locked';

async function createLockServices(
  result: DeviceAuthResult,
  journalLock = true,
): Promise<FakeServices> {
  const services = await createJournalServices([{ text: PRIVATE_TEXT }], { journalLock });
  services.deviceAuth.result = result;
  return services;
}

async function leaveAndReturn(services: FakeServices): Promise<void> {
  await setAppStatus(services, 'background');
  await setAppStatus(services, 'active');
}

describe('opening the journal', () => {
  it('asks nothing while the lock is off', async () => {
    const services = await createLockServices('cancelled', false);

    await openJournal(services);

    expect(services.deviceAuth.promptCount).toBe(0);
    expect(screen.getByText(PRIVATE_TEXT)).toBeOnTheScreen();
  });

  it.each(['cancelled', 'failed'] as const)('shows no entry after a %s check', async (result) => {
    await openJournal(await createLockServices(result));

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(PRIVATE_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  it('shows the entries once a retry passes', async () => {
    const services = await createLockServices('cancelled');
    await openJournal(services);

    services.deviceAuth.result = 'passed';
    await pressButton('Unlock');

    expect(screen.getByText(PRIVATE_TEXT)).toBeOnTheScreen();
  });

  it('shows the entries when the phone no longer has a passcode', async () => {
    await openJournal(await createLockServices('noPasscode'));

    expect(screen.getByText(PRIVATE_TEXT)).toBeOnTheScreen();
  });

  it('keeps SOS one tap away while locked', async () => {
    await openJournal(await createLockServices('cancelled'));

    await pressButton(/^SOS/);

    expect(screen.getByTestId('phase-label')).toBeOnTheScreen();
  });

  it('stays locked while the settings cannot be read', async () => {
    const services = await createLockServices('cancelled');
    services.keyValue.rejectsRead = (key) => key === SETTINGS_SLOT.key;
    await renderApp({ services });

    await pressButton('I understand');
    await pressButton('Journal');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('stays locked after the settings were damaged', async () => {
    const services = await createLockServices('cancelled');
    services.keyValue.values.set(SETTINGS_SLOT.key, '{"cut');
    await renderApp({ services });

    await pressButton('I understand');
    await pressButton('Journal');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('shows no draft while locked', async () => {
    const services = await createLockServices('passed');
    await openNewEntry(services, 'Half a thought');
    await pressButton('Close');

    await leaveAndReturn(services);

    expect(screen.queryByText('Half a thought', { includeHiddenElements: true })).toBeNull();
  });
});

describe('leaving the app', () => {
  it('locks the list again without prompting', async () => {
    const services = await createLockServices('passed');
    await openJournal(services);

    await leaveAndReturn(services);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(services.deviceAuth.promptCount).toBe(1);
  });

  it('locks the editor again', async () => {
    const services = await createLockServices('passed');
    await openNewEntry(services, 'Half a thought');

    await leaveAndReturn(services);

    expect(screen.queryByLabelText('Entry text', { includeHiddenElements: true })).toBeNull();
  });

  it('returns to the draft after unlocking', async () => {
    const services = await createLockServices('passed');
    await openNewEntry(services, 'Half a thought');
    await leaveAndReturn(services);

    await pressButton('Unlock');

    expect(getEditorText()).toBe('Half a thought');
  });

  it('covers the entries without locking while the app is inactive', async () => {
    const services = await createLockServices('passed');
    await openJournal(services);

    await setAppStatus(services, 'inactive');

    expect(screen.getByTestId('journal-cover')).toBeOnTheScreen();
    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
  });
});

describe('app switcher protection', () => {
  it('stays on for the list after the editor closes', async () => {
    const services = await createLockServices('passed');
    await openNewEntry(services);

    await pressButton('Close');

    expect(services.screenPrivacy.isProtected).toBe(true);
  });

  it('ends when the journal closes', async () => {
    const services = await createLockServices('passed');
    await openJournal(services);

    await pressButton('Back');

    expect(services.screenPrivacy.isProtected).toBe(false);
  });
});

describe('the setting', () => {
  it.each([
    { before: false, result: 'passed', expected: true },
    { before: false, result: 'cancelled', expected: false },
    { before: false, result: 'noPasscode', expected: false },
    { before: true, result: 'passed', expected: false },
    { before: true, result: 'failed', expected: true },
    { before: true, result: 'noPasscode', expected: false },
  ] as const)(
    'goes from $before to $expected when the check reports $result',
    async ({ before, result, expected }) => {
      const services = await createLockServices(result, before);
      await renderApp({ services });
      await pressButton('Settings');

      await toggleSwitch('Journal lock');

      expect((await openDatabase(services).read(SETTINGS_SLOT))?.journalLock).toBe(expected);
    },
  );
});
