import { type ExtractState, useStore } from 'zustand';

import { useAppStore } from '../../hooks/appContext';
import type { EntryListStore } from '../../stores/journal/entryListStore';

export function useEntryList(): ExtractState<EntryListStore> {
  return useStore(useAppStore('journal', (state) => state.list));
}
