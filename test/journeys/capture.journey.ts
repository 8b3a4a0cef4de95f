import sharp from 'sharp';
import { layOutLines } from '../fixtures/freshCards';
import { createPerson, eventId } from '../support/builders';
import { renderCardPicture } from '../support/cardPictures';
import { listStoredUrls } from './support/browserStorage';
import { choosePicture, openReader } from './support/capture';
import { CONVERSATION_LIST_URL, VISITOR_FIELDS, VISITOR_VCARD } from './support/conversations';
import { expect, test } from './support/fixtures';

const BADGE_NUMBER = '270045518';
const CARD_LINES = layOutLines([
  'Gül Özkaya @56',
  'Satın Alma Müdürü @30',
  'Yelken Medikal A.Ş. @32,60,300',
  'Faks +90 216 555 01 21 @28',
  'Cep +90 533 555 01 22 @28',
  'gul@yelken.example @28',
]);

test('a MECARD fills in the form, which opens on the first gap', async ({ openDevice, camera }) => {
  await camera.showQrCode('MECARD:N:Özkaya,Gül;TEL:+905335550122;;');
  const device = await openDevice('staff');
  await openReader(device, 'Scan code');

  await expect(device.getField('Last name')).toHaveValue('Özkaya');
  await expect(device.getField('Phone')).toHaveValue('+905335550122');
  await expect(device.getField('Company')).toBeFocused();
});

test('the vCard of a known person skips the form and adds its values', async ({ openDevice, camera, server }) => {
  const manager = await server.signIn('manager');
  await createPerson(manager, {
    firstName: 'Lukas',
    lastName: 'Schäfer',
    email: 'lukas@zahnwerk.example',
  });
  await camera.showQrCode(VISITOR_VCARD);
  const device = await openDevice('staff');
  await openReader(device, 'Scan code');

  await expect(device.getByRole('heading', 'What about?')).toBeVisible();
  await expect(device.getText('Lukas Schäfer')).toBeVisible();
  await expect
    .poll(() => manager.list('/people', { eventId }))
    .toMatchObject([{ alternateValues: [{ field: 'company', value: 'Zahnwerk Süd GmbH' }] }]);
});

test('a badge number finds its person on the second scan', async ({ openDevice, camera }) => {
  await camera.showQrCode(BADGE_NUMBER);
  const device = await openDevice('staff');
  await openReader(device, 'Scan code');
  await expect(device.getText('This badge holds no name.')).toBeVisible();
  await device.fillFields(VISITOR_FIELDS);
  await device.tap('Save and continue');
  await device.tap('Save');
  await openReader(device, 'Scan code');

  await expect(device.getByRole('heading', 'What about?')).toBeVisible();
  await expect(device.getRows('person-row')).toHaveText([/Elif Aydın.*Met by/]);
});

test('an unknown badge is completed with a photographed card', async ({ openDevice, camera }) => {
  await camera.showQrCode(BADGE_NUMBER);
  const device = await openDevice('staff');
  await openReader(device, 'Scan code');
  await device.getText('This badge holds no name.').waitFor();
  await camera.showImage(await renderCardPicture(CARD_LINES), { width: 1280, height: 1280 });
  await device.tap('Read card');
  await device.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await device.tap('Take photo');
  await expect(device.getField('Email')).toHaveValue('gul@yelken.example');
  await device.tap('Save and continue');
  await device.tap('Save');
  await camera.showQrCode(BADGE_NUMBER);
  await openReader(device, 'Scan code');

  await expect(device.getRows('person-row')).toContainText('Gül Özkaya');
});

test('a card from the gallery, saved offline, reaches a second device with its photo but no EXIF data', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice('staff');
  await device.goOffline();
  await openReader(device, 'Read card');
  const picture = sharp(await renderCardPicture(CARD_LINES, { angle: 6 }));
  await choosePicture(
    device,
    'Gallery',
    await picture
      .withExif({ IFD3: { GPSLatitude: '50/1 56/1 0/1' } })
      .jpeg({ quality: 100 })
      .toBuffer(),
  );
  await expect(device.getField('Company')).toHaveValue('Yelken Medikal A.Ş.');
  await expect(device.getField('Phone')).toHaveValue('+90 533 555 01 22');
  await device.tap('Save and continue');
  await device.tap('Save');
  await expect(device.getRows('conversation-row')).toContainText('Pending sync');
  await device.goOnline();
  await device.reloadAt(CONVERSATION_LIST_URL);
  const manager = await server.signIn('manager');
  await expect
    .poll(() => manager.list('/people', { eventId }))
    .toMatchObject([{ source: 'card', cardImageUrl: expect.any(String) }]);
  const [{ cardImageUrl }] = await manager.list('/people', { eventId });
  expect((await sharp((await manager.get(cardImageUrl)).body).metadata()).exif).toBeUndefined();

  const secondDevice = await openDevice('manager');
  await secondDevice.tap(secondDevice.getRows('conversation-row'));
  await secondDevice.tap(/^Gül Özkaya/);
  await expect(secondDevice.getButton('Enlarge the business card').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1280,
  );
});

test('a recognized line goes into the field that the user picks', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await openReader(device, 'Read card');
  await choosePicture(device, 'Gallery', await renderCardPicture(CARD_LINES));
  await device.tap('Satın Alma Müdürü');
  await device.tap(/^Company/);

  await expect(device.getField('Company')).toHaveValue('Satın Alma Müdürü');
});

test('discarding a draft deletes its photo', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await openReader(device, 'Read card');
  await choosePicture(device, 'Gallery', await renderCardPicture([]));
  await device.getButton('Enlarge the business card').waitFor();
  const fileCount = (await listStoredUrls(device)).length;
  await device.tap('Back');
  await device.tap('Back');
  await device.tapAndConfirm('Discard');

  await expect.poll(() => listStoredUrls(device)).toHaveLength(fileCount - 1);
});
