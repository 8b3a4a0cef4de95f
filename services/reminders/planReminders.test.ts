import { expect, it } from 'vitest';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';

const NOW = '2027-03-16T12:00:00.000Z';
const NO_CHANGES = { toCancel: [], toSchedule: [] };

function createReminder(dueInMinutes, fields = {}) {
  const dueAt = new Date(Date.parse(NOW) + dueInMinutes * 60_000).toISOString();
  return { followUpId: `id-${dueInMinutes}`, eventId: 'event', dueAt, title: 'Call', body: '', ...fields };
}

const createReminders = (count) => Array.from({ length: count }, (_item, index) => createReminder(10 + index));

it('schedules only the reminders that are still to come', () => {
  expect(planReminders([createReminder(-1), createReminder(1)], [], NOW).toSchedule).toEqual([createReminder(1)]);
});

it('keeps an unchanged reminder', () => {
  expect(planReminders([createReminder(1)], [createReminder(1)], NOW)).toEqual(NO_CHANGES);
});

it('keeps a scheduled reminder whose delivery is late', () => {
  expect(planReminders([createReminder(-1)], [createReminder(-1)], NOW)).toEqual(NO_CHANGES);
});

it('cancels a reminder that is no longer a candidate', () => {
  expect(planReminders([], [createReminder(1)], NOW).toCancel).toEqual([createReminder(1)]);
});

it.each([{ title: 'Write' }, { body: 'Elif Aydın' }, { dueAt: '2027-04-01T08:00:00.000Z' }])(
  'replaces a reminder after the edit %j',
  (patch) => {
    const edited = createReminder(1, patch);
    expect(planReminders([edited], [createReminder(1)], NOW)).toEqual({
      toCancel: [createReminder(1)],
      toSchedule: [edited],
    });
  },
);

it('schedules the 64 earliest of more candidates', () => {
  expect(planReminders(createReminders(100).reverse(), [], NOW).toSchedule).toEqual(createReminders(64));
});

it('cancels the latest reminder for an earlier one at the limit', () => {
  const scheduled = createReminders(MAX_REMINDER_COUNT);
  expect(planReminders([...scheduled, createReminder(1)], scheduled, NOW)).toEqual({
    toCancel: [scheduled.at(-1)],
    toSchedule: [createReminder(1)],
  });
});

it('chooses the same reminders of one due time in any order', () => {
  const candidates = createReminders(100).map(({ followUpId }) => createReminder(1, { followUpId }));
  const { toSchedule } = planReminders(candidates, [], NOW);
  expect(planReminders(candidates.toReversed(), toSchedule, NOW)).toEqual(NO_CHANGES);
});
