import sharp from 'sharp';
import { createPerson, eventId } from '../support/builders';
import { buildLine, buildSection, createQuotation } from '../support/quotations';
import { expect, test } from './support/fixtures';
import { chooseProducts, printQuotation, saveQuotation, startQuotation, togglePriced } from './support/quotations';

test.use({ serverOptions: { sample: 'full' } });

async function uploadLogo(admin) {
  const image = sharp({ create: { width: 300, height: 100, channels: 3, background: 'navy' } });
  const { body } = await admin.upload('/media', await image.png().toBuffer());
  await admin.update('/company', { logoUrl: body.url });
}

test('a quotation is made, revised and printed with the API unreachable throughout', async ({ openDevice, server }) => {
  const admin = await server.signIn('admin');
  await uploadLogo(admin);
  const device = await openDevice();
  const logoDownload = device.page.waitForEvent('requestfinished', (request) => request.url().includes('/media/'));
  await device.signIn('staff');
  await device.chooseStand();
  await logoDownload;
  await device.goOffline();

  await startQuotation(device, ['Two Stage Implant']);
  await togglePriced(device, 'Implant');
  await saveQuotation(device);
  await device.tap('Revise');
  await device.fillFields({ 'Implants: Two Stage Implant': '8', 'Discount %: Two Stage Implant': '10' });
  const { bytes, pageTexts } = await printQuotation(device);
  await device.tap(device.getButton('Mark as sent').last());

  await expect(device.getRows('revision-differences')).toContainText('€89.90 → €647.28');
  expect(pageTexts).toEqual([expect.stringMatching(/Revision 2.*Total €647\.28/)]);
  expect(bytes.includes('/Subtype /Image')).toBe(true);
  await device.goOnline();
  await expect
    .poll(() => admin.list('/quotations', { eventId, q: 'Samuel' }))
    .toMatchObject([
      { revision: 2, status: 'sent', total: 647.28 },
      { revision: 1, status: 'saved', total: 89.9 },
    ]);
});

test('a logo that cannot be downloaded does not block the PDF', async ({ openDevice, server }) => {
  await uploadLogo(await server.signIn('admin'));
  // A colleague's, because staff are asked "Mark as sent?" after sharing that too.
  await createQuotation(await server.signIn('manager'));
  const device = await openDevice();
  await device.page.route('**/media/*', (route) => route.abort());
  await device.signIn('staff');
  await device.chooseStand();
  await device.openTab('Quotes');
  await device.tap(/Elif Aydın/);
  expect((await printQuotation(device)).pageTexts).toEqual([expect.stringContaining('Total €360.00')]);
});

test('at most 12 taps lead from a conversation to a PDF with the total on screen', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.tap(/İpek/);
  await device.tap('Create quotation');
  await chooseProducts(device, ['Two Stage Implant', 'Surgical Kit']);
  await togglePriced(device, 'Implant');
  await togglePriced(device, 'Sterilisation tray');
  await expect(device.getRows('quotation-total')).toHaveText('€729.90');
  const { pageTexts } = await printQuotation(device);

  expect(/Total (\S+)/.exec(pageTexts[0])[1]).toBe(await device.getRows('quotation-total').textContent());
  expect(device.tapCount).toBeLessThanOrEqual(12);
});

test('a PDF of 60 lines repeats its headings and prints all text as text', async ({ openDevice, server }) => {
  const staff = await server.signIn('staff');
  const { id: personId } = await createPerson(staff, { company: 'عيادة النور لطب الأسنان' });
  const lines = Array.from({ length: 60 }, (_, index) => buildLine({ componentName: `Part ${index + 1}` }));
  const generalNote = 'İığşß₺€ <b>& "quoted"';
  await createQuotation(staff, { personId, language: 'tr', generalNote, sections: [buildSection({ lines })] });
  const device = await openDevice('staff');
  await device.openTab('Quotes');
  await device.tap(/عيادة/);
  const { bytes, pageTexts } = await printQuotation(device);

  const pagesWithLines = pageTexts.filter((text) => text.includes('Part '));
  expect(pagesWithLines.length).toBeGreaterThan(1);
  for (const text of pagesWithLines) expect(text).toContain('Birim fiyat');
  expect(pageTexts.join(' ')).toContain(generalNote);
  const fontNames = [...bytes.toString('latin1').matchAll(/\/FontName \/\w+\+(\w+)/g)].map((match) => match[1]);
  expect(new Set(fontNames)).toEqual(new Set(['NotoSans', 'NotoSansArabic']));
});
