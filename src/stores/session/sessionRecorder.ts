/** Stores sessions: checkpoints while they run, the record when they end, and killed ones at launch. */
import { createSessionRecord } from '../../rules/session/record';
import {
  clearCheckpoint,
  readUnsavedCheckpoint,
  writeCheckpoint,
} from '../../storage/checkpointRepository';
import type { Session } from '../../types/records';
import type { OpenSession } from '../../types/session';
import type { StoreDependencies } from '../coreStores';
import { showReadError } from '../noticeStore';

const CHECKPOINT_INTERVAL_MS = 5000;

interface SessionRecorder {
  /** Writes at most once per interval of elapsed time, unless `isUrgent`. */
  checkpoint(session: OpenSession, options: { isUrgent: boolean }): void;
  save(session: OpenSession): void;
  retrySave(): void;
  recoverCheckpoint(): Promise<void>;
}

export function createSessionRecorder(
  { database, history, notices }: StoreDependencies,
  onSaveSettled: (hasFailed: boolean) => void,
): SessionRecorder {
  /** A record stays here until it is stored, so that every later save retries it. */
  const unsavedRecords = new Map<string, Session>();
  let checkpointIndex = 0;

  async function saveRecords(): Promise<void> {
    try {
      for (const record of [...unsavedRecords.values()]) {
        await history.getState().saveSession(record);
        if (unsavedRecords.get(record.id) === record) unsavedRecords.delete(record.id);
        // A checkpoint that stays behind is recognized as saved at the next launch.
        await clearCheckpoint(database, record.id).catch(() => undefined);
      }
      onSaveSettled(false);
    } catch {
      onSaveSettled(true);
    }
  }

  function toRecord(session: OpenSession): Session {
    return createSessionRecord(session, history.getState().recentCheckIns);
  }

  function checkpoint(session: OpenSession, { isUrgent }: { isUrgent: boolean }): void {
    const intervalIndex = Math.floor(session.elapsedMs / CHECKPOINT_INTERVAL_MS);
    if (session.request.origin === 'preview' || (!isUrgent && intervalIndex === checkpointIndex))
      return;
    checkpointIndex = intervalIndex;
    // A storage failure must not disturb the session; the save at its end reports it.
    writeCheckpoint(database, toRecord(session)).catch(() => undefined);
  }

  return {
    checkpoint,
    save(session) {
      if (session.request.origin === 'preview') return;
      checkpoint(session, { isUrgent: true });
      unsavedRecords.set(session.id, toRecord(session));
      void saveRecords();
    },
    retrySave: () => void saveRecords(),
    async recoverCheckpoint() {
      try {
        const record = await readUnsavedCheckpoint(database);
        if (!record) return;
        unsavedRecords.set(record.id, record);
        await saveRecords();
      } catch {
        showReadError(notices);
      }
    },
  };
}
