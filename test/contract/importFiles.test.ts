import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { IMPORT_FIELDS, importPreviewSchema, MAX_IMPORT_ROWS } from '@/domain/imports/schema';
import { eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { buildCsv, buildWorkbook, PEOPLE_ROWS, previewFile, PRODUCT_ROWS, requestPreview } from '../support/imports';

const MEGABYTE = 1024 * 1024;
const SAMPLE_ROWS = { people: PEOPLE_ROWS, products: PRODUCT_ROWS };
const STATUSES_BY_USER = [
  ['admin', 200],
  ['manager', 403],
  ['staff', 403],
  ['anonymous', 401],
];

/** Overwrites the size in the archive's directory, which saves compressing that many bytes. */
function buildArchiveWithUnpackedSize(sizeBytes) {
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(MEGABYTE) }));
  const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(sizeBytes, unpackedSizeOffset);
  return archive;
}

/** The workbook writer produces neither error cells nor sparse rows, so `rowXml` is appended to its sheet. */
async function buildWorkbookWithRow(rowXml) {
  const entries = unzipSync(await buildWorkbook({ Visitors: PEOPLE_ROWS }));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[sheetPath]).replace('</sheetData>', `${rowXml}</sheetData>`);
  return zipSync({ ...entries, [sheetPath]: strToU8(xml) });
}

