/** Export, import and deletion of everything that is stored. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { toLocalDate } from '../../rules/dates';
import { selectPortableSettings } from '../../rules/importMerge';
import { countRecords, type ExportData } from '../../storage/exportFormat';
import { ExportFileError, parseExportFile } from '../../storage/exportParser';
import { createExportFile } from '../../storage/exportWriter';
import { importRecords } from '../../storage/importWriter';
import type { ProgressOptions } from '../../storage/progressTracker';
import { countStoredRecords } from '../../storage/storedCounts';
import {
  type ImportPreview,
  MAX_IMPORT_MEGABYTES,
  type RecordCounts,
  type Transfer,
} from '../../types/dataTransfer';
import type { Unsubscribe } from '../../types/services/system';
import type { AccountStore } from '../account/accountStore';
import type { AnchorStore } from '../anchors/anchorStore';
import type { StoreDependencies } from '../coreStores';
import type { JournalLockStore } from '../journal/journalLockStore';
import type { JournalStore } from '../journal/journalStore';

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
const IDLE: Transfer = { status: 'idle' };

interface DataDependencies extends StoreDependencies {
  account: AccountStore;
  anchors: AnchorStore;
  journal: JournalStore;
  journalLock: JournalLockStore;
  restartApp(): void;
}

interface DataState {
  storedCounts: RecordCounts | 'loading' | 'unreadable';
  transfer: Transfer;
  loadCounts(): Promise<void>;
  exportData(): Promise<void>;
  /** Validates the file that the user picks and shows what it holds. Writes nothing. */
  pickImportFile(): Promise<void>;
  confirmImport(options: { includesSettings: boolean }): Promise<void>;
  /** Stops a running transfer, or clears the outcome of a finished one. */
  dismissTransfer(): void;
  /**
   * Restarts the app at onboarding. Resolves false, with nothing deleted, when the journal lock is
   * not passed, and rejects when a step fails.
   */
  deleteAllData(): Promise<boolean>;
  start(): Unsubscribe;
}

export type DataStore = StoreApi<DataState>;

function createPreview(fileName: string, data: ExportData): ImportPreview {
  return {
    fileName,
    exportedAt: data.exportedAt,
    counts: countRecords(data),
    hasSettings: data.settings !== null,
    isComplete: data.unreadable.length === 0,
  };
}

export function createDataStore({
  services: { files },
  database,
  account,
  anchors,
  history,
  journal,
  journalLock,
  patterns,
  settings,
  restartApp,
}: DataDependencies): DataStore {
  let runningTask: AbortController | null = null;
  let reviewedData: ExportData | null = null;

  return createStore<DataState>((set, get) => {
    /** Shows the progress of `task`, then the state that it returns. One task runs at a time. */
    async function runTask(
      status: 'exporting' | 'reading' | 'importing',
      task: (options: Required<ProgressOptions>) => Promise<Transfer>,
    ): Promise<void> {
      if (runningTask) return;
      runningTask = new AbortController();
      const onProgress = (progress: number): void => set({ transfer: { status, progress } });
      onProgress(0);
      const transfer = await task({ signal: runningTask.signal, onProgress });
      runningTask = null;
      set({ transfer });
    }

    async function reloadRecords(): Promise<void> {
      journal.getState().invalidate();
      await Promise.all([history.getState().load(), patterns.getState().load()]);
      await get().loadCounts();
    }

    return {
      storedCounts: 'loading',
      transfer: IDLE,
      async loadCounts() {
        set({
          storedCounts: await countStoredRecords(database).catch(() => 'unreadable' as const),
        });
      },
      exportData: () =>
        runTask('exporting', async (options) => {
          try {
            if (!(await journalLock.getState().requestUnlock())) return { status: 'exportLocked' };
            const now = new Date();
            const { text, isComplete } = await createExportFile(database, now, options);
            if (options.signal.aborted) return IDLE;
            options.onProgress(1);
            await files.shareJsonFile(`underfoot-${toLocalDate(now)}.json`, text);
            return isComplete ? IDLE : { status: 'exportIncomplete' };
          } catch {
            return options.signal.aborted ? IDLE : { status: 'exportFailed' };
          }
        }),
      pickImportFile: () =>
        runTask('reading', async (options) => {
          try {
            const file = await files.pickTextFile(MAX_IMPORT_BYTES);
            if (file.status === 'cancelled' || options.signal.aborted) return IDLE;
            if (file.status !== 'picked') throw new ExportFileError({ type: file.status });
            reviewedData = await parseExportFile(file.text, options);
            return { status: 'reviewing', preview: createPreview(file.fileName, reviewedData) };
          } catch (error) {
            if (options.signal.aborted) return IDLE;
            if (!(error instanceof ExportFileError)) return { status: 'readFailed' };
            return { status: 'fileRejected', problem: error.problem };
          }
        }),
      async confirmImport({ includesSettings }) {
        const data = reviewedData;
        if (!data) return;
        reviewedData = null;
        await runTask('importing', async (options) => {
          try {
            if (!(await journalLock.getState().requestUnlock())) return { status: 'importLocked' };
            const result = await importRecords(database, data, options);
            const newSettings = includesSettings ? data.settings : null;
            if (newSettings) {
              await settings.getState().updateSettings(selectPortableSettings(newSettings));
            }
            return { status: 'imported', result, hasImportedSettings: newSettings !== null };
          } catch {
            return { status: options.signal.aborted ? 'importStopped' : 'importFailed' };
          } finally {
            await reloadRecords();
          }
        });
      },
      dismissTransfer() {
        if (runningTask) return runningTask.abort();
        reviewedData = null;
        set({ transfer: IDLE });
      },
      async deleteAllData() {
        if (!(await journalLock.getState().requestUnlock())) return false;
        get().dismissTransfer();
        await files.deleteTemporaryFiles();
        // Signing out can change the tier, which schedules anchors again, so it comes first.
        await account.getState().signOut();
        await anchors.getState().cancelAnchors();
        await database.destroy();
        restartApp();
        return true;
      },
      start() {
        // A failure is retried by the next export or launch.
        files.deleteTemporaryFiles().catch(() => undefined);
        return get().dismissTransfer;
      },
    };
  });
}
