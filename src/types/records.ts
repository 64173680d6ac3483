/** Stored records, each with the schema that validates it on read and on import. */
import * as v from 'valibot';

export const MAX_JOURNAL_LENGTH = 5000;
export const MAX_PATTERN_NAME_LENGTH = 30;
export const MAX_INTENSITY = 10;
export const MAX_ANCHORS_PER_DAY = 6;
export const BODY_STATES = ['ventral', 'mobilized', 'sympathetic', 'dorsal'] as const;

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
/** The local calendar date, `yyyy-MM-dd`, on which a record began. */
export const localDateSchema = v.pipe(v.string(), v.isoDate());
const clockTimeSchema = v.pipe(v.string(), v.isoTime());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const bodyStateSchema = v.picklist(BODY_STATES);
export type BodyState = v.InferOutput<typeof bodyStateSchema>;

const phaseSchema = v.object({
  type: v.picklist(['inhale', 'inhale2', 'hold', 'exhale']),
  seconds: v.pipe(v.number(), v.minValue(0.5), v.maxValue(16)),
});
export type Phase = v.InferOutput<typeof phaseSchema>;
export type PhaseType = Phase['type'];

export const patternSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PATTERN_NAME_LENGTH)),
  kind: v.picklist(['builtin', 'custom']),
  phases: v.pipe(
    v.array(phaseSchema),
    v.check(
      (phases) => phases[0]?.type === 'inhale' && phases.some(({ type }) => type === 'exhale'),
      'phases must start with an inhale and contain an exhale',
    ),
  ),
  premium: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Pattern = v.InferOutput<typeof patternSchema>;

export const sessionSchema = v.object({
  id: idSchema,
  exerciseId: idSchema,
  exerciseTitle: v.string(),
  localDate: localDateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  calmSeconds: countSchema,
  breaths: countSchema,
  completed: v.boolean(),
  preStateId: v.nullable(idSchema),
  postState: v.nullable(bodyStateSchema),
});
export type Session = v.InferOutput<typeof sessionSchema>;

export const checkInSchema = v.object({
  id: idSchema,
  at: timestampSchema,
  localDate: localDateSchema,
  state: bodyStateSchema,
  intensity: v.nullable(v.pipe(countSchema, v.maxValue(MAX_INTENSITY))),
});
export type CheckIn = v.InferOutput<typeof checkInSchema>;

export const journalEntrySchema = v.object({
  id: idSchema,
  at: timestampSchema,
  localDate: localDateSchema,
  type: v.picklist(['reflection', 'gratitude']),
  text: v.pipe(v.string(), v.maxLength(MAX_JOURNAL_LENGTH)),
  viaVoice: v.boolean(),
  updatedAt: timestampSchema,
});
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type JournalEntryType = JournalEntry['type'];

export const settingsSchema = v.object({
  wakeStart: clockTimeSchema,
  wakeEnd: clockTimeSchema,
  anchorsOn: v.boolean(),
  anchorsPerDay: v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_ANCHORS_PER_DAY)),
  haptics: v.boolean(),
  sound: v.boolean(),
  mixesWithMusic: v.boolean(),
  spokenPrompts: v.boolean(),
  appearance: v.picklist(['system', 'light', 'dark']),
  journalLock: v.boolean(),
  hidesScores: v.boolean(),
  /** The crisis-line region that the user chose; null follows the phone. */
  supportRegion: v.nullable(v.string()),
  disclaimerAccepted: v.boolean(),
  hapticsNoticeSeen: v.boolean(),
  voiceNoticeAccepted: v.boolean(),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

/** Milestone id to the time at which it unlocked. */
export const milestoneUnlocksSchema = v.record(idSchema, timestampSchema);
export type MilestoneUnlocks = v.InferOutput<typeof milestoneUnlocksSchema>;

export const entitlementSchema = v.object({
  userId: v.nullable(v.string()),
  active: v.boolean(),
  plan: v.string(),
  expiresAt: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** Derived from one day's records. Only completed sessions are counted. */
export const dayTotalsSchema = v.object({
  localDate: v.string(),
  sessionCount: v.number(),
  calmSeconds: v.number(),
  breaths: v.number(),
  checkInCount: v.number(),
});
export type DayTotals = v.InferOutput<typeof dayTotalsSchema>;

/** One calendar month of history, in no particular order. */
export interface MonthRecords {
  sessions: Session[];
  checkIns: CheckIn[];
  /** False when a read was rejected, so that records may be missing. */
  isComplete: boolean;
}
