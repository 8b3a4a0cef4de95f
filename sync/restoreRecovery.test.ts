import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createConversation } from '@/domain/conversations/commands';
import { createFollowUp } from '@/domain/followUps/commands';
import { createLead } from '@/domain/leads/commands';
import { createPerson as createPersonCommand, updatePerson } from '@/domain/people/commands';
import { buildConversation, buildPerson, createPerson, eventId } from '@/test/support/builders';
import { buildCardPhoto } from '@/test/support/cardPhotos';
import { createMemoryReplica } from '@/test/support/memoryPorts';
import { startRestorableServer } from '@/test/support/restorableServer';
import { openTestDevice } from '@/test/support/testDevice';

const BEYOND_RETENTION_MS = 15 * 24 * 60 * 60_000;

let server;
let snapshot;
let admin;
let personId;
let device;
let otherDevice;

beforeAll(async () => {
  server = await startRestorableServer();
  admin = await server.signIn('admin');
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.offsetMs = 0;
  personId = (await createPerson(admin)).id;
  device = await openTestDevice(server, 'staff');
  otherDevice = await openTestDevice(server, 'manager');
  snapshot = await server.takeSnapshot();
});

const restoreDatabase = () => server.restoreSnapshot(snapshot);
const readJobTitle = async (id = personId) => (await admin.read(`/people/${id}`)).jobTitle;

async function saveOnline(targetDevice, command, input) {
  const write = await targetDevice.submit(command, input);
  await targetDevice.engine.sendWrites();
  return write;
}

const saveJobTitle = (jobTitle) => saveOnline(device, updatePerson, { id: personId, jobTitle });

async function submitPhoto() {
  const mediaId = randomUUID();
  const cardImageUrl = `/media/${mediaId}`;
  device.files.set(mediaId, buildCardPhoto());
  await device.submit(updatePerson, { id: personId, cardImageUrl }, { mediaIds: [mediaId] });
  return cardImageUrl;
}

function advanceDeviceClock() {
  device.ports.clock.getWallTime = () => Date.now() + BEYOND_RETENTION_MS;
}

describe('after a restore', () => {
  it('sends only the lost writes again', async () => {
    await saveJobTitle('In the backup');
    snapshot = await server.takeSnapshot();
    const lostWrite = await saveJobTitle('Lost');
    await restoreDatabase();
    await device.engine.pullChanges();
    expect(device.listWrites().map((write) => write.id)).toEqual([lostWrite.id]);
  });

  it('keeps a new edit from being overwritten by a lost one', async () => {
    await saveJobTitle('Older');
    await restoreDatabase();
    await saveJobTitle('Newer');
    await device.sync(2);
    expect(await readJobTitle()).toBe('Newer');
  });

  it('sends a write once more after a second restore', async () => {
    await saveJobTitle('Owner');
    await restoreDatabase();
    await device.sync();
    await restoreDatabase();
    await device.sync();
    expect(await readJobTitle()).toBe('Owner');
  });

  it('does not bring back a discarded write', async () => {
    await saveJobTitle('Kept');
    const discardedWrite = await device.submit(updatePerson, { id: personId, jobTitle: 'Discarded' });
    await device.engine.discardWrite(discardedWrite.id);
    await restoreDatabase();
    await device.sync();
    expect(await readJobTitle()).toBe('Kept');
  });

  it('uploads a photo again whose upload was the only thing lost', async () => {
    const cardImageUrl = await submitPhoto();
    await device.engine.uploadFiles();
    await restoreDatabase();
    await device.sync(2);
    expect(await admin.read(`/people/${personId}`)).toMatchObject({ cardImageUrl });
  });

  it('drops a lost record that only the cursor of the event covers', async () => {
    await createPerson(admin);
    snapshot = await server.takeSnapshot();
    let lostPerson;
    device.network = async (request, forward) => {
      if (request.query?.scope === eventId) lostPerson ??= await createPerson(admin);
      return forward(request);
    };
    await device.sync();
    await restoreDatabase();
    await device.sync(2);
    expect(device.engine.records.get('people', lostPerson.id)).toBeUndefined();
  });

  it('resolves the id of a lead that has become a second lead, also for other devices', async () => {
    const { recordId: leadId } = await saveOnline(otherDevice, createLead, { id: randomUUID(), eventId, personId });
    await device.sync();
    const followUp = { id: randomUUID(), leadId, title: 'Call', dueAt: new Date().toISOString() };
    await saveOnline(device, createFollowUp, followUp);
    await restoreDatabase();
    const firstLead = await admin.create('/leads', { eventId, personId });
    await otherDevice.sync();
    await device.sync();
    expect(await admin.read(`/followups/${followUp.id}`)).toMatchObject({ leadId: firstLead.id });
  });
});

describe('an edit of a record that another device has yet to resend', () => {
  let lostPersonId;

  beforeEach(async () => {
    lostPersonId = randomUUID();
    await saveOnline(otherDevice, createPersonCommand, buildPerson({ id: lostPersonId, eventId }));
    await device.sync();
    await device.submit(updatePerson, { id: lostPersonId, jobTitle: 'Owner' });
    await restoreDatabase();
  });

  it('arrives once the record is back, even if a sign-out hid the restore', async () => {
    device.ports.replica = createMemoryReplica();
    await device.restart();
    await device.sync();
    await otherDevice.sync();
    await device.sync();
    expect(await readJobTitle(lostPersonId)).toBe('Owner');
  });

  it('arrives if the record came back while the refusal was in transit', async () => {
    device.network = async (request, forward) => {
      const response = await forward(request);
      if (response.status === 404) await otherDevice.sync().then(device.engine.pullChanges);
      return response;
    };
    await device.sync(2);
    expect(await readJobTitle(lostPersonId)).toBe('Owner');
  });

  it('stays under "Needs attention" while other changes arrive', async () => {
    await device.sync(2);
    await createPerson(admin);
    await device.engine.pullChanges();
    expect(device.listWrites()).toMatchObject([{ problem: { code: 'not_found' } }]);
  });
});

describe('accepted writes', () => {
  it('survive a jump of the device clock', async () => {
    await saveJobTitle('Owner');
    advanceDeviceClock();
    await device.restart();
    await device.sync();
    await restoreDatabase();
    await device.sync();
    expect(await readJobTitle()).toBe('Owner');
  });

  it('keep their time when they are resent after a jump of the device clock', async () => {
    const { recordId } = await saveOnline(
      device,
      createConversation,
      buildConversation({ id: randomUUID(), personId }),
    );
    const { createdAt } = await admin.read(`/conversations/${recordId}`);
    advanceDeviceClock();
    await restoreDatabase();
    await device.sync();
    expect(await admin.read(`/conversations/${recordId}`)).toMatchObject({ createdAt });
  });

  it('are resent by a device that was switched off for more than 14 days', async () => {
    await saveJobTitle('Owner');
    await restoreDatabase();
    advanceDeviceClock();
    server.clock.offsetMs = BEYOND_RETENTION_MS;
    await device.restart();
    await device.sync();
    expect(await readJobTitle()).toBe('Owner');
  });

  it('expire with their files after 14 days on the clock of the server', async () => {
    await submitPhoto();
    await device.sync();
    server.clock.offsetMs = BEYOND_RETENTION_MS;
    await device.sync();
    expect([await device.ports.acceptedWrites.list(), device.files.size]).toEqual([[], 0]);
  });
});
