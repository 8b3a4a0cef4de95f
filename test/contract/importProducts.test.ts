import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { describeContract } from '../support/contract';
import { buildCsv, buildWorkbook, importFile, previewFile, PRODUCT_ROWS, readProduct } from '../support/imports';

describeContract('product import', (context) => {
  let name;
  beforeEach(() => {
    name = `Kit ${randomUUID()}`;
  });

  const buildRow = (cells = {}) => ({
    Product: name,
    Category: 'Kits',
    Brand: 'Novadent',
    Component: 'Drill',
    ...cells,
  });
  const previewRows = (rows) => previewFile(context.admin, 'products', buildCsv(rows));
  const importRows = (rows, options = {}) => importFile(context.admin, 'products', buildCsv(rows), options);
  const postBatch = (items) => context.admin.create('/imports/products/batches', { items });
  const readComponents = async () => (await readProduct(context.store, name)).components.Novadent;

  it('lists an imported product in the catalog', async () => {
    await importRows([buildRow(), buildRow({ Component: 'Tray' })]);
    expect(await context.staff.list('/products', { q: name })).toMatchObject([{ category: 'Kits', group: 'kit' }]);
  });

  it("infers an implant from a workbook's percentage cells, which hold fractions", async () => {
    const rows = [buildRow({ Factor: 0.75 }), buildRow({ Component: 'Tray', Factor: 0.25 })];
    const file = await buildWorkbook({ Prices: [Object.keys(rows[0]), ...rows.map(Object.values)] });
    await importFile(context.admin, 'products', file);
    expect((await readProduct(context.store, name)).group).toBe('implant');
  });

  it('infers a kit from one named component, so that its factor is quoted', async () => {
    await importRows([buildRow({ Factor: '6' })]);
    expect((await readProduct(context.store, name)).group).toBe('kit');
  });

  it('shows no quantity rule for a single item', async () => {
    const { entries } = await previewRows([buildRow({ Component: '', Factor: '100', EUR: '9' })]);
    expect(entries[0].notes.filter((note) => note.includes(name))).toEqual([`Novadent · ${name}: €9.00`]);
  });

  it('shows the factor of an implant as per implant', async () => {
    const { entries } = await previewRows([buildRow({ Group: 'Implant', Factor: '2' })]);
    expect(entries[0].notes).toContain('Novadent · Drill: 2 per implant');
  });

  it('skips a second component of a single item', async () => {
    await importRows([buildRow({ Component: '', EUR: '900' })]);
    const { entries } = await previewRows([buildRow({ Component: 'Tip', EUR: '20' })]);
    expect(entries).toMatchObject([{ outcome: 'skipped', notes: [expect.stringContaining('is a single item')] }]);
  });

  it('applies the price of a single item that was a kit to the component that is quoted', async () => {
    await importRows([buildRow(), buildRow({ Component: 'Tray' })]);
    await importRows([buildRow({ Group: 'Single item', Component: '', EUR: '40' })]);
    expect((await readComponents())[0].listPrices).toEqual({ EUR: 40 });
  });

  it('changes nothing for the same file a second time', async () => {
    await importRows(PRODUCT_ROWS);
    expect(await previewRows(PRODUCT_ROWS)).toMatchObject({ counts: { unchanged: 2 }, batches: [] });
  });

  it('adds nothing twice when two previews of one file are both run', async () => {
    const rows = [buildRow({ Brand: name })];
    const { batches } = await previewRows(rows);
    await importRows(rows);
    expect(await postBatch(batches[0])).toEqual({ added: 0, updated: 0, unchanged: 1, skipped: 0 });
  });

  it('creates a brand once, however it is spelled', async () => {
    await importRows([buildRow({ Brand: 'Zähnex' }), buildRow({ Product: `${name} XL`, Brand: 'ZAEHNEX' })]);
    expect((await readProduct(context.store, `${name} XL`)).brandIds).toEqual(
      (await readProduct(context.store, name)).brandIds,
    );
  });

  it('gives each brand in a cell its template', async () => {
    await importRows([buildRow({ Brand: 'Novadent, Ossimed' })]);
    const { components } = await readProduct(context.store, name);
    expect(components).toMatchObject({ Novadent: [{ name: 'Drill' }], Ossimed: [{ name: 'Drill' }] });
  });

  it('shows a changed price', async () => {
    await importRows([buildRow({ EUR: '38' })]);
    const { entries } = await previewRows([buildRow({ EUR: '1.039,50' })]);
    expect(entries).toMatchObject([{ outcome: 'updated', notes: ['Novadent · Drill: €38.00 → €1,039.50'] }]);
  });

  it('keeps the values, prices and components that the file leaves out', async () => {
    await importRows([
      buildRow({ Rule: 'Fixed', Factor: '3', EUR: '38', TL: '1900' }),
      buildRow({ Component: 'Tray' }),
    ]);
    await importRows([buildRow({ Category: '', Rule: '', Factor: '', EUR: '40', TL: '' })]);
    expect(await readComponents()).toEqual([
      { name: 'Drill', ruleType: 'fixed', factor: 3, listPrices: { EUR: 40, TRY: 1900 } },
      { name: 'Tray', ruleType: 'perKit', factor: 1, listPrices: {} },
    ]);
  });

  it('applies a price without a component to the only component', async () => {
    await importRows([buildRow()]);
    await importRows([buildRow({ Component: '', EUR: '40' })]);
    expect(await readComponents()).toMatchObject([{ name: 'Drill', listPrices: { EUR: 40 } }]);
  });

  it('continues the product and brand of merged cells', async () => {
    await importRows([buildRow(), { Component: 'Tray' }]);
    expect(await readComponents()).toMatchObject([{ name: 'Drill' }, { name: 'Tray' }]);
  });

  it('combines one row for each currency', async () => {
    await importRows([buildRow({ Price: '38', Currency: '€' }), buildRow({ Price: '1900', Currency: 'try' })]);
    expect(await readComponents()).toMatchObject([{ listPrices: { EUR: 38, TRY: 1900 } }]);
  });

  it('deactivates a product', async () => {
    await importRows([buildRow()]);
    await importRows([{ Ürün: name, Aktif: 'Hayır' }]);
    expect((await readProduct(context.store, name)).active).toBe(false);
  });

  it.each([
    ['', '%75', '25 %'],
    ['', '0.75', '0.25'],
    ['Anteil', '75', '25'],
  ])('reads the rule "%s" with the factors %s and %s as shares', async (Rule, ...factors) => {
    await importRows(factors.map((Factor) => buildRow({ Component: Factor, Rule, Factor })));
    expect(await readComponents()).toMatchObject([0.75, 0.25].map((factor) => ({ ruleType: 'share', factor })));
  });

  it.each([
    [{ 'Fiyat (TL)': '1.250,50' }, {}, { TRY: 1250.5 }],
    [{ Price: '$1,250.50' }, {}, { USD: 1250.5 }],
    [{ 'Preis in €': '120,-' }, {}, { EUR: 120 }],
    [{ Fiyat: '38', Döviz: 'TL.' }, {}, { TRY: 38 }],
    [{ Fiyat: '38,50 TL.' }, {}, { TRY: 38.5 }],
    [{ EUR: '0' }, {}, { EUR: 0 }],
    [{ EUR: '1.250', USD: '9,90' }, {}, { EUR: 1250, USD: 9.9 }],
    [{ EUR: '1.250' }, { decimalSeparator: ',' }, { EUR: 1250 }],
    [{ Price: '38' }, { currency: 'CHF' }, { CHF: 38 }],
  ])('reads %o with the options %o as %o', async (cells, options, expectedPrices) => {
    await importRows([buildRow(cells)], options);
    expect((await readComponents())[0].listPrices).toEqual(expectedPrices);
  });

  it('rounds the result of a formula to cents', async () => {
    const file = await buildWorkbook({
      Prices: [
        ['Product', 'Category', 'Brand', 'EUR'],
        [name, 'Kits', 'Novadent', 89.9 * 1.19],
      ],
    });
    await importFile(context.admin, 'products', file);
    expect(await readComponents()).toMatchObject([{ name, listPrices: { EUR: 106.98 } }]);
  });

  it.each([
    [{ EUR: '1.250' }, 'List price “1.250”: The separator could mark thousands or decimals.'],
    [{ Price: '38' }, 'List price “38”: This price has no currency.'],
    [{ EUR: '$38' }, 'List price “$38”: The file says that this price is in EUR.'],
    [{ EUR: '38', 'Price EUR': '40' }, 'two different prices in EUR'],
    [{ EUR: '-5' }, 'List price “-5”: The number cannot be negative.'],
    [{ EUR: 'on request' }, 'List price “on request”: Enter a number.'],
    [{ Factor: '75%' }, 'Brand “Novadent”: The shares must add up to 100%.'],
    [{ Group: 'Bundle' }, 'Group “Bundle”: Write Implant, Kit or Single item.'],
    [{ Brand: '' }, 'A component or a price needs a brand.'],
    [{ Category: '' }, 'Category: This is required.'],
    [{ Product: '' }, 'Product: This is required.'],
  ])('skips a row with %o and gives the reason', async (cells, reason) => {
    const { entries } = await previewRows([buildRow(cells)]);
    expect(entries).toMatchObject([{ rowNumber: 2, outcome: 'skipped', notes: [expect.stringContaining(reason)] }]);
  });

  it('skips a row that an unquoted decimal comma has split', async () => {
    const { entries } = await previewFile(
      context.admin,
      'products',
      'Product,Category,Brand,EUR\nBur,Tools,Novadent,8,90',
    );
    expect(entries).toMatchObject([{ outcome: 'skipped', notes: [expect.stringContaining('more cells')] }]);
  });

  it('skips a product whose rows contradict each other', async () => {
    const { entries } = await previewRows([buildRow(), buildRow({ Category: 'Tools' })]);
    expect(entries[0].notes).toEqual(['Row 3 · Category: An earlier row of this product has another value.']);
  });

  it('skips a product with two different components of one name', async () => {
    const { entries } = await previewRows([buildRow({ EUR: '38' }), buildRow({ EUR: '40' })]);
    expect(entries[0].notes).toEqual([
      'Row 3 · List price: An earlier row gives “Drill” another value. Two different components need different names.',
    ]);
  });

  it('skips a product whose unnamed component is also listed by name', async () => {
    await importRows([buildRow()]);
    const { entries } = await previewRows([buildRow({ Component: '', EUR: '38' }), buildRow({ EUR: '40' })]);
    expect(entries[0].notes).toEqual(['Component “Drill”: Another component already has this name.']);
  });

  it('imports no part of a product with a faulty row', async () => {
    await importRows([buildRow({ Factor: '3' }), buildRow({ Component: 'Tray', Factor: 'some' })]);
    expect(await readProduct(context.store, name)).toBeUndefined();
  });
});
