import { fireEvent, screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../stores/journal/entryListStore';
import { advanceClock, pressButton, pressRadio, typeText } from '../support/app';
import { createJournalServices, isEntryKey, openJournal } from '../support/journal';

const ENTRIES = [
  { text: 'Coffee at the Café', type: 'gratitude' as const },
  { text: 'A long walk' },
  { text: 'Cafe noise again' },
];

function getListedTexts(): string[] {
  return screen.getByTestId('journal-list').props.data.map(({ text }: { text: string }) => text);
}

it('invites a first entry when the journal is empty', async () => {
  await openJournal(await createJournalServices());

  expect(screen.getByText('Your reflections will appear here.')).toBeOnTheScreen();
});

it('lists entries newest first', async () => {
  await openJournal(await createJournalServices(ENTRIES));

  expect(getListedTexts()).toEqual(ENTRIES.map(({ text }) => text));
});

it('searches regardless of letter case and accents', async () => {
  await openJournal(await createJournalServices(ENTRIES));

  await typeText('Search entries', 'CAFÉ');

  expect(getListedTexts()).toEqual(['Coffee at the Café', 'Cafe noise again']);
});

it('combines the type filter with the search', async () => {
  await openJournal(await createJournalServices(ENTRIES));

  await typeText('Search entries', 'cafe');
  await pressRadio('Reflection');

  expect(getListedTexts()).toEqual(['Cafe noise again']);
});

it('offers all entries when none matches', async () => {
  await openJournal(await createJournalServices(ENTRIES));
  await typeText('Search entries', 'volcano');

  await pressButton('Show all entries');

  expect(getListedTexts()).toHaveLength(ENTRIES.length);
});

it('reads the next page at the end of the list', async () => {
  await openJournal(await createJournalServices(Array(PAGE_SIZE + 5).fill({})));
  const firstPageLength = getListedTexts().length;

  fireEvent(screen.getByTestId('journal-list'), 'endReached');
  await advanceClock(0);

  expect([firstPageLength, getListedTexts().length]).toEqual([PAGE_SIZE, PAGE_SIZE + 5]);
});

it('shows progress while a long search runs', async () => {
  await openJournal(await createJournalServices(Array(300).fill({})));

  await typeText('Search entries', 'volcano');

  expect(screen.getByText(/Searched \d+ of 300 entries/)).toBeOnTheScreen();
});

it('shows entries that could not be read after a retry', async () => {
  const services = await createJournalServices(ENTRIES);
  services.keyValue.rejectsRead = isEntryKey;
  await openJournal(services);

  services.keyValue.rejectsRead = () => false;
  await pressButton('Try again');

  expect(getListedTexts()).toHaveLength(ENTRIES.length);
});

it('does not claim to be empty when the entries cannot be listed', async () => {
  const services = await createJournalServices(ENTRIES);
  await openJournal(services);

  services.keyValue.getAllKeys = () => Promise.reject(new Error('listing was rejected'));
  await pressRadio('All');

  expect(screen.getByText('Your journal couldn’t be opened')).toBeOnTheScreen();
});
