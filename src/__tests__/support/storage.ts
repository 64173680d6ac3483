/** A database on in-memory storage, generated records and the committed fixtures. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { createFakeKeyValue, type FakeKeyValue } from '../../../dev/keyValue.fake';
import {
  buildCheckIn,
  buildJournalEntry,
  buildPattern,
  buildSession,
} from '../../../dev/recordBuilders';
import { createDatabase, type Database } from '../../storage/database';
import { parseExportFile } from '../../storage/exportParser';
import { createExportFile } from '../../storage/exportWriter';
import { listMonths, readMonth } from '../../storage/historyRepository';
import { importRecords } from '../../storage/importWriter';
import type { ImportResult } from '../../types/dataTransfer';
import { BODY_STATES, type MonthRecords } from '../../types/records';

export interface TestStorage {
  keyValue: FakeKeyValue;
  database: Database;
  onCorruptValue: jest.Mock;
}

export function openStorage(keyValue = createFakeKeyValue()): TestStorage {
  const onCorruptValue = jest.fn();
  return { keyValue, database: createDatabase(keyValue, onCorruptValue), onCorruptValue };
}

/** Rejects every write after the next `writeCount`, which leaves storage as a kill would. */
export function limitWrites(keyValue: FakeKeyValue, writeCount: number): void {
  let remainingCount = writeCount;
  keyValue.rejectsWrite = () => (remainingCount -= 1) < 0;
}

export async function readHistory(database: Database): Promise<Omit<MonthRecords, 'isComplete'>> {
  const months = await listMonths(database);
  const results = await Promise.all(months.map((month) => readMonth(database, month)));
  return {
    sessions: results.flatMap(({ sessions }) => sessions),
    checkIns: results.flatMap(({ checkIns }) => checkIns),
  };
}

export async function exportText(database: Database): Promise<string> {
  return (await createExportFile(database, new Date())).text;
}

export async function importText(database: Database, text: string): Promise<ImportResult> {
  return importRecords(database, await parseExportFile(text));
}

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
}

export const EXPORT_FIXTURE = readFixture('export-format-1.json');
export const STORAGE_FIXTURE: Record<string, string> = JSON.parse(
  readFixture('storage-format-1.json'),
);

/** Returns the text of the export fixture with `fields` replaced. */
export function buildExportText(fields: Record<string, unknown>): string {
  return JSON.stringify({ ...JSON.parse(EXPORT_FIXTURE), ...fields });
}

/** Few distinct times, over four months, so that generated records often share an id or a day. */
const timeArbitrary = fc.nat(40).map((index) => new Date(2026, 10, 20, index * 50));
const stateArbitrary = fc.constantFrom(...BODY_STATES);

export const sessionArbitrary = fc
  .tuple(
    timeArbitrary,
    fc.record({ calmSeconds: fc.nat(120), postState: fc.option(stateArbitrary) }),
  )
  .map(([time, overrides]) => buildSession(time, overrides));

export const checkInArbitrary = fc
  .tuple(timeArbitrary, fc.record({ state: stateArbitrary, intensity: fc.option(fc.nat(10)) }))
  .map(([time, overrides]) => buildCheckIn(time, overrides));

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\uFFFD', '\uFEFF', '"\\\r\n', '\uD83C'),
);

export const entryArbitrary = fc
  .tuple(timeArbitrary, fc.record({ text: textArbitrary, viaVoice: fc.boolean() }))
  .map(([time, overrides]) => buildJournalEntry(time, overrides));

export const patternArbitrary = fc
  .record({ id: fc.uuid(), name: fc.string({ minLength: 1, maxLength: 30 }) })
  .map((overrides) => buildPattern(overrides));

/** Makes each read take `delayMs`, so that a test can act while a long operation runs. */
export function delayReads(keyValue: FakeKeyValue, delayMs: number): void {
  const { getItem } = keyValue;
  keyValue.getItem = async (key) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return getItem(key);
  };
}
