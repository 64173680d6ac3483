import fc from 'fast-check';

import { buildCheckIn, buildSession } from '../../../dev/recordBuilders';
import { calculateDayTotals } from '../../rules/dayTotals';
import {
  listMonths,
  readDayTotals,
  readMonth,
  saveCheckIns,
  saveSessions,
} from '../../storage/historyRepository';
import type { Session } from '../../types/records';
import {
  checkInArbitrary,
  delayReads,
  limitWrites,
  openStorage,
  readHistory,
  sessionArbitrary,
} from '../support/storage';

const MARCH_KEY = 'sessions:2027-03';
const FEBRUARY_SESSION = buildSession(new Date(2027, 1, 28, 23, 58));
const FIRST_SESSION = buildSession(new Date(2027, 2, 1, 9));
const SECOND_SESSION = buildSession(new Date(2027, 2, 2, 9));
const THIRD_SESSION = buildSession(new Date(2027, 2, 3, 9));

describe('monthly records', () => {
  it('stores a record under the month in which it began', async () => {
    const { database } = openStorage();

    await saveSessions(database, [FIRST_SESSION, FEBRUARY_SESSION]);

    expect((await readMonth(database, '2027-02')).sessions).toEqual([FEBRUARY_SESSION]);
  });

  it('lists each month once, oldest first', async () => {
    const { database } = openStorage();
    await saveSessions(database, [FIRST_SESSION, FEBRUARY_SESSION]);
    await saveCheckIns(
      database,
      [new Date(2027, 2, 1), new Date(2026, 11, 1)].map((at) => buildCheckIn(at)),
    );

    expect(await listMonths(database)).toEqual(['2026-12', '2027-02', '2027-03']);
  });

  it('keeps the last of several records with the same id', async () => {
    const { database } = openStorage();
    const latest = { ...FIRST_SESSION, postState: 'ventral' as const };
    await saveSessions(database, [FIRST_SESSION]);

    await saveSessions(database, [FIRST_SESSION, latest]);

    expect((await readMonth(database, '2027-03')).sessions).toEqual([latest]);
  });

  it('refuses an invalid record and keeps its month readable', async () => {
    const { database } = openStorage();
    await saveSessions(database, [FIRST_SESSION]);

    await expect(saveSessions(database, [{ ...SECOND_SESSION, breaths: NaN }])).rejects.toThrow();

    expect((await readMonth(database, '2027-03')).sessions).toEqual([FIRST_SESSION]);
  });

  it('saves beside a month that cannot be read', async () => {
    const { database, keyValue } = openStorage();
    await saveSessions(database, [FIRST_SESSION]);
    keyValue.rejectsRead = (key) => key === MARCH_KEY;

    await saveSessions(database, [SECOND_SESSION]);

    expect(keyValue.values.get(MARCH_KEY)).toBe(JSON.stringify([FIRST_SESSION]));
    expect(await readMonth(database, '2027-03')).toMatchObject({
      sessions: [SECOND_SESSION],
      isComplete: false,
    });
  });

  it('merges the overflow back on the next save', async () => {
    const { database, keyValue } = openStorage();
    keyValue.values.set(MARCH_KEY, JSON.stringify([FIRST_SESSION]));
    keyValue.values.set(`${MARCH_KEY}:overflow`, JSON.stringify([SECOND_SESSION]));

    await saveSessions(database, [THIRD_SESSION]);

    expect(keyValue.values.get(MARCH_KEY)).toBe(
      JSON.stringify([FIRST_SESSION, SECOND_SESSION, THIRD_SESSION]),
    );
    expect(keyValue.values.has(`${MARCH_KEY}:overflow`)).toBe(false);
  });

  it('keeps an update that was saved while the overflow could not be read', async () => {
    const { database, keyValue } = openStorage();
    const updated = { ...FIRST_SESSION, postState: 'ventral' as const };
    keyValue.values.set(`${MARCH_KEY}:overflow`, JSON.stringify([FIRST_SESSION]));
    keyValue.rejectsRead = (key) => key === `${MARCH_KEY}:overflow`;

    await saveSessions(database, [updated]);

    keyValue.rejectsRead = () => false;
    expect((await readMonth(database, '2027-03')).sessions).toEqual([updated]);
  });

  it('holds the last version of each record, whichever reads were rejected', () => {
    const saveArbitrary = fc.record({
      session: fc.constantFrom(FIRST_SESSION, SECOND_SESSION),
      unreadableKeys: fc.subarray([MARCH_KEY, `${MARCH_KEY}:overflow`]),
    });
    return fc.assert(
      fc.asyncProperty(fc.array(saveArbitrary), async (saves) => {
        const { database, keyValue } = openStorage();
        const expectedById = new Map<string, Session>();

        for (const [index, { session, unreadableKeys }] of saves.entries()) {
          const version = { ...session, breaths: index };
          keyValue.rejectsRead = (key) => unreadableKeys.includes(key);
          await saveSessions(database, [version]);
          expectedById.set(version.id, version);
        }

        keyValue.rejectsRead = () => false;
        const { sessions } = await readMonth(database, '2027-03');
        expect(new Set(sessions)).toEqual(new Set(expectedById.values()));
      }),
      { seed: 20270310 },
    );
  });

  it('rejects a save when no key of the month can be read', async () => {
    const { database, keyValue } = openStorage();
    keyValue.rejectsRead = (key) => key.startsWith(MARCH_KEY);

    await expect(saveSessions(database, [FIRST_SESSION])).rejects.toThrow('cannot read');
  });
});

