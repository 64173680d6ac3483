/**
 * Merges a parsed export into storage. Each write adds or replaces whole records, so the merge
 * can stop anywhere and be repeated. It rejects rather than replace a record that it cannot read.
 */
import type { Database } from './database';
import { updateDrafts } from './draftRepository';
import { countRecords, type ExportData, type ExportRecords } from './exportFormat';
import { STEPS_PER_MONTH } from './exportWriter';
import {
  groupByMonth,
  listMonths,
  readMonth,
  saveCheckIns,
  saveSessions,
  storeMonthTotals,
} from './historyRepository';
import {
  getEntryId,
  getEntryKey,
  listEntryKeys,
  readEntries,
  readEntry,
  saveEntry,
} from './journalRepository';
import {
  type AdvanceProgress,
  createProgressTracker,
  type ProgressOptions,
} from './progressTracker';
import { MILESTONES_SLOT, PATTERNS_SLOT } from './slots';
import { isNewerRecord, toCustomPattern } from '../rules/importMerge';
import type { ImportResult } from '../types/dataTransfer';
import type { JournalDraft } from '../types/journal';
import type { CheckIn, JournalEntry, Pattern, Session } from '../types/records';

interface MonthBatch {
  month: string;
  sessions: Session[];
  checkIns: CheckIn[];
}

function createMonthBatches({ sessions, checkIns }: ExportData): MonthBatch[] {
  const sessionsByMonth = groupByMonth(sessions);
  const checkInsByMonth = groupByMonth(checkIns);
  return [...new Set([...sessionsByMonth.keys(), ...checkInsByMonth.keys()])].map((month) => ({
    month,
    sessions: sessionsByMonth.get(month) ?? [],
    checkIns: checkInsByMonth.get(month) ?? [],
  }));
}

/** Returns the records whose id is not in `knownIds`, and adds their ids to it. */
function claimNewRecords<Item extends { id: string }>(
  records: Item[],
  knownIds: Set<string>,
): Item[] {
  return records.filter(({ id }) => {
    const isNew = !knownIds.has(id);
    knownIds.add(id);
    return isNew;
  });
}

/** Sessions and check-ins have no `updatedAt`, so a local one always stays. */
async function mergeHistory(
  database: Database,
  localMonths: string[],
  batches: MonthBatch[],
  advance: AdvanceProgress,
): Promise<Pick<ExportRecords, 'sessions' | 'checkIns'>> {
  const sessionIds = new Set<string>();
  const checkInIds = new Set<string>();
  for (const month of localMonths) {
    const { sessions, checkIns, isComplete } = await readMonth(database, month);
    if (!isComplete && batches.some((batch) => batch.month === month)) {
      throw new Error(`cannot read the stored history of ${month}`);
    }
    sessions.forEach(({ id }) => sessionIds.add(id));
    checkIns.forEach(({ id }) => checkInIds.add(id));
    await advance(STEPS_PER_MONTH);
  }

  const added = { sessions: [] as Session[], checkIns: [] as CheckIn[] };
  for (const batch of batches) {
    const sessions = claimNewRecords(batch.sessions, sessionIds);
    const checkIns = claimNewRecords(batch.checkIns, checkInIds);
    await saveSessions(database, sessions);
    await saveCheckIns(database, checkIns);
    await storeMonthTotals(database, batch.month);
    added.sessions.push(...sessions);
    added.checkIns.push(...checkIns);
    await advance(STEPS_PER_MONTH);
  }
  return added;
}

async function mergeEntries(
  database: Database,
  importedEntries: JournalEntry[],
  advance: AdvanceProgress,
): Promise<JournalEntry[]> {
  const keysById = new Map((await listEntryKeys(database)).map((key) => [getEntryId(key), key]));
  const savedEntries: JournalEntry[] = [];
  for (const imported of importedEntries) {
    const key = keysById.get(imported.id);
    const { entries, isComplete } = await readEntries(database, key ? [key] : []);
    if (!isComplete) throw new Error(`cannot read ${key}`);
    const [local] = entries;
    if (isNewerRecord(imported, local)) {
      // The key holds the creation time, so keeping the local one replaces the entry in one write.
      const entry = local ? { ...imported, at: local.at, localDate: local.localDate } : imported;
      await saveEntry(database, entry);
      keysById.set(entry.id, getEntryKey(entry));
      savedEntries.push(entry);
    }
    await advance();
  }
  return savedEntries;
}

function mergePatterns(database: Database, importedPatterns: Pattern[]): Promise<Pattern[]> {
  return database.transact(async ({ read, write }) => {
    const localPatterns = (await read(PATTERNS_SLOT)) ?? [];
    const patternsById = new Map(localPatterns.map((pattern) => [pattern.id, pattern]));
    const savedPatterns: Pattern[] = [];
    for (const pattern of importedPatterns.map(toCustomPattern)) {
      if (!isNewerRecord(pattern, patternsById.get(pattern.id))) continue;
      patternsById.set(pattern.id, pattern);
      savedPatterns.push(pattern);
    }
    if (savedPatterns.length > 0) await write(PATTERNS_SLOT, [...patternsById.values()]);
    return savedPatterns;
  });
}

/** Runs after `mergeEntries`. A draft whose entry was saved since the export would undo that save. */
async function mergeDrafts(database: Database, data: ExportData): Promise<void> {
  const currentDrafts: JournalDraft[] = [];
  for (const draft of data.drafts) {
    const stored = await readEntry(database, draft.id);
    const exported = data.journalEntries.find(({ id }) => id === draft.id);
    if (!stored || !isNewerRecord(stored, exported)) currentDrafts.push(draft);
  }
  if (currentDrafts.length === 0) return;
  await updateDrafts(database, (localDrafts) => [
    ...claimNewRecords(currentDrafts, new Set(localDrafts.map(({ id }) => id))),
    ...localDrafts,
  ]);
}

/** Adds the milestones and the corrupt values that this phone lacks. */
function mergeSingleValues(database: Database, data: ExportData): Promise<void> {
  return database.transact(async ({ read, readRaw, write, writeRaw }) => {
    await write(MILESTONES_SLOT, { ...data.milestones, ...(await read(MILESTONES_SLOT)) });
    for (const [key, text] of Object.entries(data.corruptValues)) {
      if ((await readRaw(key)) === null) await writeRaw({ key }, text);
    }
  });
}

/** Leaves the settings to the caller, who asks the user first. */
export async function importRecords(
  database: Database,
  data: ExportData,
  options: ProgressOptions = {},
): Promise<ImportResult> {
  const localMonths = await listMonths(database);
  const batches = createMonthBatches(data);
  const advance = createProgressTracker(
    (localMonths.length + batches.length) * STEPS_PER_MONTH + data.journalEntries.length,
    options,
  );

  // Milestones come first, so that the records never unlock one again with today's date.
  await mergeSingleValues(database, data);
  const saved: ExportRecords = {
    patterns: await mergePatterns(database, data.patterns),
    ...(await mergeHistory(database, localMonths, batches, advance)),
    journalEntries: await mergeEntries(database, data.journalEntries, advance),
  };
  await mergeDrafts(database, data);
  return {
    counts: countRecords(saved),
    hasChanges: Object.values(saved).some((records) => records.length > 0),
  };
}
