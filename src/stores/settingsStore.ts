import { createStore, type StoreApi } from 'zustand/vanilla';

import { type NoticeStore, showError, showReadError } from './noticeStore';
import { DEFAULT_SETTINGS } from '../data/defaultSettings';
import type { Database } from '../storage/database';
import { SETTINGS_SLOT } from '../storage/slots';
import type { Settings } from '../types/records';

interface SettingsState {
  settings: Settings;
  /** False while `settings` holds defaults because the stored value could not be read. */
  isLoaded: boolean;
  load(): Promise<void>;
  /** Applies `change` at once. A failed write is reported and retried with the next change. */
  updateSettings(change: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(database: Database, notices: NoticeStore): SettingsStore {
  /** Changes since launch. They are merged into the stored value, so defaults never replace it. */
  let changes: Partial<Settings> = {};

  function applyChanges(stored: Settings | null): Settings {
    return { ...(stored ?? DEFAULT_SETTINGS), ...changes };
  }

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,
    async load() {
      try {
        set({ settings: applyChanges(await database.read(SETTINGS_SLOT)), isLoaded: true });
      } catch {
        showReadError(notices);
      }
    },
    async updateSettings(change) {
      changes = { ...changes, ...change };
      set({ settings: applyChanges(get().settings) });
      try {
        const stored = await database.update(SETTINGS_SLOT, applyChanges);
        if (!get().isLoaded) set({ settings: applyChanges(stored), isLoaded: true });
      } catch {
        showError(notices, 'That change applies for now, but couldn’t be saved to your phone.');
      }
    },
  }));
}
