import sharp from 'sharp';
import { eventId } from '../support/builders';
import { renderCardPicture } from '../support/cardPictures';
import { choosePicture, openReader } from './support/capture';
import { CONVERSATION_LIST_URL, logConversation, startConversation, VISITOR_FIELDS } from './support/conversations';
import { expect, test } from './support/fixtures';

async function listServerNotes(server) {
  const conversations = await server.store.find('conversations', { where: [{ field: 'eventId', equals: eventId }] });
  return conversations.map(({ generalNote }) => generalNote).sort();
}

async function signOut(device) {
  await device.tap('Settings');
  await device.tapAndConfirm('Sign out');
  await device.getButton('Sign in').waitFor();
}

test('40 offline captures with photos survive a restart and all arrive', async ({ openDevice, server }) => {
  test.slow();
  const device = await openDevice('staff');
  const picture = await sharp(await renderCardPicture([]))
    .resize(640, 40)
    .toBuffer();
  const names = Array.from({ length: 40 }, (_, index) => `Visitor ${index + 10}`);
  await device.goOffline();
  for (const name of names) {
    await openReader(device, 'Read card');
    await choosePicture(device, 'Gallery', picture);
    await device.fillFields({ ...VISITOR_FIELDS, 'First name': name });
    await device.tap('Save and continue');
    await device.fillFields({ 'General note': name });
    await device.tap('Save');
  }
  await device.getButton('New conversation').waitFor();
  await device.reloadAt(CONVERSATION_LIST_URL);
  await expect(device.getButton('Sync: Offline, 80 changes waiting')).toBeVisible();

  await device.goOnline();
  await expect(device.getButton('Sync: Up to date')).toBeVisible({ timeout: 120_000 });

  const photoUrls = (await server.store.find('people', {})).map((person) => person.cardImageUrl);
  const storedUrls = (await server.store.find('mediaFiles', {})).map(({ id }) => `/media/${id}`);
  expect(await listServerNotes(server)).toEqual(names);
  expect([storedUrls.length, photoUrls.sort()]).toEqual([names.length, storedUrls.sort()]);
});

test('the third of ten queued writes is refused while the others arrive', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  const notes = [...'ABCDEFGHIJ'];
  await device.goOffline();
  for (const note of notes)
    await logConversation(device, { ...VISITOR_FIELDS, 'First name': note }, { 'General note': note });
  await device.page.route(
    (url) => url.pathname === '/conversations',
    (route) =>
      route.request().postDataJSON().generalNote === 'C'
        ? route.fulfill({ status: 403, json: { code: 'forbidden', message: 'Refused.' } })
        : route.fallback(),
  );
  await device.goOnline();

  await expect.poll(() => listServerNotes(server)).toEqual(notes.filter((note) => note !== 'C'));
  await device.tap('Sync: 1 change needs attention');
  await expect(device.getRows('sync-problem')).toContainText('Conversation with C Aydın');
});

test('a session that expires mid-form returns to that form after signing in', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await startConversation(device);
  await device.fillFields({ 'General note': 'Half written' });
  await server.setFaults({ status: 401 });
  await expect(device.getText('Your session has ended.')).toBeVisible();

  await server.setFaults({});
  await device.signIn('staff');
  await expect(device.getField('General note')).toHaveValue('Half written');
  await device.tap('Save');

  await expect.poll(() => listServerNotes(server)).toEqual(['Half written']);
});

test('another user neither sees nor sends the queue of the previous one', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await device.goOffline();
  await logConversation(device, VISITOR_FIELDS, { 'General note': 'Queued by staff' });
  await signOut(device);
  await device.goOnline();

  await device.signIn('manager');
  await device.chooseStand();
  await expect(device.getButton('Sync: Up to date')).toBeVisible();
  await expect(device.getRows('conversation-row')).toHaveCount(0);
  expect(await listServerNotes(server)).toEqual([]);

  await signOut(device);
  await device.signIn('staff');
  await expect.poll(() => listServerNotes(server)).toEqual(['Queued by staff']);
});

test('a full disk keeps the form open and says so', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startConversation(device);
  await device.fillFields({ 'General note': 'Not stored' });
  await device.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await device.tap('Save');

  await expect(device.getText('Not saved: this device could not store it.')).toBeVisible();
  await expect(device.getField('General note')).toHaveValue('Not stored');
});

test('unsent work shared as a file can be sent from elsewhere and still arrives once', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice('staff');
  await device.goOffline();
  await logConversation(device, VISITOR_FIELDS, { 'General note': 'From the file' });
  await device.tap(/^Sync:/);
  const file = await device.downloadFile('Share unsent work as a file');

  const [{ request }] = JSON.parse(file.toString()).writes;
  const response = await (
    await server.signIn('staff')
  ).sendRequest(request.method, request.path, request.body, request.headers);
  await device.goOnline();

  await expect(device.getText('Up to date')).toBeVisible();
  expect([response.status, await listServerNotes(server)]).toEqual([201, ['From the file']]);
});
