/** The journal's list: the entries that match a filter, read a page at a time, newest first. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEntryMatcher } from '../../rules/journalSearch';
import type { Database } from '../../storage/database';
import { listEntryKeys, readEntries } from '../../storage/journalRepository';
import type { EntryFilter } from '../../types/journal';
import type { JournalEntry } from '../../types/records';

/** Also the number of entries searched between two yields, which bounds the longest block. */
export const PAGE_SIZE = 30;
export const NO_FILTER: EntryFilter = { query: '', type: 'all' };

interface EntryListState {
  /** `failed` means that the entries could not be listed at all. */
  status: 'closed' | 'loading' | 'ready' | 'failed';
  filter: EntryFilter;
  entries: JournalEntry[];
  /** The stored entries, matching or not, and how many of them have been read. */
  totalCount: number;
  scannedCount: number;
  hasUnreadableEntries: boolean;
  /** Reads the first page. A read that is under way is abandoned. */
  load(filter: EntryFilter): Promise<void>;
  loadNextPage(): Promise<void>;
  /** Shows an edit in place, so that the scroll position is kept. */
  replaceEntry(entry: JournalEntry): void;
  removeEntry(entryId: string): void;
  close(): void;
}

export type EntryListStore = StoreApi<EntryListState>;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createEntryListStore(database: Database): EntryListStore {
  let unreadKeys: string[] = [];
  /** Increases with each load and close, so that an abandoned read can detect it. */
  let generation = 0;

  return createStore<EntryListState>((set, get, store) => {
    async function readPage(pageGeneration: number): Promise<void> {
      const isMatch = createEntryMatcher(get().filter);
      let matchCount = 0;

      while (pageGeneration === generation) {
        const keys = unreadKeys.splice(0, PAGE_SIZE);
        const batch = await readEntries(database, keys);
        if (pageGeneration !== generation) return;

        const matches = batch.entries.filter(isMatch);
        matchCount += matches.length;
        const isPageComplete = matchCount >= PAGE_SIZE || unreadKeys.length === 0;
        set(({ entries, scannedCount, hasUnreadableEntries }) => ({
          status: isPageComplete ? 'ready' : 'loading',
          // The previous results stay until the first batch replaces them, which avoids a flicker.
          entries: scannedCount === 0 ? matches : [...entries, ...matches],
          scannedCount: scannedCount + keys.length,
          hasUnreadableEntries: hasUnreadableEntries || !batch.isComplete,
        }));
        if (isPageComplete) return;
        await yieldToEventLoop();
      }
    }

    return {
      status: 'closed',
      filter: NO_FILTER,
      entries: [],
      totalCount: 0,
      scannedCount: 0,
      hasUnreadableEntries: false,
      async load(filter) {
        generation += 1;
        const loadGeneration = generation;
        set({ status: 'loading', filter, scannedCount: 0, hasUnreadableEntries: false });
        const keys = await listEntryKeys(database).catch(() => null);
        if (loadGeneration !== generation) return;
        if (!keys) return set({ status: 'failed', entries: [], totalCount: 0 });
        unreadKeys = keys;
        set({ totalCount: keys.length });
        await readPage(loadGeneration);
      },
      async loadNextPage() {
        if (get().status !== 'ready' || unreadKeys.length === 0) return;
        set({ status: 'loading' });
        await readPage(generation);
      },
      replaceEntry(entry) {
        const isMatch = createEntryMatcher(get().filter);
        const replacement = isMatch(entry) ? [entry] : [];
        set(({ entries }) => ({
          entries: entries.flatMap((listed) => (listed.id === entry.id ? replacement : [listed])),
        }));
      },
      removeEntry(entryId) {
        set(({ entries, totalCount }) => ({
          entries: entries.filter(({ id }) => id !== entryId),
          totalCount: Math.max(0, totalCount - 1),
        }));
      },
      close() {
        generation += 1;
        set(store.getInitialState());
      },
    };
  });
}
