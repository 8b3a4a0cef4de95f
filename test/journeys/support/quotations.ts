import { expect } from '@playwright/test';

export async function chooseProducts(device, productNames, brandName = 'Novadent') {
  for (const name of productNames) await device.tap(device.getByRole('checkbox', new RegExp(`^${name}`)));
  await device.tap(/^Continue with/);
  if (brandName) await device.tap(brandName);
}

/** From any tab to the last step, with a buyer of the full sample. */
export async function startQuotation(device, productNames, brandName = undefined) {
  await device.openTab('Quotes');
  await device.tap('New quote');
  await device.fillFields({ 'Or find someone you know': 'Samuel' });
  await device.tap(/Samuel Mueller/);
  await chooseProducts(device, productNames, brandName);
}

export function togglePriced(device, componentName) {
  return device.tap(device.getByRole('switch', `Priced: ${componentName}`));
}

export async function saveQuotation(device) {
  await device.tap('Save');
  await device.getButton('Revise').waitFor();
}

export async function expectFieldValues(device, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await expect(device.getField(label)).toHaveValue(value);
}

async function readPageTexts(pdfBytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(
      items
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' '),
    );
  }
  await pdf.destroy();
  return pageTexts;
}

/** Taps PDF. A headless browser shows no print dialog, so the frame's document is printed in a page of its own. */
export async function printQuotation(device) {
  await device.tap('PDF');
  await device.getText('Mark as sent?').waitFor();
  const page = await device.page.context().newPage();
  await page.setContent(await device.page.locator('#print-frame').getAttribute('srcdoc'));
  const bytes = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return { bytes, pageTexts: await readPageTexts(bytes) };
}
