// Plain JavaScript, because Node loads a worker's file without the TypeScript loader of its parent.
const { parentPort, workerData } = require('node:worker_threads');
const writeWorkbook = require('write-excel-file/node');

/** Excel reports a workbook with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;
/** In characters. */
const COLUMN_WIDTHS = { text: 22, note: 48, number: 10, money: 14, date: 12, timestamp: 17 };
const FILTER_BUTTON_WIDTH = 4;

const { tables, dateFormat } = workerData;

function truncateText(text) {
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH - 1)}…` : text;
}

const CELL_BUILDERS = {
  // The text format keeps "+90…" and "=…" as they are when someone edits the cell.
  text: (value) => ({ type: String, value: truncateText(value), format: '@' }),
  note: (value) => ({ type: String, value: truncateText(value) }),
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
