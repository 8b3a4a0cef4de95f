import { expect, test } from './support/fixtures';

test('a sheet opens with the focus on its Close button', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.tap('Settings');
  await device.getButton('Sign out').press('Enter');

  await expect(device.getButton('Close')).toBeFocused();
});
