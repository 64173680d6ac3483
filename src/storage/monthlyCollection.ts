/**
 * Records stored as one array per month. While a month's key cannot be read it must not be
 * written, so new records go to an overflow key that the next successful save merges back.
 */
import * as v from 'valibot';

import type { Slot, Transaction } from './database';

interface Identified {
  id: string;
}

export interface MonthlyCollection<Item> {
  keyPrefix: string;
  /** Never rejects: `isComplete` is false when a key could not be read. */
  read(transaction: Transaction, month: string): Promise<{ items: Item[]; isComplete: boolean }>;
  /** Inserts `items`, replacing stored items that have the same id. */
  upsert(transaction: Transaction, month: string, items: Item[]): Promise<void>;
}

function mergeById<Item extends Identified>(older: Item[], newer: Item[]): Item[] {
  if (newer.length === 0) return older;
  const newerById = new Map(newer.map((item) => [item.id, item]));
  return [...older.filter(({ id }) => !newerById.has(id)), ...newerById.values()];
}

export function createMonthlyCollection<Item extends Identified>(
  keyPrefix: string,
  itemSchema: v.GenericSchema<unknown, Item>,
  getDerivedKey: (month: string) => string,
): MonthlyCollection<Item> {
  const schema = v.array(itemSchema);

  function getSlots(month: string): Record<'main' | 'overflow', Slot<Item[]>> {
    const main = { key: `${keyPrefix}${month}`, schema, derivedKey: getDerivedKey(month) };
    return { main, overflow: { ...main, key: `${main.key}:overflow` } };
  }

  /** Returns null when the read rejects. */
  function tryRead(transaction: Transaction, slot: Slot<Item[]>): Promise<Item[] | null> {
    return transaction.read(slot).then(
      (items) => items ?? [],
      () => null,
    );
  }

  return {
    keyPrefix,
    async read(transaction, month) {
      const slots = getSlots(month);
      const main = await tryRead(transaction, slots.main);
      const overflow = await tryRead(transaction, slots.overflow);
      return {
        items: mergeById(main ?? [], overflow ?? []),
        isComplete: main !== null && overflow !== null,
      };
    },
    async upsert(transaction, month, items) {
      // One invalid item would invalidate the month. Stored items are validated by the read.
      v.assert(schema, items);
      const slots = getSlots(month);
      const main = await tryRead(transaction, slots.main);
      const overflow = await tryRead(transaction, slots.overflow);
      if (main === null && overflow === null) throw new Error(`cannot read ${slots.main.key}`);

      const recentItems = mergeById(overflow ?? [], items);
      if (main === null) return transaction.writeRaw(slots.overflow, JSON.stringify(recentItems));
      await transaction.writeRaw(slots.main, JSON.stringify(mergeById(main, recentItems)));
      if (overflow?.length) await transaction.remove(slots.overflow);
    },
  };
}
