import { renderCardPicture } from '../support/cardPictures';
import { choosePicture, openReader } from './support/capture';
import { expect, test } from './support/fixtures';

test.use({ isCameraDenied: true });

test('a denied camera is explained and leads to typing', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.tap('New conversation');
  await device.tap('Scan code');
  await expect(device.getText('The camera is not available')).toBeVisible();

  await device.tap('Type it in');
  await expect(device.getField('First name')).toBeFocused();
});

test('with the camera denied, a blank picture from the gallery gives an empty form and a hint', async ({
  openDevice,
}) => {
  const device = await openDevice('staff');
  await openReader(device, 'Read card');
  await expect(device.getText('The camera is not available')).toBeVisible();
  await choosePicture(device, 'Choose a card photo', await renderCardPicture([]));

  await expect(device.getText('No text was found in this picture.')).toBeVisible();
  await expect(device.getField('First name')).toHaveValue('');
});
