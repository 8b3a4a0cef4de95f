import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createConversation, updateConversation } from '@/domain/conversations/commands';
import { createFollowUp } from '@/domain/followUps/commands';
import { moveLeadStage } from '@/domain/leads/commands';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { updatePerson } from '@/domain/people/commands';
import { buildConversation, createFair, createPerson } from '@/test/support/builders';
import { buildFollowUp } from '@/test/support/followUps';
import { buildMarkedVisitor, erasePerson, searchDevice, searchServer } from '@/test/support/personalData';
import { createQuotation } from '@/test/support/quotations';
import { startRestorableServer } from '@/test/support/restorableServer';
import { FORBIDDEN_RESPONSE, openTestDevice } from '@/test/support/testDevice';

let server;
let admin;
let device;
let visitor;

beforeAll(async () => {
  server = await startRestorableServer();
  admin = await server.signIn('admin');
});
afterAll(() => server.stop());
beforeEach(async () => {
  device = await openTestDevice(server, 'manager');
  visitor = buildMarkedVisitor();
});

/** The latency of a request makes its write look newer, so the events of a test lie a minute apart. */
function advanceClocks() {
  const { getWallTime } = device.ports.clock;
  device.ports.clock.getWallTime = () => getWallTime() + 60_000;
  server.clock.offsetMs += 60_000;
}

async function eraseLater(personId) {
  advanceClocks();
  await erasePerson(admin, personId);
  advanceClocks();
}

const eraseUnderAnotherId = async () => eraseLater((await createPerson(admin, visitor.fields)).id);

/** Queues a conversation with a new person and a lead, their card photo and a follow-up. */
async function captureVisitor({ fields, marker, photo } = visitor) {
  const [personId, conversationId, leadId, mediaId] = Array.from({ length: 4 }, () => randomUUID());
  const person = { ...fields, id: personId };
  device.files.set(mediaId, photo);
  await device.submit(createConversation, buildConversation({ id: conversationId, leadId, person }));
  await device.submit(updatePerson, { id: personId, cardImageUrl: getMediaUrl(mediaId) }, { mediaIds: [mediaId] });
  await device.submit(createFollowUp, buildFollowUp({ id: randomUUID(), leadId, title: `Call ${marker}` }));
  return { personId, conversationId, leadId };
}

function saveDraft(values, { params = {}, step = 'main' } = {}) {
  const fields = { key: 'draft', eventId: device.engine.records.eventId, route: { name: 'Form', params }, subject: '' };
  return device.engine.drafts.saveStep(fields, step, { values, baseValues: {} });
}

async function searchEverywhere() {
  return { server: await searchServer(server, visitor.pattern), device: await searchDevice(device, visitor.pattern) };
}

const NOWHERE = { server: [], device: [] };

describe('a device that knew the person', () => {
  let ids;
  beforeEach(async () => {
    ids = await captureVisitor();
    await device.sync(2);
  });

  async function addUnsentWork() {
    await device.submit(updateConversation, { id: ids.conversationId, generalNote: visitor.marker });
    await saveDraft({ title: visitor.marker }, { params: { leadId: ids.leadId } });
  }

  it('holds them in every kind of storage before the erasure', async () => {
    await addUnsentWork();
    const expectedParts = ['acceptedWrites', 'drafts', 'followUps', 'people', 'photos', 'queue'];
    expect(await searchDevice(device, visitor.pattern)).toEqual(expectedParts);
  });

  it('holds them nowhere but on a sent quotation after one sync', async () => {
    await createQuotation(admin, { personId: ids.personId, status: 'sent' });
    await addUnsentWork();
    await eraseLater(ids.personId);
    await device.sync();
    expect(await searchEverywhere()).toEqual({ server: ['quotations'], device: ['quotations'] });
  });

  it('finishes a purge that a storage failure interrupted', async () => {
    const { remove } = device.ports.acceptedWrites;
    await eraseLater(ids.personId);
    device.ports.acceptedWrites.remove = () => Promise.reject(new Error('Disk failure'));
    await expect(device.sync()).rejects.toThrow('Disk failure');
    device.ports.acceptedWrites.remove = remove;
    await device.restart();
    await device.sync();
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });

  it('still delivers a queued stage move that has no text', async () => {
    await device.submit(moveLeadStage, { id: ids.leadId, stage: 'won' }, { subject: visitor.marker, holdMs: 90_000 });
    await eraseLater(ids.personId);
    await device.sync(2);
    expect((await admin.read(`/leads/${ids.leadId}`)).stage).toBe('won');
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });

  it('keeps everything about somebody else', async () => {
    const other = buildMarkedVisitor();
    await captureVisitor(other);
    await saveDraft({ ...other.fields, id: randomUUID() });
    await eraseLater(ids.personId);
    await device.sync(2);
    const expectedParts = ['acceptedWrites', 'drafts', 'followUps', 'people', 'photos'];
    expect(await searchDevice(device, other.pattern)).toEqual(expectedParts);
  });

  it('saves a new visit after the erasure', async () => {
    await eraseLater(ids.personId);
    await device.sync();
    const { personId } = await captureVisitor();
    await device.sync(2);
    expect(await admin.read(`/people/${personId}`)).toMatchObject(visitor.fields);
  });

  it('saves a new visit that it captured before learning of the erasure', async () => {
    await eraseLater(ids.personId);
    const { personId } = await captureVisitor();
    await device.engine.pullChanges();
    await device.engine.purgeErasedData();
    await device.sync(2);
    expect(await admin.read(`/people/${personId}`)).toMatchObject({ cardImageUrl: expect.any(String) });
  });
});

