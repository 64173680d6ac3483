/** Progress toward the milestones, and the wording of an unlock. */
import { findLongestRun } from './streak';
import { listActiveDates, sumTotals } from './totals';
import { type MilestoneDefinition, MILESTONES } from '../data/milestones';
import type { DayTotals, MilestoneUnlocks } from '../types/records';

export interface Milestone extends MilestoneDefinition {
  /** The metric's present value. It can be below `target` after unlocking. */
  value: number;
  unlockedAt: string | null;
}

function isReached({ value, target }: Milestone): boolean {
  return value >= target;
}

/** Returns every milestone with its progress. None has `unlockedAt` yet. */
export function measureMilestones(days: DayTotals[], entryCount: number): Milestone[] {
  const bestStreak = findLongestRun(listActiveDates(days))?.dayCount ?? 0;
  const metrics = { ...sumTotals(days), entryCount, bestStreak };
  return MILESTONES.map((milestone) => ({
    ...milestone,
    value: metrics[milestone.metric],
    unlockedAt: null,
  }));
}

/** Keeps the time of each stored unlock, and gives `now` to the other reached milestones. */
export function applyUnlocks(
  milestones: Milestone[],
  unlocks: MilestoneUnlocks,
  now: Date,
): Milestone[] {
  return milestones.map((milestone) => ({
    ...milestone,
    unlockedAt: unlocks[milestone.id] ?? (isReached(milestone) ? now.toISOString() : null),
  }));
}

export function selectVisibleMilestones(
  milestones: Milestone[],
  hidesScores: boolean,
): Milestone[] {
  return milestones.filter(({ metric }) => !hidesScores || metric !== 'bestStreak');
}

/** One message for all of `milestones`, or null when there are none. */
export function formatUnlockMessage([first, ...others]: Milestone[]): string | null {
  if (!first) return null;
  if (others.length === 0) return `A new milestone: ${first.title}.`;
  return `${others.length + 1} new milestones are waiting in Journey.`;
}
