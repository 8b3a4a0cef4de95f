import { DEV_USERS } from '@/dev/accounts';
import { createConversation, createFair, createLead, eventId } from '../support/builders';
import { createCompletedFollowUp, createFollowUp, getTimeFromNow, HOUR_MS } from '../support/followUps';
import { expect, test } from './support/fixtures';

const openSegment = (device, name) => device.tap(device.getByRole('radio', name));

/** Runs in the page. Headless Chromium displays no notifications, so this records them instead. */
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class {
    static get permission() {
      window.wasPermissionRead = true;
      return 'granted';
    }
    constructor(title, { body }) {
      window.shownNotifications.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

test('acceptance check 10: a completed follow-up opens with all fields read-only', async ({ openDevice, server }) => {
  await createCompletedFollowUp(await server.signIn('staff'), { note: 'Dealer prices' });
  const device = await openDevice('staff');
  await device.openTab('Follow-ups');
  await openSegment(device, 'Completed 1');
  await device.tap(/^Send the price list/);

  await expect(device.getByRole('heading', 'Send the price list')).toBeVisible();
  await expect(device.getByRole('group', 'Due')).toBeVisible();
  await expect(device.getByRole('group', 'Assignee')).toContainText('Deniz Kaya');
  await expect(device.getByRole('group', 'Note')).toContainText('Dealer prices');
  await expect(device.getByRole('textbox')).toHaveCount(0);
  await expect(device.getButton(/Edit|Save|Complete|Reopen/)).toHaveCount(0);
});

test('a follow-up for tomorrow is saved within three taps of a conversation', async ({ openDevice, server }) => {
  await createConversation(await server.signIn('staff'));
  const device = await openDevice('staff');
  await device.getRows('conversation-row').click();

  await device.tap('Create follow-up');
  await device.tap('Save');

  await expect(device.getButton(/^Get in touch/)).toContainText('Due: Tomorrow, 10:00');
  expect(device.tapCount).toBeLessThanOrEqual(3);
});

test('a follow-up made in Berlin for 00:30 in Istanbul turns overdue in both at that instant', async ({
  openDevice,
  server,
}) => {
  const dueDate = `${new Date().getFullYear() + 1}-01-15`;
  const dueAt = `${dueDate}T21:30:00.000Z`;
  const devices = await Promise.all([openDevice('staff'), openDevice('staff', { timezoneId: 'Europe/Istanbul' })]);
  const [berlin, istanbul] = devices;
  for (const device of devices) {
    await device.page.clock.setFixedTime(Date.parse(dueAt) - 1000);
    await device.openTab('Follow-ups');
  }
  await berlin.tap('New follow-up');
  await berlin.fillFields({ Title: 'Night call', Date: dueDate, Time: '22:30' });
  await berlin.tap('Save');

  await expect(berlin.getRows('follow-up-row')).toHaveText([/Night call22:30$/]);
  await expect(istanbul.getRows('follow-up-row')).toHaveText([/Night call00:30$/]);
  expect(await (await server.signIn('staff')).list('/followups', { eventId })).toMatchObject([{ dueAt }]);

  for (const device of devices) {
    await openSegment(device, 'Overdue 0');
    await device.page.clock.setFixedTime(Date.parse(dueAt) + 1000);
    await expect(device.getRows('follow-up-row')).toHaveText([/Night call.*Overdue/]);
    await expect(device.getByRole('tab', /^Follow-ups.*1 overdue/)).toBeVisible();
  }
});

test('two completions that are undone together never reach the server', async ({ openDevice, server }) => {
  const client = await server.signIn('staff');
  for (const title of ['Mistake', 'Second mistake', 'Finished']) await createFollowUp(client, { title });
  const device = await openDevice('staff');
  await device.openTab('Follow-ups');

  await device.tap('Complete: Mistake');
  await device.tap('Complete: Second mistake');
  await expect(device.getText('2 follow-ups completed')).toBeVisible();
  await device.tap('Undo all');
  await device.getButton('Complete: Mistake').waitFor();
  await device.tap('Complete: Finished');

  await expect
    .poll(() => client.list('/followups', { eventId, status: 'completed' }))
    .toMatchObject([{ title: 'Finished' }]);
});

test('a manager reopens and reassigns more follow-ups than one page holds', async ({ openDevice, server }) => {
  const client = await server.signIn('staff');
  for (const title of ['First', 'Second']) await createCompletedFollowUp(client, { title });
  await Promise.all(Array.from({ length: 49 }, () => createFollowUp(client)));
  const device = await openDevice('manager');
  await device.openTab('Follow-ups');

  for (const [segment, action] of [
    ['Completed 2', 'Reopen (2)'],
    ['Open 51', 'Reassign (51)'],
  ]) {
    await openSegment(device, segment);
    await device.tap('Select');
    await device.tap(device.getByRole('checkbox', 'All'));
    await device.tap(action);
  }
  await device.tap(device.getByRole('radio', 'Arda Yalçın'));

  const query = { eventId, status: 'open', assigneeId: DEV_USERS.admin.id, page: 2 };
  await expect.poll(() => client.list('/followups', query)).toHaveLength(1);
});

test('the reminder of an event that is not selected opens its follow-up', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  const { page } = device;
  await device.goOffline();
  const fair = await createFair(await server.signIn('admin'), ['staff']);
  const client = await server.signIn('staff');
  const { id: leadId } = await createLead(client, fair);
  await createFollowUp(client, { eventId: fair.eventId, leadId, dueAt: getTimeFromNow(HOUR_MS) });
  await page.addInitScript(recordNotifications);
  await page.clock.install();
  await page.reload();
  await device.goOnline();
  // The app reads the permission only when it has a reminder to schedule.
  await expect.poll(() => page.evaluate(() => window.wasPermissionRead)).toBe(true);

  await page.clock.fastForward(HOUR_MS);
  const readBodies = () => page.evaluate(() => window.shownNotifications.map(({ body }) => body));
  await expect.poll(readBodies).toEqual(['Elif Aydın · Aydın Dental']);
  await page.evaluate(() => window.shownNotifications[0].onclick());

  await expect(device.getByRole('heading', 'Send the price list')).toBeVisible();
});
