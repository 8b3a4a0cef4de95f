import { DEV_USERS } from '@/dev/accounts';
import { createFair } from '../support/builders';
import { logConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

test('acceptance check 1: an account with no events sees "No event assigned"', async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn('newcomer');
  await expect(device.getText('No event assigned — contact your administrator')).toBeVisible();
});

test('a wrong password shows a message until the language changes, and keeps the email', async ({ openDevice }) => {
  const device = await openDevice();
  await device.fillFields({ Email: DEV_USERS.staff.email, Password: 'incorrect password' });
  await device.tap('Sign in');
  await expect(device.getText('The email or password is wrong.')).toBeVisible();
  await expect(device.getField('Email')).toHaveValue(DEV_USERS.staff.email);

  await device.tap(device.getByRole('radio', 'DE'));
  await expect(device.getText('The email or password is wrong.')).toHaveCount(0);
});

test('the header chip switches to another event and its own list', async ({ openDevice, server }) => {
  await createFair(await server.signIn('admin'), ['staff']);
  const device = await openDevice();
  await device.signIn('staff');
  await device.tap(device.getByRole('radio', /Dental Expo/));
  await device.chooseStand();
  await logConversation(device);

  await device.tap(/Change event or stand/);
  await device.tap(device.getByRole('radio', /Istanbul Dental Show/));
  await device.tap('B-12');

  await expect(device.getButton(/^Istanbul Dental Show · B-12/)).toBeVisible();
  await expect(device.getText('No conversations yet')).toBeVisible();
});

test('the language chosen in Settings is saved to the account', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await device.tap('Settings');
  await device.tap(device.getByRole('radio', 'Türkçe'));

  await expect(device.getByRole('heading', 'Ayarlar')).toBeVisible();
  const staff = await server.signIn('staff');
  await expect.poll(async () => (await staff.read('/me')).language).toBe('tr');
});

test('signing out names the unsent changes and sends them after the next sign-in', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.goOffline();
  await logConversation(device);
  await device.tap('Settings');
  await device.tap('Sign out');
  await expect(device.getText('1 change has not been sent')).toBeVisible();
  await device.tap(device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));
  await device.getButton('Sign in').waitFor();

  await device.goOnline();
  await device.signIn('staff');

  await expect(device.getButton('Sync: Up to date')).toBeVisible();
  await expect(device.getRows('conversation-row')).toContainText('Elif Aydın');
});

test('a second tab offers to take over the storage', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  const secondTab = await device.page.context().newPage();
  await secondTab.goto(`${server.url}/app/`);
  await secondTab.getByRole('button', { name: 'Use it here' }).click();

  await expect(secondTab.getByText('No conversations yet')).toBeVisible();
  await expect(device.getText('Standbook is open in another tab')).toBeVisible();
});
