/** The settings, with a fallback for a damaged value that does not open the journal. */
import { CORRUPT_KEY_PREFIX, type Transaction } from './database';
import { SETTINGS_SLOT } from './slots';
import { DEFAULT_SETTINGS } from '../data/defaultSettings';
import type { Settings } from '../types/records';

interface SettingsResult {
  settings: Settings;
  /** True from the time that the stored value is set aside as corrupt until a new one is written. */
  isDamaged: boolean;
}

/** A damaged value may have had the journal lock on, so its replacement always has. */
export async function readSettings({ read, listKeys }: Transaction): Promise<SettingsResult> {
  const stored = await read(SETTINGS_SLOT);
  if (stored) return { settings: stored, isDamaged: false };
  const isDamaged = (await listKeys(`${CORRUPT_KEY_PREFIX}${SETTINGS_SLOT.key}:`)).length > 0;
  return { settings: { ...DEFAULT_SETTINGS, journalLock: isDamaged }, isDamaged };
}
