/** Reads everything that the user owns into the text of one export file. */
import { ACCOUNT_SLOT } from './accountSlot';
import { ANCHORS_SLOT } from './anchorRepository';
import { readUnsavedCheckpoint } from './checkpointRepository';
import { CORRUPT_KEY_PREFIX, type Database, type Slot } from './database';
import { DRAFT_SLOT } from './draftRepository';
import { EXPORT_FORMAT, EXPORT_FORMAT_VERSION } from './exportFormat';
import { listMonths, readMonth } from './historyRepository';
import { listEntryKeys, readEntries } from './journalRepository';
import { createProgressTracker, type ProgressOptions } from './progressTracker';
import {
  CHECKPOINT_SLOT,
  ENTITLEMENT_SLOT,
  MILESTONES_SLOT,
  PATTERNS_SLOT,
  SETTINGS_SLOT,
} from './slots';

/** A month takes about as long to process as this many journal entries. */
export const STEPS_PER_MONTH = 100;

/** These stay out of the file even as corrupt values. */
const PRIVATE_KEYS = [ENTITLEMENT_SLOT.key, ACCOUNT_SLOT.key];

interface ExportFile {
  text: string;
  /** False when a read was rejected. The file names what it lacks under `unreadable`. */
  isComplete: boolean;
}

/** Escapes U+FFFD, so that the parser finds it only where a file's encoding was changed. */
function formatValue(value: unknown): string {
  return JSON.stringify(value).replaceAll('\uFFFD', '\\ufffd');
}

/** One record a line keeps a long history readable without doubling its size. */
function formatRecords(records: unknown[]): string {
  return records.map(formatValue).join(',\n');
}

/** Returns the pieces of a JSON array. Each chunk is a result of `formatRecords`. */
function formatList(chunks: string[]): string[] {
  const pieces = chunks.filter(Boolean).flatMap((chunk) => [',\n', chunk]);
  return pieces.length === 0 ? ['[]'] : ['[\n', ...pieces.slice(1), '\n]'];
}

async function readCorruptValues(
  database: Database,
  unreadable: string[],
): Promise<Record<string, string>> {
  const values: Record<string, string> = {};
  for (const key of await database.transact(({ listKeys }) => listKeys(CORRUPT_KEY_PREFIX))) {
    if (PRIVATE_KEYS.some((name) => key.startsWith(`${CORRUPT_KEY_PREFIX}${name}:`))) continue;
    const text = await database.transact(({ readRaw }) => readRaw(key)).catch(() => null);
    if (text === null) unreadable.push(key);
    else values[key] = text;
  }
  return values;
}

export async function createExportFile(
  database: Database,
  exportedAt: Date,
  options: ProgressOptions = {},
): Promise<ExportFile> {
  const months = await listMonths(database);
  const entryKeys = (await listEntryKeys(database)).reverse();
  const advance = createProgressTracker(
    months.length * STEPS_PER_MONTH + entryKeys.length,
    options,
  );
  const unreadable: string[] = [];

  function readSlot<Value>(slot: Slot<Value>): Promise<Value | null> {
    return database.read(slot).catch(() => {
      unreadable.push(slot.key);
      return null;
    });
  }

  const sessionChunks: string[] = [];
  const checkInChunks: string[] = [];
  for (const month of months) {
    const { sessions, checkIns, isComplete } = await readMonth(database, month);
    if (!isComplete) unreadable.push(`history:${month}`);
    sessionChunks.push(formatRecords(sessions));
    checkInChunks.push(formatRecords(checkIns));
    await advance(STEPS_PER_MONTH);
  }

  // A killed session that could not be saved yet exists only as the checkpoint.
  const checkpoint = await readUnsavedCheckpoint(database).catch(() => {
    unreadable.push(CHECKPOINT_SLOT.key);
    return null;
  });
  if (checkpoint) sessionChunks.push(formatRecords([checkpoint]));

  const entryChunks: string[] = [];
  for (const key of entryKeys) {
    const { entries, isComplete } = await readEntries(database, [key]);
    if (!isComplete) unreadable.push(key);
    entryChunks.push(formatRecords(entries));
    await advance();
  }

  const fields = {
    format: formatValue(EXPORT_FORMAT),
    formatVersion: formatValue(EXPORT_FORMAT_VERSION),
    exportedAt: formatValue(exportedAt.toISOString()),
    settings: formatValue(await readSlot(SETTINGS_SLOT)),
    patterns: formatList([formatRecords((await readSlot(PATTERNS_SLOT)) ?? [])]),
    milestones: formatValue((await readSlot(MILESTONES_SLOT)) ?? {}),
    drafts: formatList([formatRecords((await readSlot(DRAFT_SLOT)) ?? [])]),
    anchors: formatValue(await readSlot(ANCHORS_SLOT)),
    sessions: formatList(sessionChunks),
    checkIns: formatList(checkInChunks),
    journalEntries: formatList(entryChunks),
    // Read last, since each read above moves an invalid value to a `corrupt:` key.
    corruptValues: formatValue(await readCorruptValues(database, unreadable)),
    unreadable: formatValue(unreadable),
  };
  // The text is joined once, since each copy of a long history blocks the thread.
  const pieces = Object.entries(fields).flatMap(([name, value], index) =>
    [`${index === 0 ? '{' : ','}\n"${name}": `].concat(value),
  );
  pieces.push('\n}\n');
  return { text: pieces.join(''), isComplete: unreadable.length === 0 };
}
