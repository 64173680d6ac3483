/** The optional lock on the journal, opened by the phone's biometrics or passcode. */
import { createStore, type ExtractState, type StoreApi } from 'zustand/vanilla';

import type { DeviceAuthResult } from '../../types/services/journal';
import type { Unsubscribe } from '../../types/services/system';
import type { StoreDependencies } from '../coreStores';
import { showError } from '../noticeStore';
import type { SettingsStore } from '../settingsStore';

interface JournalLockState {
  /** True from a passed check until the app goes to the background. */
  isUnlocked: boolean;
  /** Resolves true when the lock is off or the user passes the phone's check. */
  requestUnlock(): Promise<boolean>;
  /** Changes the setting once the user passes the phone's check. */
  setLockEnabled(isEnabled: boolean): Promise<void>;
  /** Hides the app from the app switcher until every caller has released it. */
  protectScreen(): Unsubscribe;
  start(): Unsubscribe;
}

export type JournalLockStore = StoreApi<JournalLockState>;

/** Unread settings count as locked, since their defaults would open the journal. */
export function selectIsLockEnabled({ isLoaded, settings }: ExtractState<SettingsStore>): boolean {
  return !isLoaded || settings.journalLock;
}

export function createJournalLockStore({
  notices,
  services,
  settings,
}: StoreDependencies): JournalLockStore {
  let pendingCheck: Promise<DeviceAuthResult> | null = null;
  let protectedScreenCount = 0;

  /** Concurrent callers share one prompt, because a second one would cancel the first. */
  async function authenticate(promptMessage: string): Promise<DeviceAuthResult> {
    pendingCheck ??= services.deviceAuth.authenticate(promptMessage).catch(() => 'failed' as const);
    const result = await pendingCheck;
    pendingCheck = null;
    if (result === 'failed') showError(notices, 'Your phone couldn’t confirm it’s you. Try again.');
    return result;
  }

  function showInfo(message: string): void {
    notices.getState().showNotice({ message, kind: 'info' });
  }

  function setProtected(isProtected: boolean): void {
    services.screenPrivacy.setProtected(isProtected).catch(() => {
      if (isProtected) showError(notices, 'Your journal couldn’t be hidden in the app switcher.');
    });
  }

  return createStore<JournalLockState>((set) => ({
    isUnlocked: false,
    async requestUnlock() {
      if (!settings.getState().isLoaded) await settings.getState().load();
      if (!selectIsLockEnabled(settings.getState())) return true;

      const result = await authenticate('Unlock your journal');
      if (result === 'cancelled' || result === 'failed') return false;
      if (result === 'noPasscode') {
        showInfo('Your phone has no passcode, so your journal opens without one.');
      }
      set({ isUnlocked: true });
      return true;
    },
    async setLockEnabled(isEnabled) {
      const result = await authenticate(`Turn ${isEnabled ? 'on' : 'off'} the journal lock`);
      if (result === 'cancelled' || result === 'failed') return;
      if (result === 'noPasscode' && isEnabled) {
        return showInfo('Set a passcode in your phone’s settings first, then turn on the lock.');
      }
      set({ isUnlocked: false });
      await settings.getState().updateSettings({ journalLock: isEnabled });
    },
    protectScreen() {
      protectedScreenCount += 1;
      if (protectedScreenCount === 1) setProtected(true);
      return () => {
        protectedScreenCount -= 1;
        if (protectedScreenCount === 0) setProtected(false);
      };
    },
    start: () =>
      services.appState.subscribe((status) => {
        // Not on `inactive`, which iOS also reports during the biometric prompt itself.
        if (status === 'background') set({ isUnlocked: false });
      }),
  }));
}
