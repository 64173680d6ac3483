/** What export and import report to the Data screen. */

export const MAX_IMPORT_MEGABYTES = 64;

/** Like every statistic, `sessionCount` leaves out sessions that were not completed. */
export interface RecordCounts {
  sessionCount: number;
  checkInCount: number;
  entryCount: number;
  patternCount: number;
}

/** Why a picked file cannot be imported. */
export type FileProblem =
  | { type: 'empty' | 'notUtf8' | 'notExport' | 'truncated' | 'newerFormat' | 'tooLarge' }
  /** `path` locates the value in the file, as in `sessions.12.calmSeconds`. */
  | { type: 'invalidValue'; path: string };

export interface ImportPreview {
  fileName: string;
  exportedAt: string;
  counts: RecordCounts;
  hasSettings: boolean;
  /** False when the phone that wrote the file could not read some of its data. */
  isComplete: boolean;
}

export interface ImportResult {
  /** Records that were added or replaced. */
  counts: RecordCounts;
  hasChanges: boolean;
}

/** The one export or import that is running, or its outcome until the user dismisses it. */
export type Transfer =
  | { status: 'idle' }
  | { status: 'exporting' | 'reading' | 'importing'; progress: number }
  | { status: 'reviewing'; preview: ImportPreview }
  | { status: 'imported'; result: ImportResult; hasImportedSettings: boolean }
  | { status: 'fileRejected'; problem: FileProblem }
  | { status: 'exportLocked' | 'exportIncomplete' | 'exportFailed' }
  | { status: 'readFailed' | 'importLocked' | 'importStopped' | 'importFailed' };
