/** Builds valid records for scenarios, tests and benchmarks. */
import { EXERCISES } from '../src/data/exercises';
import { toLocalDate } from '../src/rules/dates';
import type { CheckIn, JournalEntry, Pattern, Session } from '../src/types/records';

export function buildSession(start: Date, overrides: Partial<Session> = {}): Session {
  const calmSeconds = overrides.calmSeconds ?? 180;
  return {
    id: `session-${start.getTime()}`,
    exerciseId: EXERCISES.sigh.id,
    exerciseTitle: EXERCISES.sigh.title,
    localDate: toLocalDate(start),
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + calmSeconds * 1000).toISOString(),
    calmSeconds,
    breaths: Math.floor(calmSeconds / 9),
    completed: calmSeconds >= 30,
    preStateId: null,
    postState: null,
    ...overrides,
  };
}

export function buildCheckIn(at: Date, overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: `check-in-${at.getTime()}`,
    at: at.toISOString(),
    localDate: toLocalDate(at),
    state: 'mobilized',
    intensity: null,
    ...overrides,
  };
}

export function buildJournalEntry(at: Date, overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: `entry-${at.getTime()}`,
    at: at.toISOString(),
    localDate: toLocalDate(at),
    type: 'reflection',
    text: 'A quiet walk home.',
    viaVoice: false,
    updatedAt: at.toISOString(),
    ...overrides,
  };
}

export function buildPattern(overrides: Partial<Pattern> = {}): Pattern {
  return {
    id: 'pattern-evening',
    name: 'Evening',
    kind: 'custom',
    phases: [
      { type: 'inhale', seconds: 4 },
      { type: 'exhale', seconds: 8 },
    ],
    premium: true,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
