import { useAppStore } from './appContext';
import type { Settings } from '../types/records';

/** Returns one setting and its setter, in the manner of `useState`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const value = useAppStore('settings', (state) => state.settings[key]);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return [value, (nextValue) => void updateSettings({ [key]: nextValue })];
}
