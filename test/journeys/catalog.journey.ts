import { readFile } from 'node:fs/promises';
import { createPerson } from '../support/builders';
import { buildPdf, createCatalogFile, uploadPdf } from '../support/catalogFiles';
import { listStoredUrls } from './support/browserStorage';
import { expectPdfText, getViewer, openCatalogFile, stallNextDownload } from './support/catalog';
import { expect, test } from './support/fixtures';

test('acceptance check 11: with no products configured, Catalog shows the empty state', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.openTab('Catalog');
  await expect(device.getText('No products configured')).toBeVisible();
  await expect(device.getRows('product-row')).toHaveCount(0);
});

test.describe('with the sample products', () => {
  test.use({ serverOptions: { sample: 'full' } });

  test('a product is found by category and name, and shows its contents', async ({ openDevice }) => {
    const device = await openDevice('staff');
    await device.openTab('Catalog');
    await device.tap(device.getByRole('radio', 'Implants'));
    await expect(device.getRows('product-row')).toHaveCount(2);
    await device.page.getByPlaceholder('Product or PDF name').fill('stage');
    await expect(device.getRows('product-row')).toHaveText([/Two Stage Implant.*Novadent, Ossimed/]);

    await device.tap(device.getRows('product-row'));
    await expect(device.getRows('product-contents')).toHaveText(/Straight abutment75% of the quantity€24\.50/);
    await expect(device.getButton('Add to quotation')).toBeVisible();
  });
});

test('a PDF is paged, zoomed and shared', async ({ openDevice, server }) => {
  const bytes = await buildPdf('Implants', 40);
  await createCatalogFile(await server.signIn('admin'), 'Implants', { bytes });
  const device = await openDevice('staff');
  await openCatalogFile(device, 'Implants');

  await device.tap('Page 1 of 40');
  await device.fillFields({ Page: '30' });
  await device.tap('Show page');
  await expectPdfText(device, 'Chapter 30');
  await expect(getViewer(device).locator('[data-page-number="15"] canvas')).toHaveCount(0);

  const measurePageWidth = async () => (await getViewer(device).locator('.page').nth(29).boundingBox()).width;
  const initialWidth = await measurePageWidth();
  await device.tap('Zoom in');
  await expect.poll(async () => (await measurePageWidth()) / initialWidth).toBeCloseTo(1.5, 1);

  expect(await device.downloadFile('Share')).toEqual(bytes);
});

test('a PDF opened once opens after a restart with the API unreachable', async ({ openDevice, server }) => {
  await createCatalogFile(await server.signIn('admin'), 'Implants');
  const device = await openDevice('staff');
  await openCatalogFile(device, 'Implants');
  await expectPdfText(device, 'Implants');
  await device.tap('Back');

  await device.goOffline();
  await device.reloadAt(/\/catalog$/);
  await expect(device.getRows('catalog-file-row')).toHaveText([/Available offline/]);
  await openCatalogFile(device, 'Implants');
  await expectPdfText(device, 'Implants');
});

test('a broken download leaves no partial file', async ({ openDevice, server }) => {
  await createCatalogFile(await server.signIn('admin'), 'Implants', { bytes: await buildPdf('Implants', 20) });
  const device = await openDevice('staff');
  const dropConnection = stallNextDownload(server);
  await openCatalogFile(device, 'Implants');
  await expect(device.getByRole('progressbar', 'Downloading')).toHaveAttribute('aria-valuenow', '50');

  dropConnection();
  await expect(device.getText('The download did not finish')).toBeVisible();
  expect(await listStoredUrls(device)).toEqual([]);

  await device.tap('Try again');
  await expectPdfText(device, 'Implants');
});

test('a replaced file is fetched again and its previous copy is deleted', async ({ openDevice, server }) => {
  const admin = await server.signIn('admin');
  const { id } = await createCatalogFile(admin, 'Prices');
  const device = await openDevice('staff');
  await openCatalogFile(device, 'Prices');
  await expectPdfText(device, 'Prices');
  await device.tap('Back');

  const replacement = await uploadPdf(admin, await buildPdf('New prices'));
  await admin.update(`/catalog-files/${id}`, replacement);
  await expect.poll(() => listStoredUrls(device)).toEqual([replacement.fileUrl]);

  await device.goOffline();
  await openCatalogFile(device, 'Prices');
  await expectPdfText(device, 'New prices');
});

test('a replaced file stays readable until its replacement is stored', async ({ openDevice, server }) => {
  const admin = await server.signIn('admin');
  const { id } = await createCatalogFile(admin, 'Prices');
  const device = await openDevice('staff');
  await openCatalogFile(device, 'Prices');
  await expectPdfText(device, 'Prices');

  const replacement = await uploadPdf(admin, await buildPdf('New edition'));
  await device.page.route(server.url + replacement.fileUrl, (route) => route.abort());
  await admin.update(`/catalog-files/${id}`, replacement);
  await device.tap('Open previous version');
  await expectPdfText(device, 'Prices');
  await expect(device.getText(/^This is the previous version/)).toBeVisible();
});

test('Prepare for the fair reports ready only when every file is stored', async ({ openDevice, server }) => {
  const admin = await server.signIn('admin');
  const uploadImage = async () => (await admin.upload('/media', await readFile('assets/mark.png'))).body.url;
  const { fileUrl } = await createCatalogFile(admin, 'Implants');
  const { logoUrl } = await admin.update('/company', { logoUrl: await uploadImage() });
  const { cardImageUrl } = await createPerson(admin, { cardImageUrl: await uploadImage() });
  const device = await openDevice('staff');
  await device.openTab('Catalog');
  await device.tap(/^Prepare for the fair/);

  const captivePortalResponse = { contentType: 'text/html', body: '<h1>Sign in to the hall Wi-Fi</h1>' };
  await device.page.route(server.url + fileUrl, (route) => route.fulfill(captivePortalResponse), { times: 1 });
  await device.tap('Download everything');
  await expect(device.getText('Something is still missing')).toBeVisible();
  await expect(device.getText(/^1 file to download, about \d+ KB$/)).toBeVisible();

  await device.tap('Try again');
  await expect(device.getText('This device is ready for the fair')).toBeVisible();
  expect(await listStoredUrls(device)).toEqual([fileUrl, logoUrl, cardImageUrl].sort());
});
