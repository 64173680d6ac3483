/** Decides what an import may take from a file. */
import { BUILTIN_EXERCISES } from '../data/exercises';
import { BUILTIN_PHASES } from '../data/patterns';
import type { Pattern, Settings } from '../types/records';

const BUILTIN_IDS = new Set([
  ...BUILTIN_EXERCISES.map(({ id }) => id),
  ...Object.keys(BUILTIN_PHASES),
]);

/** True when `record` was updated after `other`, or there is no `other`. A tie is false. */
export function isNewerRecord(
  record: { updatedAt: string },
  other: { updatedAt: string } | undefined,
): boolean {
  return !other || Date.parse(record.updatedAt) > Date.parse(other.updatedAt);
}

/** Whatever the file claims, its pattern is a premium custom one that shadows no built-in id. */
export function toCustomPattern(pattern: Pattern): Pattern {
  const id = BUILTIN_IDS.has(pattern.id) ? `imported-${pattern.id}` : pattern.id;
  return { ...pattern, id, kind: 'custom', premium: true };
}

/** Consent stays as it was given on this phone, and the lock can only be turned on. */
export function selectPortableSettings(settings: Settings): Partial<Settings> {
  const { journalLock, disclaimerAccepted, voiceNoticeAccepted, ...portableSettings } = settings;
  return journalLock ? { ...portableSettings, journalLock } : portableSettings;
}
