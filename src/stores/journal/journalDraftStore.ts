/** Unsaved journal text. Every change is written at once, so that a kill loses nothing. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DRAFT_SLOT, updateDrafts } from '../../storage/draftRepository';
import type { JournalDraft } from '../../types/journal';
import type { Unsubscribe } from '../../types/services/system';
import type { StoreDependencies } from '../coreStores';
import { showError, showReadError } from '../noticeStore';

interface JournalDraftState {
  /** Least recently changed first. */
  drafts: JournalDraft[];
  load(): Promise<void>;
  /** Inserts or replaces by id. */
  keepDraft(draft: JournalDraft): void;
  discardDraft(draftId: string): void;
  /** Retries a failed write whenever the app's status changes, as it does before a kill. */
  start(): Unsubscribe;
}

export type JournalDraftStore = StoreApi<JournalDraftState>;

/** Draft id to its latest version, or to null once discarded. */
type DraftChanges = Map<string, JournalDraft | null>;

function applyChanges(drafts: JournalDraft[] | null, changes: DraftChanges): JournalDraft[] {
  return [
    ...(drafts ?? []).filter(({ id }) => !changes.has(id)),
    ...[...changes.values()].filter((draft) => draft !== null),
  ];
}

export function createJournalDraftStore({
  database,
  notices,
  services,
}: StoreDependencies): JournalDraftStore {
  /** Merged into the stored value, so that drafts which could not be read are not overwritten. */
  const unwrittenChanges: DraftChanges = new Map();
  let isWriting = false;
  let hasWriteFailed = false;

  /** Changes that arrive during a write share the next one. */
  async function writeChanges(): Promise<void> {
    if (isWriting) return;
    isWriting = true;
    try {
      while (unwrittenChanges.size > 0) {
        const changes = new Map(unwrittenChanges);
        await updateDrafts(database, (stored) => applyChanges(stored, changes));
        changes.forEach((draft, id) => {
          if (unwrittenChanges.get(id) === draft) unwrittenChanges.delete(id);
        });
      }
      hasWriteFailed = false;
    } catch {
      if (!hasWriteFailed) {
        showError(notices, 'Your draft couldn’t be stored. It’s kept while the app stays open.');
      }
      hasWriteFailed = true;
    }
    isWriting = false;
  }

  return createStore<JournalDraftState>((set, get) => {
    function recordChange(draftId: string, draft: JournalDraft | null): void {
      unwrittenChanges.set(draftId, draft);
      set({ drafts: applyChanges(get().drafts, unwrittenChanges) });
      void writeChanges();
    }

    return {
      drafts: [],
      async load() {
        try {
          set({ drafts: applyChanges(await database.read(DRAFT_SLOT), unwrittenChanges) });
        } catch {
          showReadError(notices);
        }
      },
      keepDraft: (draft) => recordChange(draft.id, draft),
      discardDraft(draftId) {
        if (get().drafts.some(({ id }) => id === draftId)) recordChange(draftId, null);
      },
      start: () => services.appState.subscribe(() => void writeChanges()),
    };
  });
}
