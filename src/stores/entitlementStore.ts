/** The cached entitlement, which keeps premium available offline until it expires. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from './deviceStore';
import { type NoticeStore, showError, showReadError } from './noticeStore';
import type { Database } from '../storage/database';
import { ENTITLEMENT_SLOT } from '../storage/slots';
import type { Entitlement } from '../types/records';
import type { Unsubscribe } from '../types/services/system';

/** The device store ticks at least this often, so a later expiry needs no timer yet. */
const MAX_TIMER_DELAY_MS = 3_600_000;

interface EntitlementState {
  entitlement: Entitlement | null;
  load(): Promise<void>;
  /** Replaces the cache; null clears it. */
  setEntitlement(entitlement: Entitlement | null): Promise<void>;
  /** Refreshes the device store's time at `expiresAt`, so that locks return on time. */
  start(): Unsubscribe;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  database: Database,
  device: DeviceStore,
  notices: NoticeStore,
): EntitlementStore {
  return createStore<EntitlementState>((set, get, store) => ({
    entitlement: null,
    async load() {
      try {
        set({ entitlement: await database.read(ENTITLEMENT_SLOT) });
      } catch {
        showReadError(notices);
      }
    },
    async setEntitlement(entitlement) {
      set({ entitlement });
      try {
        if (entitlement) await database.write(ENTITLEMENT_SLOT, entitlement);
        else await database.remove(ENTITLEMENT_SLOT);
      } catch {
        showError(notices, 'Your plan couldn’t be saved to your phone.');
      }
    },
    start() {
      let expiryTimer: ReturnType<typeof setTimeout> | undefined;

      function scheduleExpiry(): void {
        clearTimeout(expiryTimer);
        const expiresAt = get().entitlement?.expiresAt;
        if (!expiresAt || Date.parse(expiresAt) <= device.getState().now.getTime()) return;
        const delayMs = Date.parse(expiresAt) - Date.now();
        if (delayMs > MAX_TIMER_DELAY_MS) return;
        expiryTimer = setTimeout(device.getState().refreshTime, delayMs);
      }

      scheduleExpiry();
      const unsubscribers = [store.subscribe(scheduleExpiry), device.subscribe(scheduleExpiry)];
      return () => {
        clearTimeout(expiryTimer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },
  }));
}
