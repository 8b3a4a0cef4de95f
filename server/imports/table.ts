import { createFieldRefusal, Refusal } from '@/domain/commands/refusal';
import type { ImportOptions } from '@/domain/imports/options';
import { MAX_IMPORT_ROWS, type ImportKind, type ImportPreview } from '@/domain/imports/schema';
import { readCsv } from './files/readCsv';
import { isZipArchive, readWorkbook } from './files/readWorkbook';
import { HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './files/sheet';
import { findMaximum } from './findMaximum';
import { countMatchedFields, matchHeadings } from './headings';
import { truncateText } from './notes';
import { getCellText, TableRow } from './tableRow';

/** One match is not enough, because a title such as "Visitor" is also a heading. */
const MIN_MATCHED_FIELD_COUNT = 2;
const EMAIL_OR_NUMBER_PATTERN = /@|^[\d\s+.,]+$/;

export interface Table extends Pick<ImportPreview, 'sheetNames' | 'sheetIndex' | 'columns'> {
  rows: TableRow[];
}

/** Returns the row of headings. A sheet that starts with data gets empty headings in row 0. */
function findHeader(sheet: Sheet, kind: ImportKind): SheetRow {
  const firstRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const bestMatch = findMaximum(firstRows, ({ cells }) => countMatchedFields(cells, kind));
  if (bestMatch && countMatchedFields(bestMatch.cells, kind) >= MIN_MATCHED_FIELD_COUNT) return bestMatch;

  const fullestRow = findMaximum(firstRows, ({ cells }) => cells.filter(getCellText).length);
  if (fullestRow && !fullestRow.cells.some((cell) => EMAIL_OR_NUMBER_PATTERN.test(getCellText(cell))))
    return fullestRow;
  return { rowNumber: 0, cells: fullestRow?.cells.map(() => '') ?? [] };
}

/** Leaves out titles above the header, and its repetitions in lists that were pasted together. */
function listDataRows(sheet: Sheet, header: SheetRow): SheetRow[] {
  const rows = sheet.rows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  if (rows.length > MAX_IMPORT_ROWS) {
    throw new Refusal(413, 'import_too_many_rows', { values: { limit: MAX_IMPORT_ROWS } });
  }
  return rows.filter(({ cells }) => cells.some((cell, index) => cell !== header.cells[index]));
}

/** Reads a CSV file or a workbook, chooses the sheet and matches its columns to fields. */
export async function readTable(bytes: Buffer, kind: ImportKind, options: ImportOptions): Promise<Table> {
  const allSheets = isZipArchive(bytes) ? await readWorkbook(bytes) : [await readCsv(bytes, kind)];
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new Refusal(422, 'import_empty');
  const sheet =
    options.sheetIndex === undefined
      ? findMaximum(sheets, (candidate) => countMatchedFields(findHeader(candidate, kind).cells, kind))
      : sheets[options.sheetIndex];
  if (!sheet) throw createFieldRefusal('sheetIndex', 'invalid_value');

  const header = findHeader(sheet, kind);
  const dataRows = listDataRows(sheet, header);
  const fields = options.columns ?? matchHeadings(header.cells, kind);
  const exampleRows = dataRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const columns = header.cells.map((heading, index) => ({
    heading: truncateText(getCellText(heading)),
    example: truncateText(exampleRows.map(({ cells }) => getCellText(cells[index])).find(Boolean) ?? ''),
    field: fields[index] ?? null,
  }));
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex: sheets.indexOf(sheet),
    columns,
    rows: dataRows.map(({ rowNumber, cells }) => new TableRow(rowNumber, cells, columns)),
  };
}
