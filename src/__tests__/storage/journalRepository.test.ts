import { createFakeKeyValue } from '../../../dev/keyValue.fake';
import { buildJournalEntry } from '../../../dev/recordBuilders';
import { openDatabase } from '../../../dev/seeding';
import {
  deleteEntry,
  getEntryId,
  getEntryKey,
  listEntryKeys,
  readEntries,
  readEntry,
  saveEntry,
} from '../../storage/journalRepository';

const OLDER = buildJournalEntry(new Date('2027-03-01T10:00:00Z'), {
  id: 'z:older',
  at: '2027-03-01T23:00:00.000+13:00',
});
const NEWER = buildJournalEntry(new Date('2027-03-01T12:00:00Z'), { id: 'a-newer' });

async function createRepository() {
  const keyValue = createFakeKeyValue();
  const database = openDatabase({ keyValue });
  await saveEntry(database, OLDER);
  await saveEntry(database, NEWER);
  return { database, keyValue };
}

it('lists keys newest first, whatever the id or UTC offset', async () => {
  const { database } = await createRepository();

  expect((await listEntryKeys(database)).map(getEntryId)).toEqual([NEWER.id, OLDER.id]);
});

it('replaces an entry that is saved again', async () => {
  const { database } = await createRepository();

  await saveEntry(database, { ...OLDER, text: 'Edited' });

  const { entries } = await readEntries(database, await listEntryKeys(database));
  expect(entries).toEqual([NEWER, { ...OLDER, text: 'Edited' }]);
});

it('reads one entry by id', async () => {
  const { database } = await createRepository();

  expect(await readEntry(database, OLDER.id)).toEqual(OLDER);
});

it('returns null for a deleted entry', async () => {
  const { database } = await createRepository();

  await deleteEntry(database, OLDER);

  expect(await readEntry(database, OLDER.id)).toBeNull();
});

it('returns the readable entries when another read rejects', async () => {
  const { database, keyValue } = await createRepository();
  keyValue.rejectsRead = (key) => key === getEntryKey(NEWER);

  const result = await readEntries(database, await listEntryKeys(database));

  expect(result).toEqual({ entries: [OLDER], isComplete: false });
});

it('skips a truncated entry and preserves its text', async () => {
  const { database, keyValue } = await createRepository();
  keyValue.values.set(getEntryKey(NEWER), '{"text":"Half');

  const { entries } = await readEntries(database, await listEntryKeys(database));

  expect(entries).toEqual([OLDER]);
  expect([...keyValue.values.values()]).toContain('{"text":"Half');
});
