import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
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

it('repeats a failed deletion at the next sync', async ({ device }) => {
  vi.spyOn(device.ports.mediaOutbox, 'remove').mockRejectedValueOnce(new Error('Disk error'));
  await expect(listFilesAfterRestart(device)).rejects.toThrow('Disk error');
  await device.sync();
  expect([...device.files.keys()]).toEqual([]);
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

/** Starts the search and returns a function that lets its first read of the accepted writes return no file. */
function startPausedSearch(device) {
  let resolveRead;
  vi.spyOn(device.ports.acceptedWrites, 'listMediaIds').mockReturnValueOnce(
    new Promise((resolve) => (resolveRead = resolve)),
  );
  const search = device.engine.removeOrphanedFiles([mediaId]);
  return () => {
    resolveRead([]);
    return search;
  };
}

it('queues a save while it searches', async ({ device, manager }) => {
  const finishSearch = startPausedSearch(device);
  await queuePhoto(device, manager);
  expect(device.listWrites()).toHaveLength(1);
  await finishSearch();
});

it('keeps the file of a write that is queued and accepted during the search', async ({ device, manager }) => {
  const finishSearch = startPausedSearch(device);
  await queuePhoto(device, manager);
  await device.sync();
  await finishSearch();
  expect([...device.files.keys()]).toEqual([mediaId]);
});
