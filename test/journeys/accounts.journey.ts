import { resolve } from 'node:path';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { postLogin, signInAs } from '../support/accounts';
import { createLead } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { acceptInvitation, COLLEAGUE, sendInvitation, signInWithCompanyAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

const STAFF_EMAIL = DEV_USERS.staff.email;
const NEW_PASSWORD = 'a different password';

/** Signs in and opens a screen by its link, with no stand selected. */
async function signInAndOpen(device, userName, path) {
  await device.signIn(userName);
  await device.getButton(/Hall 4, C-20/).waitFor();
  await device.page.goto(`${device.serverUrl}/app/${path}`);
  return device;
}

test('an invitation whose mail failed is sent again and accepted', async ({ openDevice, server }) => {
  const admin = await signInAndOpen(await openDevice(), 'admin', 'admin/accounts');
  server.mailbox.isRejecting = true;
  await sendInvitation(admin, COLLEAGUE, [/Dental Expo/]);
  await expect(admin.getText('Account created, email not sent')).toBeVisible();
  server.mailbox.isRejecting = false;
  await admin.tap('Send again');
  await expect(admin.getButton(/Jonas Müller/)).toContainText('Invited');

  const colleague = await openDevice();
  await acceptInvitation(colleague, server.mailbox);
  await expect(colleague.getButton(/Hall 4, C-20/)).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ openDevice, server }) => {
  const device = await openDevice();
  await device.fillFields({ Email: STAFF_EMAIL });
  await device.tap('Forgot password?');
  await device.tap('Send code');
  await device.fillFields({ Code: '0000-0000', 'New password': NEW_PASSWORD });
  await device.tap('Save and sign in');
  await expect(device.getText('This code is wrong or no longer valid.')).toBeVisible();

  await device.fillFields({ Code: await server.mailbox.takeCode(STAFF_EMAIL) });
  await device.tap('Save and sign in');
  await expect(device.getButton(/Hall 4, C-20/)).toBeVisible();
});

test('a password is changed in Settings', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await device.tap('Settings');
  await device.tap('Change password');
  await device.fillFields({ 'Current password': DEV_PASSWORD, 'New password': NEW_PASSWORD });
  await device.tap('Save');

  await expect(device.getText('Password changed')).toBeVisible();
  expect((await postLogin(server, { email: STAFF_EMAIL, password: NEW_PASSWORD })).status).toBe(200);
});

test('an administrator signs a lost phone out', async ({ openDevice, server }) => {
  const phone = await signInAs(server, { email: STAFF_EMAIL, password: DEV_PASSWORD, device: { name: 'Pixel 9' } });
  const admin = await signInAndOpen(await openDevice(), 'admin', 'admin/accounts');
  await admin.tap(/Deniz Kaya/);
  await expect(admin.getRows('device-row')).toContainText(/Pixel 9.*Last sync/);
  await admin.tapAndConfirm('Sign out');

  await expect(admin.getText('Not signed in on any device.')).toBeVisible();
  expect((await phone.get('/me')).status).toBe(401);
});

test('disabling an account hands its leads to a colleague', async ({ openDevice, server }) => {
  const lead = await createLead(await server.signIn('staff'));
  const admin = await signInAndOpen(await openDevice(), 'admin', `admin/accounts/${DEV_USERS.staff.id}`);
  await admin.tap('Disable account');
  await admin.tap(/^Hand over to/);
  await admin.tap(admin.getByRole('radio', 'Miriam Vogt'));
  await admin.tap('Disable');

  await expect(admin.getRows('account-row')).toContainText('Disabled');
  const manager = await server.signIn('manager');
  expect((await manager.read(`/leads/${lead.id}`)).ownerId).toBe(DEV_USERS.manager.id);
});

test("a device takes another server from Admin's QR code", async ({ openDevice, camera, server }) => {
  const admin = await signInAndOpen(await openDevice(), 'admin', 'admin/server-code');
  await camera.showImage(
    await admin
      .getByRole('img', /QR code/)
      .locator('svg:has(path)')
      .screenshot(),
  );
  const previousServer = await startTestServer({
    storeKind: 'memory',
    sample: 'none',
    webAppDirectory: resolve('dist/web'),
  });
  try {
    // Only phones offer this screen. Like a phone, this browser has no content security policy.
    const device = await openDevice(undefined, { bypassCSP: true, allowedOrigins: [previousServer.url] });
    await device.page.goto(`${previousServer.url}/app/server/scan`);
    await expect(device.getText(server.url)).toBeVisible();
    await device.tap('Connect');
    await device.signIn('staff');
    await expect(device.getButton(/Hall 4, C-20/)).toBeVisible();
  } finally {
    await previousServer.stop();
  }
});

test.describe('with an OpenID provider', () => {
  test.use({ serverOptions: { hasOpenIdProvider: true } });

  test('a colleague signs in with their company account', async ({ openDevice, server }) => {
    const device = await openDevice(undefined, { allowedOrigins: [server.openIdProvider.settings.OIDC_ISSUER] });
    await signInWithCompanyAccount(device, STAFF_EMAIL);
    await expect(device.getButton(/Hall 4, C-20/)).toBeVisible();
    await expect(device.page).not.toHaveURL(/code=/);
  });

  test('a company account without an invitation is told so', async ({ openDevice, server }) => {
    const device = await openDevice(undefined, { allowedOrigins: [server.openIdProvider.settings.OIDC_ISSUER] });
    await signInWithCompanyAccount(device, 'stranger@company.example');
    await expect(device.getText('This company account has not been invited to Standbook.')).toBeVisible();
  });
});
