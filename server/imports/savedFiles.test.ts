import { encode } from 'iconv-lite';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import {
  buildCsv,
  buildWorkbook,
  importFile,
  PEOPLE_ROWS,
  PRODUCT_ROWS,
  readAttendees,
  readProduct,
} from '@/test/support/imports';
import { startTestServer } from '@/test/support/testServer';
import { commitChanges } from '../feed/commit';

const EXPECTED_PEOPLE = [
  {
    firstName: 'İpek',
    lastName: 'Işık',
    company: 'Boğaziçi Diş',
    jobTitle: 'Diş hekimi',
    email: 'ipek@bogazici.example',
    phone: '+905321234567',
    country: 'TR',
    badgeIds: ['100231'],
    marketingConsent: { at: expect.any(String) },
  },
  {
    firstName: 'Jörg',
    lastName: 'Müller',
    company: 'Weiß, Köhler & Co.',
    jobTitle: 'Zahnarzt',
    email: null,
    phone: '+491712345678',
    country: 'DE',
    badgeIds: ['100232'],
    marketingConsent: null,
  },
  { firstName: 'Layla', company: 'Gulf "Dental" Supply', email: 'layla@gulf.example', phone: null, badgeIds: [] },
];

const EXPECTED_PRODUCTS = [
  {
    name: 'Two Stage',
    category: 'Implants',
    group: 'implant',
    components: {
      Novadent: [
        { name: 'Implantatkörper', ruleType: 'perKit', factor: 1, listPrices: { EUR: 89.9 } },
        { name: 'Straight abutment', ruleType: 'share', factor: 0.75, listPrices: { EUR: 24.5 } },
        { name: 'Angled abutment', ruleType: 'share', factor: 0.25, listPrices: { EUR: 32 } },
      ],
    },
  },
  {
    name: 'Oral Scanner',
    category: 'Geräte',
    group: 'single',
    components: { Lumiscan: [{ name: 'Oral Scanner', ruleType: 'perKit', factor: 1, listPrices: { EUR: 12_500 } }] },
  },
];

function mapColumns([header, ...rows], headings, transformCell) {
  const mapCell = (cell, index) => (cell !== '' && headings.includes(header[index]) ? transformCell(cell) : cell);
  return [header, ...rows.map((row) => row.map(mapCell))];
}

/** Covers the headings and the cells whose letter case is not stored. */
function convertToUpperCase(sampleRows, locale) {
  const convertCell = (cell) => cell.toLocaleUpperCase(locale);
  const [header, ...rows] = mapColumns(
    sampleRows,
    ['Email', 'Marketing consent', 'Group', 'Quantity rule'],
    convertCell,
  );
  return [header.map(convertCell), ...rows];
}

const addTitle = (rows) => [['Dental Expo, Cologne'], ['As of', '8 January'], [], ...rows];
const addEmptyRows = (rows) => rows.flatMap((row) => [[], row, row.map(() => '')]);
const storePhonesAsNumbers = (rows) =>
  mapColumns(rows, ['Phone', 'Badge ID'], (cell) => Number(cell.replace(/\D/g, '')));
const formatNumbers = (rows, locale) =>
  mapColumns(rows, ['Factor', 'List price'], (cell) => cell.toLocaleString(locale));

function replaceCurrencyColumnWithSigns(rows, locale) {
  const formatPrice = (cell) => cell.toLocaleString(locale, { style: 'currency', currency: 'EUR' });
  return mapColumns(rows, ['List price'], formatPrice).map((row) => row.slice(0, -1));
}