describeContract('import files', (context) => {
  describe.each(['people', 'products'])('of %s', (kind) => {
    const file = buildCsv(SAMPLE_ROWS[kind]);

    it.each(STATUSES_BY_USER)('answers a preview by %s with %i', async (userName, status) => {
      expect((await requestPreview(context[userName], kind, file)).status).toBe(status);
    });

    it.each(STATUSES_BY_USER)('answers a batch by %s with %i', async (userName, status) => {
      expect((await context[userName].post(`/imports/${kind}/batches`, { eventId, items: [] })).status).toBe(status);
    });

    it.each(STATUSES_BY_USER)('answers a sample download by %s with %i', async (userName, status) => {
      expect((await context[userName].get(`/imports/${kind}/sample`)).status).toBe(status);
    });

    it('answers a preview with the documented schema', async () => {
      const preview = await previewFile(context.admin, kind, file);
      expect(importPreviewSchema.parse(preview)).toEqual(preview);
    });

    it('stores nothing for a preview', async () => {
      const commitsBefore = await context.store.find('commits', {});
      await previewFile(context.admin, kind, file);
      expect(await context.store.find('commits', {})).toEqual(commitsBefore);
      expect(await readdir(context.mediaDirectory)).toEqual([]);
    });

    it('refuses a batch with an invalid item', async () => {
      const items = [{ id: randomUUID() }];
      expect((await context.admin.post(`/imports/${kind}/batches`, { eventId, items })).status).toBe(400);
    });

    it.each([
      ['tr', 'xlsx'],
      ['tr', 'csv'],
      ['de', 'csv'],
      ['en', 'csv'],
    ])('matches every column of the blank %s sample in %s', async (language, format) => {
      await context.admin.update('/me', { language });
      const sample = await context.admin.read(`/imports/${kind}/sample`, { format });
      await context.admin.update('/me', { language: 'en' });
      const { columns, entries } = await previewFile(context.admin, kind, sample);
      expect(columns.map(({ field }) => field)).toEqual(IMPORT_FIELDS[kind].filter((field) => field !== 'fullName'));
      expect(entries).toEqual([]);
    });
  });

  it.each([
    ['an empty file', () => '', 422, 'import_empty'],
    [
      'a legacy XLS file',
      () => Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 4096),
      415,
      'import_unreadable',
    ],
    ['an archive that is no workbook', () => zipSync({ 'letter.txt': new Uint8Array(9) }), 415, 'import_unreadable'],
    [
      'a truncated workbook',
      async () => (await buildWorkbook({ A: PEOPLE_ROWS })).subarray(0, 900),
      415,
      'import_unreadable',
    ],
    ['more than 20 MB', () => Buffer.alloc(20 * MEGABYTE + 1, 'a'), 413, 'file_too_large'],
    ['too many rows', () => `Name,Email\n${'a,b\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 413, 'import_too_many_rows'],
    ['far too many rows', () => `Name,Email\n${'a,b\n'.repeat(5 * MAX_IMPORT_ROWS)}`, 413, 'import_too_many_rows'],
    ['over 200 MB unpacked', () => buildArchiveWithUnpackedSize(200 * MEGABYTE + 1), 413, 'import_workbook_too_large'],
  ])('refuses %s', async (_description, buildFile, status, code) => {
    expect(await requestPreview(context.admin, 'people', await buildFile())).toMatchObject({ status, body: { code } });
  });

  it('accepts exactly the maximum number of rows', async () => {
    const file = `Company,Country\n${'a,b\n'.repeat(MAX_IMPORT_ROWS)}`;
    expect((await requestPreview(context.admin, 'people', file)).status).toBe(200);
  });

  it('names the row of a quotation mark that would swallow the rows after it', async () => {
    const file = 'Name,Company,Email\nAda Berg,Lab,a@lab.example\nCem Er,"Lab,c@lab.example\nEva Ott,Lab,e@lab.example';
    expect((await requestPreview(context.admin, 'people', file)).body.message).toMatch(/^Row 3 has a quotation mark/);
  });

  it('names the range of a workbook with a value far outside its list', async () => {
    const file = await buildWorkbookWithRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
    expect((await requestPreview(context.admin, 'people', file)).body).toMatchObject({
      code: 'import_range_too_large',
      message: expect.stringContaining('A1:XFD1048576'),
    });
  });

  it('ignores an empty cell far outside the list', async () => {
    const file = await buildWorkbookWithRow('<row r="9000"><c r="XFC9000"></c><c r="XFD9000"/></row>');
    expect((await previewFile(context.admin, 'people', file)).counts.added).toBe(3);
  });

  it('skips the row of an error cell and names the error', async () => {
    const file = await buildWorkbookWithRow('<row r="5"><c r="F5" t="e"><v>#REF!</v></c></row>');
    const { entries } = await previewFile(context.admin, 'people', file);
    expect(entries.filter(({ outcome }) => outcome === 'skipped')).toMatchObject([
      { rowNumber: 5, notes: [expect.stringContaining('Phone “#REF!”: The formula in this cell failed.')] },
    ]);
  });

  it('detects a Windows encoding whose first accented letter is far from the start', async () => {
    const text = `Name;Company;Email;Note\nAda Berg;Lab;a@lab.example;${'x'.repeat(MEGABYTE)}\nJörg Weiß;Lab;j@lab.example`;
    const { entries } = await previewFile(context.admin, 'people', Buffer.from(text, 'latin1'));
    expect(entries[1]).toMatchObject({ outcome: 'added', title: 'Jörg Weiß' });
  });

  it('requires an event for people', async () => {
    const { body } = await context.admin.upload('/imports/people/preview', buildCsv(PEOPLE_ROWS));
    expect(body.fields).toEqual({ eventId: 'This is required.' });
  });

  it('refuses an unknown event', async () => {
    expect((await context.admin.post('/imports/people/batches', { eventId: randomUUID(), items: [] })).status).toBe(
      404,
    );
  });

  it.each([
    [
      'Turkish',
      'ADI;SOYADI;ŞİRKET;E-POSTA ADRESİ;Cep Telefonu',
      ['firstName', 'lastName', 'company', 'email', 'phone'],
    ],
    ['German', 'Name;Vorname;Unternehmen;E-Mail*;Notiz', ['lastName', 'firstName', 'company', 'email', null]],
    ['English', 'Name,organisation,e_mail,Phone (work)', ['fullName', 'company', 'email', 'phone']],
  ])('matches %s headings', async (_language, header, expectedFields) => {
    const { columns } = await previewFile(context.admin, 'people', header);
    expect(columns.map(({ field }) => field)).toEqual(expectedFields);
  });

  it('names the fields that have no column', async () => {
    const preview = await previewFile(context.admin, 'people', 'Who,Where,How\nAda Berg,Lab,ada@lab.example');
    expect(preview).toMatchObject({ missingFields: ['firstName', 'lastName', 'email'], batches: [] });
  });

  it.each([
    ['unknown headings', 'Who,Where,How\nAda Berg,Lab,ada@lab.example', 2],
    ['no headings', 'Ada Berg,Lab,ada@lab.example', 1],
  ])('reads a file with %s by the chosen columns', async (_description, file, rowNumber) => {
    const { entries } = await previewFile(context.admin, 'people', file, { columns: 'fullName,company,email' });
    expect(entries).toEqual([{ rowNumber, outcome: 'added', title: 'Ada Berg', notes: ['Lab · ada@lab.example'] }]);
  });

  it.each([
    ['the sheet with the matching headings', {}, 3],
    ['the chosen sheet', { sheetIndex: 2 }, 1],
  ])('reads %s', async (_description, options, expectedCount) => {
    const file = await buildWorkbook({ Prices: PRODUCT_ROWS, Monday: PEOPLE_ROWS, Tuesday: PEOPLE_ROWS.slice(0, 2) });
    expect((await previewFile(context.admin, 'people', file, options)).counts.added).toBe(expectedCount);
  });
});
