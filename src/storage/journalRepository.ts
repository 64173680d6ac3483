/** Journal entries, one key each. A key starts with the creation time, so keys sort by age. */
import type { Database, Slot } from './database';
import { type JournalEntry, journalEntrySchema } from '../types/records';

const KEY_PREFIX = 'journal:';
const ID_OFFSET = `${KEY_PREFIX}0000-00-00T00:00:00.000Z:`.length;

function getSlot(key: string): Slot<JournalEntry> {
  return { key, schema: journalEntrySchema };
}

export function getEntryKey({ at, id }: JournalEntry): string {
  return `${KEY_PREFIX}${new Date(at).toISOString()}:${id}`;
}

export function getEntryId(key: string): string {
  return key.slice(ID_OFFSET);
}

/** Returns the keys of all entries, newest first. */
export async function listEntryKeys(database: Database): Promise<string[]> {
  const keys = await database.transact(({ listKeys }) => listKeys(KEY_PREFIX));
  return keys.sort().reverse();
}

/** Returns the entries in the order of `keys`; `isComplete` is false when a read was rejected. */
export async function readEntries(
  database: Database,
  keys: string[],
): Promise<{ entries: JournalEntry[]; isComplete: boolean }> {
  const results = await database.transact(({ read }) =>
    Promise.allSettled(keys.map((key) => read(getSlot(key)))),
  );
  return {
    entries: results.flatMap((result) =>
      result.status === 'fulfilled' && result.value ? [result.value] : [],
    ),
    isComplete: results.every(({ status }) => status === 'fulfilled'),
  };
}

export function saveEntry(database: Database, entry: JournalEntry): Promise<void> {
  return database.write(getSlot(getEntryKey(entry)), entry);
}

export function deleteEntry(database: Database, entry: JournalEntry): Promise<void> {
  return database.remove(getSlot(getEntryKey(entry)));
}

/** Returns null when no valid entry has `entryId`, and rejects when it cannot be read. */
export function readEntry(database: Database, entryId: string): Promise<JournalEntry | null> {
  return database.transact(async ({ listKeys, read }) => {
    const key = (await listKeys(KEY_PREFIX)).find((candidate) => getEntryId(candidate) === entryId);
    return key === undefined ? null : read(getSlot(key));
  });
}
