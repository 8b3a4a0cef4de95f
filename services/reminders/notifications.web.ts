import type { Notifier, Reminder } from './reminder';

/** A long timeout pauses while the computer sleeps, so the due time is checked against the clock at this interval. */
const MAX_TIMEOUT_MS = 30_000;

const isSupported = 'Notification' in window;
const timersByFollowUpId = new Map<string, { reminder: Reminder; timerId: number }>();
const deliveredNotifications = new Set<Notification>();
const tapListeners = new Set<(reminder: Reminder) => void>();

function showNotification(reminder: Reminder): void {
  try {
    const notification = new Notification(reminder.title, { body: reminder.body, tag: reminder.followUpId });
    deliveredNotifications.add(notification);
    notification.onclose = () => deliveredNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const onTap of tapListeners) onTap(reminder);
    };
  } catch (error) {
    // Browsers on phones allow notifications only from a service worker, and throw a TypeError here.
    if (!(error instanceof TypeError)) throw error;
  }
}

function showWhenDue(reminder: Reminder): void {
  const remainingMs = Date.parse(reminder.dueAt) - Date.now();
  if (remainingMs > 0) {
    const timerId = window.setTimeout(() => showWhenDue(reminder), Math.min(remainingMs, MAX_TIMEOUT_MS));
    timersByFollowUpId.set(reminder.followUpId, { reminder, timerId });
  } else {
    timersByFollowUpId.delete(reminder.followUpId);
    showNotification(reminder);
  }
}

function cancelTimer(followUpId: string): void {
  window.clearTimeout(timersByFollowUpId.get(followUpId)?.timerId);
  timersByFollowUpId.delete(followUpId);
}

const browserNotifier: Notifier = {
  hasPermission: () => Promise.resolve(isSupported && Notification.permission === 'granted'),
  requestPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  listScheduled: () => Promise.resolve([...timersByFollowUpId.values()].map(({ reminder }) => reminder)),
  scheduleReminder: (reminder) => Promise.resolve(showWhenDue(reminder)),
  cancelReminder: (followUpId) => Promise.resolve(cancelTimer(followUpId)),
  clearReminders() {
    for (const followUpId of timersByFollowUpId.keys()) cancelTimer(followUpId);
    for (const notification of deliveredNotifications) notification.close();
    return Promise.resolve();
  },
};

/** A browser cannot schedule a notification, so reminders appear only while the app's tab is open. */
export function createNotifier(): Notifier {
  return browserNotifier;
}

export function subscribeToReminderTaps(onTap: (reminder: Reminder) => void): () => void {
  tapListeners.add(onTap);
  return () => void tapListeners.delete(onTap);
}
