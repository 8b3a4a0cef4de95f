import { parentPort, workerData } from 'node:worker_threads';
import writeWorkbook, { type Cell } from 'write-excel-file/node';
import type { CellValue, ColumnType, Table } from './table';

export interface WorkbookLayout {
  tables: Pick<Table, 'name' | 'columns'>[];
  dateFormat: string;
}

export type WorkbookMessage = { kind: 'rows'; tableIndex: number; rows: CellValue[][] } | { kind: 'end' };

/** Excel reports a workbook with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;
/** In characters. */
const COLUMN_WIDTHS = { text: 22, note: 48, number: 10, money: 14, date: 12, timestamp: 17 };
const FILTER_BUTTON_WIDTH = 4;
/** Text that Excel would convert when someone edits its cell. */
const NUMBER_OR_FORMULA_PATTERN = /^[=+\-@\d]/;

const { tables, dateFormat } = workerData as WorkbookLayout;
const rowsByTableIndex = tables.map((): CellValue[][] => []);

function buildTextCell(text: string): Cell {
  const value = text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH - 1)}…` : text;
  // A format doubles the time to write a cell, so only the cells that need the text format get it.
  return NUMBER_OR_FORMULA_PATTERN.test(value) ? { type: String, value, format: '@' } : { type: String, value };
}

const CELL_BUILDERS: Record<ColumnType, (value: string | number) => Cell> = {
  text: (value) => buildTextCell(String(value)),
  note: (value) => buildTextCell(String(value)),
  number: (value) => ({ type: Number, value: Number(value) }),
  money: (value) => ({ type: Number, value: Number(value), format: '#,##0.00' }),
  date: (value) => ({ type: Date, value: new Date(value), format: dateFormat }),
  timestamp: (value) => ({ type: Date, value: new Date(value), format: `${dateFormat} hh:mm` }),
};

function buildCell(value: string | number, type: ColumnType): Cell {
  return value === '' ? null : CELL_BUILDERS[type](value);
}

function buildSheet({ name, columns }: WorkbookLayout['tables'][number], tableIndex: number) {
  const rows = rowsByTableIndex[tableIndex] ?? [];
  const data = [
    columns.map(({ heading }): Cell => ({ value: heading, fontWeight: 'bold' })),
    ...rows.map((row) => columns.map(({ type }, index) => buildCell(row[index] ?? '', type))),
  ];
  return {
    sheet: name,
    data,
    columns: columns.map(({ heading, type }) => ({
      width: Math.max(COLUMN_WIDTHS[type], heading.length + FILTER_BUTTON_WIDTH),
    })),
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: data.length, column: columns.length } },
  };
}

async function sendWorkbook(): Promise<void> {
  parentPort?.postMessage(await writeWorkbook(tables.map(buildSheet)).toBuffer());
}

// A rejection reaches the parent as the worker's "error" event.
parentPort?.on('message', (message: WorkbookMessage) => {
  if (message.kind === 'rows') rowsByTableIndex[message.tableIndex]?.push(...message.rows);
  else void sendWorkbook();
});
