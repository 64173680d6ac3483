/** Seeds the journal and drives its screens. */
import { screen } from '@testing-library/react-native';

import { createOnboardedServices, pressButton, renderApp, typeText } from './app';
import type { FakeServices } from '../../../dev/fakeServices';
import { buildJournalEntry } from '../../../dev/recordBuilders';
import { openDatabase, seedRecords } from '../../../dev/seeding';
import { listEntryKeys, readEntries } from '../../storage/journalRepository';
import type { JournalEntry, Settings } from '../../types/records';

/** Builds one entry a day, newest first, starting yesterday. */
export function buildEntries(...overrides: Partial<JournalEntry>[]): JournalEntry[] {
  return overrides.map((override, index) =>
    buildJournalEntry(new Date(2027, 2, 9 - index, 19), override),
  );
}

export async function createJournalServices(
  entries: Partial<JournalEntry>[] = [],
  settings?: Partial<Settings>,
): Promise<FakeServices> {
  const services = await createOnboardedServices(settings);
  await seedRecords(services, { entries: buildEntries(...entries) });
  return services;
}

export async function openJournal(services: FakeServices): Promise<void> {
  await renderApp({ services });
  await pressButton('Journal');
}

export async function openNewEntry(services: FakeServices, text?: string): Promise<void> {
  await openJournal(services);
  await pressButton('New entry');
  if (text) await typeText('Entry text', text);
}

export function getEditorText(): string {
  return screen.getByLabelText('Entry text').props.value;
}

export async function readStoredEntries(services: FakeServices): Promise<JournalEntry[]> {
  const database = openDatabase(services);
  return (await readEntries(database, await listEntryKeys(database))).entries;
}

export function isEntryKey(key: string): boolean {
  return key.startsWith('journal:');
}
