import { createFakeKeyValue } from '../../../dev/keyValue.fake';
import { buildJournalEntry } from '../../../dev/recordBuilders';
import { openDatabase, seedRecords } from '../../../dev/seeding';
import { NO_FILTER, PAGE_SIZE } from '../../stores/journal/entryListStore';
import { createJournalStore } from '../../stores/journal/journalStore';

const CONTENT = { type: 'reflection', text: 'Five things.', viaVoice: false } as const;

/** The entries read "Entry 0", "Entry 1" and so on, newest first. */
async function createJournal(entryCount: number) {
  const keyValue = createFakeKeyValue();
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildJournalEntry(new Date(2027, 2, 9 - index), { text: `Entry ${index}` }),
  );
  await seedRecords({ keyValue }, { entries });
  const database = openDatabase({ keyValue });
  const journal = createJournalStore({ database, services: { createId: () => 'new-entry' } });
  return { journal, keyValue, list: journal.getState().list };
}

it('increases the revision when an entry is created', async () => {
  const { journal } = await createJournal(0);

  await journal.getState().createEntry(CONTENT);

  expect(journal.getState().revision).toBe(1);
});

it('rejects text that could not be read back', async () => {
  const { journal } = await createJournal(0);

  const saving = journal.getState().createEntry({ ...CONTENT, text: 'a'.repeat(5001) });

  await expect(saving).rejects.toThrow('text must have at most 5000 characters, got 5001');
});

it('reads only one page of entries when the list opens', async () => {
  const { keyValue, list } = await createJournal(200);
  const getItem = jest.spyOn(keyValue, 'getItem');

  await list.getState().load(NO_FILTER);

  expect(getItem.mock.calls.filter(([key]) => key.startsWith('journal:'))).toHaveLength(PAGE_SIZE);
});

it('yields to the event loop after each batch of a search', async () => {
  const { list } = await createJournal(200);

  void list.getState().load({ query: 'volcano', type: 'all' });
  await new Promise(setImmediate);

  expect(list.getState()).toMatchObject({ status: 'loading', scannedCount: PAGE_SIZE });
});

it('finds a match in the oldest entry', async () => {
  const { list } = await createJournal(200);

  void list.getState().load({ query: '199', type: 'all' });
  await jest.runAllTimersAsync();

  expect(list.getState().entries).toMatchObject([{ text: 'Entry 199' }]);
});

it('abandons a search when the query changes', async () => {
  const { list } = await createJournal(200);
  void list.getState().load({ query: '199', type: 'all' });
  await new Promise(setImmediate);

  void list.getState().load({ query: '150', type: 'all' });
  await jest.runAllTimersAsync();

  expect(list.getState().entries).toMatchObject([{ text: 'Entry 150' }]);
});

it('reloads an open list when invalidated', async () => {
  const { journal, keyValue, list } = await createJournal(0);
  await list.getState().load(NO_FILTER);
  await seedRecords({ keyValue }, { entries: [buildJournalEntry(new Date())] });

  journal.getState().invalidate();
  await new Promise(setImmediate);

  expect(list.getState().entries).toHaveLength(1);
});
