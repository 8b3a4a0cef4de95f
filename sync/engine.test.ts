import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { createConversation, updateConversation } from '@/domain/conversations/commands';
import { createStand } from '@/domain/events/commands';
import { createFollowUp } from '@/domain/followUps/commands';
import { createLead } from '@/domain/leads/commands';
import { createPerson as createPersonCommand, updatePerson } from '@/domain/people/commands';
import { buildConversation, buildPerson, createFair, createPerson, eventId } from '@/test/support/builders';
import { buildFollowUp } from '@/test/support/followUps';
import { buildEditDraft, openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

const FORBIDDEN = { status: 403, body: { code: 'forbidden', message: 'Refused' } };

let server;
let manager;
let device;

beforeEach(async () => {
  server = await startTestServer({ storeKind: 'memory' });
  manager = await server.signIn('manager');
  device = await openTestDevice(server, 'staff');
});
afterEach(() => server.stop());

const submitConversation = (generalNote = '') =>
  device.submit(
    createConversation,
    buildConversation({ id: randomUUID(), person: buildPerson({ id: randomUUID() }), generalNote }),
  );
const listServerNotes = async () =>
  (await manager.list('/conversations', { eventId })).map(({ generalNote }) => generalNote).sort();

function answerNoteWith(generalNote, response) {
  device.network = (request, forward) => (request.body?.generalNote === generalNote ? response : forward(request));
}

describe('saving', () => {
  it('shows a queued write as pending after a restart', async () => {
    const { recordId } = await submitConversation();
    await device.restart();
    expect(device.engine.records.getSyncState('conversations', recordId)).toBe('pending');
  });

  it('shows one person after a restart when a pending capture joins a known one', async () => {
    const { id, email } = await createPerson(manager);
    await device.sync();
    await device.submit(createPersonCommand, buildPerson({ id: randomUUID(), eventId, email }));
    await device.restart();
    expect(device.engine.records.find('people')).toMatchObject([{ id }]);
  });

  it('shows nothing when the disk refuses the write', async () => {
    device.ports.storage.write = () => Promise.reject(new Error('Disk full'));
    await expect(submitConversation()).rejects.toThrow('Disk full');
    expect(device.engine.records.find('conversations')).toEqual([]);
  });

  it('does not overwrite a stored write that it cannot read', async () => {
    await device.ports.storage.write('queue/1', '{"formatVersion":99}');
    await device.restart();
    await submitConversation();
    await device.restart();
    expect(device.engine.queue.unreadableEntries).toEqual(['{"formatVersion":99}']);
  });

  it('keeps a pending edit on top of a refresh', async () => {
    const { id } = await createPerson(manager);
    await device.sync();
    await device.submit(updatePerson, { id, jobTitle: 'Owner' });
    await manager.update(`/people/${id}`, { company: 'New Clinic' });
    await device.engine.pullChanges();
    expect(device.engine.records.get('people', id)).toMatchObject({ jobTitle: 'Owner', company: 'New Clinic' });
  });

  it('keeps a pending follow-up when a refresh shows that its pending lead is a second one', async () => {
    const { id: personId } = await createPerson(manager);
    await device.sync();
    const { recordId: leadId } = await device.submit(createLead, { id: randomUUID(), eventId, personId });
    const { recordId } = await device.submit(createFollowUp, buildFollowUp({ id: randomUUID(), leadId }));
    const existingLead = await manager.create('/leads', { eventId, personId });
    await device.engine.pullChanges();
    await device.restart();
    expect(device.engine.records.get('followUps', recordId)).toMatchObject({ leadId: existingLead.id });
  });

  it('sends a write that was stored in format version 1', async () => {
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
    expect(await listServerNotes()).toEqual(['old']);
  });

  it('restores the confirmed record when a write is discarded', async () => {
    const person = await createPerson(manager);
    await device.sync();
    const write = await device.submit(updatePerson, { id: person.id, jobTitle: 'Owner' });
    await device.engine.discardWrite(write.id);
    expect(device.engine.records.get('people', person.id)).toEqual(person);
  });
});

describe('sending', () => {
  it('writes once when a response is lost', async () => {
    await submitConversation('once');
    device.network = (request, forward) =>
      forward(request).then((response) => (request.method === 'GET' ? response : null));
    await device.sync();
    device.goOnline();
    await device.sync();
    expect([await listServerNotes(), device.listWrites()]).toEqual([['once'], []]);
  });

  it.each([200, 401, 403])('keeps a write pending behind a login page with status %i', async (status) => {
    await submitConversation();
    device.network = () => ({ status, body: '<html>Log in</html>' });
    await device.engine.sendWrites();
    await device.sync(6);
    expect([device.engine.connection.state.get(), device.listWrites()]).toMatchObject(['offline', [{ problem: null }]]);
  });

  it('sets a write aside after five failures of a healthy server', async () => {
    await submitConversation('failing');
    await submitConversation('next');
    answerNoteWith('failing', { status: 500, body: '' });
    await device.sync(4);
    expect(await listServerNotes()).toEqual([]);
    await device.sync();
    expect([await listServerNotes(), device.listWrites()]).toMatchObject([
      ['next'],
      [{ problem: { code: 'repeated_failure' } }],
    ]);
  });

  it('retries a write that was set aside once the feed shows that it arrived', async () => {
    await submitConversation('arrived');
    device.network = (request, forward) =>
      forward(request).then((response) => (request.path === '/health' ? response : null));
    await device.sync(5);
    device.goOnline();
    await device.sync();
    expect([await listServerNotes(), device.listWrites()]).toEqual([['arrived'], []]);
  });

  it('never sets a throttled write aside', async () => {
    await submitConversation('throttled');
    answerNoteWith('throttled', { status: 429, body: 'Too Many Requests' });
    await device.sync(8);
    expect(device.listWrites()).toMatchObject([{ problem: null }]);
  });

  it('holds back only the writes that depend on a refused one', async () => {
    const refused = await submitConversation('refused');
    await device.submit(updateConversation, { id: refused.recordId, type: 'other' });
    await submitConversation('independent');
    answerNoteWith('refused', FORBIDDEN);
    await device.sync();
    expect([await listServerNotes(), device.listWrites()]).toMatchObject([
      ['independent'],
      [{ problem: FORBIDDEN.body }, { problem: null }],
    ]);
  });

  it('discards the dependents of a discarded write', async () => {
    const first = await submitConversation();
    await device.submit(updateConversation, { id: first.recordId, type: 'other' });
    const independent = await submitConversation();
    await device.engine.discardWrite(first.id);
    expect(device.listWrites()).toEqual([independent]);
  });

  it('does not undo a write whose response was lost', async () => {
    const write = await submitConversation();
    device.network = (request, forward) => forward(request).then(() => null);
    await device.engine.sendWrites();
    expect(await device.engine.discardWrite(write.id)).toBe(false);
  });

  it('replaces a write that was retried while its form was open', async () => {
    const original = await submitConversation('refused');
    answerNoteWith('refused', FORBIDDEN);
    await device.sync();
    await device.engine.retryWrite(original.id);
    await device.submit(
      createConversation,
      { ...original.input, generalNote: 'edited' },
      { draft: buildEditDraft(original.id) },
    );
    await device.sync();
    expect([await listServerNotes(), device.listWrites()]).toEqual([['edited'], []]);
  });

  it('holds back a write that refers to a file which an earlier write has yet to upload', async () => {
    const [first, second] = [await createPerson(manager), await createPerson(manager)];
    await device.sync();
    const mediaId = randomUUID();
    const cardImageUrl = `/media/${mediaId}`;
    await device.submit(updatePerson, { id: first.id, cardImageUrl }, { mediaIds: [mediaId] });
    await device.submit(updatePerson, { id: second.id, cardImageUrl });
    await device.engine.sendWrites();
    expect(device.listWrites()).toMatchObject([{ problem: null }, { problem: null }]);
  });

  it('keeps a pending follow-up visible when its lead is joined into one that was not pulled yet', async () => {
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

  it('pauses on 401 and keeps the queue', async () => {
    await submitConversation();
    await server.setFaults({ status: 401 });
    await device.engine.sendWrites();
    expect([device.engine.connection.state.get(), device.listWrites()]).toMatchObject([
      'unauthorized',
      [{ problem: null }],
    ]);
  });

  it('adopts the existing lead on 409', async () => {
    const { id: personId } = await createPerson(manager);
    await device.sync();
    const { recordId } = await device.submit(createLead, { id: randomUUID(), eventId, personId });
    const existingLead = await manager.create('/leads', { eventId, personId });
    await device.sync();
    expect([device.listWrites(), device.engine.records.get('aliases', recordId).targetId]).toEqual([
      [],
      existingLead.id,
    ]);
  });

  it('sends text while an earlier write waits for its upload', async () => {
    const { id } = await createPerson(manager);
    await device.sync();
    const mediaId = randomUUID();
    await device.submit(updatePerson, { id, cardImageUrl: `/media/${mediaId}` }, { mediaIds: [mediaId] });
    await device.submit(updatePerson, { id, jobTitle: 'Owner' });
    await device.engine.sendWrites();
    expect(await manager.read(`/people/${id}`)).toMatchObject({ jobTitle: 'Owner', cardImageUrl: null });
  });

  it('sends a second capture of a person while their photo waits for its upload', async () => {
    const { id, email } = await createPerson(manager);
    await device.sync();
    const mediaId = randomUUID();
    await device.submit(updatePerson, { id, cardImageUrl: `/media/${mediaId}` }, { mediaIds: [mediaId] });
    await device.submit(createPersonCommand, buildPerson({ id: randomUUID(), eventId, email, jobTitle: 'Owner' }));
    await device.engine.sendWrites();
    expect(await manager.read(`/people/${id}`)).toMatchObject({ jobTitle: 'Owner' });
  });
});

describe('pulling', () => {
  it('drops the records of an event that the user was removed from', async () => {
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

  it('drops a record that the user wrote and lost access to before the feed was read again', async () => {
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

  it('stores no answer for an event that an administrator has left', async () => {
    const adminDevice = await openTestDevice(server, 'manager');
    await adminDevice.submit(
      createConversation,
      buildConversation({ id: randomUUID(), person: buildPerson({ id: randomUUID() }) }),
    );
    const admin = await server.signIn('admin');
    await admin.update(`/users/${DEV_USERS.manager.id}`, { role: 'admin' });
    await admin.update(`/events/${eventId}`, { memberIds: [] });
    await adminDevice.sync();
    expect([adminDevice.listWrites(), adminDevice.ports.replica.rowsByScope.has(eventId)]).toEqual([[], false]);
  });

  it('reports a feed that keeps failing while the API is healthy', async () => {
    device.network = (request, forward) => (request.path === '/changes' ? { status: 200, body: {} } : forward(request));
    await device.sync(3);
    expect(device.engine.isPullFailing.get()).toBe(true);
  });

  it('does not notify readers when a poll finds nothing', async () => {
    const changedCollections = device.engine.records.changedCollections.get();
    await device.sync();
    expect(device.engine.records.changedCollections.get()).toBe(changedCollections);
  });
});
