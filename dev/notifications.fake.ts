/** An in-memory notification centre that delivers by the clock. */
import { createEmitter } from './emitter';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../src/types/services/reminders';

interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** The permission after the user answers the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  rejectsScheduling: boolean;
  /** Notifications whose time is still ahead, earliest first. */
  getPending(): LocalNotification[];
  /** Notifications whose time passed while they were scheduled, earliest first. */
  getDelivered(): LocalNotification[];
  /** Whether a notification that arrived now would show a banner. */
  shouldShowBanner(): boolean;
  /** With no subscriber the tap is kept for the next one, as on a cold start. */
  tap(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const taps = createEmitter<string>();
  let scheduled: LocalNotification[] = [];
  let unreportedTapId: string | null = null;

  function isDelivered({ time }: LocalNotification): boolean {
    return Date.parse(time) <= Date.now();
  }

  function removePending(id: string): void {
    scheduled = scheduled.filter((other) => other.id !== id || isDelivered(other));
  }

  const fake: FakeNotifications = {
    permission: 'askable',
    promptResult: 'granted',
    promptCount: 0,
    rejectsScheduling: false,
    getPending: () => scheduled.filter((notification) => !isDelivered(notification)),
    getDelivered: () => scheduled.filter(isDelivered),
    shouldShowBanner: () => false,
    tap(id) {
      unreportedTapId = id;
      taps.emit(id);
    },
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'askable') {
        fake.promptCount += 1;
        fake.permission = fake.promptResult;
      }
      return fake.permission;
    },
    listPendingIds: async () => fake.getPending().map(({ id }) => id),
    async schedule(notification) {
      if (fake.rejectsScheduling || isDelivered(notification)) {
        throw new Error(`scheduling of ${notification.id} at ${notification.time} was rejected`);
      }
      removePending(notification.id);
      scheduled = [...scheduled, notification].sort((a, b) => a.time.localeCompare(b.time));
    },
    cancel: async (id) => removePending(id),
    async cancelAll() {
      scheduled = fake.getDelivered();
    },
    setBannerPolicy(shouldShowBanner) {
      fake.shouldShowBanner = shouldShowBanner;
    },
    subscribeToTaps(listener) {
      function reportTap(id: string): void {
        unreportedTapId = null;
        listener(id);
      }

      if (unreportedTapId) reportTap(unreportedTapId);
      return taps.subscribe(reportTap);
    },
  };
  return fake;
}
