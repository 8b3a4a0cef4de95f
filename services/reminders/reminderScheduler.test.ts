import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import * as followUpCommands from '@/domain/followUps/commands';
import { createFair, createLead, eventId } from '@/test/support/builders';
import { buildFollowUp, createFollowUp } from '@/test/support/followUps';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';
import { ReminderScheduler } from './reminderScheduler';

let server, admin, device, notifier, scheduler;

function createMemoryNotifier() {
  const remindersById = new Map();
  let isGranted = false;
  return {
    hasPermission: async () => isGranted,
    requestPermission: vi.fn(async () => (isGranted = true)),
    listScheduled: async () => [...remindersById.values()],
    scheduleReminder: async (reminder) => void remindersById.set(reminder.followUpId, reminder),
    cancelReminder: async (followUpId) => void remindersById.delete(followUpId),
    clearReminders: async () => remindersById.clear(),
  };
}

async function readStoredFollowUps(eventIds, assigneeId) {
  const slices = await Promise.all(eventIds.map((id) => device.ports.replica.readRecords(id, 'followUps', '', 100)));
  return slices
    .flat()
    .filter((followUp) => followUp.assigneeId === assigneeId && followUp.status === 'open')
    .map((followUp) => ({ followUp, person: null }));
}

async function updateAndListReminders() {
  await scheduler.updateReminders();
  return notifier.listScheduled();
}

/** Assigns a follow-up to the device's user and lets the device schedule its reminder. */
async function receiveFollowUp(fields = {}) {
  const followUp = await createFollowUp(admin, { assigneeId: DEV_USERS.staff.id, ...fields });
  await device.sync();
  await scheduler.updateReminders();
  return followUp;
}

async function joinOtherEvent() {
  const fair = await createFair(admin, ['staff']);
  await device.sync();
  return fair.eventId;
}

beforeEach(async () => {
  server = await startTestServer({ storeKind: 'memory' });
  admin = await server.signIn('admin');
  device = await openTestDevice(server, 'staff');
  notifier = createMemoryNotifier();
  scheduler = new ReminderScheduler({
    engine: device.engine,
    notifier,
    readStoredFollowUps,
    onPermissionChecked: vi.fn(),
  });
});
afterEach(() => server.stop());

it('schedules a reminder with the title and the person of the follow-up', async () => {
  const { id, dueAt, title } = await receiveFollowUp({ leadId: (await createLead(admin)).id });
  expect(await notifier.listScheduled()).toEqual([
    { followUpId: id, eventId, dueAt, title, body: 'Elif Aydın · Aydın Dental' },
  ]);
});

it('requests no permission for the follow-up of a colleague', async () => {
  await receiveFollowUp({ assigneeId: DEV_USERS.manager.id });
  expect(notifier.requestPermission).not.toHaveBeenCalled();
});

it('does not repeat a denied permission request', async () => {
  notifier.requestPermission.mockResolvedValue(false);
  await receiveFollowUp();
  await receiveFollowUp();
  expect(notifier.requestPermission).toHaveBeenCalledOnce();
});

it('cancels the reminder as soon as the completion is queued', async () => {
  const { id } = await receiveFollowUp();
  await device.submit(followUpCommands.completeFollowUp, { id });
  expect(await updateAndListReminders()).toEqual([]);
});

it('cancels the reminder of a reassigned follow-up', async () => {
  const { id } = await receiveFollowUp();
  await admin.update(`/followups/${id}`, { assigneeId: DEV_USERS.manager.id });
  await device.sync();
  expect(await updateAndListReminders()).toEqual([]);
});

it('keeps a reminder after a switch to another event', async () => {
  const { id } = await receiveFollowUp();
  await device.engine.confirmed.selectEvent(await joinOtherEvent());
  expect(await updateAndListReminders()).toMatchObject([{ followUpId: id }]);
});

it('keeps the reminder of an unsent follow-up after a switch to another event', async () => {
  const otherEventId = await joinOtherEvent();
  const { recordId } = await device.submit(followUpCommands.createFollowUp, buildFollowUp({ id: randomUUID() }));
  await scheduler.updateReminders();
  await device.engine.confirmed.selectEvent(otherEventId);
  expect(await updateAndListReminders()).toMatchObject([{ followUpId: recordId }]);
});

it('does not restore the reminder of an unsent completion after a switch to another event', async () => {
  const otherEventId = await joinOtherEvent();
  const { id } = await receiveFollowUp();
  await device.submit(followUpCommands.completeFollowUp, { id });
  await scheduler.updateReminders();
  await device.engine.confirmed.selectEvent(otherEventId);
  expect(await updateAndListReminders()).toEqual([]);
});

it('cancels nothing while the event is still loading', async () => {
  const { id } = await receiveFollowUp();
  device.ports.replica.readRecords = () => new Promise(() => undefined);
  void device.engine.confirmed.selectEvent(eventId);
  expect(await updateAndListReminders()).toMatchObject([{ followUpId: id }]);
});

it('has no reminders after it is closed, even if an update follows', async () => {
  await receiveFollowUp();
  await scheduler.close();
  expect(await updateAndListReminders()).toEqual([]);
});
