import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createConversation } from '@/domain/conversations/commands';
import { buildPerson, createPerson, eventId, standId } from '@/test/support/builders';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

/** Returns a device that has missed three people and reads its feeds in pages of one change. */
async function openOutdatedDevice() {
  const server = await startTestServer({ storeKind: 'memory' });
  onTestFinished(() => server.stop());
  const device = await openTestDevice(server, 'staff');
  const manager = await server.signIn('manager');
  const people = [];
  for (const lastName of ['Adler', 'Berg', 'Celik'])
    people.push(await createPerson(manager, buildPerson({ lastName })));
  const requestedCursors = [];
  device.network = (request, forward) => {
    if (request.query?.scope === eventId) requestedCursors.push(request.query.cursor);
    return forward({ ...request, query: { ...request.query, limit: '1' } });
  };
  const listStoredPeople = () => people.filter(({ id }) => device.engine.records.get('people', id));
  return { device, people, requestedCursors, listStoredPeople };
}

it('requests the next page before the previous one is stored', async () => {
  const { device, requestedCursors } = await openOutdatedDevice();
  const { updateScope } = device.ports.replica;
  const requestCountsAtStore = [];
  device.ports.replica.updateScope = async (scope, update) => {
    await updateScope(scope, update);
    if (scope === eventId) requestCountsAtStore.push(requestedCursors.length);
  };
  await device.engine.pullChanges();
  expect(requestCountsAtStore[0]).toBe(2);
});

it('does not skip a page that could not be stored', async () => {
  const { device, people, listStoredPeople } = await openOutdatedDevice();
  const { updateScope } = device.ports.replica;
  device.ports.replica.updateScope = (scope, update) => {
    if (scope !== eventId) return updateScope(scope, update);
    device.ports.replica.updateScope = updateScope;
    return Promise.reject(new Error('Disk full'));
  };
  await expect(device.engine.pullChanges()).rejects.toThrow('Disk full');
  await device.engine.pullChanges();
  expect(listStoredPeople()).toEqual(people);
});

it('keeps showing a write whose answer was lost while the feed has delivered only a part of it', async () => {
  const { device } = await openOutdatedDevice();
  await device.sync();
  const [id, personId] = [randomUUID(), randomUUID()];
  const person = buildPerson({ id: personId, lastName: 'Demir' });
  await device.submit(createConversation, { id, eventId, standId, type: 'sales', person });
  const { records } = device.engine;
  const forwardInPages = device.network;
  device.network = async (request, forward) => {
    const response = await forwardInPages(request, forward);
    return request.method === 'POST' || response.body.changes?.[0]?.id === id ? null : response;
  };

  await device.engine.sendWrites();
  await device.engine.pullChanges();

  expect(records.getSyncState('people', personId)).toBe('synced');
  expect(records.get('conversations', id)).toMatchObject({ personId, version: 0 });
});
