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
