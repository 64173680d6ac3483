/** Keeps anchors scheduled for the current settings, tier, time zone and permission. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAnchorScheduler } from './anchorScheduler';
import { canAccess } from '../../rules/access';
import { toLocalDate } from '../../rules/dates';
import { capAnchorCount } from '../../rules/wakingWindow';
import { claimAnchorTap } from '../../storage/anchorRepository';
import type { AnchorParameters } from '../../types/anchors';
import type { NotificationPermission } from '../../types/services/reminders';
import type { Unsubscribe } from '../../types/services/system';
import type { StoreDependencies } from '../coreStores';
import { subscribeToForeground } from '../deviceStore';
import type { SessionStore } from '../session/sessionStore';

interface AnchorState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  isRequestingPermission: boolean;
  hasSchedulingError: boolean;
  /** Turns the setting on and prompts. It stays on after a refusal, so a later grant is enough. */
  enableAnchors(): Promise<void>;
  /** Reads the permission, then schedules or cancels anchors. Sets `hasSchedulingError` on failure. */
  reconcile(): Promise<void>;
  /** Cancels every pending notification. */
  cancelAnchors(): Promise<void>;
  /** Calls `listener` once for each tapped anchor, including the one that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
  start(): Unsubscribe;
}

export type AnchorStore = StoreApi<AnchorState>;

export function createAnchorStore({
  services: { notifications },
  database,
  device,
  entitlement,
  session,
  settings,
}: StoreDependencies & { session: SessionStore }): AnchorStore {
  const scheduleAnchors = createAnchorScheduler(database, notifications);
  let queue: Promise<unknown> = Promise.resolve();

  /** Serializes changes to the pending list. */
  function enqueue(task: () => Promise<void>): Promise<void> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  function readParameters(): AnchorParameters {
    const { wakeStart, wakeEnd, anchorsPerDay } = settings.getState().settings;
    const { now, locale } = device.getState();
    const isExtended = canAccess('extendedAnchors', entitlement.getState().entitlement, now);
    return {
      wakeStart,
      wakeEnd,
      anchorsPerDay: capAnchorCount(anchorsPerDay, isExtended),
      timeZone: locale.timeZone,
    };
  }

  /** Changes exactly when an input of `reconcile` does. */
  function serializeInputs(): string {
    const { isLoaded, settings: values } = settings.getState();
    const today = toLocalDate(device.getState().now);
    return JSON.stringify([isLoaded, values.anchorsOn, today, readParameters()]);
  }

  return createStore<AnchorState>((set, get) => {
    async function applySettings(): Promise<void> {
      const permission = await notifications.getPermission();
      set({ permission });
      const { isLoaded, settings: values } = settings.getState();
      // Until the stored settings are read, `values` holds defaults, which would cancel anchors.
      if (!isLoaded) return;
      if (values.anchorsOn && permission === 'granted') await scheduleAnchors(readParameters());
      else await notifications.cancelAll();
    }

    return {
      permission: null,
      isRequestingPermission: false,
      hasSchedulingError: false,
      async enableAnchors() {
        set({ isRequestingPermission: true });
        void settings.getState().updateSettings({ anchorsOn: true });
        // A failed prompt leaves the permission as it was, which `reconcile` reads and shows.
        await notifications.requestPermission().catch(() => undefined);
        await get().reconcile();
        set({ isRequestingPermission: false });
      },
      reconcile: () =>
        enqueue(applySettings).then(
          () => set({ hasSchedulingError: false }),
          () => set({ hasSchedulingError: true }),
        ),
      cancelAnchors: () => enqueue(() => notifications.cancelAll()),
      subscribeToTaps: (listener) =>
        notifications.subscribeToTaps(async (notificationId) => {
          // When storage fails, a repeated session is better than an ignored tap.
          const isNewTap = await claimAnchorTap(database, notificationId).catch(() => true);
          if (isNewTap) listener();
        }),
      start() {
        let reconciledInputs: string | undefined;

        function reconcileInputs(): void {
          reconciledInputs = serializeInputs();
          void get().reconcile();
        }

        function reconcileIfChanged(): void {
          if (serializeInputs() !== reconciledInputs) reconcileInputs();
        }

        notifications.setBannerPolicy(() => session.getState().status === 'closed');
        reconcileInputs();
        const unsubscribers = [
          subscribeToForeground(device, reconcileInputs),
          device.subscribe(reconcileIfChanged),
          entitlement.subscribe(reconcileIfChanged),
          settings.subscribe(reconcileIfChanged),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
}
