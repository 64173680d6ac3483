/** The record of the running session, kept so that a kill loses at most a few seconds. */
import type { Database } from './database';
import { readMonth } from './historyRepository';
import { CHECKPOINT_SLOT } from './slots';
import { getMonth } from '../rules/dates';
import type { Session } from '../types/records';

export function writeCheckpoint(database: Database, record: Session): Promise<void> {
  return database.write(CHECKPOINT_SLOT, record);
}

/** Leaves the checkpoint alone when a later session has replaced it. */
export function clearCheckpoint(database: Database, sessionId: string): Promise<void> {
  return database.transact(async ({ read, remove }) => {
    if ((await read(CHECKPOINT_SLOT))?.id === sessionId) await remove(CHECKPOINT_SLOT);
  });
}

/** Returns the record of a killed session. A checkpoint of a saved session is cleared instead. */
export async function readUnsavedCheckpoint(database: Database): Promise<Session | null> {
  const record = await database.read(CHECKPOINT_SLOT);
  if (!record) return null;
  const { sessions } = await readMonth(database, getMonth(record.localDate));
  if (!sessions.some(({ id }) => id === record.id)) return record;
  await clearCheckpoint(database, record.id);
  return null;
}
