import { expect, it, onTestFinished } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { removeEventMember } from '@/domain/events/commands';
import { commitChanges } from '@/server/feed/commit';
import { findById } from '@/server/store/reads';
import { createPerson, eventId } from '@/test/support/builders';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

it("keeps the records of an event while the user's removal from it is only queued", async () => {
  const server = await startTestServer({ storeKind: 'memory' });
  onTestFinished(() => server.stop());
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
