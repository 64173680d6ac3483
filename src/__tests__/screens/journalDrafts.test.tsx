import { screen } from '@testing-library/react-native';

import { openDatabase } from '../../../dev/seeding';
import { DRAFT_SLOT } from '../../storage/draftRepository';
import { pressButton, relaunchApp, setAppStatus, typeText } from '../support/app';
import {
  createJournalServices,
  getEditorText,
  isEntryKey,
  openJournal,
  openNewEntry,
  readStoredEntries,
} from '../support/journal';

function isDraftKey(key: string): boolean {
  return key === DRAFT_SLOT.key;
}

it('survives closing the editor', async () => {
  await openNewEntry(await createJournalServices(), 'Half a thought');

  await pressButton('Close');
  await pressButton('Continue draft');

  expect(getEditorText()).toBe('Half a thought');
});

it('survives a kill, even beyond the length limit', async () => {
  const services = await createJournalServices();
  await openNewEntry(services, 'a'.repeat(6000));

  await relaunchApp({ services });
  await pressButton('Journal');
  await pressButton('Continue draft');

  expect(getEditorText()).toHaveLength(6000);
});

it('stays on screen with an error after a failed save', async () => {
  const services = await createJournalServices();
  await openNewEntry(services, 'Half a thought');
  services.keyValue.rejectsWrite = isEntryKey;

  await pressButton('Save');

  expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
  expect(getEditorText()).toBe('Half a thought');
});

it('survives opening and editing another entry', async () => {
  await openNewEntry(await createJournalServices([{ text: 'A long walk' }]), 'Half a thought');
  await pressButton('Close');

  await pressButton(/A long walk/);
  await typeText('Entry text', 'A short walk');
  await pressButton('Save');
  await pressButton('Continue draft');

  expect(getEditorText()).toBe('Half a thought');
});

it('keeps an unsaved edit apart from the saved entry', async () => {
  const services = await createJournalServices([{ text: 'A long walk' }]);
  await openJournal(services);
  await pressButton(/A long walk/);
  await typeText('Entry text', 'A short walk');

  await pressButton('Close');
  await pressButton(/Unsaved changes/);

  expect(getEditorText()).toBe('A short walk');
  expect(await readStoredEntries(services)).toMatchObject([{ text: 'A long walk' }]);
});

it('is removed once saved', async () => {
  const services = await createJournalServices();
  await openNewEntry(services, 'A whole thought');

  await pressButton('Save');

  expect(services.keyValue.values.has(DRAFT_SLOT.key)).toBe(false);
});

it('is removed when discarded', async () => {
  const services = await createJournalServices();
  await openNewEntry(services, 'Half a thought');
  await pressButton('Close');
  await pressButton('Continue draft');

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(getEditorText()).toBe('');
  expect(services.keyValue.values.has(DRAFT_SLOT.key)).toBe(false);
});

it('is not saved twice when its removal was lost to a kill', async () => {
  const services = await createJournalServices();
  await openNewEntry(services, 'A whole thought');
  services.keyValue.rejectsWrite = isDraftKey;
  await pressButton('Save');

  await relaunchApp({ services });
  await pressButton('Journal');
  await pressButton('Continue draft');
  await pressButton('Save');

  expect(await readStoredEntries(services)).toHaveLength(1);
});

it('is written on backgrounding after an earlier write failed', async () => {
  const services = await createJournalServices();
  services.keyValue.rejectsWrite = isDraftKey;
  await openNewEntry(services, 'Half a thought');

  services.keyValue.rejectsWrite = () => false;
  await setAppStatus(services, 'background');

  expect(await openDatabase(services).read(DRAFT_SLOT)).toMatchObject([{ text: 'Half a thought' }]);
});

it('is not overwritten by a new draft after its read failed', async () => {
  const services = await createJournalServices();
  await openNewEntry(services, 'Earlier');
  services.keyValue.rejectsRead = isDraftKey;
  await relaunchApp({ services });
  await pressButton('Journal');
  await pressButton('New entry');

  services.keyValue.rejectsRead = () => false;
  await typeText('Entry text', 'Later');

  expect(await openDatabase(services).read(DRAFT_SLOT)).toMatchObject([
    { text: 'Earlier' },
    { text: 'Later' },
  ]);
});
