/** Local notifications on expo-notifications. */
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '../types/services/reminders';

const CHANNEL_ID = 'anchors';

/** Creates the channel, or returns it with the importance that the user has given it. */
async function isChannelEnabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Presence anchors',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function resolvePermission(
  readStatus: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  if (!(await isChannelEnabled())) return 'blocked';
  const { status, granted, canAskAgain } = await readStatus();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before any prompt, and keeps `granted` true when the runtime
  // permission is held but the app's notifications are disabled, which no prompt can change.
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

export function createNotificationService(): NotificationService {
  return {
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule({ id, time, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Date.parse(time),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    setBannerPolicy(shouldShowBanner) {
      Notifications.setNotificationHandler({
        async handleNotification() {
          const isShown = shouldShowBanner();
          return {
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          };
        },
      });
    },
    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) reportTap(earlierResponse);
      return () => subscription.remove();
    },
  };
}
