import { unparse } from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { eventId } from './builders';

/** The people and prices are invented. */
export const PEOPLE_ROWS = [
  ['First name', 'Last name', 'Company', 'Job title', 'Email', 'Phone', 'Country', 'Badge ID', 'Marketing consent'],
  ['İpek', 'Işık', 'Boğaziçi Diş', 'Diş hekimi', 'ipek@bogazici.example', '+90 532 123 45 67', 'TR', '100231', 'Yes'],
  ['Jörg', 'Müller', 'Weiß, Köhler & Co.', 'Zahnarzt', '', '+49 171 2345678', 'DE', '100232', 'No'],
  ['Layla', 'Haddad', 'Gulf "Dental" Supply', '', 'layla@gulf.example', '', '', '', ''],
];

export const PRODUCT_ROWS = [
  ['Product', 'Category', 'Group', 'Brand', 'Component', 'Quantity rule', 'Factor', 'List price', 'Currency'],
  ['Two Stage', 'Implants', 'Implant', 'Novadent', 'Implantatkörper', 'Per kit', 1, 89.9, 'EUR'],
  ['Two Stage', 'Implants', 'Implant', 'Novadent', 'Straight abutment', 'Share', 0.75, 24.5, 'EUR'],
  ['Two Stage', 'Implants', 'Implant', 'Novadent', 'Angled abutment', 'Share', 0.25, 32, 'EUR'],
  ['Oral Scanner', 'Geräte', 'Single item', 'Lumiscan', '', '', '', 12_500, 'EUR'],
];

export function buildCsv(rows, options = {}) {
  return unparse(rows, options);
}

export function buildWorkbook(rowsBySheetName) {
  return writeWorkbook(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

export function requestPreview(client, kind, file, options = {}) {
  return client.upload(`/imports/${kind}/preview?${new URLSearchParams({ eventId, ...options })}`, file);
}

export async function previewFile(client, kind, file, options = {}) {
  const { status, body } = await requestPreview(client, kind, file, options);
  if (status !== 200) throw new Error(`Expected a preview, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Previews `file` and posts its batches, as the app does. Returns the preview. */
export async function importFile(client, kind, file, options = {}) {
  const preview = await previewFile(client, kind, file, options);
  for (const items of preview.batches) {
    await client.create(`/imports/${kind}/batches`, { eventId: options.eventId ?? eventId, items });
  }
  return preview;
}

/** Returns the stored people of an event with their badge ids, ordered by name. */
export async function readAttendees(store, attendedEventId = eventId) {
  const attendances = await store.find('attendances', { where: [{ field: 'eventId', equals: attendedEventId }] });
  const badgeIdsByPersonId = new Map(attendances.map(({ personId, badgeIds }) => [personId, badgeIds]));
  const people = await store.find('people', {
    where: [{ field: 'id', oneOf: [...badgeIdsByPersonId.keys()] }],
    orderBy: { field: 'searchText', direction: 'asc' },
  });
  return people.map((person) => ({ ...person, badgeIds: badgeIdsByPersonId.get(person.id) }));
}

/** Returns a stored product with the template components of each brand name. */
export async function readProduct(store, name) {
  const [product] = await store.find('products', { where: [{ field: 'name', equals: name }] });
  if (!product) return undefined;
  const brands = await store.find('brands', { where: [{ field: 'id', oneOf: product.brandIds }] });
  const templates = await store.find('templates', { where: [{ field: 'productId', equals: product.id }] });
  const findComponents = (brand) => templates.find(({ brandId }) => brandId === brand.id)?.components ?? [];
  return { ...product, components: Object.fromEntries(brands.map((brand) => [brand.name, findComponents(brand)])) };
}
