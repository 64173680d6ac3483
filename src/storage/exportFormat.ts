/** The export file's identity, and the schemas of what an import takes from it. */
import * as v from 'valibot';

import { CORRUPT_KEY_PREFIX } from './database';
import { DRAFT_SLOT } from './draftRepository';
import type { RecordCounts } from '../types/dataTransfer';
import {
  type CheckIn,
  checkInSchema,
  idSchema,
  type JournalEntry,
  journalEntrySchema,
  patternSchema,
  type Session,
  sessionSchema,
  settingsSchema,
  timestampSchema,
} from '../types/records';

export const EXPORT_FORMAT = 'underfoot-export';
export const EXPORT_FORMAT_VERSION = 1;

/** The record schemas check only a date's shape, which `2027-02-31` has too. */
function isCalendarDate(localDate: string): boolean {
  return new Date(localDate).getUTCDate() === Number(localDate.slice(-2));
}

const calendarDateSchema = v.pipe(sessionSchema.entries.localDate, v.check(isCalendarDate));

/** Some JSON tools rewrite times with an offset; stored times are UTC, so that they sort as text. */
const instantSchema = v.pipe(
  timestampSchema,
  v.transform((timestamp) => new Date(timestamp)),
  v.date(),
  v.transform((instant) => instant.toISOString()),
);

export const importedSessionSchema = v.object({
  ...sessionSchema.entries,
  localDate: calendarDateSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
});

export const importedCheckInSchema = v.object({
  ...checkInSchema.entries,
  localDate: calendarDateSchema,
  at: instantSchema,
});

export const importedEntrySchema = v.object({
  ...journalEntrySchema.entries,
  localDate: calendarDateSchema,
  at: instantSchema,
  updatedAt: instantSchema,
});

/** The items of the three long lists are validated afterwards, in slices. */
export const envelopeSchema = v.object({
  exportedAt: instantSchema,
  settings: v.nullable(
    v.pipe(
      settingsSchema,
      v.forward(
        v.check(({ wakeStart, wakeEnd }) => wakeStart !== wakeEnd),
        ['wakeEnd'],
      ),
    ),
  ),
  patterns: v.array(
    v.object({ ...patternSchema.entries, createdAt: instantSchema, updatedAt: instantSchema }),
  ),
  milestones: v.record(idSchema, instantSchema),
  drafts: DRAFT_SLOT.schema,
  sessions: v.custom<unknown[]>(Array.isArray),
  checkIns: v.custom<unknown[]>(Array.isArray),
  journalEntries: v.custom<unknown[]>(Array.isArray),
  corruptValues: v.record(v.pipe(v.string(), v.startsWith(CORRUPT_KEY_PREFIX)), v.string()),
  unreadable: v.array(v.string()),
});

export interface ExportData extends v.InferOutput<typeof envelopeSchema> {
  sessions: Session[];
  checkIns: CheckIn[];
  journalEntries: JournalEntry[];
}

export type ExportRecords = Pick<
  ExportData,
  'sessions' | 'checkIns' | 'journalEntries' | 'patterns'
>;

export function countRecords(records: ExportRecords): RecordCounts {
  return {
    sessionCount: records.sessions.filter(({ completed }) => completed).length,
    checkInCount: records.checkIns.length,
    entryCount: records.journalEntries.length,
    patternCount: records.patterns.length,
  };
}
