import { expect } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

export const EVENT = { name: 'IDS Cologne', startDate: '2099-03-16', endDate: '2099-03-20' };
const STAND = { name: 'B-12', hall: 'Hall 10' };
export const BRAND_NAME = 'Novadent';
export const PRODUCT = { name: 'Two Stage Implant', category: 'Implants', group: 'Implant', brandName: BRAND_NAME };
export const CATALOG_TITLE = 'Implant catalog';

/** `fields` are by label. */
const TEMPLATE_COMPONENTS = [
  { rule: 'Per implant', fields: { Name: 'Implant', Quantity: '1', 'Price in EUR': '89,90' } },
  { rule: 'Share', fields: { Name: 'Straight abutment', 'Share in %': '75', 'Price in EUR': '24.50' } },
  { rule: 'Share', fields: { Name: 'Angled abutment', 'Share in %': '25' } },
];

/** Searches the main area only, because the header chip also starts with the name of an event. */
export async function openRow(device, title) {
  const name = new RegExp(`^${title}( |$)`);
  await device.tap(device.getByRole('main').getByRole('button', { name }));
}

export async function saveForm(device) {
  await device.tap('Save');
  await expect(device.getButton('Save')).toHaveCount(0);
}

export async function buildPdfFile(title) {
  const document = await PDFDocument.create();
  document.addPage().drawText(title, { x: 72, y: 720 });
  return { name: `${title}.pdf`, mimeType: 'application/pdf', buffer: Buffer.from(await document.save()) };
}

/** Fills in a new template, which starts with one component. */
export async function fillComponents(device, components = TEMPLATE_COMPONENTS) {
  for (const [index, { rule, fields }] of components.entries()) {
    if (index > 0) await device.tap('Add component');
    const card = device.getByRole('group', `Component ${index + 1}`);
    await device.tap(card.getByRole('radio', { name: rule }));
    for (const [label, value] of Object.entries(fields)) await card.getByLabel(label, { exact: true }).fill(value);
  }
}

/** Opens the Admin list from the tabs, or from the picker while no stand is selected. */
export async function openAdmin(device) {
  await device.tap(device.getByRole('tab', 'Admin').or(device.getButton(/^Admin /)));
}

// Each of the following steps starts and ends on the Admin list.

async function goBack(device, screenCount) {
  for (let index = 0; index < screenCount; index++) await device.tap('Back');
}

export async function createEvent(device, { name, startDate, endDate } = EVENT) {
  await openRow(device, 'Events');
  await device.tap('New event');
  await device.fillFields({ Name: name, 'First day': startDate, 'Last day': endDate });
  await saveForm(device);
  await goBack(device, 2);
}

export async function createStand(device, { name, hall } = STAND, eventName = EVENT.name) {
  await openRow(device, 'Events');
  await openRow(device, eventName);
  await device.tap('New stand');
  await device.fillFields({ 'Stand name or number': name, 'Hall (optional)': hall });
  await saveForm(device);
  await goBack(device, 2);
}

export async function addMember(device, displayName, eventName = EVENT.name) {
  for (const title of ['Events', eventName, 'Team']) await openRow(device, title);
  const checkbox = device.getByRole('checkbox', new RegExp(`^${displayName}`));
  await device.tap(checkbox);
  await expect(checkbox).toBeChecked();
  await goBack(device, 3);
}

export async function createBrand(device, name = BRAND_NAME) {
  await openRow(device, 'Brands');
  await device.tap('New brand');
  await device.fillFields({ Name: name });
  await saveForm(device);
  await goBack(device, 1);
}

export async function createProduct(device, { name, category, group, brandName } = PRODUCT) {
  await openRow(device, 'Products');
  await device.tap('New product');
  await device.fillFields({ Name: name, Category: category });
  await device.tap(device.getByRole('radio', group));
  await device.tap(device.getByRole('checkbox', brandName));
  await saveForm(device);
  await goBack(device, 1);
}

export async function createTemplate(device, { name, brandName } = PRODUCT, components = TEMPLATE_COMPONENTS) {
  await openRow(device, 'Templates');
  await openRow(device, `${name} ${brandName}`);
  await fillComponents(device, components);
  await saveForm(device);
  await goBack(device, 1);
}

/** Uploads a one-page PDF to the selected event or, without one, to the latest. */
export async function uploadCatalog(device, title = CATALOG_TITLE) {
  await openRow(device, 'Catalog files');
  await device.tap('New catalog file');
  await device.chooseFile('Choose PDF', await buildPdfFile(title));
  await expect(device.getField('Title')).toHaveValue(title);
  await saveForm(device);
  await goBack(device, 1);
}
