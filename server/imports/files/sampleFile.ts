import { unparse } from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { getImportFieldLabel } from '@/domain/imports/fieldLabel';
import { IMPORT_FIELDS, type ImportKind, type SpreadsheetFormat } from '@/domain/imports/schema';
import { getDecimalSeparator } from '@/domain/numbers/parseNumber';
import type { Language } from '@/domain/users/schema';
import { getTranslator } from '../../http/translation';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADING_COLUMN = { width: 26 };
const HINT_COLUMN = { width: 120 };

/** Builds a file with headings and no rows. A workbook explains each column on a second sheet. */
export async function buildSampleFile(
  kind: ImportKind,
  format: SpreadsheetFormat,
  language: Language,
): Promise<Buffer> {
  const translate = getTranslator(language);
  const columns = IMPORT_FIELDS[kind]
    .filter((field) => field !== 'fullName')
    .map((field) => ({ heading: getImportFieldLabel(field, translate), hint: translate(`imports.hints.${field}`) }));
  const headings = columns.map(({ heading }) => heading);

  if (format === 'csv') {
    // Excel splits at semicolons where the comma is the decimal separator, and needs the mark to assume UTF-8.
    const delimiter = getDecimalSeparator(language) === ',' ? ';' : ',';
    return Buffer.from(`${BYTE_ORDER_MARK}${unparse([headings], { delimiter })}\r\n`);
  }
  const createBoldCell = (value: string) => ({ value, fontWeight: 'bold' as const });
  return writeWorkbook([
    {
      sheet: translate(`imports.${kind}.sheetName`),
      data: [headings.map(createBoldCell)],
      columns: headings.map(() => HEADING_COLUMN),
      stickyRowsCount: 1,
    },
    {
      sheet: translate('imports.guideSheetName'),
      data: columns.map(({ heading, hint }) => [createBoldCell(heading), hint]),
      columns: [HEADING_COLUMN, HINT_COLUMN],
    },
  ]).toBuffer();
}
