import { unparse } from 'papaparse';
import type { EventClock } from '@/domain/overview/eventClock';
import type { CellValue, Table } from './table';

const BYTE_ORDER_MARK = '\uFEFF';
/**
 * Text that a spreadsheet would run as a formula; it gets a leading apostrophe. A phone number is exempt, because a
 * CRM would store the apostrophe, and digits alone cannot call a function.
 */
const FORMULA_PATTERN = /^(?!\+[\d ()./-]+$)[=+\-@\t\r]/;

function encodeRows(rows: CellValue[][]): Buffer {
  return Buffer.from(`${unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes: true })}\r\n`);
}

/** Writes RFC 4180 in every language, because the reader is a CRM. */
export async function writeCsv(table: Table, clock: EventClock): Promise<Buffer> {
  const parts = [Buffer.from(BYTE_ORDER_MARK), encodeRows([table.columns.map(({ heading }) => heading)])];
  for await (const rows of table.iterateRowChunks(clock.formatTimestamp)) parts.push(encodeRows(rows));
  return Buffer.concat(parts);
}