describe('a device that captured the person under another id', () => {
  it('drops the capture, its dependents and the photo that it had already uploaded', async () => {
    await captureVisitor();
    await eraseUnderAnotherId();
    await device.sync();
    expect(await searchEverywhere()).toEqual(NOWHERE);
    expect(device.listWrites()).toEqual([]);
  });

  it('drops a capture that waits under "Needs attention" for another reason', async () => {
    await captureVisitor();
    device.network = (request, forward) => (request.path === '/conversations' ? FORBIDDEN_RESPONSE : forward(request));
    await device.sync();
    await eraseUnderAnotherId();
    await device.sync();
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });

  it('removes an unsaved draft with its photo', async () => {
    const mediaId = randomUUID();
    device.files.set(mediaId, visitor.photo);
    await saveDraft({ card: { mediaId } }, { step: 'card' });
    await saveDraft({ ...visitor.fields, id: randomUUID() }, { step: 'person' });
    await eraseUnderAnotherId();
    await device.sync();
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });

  it('removes the draft of a user who no longer belongs to any event', async () => {
    const fair = await createFair(admin, ['newcomer']);
    device = await openTestDevice(server, 'newcomer', fair.eventId);
    await saveDraft({ ...visitor.fields, id: randomUUID() });
    await admin.update(`/events/${fair.eventId}`, { memberIds: [] });
    await eraseUnderAnotherId();
    await device.sync();
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });
});

describe('a restore from a backup that precedes the erasure', () => {
  let adminDevice;
  beforeEach(async () => {
    adminDevice = await openTestDevice(server, 'admin');
  });

  /** Only the administrator's device sees the erasure before it is lost. */
  async function eraseAndRestore(personId, snapshot) {
    await eraseLater(personId);
    await adminDevice.sync();
    await server.restoreSnapshot(snapshot);
  }

  it('erases a person whom the backup contains again', async () => {
    const { personId } = await captureVisitor();
    await device.sync(2);
    await eraseAndRestore(personId, await server.takeSnapshot());
    await adminDevice.sync(3);
    await device.sync(3);
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });

  it.each(['before', 'after'])("removes a capture that is resent %s the administrator's sync", async (order) => {
    const snapshot = await server.takeSnapshot();
    const { personId } = await captureVisitor();
    await device.sync(2);
    await eraseAndRestore(personId, snapshot);
    if (order === 'before') await device.sync(3);
    await adminDevice.sync(3);
    await device.sync(3);
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });

  it('removes an earlier capture under another id that arrives first', async () => {
    const snapshot = await server.takeSnapshot();
    await captureVisitor();
    await eraseAndRestore((await createPerson(admin, visitor.fields)).id, snapshot);
    await device.sync(3);
    await adminDevice.sync(3);
    await device.sync();
    expect(await searchEverywhere()).toEqual(NOWHERE);
  });
});
