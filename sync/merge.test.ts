import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createConversation } from '@/domain/conversations/commands';
import { createFollowUp } from '@/domain/followUps/commands';
import { moveLeadStage } from '@/domain/leads/commands';
import { updatePerson } from '@/domain/people/commands';
import { saveQuotation } from '@/domain/quotations/commands';
import { buildConversation, buildPerson, createFair, createLead, createPerson } from '@/test/support/builders';
import { buildFollowUp } from '@/test/support/followUps';
import { buildQuotation } from '@/test/support/quotations';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

let server;
let admin;
let device;
let keptLead;
let mergedLead;

beforeEach(async () => {
  server = await startTestServer({ storeKind: 'memory' });
  admin = await server.signIn('admin');
  keptLead = await createLead(admin);
  server.clock.offsetMs = 1000;
  mergedLead = await createLead(admin);
  device = await openTestDevice(server, 'manager');
});
afterEach(() => server.stop());

const mergeIntoKeptPerson = (duplicateId) => admin.create(`/people/${keptLead.personId}/merge`, { duplicateId });

/** Queues a write, merges on the server before it is sent, and returns the resulting records of its collection. */
async function submitBeforeMerge(command, input) {
  await device.submit(command, input);
  await mergeIntoKeptPerson(mergedLead.personId);
  await device.sync(2);
  expect(device.listWrites()).toEqual([]);
  return device.engine.records.find(command.collection);
}

it('applies a queued correction to the kept person', async () => {
  const people = await submitBeforeMerge(updatePerson, { id: mergedLead.personId, jobTitle: 'Owner' });
  expect(people).toMatchObject([{ id: keptLead.personId, jobTitle: 'Owner' }]);
});

it('gives a queued conversation to the kept person', async () => {
  const input = buildConversation({ id: randomUUID(), personId: mergedLead.personId, person: undefined });
  expect(await submitBeforeMerge(createConversation, input)).toMatchObject([{ personId: keptLead.personId }]);
});

it('applies a queued stage move to the kept lead', async () => {
  const leads = await submitBeforeMerge(moveLeadStage, { id: mergedLead.id, stage: 'won', moveId: randomUUID() });
  expect(leads).toMatchObject([{ id: keptLead.id, stage: 'won' }]);
});

it('shows a pending follow-up while the device lacks the person that its lead was merged into', async () => {
  const followUp = buildFollowUp({ id: randomUUID(), leadId: mergedLead.id });
  await device.submit(moveLeadStage, { id: mergedLead.id, stage: 'won', moveId: randomUUID() });
  await device.submit(createFollowUp, followUp);
  const newPerson = await createPerson(admin);
  await admin.create(`/people/${newPerson.id}/merge`, { duplicateId: mergedLead.personId });
  device.network = (request, forward) => (request.path === '/followups' ? null : forward(request));
  await device.engine.sendWrites();
  await device.restart();
  expect(device.engine.records.get('followUps', followUp.id)).toMatchObject({ personId: newPerson.id });
});

it('shows a pending conversation when the repeated creation of its person is answered after a merge', async () => {
  const person = { ...buildPerson(), id: randomUUID() };
  const input = buildConversation({ id: randomUUID(), personId: person.id, person: undefined });
  await device.submit(createConversation, buildConversation({ id: randomUUID(), person }));
  await device.submit(createConversation, input);
  device.network = (request, forward) => forward(request).then(() => null);
  await device.engine.sendWrites();
  const newPerson = await createPerson(admin);
  await admin.create(`/people/${newPerson.id}/merge`, { duplicateId: person.id });

  device.network = (request, forward) => (request.body?.id === input.id ? null : forward(request));
  await device.restart();
  await device.engine.sendWrites();
  await device.restart();

  expect(device.engine.records.get('conversations', input.id)).toMatchObject({ personId: newPerson.id });
});

it('gives a queued follow-up to the kept lead', async () => {
  const input = buildFollowUp({ id: randomUUID(), leadId: mergedLead.id });
  expect(await submitBeforeMerge(createFollowUp, input)).toMatchObject([{ leadId: keptLead.id }]);
});

it('gives a queued quotation to the kept person', async () => {
  const input = buildQuotation({ personId: mergedLead.personId, editId: randomUUID() });
  expect(await submitBeforeMerge(saveQuotation, input)).toMatchObject([{ personId: keptLead.personId }]);
});

it('replaces the duplicate on a device that had never seen the kept person', async () => {
  const { eventId } = await createFair(admin, ['newcomer']);
  const duplicate = await createPerson(admin, { eventId });
  const otherDevice = await openTestDevice(server, 'newcomer', eventId);
  await mergeIntoKeptPerson(duplicate.id);
  await otherDevice.sync();
  expect(otherDevice.engine.records.find('people')).toMatchObject([{ id: keptLead.personId }]);
});
