import { MAX_IMPORT_ROWS } from '@/domain/imports/schema';

/** The header is searched in this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Readers stop here: a sheet with this many non-empty rows exceeds MAX_IMPORT_ROWS wherever its header is. */
export const MAX_READ_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROWS + 1;

/** Only a workbook has numeric cells. An empty cell is the empty string. */
export type Cell = string | number;

export interface SheetRow {
  /** Starts at 1 and counts empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** The non-empty rows. */
  rows: SheetRow[];
}
