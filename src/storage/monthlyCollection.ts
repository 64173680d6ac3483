/**
 * Records stored as one array per month. A key that cannot be read must not be written, so a save
 * goes to the overflow key after it, and a later save merges the overflow back.
 */
import * as v from 'valibot';

import type { Slot, Transaction } from './database';

/** A month's keys. Where two hold the same id, the later key has the newer record. */
const KEY_SUFFIXES = ['', ':overflow', ':overflow-2'];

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

/** One of a month's keys; `items` is null when its read was rejected. */
interface SlotContent<Item> {
  slot: Slot<Item[]>;
  items: Item[] | null;
}

function mergeById<Item extends Identified>(older: Item[], newer: Item[]): Item[] {
  if (newer.length === 0) return older;
  const newerById = new Map(newer.map((item) => [item.id, item]));
  return [...older.filter(({ id }) => !newerById.has(id)), ...newerById.values()];
}

function mergeContents<Item extends Identified>(contents: SlotContent<Item>[]): Item[] {
  return contents.map(({ items }) => items ?? []).reduce(mergeById);
}

export function createMonthlyCollection<Item extends Identified>(
  keyPrefix: string,
  itemSchema: v.GenericSchema<unknown, Item>,
  getDerivedKey: (month: string) => string,
): MonthlyCollection<Item> {
  const schema = v.array(itemSchema);

  function readContents({ read }: Transaction, month: string): Promise<SlotContent<Item>[]> {
    const derivedKey = getDerivedKey(month);
    return Promise.all(
      KEY_SUFFIXES.map((suffix) => {
        const slot = { key: `${keyPrefix}${month}${suffix}`, schema, derivedKey };
        return read(slot).then(
          (items) => ({ slot, items: items ?? [] }),
          () => ({ slot, items: null }),
        );
      }),
    );
  }

  return {
    keyPrefix,
    async read(transaction, month) {
      const contents = await readContents(transaction, month);
      return {
        items: mergeContents(contents),
        isComplete: contents.every(({ items }) => items !== null),
      };
    },
    async upsert(transaction, month, newItems) {
      // One invalid item would invalidate the month. Stored items are validated by the read.
      v.assert(schema, newItems);
      const contents = await readContents(transaction, month);
      const lastUnreadableIndex = contents.map(({ items }) => items).lastIndexOf(null);
      const [target, ...overflows] = contents.slice(lastUnreadableIndex + 1);
      if (!target) throw new Error(`cannot read ${keyPrefix}${month}`);

      const mergedItems = mergeById(mergeContents([target, ...overflows]), newItems);
      await transaction.writeRaw(target.slot, JSON.stringify(mergedItems));
      for (const { slot, items } of overflows) {
        if (items?.length) await transaction.remove(slot);
      }
    },
  };
}
