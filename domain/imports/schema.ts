import { z } from 'zod';

export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_UNPACKED_MEGABYTES = 200;

export const IMPORT_KINDS = ['people', 'products'] as const;
export const IMPORT_OUTCOMES = ['added', 'updated', 'unchanged', 'skipped'] as const;

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export const SPREADSHEET_MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** The fields that a column can be matched to. */
export const IMPORT_FIELDS = {
  people: [
    'firstName',
    'lastName',
    'fullName',
    'company',
    'jobTitle',
    'email',
    'phone',
    'country',
    'badgeIds',
    'isPrivacyNoticeGiven',
    'hasMarketingConsent',
  ],
  products: ['product', 'category', 'group', 'brand', 'component', 'ruleType', 'factor', 'price', 'currency', 'active'],
} as const;

export const importFieldSchema = z.enum([...IMPORT_FIELDS.people, ...IMPORT_FIELDS.products]);

export const importCountsSchema = z.record(z.enum(IMPORT_OUTCOMES), z.number());

const importEntrySchema = z.object({
  rowNumber: z.number(),
  outcome: z.enum(IMPORT_OUTCOMES),
  title: z.string(),
  notes: z.array(z.string()).describe('What is added or changed, or why the entry is skipped.'),
});

export const importPreviewSchema = z.object({
  sheetNames: z.array(z.string()),
  sheetIndex: z.number(),
  columns: z.array(z.object({ heading: z.string(), example: z.string(), field: importFieldSchema.nullable() })),
  missingFields: z.array(importFieldSchema).describe('No row is read until each of these has a column.'),
  counts: importCountsSchema,
  entries: z.array(importEntrySchema).describe('The first people or products of each outcome.'),
  batches: z.array(z.array(z.unknown())).describe('Posting each of these as `items` runs the import.'),
});

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];
export type ImportField = z.infer<typeof importFieldSchema>;
export type ImportCounts = z.infer<typeof importCountsSchema>;
export type ImportEntry = z.infer<typeof importEntrySchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export function createEmptyCounts(): ImportCounts {
  return { added: 0, updated: 0, unchanged: 0, skipped: 0 };
}
