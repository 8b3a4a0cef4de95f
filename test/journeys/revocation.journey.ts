import { DEV_USERS } from '@/dev/accounts';
import { buildPerson, createConversation, eventId } from '../support/builders';
import { uploadCardPhoto } from '../support/cardPhotos';
import { createCatalogFile } from '../support/catalogFiles';
import { listStoredUrls, searchBrowserStorage } from './support/browserStorage';
import { expect, test } from './support/fixtures';

const NOTE = 'Confidential budget';

/** Retries, because a file cannot be read while the app writes to it. */
function expectStorage(device, expectedStorage) {
  return expect(async () => {
    const storage = {
      storesWithNote: await searchBrowserStorage(device, new RegExp(NOTE)),
      mediaUrls: await listStoredUrls(device),
    };
    expect(storage).toEqual(expectedStorage);
  }).toPass({ timeout: 20_000 });
}

/** Returns a device that has downloaded a colleague's conversation with its card photo, and a catalog file. */
async function openPreparedDevice(openDevice, admin) {
  const cardImageUrl = await uploadCardPhoto(admin);
  await createConversation(admin, { person: buildPerson({ cardImageUrl }), generalNote: NOTE });
  const { fileUrl } = await createCatalogFile(admin, 'Implants');
  const device = await openDevice('staff');
  await device.openTab('Catalog');
  await device.tap(/^Prepare for the fair/);
  await device.tap('Download everything');
  await expectStorage(device, { storesWithNote: ['files'], mediaUrls: [cardImageUrl, fileUrl].sort() });
  return { device, fileUrl };
}

test('a device that is signed out remotely keeps only its catalog files', async ({ openDevice, server }) => {
  const admin = await server.signIn('admin');
  const { device, fileUrl } = await openPreparedDevice(openDevice, admin);
  const devicesPath = `/users/${DEV_USERS.staff.id}/devices`;
  const [{ id: deviceId }] = await admin.list(devicesPath);

  await admin.sendRequest('DELETE', `${devicesPath}/${deviceId}`);

  await expect(device.getText('Your session has ended.')).toBeVisible();
  await expectStorage(device, { storesWithNote: [], mediaUrls: [fileUrl] });

  await device.signIn('staff');
  await device.openTab('Catalog');
  await expect(device.getRows('catalog-file-row')).toHaveText([/Available offline/]);
});

test('a device that is removed from an event drops its records and files', async ({ openDevice, server }) => {
  const admin = await server.signIn('admin');
  const { device } = await openPreparedDevice(openDevice, admin);

  await admin.sendRequest('DELETE', `/events/${eventId}/members/${DEV_USERS.staff.id}`);

  await expect(device.getText('No event assigned')).toBeVisible();
  await expectStorage(device, { storesWithNote: [], mediaUrls: [] });
});
