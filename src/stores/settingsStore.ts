import { createStore, type StoreApi } from 'zustand/vanilla';

import { type NoticeStore, showError, showReadError } from './noticeStore';
import { DEFAULT_SETTINGS } from '../data/defaultSettings';
import type { Database } from '../storage/database';
import { readSettings } from '../storage/settingsRepository';
import { SETTINGS_SLOT } from '../storage/slots';
import type { Settings } from '../types/records';

const DAMAGED_MESSAGE =
  'Your settings had to be reset. To be safe, the journal lock is on. You can turn it off in Settings.';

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

  function applyChanges(settings: Settings): Settings {
    return { ...settings, ...changes };
  }

  return createStore<SettingsState>((set, get) => {
    async function loadSettings(): Promise<void> {
      const { settings, isDamaged } = await database.transact(readSettings);
      if (isDamaged) showError(notices, DAMAGED_MESSAGE);
      set({ settings: applyChanges(settings), isLoaded: true });
    }

    return {
      settings: DEFAULT_SETTINGS,
      isLoaded: false,
      load: () => loadSettings().catch(() => showReadError(notices)),
      async updateSettings(change) {
        changes = { ...changes, ...change };
        set({ settings: applyChanges(get().settings) });
        try {
          if (!get().isLoaded) await loadSettings();
          await database.update(SETTINGS_SLOT, (stored) => applyChanges(stored ?? get().settings));
        } catch {
          showError(notices, 'That change applies for now, but couldn’t be saved to your phone.');
        }
      },
    };
  });
}
