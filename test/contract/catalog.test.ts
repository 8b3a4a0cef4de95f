import { beforeAll, expect, it } from 'vitest';
import { createFair, eventId } from '../support/builders';
import { buildPdf, createCatalogFile, uploadPdf } from '../support/catalogFiles';
import { describeContract } from '../support/contract';

const PRODUCTS = [
  { name: 'Two Stage Implant', category: 'Implants' },
  { name: 'Surgical Kit', category: 'Kits' },
  { name: 'İmplant Ölçü Seti', category: 'Kits' },
  { name: 'Discontinued Implant', category: 'Implants', active: false },
];

describeContract('reading products', (context) => {
  const listNames = async (query) => (await context.staff.list('/products', query)).map((product) => product.name);

  beforeAll(async () => {
    const brand = await context.admin.create('/brands', { name: 'Novadent' });
    for (const fields of PRODUCTS)
      await context.admin.create('/products', { group: 'single', brandIds: [brand.id], ...fields });
  });

  it('lists the active products by name when the parameters are empty', async () => {
    expect(await listNames({ category: '', q: '', page: '' })).toEqual([
      'İmplant Ölçü Seti',
      'Surgical Kit',
      'Two Stage Implant',
    ]);
  });

  it.each(['/products', '/brands', '/templates'])('serves %s to staff', async (path) => {
    expect((await context.staff.get(path)).status).toBe(200);
  });

  it.each(['/products', '/brands', '/templates'])('refuses %s without a token', async (path) => {
    expect((await context.anonymous.get(path)).status).toBe(401);
  });

  it('filters by category', async () => {
    expect(await listNames({ category: 'Implants' })).toEqual(['Two Stage Implant']);
  });

  it('searches names regardless of case and accents', async () => {
    expect(await listNames({ q: 'OLCU' })).toEqual(['İmplant Ölçü Seti']);
  });

  it('combines category and search', async () => {
    expect(await listNames({ category: 'Kits', q: 'implant' })).toEqual(['İmplant Ölçü Seti']);
  });

  it('treats a percent sign as a literal', async () => {
    expect(await listNames({ q: '%' })).toEqual([]);
  });

  it.each([
    [1, ['İmplant Ölçü Seti', 'Surgical Kit'], 2],
    [2, ['Two Stage Implant'], null],
    [3, [], null],
  ])('returns page %i', async (page, expectedNames, nextPage) => {
    expect(await context.staff.read('/products', { page, pageSize: 2 })).toMatchObject({
      items: expectedNames.map((name) => ({ name })),
      nextPage,
    });
  });

  it.each(['0', '1.5', 'first'])('refuses page=%s', async (page) => {
    expect((await context.staff.get('/products', { page })).body.fields).toHaveProperty('page');
  });
});

describeContract('reading catalog files', (context) => {
  const createEventId = async (memberNames) => (await createFair(context.admin, memberNames)).eventId;
  const listTitles = async (query) => (await context.staff.list('/catalog-files', query)).map((file) => file.title);

  it('lists the files of one event by title', async () => {
    const fields = { eventId: await createEventId(['staff']) };
    await createCatalogFile(context.admin, 'Scanners', fields);
    await createCatalogFile(context.admin, 'Implants', fields);
    await createCatalogFile(context.admin, 'Other event');
    expect(await listTitles(fields)).toEqual(['Implants', 'Scanners']);
  });

  it('omits a withdrawn file', async () => {
    await createCatalogFile(context.admin, 'Withdrawn', { active: false });
    expect(await listTitles({ eventId })).not.toContain('Withdrawn');
  });

  it('requires eventId', async () => {
    expect((await context.staff.get('/catalog-files')).body.fields).toHaveProperty('eventId');
  });

  it.each([
    ['staff', 200],
    ['admin', 200],
    ['manager', 403],
    ['anonymous', 401],
  ])('answers %s with %i for the list of an event whose only member is staff', async (userName, status) => {
    const query = { eventId: await createEventId(['staff']) };
    expect((await context[userName].get('/catalog-files', query)).status).toBe(status);
  });

  it.each([
    ['staff', 200],
    ['admin', 200],
    ['manager', 404],
    ['anonymous', 401],
  ])('answers %s with %i for a PDF of an event whose only member is staff', async (userName, status) => {
    const { fileUrl } = await createCatalogFile(context.admin, 'Implants', { eventId: await createEventId(['staff']) });
    expect((await context[userName].get(fileUrl)).status).toBe(status);
  });

  it.each([
    ['admin', 200],
    ['staff', 404],
  ])('answers %s with %i for a withdrawn PDF', async (userName, status) => {
    const { fileUrl } = await createCatalogFile(context.admin, 'Withdrawn', { active: false });
    expect((await context[userName].get(fileUrl)).status).toBe(status);
  });

  it('declares the length, so that a client detects a truncated download', async () => {
    const { fileUrl, sizeBytes } = await createCatalogFile(context.admin, 'Implants');
    expect((await context.staff.get(fileUrl)).headers.get('content-length')).toBe(String(sizeBytes));
  });

  it('serves the new content of a replaced file', async () => {
    const { id } = await createCatalogFile(context.admin, 'Prices');
    const bytes = await buildPdf('New prices');
    const { fileUrl } = await context.admin.update(`/catalog-files/${id}`, await uploadPdf(context.admin, bytes));
    expect(await context.staff.read(fileUrl)).toEqual(bytes);
  });

  it('refuses the previous content of a replaced file', async () => {
    const { id, fileUrl } = await createCatalogFile(context.admin, 'Prices');
    await context.admin.update(`/catalog-files/${id}`, await uploadPdf(context.admin, await buildPdf('New prices')));
    expect((await context.staff.get(fileUrl)).status).toBe(404);
  });
});
