import { randomUUID } from 'node:crypto';
import { it as baseIt } from 'vitest';
import { createConversation } from '@/domain/conversations/commands';
import { buildConversation, buildPerson, eventId } from './builders';
import { openTestDevice } from './testDevice';
import { startTestServer } from './testServer';

/** Gives each test its own `server`, the API client of a `manager`, and the `device` of a staff member. */
export const it = baseIt
  .extend('server', async ({ onTestFinished }) => {
    const server = await startTestServer({ storeKind: 'memory' });
    onTestFinished(() => server.stop());
    return server;
  })
  .extend('manager', ({ server }) => server.signIn('manager'))
  .extend('device', ({ server }) => openTestDevice(server, 'staff'));

export function submitConversation(device, generalNote = '') {
  const person = buildPerson({ id: randomUUID() });
  return device.submit(createConversation, buildConversation({ id: randomUUID(), person, generalNote }));
}

export async function listServerNotes(client) {
  return (await client.list('/conversations', { eventId })).map(({ generalNote }) => generalNote).sort();
}
