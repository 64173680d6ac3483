/** The builder's form: its ranges, its validation and its conversion to and from phases. */
import { sumSeconds } from './catalog';
import { pluralize } from './formatting';
import { MAX_PATTERN_NAME_LENGTH, type Phase, type PhaseType } from '../types/records';

export type TimingKey = 'inhale' | 'secondInhale' | 'holdIn' | 'exhale' | 'holdOut';

/** Seconds of each phase; 0 leaves the phase out. */
export type PatternTimings = Record<TimingKey, number>;

export interface TimingField {
  key: TimingKey;
  label: string;
  phaseType: PhaseType;
  min: number;
  max: number;
}

export const TIMING_STEP_SECONDS = 0.5;

/** In the order of a cycle. */
export const TIMING_FIELDS: TimingField[] = [
  { key: 'inhale', label: 'Inhale', phaseType: 'inhale', min: 1, max: 12 },
  { key: 'secondInhale', label: 'Second inhale', phaseType: 'inhale2', min: 0, max: 4 },
  { key: 'holdIn', label: 'Hold in', phaseType: 'hold', min: 0, max: 12 },
  { key: 'exhale', label: 'Exhale', phaseType: 'exhale', min: 1, max: 16 },
  { key: 'holdOut', label: 'Hold out', phaseType: 'hold', min: 0, max: 12 },
];

export const DEFAULT_TIMINGS: PatternTimings = {
  inhale: 4,
  secondInhale: 0,
  holdIn: 0,
  exhale: 6,
  holdOut: 0,
};

export function toPhases(timings: PatternTimings): Phase[] {
  return TIMING_FIELDS.filter(({ key }) => timings[key] > 0).map(({ key, phaseType }) => ({
    type: phaseType,
    seconds: timings[key],
  }));
}

function findSeconds(phases: Phase[], phaseType: PhaseType): number {
  return phases.find(({ type }) => type === phaseType)?.seconds ?? 0;
}

export function toTimings(phases: Phase[]): PatternTimings {
  const exhaleIndex = phases.findIndex(({ type }) => type === 'exhale');
  return {
    inhale: findSeconds(phases, 'inhale'),
    secondInhale: findSeconds(phases, 'inhale2'),
    holdIn: findSeconds(phases.slice(0, exhaleIndex), 'hold'),
    exhale: findSeconds(phases, 'exhale'),
    holdOut: findSeconds(phases.slice(exhaleIndex), 'hold'),
  };
}

/** Returns the message to show beside the field, or null when the trimmed name is valid. */
export function validatePatternName(name: string): string | null {
  const { length } = name.trim();
  if (length === 0) return 'Give your pattern a name.';
  if (length > MAX_PATTERN_NAME_LENGTH) {
    return `Keep the name to ${MAX_PATTERN_NAME_LENGTH} characters.`;
  }
  return null;
}

/** "12 seconds · 5 breaths a minute" */
export function describeCycle(phases: Phase[], formatNumber: (value: number) => string): string {
  const cycleSeconds = sumSeconds(phases);
  const breathsPerMinute = Math.round((60 / cycleSeconds) * 10) / 10;
  const rate = `${formatNumber(breathsPerMinute)} ${pluralize(breathsPerMinute, 'breath')} a minute`;
  return `${formatNumber(cycleSeconds)} seconds · ${rate}`;
}
