import { z } from 'zod';
import { currencyField, idField } from '../validation/fields';
import { importFieldSchema, MAX_IMPORT_COLUMNS } from './schema';

/** The query string of a preview. An omitted option is detected from the file. */
export const importOptionsSchema = z.object({
  eventId: idField.optional().describe('Required for people.'),
  sheetIndex: z.coerce.number().int().min(0).optional(),
  columns: z
    .string()
    .transform((list) => list.split(',').map((field) => field || null))
    .pipe(z.array(importFieldSchema.nullable()).max(MAX_IMPORT_COLUMNS))
    .optional()
    .describe('The field of each column, separated by commas. An empty entry ignores its column.'),
  decimalSeparator: z.enum(['.', ',']).optional().describe('Decides how a number such as 1.250 is read.'),
  currency: currencyField.optional().describe('The currency of prices for which the file names none.'),
});

export type ImportOptions = z.output<typeof importOptionsSchema>;

export function serializeImportOptions({ sheetIndex, columns, ...textOptions }: ImportOptions) {
  return {
    ...textOptions,
    sheetIndex: sheetIndex?.toString(),
    columns: columns?.map((field) => field ?? '').join(','),
  };
}
