/** The user's custom breathing patterns. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type NoticeStore, showReadError } from './noticeStore';
import type { Database } from '../storage/database';
import { PATTERNS_SLOT } from '../storage/slots';
import type { Pattern } from '../types/records';

interface PatternState {
  patterns: Pattern[];
  load(): Promise<void>;
  /** Inserts or replaces by id. Rejects when the write fails. */
  savePattern(pattern: Pattern): Promise<void>;
  /** Rejects when the write fails. */
  deletePattern(patternId: string): Promise<void>;
}

export type PatternStore = StoreApi<PatternState>;

export function createPatternStore(database: Database, notices: NoticeStore): PatternStore {
  return createStore<PatternState>((set) => {
    async function updatePatterns(change: (patterns: Pattern[]) => Pattern[]): Promise<void> {
      set({ patterns: await database.update(PATTERNS_SLOT, (stored) => change(stored ?? [])) });
    }

    return {
      patterns: [],
      async load() {
        try {
          set({ patterns: (await database.read(PATTERNS_SLOT)) ?? [] });
        } catch {
          showReadError(notices);
        }
      },
      savePattern: (pattern) =>
        updatePatterns((patterns) =>
          patterns.some(({ id }) => id === pattern.id)
            ? patterns.map((stored) => (stored.id === pattern.id ? pattern : stored))
            : [...patterns, pattern],
        ),
      deletePattern: (patternId) =>
        updatePatterns((patterns) => patterns.filter(({ id }) => id !== patternId)),
    };
  });
}
