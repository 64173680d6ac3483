/** Reads the per-day totals, and stores the milestones that they unlock. */
import { applyUnlocks, measureMilestones, type Milestone } from '../../rules/milestones';
import type { Database } from '../../storage/database';
import { readDayTotals } from '../../storage/historyRepository';
import { listEntryKeys } from '../../storage/journalRepository';
import { MILESTONES_SLOT } from '../../storage/slots';
import type { DayTotals } from '../../types/records';

export interface ProgressSnapshot {
  days: DayTotals[];
  milestones: Milestone[];
  /** Those whose unlock was stored by this read. */
  newMilestones: Milestone[];
  /** False when a read was rejected, so that figures may be too low. */
  isComplete: boolean;
}

type UnlockResult = Omit<ProgressSnapshot, 'days'>;

async function storeUnlocks(database: Database, measured: Milestone[]): Promise<UnlockResult> {
  const now = new Date();
  return database.transact(async ({ read, write }) => {
    const unlocks = await read(MILESTONES_SLOT).then(
      (stored) => stored ?? {},
      () => null,
    );
    const milestones = applyUnlocks(measured, unlocks ?? {}, now);
    const unchanged = { milestones, newMilestones: [], isComplete: unlocks !== null };
    if (!unlocks) return unchanged;

    const newMilestones = milestones.filter(({ id, unlockedAt }) => unlockedAt && !unlocks[id]);
    if (newMilestones.length === 0) return unchanged;
    const newUnlocks = Object.fromEntries(newMilestones.map(({ id }) => [id, now.toISOString()]));
    // After a failed write, the next snapshot finds the same milestones and stores them.
    return write(MILESTONES_SLOT, { ...unlocks, ...newUnlocks }).then(
      () => ({ ...unchanged, newMilestones }),
      () => unchanged,
    );
  });
}

export async function readProgressSnapshot(database: Database): Promise<ProgressSnapshot> {
  const { days, isComplete } = await readDayTotals(database);
  const entryKeys = await listEntryKeys(database);
  const result = await storeUnlocks(database, measureMilestones(days, entryKeys.length));
  return { ...result, days, isComplete: isComplete && result.isComplete };
}
