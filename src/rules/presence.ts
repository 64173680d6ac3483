/** The presence score and the heatmap, which cover the same 28 days. */
import { addLocalDays } from './dates';
import { listActiveDates, selectDayRange, sumTotals } from './totals';
import type { DayTotals } from '../types/records';

export const PRESENCE_DAY_COUNT = 28;
export const MAX_PRESENCE_SCORE = 100;
const TARGET_CALM_MINUTES = 140;

export const PRESENCE_PART_NAMES = ['activeDays', 'calmMinutes', 'checkInDays'] as const;
export type PresencePartName = (typeof PRESENCE_PART_NAMES)[number];

export interface PresencePart {
  value: number;
  target: number;
  /** Not rounded. */
  points: number;
  maxPoints: number;
}

export interface Presence {
  score: number;
  parts: Record<PresencePartName, PresencePart>;
}

export type HeatmapLevel = 0 | 1 | 2 | 3;

function createPart(value: number, target: number, maxPoints: number): PresencePart {
  return { value, target, maxPoints, points: (maxPoints * Math.min(value, target)) / target };
}

/** Returns `today` and the 27 days before it, oldest first. */
export function selectRecentDays(days: DayTotals[], today: string): DayTotals[] {
  return selectDayRange(days, addLocalDays(today, 1 - PRESENCE_DAY_COUNT), PRESENCE_DAY_COUNT);
}

export function calculatePresence(recentDays: DayTotals[]): Presence {
  const checkInDays = recentDays.filter(({ checkInCount }) => checkInCount > 0);
  const parts = {
    activeDays: createPart(listActiveDates(recentDays).length, PRESENCE_DAY_COUNT, 40),
    calmMinutes: createPart(sumTotals(recentDays).calmSeconds / 60, TARGET_CALM_MINUTES, 30),
    checkInDays: createPart(checkInDays.length, PRESENCE_DAY_COUNT, 30),
  };
  const points = Object.values(parts).reduce((total, part) => total + part.points, 0);
  return { score: Math.round(points), parts };
}

/** `calmSeconds` is a day's total over completed sessions. */
export function getHeatmapLevel(calmSeconds: number): HeatmapLevel {
  if (calmSeconds >= 900) return 3;
  if (calmSeconds >= 300) return 2;
  return calmSeconds > 0 ? 1 : 0;
}