const COMMON_VARIANTS = {
  commas: (rows) => buildCsv(rows),
  semicolons: (rows) => buildCsv(rows, { delimiter: ';' }),
  tabs: (rows) => buildCsv(rows, { delimiter: '\t' }),
  'a separator line': (rows) => `sep=;\n${buildCsv(rows, { delimiter: ';' })}`,
  'a byte order mark and quoted cells': (rows) => `\uFEFF${buildCsv(rows, { quotes: true })}`,
  'UTF-16': (rows) => encode(buildCsv(rows, { delimiter: '\t' }), 'utf-16'),
  'Turkish Windows encoding': (rows) => encode(buildCsv(rows, { delimiter: ';' }), 'windows-1254'),
  'a title above the header': (rows) => buildCsv(addTitle(rows), { delimiter: ';' }),
  'empty rows': (rows) => buildCsv(addEmptyRows(rows)),
  'a repeated header': (rows) => buildCsv([...rows.slice(0, 2), rows[0], ...rows.slice(2)]),
  'upper case': (rows) => buildCsv(convertToUpperCase(rows, 'en')),
  'Turkish upper case': (rows) => buildCsv(convertToUpperCase(rows, 'tr')),
  'stray spaces': (rows) => buildCsv(rows.map((row) => row.map((cell) => ` ${cell}\u00A0 `))),
  'reordered and unknown columns': (rows) => buildCsv(rows.map((row) => ['', 'Owner', ...row.toReversed()])),
  'a workbook': (rows) => buildWorkbook({ List: rows }),
  'a workbook with a title and empty rows': (rows) => buildWorkbook({ List: addTitle(addEmptyRows(rows)) }),
};

const PEOPLE_VARIANTS = {
  ...COMMON_VARIANTS,
  'phones stored as numbers': (rows) => buildCsv(storePhonesAsNumbers(rows)),
  'phones stored as numbers in a workbook': (rows) => buildWorkbook({ List: storePhonesAsNumbers(rows) }),
  'guarded formula characters': (rows) => buildCsv(rows, { escapeFormulae: true }),
};

const PRODUCT_VARIANTS = {
  ...COMMON_VARIANTS,
  'decimal commas': (rows) => buildCsv(formatNumbers(rows, 'de'), { delimiter: ';' }),
  'thousands separators': (rows) => buildCsv(formatNumbers(rows, 'en')),
  'numbers stored as text in a workbook': (rows) => buildWorkbook({ List: formatNumbers(rows, 'tr') }),
  'a currency sign': (rows) => buildCsv(replaceCurrencyColumnWithSigns(rows, 'en')),
  'a currency sign in German Windows encoding': (rows) =>
    encode(buildCsv(replaceCurrencyColumnWithSigns(rows, 'de'), { delimiter: ';' }), 'windows-1252'),
};

describe('sample files saved in other ways', () => {
  let server;
  let admin;
  beforeAll(async () => {
    server = await startTestServer({ storeKind: 'memory' });
    admin = await server.signIn('admin');
  });
  afterEach(() =>
    commitChanges(server.store, async (changes, reader) => {
      for (const collection of ['attendances', 'people', 'templates', 'products', 'brands']) {
        for (const record of await reader.find(collection, {})) changes.remove(collection, record);
      }
    }),
  );
  afterAll(() => server.stop());

  it.each(Object.entries(PEOPLE_VARIANTS))('imports people with %s', async (_description, buildFile) => {
    const { counts } = await importFile(admin, 'people', await buildFile(PEOPLE_ROWS));
    expect(await readAttendees(server.store)).toMatchObject(EXPECTED_PEOPLE);
    expect(counts.skipped).toBe(0);
  });

  it('imports people with German Windows encoding', async () => {
    const [header, , ...encodableRows] = PEOPLE_ROWS;
    await importFile(admin, 'people', encode(buildCsv([header, ...encodableRows], { delimiter: ';' }), 'windows-1252'));
    expect(await readAttendees(server.store)).toMatchObject(EXPECTED_PEOPLE.slice(1));
  });

  it.each(Object.entries(PRODUCT_VARIANTS))('imports products with %s', async (_description, buildFile) => {
    const { counts } = await importFile(admin, 'products', await buildFile(PRODUCT_ROWS));
    const products = await Promise.all(EXPECTED_PRODUCTS.map(({ name }) => readProduct(server.store, name)));
    expect(products).toMatchObject(EXPECTED_PRODUCTS);
    expect(counts.skipped).toBe(0);
  });
});
