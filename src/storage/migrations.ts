/** Brings stored data up to the current format version. */
import type { KeyValueService } from '../types/services/system';

const FORMAT_VERSION_KEY = 'format-version';

/** Must be safe to repeat, since the app can be killed before the new version is stored. */
type Migration = (keyValue: KeyValueService) => Promise<void>;

/** The migration at index `i` upgrades format `i + 1` to format `i + 2`. */
const MIGRATIONS: Migration[] = [];

/** Rejects for data from a newer release, which this one would otherwise treat as corrupt. */
export async function migrateStorage(
  keyValue: KeyValueService,
  migrations = MIGRATIONS,
): Promise<void> {
  const currentVersion = migrations.length + 1;
  const storedText = await keyValue.getItem(FORMAT_VERSION_KEY);
  if (storedText === null) return keyValue.setItem(FORMAT_VERSION_KEY, String(currentVersion));

  // An invalid version must not block every read, so all migrations are repeated.
  let version = /^[1-9]\d*$/.test(storedText) ? Number(storedText) : 1;
  if (version > currentVersion) {
    throw new Error(`stored format version must be at most ${currentVersion}, got ${version}`);
  }
  for (const migration of migrations.slice(version - 1)) {
    await migration(keyValue);
    version += 1;
    await keyValue.setItem(FORMAT_VERSION_KEY, String(version));
  }
}
