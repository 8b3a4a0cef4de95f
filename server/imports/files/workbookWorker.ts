import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook, { type SheetData } from 'read-excel-file/universal';
import type { Cell } from './sheet';
import { convertErrorCellsToText, findOversizedRange, unpackXmlEntries } from './worksheetXml';

const ROWS_PER_CHUNK = 1000;

export interface ParseRequest {
  bytes: Uint8Array;
  maxRowCount: number;
  maxColumnCount: number;
}

export type ParseResult = { sheets: { name: string; rowChunks: string[] }[] } | { oversizedRange: string };

function convertCell(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'number' || typeof value === 'string' ? value : '';
}

/** Serializes in chunks, so that the main thread can serve other requests while it deserializes. */
function serializeRows(data: SheetData, { maxRowCount, maxColumnCount }: ParseRequest): string[] {
  const rows = data
    .map((values, index) => ({ rowNumber: index + 1, cells: values.slice(0, maxColumnCount).map(convertCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''))
    .slice(0, maxRowCount);
  const chunks: string[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    chunks.push(JSON.stringify(rows.slice(start, start + ROWS_PER_CHUNK)));
  }
  return chunks;
}

async function parseWorkbook(request: ParseRequest): Promise<ParseResult> {
  const entries = unpackXmlEntries(request.bytes);
  const oversizedRange = findOversizedRange(entries);
  if (oversizedRange) return { oversizedRange };
  const sheets = await readWorkbook(new Uint8Array(convertErrorCellsToText(entries) ?? request.bytes).buffer);
  return { sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rowChunks: serializeRows(data, request) })) };
}

// A rejection reaches the parent as the worker's "error" event.
void parseWorkbook(workerData as ParseRequest).then((result) => parentPort?.postMessage(result));