describe('per-day totals', () => {
  it('are read without the records once stored', async () => {
    const { database, keyValue } = openStorage();
    await saveSessions(database, [FIRST_SESSION]);
    const expected = await readDayTotals(database);
    keyValue.rejectsRead = (key) => key === MARCH_KEY;

    expect(await readDayTotals(database)).toEqual(expected);
  });

  it('are recounted when the stored value is invalid', async () => {
    const { database, keyValue, onCorruptValue } = openStorage();
    await saveSessions(database, [FIRST_SESSION]);
    keyValue.values.set('totals:2027-03', '[{"loc');

    expect((await readDayTotals(database)).days).toMatchObject([{ sessionCount: 1 }]);
    expect(onCorruptValue).not.toHaveBeenCalled();
  });

  it('let a save through between the recounts of two months', async () => {
    const { database, keyValue } = openStorage();
    await saveSessions(database, [FEBRUARY_SESSION, FIRST_SESSION]);
    delayReads(keyValue, 10);
    const totals = readDayTotals(database);
    await jest.advanceTimersByTimeAsync(15);

    const save = saveCheckIns(database, [buildCheckIn(new Date(2027, 2, 1, 10))]);
    await Promise.all([save, jest.advanceTimersByTimeAsync(1000)]);

    expect((await totals).days.at(-1)).toMatchObject({ sessionCount: 1, checkInCount: 1 });
  });

  it('are not stored while the month cannot be read', async () => {
    const { database, keyValue } = openStorage();
    await saveSessions(database, [FIRST_SESSION]);
    keyValue.rejectsRead = (key) => key === MARCH_KEY;

    expect(await readDayTotals(database)).toEqual({ days: [], isComplete: false });
    expect(keyValue.values.has('totals:2027-03')).toBe(false);
  });
});

describe('after any sequence of writes, cut off at any point', () => {
  const stepArbitrary = fc.record({
    sessions: fc.array(sessionArbitrary, { maxLength: 3 }),
    checkIns: fc.array(checkInArbitrary, { maxLength: 2 }),
    areMainKeysUnreadable: fc.boolean(),
    readsTotals: fc.boolean(),
  });
  type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  /** Returns the relaunched database, and the ids whose save had resolved before the kill. */
  async function runUntilKilled(steps: Step[], writeCount: number) {
    const { database, keyValue } = openStorage();
    const savedIds: string[] = [];
    limitWrites(keyValue, writeCount);
    let isKilled = false;
    try {
      for (const { sessions, checkIns, areMainKeysUnreadable, readsTotals } of steps) {
        keyValue.rejectsRead = (key) =>
          areMainKeysUnreadable && /^(sessions|check-ins):[\d-]+$/.test(key);
        await saveSessions(database, sessions);
        await saveCheckIns(database, checkIns);
        savedIds.push(...[...sessions, ...checkIns].map(({ id }) => id));
        if (readsTotals) await readDayTotals(database);
      }
    } catch {
      isKilled = true;
    }
    keyValue.rejectsRead = () => false;
    keyValue.rejectsWrite = () => false;
    return { database: openStorage(keyValue).database, savedIds, isKilled };
  }

  function assertAtEveryCutOff(
    check: (result: Awaited<ReturnType<typeof runUntilKilled>>) => Promise<void>,
  ) {
    return fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2, maxLength: 6 }), async (steps) => {
        for (let writeCount = 0, isKilled = true; isKilled; writeCount += 1) {
          const result = await runUntilKilled(steps, writeCount);
          await check(result);
          isKilled = result.isKilled;
        }
      }),
      { seed: 20270310, numRuns: 30 },
    );
  }

  it('the totals equal a recount of the records', () =>
    assertAtEveryCutOff(async ({ database }) => {
      const { days } = await readDayTotals(database);
      const { sessions, checkIns } = await readHistory(database);
      expect(days).toEqual(calculateDayTotals(sessions, checkIns));
    }));

  it('each saved record exists exactly once', () =>
    assertAtEveryCutOff(async ({ database, savedIds }) => {
      const { sessions, checkIns } = await readHistory(database);
      const storedIds = [...sessions, ...checkIns].map(({ id }) => id);
      expect(storedIds).toEqual(expect.arrayContaining(savedIds));
      expect(storedIds).toEqual([...new Set(storedIds)]);
    }));
});
