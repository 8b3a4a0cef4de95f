import { strFromU8, unzipSync } from 'fflate';
import { DEV_USERS } from '@/dev/accounts';
import { createMarkedVisitor, searchServer } from '../support/personalData';
import { openAdmin, openRow } from './support/admin';
import { searchBrowserStorage } from './support/browserStorage';
import { logConversation, VISITOR_FIELDS } from './support/conversations';
import { expect, test } from './support/fixtures';

test('a visitor reads the notice in their language and agrees to marketing', async ({ server, openDevice }) => {
  const admin = await server.signIn('admin');
  await admin.update('/company', { privacyNotice: { en: 'We keep your card.', de: 'Wir speichern Ihre Karte.' } });
  const device = await openDevice('staff');
  await device.goOffline();
  await device.tap('New conversation');
  await device.tap('Type it in');
  await device.fillFields(VISITOR_FIELDS);
  const noticeBox = device.getByRole('checkbox', 'Privacy notice given');
  const marketingBox = device.getByRole('checkbox', /^Agrees to marketing/);
  await expect(noticeBox).not.toBeChecked();

  await device.tap('Show it to the visitor');
  await device.tap(device.getByRole('radio', 'Deutsch'));
  await expect(device.getText('Wir speichern Ihre Karte.')).toBeVisible();
  await device.tap('Zur Kenntnis genommen');
  await expect(noticeBox).toBeChecked();
  await expect(marketingBox).not.toBeChecked();

  await device.tap(marketingBox);
  await device.tap('Save and continue');
  await device.tap('Save');
  await device.tap(device.getRows('conversation-row'));
  await device.tap(/^Elif Aydın/);
  const attestation = new RegExp(`^Recorded by ${DEV_USERS.staff.displayName} · .+\\d\\d:\\d\\d$`);
  await expect(device.getRows('consent-card').getByText(attestation)).toHaveCount(2);
});

test('an administrator exports and erases a person, who then leaves an offline phone', async ({
  server,
  openDevice,
}) => {
  const { marker, pattern, fields } = await createMarkedVisitor(await server.signIn('manager'));
  const typedFields = { ...VISITOR_FIELDS, 'Last name': marker, Email: fields.email };
  const phone = await openDevice('staff');
  await logConversation(phone, typedFields, { 'General note': `${marker} came back` });
  await phone.goOffline();
  await logConversation(phone, typedFields, { 'General note': `${marker} came a third time` });
  await phone.tap('New conversation');
  await phone.tap('Type it in');
  await phone.fillFields(typedFields);
  await expect(async () =>
    expect(await searchBrowserStorage(phone, pattern)).toEqual(['files', 'localStorage']),
  ).toPass();

  const laptop = await openDevice();
  await laptop.signIn('admin');
  await openAdmin(laptop);
  await openRow(laptop, 'Personal data');
  await laptop.fillFields({ 'Name, company, email or phone': fields.email });
  await laptop.tap(laptop.getRows('person-row'));
  const archive = unzipSync(await laptop.downloadFile('Export data'));
  expect(strFromU8(archive['report.txt'])).toContain(`General note: ${marker} came back`);

  await laptop.tap('Erase this person');
  await laptop.goOffline();
  await laptop.tap('Erase for good');
  await expect(laptop.getText('This needs a connection')).toBeVisible();
  await laptop.goOnline();
  await laptop.tap('Erase for good');
  await expect(laptop.getText('Nothing found')).toBeVisible();

  await phone.goOnline();
  await expect(async () => expect(await searchBrowserStorage(phone, pattern)).toEqual([])).toPass();
  expect(await searchServer(server, pattern)).toEqual([]);

  await laptop.tap('Back');
  await openRow(laptop, 'Audit log');
  await expect(laptop.getRows('audit-row')).toContainText([
    `Person erased${DEV_USERS.admin.displayName}`,
    'Data exported: Erased person',
  ]);
});
