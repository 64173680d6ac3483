/** Sessions, check-ins and the per-day totals derived from them. */
import * as v from 'valibot';

import type { Database, Transaction } from './database';
import { createMonthlyCollection, type MonthlyCollection } from './monthlyCollection';
import { getMonth } from '../rules/dates';
import { calculateDayTotals } from '../rules/dayTotals';
import {
  type CheckIn,
  checkInSchema,
  type DayTotals,
  dayTotalsSchema,
  type MonthRecords,
  type Session,
  sessionSchema,
} from '../types/records';

/** Invalid totals are recounted rather than kept as a corrupt value. */
const storedTotalsSchema = v.pipe(v.string(), v.parseJson(), v.array(dayTotalsSchema));

function getTotalsKey(month: string): string {
  return `totals:${month}`;
}

const SESSIONS = createMonthlyCollection('sessions:', sessionSchema, getTotalsKey);
const CHECK_INS = createMonthlyCollection('check-ins:', checkInSchema, getTotalsKey);

export interface DayTotalsResult {
  /** Oldest first; days without activity are absent. */
  days: DayTotals[];
  isComplete: boolean;
}

async function readMonthRecords(transaction: Transaction, month: string): Promise<MonthRecords> {
  const sessions = await SESSIONS.read(transaction, month);
  const checkIns = await CHECK_INS.read(transaction, month);
  return {
    sessions: sessions.items,
    checkIns: checkIns.items,
    isComplete: sessions.isComplete && checkIns.isComplete,
  };
}

/** Returns null when the totals are missing, invalid or unreadable. */
async function readStoredTotals(
  { readRaw }: Transaction,
  month: string,
): Promise<DayTotalsResult | null> {
  const text = await readRaw(getTotalsKey(month)).catch(() => null);
  const result = v.safeParse(storedTotalsSchema, text);
  return result.success ? { days: result.output, isComplete: true } : null;
}

async function recountTotals(transaction: Transaction, month: string): Promise<DayTotalsResult> {
  const { sessions, checkIns, isComplete } = await readMonthRecords(transaction, month);
  const days = calculateDayTotals(sessions, checkIns);
  if (isComplete) {
    const slot = { key: getTotalsKey(month), schema: v.array(dayTotalsSchema) };
    // A failed write only means that the next read recounts again.
    await transaction.write(slot, days).catch(() => undefined);
  }
  return { days, isComplete };
}

export function groupByMonth<Item extends Session | CheckIn>(records: Item[]): Map<string, Item[]> {
  const recordsByMonth = new Map<string, Item[]>();
  for (const record of records) {
    const month = getMonth(record.localDate);
    if (!recordsByMonth.has(month)) recordsByMonth.set(month, []);
    recordsByMonth.get(month)?.push(record);
  }
  return recordsByMonth;
}

async function saveRecords<Item extends Session | CheckIn>(
  database: Database,
  collection: MonthlyCollection<Item>,
  records: Item[],
): Promise<void> {
  for (const [month, monthRecords] of groupByMonth(records)) {
    await database.transact((transaction) => collection.upsert(transaction, month, monthRecords));
  }
}

/** Inserts `sessions`, replacing stored ones that have the same id. */
export function saveSessions(database: Database, sessions: Session[]): Promise<void> {
  return saveRecords(database, SESSIONS, sessions);
}

/** Inserts `checkIns`, replacing stored ones that have the same id. */
export function saveCheckIns(database: Database, checkIns: CheckIn[]): Promise<void> {
  return saveRecords(database, CHECK_INS, checkIns);
}

export function readMonth(database: Database, month: string): Promise<MonthRecords> {
  return database.transact((transaction) => readMonthRecords(transaction, month));
}

/** Stores the totals of `month` now, so that the next `readDayTotals` does not recount it. */
export async function storeMonthTotals(database: Database, month: string): Promise<void> {
  await database.transact((transaction) => recountTotals(transaction, month));
}

/** Returns the months that hold a session or a check-in, oldest first. */
export async function listMonths(database: Database): Promise<string[]> {
  const keys = await database.transact(({ listKeys }) => listKeys(''));
  const months = [SESSIONS, CHECK_INS].flatMap(({ keyPrefix }) =>
    keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => getMonth(key.slice(keyPrefix.length))),
  );
  return [...new Set(months)].sort();
}

/** Reads the stored totals of every month, and recounts the months that changed. */
export async function readDayTotals(database: Database): Promise<DayTotalsResult> {
  const months = await listMonths(database);
  const storedResults = await database.transact((transaction) =>
    Promise.all(months.map((month) => readStoredTotals(transaction, month))),
  );
  const results: DayTotalsResult[] = [];
  for (const [index, month] of months.entries()) {
    // Each recount is its own transaction, so that a save waits for one month at most.
    results.push(
      storedResults[index] ??
        (await database.transact((transaction) => recountTotals(transaction, month))),
    );
  }
  return {
    days: results.flatMap(({ days }) => days),
    isComplete: results.every(({ isComplete }) => isComplete),
  };
}
