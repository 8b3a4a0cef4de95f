import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { createStand, removeEventMember } from '@/domain/events/commands';
import { commitChanges } from '@/server/feed/commit';
import { findById } from '@/server/store/reads';
import { createFair, createPerson, eventId } from '@/test/support/builders';
import { it, submitConversation } from '@/test/support/deviceTest';
import { openTestDevice } from '@/test/support/testDevice';

it('drops the records of an event that the user was removed from', async ({ server, manager, device }) => {
  await createPerson(manager);
  await device.sync();
  await (await server.signIn('admin')).update(`/events/${eventId}`, { memberIds: [] });
  await device.sync();
  const { records } = device.engine;
  expect([records.find('people'), records.find('stands'), device.ports.replica.rowsByScope.has(eventId)]).toEqual([
    [],
    [],
    false,
  ]);
});

it('drops a record that the user wrote and lost access to before the feed was read again', async ({
  server,
  device,
}) => {
  const admin = await server.signIn('admin');
  const otherFair = await createFair(admin, []);
  await admin.update(`/users/${DEV_USERS.staff.id}`, { role: 'admin' });
  await device.sync();
  await device.engine.confirmed.restartFeeds();
  const { recordId } = await device.submit(createStand, {
    id: randomUUID(),
    eventId: otherFair.eventId,
    name: 'A-1',
  });
  await device.engine.sendWrites();
  await admin.update(`/users/${DEV_USERS.staff.id}`, { role: 'staff' });
  await device.sync();
  expect(device.engine.records.get('stands', recordId)).toBeUndefined();
});

it('stores no answer for an event that an administrator has left', async ({ server }) => {
  const adminDevice = await openTestDevice(server, 'manager');
  await submitConversation(adminDevice);
  const admin = await server.signIn('admin');
  await admin.update(`/users/${DEV_USERS.manager.id}`, { role: 'admin' });
  await admin.update(`/events/${eventId}`, { memberIds: [] });
  await adminDevice.sync();
  expect([adminDevice.listWrites(), adminDevice.ports.replica.rowsByScope.has(eventId)]).toEqual([[], false]);
});

it('reports a feed that keeps failing while the API is healthy', async ({ device }) => {
  device.network = (request, forward) => (request.path === '/changes' ? { status: 200, body: {} } : forward(request));
  await device.sync(3);
  expect(device.engine.isPullFailing.get()).toBe(true);
});

it('does not notify readers when a poll finds nothing', async ({ device }) => {
  const changedCollections = device.engine.records.changedCollections.get();
  await device.sync();
  expect(device.engine.records.changedCollections.get()).toBe(changedCollections);
});

it("keeps the records of an event while the user's removal from it is only queued", async ({ server }) => {
  const event = await findById(server.store, 'events', eventId);
  // An administrator keeps the events that they created, so this one gets another creator.
  await commitChanges(server.store, (changes) =>
    changes.put('events', { ...event, createdBy: DEV_USERS.manager.id, memberIds: [DEV_USERS.admin.id] }),
  );
  const person = await createPerson(await server.signIn('admin'));
  const device = await openTestDevice(server, 'admin');

  await device.submit(removeEventMember, { id: eventId, userId: DEV_USERS.admin.id });
  await device.engine.pullChanges();

  expect(device.engine.records.get('people', person.id)).toBeDefined();
});
