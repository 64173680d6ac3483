/** Reads what Journey and the monthly wrapped show, and announces milestones as they unlock. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ProgressSnapshot, readProgressSnapshot } from './progressSnapshot';
import { addLocalDays, getMonth } from '../../rules/dates';
import { type JourneySummary, summarizeJourney } from '../../rules/journey';
import {
  formatUnlockMessage,
  type Milestone,
  selectVisibleMilestones,
} from '../../rules/milestones';
import { countRecentShifts, type ExerciseShifts, HELPFUL_DAY_COUNT } from '../../rules/shifts';
import { createWrapped, getPreviousMonth, type Wrapped } from '../../rules/wrapped';
import type { Database } from '../../storage/database';
import { readMonth } from '../../storage/historyRepository';
import type { MonthRecords } from '../../types/records';
import type { Unsubscribe } from '../../types/services/system';
import type { SessionStatus } from '../../types/session';
import type { StoreDependencies } from '../coreStores';

export interface Journey extends JourneySummary {
  milestones: Milestone[];
  /** False when a read was rejected, so that figures may be too low. */
  isComplete: boolean;
}

interface ProgressState {
  /** Increases when earlier results are out of date, but never while a session is open. */
  revision: number;
  /** Rejects when storage cannot be listed. */
  readJourney(today: string): Promise<Journey>;
  /** This and the reads below reject rather than leave records out. */
  readRecentShifts(today: string): Promise<ExerciseShifts[]>;
  readDay(localDate: string): Promise<Records>;
  /** Resolves null when `month` has too few sessions. */
  readWrapped(month: string): Promise<Wrapped | null>;
  /** Reads nothing until a record changes. */
  start(): Unsubscribe;
}

export type ProgressStore = StoreApi<ProgressState>;

type Records = Omit<MonthRecords, 'isComplete'>;
type Observable<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>;

interface ProgressDependencies extends Pick<
  StoreDependencies,
  'database' | 'history' | 'notices' | 'settings'
> {
  journal: Observable<{ revision: number }>;
  session: Observable<{ status: SessionStatus }>;
}

/** Reads `firstMonth` to `lastMonth`, both included. */
async function readMonths(
  database: Database,
  firstMonth: string,
  lastMonth: string,
): Promise<Records> {
  const records: Records = { sessions: [], checkIns: [] };
  for (let month = lastMonth; month >= firstMonth; month = getPreviousMonth(month)) {
    const { sessions, checkIns, isComplete } = await readMonth(database, month);
    if (!isComplete) throw new Error(`cannot read the records of ${month}`);
    records.sessions.push(...sessions);
    records.checkIns.push(...checkIns);
  }
  return records;
}

export function createProgressStore({
  database,
  history,
  journal,
  notices,
  session,
  settings,
}: ProgressDependencies): ProgressStore {
  /** Shared by Journey and the milestone notice, so that a change costs one read. */
  let cachedSnapshot: Promise<ProgressSnapshot> | null = null;
  let hasPendingChange = false;

  async function getSnapshot(): Promise<ProgressSnapshot> {
    try {
      const snapshot = await (cachedSnapshot ??= readProgressSnapshot(database));
      if (!snapshot.isComplete) cachedSnapshot = null;
      return snapshot;
    } catch (error) {
      cachedSnapshot = null;
      throw error;
    }
  }

  function announceMilestones({ newMilestones }: ProgressSnapshot): void {
    const { hidesScores } = settings.getState().settings;
    const message = formatUnlockMessage(selectVisibleMilestones(newMilestones, hidesScores));
    if (message) notices.getState().showNotice({ message, kind: 'achievement' });
  }

  return createStore<ProgressState>((set) => {
    function applyPendingChange(): void {
      if (!hasPendingChange || session.getState().status !== 'closed') return;
      hasPendingChange = false;
      // Journey reports a failed read, and the next change checks the milestones again.
      getSnapshot().then(announceMilestones, () => undefined);
      set(({ revision }) => ({ revision: revision + 1 }));
    }

    function recordChange(): void {
      cachedSnapshot = null;
      hasPendingChange = true;
      applyPendingChange();
    }

    return {
      revision: 0,
      async readJourney(today) {
        const { days, milestones, isComplete } = await getSnapshot();
        return { ...summarizeJourney(days, today), milestones, isComplete };
      },
      async readRecentShifts(today) {
        // One day more than is counted, for a check-in just before the first midnight.
        const firstMonth = getMonth(addLocalDays(today, -HELPFUL_DAY_COUNT));
        const { sessions, checkIns } = await readMonths(database, firstMonth, getMonth(today));
        return countRecentShifts(sessions, checkIns, today);
      },
      async readDay(localDate) {
        const month = getMonth(localDate);
        const { sessions, checkIns } = await readMonths(database, month, month);
        return {
          sessions: sessions.filter((record) => record.localDate === localDate),
          checkIns: checkIns.filter((record) => record.localDate === localDate),
        };
      },
      async readWrapped(month) {
        const { sessions, checkIns } = await readMonths(database, getPreviousMonth(month), month);
        return createWrapped(month, sessions, checkIns);
      },
      start() {
        const unsubscribers = [
          history.subscribe((state, previous) => {
            // The load at launch also increases the revision, but changes no record.
            const isLaunchLoad = state.isLoaded && !previous.isLoaded;
            if (state.revision !== previous.revision && !isLaunchLoad) recordChange();
          }),
          journal.subscribe((state, previous) => {
            if (state.revision !== previous.revision) recordChange();
          }),
          session.subscribe(applyPendingChange),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
}
