/** Creates the stores and starts their background work. */
import type { Services } from '../types/services';
import { type AccountStore, createAccountStore } from './account/accountStore';
import { type AnchorStore, createAnchorStore } from './anchors/anchorStore';
import { type CoreStores, createStoreDependencies } from './coreStores';
import { createDataStore, type DataStore } from './data/dataStore';
import { createJournalDraftStore, type JournalDraftStore } from './journal/journalDraftStore';
import { createJournalLockStore, type JournalLockStore } from './journal/journalLockStore';
import { createJournalStore, type JournalStore } from './journal/journalStore';
import { createProgressStore, type ProgressStore } from './progress/progressStore';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createSoundStore, type SoundStore } from './sound/soundStore';
import type { Unsubscribe } from '../types/services/system';

export interface Stores extends CoreStores {
  account: AccountStore;
  anchors: AnchorStore;
  data: DataStore;
  journal: JournalStore;
  journalDraft: JournalDraftStore;
  journalLock: JournalLockStore;
  progress: ProgressStore;
  session: SessionStore;
  sound: SoundStore;
}

/** `restartApp` discards these stores and the navigation state, as after deleting all data. */
export function createStores(services: Services, restartApp: () => void): Stores {
  const core = createStoreDependencies(services);
  const session = createSessionStore(core);
  const journal = createJournalStore(core);
  const journalLock = createJournalLockStore(core);
  const account = createAccountStore(core);
  const anchors = createAnchorStore({ ...core, session });
  const progress = createProgressStore({ ...core, journal, session });
  return {
    ...core,
    account,
    anchors,
    data: createDataStore({
      ...core,
      account,
      anchors,
      journal,
      journalLock,
      restartApp,
    }),
    journal,
    journalDraft: createJournalDraftStore(core),
    journalLock,
    progress,
    session,
    sound: createSoundStore({ ...core, session }),
  };
}

/** The only reads that SOS waits for. Their size does not grow with the history. */
export async function loadLaunchState({ settings, entitlement }: CoreStores): Promise<void> {
  await Promise.all([settings.getState().load(), entitlement.getState().load()]);
}

/** Called once the first screen is visible. */
export function startStores(stores: Stores): Unsubscribe {
  void stores.history.getState().load();
  void stores.patterns.getState().load();
  const unsubscribers = [
    stores.device,
    stores.entitlement,
    stores.session,
    stores.sound,
    stores.journalLock,
    stores.journalDraft,
    stores.anchors,
    stores.account,
    stores.progress,
    stores.data,
  ].map((store) => store.getState().start());
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
