import { createStore } from 'zustand/vanilla';

import { createFakeServices } from '../../../dev/fakeServices';
import { buildJournalEntry, buildSession } from '../../../dev/recordBuilders';
import { generateTypicalHistory } from '../../../dev/sampleHistory';
import { type SeedRecords, seedRecords } from '../../../dev/seeding';
import { MILESTONES_SLOT } from '../../storage/slots';
import { createStoreDependencies } from '../../stores/coreStores';
import { createProgressStore } from '../../stores/progress/progressStore';
import type { SessionStatus } from '../../types/session';
import { buildDailySessions } from '../support/progress';

const TODAY = '2027-03-10';

async function startProgress(records: SeedRecords = {}) {
  const services = createFakeServices();
  await seedRecords(services, records);
  const getItem = jest.spyOn(services.keyValue, 'getItem');
  const core = createStoreDependencies(services);
  const journal = createStore(() => ({ revision: 0 }));
  const session = createStore<{ status: SessionStatus }>(() => ({ status: 'closed' }));
  const progress = createProgressStore({ ...core, journal, session });
  progress.getState().start();
  await core.history.getState().load();
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...core,
    services,
    getItem,
    journal,
    session,
    progress,
    async saveSession() {
      await core.history.getState().saveSession(buildSession(new Date()));
      await jest.advanceTimersByTimeAsync(0);
    },
    listMessages: () => core.notices.getState().queue.map(({ message }) => message),
  };
}

describe('launch', () => {
  it('reads no month but the current one', async () => {
    const { getItem } = await startProgress(generateTypicalHistory(new Date(), 100));

    const monthKeys = getItem.mock.calls.map(([key]) => key).filter((key) => /\d{4}-/.test(key));

    expect(monthKeys.filter((key) => !key.includes('2027-03'))).toEqual([]);
  });
});

describe('milestones', () => {
  it('stores an unlock when a session is saved', async () => {
    const { database, saveSession } = await startProgress();

    await saveSession();

    expect(await database.read(MILESTONES_SLOT)).toEqual({
      'first-session': new Date().toISOString(),
    });
  });

  it('announces an unlock as an achievement', async () => {
    const { notices, saveSession } = await startProgress();

    await saveSession();

    expect(notices.getState().queue).toEqual([
      { kind: 'achievement', message: 'A new milestone: First session.' },
    ]);
  });

  it('announces the first journal entry', async () => {
    const { services, journal, listMessages } = await startProgress();
    await seedRecords(services, { entries: [buildJournalEntry(new Date())] });

    journal.setState({ revision: 1 });
    await jest.advanceTimersByTimeAsync(0);

    expect(listMessages()).toEqual(['A new milestone: First journal entry.']);
  });

  it('does not announce an unlock that is already stored', async () => {
    const { database, saveSession, listMessages } = await startProgress();
    await database.write(MILESTONES_SLOT, { 'first-session': '2026-01-01T00:00:00.000Z' });

    await saveSession();

    expect(listMessages()).toEqual([]);
  });

  it('stores a streak milestone silently when scores are hidden', async () => {
    const app = await startProgress({ sessions: buildDailySessions(2) });
    await app.progress.getState().readJourney(TODAY);
    await app.settings.getState().updateSettings({ hidesScores: true });

    await app.saveSession();

    expect(await app.database.read(MILESTONES_SLOT)).toHaveProperty('streak-3');
    expect(app.listMessages()).toEqual([]);
  });

  it('waits for the open session to close', async () => {
    const { progress, session, saveSession, listMessages } = await startProgress();
    session.setState({ status: 'finished' });
    await saveSession();
    expect(progress.getState().revision).toBe(0);

    session.setState({ status: 'closed' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listMessages()).toHaveLength(1);
  });

  it('announces an unlock on the next change after its write failed', async () => {
    const { services, saveSession, listMessages } = await startProgress();
    services.keyValue.rejectsWrite = (key) => key === MILESTONES_SLOT.key;
    await saveSession();
    expect(listMessages()).toEqual([]);
    services.keyValue.rejectsWrite = () => false;

    await saveSession();

    expect(listMessages()).toEqual(['A new milestone: First session.']);
  });

  it('leaves the stored unlocks unchanged while they cannot be read', async () => {
    const { services, database, saveSession } = await startProgress();
    const unlocks = { 'first-entry': '2026-01-01T00:00:00.000Z' };
    await database.write(MILESTONES_SLOT, unlocks);
    services.keyValue.rejectsRead = (key) => key === MILESTONES_SLOT.key;

    await saveSession();

    expect(services.keyValue.values.get(MILESTONES_SLOT.key)).toBe(JSON.stringify(unlocks));
  });
});

describe('readJourney', () => {
  it('reads nothing when no record has changed', async () => {
    const { progress, getItem } = await startProgress({ sessions: buildDailySessions(2) });
    await progress.getState().readJourney(TODAY);
    getItem.mockClear();

    await progress.getState().readJourney(TODAY);

    expect(getItem).not.toHaveBeenCalled();
  });

  it('includes records that were written before the history reloaded, as by an import', async () => {
    const { services, history, progress } = await startProgress();
    await progress.getState().readJourney(TODAY);
    await seedRecords(services, { sessions: buildDailySessions(40) });

    await history.getState().load();

    expect((await progress.getState().readJourney(TODAY)).totals.sessionCount).toBe(40);
  });
});
