import * as v from 'valibot';

import { openStorage } from '../support/storage';

const COUNT_SLOT = { key: 'count', schema: v.pipe(v.number(), v.integer()) };

describe('database', () => {
  it('returns null for a missing key', async () => {
    expect(await openStorage().database.read(COUNT_SLOT)).toBeNull();
  });

  it('serializes concurrent updates', async () => {
    const { database } = openStorage();

    await Promise.all(
      [1, 2, 3].map(() => database.update(COUNT_SLOT, (count) => (count ?? 0) + 1)),
    );

    expect(await database.read(COUNT_SLOT)).toBe(3);
  });

  it('runs later operations after one rejects', async () => {
    const { database } = openStorage();
    await expect(database.transact(() => Promise.reject(new Error('failed')))).rejects.toThrow();

    await database.write(COUNT_SLOT, 1);

    expect(await database.read(COUNT_SLOT)).toBe(1);
  });

  it.each(['{"cut', '"text"', ''])('moves the invalid value %j to a corrupt key', async (text) => {
    const { database, keyValue, onCorruptValue } = openStorage();
    keyValue.values.set('count', text);

    expect(await database.read(COUNT_SLOT)).toBeNull();

    expect(keyValue.values.get(`corrupt:count:${Date.now()}`)).toBe(text);
    expect(keyValue.values.has('count')).toBe(false);
    expect(onCorruptValue).toHaveBeenCalledTimes(1);
  });

  it('keeps an invalid value whose copy cannot be written', async () => {
    const { database, keyValue } = openStorage();
    keyValue.values.set('count', '{"cut');
    keyValue.rejectsWrite = (key) => key.startsWith('corrupt:');

    await expect(database.update(COUNT_SLOT, () => 1)).rejects.toThrow();

    expect(keyValue.values.get('count')).toBe('{"cut');
  });

  it('refuses to write a value that fails the schema', async () => {
    const { database } = openStorage();
    await database.write(COUNT_SLOT, 1);

    await expect(database.write(COUNT_SLOT, 1.5)).rejects.toThrow();

    expect(await database.read(COUNT_SLOT)).toBe(1);
  });

  it('does not write a key whose read was rejected until a read succeeds', async () => {
    const { database, keyValue } = openStorage();
    await database.write(COUNT_SLOT, 1);
    keyValue.rejectsRead = (key) => key === 'count';
    await expect(database.read(COUNT_SLOT)).rejects.toThrow();

    await expect(database.write(COUNT_SLOT, 2)).rejects.toThrow();
    expect(keyValue.values.get('count')).toBe('1');

    keyValue.rejectsRead = () => false;
    await database.write(COUNT_SLOT, 3);
    expect(keyValue.values.get('count')).toBe('3');
  });

  it('removes the derived key before it writes', async () => {
    const { database, keyValue } = openStorage();
    keyValue.values.set('derived', '1');
    keyValue.rejectsWrite = (key) => key === 'count';

    await expect(database.write({ ...COUNT_SLOT, derivedKey: 'derived' }, 2)).rejects.toThrow();

    expect(keyValue.values.has('derived')).toBe(false);
  });

  it('rejects a write that was queued behind destroy', async () => {
    const { database, keyValue } = openStorage();
    await database.write(COUNT_SLOT, 1);

    void database.destroy();
    await expect(database.write(COUNT_SLOT, 2)).rejects.toThrow('destroyed');

    expect(keyValue.values.size).toBe(0);
  });

  it('stays usable when destroy fails', async () => {
    const { database, keyValue } = openStorage();
    await database.write(COUNT_SLOT, 1);
    keyValue.rejectsWrite = () => true;

    await expect(database.destroy()).rejects.toThrow();

    expect(await database.read(COUNT_SLOT)).toBe(1);
  });

  it('leaves data from a newer format untouched', async () => {
    const { database, keyValue } = openStorage();
    keyValue.values.set('format-version', '2').set('count', '"newer shape"');

    await expect(database.read(COUNT_SLOT)).rejects.toThrow('at most 1, got 2');

    expect(keyValue.values.get('count')).toBe('"newer shape"');
  });
});
