/** Counts the stored records from the per-day totals and the keys, without reading each one. */
import type { Database } from './database';
import { readDayTotals } from './historyRepository';
import { listEntryKeys } from './journalRepository';
import { PATTERNS_SLOT } from './slots';
import type { RecordCounts } from '../types/dataTransfer';

/** Rejects rather than return a count that is too low. */
export async function countStoredRecords(database: Database): Promise<RecordCounts> {
  const { days, isComplete } = await readDayTotals(database);
  if (!isComplete) throw new Error('cannot read every month of the history');
  return {
    sessionCount: days.reduce((total, day) => total + day.sessionCount, 0),
    checkInCount: days.reduce((total, day) => total + day.checkInCount, 0),
    entryCount: (await listEntryKeys(database)).length,
    patternCount: (await database.read(PATTERNS_SLOT))?.length ?? 0,
  };
}
