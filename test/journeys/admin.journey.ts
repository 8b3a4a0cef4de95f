import sharp from 'sharp';
import { DEV_USERS, seedAccounts } from '@/dev/accounts';
import { eventId, standId } from '../support/builders';
import {
  addMember,
  BRAND_NAME,
  buildPdfFile,
  CATALOG_TITLE,
  createBrand,
  createEvent,
  createProduct,
  createStand,
  createTemplate,
  EVENT,
  fillComponents,
  openAdmin,
  openRow,
  PRODUCT,
  saveForm,
  uploadCatalog,
} from './support/admin';
import { startConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

async function waitUntilSynced(device) {
  await expect(device.getButton('Sync: Up to date')).toBeVisible();
}

async function openNewTemplate(server, openDevice) {
  const admin = await server.signIn('admin');
  const { id: brandId } = await admin.create('/brands', { name: BRAND_NAME });
  const { id: productId } = await admin.create('/products', { ...PRODUCT, group: 'implant', brandIds: [brandId] });
  const device = await openDevice('admin');
  await openAdmin(device);
  await openRow(device, 'Templates');
  await openRow(device, PRODUCT.name);
  return { admin, device, productId, brandId };
}

test.describe('before any event exists', () => {
  test.use({ serverOptions: { sample: 'none' } });

  test('an administrator sets the company up offline', async ({ server, openDevice }) => {
    await seedAccounts(server.store);
    const device = await openDevice();
    await device.signIn('admin');
    await expect(device.getButton('Create an event')).toBeVisible();

    await device.goOffline();
    await openAdmin(device);
    for (const runStep of [createEvent, createStand, createBrand, createProduct, createTemplate, uploadCatalog])
      await runStep(device);
    await addMember(device, DEV_USERS.staff.displayName);
    await expect(device.getButton('Fill in the letterhead')).toBeVisible();
    await device.tap('Back');
    await device.goOnline();
    await waitUntilSynced(device);
    await device.chooseStand(/Hall 10, B-12/);

    const staff = await server.signIn('staff');
    const [event] = await staff.list('/events');
    expect(event).toMatchObject({ ...EVENT, timeZone: 'Europe/Berlin', currency: 'EUR' });
    expect(await staff.list('/catalog-files', { eventId: event.id })).toMatchObject([{ title: CATALOG_TITLE }]);
    expect(await staff.list('/templates')).toMatchObject([
      { components: [{ factor: 1, listPrices: { EUR: 89.9 } }, { factor: 0.75 }, { factor: 0.25 }] },
    ]);
  });
});

test('the template preview follows the rules and the main quantity', async ({ server, openDevice }) => {
  const { device } = await openNewTemplate(server, openDevice);
  await fillComponents(device);
  await expect(device.getRows('template-preview-line')).toHaveText([/^8 ×/, /^6 ×/, /^2 ×/]);
  await expect(device.getRows('template-preview-total')).toContainText('€866.20');

  await device.fillFields({ 'Number of implants': '10' });
  await expect(device.getRows('template-preview-line')).toHaveText([/^10 ×/, /^8 ×/, /^2 ×/]);

  await device.tap('Remove component 3');
  await expect(device.getText('The shares add up to 75%.')).toBeVisible();
  await device.tap('Save');
  await expect(device.getText('The shares must add up to 100%.')).toBeVisible();
});

test('a template that another administrator created first can be saved over theirs', async ({ server, openDevice }) => {
  const { admin, device, productId, brandId } = await openNewTemplate(server, openDevice);
  await device.goOffline();
  await device.fillFields({ Name: 'Offline component' });
  await saveForm(device);
  await device.tap('Back');
  await admin.create('/templates', {
    productId,
    brandId,
    components: [{ name: 'Drill', ruleType: 'fixed', factor: 1 }],
  });
  await device.goOnline();

  await device.tap(/needs attention/);
  await device.tap('Edit');
  await expect(device.getText('Another administrator has created this template')).toBeVisible();
  await saveForm(device);
  await expect.poll(() => admin.list('/templates')).toMatchObject([{ components: [{ name: 'Offline component' }] }]);
});

test('a catalog file is replaced only by a real PDF', async ({ server, openDevice }) => {
  const device = await openDevice('admin');
  await openAdmin(device);
  await uploadCatalog(device);
  await openRow(device, 'Catalog files');
  await openRow(device, CATALOG_TITLE);

  const secondEdition = await buildPdfFile('Second edition');
  await device.chooseFile('Replace PDF', { ...secondEdition, buffer: Buffer.from('<html>Renamed page</html>') });
  await expect(device.getText('This file is not a PDF.')).toBeVisible();
  await device.chooseFile('Replace PDF', secondEdition);
  await expect(device.getText(secondEdition.name)).toBeVisible();
  await saveForm(device);
  await device.tap('Back');
  await waitUntilSynced(device);

  const staff = await server.signIn('staff');
  const [{ fileUrl }] = await staff.list('/catalog-files', { eventId });
  expect(await staff.read(fileUrl)).toEqual(secondEdition.buffer);
});

test('a letterhead draft keeps its scaled-down logo across a restart', async ({ server, openDevice }) => {
  const device = await openDevice('admin');
  await openAdmin(device);
  await openRow(device, 'Letterhead');
  const buffer = await sharp({ create: { width: 1600, height: 400, channels: 3, background: 'navy' } })
    .jpeg()
    .toBuffer();
  await device.chooseFile('Choose logo', { name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(device.getButton('Replace logo')).toBeEnabled();

  await device.page.reload();
  await device.fillFields({ 'Company name': 'Marmara Dental', 'Terms, Deutsch': 'Zahlbar in 30 Tagen.' });
  await saveForm(device);
  await waitUntilSynced(device);

  const staff = await server.signIn('staff');
  const company = await staff.read('/company');
  expect(company).toMatchObject({ name: 'Marmara Dental', terms: { de: 'Zahlbar in 30 Tagen.', en: '' } });
  expect(await sharp(await staff.read(company.logoUrl)).metadata()).toMatchObject({ width: 800, height: 200 });
});

test('archiving an event lets staff finish the conversation that they are typing', async ({ server, openDevice }) => {
  const staffDevice = await openDevice('staff');
  await startConversation(staffDevice);
  const admin = await server.signIn('admin');
  await admin.update(`/events/${eventId}`, { name: 'Past Expo', archived: true });
  await expect(staffDevice.getButton(/^Past Expo/)).toBeVisible();

  await staffDevice.tap('Save');
  await expect(staffDevice.getText('No event assigned')).toBeVisible();
  await expect.poll(() => admin.list('/conversations', { eventId, standId })).toHaveLength(1);
});

test('a manager cannot open Admin, even by a link', async ({ server, openDevice }) => {
  const device = await openDevice('manager');
  await expect(device.getByRole('tab', 'Admin')).toHaveCount(0);
  await device.page.goto(`${server.url}/app/admin/events/${eventId}/edit`);
  await expect(device.getText('You cannot open this')).toBeVisible();
});
