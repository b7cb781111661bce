import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'spending';

/** Local notifications. No push token is ever requested, so no push service is contacted. */
export function createNotifications() {
  // Android 13 shows its permission prompt only after a notification channel exists.
  async function createAndroidChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Spending',
      description: 'Reminders that keep your Spending balance safe',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  async function submitNotification({ id, title, body }, trigger) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger,
    });
  }

  return {
    /** Resolves with 'granted', 'denied' or 'undetermined'. */
    async getPermission() {
      return getPermissionStatus(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createAndroidChannel();
      return getPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    /** Replaces the scheduled notification with the same `id`. */
    schedule({ triggerAtMs, ...notification }) {
      return submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAtMs,
        channelId: CHANNEL_ID,
      });
    },
    present(notification) {
      const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
      return submitNotification(notification, trigger);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  };
}

// Android 13 reports the status 'denied' before the first prompt too, and `granted` without the
// status when the user has turned the app's notifications off.
function getPermissionStatus({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}
