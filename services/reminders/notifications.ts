import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { reminderSchema, type Notifier, type Reminder } from './reminder';

const CHANNEL_ID = 'follow-ups';

// Without a handler, a reminder that falls due while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

function parseReminder(request: Notifications.NotificationRequest): Reminder | undefined {
  return reminderSchema.safeParse(request.content.data).data;
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** `channelName` labels the reminders in Android's notification settings. */
export function createNotifier(channelName: string): Notifier {
  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel(channelName);
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseReminder(request) ?? []);
    },

    async scheduleReminder(reminder) {
      const { followUpId, title, body, dueAt } = reminder;
      await createChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: followUpId,
        content: { title, body, sound: true, data: reminder },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(dueAt),
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder: (followUpId) => Notifications.cancelScheduledNotificationAsync(followUpId),

    async clearReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}

/** Also reports the tap that launched the app. */
export function subscribeToReminderTaps(onTap: (reminder: Reminder) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const reminder = response && parseReminder(response.notification.request);
    if (!reminder) return;
    // Otherwise the next sign-in would receive the same tap.
    Notifications.clearLastNotificationResponse();
    onTap(reminder);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
