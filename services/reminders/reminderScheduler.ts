import { countLeadingMatches } from '@/domain/records/binarySearch';
import { matchFields } from '@/domain/records/query';
import type { SyncEngine } from '@/sync/engine';
import { createSingleFlight } from '@/sync/singleFlight';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';
import { buildReminder, type FollowUpWithPerson, type Notifier, type Reminder } from './reminder';

interface ReminderPorts {
  engine: SyncEngine;
  notifier: Notifier;
  /** Reads the open follow-ups of `assigneeId` from the replica. */
  readStoredFollowUps: (eventIds: string[], assigneeId: string) => Promise<FollowUpWithPerson[]>;
  onPermissionChecked: (isGranted: boolean) => void;
}

/** Schedules a reminder for each of the user's open follow-ups, in every event on the device. */
export class ReminderScheduler {
  private isClosed = false;
  private hasRequestedPermission = false;

  readonly updateReminders = createSingleFlight(() => this.applyPlan());

  constructor(private readonly ports: ReminderPorts) {}

  /** Removes every reminder, after any update that is still running. */
  async close(): Promise<void> {
    this.isClosed = true;
    try {
      await this.updateReminders();
    } finally {
      await this.ports.notifier.clearReminders();
    }
  }

  private async applyPlan(): Promise<void> {
    const { engine, notifier } = this.ports;
    const scheduled = await notifier.listScheduled();
    if (this.isClosed) return;
    // A partly loaded event would lose the reminders of the follow-ups that are not in memory yet.
    if (!engine.confirmed.isLoaded.get()) return;
    const now = new Date().toISOString();
    const candidates = [
      ...this.listSelectedEventReminders(scheduled, now),
      ...(await this.listOtherEventReminders(scheduled)),
    ];
    const { toCancel, toSchedule } = planReminders(candidates, scheduled, now);

    await Promise.all(toCancel.map(({ followUpId }) => notifier.cancelReminder(followUpId)));
    if (toSchedule.length === 0 || !(await this.ensurePermission())) return;
    await Promise.all(toSchedule.map((reminder) => notifier.scheduleReminder(reminder)));
  }

  /** Runs after every change of a record, so it leaves out the follow-ups that cannot be among the next reminders. */
  private listSelectedEventReminders(scheduled: Reminder[], now: string): Reminder[] {
    const { records } = this.ports.engine;
    const followUps = records.find('followUps', {
      where: matchFields({ status: 'open', assigneeId: records.getActor().id }),
      orderBy: { field: 'dueAt', direction: 'asc' },
    });
    const overdueCount = countLeadingMatches(followUps, ({ dueAt }) => dueAt <= now);
    const scheduledIds = new Set(scheduled.map(({ followUpId }) => followUpId));
    return followUps
      .slice(0, overdueCount + MAX_REMINDER_COUNT)
      .filter(({ id }, index) => index >= overdueCount || scheduledIds.has(id))
      .map((followUp) =>
        buildReminder({ followUp, person: followUp.personId ? records.get('people', followUp.personId) : null }),
      );
  }

  /** The replica lacks the effect of queued writes, so a follow-up that has one keeps the reminder that it has. */
  private async listOtherEventReminders(scheduled: Reminder[]): Promise<Reminder[]> {
    const { records, queue } = this.ports.engine;
    const actor = records.getActor();
    const eventIds = actor.eventIds.filter((eventId) => eventId !== records.eventId);
    if (eventIds.length === 0) return [];
    const pendingIds = new Set(queue.writes.get().map((write) => write.recordId));
    const storedReminders = (await this.ports.readStoredFollowUps(eventIds, actor.id)).map(buildReminder);
    return [
      ...storedReminders.filter(({ followUpId }) => !pendingIds.has(followUpId)),
      ...scheduled.filter(({ followUpId, eventId }) => pendingIds.has(followUpId) && eventIds.includes(eventId)),
    ];
  }

  private async ensurePermission(): Promise<boolean> {
    const { notifier, onPermissionChecked } = this.ports;
    let isGranted = await notifier.hasPermission();
    if (!isGranted && !this.hasRequestedPermission) {
      this.hasRequestedPermission = true;
      isGranted = await notifier.requestPermission();
    }
    onPermissionChecked(isGranted);
    return isGranted;
  }
}
