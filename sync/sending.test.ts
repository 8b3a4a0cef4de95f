import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createConversation, updateConversation } from '@/domain/conversations/commands';
import { createFollowUp } from '@/domain/followUps/commands';
import { createLead } from '@/domain/leads/commands';
import { createPerson as createPersonCommand, updatePerson } from '@/domain/people/commands';
import { buildConversation, buildPerson, createPerson, eventId } from '@/test/support/builders';
import { it, listServerNotes, submitConversation } from '@/test/support/deviceTest';
import { buildEditDraft, FORBIDDEN_RESPONSE } from '@/test/support/testDevice';

function answerNoteWith(device, generalNote, response) {
  device.network = (request, forward) => (request.body?.generalNote === generalNote ? response : forward(request));
}

it('writes once when a response is lost', async ({ manager, device }) => {
  await submitConversation(device, 'once');
  device.network = (request, forward) =>
    forward(request).then((response) => (request.method === 'GET' ? response : null));
  await device.sync();
  device.goOnline();
  await device.sync();
  expect([await listServerNotes(manager), device.listWrites()]).toEqual([['once'], []]);
});

it.for([200, 401, 403])('keeps a write pending behind a login page with status %i', async (status, { device }) => {
  await submitConversation(device);
  device.network = () => ({ status, body: '<html>Log in</html>' });
  await device.engine.sendWrites();
  await device.sync(6);
  expect([device.engine.connection.state.get(), device.listWrites()]).toMatchObject(['offline', [{ problem: null }]]);
});

it('sets a write aside after five failures of a healthy server', async ({ manager, device }) => {
  await submitConversation(device, 'failing');
  await submitConversation(device, 'next');
  answerNoteWith(device, 'failing', { status: 500, body: '' });
  await device.sync(4);
  expect(await listServerNotes(manager)).toEqual([]);
  await device.sync();
  expect([await listServerNotes(manager), device.listWrites()]).toMatchObject([
    ['next'],
    [{ problem: { code: 'repeated_failure' } }],
  ]);
});

it('retries a write that was set aside once the feed shows that it arrived', async ({ manager, device }) => {
  await submitConversation(device, 'arrived');
  device.network = (request, forward) =>
    forward(request).then((response) => (request.path === '/health' ? response : null));
  await device.sync(5);
  device.goOnline();
  await device.sync();
  expect([await listServerNotes(manager), device.listWrites()]).toEqual([['arrived'], []]);
});

it('never sets a throttled write aside', async ({ device }) => {
  await submitConversation(device, 'throttled');
  answerNoteWith(device, 'throttled', { status: 429, body: 'Too Many Requests' });
  await device.sync(8);
  expect(device.listWrites()).toMatchObject([{ problem: null }]);
});

it('holds back only the writes that depend on a refused one', async ({ manager, device }) => {
  const refused = await submitConversation(device, 'refused');
  await device.submit(updateConversation, { id: refused.recordId, type: 'other' });
  await submitConversation(device, 'independent');
  answerNoteWith(device, 'refused', FORBIDDEN_RESPONSE);
  await device.sync();
  expect([await listServerNotes(manager), device.listWrites()]).toMatchObject([
    ['independent'],
    [{ problem: FORBIDDEN_RESPONSE.body }, { problem: null }],
  ]);
});

it('discards the dependents of a discarded write', async ({ device }) => {
  const first = await submitConversation(device);
  await device.submit(updateConversation, { id: first.recordId, type: 'other' });
  const independent = await submitConversation(device);
  await device.engine.discardWrite(first.id);
  expect(device.listWrites()).toEqual([independent]);
});

it('lists a held write until its hold ends', async ({ device }) => {
  await submitConversation(device);
  const person = buildPerson({ id: randomUUID(), eventId });
  const { id } = await device.submit(createPersonCommand, person, { holdMs: 5000 });
  expect(device.engine.listHeldWrites()).toMatchObject([{ write: { id }, remainingMs: 5000 }]);
  device.goOffline();
  await device.sync();
  expect(device.engine.listHeldWrites()).toEqual([]);
});

