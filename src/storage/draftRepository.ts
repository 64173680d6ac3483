/** Unsaved journal text: at most one draft per entry, least recently changed first. */
import * as v from 'valibot';

import type { Database } from './database';
import { type JournalDraft, journalDraftSchema } from '../types/journal';

export const DRAFT_SLOT = { key: 'drafts', schema: v.array(journalDraftSchema) };

/** Stores `change(storedDrafts)`. The key exists only while there is a draft. */
export function updateDrafts(
  database: Database,
  change: (drafts: JournalDraft[]) => JournalDraft[],
): Promise<void> {
  return database.transact(async ({ read, write, remove }) => {
    const drafts = change((await read(DRAFT_SLOT)) ?? []);
    await (drafts.length > 0 ? write(DRAFT_SLOT, drafts) : remove(DRAFT_SLOT));
  });
}
