// Plain JavaScript, because Node loads a worker's file without the TypeScript loader of its parent.
const { parentPort, workerData } = require('node:worker_threads');
const readWorkbook = require('read-excel-file/universal');

const ROWS_PER_CHUNK = 1000;
const { bytes, maxRowCount, maxColumnCount } = workerData;

function toCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

/** Serializes in chunks, so that the main thread can serve other requests while it deserializes. */
function serializeRows(data) {
  const rows = data
    .map((values, index) => ({ rowNumber: index + 1, cells: values.slice(0, maxColumnCount).map(toCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''))
    .slice(0, maxRowCount);
  const chunks = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    chunks.push(JSON.stringify(rows.slice(start, start + ROWS_PER_CHUNK)));
  }
  return chunks;
}

// A rejection reaches the parent as the worker's "error" event.
readWorkbook(bytes).then((sheets) => {
  parentPort.postMessage(sheets.map(({ sheet, data }) => ({ name: sheet, rowChunks: serializeRows(data) })));
});
