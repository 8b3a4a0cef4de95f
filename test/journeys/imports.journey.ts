import { createFair } from '../support/builders';
import { buildCsv, buildWorkbook, PRODUCT_ROWS, readAttendees, readProduct } from '../support/imports';
import { expect, test } from './support/fixtures';

function chooseImportFile(device, name, content) {
  return device.chooseFile('Choose file', { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('an administrator matches a column, checks the preview and resumes an interrupted import', async ({
  openDevice,
  server,
}) => {
  const { eventId } = await createFair(await server.signIn('admin'), ['staff']);
  const device = await openDevice();
  await device.signIn('admin');
  await expect(device.getText('Istanbul Dental Show')).toBeVisible();
  await device.page.goto(`${server.url}/app/import/people`);
  await device.tap('Event: Choose');
  await device.tap(device.getByRole('radio', 'Istanbul Dental Show'));
  const rows = [
    ['Ad Soyad', 'Çalıştığı yer', 'E-posta', 'Yaka kartı no'],
    ['İpek Işık', 'Boğaziçi Diş', 'ipek@bogazici.example', '100231'],
    ['Kerem Er', 'Ege Diş', 'kerem@', '100232'],
  ];
  await chooseImportFile(device, 'ziyaretçiler.csv', buildCsv(rows, { delimiter: ';' }));

  await device.tap(/Not imported: Çalıştığı yer/);
  await device.tap('Çalıştığı yer: Do not import');
  await device.tap(device.getByRole('radio', 'Company'));
  await device.tap('Show preview');
  await expect(device.getRows('import-entry')).toHaveText([/Kerem Er.*Row 3.*not a complete email address/]);

  await device.goOffline();
  await device.tap('Import 1 entry');
  await expect(device.getText(/The server cannot be reached/)).toBeVisible();
  await device.goOnline();
  await device.tap('Resume');

  await expect(device.getRows('import-result')).toHaveText(/Import finished.*Added1Updated0Unchanged0Skipped1/);
  expect(await readAttendees(server.store, eventId)).toMatchObject([
    { firstName: 'İpek', lastName: 'Işık', company: 'Boğaziçi Diş', badgeIds: ['100231'] },
  ]);
});

test('an administrator downloads the sample file and imports a price list twice', async ({ openDevice, server }) => {
  const device = await openDevice('admin');
  await device.openTab('Admin');
  await device.tap(/^Import products/);
  const sampleFile = await device.downloadFile('Download the sample file as CSV');
  expect(sampleFile.toString()).toContain(PRODUCT_ROWS[0].join(','));

  const workbook = await buildWorkbook({ Prices: PRODUCT_ROWS });
  await chooseImportFile(device, 'prices.xlsx', workbook);
  await device.tap(/^Columns/);
  await device.tap('Back');
  await device.tap('Import 2 entries');
  await device.tap('Next file');
  expect((await readProduct(server.store, 'Oral Scanner')).components.Lumiscan[0].listPrices).toEqual({ EUR: 12_500 });

  await chooseImportFile(device, 'prices.xlsx', workbook);
  await expect(device.getText('Nothing to import: everything in this file is already here.')).toBeVisible();
});
