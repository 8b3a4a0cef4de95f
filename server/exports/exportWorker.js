// Plain JavaScript, because Node loads a worker's file without the TypeScript loader of its parent.
const { parentPort, workerData } = require('node:worker_threads');
const writeWorkbook = require('write-excel-file/node');

/** Excel reports a workbook with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;
/** In characters. */
const COLUMN_WIDTHS = { text: 22, note: 48, number: 10, money: 14, date: 12, timestamp: 17 };
const FILTER_BUTTON_WIDTH = 4;
/** Text that Excel would convert when someone edits its cell. */
const NUMBER_OR_FORMULA_PATTERN = /^[=+\-@\d]/;

const { tables, dateFormat } = workerData;

function buildTextCell(text) {
  const value = text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH - 1)}…` : text;
  // A format doubles the time to write a cell, so only the cells that need the text format get it.
  return NUMBER_OR_FORMULA_PATTERN.test(value) ? { type: String, value, format: '@' } : { type: String, value };
}

const CELL_BUILDERS = {
  text: buildTextCell,
  note: buildTextCell,
  number: (value) => ({ type: Number, value }),
  money: (value) => ({ type: Number, value, format: '#,##0.00' }),
  date: (value) => ({ type: Date, value: new Date(value), format: dateFormat }),
  timestamp: (value) => ({ type: Date, value: new Date(value), format: `${dateFormat} hh:mm` }),
};

function buildCell(value, { type }) {
  return (value ?? '') === '' ? null : CELL_BUILDERS[type](value);
}

const sheets = tables.map(({ name, columns }) => ({
  sheet: name,
  data: [columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' }))],
  columns: columns.map(({ heading, type }) => ({
    width: Math.max(COLUMN_WIDTHS[type], heading.length + FILTER_BUTTON_WIDTH),
  })),
  stickyRowsCount: 1,
}));

function appendRows({ tableIndex, rows }) {
  const { columns } = tables[tableIndex];
  for (const row of rows) sheets[tableIndex].data.push(row.map((value, index) => buildCell(value, columns[index])));
}

function addFilterButtons(sheet) {
  const lastCell = { row: sheet.data.length, column: sheet.columns.length };
  return { ...sheet, autoFilter: { from: { row: 1, column: 1 }, to: lastCell } };
}

// A rejection reaches the parent as the worker's "error" event.
parentPort.on('message', async (message) => {
  if (message.kind === 'rows') appendRows(message);
  else parentPort.postMessage(await writeWorkbook(sheets.map(addFilterButtons)).toBuffer());
});
