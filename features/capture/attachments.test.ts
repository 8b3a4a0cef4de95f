import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createPerson as createPersonCommand } from '@/domain/people/commands';
import { findPersonByBadge } from '@/domain/people/lookup';
import { runReading } from '@/domain/records/reading';
import { startDraftFileCleanup } from '@/services/files/draftFileCleanup';
import { CARD_STEP } from '@/sync/draftFiles';
import { DraftStore } from '@/sync/drafts';
import { buildPerson, createPerson, eventId } from '@/test/support/builders';
import { renderCardPicture } from '@/test/support/cardPictures';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';
import { queueAttachments } from './attachments';
import { applyContact, PERSON_STEP } from './captureDraft';

const DRAFT_FIELDS = { key: 'capture/1', eventId, route: { name: 'NewPerson' }, subject: '' };

let server, manager, photo, device, drafts;

beforeAll(async () => {
  server = await startTestServer({ sample: 'fair' });
  manager = await server.signIn('manager');
  photo = await renderCardPicture([]);
});
afterAll(() => server.stop());
beforeEach(async () => {
  device = await openTestDevice(server, 'staff');
  drafts = new DraftStore(device.ports.storage);
  startDraftFileCleanup(drafts, device.engine.queue, device.ports.mediaOutbox);
});

async function storeCard(values) {
  const mediaId = randomUUID();
  device.files.set(mediaId, photo);
  await drafts.saveStep(DRAFT_FIELDS, PERSON_STEP, { values, baseValues: {} });
  await drafts.saveStep(DRAFT_FIELDS, CARD_STEP, { values: { card: { mediaId } }, baseValues: {} });
  return mediaId;
}

const attachTo = (personId) => queueAttachments(device.engine, drafts.find(DRAFT_FIELDS.key), personId);
const listQueuedMediaIds = () => device.listWrites().flatMap((write) => write.mediaIds);

async function savePersonWithCard() {
  const person = buildPerson({ id: randomUUID() });
  const mediaId = await storeCard(person);
  await device.submit(createPersonCommand, { ...person, eventId });
  await attachTo(person.id);
  return { person, mediaId };
}

async function createKnownPerson() {
  const person = await createPerson(manager);
  await device.sync();
  return person;
}

describe('queueAttachments', () => {
  it('sends the person while the photo is still waiting', async () => {
    const { person, mediaId } = await savePersonWithCard();
    await device.engine.sendWrites();
    expect(await manager.read(`/people/${person.id}`)).toMatchObject({ cardImageUrl: null });
    await device.sync();
    expect(await manager.read(`/people/${person.id}`)).toMatchObject({ cardImageUrl: `/media/${mediaId}` });
  });

  it('does not queue the photo again when the form is saved again', async () => {
    const { person, mediaId } = await savePersonWithCard();
    await attachTo(person.id);
    expect(listQueuedMediaIds()).toEqual([mediaId]);
  });

  it('replaces a queued photo that was retaken', async () => {
    const { person } = await savePersonWithCard();
    const retakenMediaId = await storeCard(person);
    await attachTo(person.id);
    expect(listQueuedMediaIds()).toEqual([retakenMediaId]);
  });

  it('gives a known person the photo of their own card', async () => {
    const person = await createKnownPerson();
    const mediaId = await storeCard({ ...person, id: randomUUID() });
    await attachTo(person.id);
    expect(listQueuedMediaIds()).toEqual([mediaId]);
  });

  it('does not give a known person the card of somebody else', async () => {
    const person = await createKnownPerson();
    await storeCard(buildPerson({ id: randomUUID(), lastName: 'Other' }));
    await attachTo(person.id);
    expect(listQueuedMediaIds()).toEqual([]);
  });

  it('lets another device find a known person by their new badge', async () => {
    const person = await createKnownPerson();
    await drafts.saveStep(DRAFT_FIELDS, PERSON_STEP, { values: { badgeId: '4711' }, baseValues: {} });
    await attachTo(person.id);
    await device.sync();
    const { engine } = await openTestDevice(server, 'manager');
    expect(runReading(engine.records, findPersonByBadge(eventId, '4711')).id).toBe(person.id);
  });
});

describe('startDraftFileCleanup', () => {
  it('deletes a photo that was retaken', async () => {
    await storeCard({});
    const retakenMediaId = await storeCard({});
    expect([...device.files.keys()]).toEqual([retakenMediaId]);
  });

  it('keeps the photo of a saved draft', async () => {
    const { mediaId } = await savePersonWithCard();
    await drafts.remove(DRAFT_FIELDS.key);
    expect([...device.files.keys()]).toEqual([mediaId]);
  });
});

describe('applyContact', () => {
  it('clears what the previous card filled in, but keeps what was typed', () => {
    const values = applyContact(
      { phone: '0221 555010', jobTitle: 'Typed' },
      { firstName: 'Eva' },
      { phone: '0221 555010' },
    );
    expect(values).toMatchObject({ firstName: 'Eva', phone: '', jobTitle: 'Typed' });
  });
});
