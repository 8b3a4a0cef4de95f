import { beforeEach, expect, it, vi } from 'vitest';
import { createNotifier, subscribeToReminderTaps } from './notifications';

const platformState = vi.hoisted(() => ({ requests: [], channelIds: [], lastResponse: null }));

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
// A stand-in written from the library's types. It checks this module, not the native behavior.
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: async (channelId) => platformState.channelIds.push(channelId),
  scheduleNotificationAsync: async (request) => platformState.requests.push(request),
  getAllScheduledNotificationsAsync: async () => platformState.requests,
  getLastNotificationResponse: () => platformState.lastResponse,
  clearLastNotificationResponse: () => (platformState.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: vi.fn() }),
}));

const REMINDER = { followUpId: 'id', eventId: 'event', dueAt: '2027-03-17T21:30:00.000Z', title: 'Call', body: '' };
const notifier = createNotifier('Follow-ups');

beforeEach(() => {
  Object.assign(platformState, { requests: [], channelIds: [], lastResponse: null });
});

it('schedules a notification for the due time on an existing channel', async () => {
  await notifier.scheduleReminder(REMINDER);
  expect(platformState.requests).toMatchObject([
    {
      identifier: REMINDER.followUpId,
      trigger: { date: new Date(REMINDER.dueAt), channelId: platformState.channelIds[0] },
    },
  ]);
});

it('reads a scheduled reminder back unchanged', async () => {
  await notifier.scheduleReminder(REMINDER);
  expect(await notifier.listScheduled()).toEqual([REMINDER]);
});

it('reports the tap that launched the app only once', () => {
  platformState.lastResponse = { notification: { request: { content: { data: REMINDER } } } };
  const handleTap = vi.fn();
  subscribeToReminderTaps(handleTap);
  subscribeToReminderTaps(handleTap);
  expect(handleTap).toHaveBeenCalledExactlyOnceWith(REMINDER);
});
