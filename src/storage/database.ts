/** Validated, serialized access to the key-value service. */
import * as v from 'valibot';

import { migrateStorage } from './migrations';
import type { KeyValueService } from '../types/services/system';

export const CORRUPT_KEY_PREFIX = 'corrupt:';

/** A storage key with the schema of its value. */
export interface Slot<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  /** A key computed from this value. It is removed first whenever this value changes. */
  derivedKey?: string;
}

export interface Transaction {
  /** Returns null for a missing value, and for an invalid one after moving it to a `corrupt:` key. */
  read<Value>(slot: Slot<Value>): Promise<Value | null>;
  readRaw(key: string): Promise<string | null>;
  /** Rejects a value that fails the schema, since the next read would set it aside as corrupt. */
  write<Value>(slot: Slot<Value>, value: Value): Promise<void>;
  /** Stores `text` as it is, for a caller that has already validated it. */
  writeRaw(slot: Omit<Slot<unknown>, 'schema'>, text: string): Promise<void>;
  remove(slot: Slot<unknown>): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export interface Database {
  /** Runs `operation` after all earlier ones. Its writes are not atomic as a group. */
  transact<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  read<Value>(slot: Slot<Value>): Promise<Value | null>;
  write<Value>(slot: Slot<Value>, value: Value): Promise<void>;
  /** Stores and returns `change(storedValue)`. Nothing is written when the read rejects. */
  update<Value>(slot: Slot<Value>, change: (stored: Value | null) => Value): Promise<Value>;
  remove(slot: Slot<unknown>): Promise<void>;
  /** Deletes every key. Later operations reject, so that no pending write restores data. */
  destroy(): Promise<void>;
}

function createTransaction(keyValue: KeyValueService, onCorruptValue: () => void): Transaction {
  const unreadableKeys = new Set<string>();

  async function readRaw(key: string): Promise<string | null> {
    unreadableKeys.add(key);
    const text = await keyValue.getItem(key);
    unreadableKeys.delete(key);
    return text;
  }

  async function prepareChange({ key, derivedKey }: Omit<Slot<unknown>, 'schema'>): Promise<void> {
    if (unreadableKeys.has(key)) await readRaw(key);
    if (derivedKey) await keyValue.removeItem(derivedKey);
  }

  async function remove(slot: Slot<unknown>): Promise<void> {
    await prepareChange(slot);
    await keyValue.removeItem(slot.key);
  }

  const writeRaw: Transaction['writeRaw'] = async (slot, text) => {
    await prepareChange(slot);
    await keyValue.setItem(slot.key, text);
  };

  return {
    readRaw,
    remove,
    writeRaw,
    async read(slot) {
      const text = await readRaw(slot.key);
      if (text === null) return null;
      const result = v.safeParse(v.pipe(v.string(), v.parseJson(), slot.schema), text);
      if (result.success) return result.output;
      await keyValue.setItem(`${CORRUPT_KEY_PREFIX}${slot.key}:${Date.now()}`, text);
      await remove(slot);
      onCorruptValue();
      return null;
    },
    async write(slot, value) {
      v.assert(slot.schema, value);
      await writeRaw(slot, JSON.stringify(value));
    },
    async listKeys(prefix) {
      return (await keyValue.getAllKeys()).filter((key) => key.startsWith(prefix));
    },
  };
}

export function createDatabase(keyValue: KeyValueService, onCorruptValue: () => void): Database {
  const transaction = createTransaction(keyValue, onCorruptValue);
  let queue: Promise<unknown> = Promise.resolve();
  let status: 'unopened' | 'open' | 'destroyed' = 'unopened';

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    // The caller receives the rejection; the queue only waits for it.
    queue = result.catch(() => undefined);
    return result;
  }

  const transact: Database['transact'] = (operation) =>
    enqueue(async () => {
      if (status === 'destroyed') throw new Error('database was destroyed');
      if (status === 'unopened') await migrateStorage(keyValue);
      status = 'open';
      return operation(transaction);
    });

  return {
    transact,
    read: (slot) => transact(({ read }) => read(slot)),
    write: (slot, value) => transact(({ write }) => write(slot, value)),
    remove: (slot) => transact(({ remove }) => remove(slot)),
    update: (slot, change) =>
      transact(async ({ read, write }) => {
        const value = change(await read(slot));
        await write(slot, value);
        return value;
      }),
    destroy: () =>
      enqueue(async () => {
        await keyValue.clear();
        status = 'destroyed';
      }),
  };
}
