/** Reads and writes journal entries, and keeps the open list in step with them. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEntryListStore, type EntryListStore, NO_FILTER } from './entryListStore';
import { toLocalDate } from '../../rules/dates';
import type { Database } from '../../storage/database';
import { deleteEntry, readEntry, saveEntry } from '../../storage/journalRepository';
import type { EntryContent } from '../../types/journal';
import { type JournalEntry, MAX_JOURNAL_LENGTH } from '../../types/records';
import type { Services } from '../../types/services';

/** Each method that returns a promise rejects when storage fails. */
interface JournalState {
  list: EntryListStore;
  /** Increases whenever stored entries may have changed. */
  revision: number;
  /** Discards loaded entries, as after an import. */
  invalidate(): void;
  readEntry(entryId: string): Promise<JournalEntry | null>;
  createEntry(content: EntryContent, entryId?: string): Promise<void>;
  updateEntry(entry: JournalEntry, content: EntryContent): Promise<void>;
  deleteEntry(entry: JournalEntry): Promise<void>;
}

export type JournalStore = StoreApi<JournalState>;

interface JournalDependencies {
  database: Database;
  services: Pick<Services, 'createId'>;
}

/** A longer text would be written, then fail validation on every read. */
function validateContent({ type, text, viaVoice }: EntryContent): EntryContent {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_JOURNAL_LENGTH) {
    throw new RangeError(
      `text must have at most ${MAX_JOURNAL_LENGTH} characters, got ${trimmedText.length}`,
    );
  }
  return { type, text: trimmedText, viaVoice };
}

export function createJournalStore({ database, services }: JournalDependencies): JournalStore {
  const list = createEntryListStore(database);

  return createStore<JournalState>((set, get) => {
    function increaseRevision(): void {
      set({ revision: get().revision + 1 });
    }

    return {
      list,
      revision: 0,
      invalidate() {
        // The filter is cleared so that it cannot hide what was just added.
        if (list.getState().status !== 'closed') void list.getState().load(NO_FILTER);
        increaseRevision();
      },
      readEntry: (entryId) => readEntry(database, entryId),
      async createEntry(content, entryId = services.createId()) {
        const now = new Date();
        await saveEntry(database, {
          id: entryId,
          at: now.toISOString(),
          localDate: toLocalDate(now),
          ...validateContent(content),
          updatedAt: now.toISOString(),
        });
        get().invalidate();
      },
      async updateEntry(entry, content) {
        const updatedAt = new Date().toISOString();
        const updatedEntry = { ...entry, ...validateContent(content), updatedAt };
        await saveEntry(database, updatedEntry);
        list.getState().replaceEntry(updatedEntry);
        increaseRevision();
      },
      async deleteEntry(entry) {
        await deleteEntry(database, entry);
        list.getState().removeEntry(entry.id);
        increaseRevision();
      },
    };
  });
}
