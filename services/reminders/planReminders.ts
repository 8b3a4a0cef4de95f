import type { Reminder } from './reminder';

/** iOS keeps at most this many scheduled notifications of an app. */
export const MAX_REMINDER_COUNT = 64;

interface ReminderPlan {
  /** Apply these first: an edited reminder appears in both lists. */
  toCancel: Reminder[];
  toSchedule: Reminder[];
}

function getContentKey({ followUpId, dueAt, title, body }: Reminder): string {
  return [followUpId, dueAt, title, body].join('\n');
}

/** The id breaks ties, so that the same reminders are chosen whatever the order of the candidates. */
function compareReminders(left: Reminder, right: Reminder): number {
  if (left.dueAt === right.dueAt) return left.followUpId < right.followUpId ? -1 : 1;
  return left.dueAt < right.dueAt ? -1 : 1;
}

/** Returns the changes that turn `scheduled` into the earliest `candidates` that are due after `now`. */
export function planReminders(candidates: Reminder[], scheduled: Reminder[], now: string): ReminderPlan {
  const scheduledKeys = new Set(scheduled.map(getContentKey));
  const isScheduled = (reminder: Reminder) => scheduledKeys.has(getContentKey(reminder));
  const expected = candidates
    // Android may deliver an alarm late, so a scheduled reminder is kept past its due time.
    .filter((reminder) => reminder.dueAt > now || isScheduled(reminder))
    .sort(compareReminders)
    .slice(0, MAX_REMINDER_COUNT);
  const expectedKeys = new Set(expected.map(getContentKey));
  return {
    toCancel: scheduled.filter((reminder) => !expectedKeys.has(getContentKey(reminder))),
    toSchedule: expected.filter((reminder) => !isScheduled(reminder)),
  };
}
