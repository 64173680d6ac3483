/** One open editor: the entry that it edits, if any, and the draft on screen. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JournalDraftStore } from './journalDraftStore';
import type { JournalStore } from './journalStore';
import { findDraft, hasUnsavedChanges } from '../../rules/journalDrafts';
import type { EntryContent, JournalDraft } from '../../types/journal';
import type { JournalEntry, JournalEntryType } from '../../types/records';

interface EntryEditorState {
  status: 'loading' | 'unreadable' | 'editing' | 'writing';
  /** Null for a new entry. */
  entry: JournalEntry | null;
  draft: JournalDraft;
  /** True when the editor opened on text that an earlier visit left unsaved. */
  isDraftRestored: boolean;
  failedAction: 'save' | 'delete' | null;
  load(): Promise<void>;
  changeDraft(change: Partial<EntryContent>): void;
  /** Returns to the saved entry, or to an empty one. */
  discardDraft(): void;
  /** Resolves false, with the draft kept, when the write fails. */
  saveEntry(): Promise<boolean>;
  /** Resolves false, with the draft kept, when the write fails. */
  deleteEntry(): Promise<boolean>;
}

export type EntryEditorStore = StoreApi<EntryEditorState>;

interface EntryEditorDependencies {
  journal: JournalStore;
  journalDraft: JournalDraftStore;
  createId(): string;
}

export function createEntryEditorStore(
  { journal, journalDraft, createId }: EntryEditorDependencies,
  { entryId, type = 'reflection' }: { entryId?: string; type?: JournalEntryType },
): EntryEditorStore {
  function createDraft(entry: JournalEntry | null): JournalDraft {
    if (!entry) return { id: createId(), isNew: true, type, text: '', viaVoice: false };
    const { id, text, viaVoice } = entry;
    return { id, isNew: false, type: entry.type, text, viaVoice };
  }

  return createStore<EntryEditorState>((set, get) => {
    /** The status stays `writing` after a success, so that no later input recreates the draft. */
    async function runWrite(
      action: 'save' | 'delete',
      write: () => Promise<void>,
    ): Promise<boolean> {
      if (get().status !== 'editing') return false;
      set({ status: 'writing', failedAction: null });
      try {
        await write();
      } catch {
        set({ status: 'editing', failedAction: action });
        return false;
      }
      journalDraft.getState().discardDraft(get().draft.id);
      return true;
    }

    return {
      status: 'loading',
      entry: null,
      draft: createDraft(null),
      isDraftRestored: false,
      failedAction: null,
      async load() {
        await journalDraft.getState().load();
        const storedDraft = findDraft(journalDraft.getState().drafts, entryId);
        // A new entry's draft has a stored entry when the app was killed just after saving it.
        const id = entryId ?? storedDraft?.id;
        try {
          const entry = id ? await journal.getState().readEntry(id) : null;
          if (entryId && !entry && !storedDraft) return set({ status: 'unreadable' });
          const draft = storedDraft ? { ...storedDraft, isNew: !entry } : createDraft(entry);
          set({ status: 'editing', entry, draft, isDraftRestored: storedDraft !== undefined });
        } catch {
          set({ status: 'unreadable' });
        }
      },
      changeDraft(change) {
        if (get().status !== 'editing') return;
        const draft = { ...get().draft, ...change };
        set({ draft });
        if (hasUnsavedChanges(draft, get().entry)) journalDraft.getState().keepDraft(draft);
        else journalDraft.getState().discardDraft(draft.id);
      },
      discardDraft() {
        journalDraft.getState().discardDraft(get().draft.id);
        set({ draft: createDraft(get().entry), isDraftRestored: false, failedAction: null });
      },
      saveEntry: () =>
        runWrite('save', async () => {
          const { entry, draft } = get();
          if (!entry) return journal.getState().createEntry(draft, draft.id);
          if (hasUnsavedChanges(draft, entry)) await journal.getState().updateEntry(entry, draft);
        }),
      deleteEntry: () =>
        runWrite('delete', async () => {
          const { entry } = get();
          if (entry) await journal.getState().deleteEntry(entry);
        }),
    };
  });
}
