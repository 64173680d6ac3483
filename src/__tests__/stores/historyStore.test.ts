import { buildCheckIn, buildSession } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import { createHistoryStore } from '../../stores/historyStore';
import { createNoticeStore } from '../../stores/noticeStore';
import { openStorage, readHistory } from '../support/storage';

function arrangeStore() {
  const storage = openStorage();
  const notices = createNoticeStore();
  return { ...storage, notices, store: createHistoryStore(storage.database, notices) };
}

describe('history store', () => {
  it('loads only yesterday and today, across a month boundary', async () => {
    jest.setSystemTime(new Date(2027, 2, 1, 10));
    const { store, keyValue } = arrangeStore();
    const sessions = [27, 28, 29].map((day) => buildSession(new Date(2027, 1, day, 9)));
    await seedRecords({ keyValue }, { sessions });

    await store.getState().load();

    expect(store.getState().recentSessions).toEqual(sessions.slice(1));
  });

  it('finishes loading and reports it when every read is rejected', async () => {
    const { store, keyValue, notices } = arrangeStore();
    keyValue.rejectsRead = () => true;

    await store.getState().load();

    expect(store.getState().isLoaded).toBe(true);
    expect(notices.getState().queue).toMatchObject([{ kind: 'error' }]);
  });

  it('replaces a session that is saved again', async () => {
    const { store, database } = arrangeStore();
    const session = buildSession(new Date());
    const updatedSession = { ...session, postState: 'ventral' as const };

    await store.getState().saveSession(session);
    await store.getState().saveSession(updatedSession);

    expect(store.getState().recentSessions).toEqual([updatedSession]);
    expect((await readHistory(database)).sessions).toEqual([updatedSession]);
  });

  it('increases the revision with each save', async () => {
    const { store } = arrangeStore();

    await store.getState().saveSession(buildSession(new Date()));
    await store.getState().saveCheckIn(buildCheckIn(new Date()));

    expect(store.getState().revision).toBe(2);
  });

  it('keeps a check-in that is saved during the load', async () => {
    const { store } = arrangeStore();
    const checkIn = buildCheckIn(new Date());

    await Promise.all([store.getState().load(), store.getState().saveCheckIn(checkIn)]);

    expect(store.getState().recentCheckIns).toEqual([checkIn]);
  });

  it('rejects a failed save and does not show the record', async () => {
    const { store, keyValue } = arrangeStore();
    keyValue.rejectsWrite = () => true;

    await expect(store.getState().saveCheckIn(buildCheckIn(new Date()))).rejects.toThrow();

    expect(store.getState()).toMatchObject({ recentCheckIns: [], revision: 0 });
  });
});