it('does not undo a write whose response was lost', async ({ device }) => {
  const write = await submitConversation(device);
  device.network = (request, forward) => forward(request).then(() => null);
  await device.engine.sendWrites();
  expect(await device.engine.discardWrite(write.id)).toBe(false);
});

it('replaces a write that was retried while its form was open', async ({ manager, device }) => {
  const original = await submitConversation(device, 'refused');
  answerNoteWith(device, 'refused', FORBIDDEN_RESPONSE);
  await device.sync();
  await device.engine.retryWrite(original.id);
  await device.submit(
    createConversation,
    { ...original.input, generalNote: 'edited' },
    { draft: buildEditDraft(original.id) },
  );
  await device.sync();
  expect([await listServerNotes(manager), device.listWrites()]).toEqual([['edited'], []]);
});

it('holds back a write that refers to a file which an earlier write has yet to upload', async ({ manager, device }) => {
  const [first, second] = [await createPerson(manager), await createPerson(manager)];
  await device.sync();
  const mediaId = randomUUID();
  const cardImageUrl = `/media/${mediaId}`;
  await device.submit(updatePerson, { id: first.id, cardImageUrl }, { mediaIds: [mediaId] });
  await device.submit(updatePerson, { id: second.id, cardImageUrl });
  await device.engine.sendWrites();
  expect(device.listWrites()).toMatchObject([{ problem: null }, { problem: null }]);
});

it('keeps a pending follow-up visible when its lead is joined into one that was not pulled yet', async ({
  server,
  manager,
  device,
}) => {
  const [person, leadId] = [buildPerson(), randomUUID()];
  await device.submit(
    createConversation,
    buildConversation({ id: randomUUID(), person: { ...person, id: randomUUID() }, leadId }),
  );
  const followUp = { id: randomUUID(), eventId, leadId, title: 'Call', dueAt: '2027-03-22T09:00:00.000Z' };
  await device.submit(createFollowUp, followUp, { holdMs: 5000 });
  server.clock.offsetMs = 60_000;
  await manager.create('/leads', { eventId, person });
  server.clock.offsetMs = 0;
  await device.engine.sendWrites();
  expect(device.engine.records.get('followUps', followUp.id)).toMatchObject({ title: 'Call' });
});

it('pauses on 401 and keeps the queue', async ({ server, device }) => {
  await submitConversation(device);
  await server.setFaults({ status: 401 });
  await device.engine.sendWrites();
  expect([device.engine.connection.state.get(), device.listWrites()]).toMatchObject([
    'unauthorized',
    [{ problem: null }],
  ]);
});

it('adopts the existing lead on 409', async ({ manager, device }) => {
  const { id: personId } = await createPerson(manager);
  await device.sync();
  const { recordId } = await device.submit(createLead, { id: randomUUID(), eventId, personId });
  const existingLead = await manager.create('/leads', { eventId, personId });
  await device.sync();
  expect([device.listWrites(), device.engine.records.get('aliases', recordId).targetId]).toEqual([[], existingLead.id]);
});

it('sends text while an earlier write waits for its upload', async ({ manager, device }) => {
  const { id } = await createPerson(manager);
  await device.sync();
  const mediaId = randomUUID();
  await device.submit(updatePerson, { id, cardImageUrl: `/media/${mediaId}` }, { mediaIds: [mediaId] });
  await device.submit(updatePerson, { id, jobTitle: 'Owner' });
  await device.engine.sendWrites();
  expect(await manager.read(`/people/${id}`)).toMatchObject({ jobTitle: 'Owner', cardImageUrl: null });
});

it('sends a second capture of a person while their photo waits for its upload', async ({ manager, device }) => {
  const { id, email } = await createPerson(manager);
  await device.sync();
  const mediaId = randomUUID();
  await device.submit(updatePerson, { id, cardImageUrl: `/media/${mediaId}` }, { mediaIds: [mediaId] });
  await device.submit(createPersonCommand, buildPerson({ id: randomUUID(), eventId, email, jobTitle: 'Owner' }));
  await device.engine.sendWrites();
  expect(await manager.read(`/people/${id}`)).toMatchObject({ jobTitle: 'Owner' });
});
