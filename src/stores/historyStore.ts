/** Saves sessions and check-ins, and holds those of yesterday and today. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type NoticeStore, showReadError } from './noticeStore';
import { addLocalDays, getMonth, toLocalDate } from '../rules/dates';
import type { Database } from '../storage/database';
import { readMonth, saveCheckIns, saveSessions } from '../storage/historyRepository';
import type { CheckIn, Session } from '../types/records';

interface HistoryState {
  isLoaded: boolean;
  recentSessions: Session[];
  recentCheckIns: CheckIn[];
  /** Increases whenever stored sessions or check-ins may have changed. */
  revision: number;
  load(): Promise<void>;
  /** Inserts or replaces by id. Rejects when the write fails. */
  saveSession(session: Session): Promise<void>;
  /** Rejects when the write fails. */
  saveCheckIn(checkIn: CheckIn): Promise<void>;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(database: Database, notices: NoticeStore): HistoryStore {
  return createStore<HistoryState>((set) => ({
    isLoaded: false,
    recentSessions: [],
    recentCheckIns: [],
    revision: 0,
    async load() {
      const today = toLocalDate(Date.now());
      const yesterday = addLocalDays(today, -1);
      const months = [...new Set([getMonth(yesterday), getMonth(today)])];
      const results = await Promise.all(
        months.map((month) =>
          readMonth(database, month).catch(() => ({
            sessions: [],
            checkIns: [],
            isComplete: false,
          })),
        ),
      );
      if (results.some(({ isComplete }) => !isComplete)) {
        showReadError(notices);
      }
      const isRecent = ({ localDate }: Session | CheckIn): boolean => localDate >= yesterday;
      set(({ revision }) => ({
        isLoaded: true,
        recentSessions: results.flatMap(({ sessions }) => sessions.filter(isRecent)),
        recentCheckIns: results.flatMap(({ checkIns }) => checkIns.filter(isRecent)),
        revision: revision + 1,
      }));
    },
    async saveSession(session) {
      await saveSessions(database, [session]);
      set(({ recentSessions, revision }) => ({
        recentSessions: [...recentSessions.filter(({ id }) => id !== session.id), session],
        revision: revision + 1,
      }));
    },
    async saveCheckIn(checkIn) {
      await saveCheckIns(database, [checkIn]);
      set(({ recentCheckIns, revision }) => ({
        recentCheckIns: [...recentCheckIns, checkIn],
        revision: revision + 1,
      }));
    },
  }));
}
