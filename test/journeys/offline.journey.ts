import { eventId, standId } from '../support/builders';
import { HOUR_MS } from '../support/followUps';
import {
  CONVERSATION_LIST_URL,
  logConversation,
  startConversation,
  VISITOR_FIELDS,
  VISITOR_VCARD,
} from './support/conversations';
import { expect, test } from './support/fixtures';

const REFUSAL = { status: 403, json: { code: 'forbidden', message: 'Refused by the test.' } };

const isConversationRoute = (url) => url.pathname === '/conversations';

async function queueRefusedConversation(device) {
  await device.goOffline();
  await logConversation(device, VISITOR_FIELDS, { 'General note': 'First version' });
  await device.page.route(isConversationRoute, (route) => route.fulfill(REFUSAL), { times: 1 });
  await device.goOnline();
  await device.tap('Sync: 1 change needs attention');
}

test('a visitor scanned offline in four taps survives a restart and reaches a colleague', async ({
  openDevice,
  camera,
}) => {
  await camera.showQrCode(VISITOR_VCARD);
  const device = await openDevice('staff');
  const colleague = await openDevice('manager');
  await device.goOffline();

  await device.tap('New conversation');
  await device.tap('Scan code');
  await device.tap('Save and continue');
  await device.tap('Save');
  await expect(device.getRows('conversation-row')).toHaveText([/Lukas Schäfer.*Lead.*Pending sync/]);
  expect(device.tapCount).toBeLessThanOrEqual(4);

  await device.reloadAt(CONVERSATION_LIST_URL);
  await expect(device.getRows('conversation-row')).toHaveText([/Lukas Schäfer.*Pending sync/]);
  await expect(colleague.getRows('conversation-row')).toHaveCount(0);

  await device.goOnline();
  await expect(colleague.getRows('conversation-row')).toHaveText([/Lukas Schäfer.*Lead/]);
  await expect(device.getText('Pending sync')).toHaveCount(0);
});

test('the app starts signed in with its records while the API is unreachable', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await logConversation(device);
  await device.goOffline();
  await device.reloadAt(CONVERSATION_LIST_URL);

  await expect(device.getRows('conversation-row')).toContainText('Elif Aydın');
  await expect(device.getButton('Sync: Offline')).toBeVisible();
});

test('a half-filled form is back after a restart', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await startConversation(device);
  await device.fillFields({ 'General note': 'Interrupted by a call' });
  await device.page.goto(`${server.url}/app/`);

  await expect(device.getField('General note')).toHaveValue('Interrupted by a call');
  await expect(device.getText('Elif Aydın')).toBeVisible();
});

test('a form that was left is continued from the list with its stand and time', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await startConversation(device);
  await device.fillFields({ 'General note': 'Left for the next visitor' });
  for (const title of ['What about?', 'New person', 'Who is it?']) {
    await device.getByRole('heading', title).waitFor();
    await device.tap('Back');
  }
  await device.getButton('New conversation').waitFor();
  await expect(device.getText('Not saved yet: Elif Aydın')).toBeVisible();

  await device.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await device.tap(/Hall 4, C-20/);
  await device.tap(/Hall 11, F-08/);
  await device.tap('Continue');
  await expect(device.getField('First name')).toHaveValue('Elif');
  await device.tap('Save and continue');
  await expect(device.getField('General note')).toHaveValue('Left for the next visitor');
  await expect(device.getText(/started at Hall 4, C-20/)).toBeVisible();
  await device.tap('Save');
  await device.getButton('New conversation').waitFor();

  // The clock of the server has not advanced, so there the conversation is an hour old.
  const [conversation] = await (await server.signIn('staff')).list('/conversations', { eventId, standId });
  expect(Date.now() - Date.parse(conversation.createdAt)).toBeGreaterThan(HOUR_MS);
});

test('a second visitor neither overwrites the first nor inherits their notes', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startConversation(device);
  await device.fillFields({ 'General note': 'About Elif' });
  for (const title of ['What about?', 'New person']) {
    await device.getByRole('heading', title).waitFor();
    await device.tap('Back');
  }
  await device.tap('Type it in');
  await device.fillFields({ ...VISITOR_FIELDS, 'First name': 'Can' });
  await device.tap('Save and continue');
  await expect(device.getField('General note')).toHaveValue('');

  await device.tap('Save');
  await expect(device.getText('Not saved yet: Elif Aydın')).toBeVisible();
});

test('a refusal shows the message and leaves the form as it is', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.page.route(isConversationRoute, (route) => route.fulfill(REFUSAL));
  await startConversation(device);
  await device.fillFields({ 'General note': 'Still here' });
  await device.tap('Save');

  await expect(device.getText('Refused by the test.')).toBeVisible();
  await expect(device.getField('General note')).toHaveValue('Still here');
});

test('a slow save locks the form and lets the user continue', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.page.route(isConversationRoute, () => undefined);
  await startConversation(device);
  await device.tap('Save');
  await expect(device.getButton('Save')).toBeDisabled();
  await device.getField('General note').pressSequentially('Typed too late');
  await expect(device.getField('General note')).toHaveValue('');

  await device.tap('Continue without waiting');
  await expect(device.getRows('conversation-row')).toContainText('Pending sync');
});

test('a refused queued write can be edited and is then sent once', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await queueRefusedConversation(device);
  await device.tap('Edit');
  await expect(device.getField('General note')).toHaveValue('First version');
  await device.fillFields({ 'General note': 'Second version' });
  await device.tap('Save');

  await expect(device.getText('Up to date')).toBeVisible();
  expect(await (await server.signIn('manager')).list('/conversations', { eventId })).toMatchObject([
    { generalNote: 'Second version' },
  ]);
});

test('a refused queued write can be retried', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await queueRefusedConversation(device);
  await expect(device.getRows('sync-problem')).toContainText('Conversation with Elif Aydın');
  await device.tap('Retry');
  await expect(device.getText('Up to date')).toBeVisible();
});

test('a refused queued write can be discarded', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await queueRefusedConversation(device);
  await device.tapAndConfirm('Discard');
  await device.tap('Back');
  await expect(device.getText('No conversations yet')).toBeVisible();
});
