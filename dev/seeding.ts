/** Writes a starting state through the app's own repositories. */
import { DEFAULT_SETTINGS } from '../src/data/defaultSettings';
import { createDatabase, type Database } from '../src/storage/database';
import { saveCheckIns, saveSessions } from '../src/storage/historyRepository';
import { saveEntry } from '../src/storage/journalRepository';
import { ENTITLEMENT_SLOT, PATTERNS_SLOT, SETTINGS_SLOT } from '../src/storage/slots';
import type {
  CheckIn,
  Entitlement,
  JournalEntry,
  Pattern,
  Session,
  Settings,
} from '../src/types/records';
import type { Services } from '../src/types/services';

type StorageServices = Pick<Services, 'keyValue'>;

export interface SeedRecords {
  sessions?: Session[];
  checkIns?: CheckIn[];
  entries?: JournalEntry[];
  patterns?: Pattern[];
}

export function openDatabase({ keyValue }: StorageServices): Database {
  return createDatabase(keyValue, () => undefined);
}

/** Also accepts the disclaimer, so that the app opens on Today. */
export async function seedSettings(
  services: StorageServices,
  change: Partial<Settings> = {},
): Promise<void> {
  await openDatabase(services).update(SETTINGS_SLOT, (stored) => ({
    ...(stored ?? DEFAULT_SETTINGS),
    disclaimerAccepted: true,
    ...change,
  }));
}

export async function seedRecords(services: StorageServices, records: SeedRecords): Promise<void> {
  const database = openDatabase(services);
  await saveSessions(database, records.sessions ?? []);
  await saveCheckIns(database, records.checkIns ?? []);
  for (const entry of records.entries ?? []) await saveEntry(database, entry);
  if (records.patterns) await database.write(PATTERNS_SLOT, records.patterns);
}

/** Caches a yearly plan that is active for 300 more days. */
export async function seedEntitlement(
  services: StorageServices,
  overrides: Partial<Entitlement> = {},
): Promise<void> {
  await openDatabase(services).write(ENTITLEMENT_SLOT, {
    userId: 'dev-user',
    active: true,
    plan: 'yearly',
    expiresAt: new Date(Date.now() + 300 * 86_400_000).toISOString(),
    checkedAt: new Date().toISOString(),
    ...overrides,
  });
}
