import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { MediaFiles } from '@/services/files/mediaFiles';
import { openWorkspace } from '@/services/workspace';

const createAccount = () => ({ serverUrl: process.env.TEST_SERVER_URL, userId: randomUUID() });

function takePhoto() {
  const photo = new File(Paths.cache, 'Camera', `${randomUUID()}.jpg`);
  photo.parentDirectory.create({ intermediates: true, idempotent: true });
  photo.write('card');
  return photo;
}

/** The account has no token, so the server ends its session at the first poll. */
const runSession = (account) => new Promise((resolve) => openWorkspace(account, resolve));

test('a start deletes a photo that a kill left in the cache of the camera', async () => {
  const photo = takePhoto();
  await runSession(createAccount());
  expect(photo.exists).toBe(false);
});

test('a start deletes a stored photo whose draft was never written', async () => {
  const account = createAccount();
  const mediaFiles = new MediaFiles(account);
  await mediaFiles.add(takePhoto().uri);
  await runSession(account);
  expect(await mediaFiles.listAddedMediaIds()).toEqual([]);
});

test('a start keeps the photos that the same user stored under another server address', async () => {
  const account = createAccount();
  const mediaFiles = new MediaFiles({ ...account, serverUrl: 'https://previous.example' });
  const mediaId = await mediaFiles.add(takePhoto().uri);
  await runSession(account);
  expect(await mediaFiles.listAddedMediaIds()).toEqual([mediaId]);
});
