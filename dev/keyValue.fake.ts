import type { KeyValueService } from '../src/types/services/system';

export interface FakeKeyValue extends KeyValueService {
  values: Map<string, string>;
  /** Replace these to make chosen operations reject. A removal counts as a write. */
  rejectsRead(key: string): boolean;
  rejectsWrite(key: string): boolean;
}

export function createFakeKeyValue(): FakeKeyValue {
  function assertWritable(key: string): void {
    if (fake.rejectsWrite(key)) throw new Error(`write of ${key} was rejected`);
  }

  const fake: FakeKeyValue = {
    values: new Map(),
    rejectsRead: () => false,
    rejectsWrite: () => false,
    async getItem(key) {
      if (fake.rejectsRead(key)) throw new Error(`read of ${key} was rejected`);
      return fake.values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertWritable(key);
      fake.values.set(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      fake.values.delete(key);
    },
    getAllKeys: async () => [...fake.values.keys()],
    async clear() {
      [...fake.values.keys()].forEach(assertWritable);
      fake.values.clear();
    },
  };
  return fake;
}
