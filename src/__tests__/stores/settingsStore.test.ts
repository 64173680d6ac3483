import { seedSettings } from '../../../dev/seeding';
import { DEFAULT_SETTINGS } from '../../data/defaultSettings';
import { SETTINGS_SLOT } from '../../storage/slots';
import { createNoticeStore } from '../../stores/noticeStore';
import { createSettingsStore } from '../../stores/settingsStore';
import { openStorage } from '../support/storage';

function arrangeStore() {
  const storage = openStorage();
  const notices = createNoticeStore();
  return { ...storage, notices, store: createSettingsStore(storage.database, notices) };
}

describe('settings store', () => {
  it('loads the defaults on a new installation', async () => {
    const { store } = arrangeStore();

    await store.getState().load();

    expect(store.getState()).toMatchObject({ settings: DEFAULT_SETTINGS, isLoaded: true });
  });

  it('applies a change before it is written', () => {
    const { store } = arrangeStore();

    void store.getState().updateSettings({ sound: true });

    expect(store.getState().settings.sound).toBe(true);
  });

  it('reports a rejected read and stays unloaded', async () => {
    const { store, keyValue, notices } = arrangeStore();
    keyValue.rejectsRead = () => true;

    await store.getState().load();

    expect(store.getState().isLoaded).toBe(false);
    expect(notices.getState().queue).toMatchObject([{ kind: 'error' }]);
  });

  it('never replaces unread settings with the defaults', async () => {
    const { store, keyValue, database } = arrangeStore();
    await seedSettings({ keyValue }, { journalLock: true });
    keyValue.rejectsRead = (key) => key === 'settings';
    await store.getState().load();
    await store.getState().updateSettings({ sound: true });
    keyValue.rejectsRead = () => false;

    await store.getState().updateSettings({ haptics: false });

    const expected = { journalLock: true, sound: true, haptics: false };
    expect(await database.read(SETTINGS_SLOT)).toMatchObject(expected);
    expect(store.getState()).toMatchObject({ settings: expected, isLoaded: true });
  });

  it('reports a failed write and keeps the change in memory', async () => {
    const { store, keyValue, notices } = arrangeStore();
    keyValue.rejectsWrite = (key) => key === 'settings';

    await store.getState().updateSettings({ sound: true });

    expect(store.getState().settings.sound).toBe(true);
    expect(notices.getState().queue).toMatchObject([{ kind: 'error' }]);
  });
});

describe('after the stored settings are damaged', () => {
  function arrangeDamagedStore() {
    const arranged = arrangeStore();
    arranged.keyValue.values.set('settings', '{"cut');
    return arranged;
  }

  it('tells the user that the journal lock is on', async () => {
    const { store, notices } = arrangeDamagedStore();

    await store.getState().load();

    expect(notices.getState().queue).toMatchObject([
      { message: expect.stringMatching(/lock is on/) },
    ]);
  });

  it('has the lock on at a second launch with no change in between', async () => {
    const { store, database, notices } = arrangeDamagedStore();
    await store.getState().load();
    const relaunchedStore = createSettingsStore(database, notices);

    await relaunchedStore.getState().load();

    expect(relaunchedStore.getState().settings.journalLock).toBe(true);
  });

  it('lets the user turn the lock off for good', async () => {
    const { store, database, notices } = arrangeDamagedStore();
    await store.getState().load();
    await store.getState().updateSettings({ journalLock: false });
    const relaunchedStore = createSettingsStore(database, notices);

    await relaunchedStore.getState().load();

    expect(relaunchedStore.getState().settings.journalLock).toBe(false);
  });

  it('stores the loaded settings again with the next change', async () => {
    const { store, keyValue, database } = arrangeStore();
    await seedSettings({ keyValue }, { wakeStart: '06:00' });
    await store.getState().load();
    keyValue.values.set('settings', '{"cut');

    await store.getState().updateSettings({ sound: true });

    expect(await database.read(SETTINGS_SLOT)).toMatchObject({ wakeStart: '06:00', sound: true });
  });
});
