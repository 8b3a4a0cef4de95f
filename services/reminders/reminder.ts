import { z } from 'zod';
import type { FollowUp } from '@/domain/followUps/schema';
import { getFullName, type Person } from '@/domain/people/schema';

export const reminderSchema = z.object({
  followUpId: z.string(),
  eventId: z.string(),
  dueAt: z.string(),
  title: z.string(),
  body: z.string(),
});

export type Reminder = z.infer<typeof reminderSchema>;

export interface FollowUpWithPerson {
  followUp: FollowUp;
  person: Person | null | undefined;
}

/** The platform's local notifications, at most one per follow-up. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt when the platform no longer allows one. */
  requestPermission(): Promise<boolean>;
  listScheduled(): Promise<Reminder[]>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(followUpId: string): Promise<void>;
  /** Also dismisses the delivered reminders. */
  clearReminders(): Promise<void>;
}

export function buildReminder({ followUp: { id, eventId, dueAt, title }, person }: FollowUpWithPerson): Reminder {
  const body = person ? [getFullName(person), person.company].filter(Boolean).join(' · ') : '';
  return { followUpId: id, eventId, dueAt, title, body };
}
