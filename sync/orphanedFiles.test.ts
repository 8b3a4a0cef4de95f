import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { updatePerson } from '@/domain/people/commands';
import { createPerson, eventId } from '@/test/support/builders';
import { it } from '@/test/support/deviceTest';
import { buildMarkedVisitor } from '@/test/support/personalData';
import { CARD_STEP } from './draftFiles';

const mediaId = randomUUID();

it.beforeEach(({ device }) => void device.files.set(mediaId, buildMarkedVisitor().photo));

async function listFilesAfterRestart(device) {
  await device.restart();
  await device.engine.removeOrphanedFiles([...device.files.keys()]);
  return [...device.files.keys()];
}

async function queuePhoto(device, manager) {
  const { id } = await createPerson(manager);
  await device.sync(2);
  await device.submit(updatePerson, { id, cardImageUrl: getMediaUrl(mediaId) }, { mediaIds: [mediaId] });
}

it('deletes a file whose draft was never written', async ({ device }) => {
  expect(await listFilesAfterRestart(device)).toEqual([]);
});

it('keeps the file of a draft', async ({ device }) => {
  const fields = { key: 'capture', eventId, route: { name: 'NewPerson' }, subject: '' };
  await device.engine.drafts.saveStep(fields, CARD_STEP, { values: { card: { mediaId } }, baseValues: {} });
  expect(await listFilesAfterRestart(device)).toEqual([mediaId]);
});

it('keeps the file of a queued write', async ({ device, manager }) => {
  await queuePhoto(device, manager);
  expect(await listFilesAfterRestart(device)).toEqual([mediaId]);
});

it('keeps the file of an accepted write', async ({ device, manager }) => {
  await queuePhoto(device, manager);
  await device.sync();
  expect(device.listWrites()).toEqual([]);
  expect(await listFilesAfterRestart(device)).toEqual([mediaId]);
});

it('keeps the file of a write that a newer version of the app queued', async ({ device }) => {
  await device.ports.storage.write('queue/1', JSON.stringify({ formatVersion: 99, attachments: [mediaId] }));
  expect(await listFilesAfterRestart(device)).toEqual([mediaId]);
});
