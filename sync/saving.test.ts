import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createFollowUp } from '@/domain/followUps/commands';
import { createLead } from '@/domain/leads/commands';
import { createPerson as createPersonCommand, updatePerson } from '@/domain/people/commands';
import { buildConversation, buildPerson, createPerson, eventId } from '@/test/support/builders';
import { it, listServerNotes, submitConversation } from '@/test/support/deviceTest';
import { buildFollowUp } from '@/test/support/followUps';

it('shows a queued write as pending after a restart', async ({ device }) => {
  const { recordId } = await submitConversation(device);
  await device.restart();
  expect(device.engine.records.getSyncState('conversations', recordId)).toBe('pending');
});

it('shows one person after a restart when a pending capture joins a known one', async ({ manager, device }) => {
  const { id, email } = await createPerson(manager);
  await device.sync();
  await device.submit(createPersonCommand, buildPerson({ id: randomUUID(), eventId, email }));
  await device.restart();
  expect(device.engine.records.find('people')).toMatchObject([{ id }]);
});

it('shows nothing when the disk refuses the write', async ({ device }) => {
  device.ports.storage.write = () => Promise.reject(new Error('Disk full'));
  await expect(submitConversation(device)).rejects.toThrow('Disk full');
  expect(device.engine.records.find('conversations')).toEqual([]);
});

it('does not overwrite a stored write that it cannot read', async ({ device }) => {
  await device.ports.storage.write('queue/1', '{"formatVersion":99}');
  await device.restart();
  await submitConversation(device);
  await device.restart();
  expect(device.engine.queue.unreadableEntries).toEqual(['{"formatVersion":99}']);
});

it('keeps a pending edit on top of a refresh', async ({ manager, device }) => {
  const { id } = await createPerson(manager);
  await device.sync();
  await device.submit(updatePerson, { id, jobTitle: 'Owner' });
  await manager.update(`/people/${id}`, { company: 'New Clinic' });
  await device.engine.pullChanges();
  expect(device.engine.records.get('people', id)).toMatchObject({ jobTitle: 'Owner', company: 'New Clinic' });
});

it('keeps a pending follow-up when a refresh shows that its pending lead is a second one', async ({
  manager,
  device,
}) => {
  const { id: personId } = await createPerson(manager);
  await device.sync();
  const { recordId: leadId } = await device.submit(createLead, { id: randomUUID(), eventId, personId });
  const { recordId } = await device.submit(createFollowUp, buildFollowUp({ id: randomUUID(), leadId }));
  const existingLead = await manager.create('/leads', { eventId, personId });
  await device.engine.pullChanges();
  await device.restart();
  expect(device.engine.records.get('followUps', recordId)).toMatchObject({ leadId: existingLead.id });
});

it('sends a write that was stored in format version 1', async ({ manager, device }) => {
  const input = buildConversation({
    id: randomUUID(),
    person: buildPerson({ id: randomUUID() }),
    generalNote: 'old',
  });
  const storedWrite = {
    formatVersion: 1,
    id: randomUUID(),
    sequence: 1,
    command: 'createConversation',
    input,
    eventId,
    recordId: input.id,
    createdIds: [input.id],
    subject: '',
    draft: null,
    queuedAt: Date.now(),
    mediaIds: [],
    isUploaded: true,
    isRecovering: false,
    problem: null,
  };
  await device.ports.storage.write('queue/1', JSON.stringify(storedWrite));
  await device.restart();
  await device.sync();
  expect(await listServerNotes(manager)).toEqual(['old']);
});

it('restores the confirmed record when a write is discarded', async ({ manager, device }) => {
  const person = await createPerson(manager);
  await device.sync();
  const write = await device.submit(updatePerson, { id: person.id, jobTitle: 'Owner' });
  await device.engine.discardWrite(write.id);
  expect(device.engine.records.get('people', person.id)).toEqual(person);
});
